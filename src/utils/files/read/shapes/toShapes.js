import { closeLoop } from "../../../geo/closeLoop.js";
import { MAX_SHAPE_POINTS } from "../../refusal.js";
import { asOwnCircle, circleAround } from "./circles.js";
import { groupLoops } from "./loops.js";
import { nestRings } from "./nestRings.js";
import { readPositions } from "./positions.js";

const isSamePoint = (a, b) => a.lat === b.lat && a.lng === b.lng;
const isClosed = (ring) => ring.length > 1 && isSamePoint(ring[0], ring[ring.length - 1]);
const withoutRepeat = (ring) => (isClosed(ring) ? ring.slice(0, -1) : ring);

function hasThreeCorners(points) {
  const seen = [];
  return points.some((point) => !seen.some((other) => isSamePoint(point, other)) && seen.push(point) >= 3);
}

/** `{ points }` or `{ reason }`. */
function toPoints(raw, options, { place, trim }) {
  if (raw.length > MAX_SHAPE_POINTS + 1) return { reason: "tooManyPoints" };
  const positions = readPositions(raw, options);
  if (!positions || (positions.length === 0 && raw.length > 0)) return { reason: "unreadable" };
  trim("blankPoints", raw.length - positions.length);
  return place(positions);
}

function polygonShapes(part, context) {
  const placed = part.rings.map((ring) => toPoints(ring, { minCount: 3 }, context));
  const failed = placed.find(({ reason }) => reason);
  if (failed) return [failed];
  const rings = placed.map(({ points }) => withoutRepeat(points));
  if (rings.reduce((sum, ring) => sum + ring.length, 0) > MAX_SHAPE_POINTS) return [{ reason: "tooManyPoints" }];
  const kept = rings.filter(hasThreeCorners);
  if (kept.length === 0) return [{ reason: "tooFewPoints" }];
  context.trim("holes", rings.length - kept.length);
  return nestRings(kept).map((area) => ({ shape: asOwnCircle(area, context.values) ?? { kind: "area", ...area } }));
}

function toLine({ positions, isRing, isRecorded }, context) {
  const { points, reason } = toPoints(positions, { minCount: 2, isRecorded }, context);
  if (reason) return { reason };
  if (points.length > MAX_SHAPE_POINTS) return { reason: "tooManyPoints" };
  if (points.length < 2) return { reason: "tooFewPoints" };
  return { points: isRing && points.length > 2 && !isClosed(points) ? [...points, points[0]] : points };
}

function* lineShapes(lines, { linesAsAreas, trim }) {
  for (const { lines: pieces, track } of groupLoops(lines)) {
    const ring = linesAsAreas && track && closeLoop(track());
    if (ring && hasThreeCorners(ring)) {
      yield { shape: { kind: "area", points: ring }, place: pieces[0].place, isLoop: true };
      continue;
    }
    if (linesAsAreas) trim("openLines", pieces.length);
    for (const { points, place } of pieces)
      yield { shape: { kind: "distance", points }, place, isLoop: Boolean(track) };
  }
}

/** Those of a point's, or a set of points', positions that are places on Earth. */
const spotsOf = ({ position, positions = position ? [position] : [] }, { place }) =>
  positions.flatMap((one) => place(readPositions([one], { minCount: 1 }) ?? []).points ?? []);

function toCircle(part, context) {
  const center = part.position && spotsOf(part, context)[0];
  return center ? circleAround(center, context.values) : null;
}

/**
 * Yields `{ shape, place, isLoop? }` for each shape of a feature, in file order, or `{ reason }` for a part that cannot
 * be measured. A feature of only points has their `spots` beside the reason. `values` are its attributes, `place` is from placing.js, and
 * `trim(reason, count)` is told of all that a shape loses.
 */
export function* toShapes({ parts }, values, options) {
  const context = { ...options, values };
  const lines = [];
  let pointCount = 0;
  for (const [place, part] of parts.entries()) {
    if (part.type === "line") {
      const line = toLine(part, context);
      if (line.reason) yield line;
      else lines.push({ ...line, place });
      continue;
    }
    if (lines.length > 0) yield* lineShapes(lines.splice(0), context);
    const circle = part.type === "point" && parts.length === 1 && toCircle(part, context);
    if (circle) yield { shape: circle, place };
    else if (part.type === "point") pointCount++;
    else if (part.type !== "polygon") yield { reason: "unreadable" };
    else yield* polygonShapes(part, context).map((one, index) => ({ ...one, place: `${place}.${index}` }));
  }
  if (lines.length > 0) yield* lineShapes(lines, context);
  if (pointCount < parts.length) options.trim("markers", pointCount);
  else if (pointCount === 0) yield { reason: "noGeometry" };
  else yield { reason: "point", spots: parts.flatMap((part) => spotsOf(part, context)) };
}
