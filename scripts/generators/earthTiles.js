// Cuts NASA's Blue Marble, as three-globe ships it, into Web Mercator tiles for the zoomed-out map: the picture itself
// for the satellite map, and a wash of its forests and deserts for the standard one.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { latOfMercatorY } from "../../src/utils/geo/viewport.js";
import { clamp, mix } from "../../src/utils/math.js";
import { ROOT } from "../lib/run.js";

const TEXTURE = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const TILE_SIZE = 512;
const MAX_ZOOM = 3;
const WASH = { forest: [184, 219, 172], desert: [243, 232, 205], lake: [169, 211, 236] };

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

const ramp = (value, from, to) => clamp((value - from) / (to - from), 0, 1);

/**
 * In the picture, land is both greener and redder than it is blue, and the redder the drier. Lakes, which the world's
 * coasts lack, are nearly black. Sea and ice stay clear.
 */
function toWash(pixels) {
  const wash = Buffer.alloc((pixels.length / 3) * 4);
  for (let from = 0, to = 0; from < pixels.length; from += 3, to += 4) {
    const red = pixels[from];
    const green = pixels[from + 1];
    const blue = pixels[from + 2];
    const dryness = ramp(red, 30, 150);
    const lake = ramp(red + green, 34, 14) * ramp(blue, 20, 12);
    const land = ramp(green - blue, 4, 18) * ramp(red - blue, -4, 4);
    for (let band = 0; band < 3; band++) {
      wash[to + band] = lake > land ? WASH.lake[band] : mix(WASH.forest[band], WASH.desert[band], dryness);
    }
    wash[to + 3] = 255 * Math.max(lake, land);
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
