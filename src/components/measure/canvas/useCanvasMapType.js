import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMapType } from "../../../state/map/useMapType";

/** The chosen map type, except that Area shows satellite imagery to everyone. */
export function useCanvasMapType() {
  const chosen = useMapType();
  const isArea = useDrawingStore((state) => state.present.kind === "area");
  return isArea && chosen === "standard" ? "satellite" : chosen;
}
