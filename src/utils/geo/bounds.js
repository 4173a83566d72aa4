import { pointAt } from "./geodesic.js";
import { wrapLng } from "./viewport.js";

const CIRCLE_STEPS = 96;

/** The points to draw for a shape: its own, or the rim of a circle. */
export function outlineOf({ kind, points, radiusM }) {
  if (kind !== "circle") return points;
  return Array.from({ length: CIRCLE_STEPS }, (_, step) => pointAt(points[0], (360 * step) / CIRCLE_STEPS, radiusM));
}

/** The box around a line of points. `east` is never below `west`, so one may pass ±180 at the antimeridian. */
export function boundsOf(points) {
  let { lng } = points[0];
  const bounds = { south: Infinity, north: -Infinity, west: lng, east: lng };
  for (const point of points) {
    lng += wrapLng(point.lng - lng);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}
