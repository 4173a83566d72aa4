// Writes src/utils/geo/countryBoxes.json: for each country, the [south, west, north, east] of most of its towns in
// GeoNames, which leaves out far islands and empty land. Run it again to take in newer towns.
import fs from "node:fs";
import path from "node:path";
import { readGeonames } from "../server/world/geonames.js";
import { wrapLng } from "../src/utils/geo/viewport.js";
import { ROOT } from "./lib/run.js";

const LEFT_OUT = 0.02;
const MARGIN = 0.1;

function rangeOf(numbers) {
  const sorted = numbers.sort((a, b) => a - b);
  const skipped = Math.floor(sorted.length * LEFT_OUT);
  return [sorted[skipped] - MARGIN, sorted.at(-1 - skipped) + MARGIN];
}

const townsByCountry = {};
for (const city of readGeonames()) (townsByCountry[city.countryCode] ??= []).push(city);

const boxes = Object.entries(townsByCountry).map(([country, towns]) => {
  const home = towns.reduce((a, b) => (b.population > a.population ? b : a)).lng;
  const [west, east] = rangeOf(towns.map(({ lng }) => home + wrapLng(lng - home)));
  const [south, north] = rangeOf(towns.map(({ lat }) => lat));
  return [country, [south, west, north, east].map((degrees) => Number(degrees.toFixed(1)))];
});

const rows = boxes.map(([country, box]) => `  "${country}": [${box.join(", ")}]`);
fs.writeFileSync(path.join(ROOT, "src/utils/geo/countryBoxes.json"), `{\n${rows.join(",\n")}\n}\n`);
