import { memo } from "react";
import { COLORS, RADII } from "../../../theme/tokens";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";
import CenteredText from "./CenteredText";
import { Rect } from "./elements";

const EdgeLabel = memo(function EdgeLabel({ text, x, y, width, height }) {
  const fontSize = (LABEL.fontSize * height) / LABEL.height;
  return (
    <>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={RADII.pill} fill={COLORS.smoke} />
      <CenteredText text={text} x={x} y={y} fontSize={fontSize} fill={COLORS.white} />
    </>
  );
});

/** Draws what `layOutLabels` gave, inside an <Svg>. */
export default function EdgeLabels({ labels }) {
  return labels.map(({ key, edge: _edge, ...label }) => <EdgeLabel key={key} {...label} />);
}
