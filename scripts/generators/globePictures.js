// The globe's two pictures in two sizes, from NASA's Blue Marble and Earth at Night as three-globe ships them.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { ROOT } from "../lib/run.js";

const DAY = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const NIGHT = "node_modules/three-globe/example/img/earth-night.jpg";

export const inputs = [DAY, NIGHT];

// The night picture's ground is blue, so its red channel holds the lights alone, above a faint floor.
const LIGHTS = { floor: 20, gain: 2.2 };
const WIDTHS = [2048, 4096];

export default async function globePictures() {
  const output = path.join(ROOT, "generated/globe");
  fs.mkdirSync(output, { recursive: true });
  const red = await sharp(path.join(ROOT, NIGHT)).extractChannel("red").png({ compressionLevel: 0 }).toBuffer();
  const pictures = {
    day: sharp(path.join(ROOT, DAY)),
    lights: sharp(red).linear(LIGHTS.gain, -LIGHTS.floor * LIGHTS.gain),
  };
  const write = ([name, picture], width) =>
    picture
      .clone()
      .resize(width)
      .webp({ quality: 84, effort: 2 })
      .toFile(path.join(output, `${name}-${width}.webp`));
  await Promise.all(WIDTHS.flatMap((width) => Object.entries(pictures).map((entry) => write(entry, width))));
}
