import { useDrawingStore } from "../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../state/measure/measureViewStore";
import { useToolStore } from "../../state/measure/toolStore";
import { useWorkingGroup } from "../../state/saved/savedViewStore";
import ScaleBar from "../map/ScaleBar";
import ShapeLegend from "../measurements/ShapeLegend";
import { viewpointFor } from "./canvas/framing";
import { useNeighbors } from "./canvas/useNeighbors";

function Legend({ mapRef }) {
  const { inView } = useNeighbors();
  const handlePick = (id) => mapRef.current.flyTo(viewpointFor(inView.find((own) => own.id === id)));
  return <ShapeLegend measurements={inView} onPick={handlePick} />;
}

/** The scale, and the legend of the saved measurements in view, which makes way for a drawing or a group's total. */
export default function MapKey({ mapRef }) {
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const isBlank = useDrawingStore((state) => state.present.points.length === 0);
  const isToolAlone = useToolStore((state) => Boolean(state.tool?.isExclusive));
  const hasGroupStrip = Boolean(useWorkingGroup());
  return (
    <>
      <ScaleBar viewpoint={viewpoint} />
      {isBlank && !hasGroupStrip && !isToolAlone && <Legend mapRef={mapRef} />}
    </>
  );
}
