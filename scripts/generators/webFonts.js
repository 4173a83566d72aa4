// The web starts with a cut of each font: the letters of the app's languages, and the icons that its source names. The
// whole font stands behind each cut in rest.css, and a browser fetches it only for a character that the cut lacks.
import fs from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";
import { FONTS } from "../../src/theme/tokens.js";
import { ROOT } from "../lib/run.js";
import { filesIn, whenStale } from "../lib/stale.js";

const FOLDER = "public/fonts";
const ICON_SETS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const FEATURES = ["calt", "ccmp", "kern", "locl", "mark", "mkmk"];

const span = (first, last = first) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const LETTERS = [
  [span(0x20, 0x17f), span(0x218, 0x21b), span(0x2bb, 0x2bc)], // Latin
  [span(0x1a0, 0x1b0), span(0x300, 0x309), span(0x31b), span(0x323), span(0x1ea0, 0x1ef9)], // Vietnamese
  [span(0x384, 0x3ce), span(0x400, 0x45f), span(0x490, 0x491)], // Greek and Cyrillic
  [span(0x2000, 0x203a), [..."€№←↑→↓−≈≤≥"].map((sign) => sign.codePointAt(0))],
].flat(2);
// The blocks in which Inter has anything. Japanese, Korean and Hindi must not fetch it in vain.
const INTER_BLOCKS = [span(0x180, 0x52f), span(0x1d00, 0x2e7f), span(0xa640, 0xa7ff)].flat();

const read = (file, encoding) => fs.readFileSync(path.join(ROOT, file), encoding);

function iconFont() {
  const glyphs = JSON.parse(read(`${ICON_SETS}/glyphmaps/Ionicons.json`));
  const source = filesIn("src").filter((file) => /(?<!\.test)\.js$/.test(file));
  const words = new Set(source.flatMap((file) => read(file, "utf8").match(/(?<=["`])[a-z\d-]+(?=["`])/g) ?? []));
  // The tabs add "-outline" to their icons' names.
  const named = Object.keys(glyphs).filter((name) => words.has(name) || words.has(name.replace(/-outline$/, "")));
  const file = `${ICON_SETS}/Fonts/Ionicons.ttf`;
  return { family: "ionicons", file, kept: named.map((name) => glyphs[name]), all: Object.values(glyphs) };
}

function textFont(family) {
  const file = `node_modules/@expo-google-fonts/inter/${family.replace("Inter_", "")}/${family}.ttf`;
  return { family, file, kept: LETTERS, all: INTER_BLOCKS };
}

function unicodeRange(codes) {
  const sorted = [...new Set(codes)].sort((a, b) => a - b);
  const firsts = sorted.filter((code, index) => sorted[index - 1] !== code - 1);
  const lasts = sorted.filter((code, index) => sorted[index + 1] !== code + 1);
  return firsts.map((first, index) => `U+${first.toString(16)}-${lasts[index].toString(16)}`).join();
}

/** Writes the font's cut and the whole of it, and gives the rule for the characters that were left out. */
async function writeFont({ family, file, kept, all }) {
  await whenStale({ stamp: `generated/.font-${family}`, files: [file], settings: [kept, FEATURES] }, async () => {
    const options = { targetFormat: "woff2", keepFeatures: FEATURES };
    const cut = await subsetFont(read(file), String.fromCodePoint(...kept), options);
    fs.cpSync(path.join(ROOT, file), path.join(ROOT, FOLDER, `${family}.ttf`));
    fs.writeFileSync(path.join(ROOT, FOLDER, `${family}.woff2`), cut);
  });
  const range = unicodeRange(all.filter((code) => !kept.includes(code)));
  return `@font-face{font-family:${family};src:url(${family}.ttf);font-display:swap;unicode-range:${range}}\n`;
}

export const inputs = ["src"];

export default async function writeWebFonts() {
  const rules = await Promise.all([...Object.values(FONTS).map(textFont), iconFont()].map(writeFont));
  fs.writeFileSync(path.join(ROOT, FOLDER, "rest.css"), rules.join(""));
}
