import fs from "node:fs";
import Papa from "papaparse";

const table = fs.readFileSync(new URL("openPhotos.tsv", import.meta.url), "utf8");
const { data } = Papa.parse(table, { header: true, skipEmptyLines: true, dynamicTyping: { lat: true, lng: true } });

const publisherOf = (url) => (new URL(url).host.endsWith("polyhaven.org") ? "Poly Haven" : "Wikimedia Commons");

/** Openly licensed 360° photos of well-known places, as `{ name, countryCode, lat, lng, credit, url }`. */
export const OPEN_PHOTOS = data.map(({ author, licence, ...photo }) => ({
  ...photo,
  credit: `${author} (${publisherOf(photo.url)}), ${licence}`,
}));
