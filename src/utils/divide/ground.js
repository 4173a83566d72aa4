// Takes shapes to one plane, and polygons back to the Earth.
import { metersBetween, pointBetween } from "../geo/geodesic.js";
import { blend, flatMapAround, gapBetween, ORIGIN } from "../geo/plane.js";
import { kindOf, measureShape, outlineOf, ringsOf } from "../geo/shape.js";
import { mend } from "./plane/overlay.js";
import { after, keyOf, oriented, polygonArea, sum } from "./plane/rings.js";
import { DivideRefusal } from "./refusal.js";

// A longer geodesic would bow on the plane by enough to show in a part in a million.
const LONGEST_EDGE_M = 30_000;
// About 4,000 km over the ground.
const FARTHEST_M = 4_600_000;

export const withSizes = (shape) => ({ ...shape, ...measureShape(shape) });

/**
 * The plane amid `shapes`. `regionOf(shape)` and `pathOf(points)` lead onto it, and `pieceOf(polygon)` gives an area
 * with its sizes. A corner that no tool has moved comes back as the very same position.
 */
export function groundOf(shapes) {
  const { toPlane, toPoint } = flatMapAround(shapes.flatMap(outlineOf));
  const origins = new Map();

  function place(point) {
    const spot = toPlane(point);
    if (gapBetween(ORIGIN, spot) > FARTHEST_M) throw new DivideRefusal("tooLarge");
    origins.set(keyOf(spot), point);
    return spot;
  }

  function pathOf(points, isClosed) {
    const spots = points.map(place);
    return spots.flatMap((spot, index) => {
      const isLast = !isClosed && index === spots.length - 1;
      if (isLast || gapBetween(spot, after(spots, index)) <= LONGEST_EDGE_M) return spot;
      const [from, to] = [points[index], after(points, index)];
      const length = Math.ceil(metersBetween(from, to) / LONGEST_EDGE_M);
      return Array.from({ length }, (_, step) => (step ? place(pointBetween(from, to, step / length)) : spot));
    });
  }

  const pointOf = (spot) => origins.get(keyOf(spot)) ?? toPoint(spot);

  function pieceOf(polygon) {
    const [points, ...holes] = oriented(polygon).map((ring) => ring.map(pointOf));
    return withSizes({ kind: "area", points, holes });
  }

  // Straight edges between points of a rim enclose less than the circle, so they move out until the areas agree.
  function roundOutline(shape) {
    const [center, wantedM2] = [toPlane(shape.points[0]), measureShape(shape).areaM2];
    const fit = (ring) => {
      const scale = Math.sqrt(wantedM2 / pieceOf([ring]).areaM2);
      return ring.map((spot) => blend(center, spot, scale));
    };
    return fit(fit(outlineOf(shape).map(toPlane)));
  }

  function regionOf(shape) {
    const { hasCorners } = kindOf(shape);
    const region = mend(hasCorners ? ringsOf(shape).map((ring) => pathOf(ring, true)) : [roundOutline(shape)]);
    if (!region.some((polygon) => polygonArea(polygon) > 0)) throw new DivideRefusal("noGround");
    return region;
  }

  return { toPlane, toPoint, pathOf, regionOf, pieceOf };
}

const lands = new WeakMap();

/** The ground of one shape, with its `region` and that region's `areaM2`. It is worked out once for each shape. */
export function landOf(shape) {
  if (!lands.has(shape)) {
    const ground = groundOf([shape]);
    const region = ground.regionOf(shape);
    const areaM2 = sum(region, (polygon) => ground.pieceOf(polygon).areaM2);
    lands.set(shape, { ...ground, region, rings: region.flatMap(oriented), areaM2 });
  }
  return lands.get(shape);
}
