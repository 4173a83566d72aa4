import { Circle, G, Path } from "react-native-svg";
import { useDrawing } from "../../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../../state/measure/previewStore";
import { COLORS } from "../../../../theme/tokens";
import { RADIANS } from "../../../../utils/math";
import { OVERLAY_SCALE } from "../../overlay/useLabelOptions";
import { divisionHandles } from "./layOutDivision";

// Drawn for a cut that runs from left to right.
const ARROWS = {
  move: "M0-7V7M-3.5-3.5L0-7L3.5-3.5M-3.5 3.5L0 7L3.5 3.5",
  turn: "M5.2 3A6 6 0 1 1 5.2-3M5.8-7.2L5.4-2.6L0.9-3.4",
};

/** Says by an arrow what each of the cuts' handles does. */
export default function CutHandles({ viewport, color }) {
  const drawing = useDrawing();
  const isDragging = usePreviewStore((state) => state.preview !== null);
  const handles = drawing.division ? divisionHandles(drawing, viewport).filter(({ type }) => type in ARROWS) : [];
  return handles.map(({ type, index, x, y, angle }) => (
    <G
      key={type + index}
      testID={`cut-${type}`}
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
  ));
}
