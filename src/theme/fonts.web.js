// The cuts that scripts/generators/webFonts.js writes. The icons fetch no font of their own once "ionicons" is loaded.
import { FONTS } from "./tokens";

export const FONT_FILES = Object.fromEntries(
  [...Object.values(FONTS), "ionicons"].map((family) => [family, `/fonts/${family}.woff2`]),
);
