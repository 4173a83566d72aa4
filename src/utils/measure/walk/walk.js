// Gathers the fixes of a walk. A walk is { legs, trail, fixes, strays }. A leg is an unbroken stretch, as points. The
// leg under way is its `trail` so far plus the latest `fixes`, which are worked into it a batch at a time, so that a
// fix costs the same after hours. `strays` are the latest fixes that jumped away.
import { metersBetween } from "../../geo/geodesic.js";
import { clamp } from "../../math.js";
import { steady } from "./steady.js";
import { straighten } from "./straighten.js";

const WORST_ACCURACY_M = 20;
// Fast enough for a tractor or a quad along a fence. Anything faster is believed once it has kept going.
const TOP_SPEED_MPS = 15;
const RUNNING_MPS = 5;
const TOP_ROAD_SPEED_MPS = 60;
const BELIEVED_STRAYS = 5;
const SILENCE_S = 15;
const BATCH = 120;
// A trail keeps enough detail for the whole shape to be worked out from it.
const TRAIL_SHARE = 0.3;

export const NEW_WALK = { legs: [], trail: [], fixes: [], strays: [] };

export const isAccurate = (fix) => fix.accuracyM > 0 && fix.accuracyM <= WORST_ACCURACY_M;

const secondsBetween = (from, to) => Math.max(0, to.timestamp - from.timestamp) / 1000;

const isReachable = (from, to, speedMps) =>
  metersBetween(from, to) <= speedMps * secondsBetween(from, to) + from.accuracyM + to.accuracyM;

function topSpeedAfter(fixes) {
  if (fixes.length < BELIEVED_STRAYS) return TOP_SPEED_MPS;
  const [from, to] = [fixes.at(-BELIEVED_STRAYS), fixes.at(-1)];
  const speedMps = metersBetween(from, to) / Math.max(1, secondsBetween(from, to));
  return Math.max(TOP_SPEED_MPS, 1.5 * speedMps);
}

/** Whether the walker moved on while no fix came. A receiver that is always slow is not silent. */
function isAfterSilence({ legs, fixes }, fix) {
  const last = fixes.at(-1);
  const usualS = fixes.length > 1 ? secondsBetween(fixes.at(-2), last) : legs.length > 0 ? 0 : SILENCE_S;
  const isLate = secondsBetween(last, fix) > clamp(4 * usualS, SILENCE_S, 4 * SILENCE_S);
  return isLate && metersBetween(last, fix) > last.accuracyM + fix.accuracyM;
}

const extend = (trail, fixes, count = fixes.length) => [
  ...trail,
  ...straighten(steady(fixes, count, trail.at(-1)), { share: TRAIL_SHARE }),
];

/** Every leg, with the one under way. */
export const legsOf = ({ legs, trail, fixes }) => (fixes.length > 0 ? [...legs, extend(trail, fixes)] : legs);

/** Ends the leg under way. What lies between it and the next fix was not recorded. */
export const haltWalk = (walk) => (walk.fixes.length > 0 ? { ...NEW_WALK, legs: legsOf(walk) } : walk);

function append(walk, added) {
  const fixes = [...walk.fixes, ...added];
  // Half a batch stays behind, since a stop or a spike shows only in what follows it.
  if (fixes.length < 1.5 * BATCH) return { ...walk, fixes, strays: [] };
  return { ...walk, trail: extend(walk.trail, fixes, BATCH), fixes: fixes.slice(BATCH), strays: [] };
}

function takeStray(walk, fix) {
  const follows = walk.strays.length > 0 && isReachable(walk.strays.at(-1), fix, TOP_ROAD_SPEED_MPS);
  const strays = follows ? [...walk.strays, fix] : [fix];
  if (strays.length < BELIEVED_STRAYS) return { ...walk, strays };
  const isDriving = !isReachable(strays[0], fix, RUNNING_MPS);
  if (isDriving && isReachable(walk.fixes.at(-1), strays[0], TOP_ROAD_SPEED_MPS)) return append(walk, strays);
  // A leg that began with a wrong fix is outvoted.
  return walk.fixes.length < BELIEVED_STRAYS ? { ...walk, fixes: strays, strays: [] } : { ...walk, strays: [fix] };
}

/** A few seconds more must not bring a wrong place within reach. */
function isStillAstray({ fixes, strays }, fix) {
  const last = fixes.at(-1);
  if (strays.length === 0 || secondsBetween(last, fix) > SILENCE_S) return false;
  return !isReachable(last, fix, RUNNING_MPS) && metersBetween(strays.at(-1), fix) < metersBetween(last, fix);
}

export function takeFix(walk, fix) {
  const last = walk.fixes.at(-1);
  if (!isAccurate(fix) || (fix.lat === last?.lat && fix.lng === last.lng)) return walk;
  if (!last) return append(walk, [fix]);
  if (isStillAstray(walk, fix) || !isReachable(last, fix, topSpeedAfter(walk.fixes))) return takeStray(walk, fix);
  return append(isAfterSilence(walk, fix) ? haltWalk(walk) : walk, [fix]);
}

/** How many fixes may pass between two workings-out of the shape, which cost more as the walk grows. */
export const fixesPerRedraw = ({ legs, trail }) =>
  1 + Math.floor(legs.reduce((count, leg) => count + leg.length, trail.length) / BATCH);
