import fs from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import { baseLanguage, LANGUAGES } from "../../src/utils/languages.js";

export const LANGUAGE_CODES = Object.keys(LANGUAGES).map(baseLanguage);

export const inputPath = (name) => path.join(process.argv[2], name);

export const readInput = (name) => fs.readFileSync(inputPath(name), "utf8");

export const readRows = (name) => Papa.parse(readInput(name), { header: true, skipEmptyLines: true }).data;

/** The features of a GeoJSON file, as their properties, under names in lower case, and their `geometry`. */
export const readFeatures = (name) =>
  JSON.parse(readInput(`${name}.geojson`))
    .features.filter(({ geometry }) => geometry)
    .map(({ properties, geometry }) => ({
      ...Object.fromEntries(Object.entries(properties).map(([key, value]) => [key.toLowerCase(), value])),
      geometry,
    }));

/** A Natural Earth feature's names in the app's languages, English first. */
export const translationsOf = (feature) => LANGUAGE_CODES.map((language) => feature[`name_${language}`]);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (key) groups.get(key)?.push(item) ?? groups.set(key, [item]);
  }
  return [...groups.values()];
}
