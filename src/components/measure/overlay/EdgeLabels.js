import { memo } from "react";
import { Rect, Text } from "react-native-svg";
import { COLORS, FONTS, RADII } from "../../../theme/tokens";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";

// Half the height of Inter's digits, in ems; the platforms disagree on `alignmentBaseline`.
export const BASELINE_DROP = 0.36;

const EdgeLabel = memo(function EdgeLabel({ text, x, y, width, height }) {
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
});

/** Draws what `layOutLabels` gave, inside an <Svg>. */
export default function EdgeLabels({ labels }) {
  return labels.map(({ key, edge: _edge, ...label }) => <EdgeLabel key={key} {...label} />);
}
