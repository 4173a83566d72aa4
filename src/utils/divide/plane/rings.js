// On the plane, a ring is a list of { x, y } in meters that does not repeat its first, a polygon is its outline and then
// its holes, and a region is a list of polygons.
import { crossingAtLevel } from "../../geo/faults/crossings.js";
import { gapBetween } from "../../geo/plane.js";

// Thinner than a pencil line on any site plan.
const SLIVER_WIDTH_M = 0.02;

export const sum = (items, valueOf) => items.reduce((total, item, index) => total + valueOf(item, index), 0);

export const keyOf = ({ x, y }) => `${x} ${y}`;

export const after = (ring, index) => ring[(index + 1) % ring.length];

export const closed = (ring) => [...ring, ring[0]];

/** Positive for a counter-clockwise ring. */
const ringArea = (ring) =>
  sum(ring, (a, index) => (a.x - after(ring, index).x) * (a.y + after(ring, index).y - 2 * ring[0].y)) / 2;

export const polygonArea = (polygon) => sum(polygon, (ring, index) => (index ? -1 : 1) * Math.abs(ringArea(ring)));

export const edgeLength = (rings) => sum(rings, (ring) => sum(ring, (a, index) => gapBetween(a, after(ring, index))));

export const isSliver = (polygon) => (2 * polygonArea(polygon)) / edgeLength(polygon) < SLIVER_WIDTH_M;

/** The outline counter-clockwise and the holes clockwise, so that the ground is to the left of every edge. */
export const oriented = (polygon) =>
  polygon.map((ring, index) => (ringArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse()));

/** How many times `ring` goes round `spot`, counter-clockwise. */
export function windingAt(ring, spot) {
  let winding = 0;
  for (let index = 0, from = ring.at(-1); index < ring.length; from = ring[index++]) {
    const next = ring[index];
    if (from.y > spot.y === next.y > spot.y) continue;
    if (crossingAtLevel({ x: from.x, y: from.y, next }, spot.y) > spot.x) winding += Math.sign(next.y - from.y);
  }
  return winding;
}

export const holds = ([outline, ...holes], spot) =>
  windingAt(outline, spot) !== 0 && holes.every((hole) => windingAt(hole, spot) === 0);
