// Follows a deed's calls. A survey's bearings all refer to one north, so they are added up on a plane.
import { pointAt } from "../../../geo/geodesic.js";
import { gapBetween, ORIGIN } from "../../../geo/plane.js";
import { RADIANS } from "../../../math.js";

const CURVE_STEP = 3;
// An end farther from the start than this share of the way round is a corner of its own.
const MOST_MISCLOSED = 0.03;

const stepFrom = ({ x, y }, bearing, meters) => ({
  x: x + meters * Math.sin(bearing * RADIANS),
  y: y + meters * Math.cos(bearing * RADIANS),
});

/** The spots of a curve between the ends of its chord. */
function spotsAlong(start, { bearing, meters, curve: { radiusM, isRight, isMajor } }) {
  const minorHalf = Math.asin(Math.min(1, meters / 2 / radiusM)) / RADIANS;
  const half = isMajor ? 180 - minorHalf : minorHalf;
  const steps = Math.ceil((2 * half) / CURVE_STEP);
  return Array.from({ length: steps - 1 }, (_, step) => {
    const part = (half * (step + 1)) / steps;
    return stepFrom(start, bearing + (isRight ? part - half : half - part), 2 * radiusM * Math.sin(part * RADIANS));
  });
}

/** The `spots` in meters east and north, the length of the way, and the gap that is left between its ends. */
export function walkCalls(calls, start = ORIGIN) {
  const spots = [start];
  for (const call of calls) {
    const from = spots.at(-1);
    spots.push(...(call.curve ? spotsAlong(from, call) : []), stepFrom(from, call.bearing, call.meters));
  }
  const lengthM = spots.slice(1).reduce((sum, spot, index) => sum + gapBetween(spots[index], spot), 0);
  return { spots, lengthM, gapM: gapBetween(start, spots.at(-1)) };
}

export const isClosed = ({ gapM, lengthM }) => gapM < MOST_MISCLOSED * lengthM;

/** The deed's `points` on the ground from `start`. In a ring, the last edge takes up the closing error, `gapM`. */
export function plotDeed({ ties, calls }, start, isRing) {
  const walk = walkCalls(calls, walkCalls(ties).spots.at(-1));
  const spots = isRing && isClosed(walk) ? walk.spots.slice(0, -1) : walk.spots;
  const points = spots.map(({ x, y }) =>
    x || y ? pointAt(start, Math.atan2(x, y) / RADIANS, Math.hypot(x, y)) : start,
  );
  return { points, gapM: walk.gapM, lengthM: walk.lengthM };
}
