import { useMeasureViewStore } from "../../state/measureViewStore";
import ScaleBar from "../map/ScaleBar";
import ShapeLegend from "../map/ShapeLegend";
import { cameraFor } from "./framing";

/** The scale, and the legend of the saved `measurements` in view. */
export default function MapKey({ mapRef, measurements }) {
  const camera = useMeasureViewStore((state) => state.restingCamera);
  const handlePick = (id) => mapRef.current.flyTo(cameraFor(measurements.find((own) => own.id === id)));
  return (
    <>
      <ScaleBar camera={camera} />
      <ShapeLegend measurements={measurements} onPick={handlePick} />
    </>
  );
}
