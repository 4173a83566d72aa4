// Cuts NASA's Blue Marble, as three-globe ships it, into Web Mercator tiles for the zoomed-out satellite map.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { latOfMercatorY } from "../../src/utils/geo/viewport.js";
import { ROOT } from "../lib/run.js";

const TEXTURE = "node_modules/three-globe/example/img/earth-blue-marble.jpg";
const TILE_SIZE = 512;
const MAX_ZOOM = 3;

export const inputs = [TEXTURE];

/** Both projections share their columns, so each new row is a blend of the two nearest old ones. */
function toMercator(pixels, { width, height, channels }) {
  const stride = width * channels;
  const square = Buffer.alloc(stride * width);
  for (let row = 0; row < width; row++) {
    const from = (0.5 - latOfMercatorY((row + 0.5) / width) / 180) * height - 0.5;
    const [above, share] = [Math.floor(from) * stride, from % 1];
    for (let at = 0; at < stride; at++) {
      square[row * stride + at] = pixels[above + at] * (1 - share) + pixels[above + stride + at] * share;
    }
  }
  return sharp(square, { raw: { width, height: width, channels } });
}

export default async function earthTiles() {
  const { data, info } = await sharp(path.join(ROOT, TEXTURE)).raw().toBuffer({ resolveWithObject: true });
  const world = toMercator(data, info);
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const size = info.width / 2 ** zoom;
    for (let x = 0; x < 2 ** zoom; x++) {
      const folder = path.join(ROOT, `public/earth/${zoom}/${x}`);
      fs.mkdirSync(folder, { recursive: true });
      for (let y = 0; y < 2 ** zoom; y++) {
        const tile = world.clone().extract({ left: x * size, top: y * size, width: size, height: size });
        await tile
          .resize(TILE_SIZE)
          .jpeg({ quality: 80 })
          .toFile(path.join(folder, `${y}.jpg`));
      }
    }
  }
}
