import { memo } from "react";
import { Rect, Text } from "react-native-svg";
import { COLORS, FONTS, RADII } from "../../theme/tokens";
import { LABEL } from "../../utils/drawing/labelLayout";

// Half the height of Inter's digits, in ems; the platforms disagree on `alignmentBaseline`.
const BASELINE_DROP = 0.36;

/** One pill from labelLayout, inside an <Svg>. */
function EdgeLabel({ text, x, y, width, height }) {
  const fontSize = (LABEL.fontSize * height) / LABEL.height;
  return (
    <>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={RADII.pill} fill={COLORS.smoke} />
      <Text
        x={x}
        y={y + fontSize * BASELINE_DROP}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={fontSize}
        fill={COLORS.white}
      >
        {text}
      </Text>
    </>
  );
}

export default memo(EdgeLabel);
