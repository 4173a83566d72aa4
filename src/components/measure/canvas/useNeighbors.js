import { useMemo } from "react";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useSavedShapes } from "../../measurements/useSavedShapes";

/** As `useSavedShapes`, without the measurement that is being edited. */
export function useNeighbors() {
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const editedId = useDrawingStore((state) => state.present.measurementId);
  const saved = useSavedShapes(viewpoint, size);
  return useMemo(() => {
    const isOther = ({ id }) => id !== editedId;
    return { shapes: saved.shapes.filter(isOther), inView: saved.inView.filter(isOther) };
  }, [saved, editedId]);
}
