// The table that scripts/gazetteer/make.js derives from public data. Its sources and licence are in docs/place-search.md.
import fs from "node:fs";
import path from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";

const FILE = path.join(import.meta.dirname, "places.json.br");

/**
 * Each place is `{ kind, names, countries, lat, lng, radiusKm, weight, footprint }`. Its first name is shown, `countries`
 * is a text of codes, and `weight` is the size of a town that is as well known. Only some have a `footprint`.
 */
export function readPlaces() {
  const columns = JSON.parse(brotliDecompressSync(fs.readFileSync(FILE)));
  const fields = Object.keys(columns);
  return columns.kind.map((_, at) => Object.fromEntries(fields.map((field) => [field, columns[field][at]])));
}

/** Column by column, which packs better than rows do. */
export function writePlaces(places) {
  const columns = Object.keys(places[0]).map((field) => [field, places.map((place) => place[field])]);
  fs.writeFileSync(FILE, brotliCompressSync(JSON.stringify(Object.fromEntries(columns))));
}
