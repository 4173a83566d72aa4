import { useMemo } from "react";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { COLORS } from "../../../theme/tokens";
import { useSavedShapes } from "../../measurements/useSavedShapes";

/** As `useSavedShapes`, without the measurement that is being edited, and with the originals of a copy. */
export function useNeighbors() {
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const editedId = useDrawingStore((state) => state.present.measurementId);
  const originals = useDrawingStore((state) => state.present.originals);
  const saved = useSavedShapes(viewpoint, size);
  return useMemo(() => {
    const isOther = ({ id }) => id !== editedId;
    const waiting = (originals ?? []).map((shape, index) => ({
      ...shape,
      id: `original ${index}`,
      color: COLORS.premium,
    }));
    return { shapes: [...saved.shapes.filter(isOther), ...waiting], inView: saved.inView.filter(isOther) };
  }, [saved, editedId, originals]);
}
