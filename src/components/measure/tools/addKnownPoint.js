import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { addAt, withActivePoints } from "../../../utils/measure/drawing";
import { viewpointFor } from "../canvas/framing";

function addAndShow(map, edit) {
  editDrawing(edit);
  haptics.medium();
  map.flyTo(viewpointFor(currentDrawing()));
}

/** Adds a point that did not come from the screen, typed or from GPS, and brings the drawing into view. */
export const addKnownPoint = (map, { lat, lng }) => addAndShow(map, (drawing) => addAt(drawing, { lat, lng }));

/** As `addKnownPoint`, for all the points of the outline or of the cut-out that is being drawn. */
export const addKnownRing = (map, points) => addAndShow(map, (drawing) => withActivePoints(drawing, points));
