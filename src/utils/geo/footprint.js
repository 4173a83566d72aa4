// Where saved shapes lie on the map. Each shape is worked out once, as long as the same object is passed.
import { boundsOf } from "./bounds.js";
import { kindOf } from "./shape.js";
import { boxOfViewpoint, createViewport, mercatorY, wrapLng } from "./viewport.js";

// A ring or path with fewer points is drawn whole at any zoom.
const FEW_POINTS = 200;
const FINEST_STEP = 0.5;

const footprints = new WeakMap();

function traceFootprint(shape) {
  const kind = kindOf(shape);
  const { south, north, west, east } = boundsOf(kind.extremes(shape));
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const extent = Math.max((east - west) / 360, mercatorY(south) - mercatorY(north));
  const footprint = { south, north, middle, halfSpan: (east - west) / 2, extent, pin: kind.pin(shape, middle) };
  footprints.set(shape, footprint);
  return footprint;
}

/** A shape's box, its longer side as a share of the world (`extent`), and the spot for its pin. */
export const footprintOf = (shape) => footprints.get(shape) ?? traceFootprint(shape);

/** Those of `shapes` whose box meets the view and is at least `smallest` points across. */
export function shapesInView(shapes, viewpoint, size, smallest = 0) {
  const view = boxOfViewpoint(viewpoint, size);
  const leastExtent = smallest / createViewport({ ...viewpoint, ...size }).worldSize;
  return shapes.filter((shape) => {
    const { south, north, middle, halfSpan, extent } = footprintOf(shape);
    if (extent < leastExtent || south > view.north || north < view.south) return false;
    return Math.abs(wrapLng(middle.lng - viewpoint.lng)) <= halfSpan + (view.east - view.west) / 2;
  });
}

export const isFewPoints = (points) => points.length <= FEW_POINTS;

/** `points` without those that lie within half a screen point of the one before at `zoom`. Both ends stay. */
export function thinForZoom(points, zoom) {
  if (isFewPoints(points)) return points;
  const { project } = createViewport({ ...points[0], zoom, width: 0, height: 0 });
  let last;
  return points.filter((point, index) => {
    const at = project(point);
    if (last && index < points.length - 1 && Math.hypot(at.x - last.x, at.y - last.y) < FINEST_STEP) return false;
    last = at;
    return true;
  });
}
