import { useMemo } from "react";
import { useDrawingStore } from "../../state/drawingStore";
import { useMeasureViewStore } from "../../state/measureViewStore";
import { useSavedShapes } from "../map/useSavedShapes";

/** As `useSavedShapes`, without the measurement that is being edited. */
export function useNeighbors() {
  const camera = useMeasureViewStore((state) => state.restingCamera);
  const size = useMeasureViewStore((state) => state.size);
  const editedId = useDrawingStore((state) => state.present.measurementId);
  const saved = useSavedShapes(camera, size);
  return useMemo(() => {
    const isOther = ({ id }) => id !== editedId;
    return { shapes: saved.shapes.filter(isOther), inView: saved.inView.filter(isOther) };
  }, [saved, editedId]);
}
