import { Platform } from "react-native";

/** The style of a view that moves by its transform alone. A browser must be told not to paint it anew each time. */
export const MOVING = {
  position: "absolute",
  ...Platform.select({ web: { willChange: "transform", contain: "strict" } }),
};

export const movedTo = ({ x, y }) => ({ transform: [{ translateX: x }, { translateY: y }] });

/** The style of a moving square that reaches `radius` from its middle. */
export const squareOf = (radius) => ({ ...MOVING, left: -radius, top: -radius, width: 2 * radius, height: 2 * radius });

/** Digits need no kerning or ligatures, which are a good part of what new text costs a browser. */
export const QUICK_TEXT = Platform.select({
  web: { textRendering: "optimizeSpeed", fontKerning: "none", fontVariantLigatures: "none" },
});
