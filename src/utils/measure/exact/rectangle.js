// Rectangles that face north, clockwise from their first corner.
import { metersBetween } from "../../geo/geodesic.js";
import { flatMapAround } from "../../geo/plane.js";
import { carrierOf } from "./carry.js";

export function rectangleBetween(first, opposite) {
  const { toPlane, toPoint } = flatMapAround([first, opposite]);
  const [a, c] = [first, opposite].map(toPlane);
  const others = [toPoint({ x: c.x, y: a.y }), toPoint({ x: a.x, y: c.y })];
  if ((c.x - a.x) * (c.y - a.y) > 0) others.reverse();
  return [first, others[0], opposite, others[1]];
}

/** `widthM` runs east and `lengthM` south, round `center`. */
export function rectangleAround(center, widthM, lengthM) {
  const { toPoint } = flatMapAround([center]);
  const cornersAt = (x, y) =>
    [
      { x: -x, y },
      { x, y },
      { x, y: -y },
      { x: -x, y: -y },
    ].map(toPoint);
  // The plane is a little larger than the ground away from its middle.
  const [a, b, c] = cornersAt(widthM / 2, lengthM / 2);
  return cornersAt(widthM ** 2 / metersBetween(a, b) / 2, lengthM ** 2 / metersBetween(b, c) / 2);
}

export function rectangleFrom(first, widthM, lengthM) {
  const corners = rectangleAround(first, widthM, lengthM);
  return carrierOf(corners, corners[0])(first, 0);
}
