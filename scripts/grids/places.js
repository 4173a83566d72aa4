// Writes src/utils/files/grids/tables/places.js, which says offline whether a point is on land and what town is near.
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { geoEquirectangular, geoPath } from "d3-geo";
import sharp from "sharp";
import { feature } from "topojson-client";
import { readGeonames } from "../../server/world/geonames.js";
import { ROOT } from "../lib/run.js";

const CELLS_PER_DEGREE = 8;
const TOWNS_PER_DEGREE = 2;
const [WIDTH, HEIGHT] = [360 * CELLS_PER_DEGREE, 180 * CELLS_PER_DEGREE];

const atlas = createRequire(import.meta.url)("world-atlas/land-50m.json");
const projection = geoEquirectangular()
  .scale(HEIGHT / Math.PI)
  .translate([WIDTH / 2, HEIGHT / 2]);
const outline = geoPath(projection)(feature(atlas, atlas.objects.land));
// The stroke keeps coastal fields on land.
const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <path d="${outline}" stroke="black" stroke-linejoin="round"/></svg>`;
const cells = await sharp(Buffer.from(picture)).extractChannel("alpha").raw().toBuffer();

const largest = new Map();
for (const town of readGeonames().sort((a, b) => a.population - b.population)) {
  const { lat, lng } = town;
  cells[Math.floor((90 - lat) * CELLS_PER_DEGREE) * WIDTH + Math.floor((lng + 180) * CELLS_PER_DEGREE)] = 255;
  const key = [lat, lng].map((degrees) => Math.floor(degrees * TOWNS_PER_DEGREE)).join();
  largest.set(key, [lat.toFixed(2), lng.toFixed(2), town.countryCode, town.name.replace(/[`|$\\]/g, "’")].join("|"));
}

function runsOf(row) {
  const runs = [0];
  for (const cell of cells.subarray(row * WIDTH, (row + 1) * WIDTH)) {
    if (cell > 0 !== (runs.length % 2 === 0)) runs.push(0);
    runs[runs.length - 1]++;
  }
  return runs.join();
}

fs.writeFileSync(
  path.join(ROOT, "src/utils/files/grids/tables/places.js"),
  `// Written by scripts/grids/places.js from Natural Earth (public domain) and GeoNames (CC BY 4.0).

// Rows of cells from the north, each as the lengths of its runs of sea and land in turn, from the west.
export const LAND = \`${Array.from({ length: HEIGHT }, (_, row) => runsOf(row)).join("\n")}\`;

// latitude|longitude|country|name
export const TOWNS = \`${[...largest.values()].sort((a, b) => parseFloat(a) - parseFloat(b)).join("\n")}\`;
`,
);
