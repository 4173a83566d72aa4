import { useMemo } from "react";
import { useLocationStore } from "../../../state/gps/locationStore";
import { usePegStore } from "../../../state/measure/pegStore";
import { COLORS } from "../../../theme/tokens";
import { isOnScreen } from "../../../utils/geo/screenEdges";
import { discsPath, linesPath } from "../../../utils/measure/overlay/svgPaths";
import { Path } from "../overlay/elements";

/** A dot on each corner, a ring round the goal, and the straight way to it. */
export default function PegMarks({ viewport }) {
  const pegs = usePegStore((state) => state.pegs);
  const goal = usePegStore((state) => state.pegs[state.index]);
  const fix = useLocationStore((state) => state.fix);
  const spots = useMemo(
    () => pegs.map(viewport.project).filter((spot) => isOnScreen(spot, viewport)),
    [pegs, viewport],
  );
  const way = fix ? linesPath([[fix, goal]], viewport) : "";
  const ring = discsPath(
    [viewport.project(goal)].filter((spot) => isOnScreen(spot, viewport)),
    14,
  );
  return (
    <>
      <Path d={way} stroke={COLORS.white} strokeWidth={5} strokeLinecap="round" strokeDasharray={[1, 9]} />
      <Path d={way} stroke={COLORS.action} strokeWidth={3} strokeLinecap="round" strokeDasharray={[1, 9]} />
      <Path d={discsPath(spots, 5)} fill={COLORS.white} stroke={COLORS.ink} strokeWidth={1.5} />
      <Path d={ring} fill="none" stroke={COLORS.white} strokeWidth={7} />
      <Path d={ring} fill="none" stroke={COLORS.action} strokeWidth={4} />
    </>
  );
}
