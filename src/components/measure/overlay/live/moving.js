import { Platform } from "react-native";

/** The style of a Box that moves by its transform alone. A browser must be told not to paint it anew each time. */
export const MOVING = { position: "absolute", ...Platform.select({ web: { willChange: "transform" } }) };

export const movedTo = ({ x, y }) => [{ translateX: x }, { translateY: y }];

/** The style of a square that reaches `radius` from its middle at `x` and `y`. */
export const squareOf = (radius, x = 0, y = 0) => ({
  position: "absolute",
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

/** Digits need no kerning or ligatures, which are a good part of what new text costs a browser. */
export const QUICK_TEXT = Platform.select({
  web: { textRendering: "optimizeSpeed", fontKerning: "none", fontVariantLigatures: "none" },
});
