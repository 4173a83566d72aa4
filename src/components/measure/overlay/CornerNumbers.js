import { memo } from "react";
import { G, Path, Text } from "react-native-svg";
import { COLORS, FONTS } from "../../../theme/tokens";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";
import { capsulesPath } from "../../../utils/measure/overlay/svgPaths";
import { BASELINE_DROP } from "./EdgeLabels";
import { OVERLAY_SCALE } from "./useLabelOptions";

const FONT_SIZE = LABEL.fontSize * OVERLAY_SCALE;

/** Draws what `cornerNumbers` gave, over the corners' own dots. */
export default memo(function CornerNumbers({ numbers, color }) {
  return (
    <G testID="corner-numbers">
      <Path d={capsulesPath(numbers)} fill={COLORS.white} stroke={color} strokeWidth={2 * OVERLAY_SCALE} />
      {numbers.map(({ key, text, x, y }) => (
        <Text
          key={key}
          x={x}
          y={y + FONT_SIZE * BASELINE_DROP}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={FONT_SIZE}
          fill={COLORS.ink}
        >
          {text}
        </Text>
      ))}
    </G>
  );
});
