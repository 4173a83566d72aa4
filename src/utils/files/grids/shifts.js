// An old datum is distorted, so EPSG has a shift to WGS84 for each region of it.
import { degreesOutside, overlapOf } from "./boxes.js";

export const WORLD = [-180, -90, 180, 90];
// A datum is still good a little past the last region that has a shift.
const MAX_DEGREES_OUTSIDE = 0.1;
const SLIGHT_M = 3;

export const isSlight = ({ helmert }) => Math.hypot(...helmert.slice(0, 3)) < SLIGHT_M;

/** Of two that are as accurate, the one for a part of the other's region is better: Sardinia's, within Italy's. */
function isBetter({ accuracy, box, isOffshore }, best) {
  const isWithin = box[0] > best.box[0] && box[1] > best.box[1] && box[2] < best.box[2] && box[3] < best.box[3];
  return !isOffshore && (accuracy < best.accuracy || (accuracy === best.accuracy && isWithin));
}

/** The shift that PROJ would take at a point: the most accurate one that covers it. Undefined where there is none. */
export function shiftAt(point, { datum: { shifts }, box = WORLD }) {
  if (!Number.isFinite(point.lat + point.lng)) return undefined;
  const covering = shifts
    .filter((shift) => degreesOutside(point, shift.box) === 0)
    .sort((a, b) => overlapOf(b.box, box) - overlapOf(a.box, box) || a.accuracy - b.accuracy);
  if (covering.length > 0) {
    return covering.reduce((best, shift) => (isBetter(shift, best) ? shift : best));
  }
  // A datum that is all but WGS84 is so everywhere, whatever regions its shifts are listed for.
  const finest = shifts.reduce((best, shift) => (shift.accuracy < best.accuracy ? shift : best));
  if (isSlight(finest)) return finest;
  const gapTo = (shift) => degreesOutside(point, shift.box);
  const nearest = shifts.reduce((best, shift) => (gapTo(shift) < gapTo(best) ? shift : best));
  return gapTo(nearest) <= MAX_DEGREES_OUTSIDE ? nearest : undefined;
}
