import { useIsPremium } from "../../../state/billing/entitlementStore";
import { useMapType } from "../../../state/map/useMapType";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { isPolygon } from "../../../utils/measure/drawing";

/** The chosen map type, except that Area shows satellite imagery to everyone, until another is chosen there. */
export function useCanvasMapType() {
  const chosen = useMapType();
  const isPremium = useIsPremium();
  const forArea = useMeasureOptionsStore((state) => state.areaMapType);
  const isArea = useDrawingStore((state) => isPolygon(state.present));
  if (!isArea) return chosen;
  if (forArea) return forArea === "hybrid" && !isPremium ? "satellite" : forArea;
  return chosen === "standard" ? "satellite" : chosen;
}
