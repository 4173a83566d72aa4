// A shape is the geometry of a Measurement: { kind, points, holes, radiusM, bearings }. All that differs by kind
// is in one module of ./kinds, which gives:
//
//   minPoints, maxPoints      in a ring that is drawn
//   hasArea, hasCorners       it encloses ground; its points are corners, joined by edges
//   lengthName(shape)         what its length is called
//   geometry(shape)           the fields that this kind keeps
//   isWhole(shape)            whether it can be measured
//   sizes(shape)              { areaM2, lengthM }
//   dimensions(shape)         further lengths, by name
//   outline(shape)            the points of its outer line
//   extremes(shape)           enough points to give its box
//   pin(shape, middle)        a point on it or in it, near the middle of that box
//   fields(shape)             what an exported file needs beside the outline
//   edges(shape, viewport)    the screen edges that carry a length (see screenEdges.js)
//   guides(shape)             lines that a picture shows beside the outline
//   nearestOnCurve(shape, point)         where a curved outline comes nearest, or null
//   handles(shape, edges, viewport)      what a finger can take: { type, ring, index, x, y }
//   moveHandle(shape, handle, point)     the shape with that handle at `point`
//   addPoint(drawing, point, viewport?)  what a tap, a typed point or a fix does
//   nextStep(drawing)         the name of the hint to show
import { area } from "./kinds/area.js";
import { circle } from "./kinds/circle.js";
import { distance } from "./kinds/distance.js";

export { ringsOf } from "./rings.js";

const KINDS = new Map(Object.entries({ area, distance, circle }));

export const KIND_NAMES = [...KINDS.keys()];

export function kindOf({ kind }) {
  const own = KINDS.get(kind);
  if (!own) throw new Error(`Unknown kind of shape: ${kind}`);
  return own;
}

/**
 * `areaM2` is the ground enclosed, net of the holes, and null for a path; `lengthM` is the outer edge. A shape with
 * any `problems` (see shapeProblems.js) lists those too.
 */
export const measureShape = (shape) => kindOf(shape).sizes(shape);

export const outlineOf = (shape) => kindOf(shape).outline(shape);
