import { useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { useMeasureViewStore, viewportOf } from "../../../state/measure/measureViewStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { COLORS } from "../../../theme/tokens";
import { faultyLines, figuresOf } from "../../../utils/measure/figures";
import { linesPath } from "../../../utils/measure/overlay/svgPaths";
import { layOutDrawing } from "../../../utils/measure/touch/handles";
import { NEEDS_SHIELDS } from "../../map/touchProps";
import UnrecordedEdges from "../gps/UnrecordedEdges";
import TouchShields from "../touch/TouchShields";
import { Box, G, Path, Svg } from "./elements";
import CornerNumbers from "./CornerNumbers";
import EdgeLabels from "./EdgeLabels";
import FollowMap from "./FollowMap";
import Handles from "./Handles";

// A browser then slides the sheet along with a pan, and does not paint it anew.
const SHEET = {
  position: "absolute",
  width: "100%",
  height: "100%",
  pointerEvents: "none",
  ...Platform.select({ web: { contain: "strict", willChange: "transform" } }),
};

/** As a drag starts, the labels that it makes stale go and the others fade. No move changes them again. */
function RestingLabels({ labels }) {
  const stale = usePreviewStore(useShallow(({ preview }) => preview?.replaces));
  return (
    <G opacity={stale ? 0.45 : 1}>
      <EdgeLabels labels={labels.filter(({ key }) => !stale?.includes(key))} />
    </G>
  );
}

/** Marks edges that cross. The white dashes tell them from the orange ones without relying on colour. */
function Faults({ drawing, viewport }) {
  const d = linesPath(faultyLines(drawing, figuresOf(drawing).edges), viewport);
  if (!d) return null;
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={COLORS.dangerBright} strokeWidth={6} testID="crossing-edges" />
      <Path d={d} stroke={COLORS.white} strokeWidth={2} strokeDasharray="6 6" />
    </G>
  );
}

/** The handles, labels and warnings of the drawing at rest. The map itself draws its lines. */
export default function RestingLayer({ tool, color, labelOptions }) {
  const drawing = useDrawing();
  const viewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const size = useMeasureViewStore((state) => state.size);
  const showLabels = useMeasureOptionsStore((state) => state.showLabels);
  const viewport = viewportOf(viewpoint, size);
  const layOut = tool.layOut ?? layOutDrawing;
  const hasHandles = Boolean(tool.layOut) || !tool.isExclusive;
  const { handles, labels, numbers, guides } = useMemo(
    () => layOut(drawing, viewport, labelOptions),
    [layOut, drawing, viewport, labelOptions],
  );

  return (
    <>
      <FollowMap>
        <Box testID="resting-layer" style={SHEET}>
          <Svg width={viewport.width} height={viewport.height}>
            {guides.length > 0 && (
              <Path d={linesPath(guides, viewport)} stroke={color} strokeWidth={2} strokeDasharray="5 5" />
            )}
            <UnrecordedEdges drawing={drawing} viewport={viewport} />
            <Faults drawing={drawing} viewport={viewport} />
            {hasHandles && <Handles handles={handles} color={color} />}
            {showLabels && hasHandles && numbers && <CornerNumbers numbers={numbers} color={color} />}
            {showLabels && <RestingLabels labels={labels} />}
            {tool.Overlay && <tool.Overlay viewport={viewport} color={color} />}
          </Svg>
        </Box>
        {NEEDS_SHIELDS && hasHandles && !tool.holdsMap && <TouchShields handles={handles} />}
      </FollowMap>
      {NEEDS_SHIELDS && tool.holdsMap && (
        <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
