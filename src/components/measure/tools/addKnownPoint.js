import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { addPoints, placeCircle } from "../../../utils/measure/drawing";
import { viewpointFor } from "../canvas/framing";

const FIRST_RADIUS_M = 50;

/** Adds a point that did not come from the screen, typed or from GPS, and brings the drawing into view. */
export function addKnownPoint(map, { lat, lng }) {
  editDrawing((drawing) =>
    drawing.kind === "circle"
      ? placeCircle(drawing, { lat, lng }, drawing.radiusM ?? FIRST_RADIUS_M)
      : addPoints(drawing, [{ lat, lng }]),
  );
  haptics.medium();
  map.flyTo(viewpointFor(currentDrawing()));
}
