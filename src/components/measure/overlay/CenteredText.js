import { memo } from "react";
import { FONTS } from "../../../theme/tokens";
import { Text } from "./elements";

// Half the height of Inter's digits, in ems; the platforms disagree on `alignmentBaseline`.
const BASELINE_DROP = 0.36;

/** Text round `x` and `y`, inside an <Svg>. */
export default memo(function CenteredText({ text, x, y, fontSize, fill }) {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_DROP}
      textAnchor="middle"
      fontFamily={FONTS.semibold}
      fontSize={fontSize}
      fill={fill}
    >
      {text}
    </Text>
  );
});
