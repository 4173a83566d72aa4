import { memo } from "react";
import { COLORS } from "../../../../theme/tokens";
import { crosshairPath } from "../../../../utils/measure/overlay/svgPaths";
import { Path, Svg } from "../elements";
import { OVERLAY_SCALE } from "../useLabelOptions";

/** Fills a square of `radius`: white over a dark edge, so that it shows on any ground. A snap turns it green. */
export default memo(function Crosshair({ radius, reach = radius, hasSnapped }) {
  const line = {
    d: crosshairPath({ x: radius, y: radius }, reach - 2 * OVERLAY_SCALE),
    fill: "none",
    strokeLinecap: "round",
  };
  return (
    <Svg width={2 * radius} height={2 * radius}>
      <Path {...line} stroke={COLORS.smoke} strokeWidth={4 * OVERLAY_SCALE} />
      <Path {...line} stroke={hasSnapped ? COLORS.successBright : COLORS.white} strokeWidth={2 * OVERLAY_SCALE} />
    </Svg>
  );
});
