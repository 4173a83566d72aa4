// Nearest-first look-ups in SQLite tables that have an R*Tree with the columns west, east, south and north.
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { RADIANS } from "../../src/utils/math.js";

// The shortest degree of latitude, so that a box is never too small.
const METERS_PER_DEGREE = 110_574;
const GROWTH = 3;

export const IN_BOX = "east >= @west AND west <= @east AND north >= @south AND south <= @north";

// The Earth's flattening makes a step north shorter than the same angle east, by enough to swap near ties.
const NORTH_SCALE = "(0.99330562 / (1 - 0.00669438 * pow(sin(radians(@lat)), 2)))";

/** Orders rows with `lat` and `lng` columns by their distance from `@lat`, `@lng`, with the haversine formula. */
export const NEAREST_FIRST = `ORDER BY pow(${NORTH_SCALE} * sin(radians(lat - @lat) / 2), 2)
  + cos(radians(lat)) * cos(radians(@lat)) * pow(sin(radians(lng - @lng) / 2), 2)`;

/** Boxes that hold all points within `radiusM`: one, or two where the antimeridian cuts it. */
export function boxesAround({ lat, lng }, radiusM) {
  const reach = radiusM / METERS_PER_DEGREE;
  const [south, north] = [lat - reach, lat + reach];
  if (Math.abs(lat) + reach >= 90) return [{ south, north, west: -180, east: 180 }];
  const width = Math.asin(Math.sin(reach * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  return [-360, 0, 360]
    .map((turn) => ({ south, north, west: lng - width + turn, east: lng + width + turn }))
    .filter(({ west, east }) => east >= -180 && west <= 180);
}

export const byDistance = (a, b) => a.distanceM - b.distanceM;

export const withDistance = (origin, rows) => rows.map((row) => ({ ...row, distanceM: metersBetween(origin, row) }));

/** The `count` nearest rows within `maxM`. `rowsIn(box)` is asked for ever larger boxes, until they hold enough. */
export function findNearest(origin, { count, startM, maxM, growthIfEmpty = GROWTH }, rowsIn) {
  for (let radiusM = startM; ;) {
    const rows = boxesAround(origin, radiusM).flatMap((box) => rowsIn(box));
    const isLast = radiusM >= maxM;
    if (rows.length < count && !isLast) {
      radiusM *= rows.length > 0 ? GROWTH : growthIfEmpty;
      // A last step that is barely larger would read the same rows again.
      if (radiusM * 2 > maxM) radiusM = maxM;
      continue;
    }
    const nearest = withDistance(origin, rows).sort(byDistance).slice(0, count);
    const inReach = nearest.filter((row) => row.distanceM <= radiusM);
    if (inReach.length === count || isLast) return inReach;
    // Rows in a box's corners may lie beyond others outside it, but none that counts lies beyond them.
    radiusM = Math.min(maxM, nearest.at(-1).distanceM);
  }
}
