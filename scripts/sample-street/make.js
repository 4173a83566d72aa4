// Draws the sample street and runs it through the importer: `node scripts/sample-street/make.js`.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { DATABASE_FILE } from "../../server/panoramas/database.js";
import importer from "../../server/panoramas/importer.js";
import { scratchDir } from "../../server/testing/scratch.js";
import { pointAt } from "../../src/utils/geo/geodesic.js";
import { colorSeen } from "./scene.js";

const STOPS_M = [0, 12, 24, 36];
const EYE_HEIGHT_M = 1.8;
const DRAWN_WIDTH = 6144;
const SAVED_WIDTH = 4096;

function drawFrom(northM) {
  const [width, height] = [DRAWN_WIDTH, DRAWN_WIDTH / 2];
  const pixels = Buffer.alloc(width * height * 3);
  for (let row = 0; row < height; row++) {
    const pitch = (0.5 - (row + 0.5) / height) * Math.PI;
    for (let column = 0; column < width; column++) {
      const bearing = ((column + 0.5) / width - 0.5) * 2 * Math.PI;
      const ray = [Math.sin(bearing) * Math.cos(pitch), Math.cos(bearing) * Math.cos(pitch), Math.sin(pitch)];
      pixels.set(colorSeen([0, northM, EYE_HEIGHT_M], ray), (row * width + column) * 3);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } }).resize(SAVED_WIDTH);
}

const [input, directory] = [scratchDir(), scratchDir()];
const table = ["file,lat,lng,heading,credit"];
for (const northM of STOPS_M) {
  await drawFrom(northM).toFile(path.join(input, `${northM}.png`));
  table.push(`${northM}.png,${pointAt({ lat: 0, lng: 0 }, 0, northM).lat.toFixed(7)},0,0,Map Explorer`);
}
fs.writeFileSync(path.join(input, "photos.csv"), table.join("\n"));
await importer.build({ input, directory, progress: console.log });
fs.copyFileSync(
  path.join(directory, DATABASE_FILE),
  new URL("../../server/panoramas/sample-street.sqlite", import.meta.url),
);
