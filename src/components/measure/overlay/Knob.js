import { usePreviewStore } from "../../../state/measure/previewStore";
import { COLORS } from "../../../theme/tokens";
import { RADIANS } from "../../../utils/math";
import { Circle, G, Path } from "./elements";
import { OVERLAY_SCALE } from "./useLabelOptions";

const ARROWS = {
  move: "M0-7V7M-3.5-3.5L0-7L3.5-3.5M-3.5 3.5L0 7L3.5 3.5",
  shift: "M0-8V8M-8 0H8M-2.5-5.5L0-8L2.5-5.5M-2.5 5.5L0 8L2.5 5.5M-5.5-2.5L-8 0L-5.5 2.5M5.5-2.5L8 0L5.5 2.5",
  turn: "M5.2 3A6 6 0 1 1 5.2-3M5.8-7.2L5.4-2.6L0.9-3.4",
};

export const isKnob = ({ type }) => type in ARROWS;

/** A large handle whose arrow says what it does: "move" across a line at `angle`, "shift" any way, or "turn". */
export default function Knob({ handle: { type, x, y, angle = 0 }, color, testID }) {
  const isDragging = usePreviewStore((state) => state.preview !== null);
  return (
    <G
      testID={testID}
      opacity={isDragging ? 0.4 : 1}
      transform={`translate(${x} ${y}) rotate(${angle / RADIANS}) scale(${OVERLAY_SCALE})`}
    >
      <Circle r={13} fill={COLORS.white} stroke={color} strokeWidth={2.5} />
      <Path
        d={ARROWS[type]}
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
