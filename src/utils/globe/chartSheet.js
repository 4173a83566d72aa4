// Close up, a chart of the backend's map tiles is painted for the view at rest, and then lies on the ground.
import { pointTowards } from "../geo/sphere.js";
import { mercatorY } from "../geo/viewport.js";
import { clamp, RADIANS } from "../math.js";
import { createProjection } from "./projection.js";

// The globe's radius beyond which the Earth's picture is only a blur.
export const CHART_RADIUS = 16_000;
// How far the chart reaches beyond the screen, in points, so that a short drag uncovers no edge.
const MARGIN = 100;
const MAX_PIXELS = 3072;
// Tiles are shown at between half this width and all of it, in points.
const TILE_POINTS = 416;

/** The chart for a `view` in a `frame`: its own `frame`, and its pixels a point. */
export function sheetFor(view, { x, y, width, height }, pixelRatio) {
  const frame = { x: x + MARGIN, y: y + MARGIN, width: width + 2 * MARGIN, height: height + 2 * MARGIN };
  return { view, frame, scale: Math.min(pixelRatio, MAX_PIXELS / Math.max(frame.width, frame.height)) };
}

/** The vectors under a sheet's corners: top left, top right, bottom left, bottom right. */
export function cornersOf({ view, frame }) {
  const { right, up, front } = createProjection(view, frame);
  return [0, frame.height].flatMap((top) =>
    [0, frame.width].map((left) => {
      const [x, y] = [(left - frame.x) / view.radius, (frame.y - top) / view.radius];
      const along = (axis) => x * right[axis] + y * up[axis] + Math.sqrt(1 - x * x - y * y) * front[axis];
      return { x: along("x"), y: along("y"), z: along("z") };
    }),
  );
}

/** The `{ z, x, y }` of the map's tiles under a sheet. The map has none around the poles. */
export function tilesUnder(sheet) {
  const { lat, lng, radius } = sheet.view;
  if (Math.abs(lat) > 82) return [];
  const z = Math.ceil(Math.log2((2 * Math.PI * radius * Math.cos(lat * RADIANS)) / TILE_POINTS));
  const count = 2 ** z;
  const corners = cornersOf(sheet);
  // A sheet's edges bulge towards the pole, so their middles count too.
  const middleOf = (a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z });
  const rim = [...corners, middleOf(corners[0], corners[1]), middleOf(corners[2], corners[3])].map(pointTowards);
  const columns = rim.map((point) => ((point.lng - 360 * Math.round((point.lng - lng) / 360)) / 360 + 0.5) * count);
  const rows = rim.map((point) => clamp(mercatorY(point.lat) * count, 0, count - 1));
  const tiles = [];
  for (let y = Math.floor(Math.min(...rows)); y <= Math.max(...rows); y++)
    for (let x = Math.floor(Math.min(...columns)); x <= Math.max(...columns); x++)
      tiles.push({ z, x: (x + count) % count, y });
  return tiles;
}
