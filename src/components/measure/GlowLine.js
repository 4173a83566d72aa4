import { Path } from "react-native-svg";
import { GLOW_STROKES } from "../../theme/tokens";

/** The SVG path `d` as a glowing line, inside an <Svg>. */
export default function GlowLine({ d, color }) {
  return GLOW_STROKES.map(({ width, opacity }) => (
    <Path
      key={width}
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
