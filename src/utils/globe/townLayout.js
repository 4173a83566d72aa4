import { dot } from "../geo/sphere.js";

// The page's own names are for globes between these sizes, and keep this many points from each other.
export const TOWNS = { fromRadius: 1280, toRadius: 20_480, spacing: 96 };
// The room that a name keeps clear of other names.
const ELBOW_ROOM = 14;
const LABEL = { halfHeight: 8, halfLetter: 3.4, gap: 2 };
// The Matterhorn and Lake Como are named before towns and villages, and lesser peaks and tarns after them.
const WELL_KNOWN_RANK = -50_000;

const overlaps = (label, { x, y, radius, halfWidth = radius, halfHeight = radius }) =>
  Math.abs(label.x - x) < label.halfWidth + halfWidth && Math.abs(label.y - y) < label.halfHeight + halfHeight;

/** Where a label may stand next to the marker that covers it: below or above, or else on its own side of it. */
function placesAround(label, { x, y, radius }) {
  const [down, across] = [label.halfHeight, label.halfWidth].map((half) => radius + half + LABEL.gap);
  const rows = (label.y < y - radius / 2 ? [-1, 1] : [1, -1]).map((side) => ({ ...label, y: y + side * down }));
  return [...rows, { ...label, x: label.x < x ? x - across : x + across }];
}

/** The order in which a chart's `towns` and `landforms` get room for their names. A lower `rank` is better known. */
export function namingOrder(towns, landforms) {
  const byFame = [...landforms].sort((a, b) => a.rank - b.rank);
  const isCity = ({ kind }) => kind === "capital" || kind === "city";
  return [
    ...towns.filter(isCity),
    ...byFame.filter(({ rank }) => rank <= WELL_KNOWN_RANK),
    ...towns.filter((town) => !isCity(town)),
    ...byFame.filter(({ rank }) => rank > WELL_KNOWN_RANK),
  ];
}

/**
 * Where to centre the names of `towns` (vectors with a `name` and a `fromRadius`, the first to appear first), each
 * its `drop` below its place.
 * A name steps aside from a marker that stands on it, and is left out if it still has no room.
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
    const free = (cover ? placesAround(label, cover) : [label]).find(
      (choice) => ![...markers, ...labels].some((other) => overlaps(choice, other)),
    );
    if (free)
      labels.push({ ...free, halfWidth: free.halfWidth + ELBOW_ROOM, halfHeight: free.halfHeight + ELBOW_ROOM });
  }
  return labels;
}
