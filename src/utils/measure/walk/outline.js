// Works the shape out from all the legs of a walk, and from what was drawn before it.
import { closeLoop } from "../../geo/closeLoop.js";
import { measureOutline, metersBetween } from "../../geo/geodesic.js";
import { gapToSegment, planeAround, shareAlong } from "../../geo/plane.js";
import { barePoint } from "../../geo/point.js";
import { changeRing } from "../../geo/rings.js";
import { findShapeProblems } from "../../geo/faults/shapeProblems.js";
import { clamp } from "../../math.js";
import { activePoints, isPolygon, MAX_CORNERS, roomIn } from "../drawing.js";
import { roundOff } from "./roundOff.js";
import { sharpen } from "./sharpen.js";
import { straighten } from "./straighten.js";
import { legsOf } from "./walk.js";

// Someone who comes back to a place stands about this near to it.
const SAME_PLACE_M = 3;
const IN_LINE_M = 0.05;
// Fitting the limit on corners may change the perimeter by this much.
const FITTING_SHARE = 0.01;
const UNTANGLING_SHARES = [1, 0.6, 1.5, 2.2, 3.3, 5];

const pin = (point) => ({ ...point, isPinned: true });
const reachOf = ({ slackM }) => Math.max(SAME_PLACE_M, 1.5 * slackM);

/** Where `leg` sets out along the end of `line` again, the part of `line` before that. */
function beforeOverlap(line, leg) {
  const reachM = reachOf(leg[0]);
  const toPlane = planeAround([leg[0]]);
  const [start, end, spots] = [toPlane(leg[0]), toPlane(line.at(-1)), leg.slice(0, 50).map(toPlane)];
  const passesEnd = spots.some((spot, index) => index > 0 && gapToSegment(spots[index - 1], spot, end) <= reachM);
  for (let index = line.length - 1; passesEnd && index > Math.max(0, line.length - 20); index--) {
    const [from, to] = [toPlane(line[index - 1]), toPlane(line[index])];
    if (gapToSegment(from, to, start) <= reachM && shareAlong(from, to, start) > 0) return line.slice(0, index);
  }
  return null;
}

/** One line through `drawn` and `legs`, with the `gaps` that it bridges between legs. */
function joinLegs(drawn, legs) {
  let line = drawn;
  const gaps = [];
  for (const leg of legs) {
    const [end, start] = [line.at(-1), leg[0]];
    const goesOn = end && metersBetween(end, start) <= reachOf(start);
    const before = end && !goesOn && beforeOverlap(line, leg);
    if (goesOn) line = [...line, ...leg.slice(1)];
    else if (before || leg === legs[0]) line = [...(before || line), ...leg];
    else {
      gaps.push([barePoint(end), barePoint(start)]);
      line = [...line.slice(0, -1), pin(end), pin(start), ...leg.slice(1)];
    }
  }
  return { line, gaps };
}

/** Straightening always leaves one corner between two that stay, even where it is no corner at all. */
function withoutIdleCorners(line, isClosed) {
  const spots = line.map(planeAround(line));
  const kept = [0];
  for (let index = 1; index < line.length - 1; index++) {
    const offM = gapToSegment(spots[kept.at(-1)], spots[index + 1], spots[index]);
    if (line[index].isPinned || offM > (line.length === 3 && !isClosed ? line[index].slackM : IN_LINE_M))
      kept.push(index);
  }
  return [...new Set([...kept, line.length - 1])].map((index) => line[index]);
}

const crosses = (points) => findShapeProblems({ kind: "area", points }).problems.length > 0;

/**
 * Drift can carry the sides of a strip across each other, and the ground between them would then count twice. Fewer
 * corners part them again. A real figure of eight stays one.
 */
function untangled(loop) {
  const straight = straighten(loop, { isClosed: true });
  const ring = roundOff(straight, loop) ?? sharpen(straight, loop);
  if (ring.length > MAX_CORNERS || !crosses(ring)) return ring;
  for (const share of UNTANGLING_SHARES) {
    const other = straighten(loop, { isClosed: true, share });
    if (!crosses(other)) return other;
  }
  return ring;
}

function ringOf(line) {
  const { slackM, accuracyM } = line.at(-1);
  // A slow drift hardly shows from fix to fix, yet carries the end of a round far from its start.
  const apartM = clamp(1.3 * accuracyM, 2 * slackM, 8 * slackM);
  const ring = untangled(closeLoop(line, apartM).map((point) => ({ slackM, ...point })));
  if (ring.length <= MAX_CORNERS) return ring;
  // What was drawn before gives way too. A boundary that needs more corners keeps them, as an imported one does.
  const freed = ring.map((point) => ({ ...point, slackM, isPinned: point.isPinned && !point.isDrawn }));
  const fitted = straighten(freed, { isClosed: true, share: 0.01, maxCount: MAX_CORNERS });
  const change = measureOutline(fitted, true).lengthM / measureOutline(ring, true).lengthM - 1;
  return Math.abs(change) <= FITTING_SHARE ? fitted : ring;
}

/** Fixes that wander round one place get nowhere, and enclose next to nothing. */
const isUnderWay = (line, isClosed) =>
  line.some((point) => metersBetween(line[0], point) > reachOf(point)) ||
  (isClosed && measureOutline(line, true).areaM2 > SAME_PLACE_M ** 2);

/** `drawing` with the walk added to its active ring, and with what it left `unrecorded`. */
export function withWalk(drawing, walk) {
  const legs = legsOf(walk).filter((leg) => leg.length > 0);
  if (legs.length === 0) return drawing;
  const { slackM } = legs[0][0];
  const drawn = activePoints(drawing).map((point) => ({ ...point, slackM, isPinned: true, isDrawn: true }));
  const { line, gaps } = joinLegs(drawn, legs);
  if (drawn.length > 0 && line.every(({ isDrawn }) => isDrawn)) return drawing;

  const isClosed = isPolygon(drawing);
  const hasMoved = drawn.length > 0 || isUnderWay(line, isClosed);
  const shaped = isClosed ? ringOf(line) : straighten(line, { maxCount: drawn.length + roomIn(drawing) });
  const points = hasMoved ? withoutIdleCorners(shaped, isClosed) : [line[0]];
  const walked = changeRing(drawing, drawing.activeRing, () => points.map(barePoint));
  return gaps.length > 0 ? { ...walked, unrecorded: [...(drawing.unrecorded ?? []), ...gaps] } : walked;
}
