import { bearingBetween, metersBetween, pointAt } from "./geodesic.js";
import { kindOf, outlineOf } from "./shape.js";
import { MAX_MAP_LAT, wrapLng } from "./viewport.js";

// Over less than this many degrees, a geodesic is as good as straight on the map.
const STRAIGHT_DEGREES = 0.25;
const MOST_STEPS = 128;

/** The points after `a` along the geodesic to `b`. */
function stepsBetween(a, b) {
  const span = Math.max(Math.abs(b.lat - a.lat), Math.abs(wrapLng(b.lng - a.lng)));
  if (span <= STRAIGHT_DEGREES) return [b];
  const count = Math.min(MOST_STEPS, Math.ceil(span / STRAIGHT_DEGREES));
  const [bearing, meters] = [bearingBetween(a, b), metersBetween(a, b)];
  return [...Array.from({ length: count - 1 }, (_, step) => pointAt(a, bearing, (meters * (step + 1)) / count)), b];
}

function trace(points, isClosed, nearLng) {
  const path = isClosed ? [...points, points[0]] : points;
  let lng = nearLng;
  return path
    .flatMap((point, index) => (index === 0 ? [point] : stepsBetween(path[index - 1], point)))
    .map((point) => [(lng = point.lng + 360 * Math.round((lng - point.lng) / 360)), point.lat]);
}

// A ring round a pole ends a whole turn from its start; its fill reaches to that edge of the map.
function closeOverPole(ring) {
  const [[startLng, startLat], [endLng]] = [ring[0], ring.at(-1)];
  if (Math.abs(endLng - startLng) < 180) return ring;
  const edge = Math.sign(startLat) * MAX_MAP_LAT;
  return [...ring, [endLng, edge], [startLng, edge], ring[0]];
}

/**
 * What a flat map draws for a shape, as lists of [lng, lat]: its `lines`, and the rings of its `fill` (none for a
 * path). Long edges curve as geodesics do, and longitudes run on past ±180 instead of jumping.
 */
export function drawnOutline(shape) {
  const outline = shape.points.length > 0 ? outlineOf(shape) : [];
  if (outline.length < 2) return { lines: [], fill: [] };
  const isClosed = kindOf(shape).hasArea && outline.length > 2;
  const rings = [outline, ...(shape.holes ?? []).filter((hole) => hole.length > 1)];
  const lines = rings.map((ring) => trace(ring, isClosed && ring.length > 2, outline[0].lng));
  return { lines, fill: isClosed ? lines.filter((_, index) => rings[index].length > 2).map(closeOverPole) : [] };
}
