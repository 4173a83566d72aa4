// A shape's edges as they lie on the screen. The map is known only as a viewport (see viewport.js).
import { pointBetween } from "./geodesic.js";
import { blend, gapBetween } from "./plane.js";

// Beyond this share of the world's width, about 40 km, the shortest path visibly bends on the map.
const STRAIGHT_SHARE = 0.001;

export const isOnScreen = ({ x, y }, { width, height }) => x >= 0 && x <= width && y >= 0 && y <= height;

/** Two projected ends, with the one farther from the screen moved to the other's copy of the world if need be. */
export function joinEnds(a, b, { width, worldSize }) {
  const shift = worldSize * Math.round((b.x - a.x) / worldSize);
  if (shift === 0) return [a, b];
  const isNearerA = Math.abs(a.x - width / 2) < Math.abs(b.x - width / 2);
  return isNearerA ? [a, { x: b.x - shift, y: b.y }] : [{ x: a.x + shift, y: a.y }, b];
}

/** The part of a segment inside the screen grown by `margin`, or null. Far-off ends would break SVG's dashes. */
export function clipToScreen(a, b, { width, height }, margin = 0) {
  let [enter, leave] = [0, 1];
  for (const [start, step, size] of [
    [a.x, b.x - a.x, width],
    [a.y, b.y - a.y, height],
  ]) {
    if (step === 0 && (start < -margin || start > size + margin)) return null;
    if (step === 0) continue;
    const shares = [(-margin - start) / step, (size + margin - start) / step];
    enter = Math.max(enter, Math.min(...shares));
    leave = Math.min(leave, Math.max(...shares));
  }
  return enter <= leave ? [blend(a, b, enter), blend(a, b, leave)] : null;
}

/** An edge is { from, to } on the ground and { a, b } on the screen. */
export function screenEdge(from, to, viewport) {
  const [a, b] = joinEnds(viewport.project(from), viewport.project(to), viewport);
  return { from, to, a, b };
}

export function middleOf({ from, to, a, b }, viewport) {
  const isStraight = gapBetween(a, b) < viewport.worldSize * STRAIGHT_SHARE;
  return isStraight ? blend(a, b, 0.5) : viewport.project(pointBetween(from, to, 0.5));
}

const isPast = (a, b, size) => (a < 0 && b < 0) || (a > size && b > size);

/**
 * The edges of a path or an area that may be in view, each with the { ring, index } of the corner it leaves.
 * `outward` is 1 or -1: the side of the edge that lies outside the area.
 */
export function edgesInView(rings, isClosed, viewport) {
  const edges = [];
  rings.forEach((points, ring) => {
    const spots = points.map(viewport.project);
    const count = isClosed && points.length >= 3 ? points.length : points.length - 1;
    const own = [];
    let winding = 0;
    for (let index = 0; index < count; index++) {
      const next = (index + 1) % points.length;
      const [a, b] = joinEnds(spots[index], spots[next], viewport);
      winding += (b.x - a.x) * (a.y + b.y);
      if (isPast(a.x, b.x, viewport.width) || isPast(a.y, b.y, viewport.height)) continue;
      own.push({ ring, index, from: points[index], to: points[next], a, b, outward: 1 });
    }
    // A path's outside is that of its bend.
    if (count > 0 && count < points.length) winding += (spots[0].x - spots[count].x) * (spots[0].y + spots[count].y);
    for (const edge of own) {
      if (count > 1 && winding > 0) edge.outward = -1;
      edges.push(edge);
    }
  });
  return edges;
}
