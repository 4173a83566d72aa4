import { useMemo } from "react";
import { Path } from "react-native-svg";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { useMeasureViewStore, viewportOf } from "../../../state/measure/measureViewStore";
import { faultyLines, figuresOf } from "../../../utils/measure/figures";
import { layOutDrawing } from "../../../utils/measure/touch/handles";
import { linesPath } from "../../../utils/measure/overlay/svgPaths";
import UnrecordedEdges from "../gps/UnrecordedEdges";
import FollowMap from "./FollowMap";
import Handles from "./Handles";
import { faultStrokes } from "./markStrokes";
import RestingLabels from "./RestingLabels";
import Sheet from "./Sheet";
import Strokes from "./Strokes";
import { NEEDS_SHIELDS } from "../../map/touchProps";
import TouchShields from "../touch/TouchShields";

/** The handles, labels and warnings of the drawing at rest. The map itself draws its lines. */
export default function RestingLayer({ drawing, tool, color, labelOptions }) {
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const showLabels = useMeasureOptionsStore((state) => state.showLabels);
  const viewport = useMemo(() => viewportOf(viewpoint, size), [viewpoint, size]);
  const { handles, labels, guides } = useMemo(
    () => layOutDrawing(drawing, viewport, labelOptions),
    [drawing, viewport, labelOptions],
  );

  return (
    <FollowMap>
      <Sheet viewport={viewport} testID="resting-layer">
        {guides.length > 0 && (
          <Path d={linesPath(guides, viewport)} stroke={color} strokeWidth={2} strokeDasharray="5 5" />
        )}
        <UnrecordedEdges drawing={drawing} viewport={viewport} />
        <Strokes strokes={faultStrokes(faultyLines(drawing, figuresOf(drawing).edges), viewport)} />
        {!tool.isExclusive && <Handles handles={handles} color={color} />}
        {showLabels && <RestingLabels labels={labels} viewpoint={viewpoint} />}
        {tool.Overlay && <tool.Overlay viewport={viewport} color={color} />}
      </Sheet>
      {NEEDS_SHIELDS && !tool.isExclusive && <TouchShields handles={handles} isWhole={tool.holdsMap} />}
    </FollowMap>
  );
}
