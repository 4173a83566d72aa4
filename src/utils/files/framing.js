// Lays out a still picture of some shapes.
import { doBoxesOverlap, labelSize, layOutLabels } from "../measure/overlay/labelLayout.js";
import { viewpointFitting } from "../geo/bounds.js";
import { footprintOf } from "../geo/footprint.js";
import { gapBetween } from "../geo/plane.js";
import { kindOf } from "../geo/shape.js";
import { wrapLng } from "../geo/viewport.js";
import { clamp } from "../math.js";
import { fitName } from "../measurements/names.js";

const MAX_DRAWN_SHAPES = 300;
const MAX_DRAWN_POINTS = 100_000;
const MAX_LABEL_LENGTH = 20;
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

export const viewpointOnShapes = (shapes, size, padding) => viewpointFitting(shapes.flatMap(cornersOf), size, padding);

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

/** One shape gets its outer edges' lengths, and several get their names. `options` are those of `layOutLabels`. */
export function pictureLabels(shapes, viewport, options) {
  if (shapes.length === 1) return layOutLabels({ ...shapes[0], holes: [] }, viewport, options);
  const labels = [];
  for (const shape of shapes) {
    const short = fitName(shape.name, MAX_LABEL_LENGTH);
    const text = short === shape.name ? short : `${short}…`;
    const label = { key: shape.id, text, ...viewport.project(cornersOf(shape)[1]), ...labelSize(text, options.scale) };
    label.x = clamp(label.x, label.width / 2, viewport.width - label.width / 2);
    if (!labels.some((other) => doBoxesOverlap(label, other))) labels.push(label);
  }
  return labels;
}
