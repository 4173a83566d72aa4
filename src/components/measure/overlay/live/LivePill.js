/** @jsxImportSource react */
import { Platform } from "react-native";
import { COLORS, FONTS, RADII } from "../../../../theme/tokens";
import { LABEL } from "../../../../utils/measure/overlay/labelLayout";
import { Caption } from "../elements";
import { movedTo, MOVING, QUICK_TEXT } from "./moving";

const PILL = {
  ...MOVING,
  ...QUICK_TEXT,
  // New text then lays out the pill alone.
  ...Platform.select({ web: { contain: "strict" } }),
  overflow: "hidden",
  borderRadius: RADII.pill,
  backgroundColor: COLORS.white,
  color: COLORS.ink,
  fontFamily: FONTS.semibold,
  textAlign: "center",
};

/** A label from labelLayout, in a Box at `origin`. It is white, to stand out from those at rest. */
export default function LivePill({ label: { text, x, y, width, height }, origin }) {
  const fontSize = (LABEL.fontSize * height) / LABEL.height;
  const transform = movedTo({ x: x - width / 2 - origin.x, y: y - height / 2 - origin.y });
  return (
    <Caption allowFontScaling={false} style={{ ...PILL, width, height, lineHeight: height, fontSize, transform }}>
      {text}
    </Caption>
  );
}
