/** @jsxImportSource react */
// Plain views that move by their transforms. An SVG would cost Android a new bitmap of its whole size on every move,
// painted in software. They use no classes, so the first line spares them NativeWind's wrapper.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePreviewStore } from "../../../../state/measure/previewStore";
import { COLORS } from "../../../../theme/tokens";
import { CROSSHAIR_RADIUS } from "../../../../utils/measure/overlay/liveLabels";
import { Box } from "../elements";
import { OVERLAY_SCALE } from "../useLabelOptions";
import Bars from "./Bars";
import Crosshair from "./Crosshair";
import LivePill from "./LivePill";
import Loupe from "./Loupe";
import { movedTo, MOVING, squareOf } from "./moving";
import { useLive } from "./useLive";

const RADIUS = CROSSHAIR_RADIUS * OVERLAY_SCALE;
const CROSSHAIR = squareOf(RADIUS);
const GROUP = { ...MOVING, width: "100%", height: "100%" };
const CORNER = { x: 0, y: 0 };

const whole = (preview) => preview;

const Trail = memo(function Trail({ trail, ...look }) {
  return trail.map((lines, number) => <Bars key={number} lines={lines} {...look} />);
});

function LiveMarks({ color }) {
  const preview = useLive(whole);
  if (!preview) return null;
  const { viewport, edges, lines, trail, faults, marks, aim, loupe, labels, hasSnapped } = preview;
  // A white core sets a line apart from the shape as it was, and a dark one tells a fault without relying on colour.
  const look = { viewport, color, core: COLORS.white };
  // The crosshair, the loupe and its label mostly keep their places to each other, and so move as one.
  const origin = aim || CORNER;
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
      <Box style={{ ...GROUP, transform: movedTo(origin) }}>
        {aim && (
          <Box testID="crosshair" style={CROSSHAIR}>
            <Crosshair radius={RADIUS} hasSnapped={hasSnapped} />
          </Box>
        )}
        {loupe && <Loupe preview={preview} />}
        {labels.map((label) => (
          <LivePill key={label.key} label={label} origin={origin} />
        ))}
      </Box>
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
