import { clamp, wrapHeading } from "../../math.js";
import { bearingBetween, metersBetween, pointAt } from "../geodesic.js";
import { isOnScreen, screenEdge } from "../screenEdges.js";
import { wrapLng } from "../viewport.js";

export const MAX_RADIUS_M = 100_000;
const SHORTEST_DRAGGED_M = 0.01;
const RADIUS_OFF_SCREEN_M = 50;
const STEPS = 96;
// The radius points east, or wherever else its end is in view.
const RADIUS_BEARINGS = [90, 270, 180, 0, 135, 225, 45, 315];

const rimAt = ({ points: [center], radiusM }, bearing) => pointAt(center, bearing, radiusM);

const radiusTo = (center, point) => clamp(metersBetween(center, point), SHORTEST_DRAGGED_M, MAX_RADIUS_M);

/** The degrees that a circle covers. */
const sweepOf = ({ bearings }) => (bearings ? wrapHeading(bearings[1] - bearings[0]) : 360);

const middleBearing = (part) => part.bearings[0] + sweepOf(part) / 2;

/** A round radius for a new circle, which puts its rim within easy reach. */
function startingRadius(center, viewport) {
  if (!viewport) return RADIUS_OFF_SCREEN_M;
  const { x, y } = viewport.project(center);
  const reach = viewport.unproject({ x: x + Math.min(viewport.width, viewport.height) / 4, y });
  return Number(radiusTo(center, reach).toPrecision(1));
}

function wholeOutline(shape) {
  const eastHalf = Array.from({ length: STEPS / 2 + 1 }, (_, step) => rimAt(shape, (360 * step) / STEPS));
  // The Earth is the same on both sides of a meridian, which halves the geodesics to solve.
  const mirror = ({ lat, lng }) => ({ lat, lng: wrapLng(2 * shape.points[0].lng - lng) });
  return [...eastHalf, ...eastHalf.slice(1, -1).reverse().map(mirror)];
}

function partOutline(part) {
  const sweep = sweepOf(part);
  const steps = Math.ceil((STEPS * sweep) / 360);
  const arc = Array.from({ length: steps + 1 }, (_, step) => rimAt(part, part.bearings[0] + (sweep * step) / steps));
  return [part.points[0], ...arc];
}

function sizes(shape) {
  const { radiusM, bearings } = shape;
  const share = sweepOf(shape) / 360;
  return {
    areaM2: Math.PI * radiusM ** 2 * share,
    lengthM: 2 * Math.PI * radiusM * share + (bearings ? 2 * radiusM : 0),
  };
}

/** A part's two straight sides, or else one radius as a guide. */
function edges(shape, viewport) {
  const radii = (shape.bearings ?? RADIUS_BEARINGS).map((bearing, index) => ({
    ...screenEdge(shape.points[0], rimAt(shape, bearing), viewport),
    ring: 0,
    index,
    meters: shape.radiusM,
  }));
  if (shape.bearings) return [radii[0], { ...radii[1], outward: -1 }];
  return [{ ...(radii.find(({ b }) => isOnScreen(b, viewport)) ?? radii[0]), index: 0, isGuide: true }];
}

function handles(shape, radii, viewport) {
  const rim = shape.bearings ? viewport.project(rimAt(shape, middleBearing(shape))) : radii[0].b;
  return [
    ...(shape.bearings ? radii.map(({ index, b }) => ({ type: "bearing", ring: 0, index, ...b })) : []),
    { type: "rim", ring: 0, index: 0, ...rim },
    { type: "center", ring: 0, index: 0, ...radii[0].a },
  ];
}

function moveHandle(shape, { type, index }, point) {
  const [center] = shape.points;
  if (type === "center") return { ...shape, points: [point] };
  if (type === "rim") return { ...shape, radiusM: radiusTo(center, point) };
  const bearing = wrapHeading(Math.round(bearingBetween(center, point) * 10) / 10);
  const turned = { ...shape, bearings: shape.bearings.map((own, end) => (end === index ? bearing : own)) };
  return sweepOf(turned) > 0 ? turned : shape;
}

function nearestOnCurve(shape, point) {
  const bearing = bearingBetween(shape.points[0], point);
  return wrapHeading(bearing - (shape.bearings?.[0] ?? 0)) <= sweepOf(shape) ? rimAt(shape, bearing) : null;
}

/** A centre, which is its one point, and `radiusM`. A part circle runs clockwise between its two true `bearings`. */
export const circle = {
  hasArea: true,
  hasCorners: false,
  minPoints: 1,
  // A new centre replaces the old.
  maxPoints: Infinity,
  lengthName: ({ bearings }) => (bearings ? "perimeter" : "circumference"),
  geometry: ({ points, radiusM, bearings }) => ({ points: points.slice(0, 1), radiusM, ...(bearings && { bearings }) }),
  isWhole: (shape) =>
    shape.points.length > 0 && shape.radiusM > 0 && shape.radiusM <= MAX_RADIUS_M && sweepOf(shape) > 0,
  sizes,
  dimensions: ({ radiusM }) => ({ radius: radiusM }),
  outline: (shape) => (shape.bearings ? partOutline(shape) : wholeOutline(shape)),
  extremes: (shape) =>
    shape.bearings ? partOutline(shape) : [0, 90, 180, 270].map((bearing) => rimAt(shape, bearing)),
  pin: (shape) =>
    shape.bearings ? pointAt(shape.points[0], middleBearing(shape), shape.radiusM / 2) : shape.points[0],
  // No format has circles.
  fields: ({ points: [center], radiusM, bearings }) => ({
    radius_m: radiusM,
    center_lat: center.lat,
    center_lng: center.lng,
    ...(bearings && { start_deg: bearings[0], end_deg: bearings[1] }),
  }),
  edges,
  guides: (shape) => (shape.bearings ? [] : [[shape.points[0], rimAt(shape, 90)]]),
  nearestOnCurve,
  handles,
  moveHandle,
  addPoint: (drawing, point, viewport) => ({
    ...drawing,
    points: [point],
    radiusM: drawing.radiusM ?? startingRadius(point, viewport),
  }),
  nextStep: ({ points }) => (points.length === 0 ? "center" : "radius"),
};
