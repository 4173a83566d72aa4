import { ORIGIN, planeAround } from "../geo/plane.js";
import { kindOf, outlineOf } from "../geo/shape.js";
import { holds } from "./plane/rings.js";

/** The smallest of the measured `shapes` that has `point` on its ground. */
export function shapeAt(shapes, point) {
  const toPlane = planeAround([point]);
  const isUnder = (shape) =>
    holds(
      [outlineOf(shape), ...(shape.holes ?? [])].map((ring) => ring.map(toPlane)),
      ORIGIN,
    );
  return shapes.filter((shape) => kindOf(shape).hasArea && isUnder(shape)).sort((a, b) => a.areaM2 - b.areaM2)[0];
}
