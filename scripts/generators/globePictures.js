// The globe's picture in two sizes, from NASA's Blue Marble and Earth at Night as three-globe ships them. The city lights
// are its opacity, from full for none to half for the brightest, so that one decoding and one lookup give both.
// The benchmark's peer gets the day alone.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { ROOT } from "../lib/run.js";

const DAY = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const NIGHT = "node_modules/three-globe/example/img/earth-night.jpg";

export const inputs = [DAY, NIGHT];

// The night picture's ground is blue, so its red channel holds the lights alone, above a faint floor.
const LIGHTS = { floor: 20, gain: 2.2 };
const WIDTHS = { "earth-2048.webp": 2048, "near/earth-4096.webp": 4096 };

export default async function globePictures() {
  const output = path.join(ROOT, "generated/globe");
  fs.mkdirSync(path.join(output, "near"), { recursive: true });
  const red = await sharp(path.join(ROOT, NIGHT)).extractChannel("red").png({ compressionLevel: 0 }).toBuffer();
  const lights = await sharp(red)
    .linear(LIGHTS.gain, -LIGHTS.floor * LIGHTS.gain)
    .toBuffer();
  const day = (width) => sharp(path.join(ROOT, DAY)).resize(width);
  const write = (picture, name) => picture.webp({ quality: 84, effort: 2 }).toFile(path.join(output, name));

  async function writeEarth([name, width]) {
    const raw = { width, height: width / 2, channels: 1 };
    const glow = await sharp(lights).resize(width).extractChannel(0).raw().toBuffer();
    const opacity = glow.map((value) => 255 - (value >> 1));
    await write(day(width).joinChannel(opacity, { raw }), name);
  }
  await Promise.all([...Object.entries(WIDTHS).map(writeEarth), write(day(4096), "day-4096.webp")]);
}
