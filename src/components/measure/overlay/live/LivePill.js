/** @jsxImportSource react */
import { StyleSheet, Text } from "react-native";
import { COLORS, FONTS, RADII } from "../../../../theme/tokens";
import { LABEL } from "../../../../utils/measure/overlay/labelLayout";
import { movedTo, MOVING, QUICK_TEXT } from "./moving";

const styles = StyleSheet.create({
  pill: {
    ...MOVING,
    ...QUICK_TEXT,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
    color: COLORS.ink,
    fontFamily: FONTS.semibold,
    textAlign: "center",
  },
});

/** A label from labelLayout. It is white, to stand out from those at rest. */
export default function LivePill({ label: { text, x, y, width, height } }) {
  const size = { width, height, lineHeight: height, fontSize: (LABEL.fontSize * height) / LABEL.height };
  return (
    <Text allowFontScaling={false} style={[styles.pill, size, movedTo({ x: x - width / 2, y: y - height / 2 })]}>
      {text}
    </Text>
  );
}
