import { memo } from "react";
import { COLORS } from "../../../theme/tokens";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";
import { capsulesPath } from "../../../utils/measure/overlay/svgPaths";
import CenteredText from "./CenteredText";
import { G, Path } from "./elements";
import { OVERLAY_SCALE } from "./useLabelOptions";

const FONT_SIZE = LABEL.fontSize * OVERLAY_SCALE;

/** Draws what `cornerNumbers` gave, over the corners' own dots. */
export default memo(function CornerNumbers({ numbers, color }) {
  return (
    <G testID="corner-numbers">
      <Path d={capsulesPath(numbers)} fill={COLORS.white} stroke={color} strokeWidth={2 * OVERLAY_SCALE} />
      {numbers.map(({ key, text, x, y }) => (
        <CenteredText key={key} text={text} x={x} y={y} fontSize={FONT_SIZE} fill={COLORS.ink} />
      ))}
    </G>
  );
});
