import { Path } from "react-native-svg";
import { COLORS } from "../../theme/tokens";
import { linesPath } from "../../utils/drawing/svgPaths";

/** Marks edges that cross. The white dashes tell them from the orange ones without relying on colour. */
export default function FaultLines({ lines, viewport }) {
  if (lines.length === 0) return null;
  const d = linesPath(lines, viewport);
  return (
    <>
      <Path testID="crossing-edges" d={d} fill="none" stroke={COLORS.dangerBright} strokeWidth={6} />
      <Path d={d} fill="none" stroke={COLORS.white} strokeWidth={2} strokeDasharray="6 6" />
    </>
  );
}
