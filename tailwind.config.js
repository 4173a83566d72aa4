import nativewind from "nativewind/preset";
import { BASE_REM, COLORS, FONTS, RADII, TYPE } from "./src/theme/tokens.js";

const toRem = (points) => `${points / BASE_REM}rem`;
const mapValues = (table, change) => Object.fromEntries(Object.entries(table).map(([key, v]) => [key, change(v)]));

export default {
  content: ["./App.js", "./src/{screens,components,navigation}/**/*.js"],
  presets: [nativewind],
  darkMode: "class",
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    fontFamily: mapValues(FONTS, (family) => [family]),
    fontSize: mapValues(TYPE, ({ size, line }) => [toRem(size), toRem(line)]),
    fontWeight: {},
    borderRadius: { ...mapValues(RADII, toRem), full: "9999px" },
  },
};
