import { FONT_FILES } from "../../theme/fonts";
import { fetchFont } from "../backend/fonts";

/** The whole of Inter is among the app's own files, and so at hand with no connection. The browser caches the others. */
export const loadPlanFont = (family) => fetchFont(family, family in FONT_FILES ? `/fonts/${family}.ttf` : undefined);
