import { Platform, StyleSheet, Text, View } from "react-native";
import { Path } from "react-native-svg";
import { usePreviewStore } from "../../state/previewStore";
import { COLORS, FONTS, RADII } from "../../theme/tokens";
import { LABEL } from "../../utils/drawing/labelLayout";
import { linesPath } from "../../utils/drawing/svgPaths";
import Crosshair, { CROSSHAIR_SIZE } from "./Crosshair";
import FaultLines from "./FaultLines";
import Sheet from "./Sheet";

// This renders on every move of a finger, so it is few elements with plain styles, placed by transform.
// Each has a fixed size, so that a browser lays it out without the rest of the page.
const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    left: 0,
    top: 0,
    ...Platform.select({ web: { willChange: "transform", contain: "strict" } }),
  },
  crosshair: { width: CROSSHAIR_SIZE, height: CROSSHAIR_SIZE },
  pill: {
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
    color: COLORS.ink,
    fontFamily: FONTS.semibold,
    textAlign: "center",
  },
});

const centeredOn = ({ x, y }, width, height) => ({
  transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }],
});

function renderPill({ key, text, width, height, ...spot }) {
  const size = { width, height, lineHeight: height, fontSize: (LABEL.fontSize * height) / LABEL.height };
  return (
    <Text
      key={key}
      allowFontScaling={false}
      style={[styles.floating, styles.pill, { ...size, ...centeredOn(spot, width, height) }]}
    >
      {text}
    </Text>
  );
}

/** What a drag changes, drawn over the shape as it was. Its white core and white labels set it apart. */
export default function LiveLayer({ color }) {
  const preview = usePreviewStore((state) => state.preview);
  if (!preview) return null;
  const { viewport, edges, lines, faults, aim, hasSnapped, labels } = preview;
  const d = linesPath([...lines, ...edges.map(({ from, to }) => [from, to])], viewport);
  return (
    <View pointerEvents="none" testID="live-layer" style={StyleSheet.absoluteFill}>
      <Sheet viewport={viewport}>
        <Path d={d} fill="none" stroke={color} strokeWidth={5} strokeLinejoin="round" />
        <Path d={d} fill="none" stroke={COLORS.white} strokeWidth={1.5} strokeLinejoin="round" />
        <FaultLines lines={faults} viewport={viewport} />
      </Sheet>
      {aim && (
        <View style={[styles.floating, styles.crosshair, centeredOn(aim, CROSSHAIR_SIZE, CROSSHAIR_SIZE)]}>
          <Crosshair hasSnapped={hasSnapped} />
        </View>
      )}
      {labels.map(renderPill)}
    </View>
  );
}
