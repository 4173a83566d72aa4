import sharp from "sharp";

export const GRID = { columns: 8, rows: 4 };

// 6,144 pixels around is as much as a modest phone keeps in graphics memory.
const MAX_TILE_PX = 768;
const PREVIEW_WIDTH_PX = 1024;
const JPEG = { quality: 82 };

/** A photo's preview and its tiles, as JPEGs without metadata. `band` is the part of the sphere's height it covers. */
export async function tilePhoto(bytes, { width, band }) {
  const tile = Math.min(MAX_TILE_PX, Math.ceil(width / GRID.columns));
  const height = tile * GRID.rows;
  const top = Math.round(band.top * height);
  const covered = Math.min(height - top, Math.round(band.height * height));
  const { data, info } = await sharp(bytes)
    .flatten()
    .resize(tile * GRID.columns, covered, { fit: "fill" })
    .extend({ top, bottom: height - top - covered })
    .raw()
    .toBuffer({ resolveWithObject: true });

  const whole = () => sharp(data, { raw: info });
  const tiles = Array.from({ length: GRID.columns * GRID.rows }, (_, index) => {
    const [left, above] = [(index % GRID.columns) * tile, Math.floor(index / GRID.columns) * tile];
    return whole().extract({ left, top: above, width: tile, height: tile });
  });
  return Promise.all([whole().resize(PREVIEW_WIDTH_PX), ...tiles].map((image) => image.jpeg(JPEG).toBuffer()));
}
