// Whether two edges cross. A corner is { x, y, previous, next } in meters, and stands for the edge that leaves it.
// Rings that only touch do not cross: registries often let a pond touch its field's edge.
import { gapBetween, gapToSegment } from "../plane.js";

const TOUCH_M = 0.001;
const FULL_TURN = 2 * Math.PI;

export const isSamePlace = (a, b) => Math.abs(a.x - b.x) < TOUCH_M && Math.abs(a.y - b.y) < TOUCH_M;

/** 1 on the left of the line from `a` to `b`, -1 on its right, and 0 on it. */
function sideOf(a, b, spot) {
  const offset = ((b.x - a.x) * (spot.y - a.y) - (b.y - a.y) * (spot.x - a.x)) / gapBetween(a, b);
  return Math.abs(offset) < TOUCH_M ? 0 : Math.sign(offset);
}

function cornerBefore(corner) {
  let before = corner.previous;
  while (before !== corner && isSamePlace(before, corner)) before = before.previous;
  return before;
}

/** Whether the ring passes from one side of `edge`'s ring to the other exactly at `corner`. */
function passesThrough(corner, edge) {
  if (isSamePlace(corner, edge.next) || gapToSegment(edge, edge.next, corner) >= TOUCH_M) return false;
  const theirs = [isSamePlace(corner, edge) ? cornerBefore(edge) : edge, edge.next];
  const ours = [cornerBefore(corner), corner.next];
  const runsAlong = (a, b) => Math.min(gapToSegment(corner, a, b), gapToSegment(corner, b, a)) < TOUCH_M;
  if (runsAlong(...theirs) || ours.some((own) => theirs.some((other) => runsAlong(own, other)))) return false;

  const angleOf = (spot) => Math.atan2(spot.y - corner.y, spot.x - corner.x);
  const turnTo = (spot) => (angleOf(spot) - angleOf(theirs[0]) + FULL_TURN) % FULL_TURN;
  const [first, second] = ours.map((spot) => turnTo(spot) < turnTo(theirs[1]));
  return first !== second;
}

export function doEdgesCross(a, b) {
  if (a === b || a.next === b || b.next === a || isSamePlace(a, a.next) || isSamePlace(b, b.next)) return false;
  const sideOfA = sideOf(b, b.next, a);
  const spanOfA = sideOfA * sideOf(b, b.next, a.next);
  if (spanOfA > 0) return false;
  const sideOfB = sideOf(a, a.next, b);
  if (spanOfA < 0 && sideOfB * sideOf(a, a.next, b.next) < 0) return true;
  return (sideOfA === 0 && passesThrough(a, b)) || (sideOfB === 0 && passesThrough(b, a));
}

/** Where the edge meets the level line at `y`, or null. */
export function crossingAtLevel(edge, y) {
  const { next } = edge;
  return edge.y > y === next.y > y ? null : edge.x + ((y - edge.y) / (next.y - edge.y)) * (next.x - edge.x);
}
