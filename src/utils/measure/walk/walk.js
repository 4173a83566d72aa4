// Turns GPS fixes into the points of a boundary. A walk is { track, recent, last }: the points so far, the latest good
// fixes since the last of them, and the latest good fix of all.
import { metersBetween } from "../../geo/geodesic.js";
import { gapToSegment, planeAround } from "../../geo/plane.js";
import { activePoints } from "../drawing.js";
import { addLine } from "../thinning.js";

const WORST_ACCURACY_M = 20;
// Fast enough for a tractor or a quad along a fence.
const TOP_SPEED_MPS = 15;
const SHORTEST_STEP_M = 3;
const TOLERANCE_M = 1.5;
const RECENT_FIXES = 12;

export const NEW_WALK = { track: [], recent: [], last: null };

export const isAccurate = (fix) => fix.accuracyM > 0 && fix.accuracyM <= WORST_ACCURACY_M;

const pointOfFix = ({ lat, lng }) => ({ lat, lng });

function isJump(from, to) {
  const seconds = Math.max(0, to.timestamp - from.timestamp) / 1000;
  return metersBetween(from, to) > TOP_SPEED_MPS * seconds + from.accuracyM + to.accuracyM;
}

/** A step would cut across a corner that was turned during it; this gives that corner, if there was one. */
function cornerBetween(from, to, fixes) {
  const toPlane = planeAround([from]);
  const gaps = fixes.map((fix) => gapToSegment(toPlane(from), toPlane(to), toPlane(fix)));
  const widest = Math.max(...gaps);
  return widest > TOLERANCE_M ? [pointOfFix(fixes[gaps.indexOf(widest)])] : [];
}

export function takeFix(walk, fix) {
  const { track, recent, last } = walk;
  if (!isAccurate(fix) || (last && isJump(last, fix))) return walk;
  if (track.length === 0) return { track: [pointOfFix(fix)], recent: [], last: fix };

  // Two fixes of one place can lie twice their accuracy apart.
  const hasMoved = metersBetween(track.at(-1), fix) > Math.max(SHORTEST_STEP_M, 2 * fix.accuracyM);
  if (!hasMoved) return { track, recent: [...recent.slice(1 - RECENT_FIXES), fix], last: fix };
  return { track: [...track, ...cornerBetween(track.at(-1), fix, recent), pointOfFix(fix)], recent: [], last: fix };
}

/** Ends the track where the walker stopped, so that the last part of a step is not lost. The next fix is no jump. */
export function haltWalk({ track, recent }) {
  const stop = recent.at(-1);
  const hasMoved = stop && track.length > 1 && metersBetween(track.at(-1), stop) > SHORTEST_STEP_M;
  return { ...NEW_WALK, track: hasMoved ? [...track, pointOfFix(stop)] : track };
}

/** `drawing` with the walk's track added. A walk that sets out from the drawing's last point does not repeat it. */
export function withWalk(drawing, { track }) {
  const end = activePoints(drawing).at(-1);
  const isFromEnd = end && track.length > 0 && metersBetween(end, track[0]) < SHORTEST_STEP_M;
  return addLine(drawing, isFromEnd ? track.slice(1) : track, TOLERANCE_M);
}
