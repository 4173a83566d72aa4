import { viewpointOfBox, mercatorY, MIN_ZOOM, shiftViewpoint, wrapLng, zoomSpanning } from "./viewport.js";

const CLOSEST_FIT_ZOOM = 19;
const SMALLEST_FIT_ROOM = 64;

/** The box around a line of points. `east` is never below `west`, so one may pass ±180 at the antimeridian. */
export function boundsOf(points) {
  let { lng } = points[0];
  const bounds = { south: Infinity, north: -Infinity, west: lng, east: lng };
  // Every saved point passes through here at launch, and without a JIT a call costs more than these comparisons.
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const step = point.lng - lng;
    lng += step < 180 && step > -180 ? step : wrapLng(step);
    if (point.lat < bounds.south) bounds.south = point.lat;
    if (point.lat > bounds.north) bounds.north = point.lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

/** The viewpoint that shows all of `points` on a flat map of `size`, inside `padding`. */
export function viewpointFitting(points, size, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const box = boundsOf(points);
  const room = (length) => Math.max(SMALLEST_FIT_ROOM, length);
  const zoom = Math.min(
    CLOSEST_FIT_ZOOM,
    zoomSpanning((box.east - box.west) / 360, room(size.width - left - right)),
    zoomSpanning(mercatorY(box.south) - mercatorY(box.north), room(size.height - top - bottom)),
  );
  const middle = { ...viewpointOfBox(box, size.width), zoom: Math.max(MIN_ZOOM, zoom) };
  return shiftViewpoint(middle, (right - left) / 2, (bottom - top) / 2);
}
