// Moves and turns a shape over the ground. Each point keeps its distance from a pivot and its direction from the
// others, so the ground size stays, where a shift in degrees or on the screen would change it with the latitude.
import { bearingBetween, metersBetween, pointAt } from "../../geo/geodesic.js";
import { wrapHeading } from "../../math.js";
import { outlineOf } from "../../geo/shape.js";
import { middleOf } from "../../geo/plane.js";
import { emptyDrawing, endCutOut, shapeOf } from "../drawing.js";

/** Gives a function from a new place for `pivot`, and a clockwise turn in degrees, to `points` carried along. */
export function carrierOf(points, pivot) {
  const rays = points.map((point) => [bearingBetween(pivot, point), metersBetween(pivot, point)]);
  return (to, turn) => rays.map(([bearing, meters]) => (meters === 0 ? to : pointAt(to, bearing + turn, meters)));
}

export function carry(drawing, pivot, to, turn = 0) {
  const carried = (points) => carrierOf(points, pivot)(to, turn);
  const { points, holes, unrecorded, bearings } = drawing;
  return {
    ...drawing,
    points: carried(points),
    holes: holes.map(carried),
    ...(unrecorded && { unrecorded: unrecorded.map(carried) }),
    ...(bearings && { bearings: bearings.map((bearing) => wrapHeading(bearing + turn)) }),
  };
}

/** What a shape turns about: its corner `index`, or else its middle. */
export const pivotOf = ({ points }, index) => points[index] ?? middleOf(points);

/**
 * A new drawing like this one, a little to its south-east. Unless the drawing `isSaved` as it is, it joins the copy's
 * `originals`, which stay on the map and come back one by one.
 */
export function duplicate(drawing, isSaved) {
  const { originals = [], measurementId } = drawing;
  const shape = shapeOf(endCutOut(drawing));
  const middle = pivotOf(shape);
  const reachM = outlineOf(shape).reduce((most, point) => Math.max(most, metersBetween(middle, point)), 0);
  return {
    ...carry({ ...emptyDrawing(shape.kind), ...shape }, middle, pointAt(middle, 135, reachM / 2)),
    originals: isSaved ? originals : [...originals, { ...shape, measurementId }],
  };
}
