import { decode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import { measureOutline } from "../geo/geodesic.js";
import { blend, gapBetween, ORIGIN, planeAround, shareAlong } from "../geo/plane.js";

const OFF_ROUTE_M = 50;
// A degree of latitude is nowhere shorter than 110 km.
const OFF_ROUTE_DEGREES = OFF_ROUTE_M / 110_000;

// How much a metre of unexplained progress counts against a stretch of route, beside a metre of distance from it.
const SKIP_COST = 0.25;
const BACKTRACK_COST = 1;

const pointsByRoute = new WeakMap();

/** Each route is decoded once, for the map and the guidance alike. */
export function routePoints(route) {
  if (!pointsByRoute.has(route)) {
    pointsByRoute.set(
      route,
      decode(route.polyline).map((pair) => ({ lat: pair[0], lng: pair[1] })),
    );
  }
  return pointsByRoute.get(route);
}

/** A route's points, and the distance along it to each of them. */
export function createRouteLine(route) {
  const points = routePoints(route);
  let total = 0;
  const edgeTo = (index) => measureOutline([points[index - 1], points[index]], false).lengthM;
  const along = points.map((_, index) => (total += index === 0 ? 0 : edgeTo(index)));
  return { points, along, lengthM: total };
}

/**
 * How far along the route `position` is, or null where it is over 50 m from all of it. Where the route passes twice,
 * the pass that best continues from `alongM`, after `movedM` of travel, wins over the nearest.
 */
export function locateOnRoute({ points, along }, position, alongM, movedM) {
  const flatten = planeAround([position]);
  const [south, north] = [position.lat - OFF_ROUTE_DEGREES, position.lat + OFF_ROUTE_DEGREES];
  let best = { cost: Infinity, alongM: null };
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    // Two comparisons rule out nearly all of a long route.
    if ((from.lat < south && to.lat < south) || (from.lat > north && to.lat > north)) continue;
    const [start, end] = [flatten(from), flatten(to)];
    const share = shareAlong(start, end, ORIGIN);
    const distanceM = gapBetween(ORIGIN, blend(start, end, share));
    if (distanceM > OFF_ROUTE_M) continue;
    const here = along[index - 1] + share * (along[index] - along[index - 1]);
    const gained = here - alongM;
    const cost = distanceM + (gained < 0 ? -gained * BACKTRACK_COST : Math.max(0, gained - movedM) * SKIP_COST);
    if (cost < best.cost) best = { cost, alongM: here };
  }
  return best.alongM;
}
