import { useDrawingStore } from "../../state/measure/drawingStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";

/** The saved measurement that the drawing was reopened from, unless it has been deleted since. */
export function useReopened() {
  const id = useDrawingStore((state) => state.present.measurementId);
  return useMeasurementsStore((state) => (id ? state.measurements.find((own) => own.id === id) : undefined));
}
