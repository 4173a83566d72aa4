import { memo } from "react";
import { COLORS } from "../../../theme/tokens";
import { discsPath, plusesPath } from "../../../utils/measure/overlay/svgPaths";
import { Path } from "./elements";
import { OVERLAY_SCALE } from "./useLabelOptions";

const MANY_CORNERS = 40;

function Handles({ handles, color }) {
  const corners = handles.filter(({ type }) => type !== "midpoint");
  const midpoints = handles.filter(({ type }) => type === "midpoint");
  const radius = (corners.length > MANY_CORNERS ? 4.5 : 7) * OVERLAY_SCALE;
  return (
    <>
      <Path d={discsPath(midpoints, 7 * OVERLAY_SCALE)} fill={COLORS.smoke} stroke={color} strokeWidth={1.5} />
      <Path d={plusesPath(midpoints, 3.5 * OVERLAY_SCALE)} stroke={COLORS.white} strokeWidth={1.5} />
      <Path d={discsPath(corners, radius)} fill={COLORS.white} stroke={color} strokeWidth={radius * 0.42} />
    </>
  );
}

export default memo(Handles);
