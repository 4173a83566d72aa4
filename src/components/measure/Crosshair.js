import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { COLORS } from "../../theme/tokens";
import { CROSSHAIR_RADIUS } from "../../utils/drawing/liveLabels";
import { discsPath } from "../../utils/drawing/svgPaths";
import { OVERLAY_SCALE } from "./useLabelOptions";

const REACH = CROSSHAIR_RADIUS - 2;
const ARM = 17;
const CENTER = [{ x: 0, y: 0 }];
const SHAPE = `${discsPath(CENTER, 16)}${discsPath(CENTER, 0.6)}M${-REACH} 0h${ARM}M${REACH} 0h${-ARM}M0 ${-REACH}v${ARM}M0 ${REACH}v${-ARM}`;
const VIEW_BOX = [-1, -1, 2, 2].map((share) => share * CROSSHAIR_RADIUS).join(" ");

export const CROSSHAIR_SIZE = 2 * CROSSHAIR_RADIUS * OVERLAY_SCALE;

/** White over a dark edge, so that it shows on any ground. Its middle stays clear; a snap turns it green. */
function Crosshair({ hasSnapped }) {
  return (
    <Svg testID="crosshair" width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE} viewBox={VIEW_BOX}>
      <Path d={SHAPE} fill="none" stroke={COLORS.smoke} strokeWidth={4} strokeLinecap="round" />
      <Path
        d={SHAPE}
        fill="none"
        stroke={hasSnapped ? COLORS.successBright : COLORS.white}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export default memo(Crosshair);
