import { dot } from "../geo/sphere.js";

// The page's own names are for globes between these sizes, and keep this many points from each other.
export const TOWNS = { fromRadius: 1280, toRadius: 20_480, spacing: 96 };
// The room that a name keeps clear of other names.
const ELBOW_ROOM = 14;
const LABEL = { halfHeight: 8, halfLetter: 3.4, gap: 2 };

const overlaps = (label, { x, y, radius, halfWidth = radius, halfHeight = radius }) =>
  Math.abs(label.x - x) < label.halfWidth + halfWidth && Math.abs(label.y - y) < label.halfHeight + halfHeight;

/**
 * Where to centre the names of `towns` (vectors with a `name` and a `fromRadius`, the first to appear first), each
 * its `drop` below its place.
 * A name steps below or above a marker that stands on it, and is left out if it still has no room.
 */
export function layOutTowns(towns, markers, projection) {
  const minDepth = Math.cos(projection.reach());
  const labels = [];
  for (const town of towns) {
    if (town.fromRadius > projection.radius) break;
    if (dot(town, projection.front) < minDepth) continue;
    const spot = projection.project(town);
    const [x, y] = [spot.x, spot.y + (town.drop ?? 0)];
    const label = { town, x, y, halfWidth: town.name.length * LABEL.halfLetter, halfHeight: LABEL.halfHeight };
    if (!projection.isOnScreen(label, label.halfWidth)) continue;
    const cover = markers.find((marker) => overlaps(label, marker));
    const sides = cover && (y < cover.y - cover.radius / 2 ? [-1, 1] : [1, -1]);
    const rows = sides?.map((side) => cover.y + side * (cover.radius + LABEL.halfHeight + LABEL.gap)) ?? [y];
    const free = rows
      .map((row) => ({ ...label, y: row }))
      .find((choice) => ![...markers, ...labels].some((other) => overlaps(choice, other)));
    if (free)
      labels.push({ ...free, halfWidth: free.halfWidth + ELBOW_ROOM, halfHeight: free.halfHeight + ELBOW_ROOM });
  }
  return labels;
}
