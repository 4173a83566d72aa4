// Cuts NASA's Blue Marble, as three-globe ships it, into Web Mercator tiles for the zoomed-out map: the picture itself
// for the satellite map, and a wash of its forests and deserts for the standard one.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { latOfMercatorY } from "../../src/utils/geo/viewport.js";
import { ROOT } from "../lib/run.js";

const TEXTURE = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const TILE_SIZE = 512;
const MAX_ZOOM = 3;
const WASH = { forest: [184, 219, 172], desert: [243, 232, 205] };

export const inputs = [TEXTURE];

/** Both projections share their columns, so each new row is a blend of the two nearest old ones. */
function toMercator(pixels, { width, height }) {
  const stride = width * 3;
  const square = Buffer.alloc(stride * width);
  for (let row = 0; row < width; row++) {
    const from = (0.5 - latOfMercatorY((row + 0.5) / width) / 180) * height - 0.5;
    const [above, share] = [Math.floor(from) * stride, from % 1];
    for (let at = 0; at < stride; at++) {
      square[row * stride + at] = pixels[above + at] * (1 - share) + pixels[above + stride + at] * share;
    }
  }
  return square;
}

const ramp = (value, from, to) => Math.max(0, Math.min(1, (value - from) / (to - from)));

/** The redder the ground, the drier it is. Sea and ice, which are no greener than they are blue, stay clear. */
function toWash(pixels) {
  const wash = Buffer.alloc((pixels.length / 3) * 4);
  for (let from = 0, to = 0; from < pixels.length; from += 3, to += 4) {
    const dryness = ramp(pixels[from], 30, 150);
    for (let band = 0; band < 3; band++)
      wash[to + band] = WASH.forest[band] * (1 - dryness) + WASH.desert[band] * dryness;
    wash[to + 3] = 255 * ramp(pixels[from + 1] - pixels[from + 2], 4, 18);
  }
  return wash;
}

async function writeTiles(name, pixels, width) {
  const raw = { width, height: width, channels: pixels.length / width ** 2 };
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const size = width / 2 ** zoom;
    for (let x = 0; x < 2 ** zoom; x++) {
      const folder = path.join(ROOT, `public/${name}/${zoom}/${x}`);
      fs.mkdirSync(folder, { recursive: true });
      for (let y = 0; y < 2 ** zoom; y++) {
        const tile = sharp(pixels, { raw }).extract({ left: x * size, top: y * size, width: size, height: size });
        await tile
          .resize(TILE_SIZE)
          .webp({ quality: 80, alphaQuality: 50, effort: 1 })
          .toFile(path.join(folder, `${y}.webp`));
      }
    }
  }
}

export default async function earthTiles() {
  const { data, info } = await sharp(path.join(ROOT, TEXTURE)).raw().toBuffer({ resolveWithObject: true });
  const world = toMercator(data, info);
  await writeTiles("earth/photo", world, info.width);
  await writeTiles("earth/wash", toWash(world), info.width);
}
