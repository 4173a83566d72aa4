/** @jsxImportSource react */
import { useMemo } from "react";
import { Image, StyleSheet, View } from "react-native";
import { usePreviewStore } from "../../../../state/measure/previewStore";
import { COLORS } from "../../../../theme/tokens";
import { LOUPE_RADIUS } from "../../../../utils/measure/overlay/liveLabels";
import { OVERLAY_SCALE } from "../useLabelOptions";
import Crosshair from "./Crosshair";
import { movedTo, MOVING, squareOf } from "./moving";

const RADIUS = LOUPE_RADIUS * OVERLAY_SCALE;
const POWER = 1.5;
const styles = StyleSheet.create({
  glass: { ...squareOf(RADIUS), borderRadius: RADIUS, overflow: "hidden", backgroundColor: COLORS.smoke },
  ground: { ...MOVING, left: RADIUS, top: RADIUS },
  rim: {
    position: "absolute",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 2.5,
    borderColor: COLORS.white,
  },
});

/** Shows the ground at `aim`, which the finger hides, out of a picture of the map. */
export default function Loupe({ preview: { aim, loupe, viewport, hasSnapped } }) {
  const uri = usePreviewStore(({ picture }) => picture?.uri);
  const contents = useMemo(() => <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />, [uri]);
  const marks = useMemo(
    () => (
      <>
        <View style={StyleSheet.absoluteFill}>
          <Crosshair radius={RADIUS} reach={RADIUS * 0.55} hasSnapped={hasSnapped} />
        </View>
        <View style={styles.rim} />
      </>
    ),
    [hasSnapped],
  );
  const size = { width: viewport.width * POWER, height: viewport.height * POWER };
  return (
    <View testID="loupe" style={[styles.glass, movedTo(loupe)]}>
      <View style={[styles.ground, size, movedTo({ x: -aim.x * POWER, y: -aim.y * POWER })]}>{contents}</View>
      {marks}
    </View>
  );
}
