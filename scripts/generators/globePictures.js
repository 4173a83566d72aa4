// The globe's two pictures, from NASA's Blue Marble and Earth at Night as three-globe ships them.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { ROOT } from "../lib/run.js";

const DAY = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const NIGHT = "node_modules/three-globe/example/img/earth-night.jpg";

export const inputs = [DAY, NIGHT];

// The night picture's ground is blue, so its red channel holds the lights alone, above a faint floor.
const LIGHTS = { floor: 20, gain: 2.2 };

export default async function globePictures() {
  const output = path.join(ROOT, "generated/globe");
  fs.mkdirSync(output, { recursive: true });
  const red = await sharp(path.join(ROOT, NIGHT)).extractChannel("red").png({ compressionLevel: 0 }).toBuffer();
  await Promise.all([
    sharp(path.join(ROOT, DAY)).jpeg({ quality: 86 }).toFile(path.join(output, "day.jpg")),
    sharp(red)
      .linear(LIGHTS.gain, -LIGHTS.floor * LIGHTS.gain)
      .toColourspace("b-w")
      .jpeg({ quality: 80 })
      .toFile(path.join(output, "lights.jpg")),
  ]);
}
