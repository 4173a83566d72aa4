// A sample is `{ x, y, isDegreeSized, hasPlainAxes }`: one corner that stands for a file. Plain axes are columns named
// only X and Y, where a surveyor's X may be the northing.
import { degreesOutside } from "./boxes.js";
import { WORLD } from "./shifts.js";
import { createTransform } from "./transform.js";

const INSIDE_DEGREES = 0.2;
// Norway keeps the whole country in one UTM zone, 13° past its edge.
const STRETCHED_DEGREES = 15;

export const isInReach = ({ method, box = WORLD }, point) => !method || degreesOutside(point, box) <= STRETCHED_DEGREES;

const ordered = ({ x, y }, isSwapped) => (isSwapped ? [y, x] : [x, y]);

/** Where a sample falls with its axes in each order: `{ isSwapped, point, isInside, isPossible }`. */
export function readingsOf(system, sample, transform = createTransform(system)) {
  const { method, box = WORLD, unit } = system;
  return [false, true].map((isSwapped) => {
    const [x, y] = ordered(sample, isSwapped);
    const isOfKind = method ? !sample.isDegreeSized : Math.abs(x * unit) <= 360 && Math.abs(y * unit) <= 90;
    const point = isOfKind ? transform.pointAt(x, y) : undefined;
    const isPossible = Boolean(point) && isInReach(system, point);
    return { isSwapped, point, isInside: isPossible && degreesOutside(point, box) <= INSIDE_DEGREES, isPossible };
  });
}

/** Whether its degrees are WGS84's own. */
const isWgs84 = ({ method, unit, datum }, { helmert }) =>
  !method && unit === 1 && !datum.meridian && Math.abs(datum.radius - 6378137) < 0.1 && !helmert.some(Boolean);

function readingFor(system, sample, [given, swapped], isSwapped) {
  if (isSwapped !== undefined) return isSwapped ? swapped : given;
  if (!sample.hasPlainAxes || !system.method || !swapped.isInside) return given;
  if (!given.isPossible) return swapped;
  return given.isInside && !system.isNorthFirst ? given : { problem: "axesUnclear" };
}

function featurePlacer(system, transform, isSwapped) {
  const [xAt, yAt] = isSwapped ? [1, 0] : [0, 1];
  let toPoint;
  return (positions) => {
    if (positions.length === 0) return { points: [] };
    toPoint ??= transform.nearPosition(positions[0][xAt], positions[0][yAt])?.toPointQuickly;
    if (!toPoint) return { reason: "projected" };
    const points = [];
    for (let index = 0; index < positions.length; index++) {
      const point = toPoint(positions[index][xAt], positions[index][yAt]);
      if (!(point.lat >= -90 && point.lat <= 90 && point.lng === point.lng)) return { reason: "projected" };
      points.push(point);
    }
    return isInReach(system, points[0]) ? { points } : { reason: "projected" };
  };
}

/**
 * `{ createPlace }`, which gives each feature a function from [x, y] positions to `{ points }` or `{ reason }`;
 * `{ isWgs84 }` where nothing needs to move; or `{ problem }`. `isSwapped` is worked out where it is undefined.
 */
export function placerOf(system, sample, isSwapped) {
  const transform = createTransform(system);
  const reading = readingFor(system, sample, readingsOf(system, sample, transform), isSwapped);
  if (!reading.isPossible) return { problem: reading.problem ?? "outsideGrid" };
  if (!reading.isSwapped && isWgs84(system, transform.nearPoint(reading.point))) return { isWgs84: true };
  return { createPlace: () => featurePlacer(system, transform, reading.isSwapped) };
}
