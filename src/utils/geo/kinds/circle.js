import { clamp } from "../../math.js";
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

/** A round radius for a new circle, which puts its rim within easy reach. */
function startingRadius(center, viewport) {
  if (!viewport) return RADIUS_OFF_SCREEN_M;
  const { x, y } = viewport.project(center);
  const reach = viewport.unproject({ x: x + Math.min(viewport.width, viewport.height) / 4, y });
  return Number(radiusTo(center, reach).toPrecision(1));
}

function outline(shape) {
  const eastHalf = Array.from({ length: STEPS / 2 + 1 }, (_, step) => rimAt(shape, (360 * step) / STEPS));
  // The Earth is the same on both sides of a meridian, which halves the geodesics to solve.
  const mirror = ({ lat, lng }) => ({ lat, lng: wrapLng(2 * shape.points[0].lng - lng) });
  return [...eastHalf, ...eastHalf.slice(1, -1).reverse().map(mirror)];
}

function edges(shape, viewport) {
  const choices = RADIUS_BEARINGS.map((bearing) => screenEdge(shape.points[0], rimAt(shape, bearing), viewport));
  const radius = choices.find(({ b }) => isOnScreen(b, viewport)) ?? choices[0];
  return [{ ...radius, ring: 0, index: 0, meters: shape.radiusM, isGuide: true }];
}

/** A centre, which is its one point, and `radiusM`. */
export const circle = {
  hasArea: true,
  hasCorners: false,
  minPoints: 1,
  // A new centre replaces the old.
  maxPoints: Infinity,
  lengthName: "circumference",
  geometry: ({ points, radiusM }) => ({ points: points.slice(0, 1), radiusM }),
  isWhole: ({ points, radiusM }) => points.length > 0 && radiusM > 0 && radiusM <= MAX_RADIUS_M,
  sizes: ({ radiusM }) => ({ areaM2: Math.PI * radiusM ** 2, lengthM: 2 * Math.PI * radiusM }),
  dimensions: ({ radiusM }) => ({ radius: radiusM }),
  outline,
  extremes: (shape) => [0, 90, 180, 270].map((bearing) => rimAt(shape, bearing)),
  pin: ({ points }) => points[0],
  // No format has circles.
  fields: ({ points: [center], radiusM }) => ({ radius_m: radiusM, center_lat: center.lat, center_lng: center.lng }),
  edges,
  guides: (shape) => [[shape.points[0], rimAt(shape, 90)]],
  nearestOnCurve: (shape, point) => rimAt(shape, bearingBetween(shape.points[0], point)),
  handles: (shape, [{ a, b }]) => [
    { type: "rim", ring: 0, index: 0, ...b },
    { type: "center", ring: 0, index: 0, ...a },
  ],
  moveHandle: (shape, { type }, point) =>
    type === "rim" ? { ...shape, radiusM: radiusTo(shape.points[0], point) } : { ...shape, points: [point] },
  addPoint: (drawing, point, viewport) => ({
    ...drawing,
    points: [point],
    radiusM: drawing.radiusM ?? startingRadius(point, viewport),
  }),
  nextStep: ({ points }) => (points.length === 0 ? "center" : "radius"),
};
