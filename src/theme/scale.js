import { clamp } from "../utils/math";
import "./global.css";
import { rem } from "nativewind";
import { Dimensions, PixelRatio, Platform } from "react-native";
import { BASE_REM, TABLET, TEXT_SCALE, TYPE } from "./tokens";

const { width, height } = Dimensions.get("window");
const SHORT_SIDE = Math.min(width, height);
const FACTOR = SHORT_SIDE >= TABLET.shortSide ? TABLET.factor : 1;

// On the web, rem starts at the browser's own text size.
const BROWSER_TEXT_SCALE = Platform.OS === "web" ? Math.max(1, rem.get() / BASE_REM) : 1;
const MOST_TEXT_SCALE = clamp(SHORT_SIDE / TEXT_SCALE.narrowest, 1, TEXT_SCALE.most);

// Classes are in rem, so they follow this.
rem.set(BASE_REM * FACTOR);

/** A size for a style object or a prop, enlarged on tablets as classes are. */
export const scaled = (points) => Math.round(points * FACTOR);

/** How much the user's setting enlarges text that may grow by `limit` at most. */
export const textScale = (limit = TEXT_SCALE.most) =>
  Math.min(PixelRatio.getFontScale() * BROWSER_TEXT_SCALE, limit, MOST_TEXT_SCALE);

/**
 * The props that make text of a `size` in TYPE follow the user's setting. A phone enlarges the text and leaves the
 * spacing alone; in a browser the style does the same, so that both lay out alike.
 */
export function growingText(size, limit = TEXT_SCALE.most) {
  const maxFontSizeMultiplier = Math.min(limit, MOST_TEXT_SCALE);
  if (BROWSER_TEXT_SCALE === 1) return { maxFontSizeMultiplier };
  const factor = FACTOR * textScale(limit);
  return { maxFontSizeMultiplier, style: { fontSize: TYPE[size].size * factor, lineHeight: TYPE[size].line * factor } };
}
