import { useDrawingStore } from "../../state/drawingStore";
import { useMeasureViewStore } from "../../state/measureViewStore";
import ScaleBar from "../map/ScaleBar";
import ShapeLegend from "../map/ShapeLegend";
import { cameraFor } from "./framing";

/** The scale, and the legend of the saved `measurements` in view, which makes way once drawing starts. */
export default function MapKey({ mapRef, measurements }) {
  const camera = useMeasureViewStore((state) => state.restingCamera);
  const isBlank = useDrawingStore((state) => state.present.points.length === 0);
  const handlePick = (id) => mapRef.current.flyTo(cameraFor(measurements.find((own) => own.id === id)));
  return (
    <>
      <ScaleBar camera={camera} />
      {isBlank && <ShapeLegend measurements={measurements} onPick={handlePick} />}
    </>
  );
}
