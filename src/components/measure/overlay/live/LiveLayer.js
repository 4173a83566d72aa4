/** @jsxImportSource react */
// Plain views that move by their transforms. An SVG would cost Android a new bitmap of its whole size on every move,
// painted in software. They use no classes, so the first line spares them NativeWind's wrapper.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePreviewStore } from "../../../../state/measure/previewStore";
import { COLORS } from "../../../../theme/tokens";
import { CROSSHAIR_RADIUS } from "../../../../utils/measure/overlay/liveLabels";
import { OVERLAY_SCALE } from "../useLabelOptions";
import Bars from "./Bars";
import Crosshair from "./Crosshair";
import LivePill from "./LivePill";
import Loupe from "./Loupe";
import { movedTo, squareOf } from "./moving";

const RADIUS = CROSSHAIR_RADIUS * OVERLAY_SCALE;
const styles = StyleSheet.create({ crosshair: squareOf(RADIUS) });

const Trail = memo(function Trail({ trail, ...look }) {
  return trail.map((lines, number) => <Bars key={number} lines={lines} {...look} />);
});

function LiveMarks({ color }) {
  const preview = usePreviewStore((state) => state.preview);
  if (!preview) return null;
  const { viewport, edges, lines, trail, faults, marks, aim, loupe, labels, hasSnapped } = preview;
  // A white core sets a line apart from the shape as it was, and a dark one tells a fault without relying on colour.
  const look = { viewport, color, core: COLORS.white };
  return (
    <>
      {trail && <Trail trail={trail} {...look} />}
      <Bars lines={[...lines, ...edges.map(({ from, to }) => [from, to])]} {...look} />
      {faults.length > 0 && (
        <Bars
          lines={faults}
          viewport={viewport}
          color={COLORS.dangerBright}
          core={COLORS.ink}
          look="fault"
          testID="crossing-edge"
        />
      )}
      {marks && (
        <Bars
          lines={marks}
          viewport={viewport}
          color={COLORS.successBright}
          core={COLORS.white}
          look="mark"
          testID="snap-mark"
        />
      )}
      {aim && (
        <View testID="crosshair" style={[styles.crosshair, movedTo(aim)]}>
          <Crosshair radius={RADIUS} hasSnapped={hasSnapped} />
        </View>
      )}
      {loupe && <Loupe preview={preview} />}
      {labels.map((label) => (
        <LivePill key={label.key} label={label} />
      ))}
    </>
  );
}

/** What a drag changes, drawn over the shape as it was. */
export default function LiveLayer({ color }) {
  const isDragging = usePreviewStore((state) => state.preview !== null);
  return (
    isDragging && (
      <View aria-hidden pointerEvents="none" testID="live-layer" style={StyleSheet.absoluteFill}>
        <LiveMarks color={color} />
      </View>
    )
  );
}
