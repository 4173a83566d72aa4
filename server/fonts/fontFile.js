import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { PLAN_FONTS } from "../../src/utils/plan/fonts.js";

const { resolve } = createRequire(import.meta.url);

/** Resolves to the bytes of one of PLAN_FONTS. */
export const readFont = (family) =>
  readFile(resolve(`@expo-google-fonts/${PLAN_FONTS[family].source}/${family.split("_")[1]}/${family}.ttf`));
