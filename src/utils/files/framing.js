// Lays out a still picture of some shapes.
import { viewpointFitting } from "../geo/bounds.js";
import { footprintOf } from "../geo/footprint.js";
import { gapBetween } from "../geo/plane.js";
import { kindOf } from "../geo/shape.js";
import { wrapLng } from "../geo/viewport.js";

const MAX_DRAWN_SHAPES = 300;
const MAX_DRAWN_POINTS = 100_000;
const MAX_DRAWN_POINTS_WITH_NAMES = 50;
const SPECK_SIZE = 3;
const PIN_SPACING = 40;

/** The first of `shapes`, as many as a map draws without a stall. */
export function drawableShapes(shapes) {
  let pointCount = 0;
  return shapes.slice(0, MAX_DRAWN_SHAPES).filter(({ points }) => (pointCount += points.length) <= MAX_DRAWN_POINTS);
}

function cornersOf(shape) {
  const { south, north, middle, halfSpan } = footprintOf(shape);
  return [{ lat: south, lng: middle.lng - halfSpan }, middle, { lat: north, lng: middle.lng + halfSpan }];
}

export const viewpointOnShapes = (shapes, size, padding, points = []) =>
  viewpointFitting([...shapes.flatMap(cornersOf), ...points], size, padding);

/** The first of a file's or a group's named `points`. */
export const drawablePoints = (points) => points.slice(0, MAX_DRAWN_POINTS_WITH_NAMES);

/** A pin for each spot where shapes are too small to see. */
export function pinsOnSpecks(shapes, viewport) {
  const pins = new Map();
  for (const shape of shapes) {
    const [low, middle, high] = cornersOf(shape);
    const { x, y } = viewport.project(middle);
    const cell = [x, y].map((position) => Math.round(position / PIN_SPACING)).join();
    if (gapBetween(viewport.project(low), viewport.project(high)) >= SPECK_SIZE || pins.has(cell)) continue;
    pins.set(cell, { id: shape.id, ...middle, lng: wrapLng(middle.lng), color: shape.color, label: shape.name });
  }
  return [...pins.values()];
}

/** On a picture, a lone shape glows, and a lone circle gets the radius that its label measures. */
export function pictureShapes(shapes) {
  if (shapes.length > 1) return shapes;
  const [shape] = shapes;
  const guideOf = (points, number) => ({ id: `guide-${number}`, kind: "distance", points, color: shape.color });
  return [{ ...shape, isGlowing: true }, ...kindOf(shape).guides(shape).map(guideOf)];
}
