import { footprintOf } from "../geo/footprint.js";
import { pointInside } from "../geo/pointInside.js";
import { kindOf, outlineOf } from "../geo/shape.js";

// The parallels on which a label is tried, as shares of the shape's height. The middle wins unless another is clearly better.
const PARALLELS = [0.5, 0.38, 0.62, 0.25, 0.75];
const CLEARLY = 1.15;

/** The outer line of a shape, and then its cut-outs. */
export const outlinesOf = (shape) => [outlineOf(shape), ...(shape.holes ?? [])];

/** How far a square round the origin can grow, as half its side, before it meets the segment. */
function squareReach(ax, ay, bx, by) {
  let reach = Math.max(Math.abs(ax), Math.abs(ay));
  for (let sign = -1; sign <= 1; sign += 2) {
    const share = (ax + sign * ay) / (ax - bx + sign * (ay - by));
    if (share > 0 && share < 1) reach = Math.min(reach, Math.abs(ax + (bx - ax) * share));
  }
  return reach;
}

function roomAt({ x, y }, rings, { width, height }) {
  let room = Infinity;
  for (const ring of rings) {
    let a = ring.at(-1);
    for (const b of ring) {
      room = Math.min(room, squareReach((a.x - x) / width, (a.y - y) / height, (b.x - x) / width, (b.y - y) / height));
      a = b;
    }
  }
  return 2 * room;
}

/**
 * Gives a function from a label's size to the best `point` for it inside `shape`, and its `room`: how many times over
 * the label fits there once `project` has drawn the shape. A path has no room.
 */
export function roomIn(shape, project) {
  const { south, north, middle, pin } = footprintOf(shape);
  if (!kindOf(shape).hasArea) return () => ({ point: pin, room: 0 });
  const lines = outlinesOf(shape);
  const rings = lines.map((line) => line.map(project));
  const points = PARALLELS.map((share) => pointInside(lines, { ...middle, lat: south + (north - south) * share }));
  return (size) =>
    points
      .map((point) => ({ point, room: roomAt(project(point), rings, size) }))
      .reduce((best, next) => (next.room > best.room * CLEARLY ? next : best));
}
