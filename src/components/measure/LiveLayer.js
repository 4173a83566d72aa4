import { Path } from "react-native-svg";
import { usePreviewStore } from "../../state/previewStore";
import { COLORS } from "../../theme/tokens";
import { linesPath } from "../../utils/drawing/svgPaths";
import Crosshair from "./Crosshair";
import EdgeLabel from "./EdgeLabel";
import FaultLines from "./FaultLines";
import GlowLine from "./GlowLine";
import Sheet from "./Sheet";

/** What a drag changes, drawn over the shape as it was. Its white core and white labels set it apart. */
export default function LiveLayer({ color }) {
  const preview = usePreviewStore((state) => state.preview);
  if (!preview) return null;
  const { viewport, edges, lines, faults, aim, isSnapped, labels } = preview;
  const d = linesPath([...lines, ...edges.map(({ from, to }) => [from, to])], viewport);
  return (
    <Sheet viewport={viewport} testID="live-layer">
      <GlowLine d={d} color={color} />
      <Path d={d} fill="none" stroke={COLORS.white} strokeWidth={1.25} strokeLinejoin="round" />
      <FaultLines lines={faults} viewport={viewport} />
      {aim && <Crosshair {...aim} isSnapped={isSnapped} />}
      {labels.map(({ key, ...label }) => (
        <EdgeLabel key={key} {...label} fill={COLORS.white} ink={COLORS.ink} />
      ))}
    </Sheet>
  );
}
