// Moves an area's edge in or out, and gives a path a width. Each piece has a `role`: "strip", "inner" or "outer".
import { gapToSegment } from "../geo/plane.js";
import { kindOf, measureShape } from "../geo/shape.js";
import { largestFirst } from "./combine.js";
import { groundOf, landOf, withSizes } from "./ground.js";
import { flank, grow, innerSpotOf, without } from "./plane/overlay.js";
import { after, isSliver } from "./plane/rings.js";
import { DivideRefusal } from "./refusal.js";

const piecesOf = (ground, region, role) =>
  largestFirst(region).map((polygon) => ({ ...ground.pieceOf(polygon), role }));

// Where a ring shrinks to nothing, JSTS can leave it there inside out.
function isClearOf(rings, polygon, meters) {
  if (isSliver(polygon)) return false;
  const spot = innerSpotOf(polygon);
  return rings.every((ring) => ring.every((a, index) => gapToSegment(a, after(ring, index), spot) > 0.99 * meters));
}

/** A whole circle stays one. */
function offsetCircle(shape, meters, role) {
  const circle = { kind: shape.kind, points: shape.points, radiusM: shape.radiusM + meters };
  if (!kindOf(circle).isWhole(circle)) throw new DivideRefusal(meters < 0 ? "nothingLeft" : "tooLarge");
  const ground = groundOf([shape]);
  const [small, large] = (meters < 0 ? [circle, shape] : [shape, circle]).map(ground.regionOf);
  return [{ ...withSizes(circle), role }, ...piecesOf(ground, without(large, small), "strip")];
}

const isWholeCircle = (shape) => measureShape(shape).areaM2 === Math.PI * shape.radiusM ** 2;

/** What lies at least `meters` from the outline and from every cut-out, and then the strip that is left. */
export function inset(shape, meters) {
  if (shape.radiusM && isWholeCircle(shape)) return offsetCircle(shape, -meters, "inner");
  const land = landOf(shape);
  const inner = grow(land.region, -meters).filter((polygon) => isClearOf(land.rings, polygon, meters));
  if (inner.length === 0) throw new DivideRefusal("nothingLeft");
  return [...piecesOf(land, inner, "inner"), ...piecesOf(land, without(land.region, inner), "strip")];
}

/** What lies within `meters` of the area, and then the strip that this adds. */
export function outset(shape, meters) {
  if (shape.radiusM && isWholeCircle(shape)) return offsetCircle(shape, meters, "outer");
  const land = landOf(shape);
  const outer = grow(land.region, meters).map(([outline, ...holes]) => [
    outline,
    ...holes.filter((hole) => isClearOf(land.rings, [hole], meters)),
  ]);
  return [...piecesOf(land, outer, "outer"), ...piecesOf(land, without(outer, land.region), "strip")];
}

/** The strip `meters` wide that has the path along its middle. */
export function widen(path, meters) {
  const ground = groundOf([path]);
  const strip = flank(ground.pathOf(path.points), meters / 2).filter((polygon) => !isSliver(polygon));
  if (strip.length === 0) throw new DivideRefusal("noGround");
  const filled = strip.map(([outline, ...holes]) => [outline, ...holes.filter((hole) => !isSliver([hole]))]);
  return piecesOf(ground, filled, "strip");
}
