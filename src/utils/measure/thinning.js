// Fewer points for the same line, by the Douglas-Peucker rule. The points kept are the line's own.
import { closeLoop } from "../geo/closeLoop.js";
import { gapToSegment, planeAround } from "../geo/plane.js";
import { kindOf } from "../geo/shape.js";
import { emptyDrawing, isPolygon, MAX_CORNERS } from "./drawing.js";

/** Each inner point that strays more than `tolerance`, ranked never above the point that split its stretch. */
function rankPoints(spots, tolerance) {
  const ranked = [];
  const stretches = [[0, spots.length - 1, Infinity]];
  while (stretches.length > 0) {
    const [first, last, ceiling] = stretches.pop();
    let [index, gap] = [-1, tolerance];
    for (let inner = first + 1; inner < last; inner++) {
      const own = gapToSegment(spots[first], spots[last], spots[inner]);
      if (own > gap) [index, gap] = [inner, own];
    }
    if (index < 0) continue;
    const rank = Math.min(gap, ceiling);
    ranked.push({ index, rank });
    stretches.push([first, index, rank], [index, last, rank]);
  }
  return ranked;
}

/** The indexes to keep: the ends, and the spots that are off the line by over `tolerance`, `maxCount` at most. */
export function keptIndexes(spots, tolerance, maxCount = Infinity) {
  if (spots.length <= 2 || maxCount < 2) return spots.slice(0, maxCount).map((_spot, index) => index);
  const inner = rankPoints(spots, tolerance)
    .sort((a, b) => b.rank - a.rank)
    .slice(0, maxCount - 2)
    .map(({ index }) => index);
  return [0, ...inner.sort((a, b) => a - b), spots.length - 1];
}

export const thinPoints = (points, { toleranceM, maxCount }) =>
  keptIndexes(points.map(planeAround(points)), toleranceM, maxCount).map((index) => points[index]);

export const hasTooManyCorners = (shape) => isPolygon(shape) && shape.points.length > MAX_CORNERS;

/** A new, unsaved drawing whose rings are within the limit on corners. */
export function simplifiedCopy(drawing) {
  const thin = (ring) =>
    ring.length > MAX_CORNERS ? thinPoints(ring, { toleranceM: 0, maxCount: MAX_CORNERS }) : ring;
  return { ...drawing, points: thin(drawing.points), holes: drawing.holes.map(thin), measurementId: null };
}

/** An area and a path keep their points on becoming each other. Either way it is a new shape, without cut-outs. */
export function asKind(drawing, kind) {
  if (drawing.kind === kind) return drawing;
  const empty = emptyDrawing(kind);
  if (!kindOf(drawing).hasCorners || !kindOf(empty).hasCorners) return empty;
  const changed = { ...drawing, kind, holes: [], activeRing: 0, measurementId: null };
  return hasTooManyCorners(changed) ? simplifiedCopy({ ...changed, points: closeLoop(drawing.points) }) : changed;
}
