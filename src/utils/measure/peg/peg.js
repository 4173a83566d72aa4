// Leads a walker to a corner, and never says that it is nearer than the fix can tell.
import { bearingBetween, metersBetween } from "../../geo/geodesic.js";
import { ringsOf } from "../../geo/rings.js";
import { isAccurate } from "../walk/walk.js";

// Phones that report less than this are seldom that good.
const BEST_ACCURACY_M = 1;
// An arrival holds until this many times the accuracy away, so that a wandering fix does not pulse again and again.
const LEAVING = 2;

/** The corners of `shapes` in order, a shared one only once. */
export function pegsOf(shapes) {
  const corners = shapes.flatMap(ringsOf).flat();
  return [...new Map(corners.map((point) => [`${point.lat.toFixed(7)} ${point.lng.toFixed(7)}`, point])).values()];
}

/** The index of the peg for which `gapTo(peg)` is least, and that gap. */
export const nearestPeg = (pegs, gapTo) =>
  pegs.reduce((best, peg, index) => (gapTo(peg) < best.gap ? { index, gap: gapTo(peg) } : best), {
    index: 0,
    gap: Infinity,
  });

/**
 * Gives `{ meters, bearing }` while the fix can tell the way. Inside its accuracy it gives `withinM` instead, the most
 * that the peg can be away. `hasArrived` needs a good fix.
 */
export function wayToPeg(fix, peg, hadArrived = false) {
  const meters = metersBetween(fix, peg);
  const accuracyM = Math.max(BEST_ACCURACY_M, fix.accuracyM);
  const hasArrived = isAccurate(fix) && meters <= (hadArrived ? LEAVING : 1) * accuracyM;
  if (meters <= accuracyM) return { hasArrived, withinM: Math.ceil(meters + accuracyM) };
  return { hasArrived, meters, bearing: bearingBetween(fix, peg) };
}
