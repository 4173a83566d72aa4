// Lays out a still picture of some shapes.
import { doBoxesOverlap, labelSize, layOutLabels } from "../drawing/labelLayout.js";
import { boundsOf, cameraFitting, outlineOf } from "../geo/bounds.js";
import { fitName } from "../measurements/names.js";

const MAX_DRAWN_SHAPES = 300;
const MAX_DRAWN_POINTS = 100_000;
const MAX_LABEL_LENGTH = 20;

/** The first of `shapes`, as many as a map draws without a stall. */
export function drawableShapes(shapes) {
  let pointCount = 0;
  return shapes.slice(0, MAX_DRAWN_SHAPES).filter(({ points }) => (pointCount += points.length) <= MAX_DRAWN_POINTS);
}

function cornersOf(shape) {
  const { south, north, west, east } = boundsOf(outlineOf(shape));
  return [
    { lat: south, lng: west },
    { lat: (south + north) / 2, lng: (west + east) / 2 },
    { lat: north, lng: east },
  ];
}

export const cameraOnShapes = (shapes, size, margin) =>
  cameraFitting(shapes.flatMap(cornersOf), size, { top: margin, right: margin, bottom: margin, left: margin });

/** One shape gets its edges' lengths, and several get their names. `options` are those of `layOutLabels`. */
export function pictureLabels(shapes, viewport, options) {
  if (shapes.length === 1) return layOutLabels(shapes[0], viewport, options);
  const labels = [];
  for (const shape of shapes) {
    const short = fitName(shape.name, MAX_LABEL_LENGTH);
    const text = short === shape.name ? short : `${short}…`;
    const label = { key: shape.id, text, ...viewport.project(cornersOf(shape)[1]), ...labelSize(text, options.scale) };
    label.x = Math.max(label.width / 2, Math.min(viewport.width - label.width / 2, label.x));
    if (!labels.some((other) => doBoxesOverlap(label, other))) labels.push(label);
  }
  return labels;
}
