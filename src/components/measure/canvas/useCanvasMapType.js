import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMapType } from "../../../state/map/useMapType";
import { isPolygon } from "../../../utils/measure/drawing";

/** The chosen map type, except that Area shows satellite imagery to everyone. */
export function useCanvasMapType() {
  const chosen = useMapType();
  const isArea = useDrawingStore((state) => isPolygon(state.present));
  return isArea && chosen === "standard" ? "satellite" : chosen;
}
