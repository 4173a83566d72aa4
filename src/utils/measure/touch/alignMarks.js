// The marks of a geometry lesson, each as a line of spots.
import { blend } from "../../geo/plane.js";
import { along, directionOf } from "./vectors.js";

/** The small square in the right angle at `corner`. */
export function squareMark(corner, a, b, size) {
  const [first, second] = [a, b].map((end) => along(corner, directionOf(corner, end), size));
  return [first, along(first, directionOf(corner, b), size), second];
}

/** An arrowhead on the edge from `a` to `b`, clear of the plus in its middle. */
export function arrowMark(a, b, direction, size) {
  const tip = blend(a, b, 0.3);
  const tail = along(tip, direction, -0.6 * size);
  const side = { x: -direction.y, y: direction.x };
  return [along(tail, side, 0.6 * size), tip, along(tail, side, -0.6 * size)];
}
