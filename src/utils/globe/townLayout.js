import { dot } from "../geo/sphere.js";

// Names appear once the globe is this large, and keep this many points from each other.
export const TOWNS = { fromRadius: 1280, spacing: 96 };
const LABEL = { halfHeight: 8, halfLetter: 3.4, gap: 2 };

const overlaps = (label, { x, y, radius, halfWidth = radius, halfHeight = radius }) =>
  Math.abs(label.x - x) < label.halfWidth + halfWidth && Math.abs(label.y - y) < label.halfHeight + halfHeight;

/**
 * Where to centre the names of `towns` (vectors with a `name` and a `fromRadius`, the first to appear first).
 * A name steps below or above a marker that stands on it, and is left out if it still has no room.
 */
export function layOutTowns(towns, markers, projection) {
  const minDepth = Math.cos(projection.reach());
  const labels = [];
  for (const town of towns) {
    if (town.fromRadius > projection.radius) break;
    if (dot(town, projection.front) < minDepth) continue;
    const { x, y } = projection.project(town);
    const label = { town, x, y, halfWidth: town.name.length * LABEL.halfLetter, halfHeight: LABEL.halfHeight };
    if (!projection.isOnScreen(label, label.halfWidth)) continue;
    const cover = markers.find((marker) => overlaps(label, marker));
    const sides = cover && (y < cover.y - cover.radius / 2 ? [-1, 1] : [1, -1]);
    const rows = sides?.map((side) => cover.y + side * (cover.radius + LABEL.halfHeight + LABEL.gap)) ?? [y];
    const free = rows
      .map((row) => ({ ...label, y: row }))
      .find((choice) => ![...markers, ...labels].some((other) => overlaps(choice, other)));
    if (free) labels.push(free);
  }
  return labels;
}
