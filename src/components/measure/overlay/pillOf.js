import { COLORS, FONTS, RADII } from "../../../theme/tokens";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";

// Half the height of Inter's digits, in ems; the platforms disagree on `alignmentBaseline`.
const BASELINE_DROP = 0.36;

/** A label from labelLayout as the props of an SVG rectangle and of its centred text. A drag's labels are white. */
export function pillOf({ x, y, width, height, isLive }) {
  const fontSize = (LABEL.fontSize * height) / LABEL.height;
  const [ground, ink] = isLive ? [COLORS.white, COLORS.ink] : [COLORS.smoke, COLORS.white];
  return {
    box: { x: x - width / 2, y: y - height / 2, width, height, rx: RADII.pill, fill: ground },
    type: { x, y: y + fontSize * BASELINE_DROP, fontFamily: FONTS.semibold, fontSize, fill: ink },
  };
}
