/** @jsxImportSource react */
import { memo } from "react";
import { Image, StyleSheet, View } from "react-native";
import { usePreviewStore } from "../../../../state/measure/previewStore";
import { COLORS } from "../../../../theme/tokens";
import { LOUPE_RADIUS } from "../../../../utils/measure/overlay/liveLabels";
import { between } from "../../../../utils/measure/touch/vectors";
import { Box } from "../elements";
import { OVERLAY_SCALE } from "../useLabelOptions";
import Crosshair from "./Crosshair";
import { movedTo, MOVING, squareOf } from "./moving";

const RADIUS = LOUPE_RADIUS * OVERLAY_SCALE;
const POWER = 1.5;
const GLASS = { ...squareOf(RADIUS), borderRadius: RADIUS, overflow: "hidden", backgroundColor: COLORS.smoke };
const GROUND = { ...MOVING, left: RADIUS, top: RADIUS };
const RIM = { ...squareOf(RADIUS, RADIUS, RADIUS), borderRadius: RADIUS, borderWidth: 2.5, borderColor: COLORS.white };

const Picture = memo(function Picture() {
  const uri = usePreviewStore(({ picture }) => picture?.uri);
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
});

const Marks = memo(function Marks({ hasSnapped }) {
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Crosshair radius={RADIUS} reach={RADIUS * 0.55} hasSnapped={hasSnapped} />
      </View>
      <View style={RIM} />
    </>
  );
});

/** Shows the ground at `aim`, which the finger hides, out of a picture of the map. It lies in a Box at `aim`. */
export default function Loupe({ preview: { aim, loupe, viewport, hasSnapped } }) {
  const size = { width: viewport.width * POWER, height: viewport.height * POWER };
  return (
    <Box testID="loupe" style={{ ...GLASS, transform: movedTo(between(aim, loupe)) }}>
      <Box style={{ ...GROUND, ...size, transform: movedTo({ x: -aim.x * POWER, y: -aim.y * POWER }) }}>
        <Picture />
      </Box>
      <Marks hasSnapped={hasSnapped} />
    </Box>
  );
}
