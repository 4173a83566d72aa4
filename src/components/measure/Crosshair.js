import { Path } from "react-native-svg";
import { COLORS } from "../../theme/tokens";
import { CROSSHAIR_RADIUS } from "../../utils/drawing/liveLabels";
import { discsPath } from "../../utils/drawing/svgPaths";
import { OVERLAY_SCALE } from "./useLabelOptions";

const [OUTER, RING, ARM] = [CROSSHAIR_RADIUS, 17, 19].map((size) => size * OVERLAY_SCALE);

/** White over a dark edge, so that it shows on any ground. Its middle stays clear; a snap turns it green. */
export default function Crosshair({ x, y, isSnapped }) {
  const arms = `M${x - OUTER} ${y}h${ARM}M${x + OUTER} ${y}h${-ARM}M${x} ${y - OUTER}v${ARM}M${x} ${y + OUTER}v${-ARM}`;
  const d = discsPath([{ x, y }], RING) + discsPath([{ x, y }], 0.6) + arms;
  return (
    <>
      <Path d={d} fill="none" stroke={COLORS.smoke} strokeWidth={4} strokeLinecap="round" />
      <Path
        testID={isSnapped ? "crosshair-snapped" : "crosshair"}
        d={d}
        fill="none"
        stroke={isSnapped ? COLORS.successBright : COLORS.white}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
