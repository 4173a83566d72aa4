import { COLORS } from "../../../theme/tokens";
import { linesPath } from "../../../utils/measure/overlay/svgPaths";
import { unrecordedEdges } from "../../../utils/measure/walk/unrecorded";
import { Path } from "../overlay/elements";

/** Breaks up the map's solid line wherever a walk was not recorded. */
export default function UnrecordedEdges({ drawing, viewport }) {
  const edges = unrecordedEdges(drawing);
  if (edges.length === 0) return null;
  const d = linesPath(edges, viewport);
  return <Path testID="unrecorded-edges" d={d} stroke={COLORS.white} strokeWidth={4} strokeDasharray={[7, 7]} />;
}
