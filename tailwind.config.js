import nativewind from "nativewind/preset";
import { BASE_REM, COLORS, FONTS, RADII, TYPE } from "./src/theme/tokens.js";

const toRem = (points) => `${points / BASE_REM}rem`;
const mapValues = (table, change) => Object.fromEntries(Object.entries(table).map(([key, v]) => [key, change(v)]));

const UNIVERSAL_PLUGINS = [
  ...["preflight", "transform", "rotate", "boxShadow", "ringWidth", "filter", "blur", "backdropFilter"],
  ...["borderSpacing", "contain", "fontVariantNumeric", "gradientColorStops", "scrollSnapType", "touchAction"],
];

export default {
  content: ["./App.js", "./src/{screens,components,navigation}/**/*.js"],
  presets: [nativewind],
  darkMode: "class",
  // Each of these puts a rule on every element of the web's page, and on its ::before and ::after, which doubles the
  // time to style a screen. React Native Web has its own reset, and public/index.html has the rest.
  corePlugins: Object.fromEntries(UNIVERSAL_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    fontFamily: mapValues(FONTS, (family) => [family]),
    fontSize: mapValues(TYPE, ({ size, line }) => [toRem(size), toRem(line)]),
    fontWeight: {},
    borderRadius: { ...mapValues(RADII, toRem), full: "9999px" },
  },
};
