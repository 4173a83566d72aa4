// Fewer points for the same line, by the Douglas-Peucker rule. The points kept are the line's own.
import { gapBetween, gapToSegment, planeAround } from "../geo/plane.js";
import { activePoints, addPoints, isPolygon, MAX_CORNERS, roomIn } from "./drawing.js";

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

/** Keeps the ends and the points that matter most: those off the line by over `toleranceM`, `maxCount` at most. */
function thinPoints(points, { toleranceM, maxCount }) {
  if (points.length <= 2 || maxCount < 2) return points.slice(0, maxCount);
  const inner = rankPoints(points.map(planeAround(points)), toleranceM)
    .sort((a, b) => b.rank - a.rank)
    .slice(0, maxCount - 2)
    .sort((a, b) => a.index - b.index);
  return [points[0], ...inner.map(({ index }) => points[index]), points.at(-1)];
}

// A line that comes back within this share of its reach has closed its loop.
const CLOSING_SHARE = 0.1;

/** A hand or a walker that closes a loop runs on past its start, which would cross the first edge. This stops short. */
function withoutOvershoot(points) {
  const spots = points.map(planeAround(points));
  const gaps = spots.map((spot) => gapBetween(spots[0], spot));
  const reach = gaps.reduce((widest, gap) => Math.max(widest, gap), 0);
  let closest = gaps.indexOf(reach);
  for (let index = closest; index < gaps.length; index++) if (gaps[index] < gaps[closest]) closest = index;
  const isLoop = gaps[closest] < CLOSING_SHARE * reach && gaps.slice(closest).every((gap) => gap < reach / 2);
  return isLoop && closest < points.length - 1 ? points.slice(0, closest) : points;
}

/** `drawing` with a traced or walked `line` added, thinned to points that can be edited. */
export function addLine(drawing, line, toleranceM) {
  const isWholeRing = isPolygon(drawing) && activePoints(drawing).length === 0 && line.length > 3;
  const points = isWholeRing ? withoutOvershoot(line) : line;
  return addPoints(drawing, thinPoints(points, { toleranceM, maxCount: roomIn(drawing) }));
}

export const hasTooManyCorners = (shape) => isPolygon(shape) && shape.points.length > MAX_CORNERS;

/** A new, unsaved drawing whose rings are within the limit on corners. */
export function simplifiedCopy(drawing) {
  const thin = (ring) =>
    ring.length > MAX_CORNERS ? thinPoints(ring, { toleranceM: 0, maxCount: MAX_CORNERS }) : ring;
  return { ...drawing, points: thin(drawing.points), holes: drawing.holes.map(thin), measurementId: null };
}
