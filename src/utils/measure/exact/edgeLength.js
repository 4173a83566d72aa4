// Gives an edge, named by the { ring, index } of the corner that it leaves, a typed length.
import { bearingBetween, pointAt } from "../../geo/geodesic.js";
import { flatMapAround, gapBetween } from "../../geo/plane.js";
import { ringsOf } from "../../geo/rings.js";
import { kindOf } from "../../geo/shape.js";
import { RADIANS } from "../../math.js";
import { isPolygon, moveHandle } from "../drawing.js";

const PARALLEL = Math.sin(0.05 * RADIANS);

/**
 * The corner that `stays`, and those that move: the edge's far end, and the next too where the side beyond runs
 * parallel, so that a rectangle stays one. The first corner never moves for the edge that closes the ring.
 */
export function cornersOfEdit(drawing, { ring, index }) {
  const points = ringsOf(drawing)[ring];
  const isClosing = index === points.length - 1;
  const indexAt = (steps) => (isClosing ? 2 * points.length - steps : index + steps) % points.length;
  const [stays, ...onward] = [0, 1, 2, 3].map(indexAt);
  if (!isPolygon(drawing) || points.length < 4) return { stays, moves: onward.slice(0, 1) };
  const corners = [stays, ...onward].map((own) => points[own]);
  const [a, b, c, d] = corners.map(flatMapAround(corners).toPlane);
  const cross = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const isParallel = Math.abs(cross) < PARALLEL * gapBetween(a, b) * gapBetween(c, d);
  return { stays, moves: onward.slice(0, isParallel ? 2 : 1) };
}

export function withEdgeLength(drawing, edge, meters) {
  if (!kindOf(drawing).hasCorners) return { ...drawing, radiusM: meters };
  const { ring } = edge;
  const points = ringsOf(drawing)[ring];
  const { stays, moves } = cornersOfEdit(drawing, edge);
  const [end, next] = moves.map((index) => points[index]);
  const newEnd = pointAt(points[stays], bearingBetween(points[stays], end), meters);
  const changed = moveHandle(drawing, { ring, index: moves[0] }, newEnd);
  if (!next) return changed;
  const { toPlane, toPoint } = flatMapAround([points[stays], end, next]);
  const [from, to, along] = [end, newEnd, next].map(toPlane);
  const newNext = toPoint({ x: along.x + to.x - from.x, y: along.y + to.y - from.y });
  return moveHandle(changed, { ring, index: moves[1] }, newNext);
}
