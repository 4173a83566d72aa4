import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { addAt } from "../../../utils/measure/drawing";
import { viewpointFor } from "../canvas/framing";

/** Adds a point that did not come from the screen, typed or from GPS, and brings the drawing into view. */
export function addKnownPoint(map, { lat, lng }) {
  editDrawing((drawing) => addAt(drawing, { lat, lng }));
  haptics.medium();
  map.flyTo(viewpointFor(currentDrawing()));
}
