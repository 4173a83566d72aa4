// A drawing is a shape that may be unfinished, with `activeRing` (where taps add: 0 is the outline, 1 the first
// cut-out) and the `measurementId` that it was reopened from. A copy holds its unsaved `originals`.
// A corner is named by { ring, index }.
// Every edit returns a new drawing, or the same one where it changes nothing.
import isEqual from "fast-deep-equal";
import { area } from "../geo/kinds/area.js";
import { changeRing, ringsOf } from "../geo/rings.js";
import { kindOf } from "../geo/shape.js";
import { pickShape } from "../measurements/measurement.js";

export const MAX_CORNERS = area.maxPoints;

export const emptyDrawing = (kind) => ({
  kind,
  points: [],
  holes: [],
  radiusM: null,
  activeRing: 0,
  measurementId: null,
});

export const drawingOf = (measurement) => ({
  ...emptyDrawing(measurement.kind),
  ...pickShape(measurement),
  measurementId: measurement.id ?? null,
});

const finishedHoles = ({ holes }) => holes.filter((hole) => hole.length >= area.minPoints);

/** What a drawing is once saved or shared: its shape, without cut-outs that were only begun. */
export const shapeOf = (drawing) => ({ ...pickShape(drawing), holes: finishedHoles(drawing) });

/** Whether it holds work that the measurement `saved`, if there is one, does not. */
export const isUnsaved = (drawing, saved) =>
  drawing.points.length > 0 && !(saved && isEqual(shapeOf(drawing), shapeOf(drawingOf(saved))));

/** What is left once a drawing is saved or cleared: nothing, or the unsaved shape that it was a copy of. */
export function drawingAfter({ kind, originals = [] }) {
  const original = originals.at(-1);
  return original
    ? { ...emptyDrawing(original.kind), ...original, originals: originals.slice(0, -1) }
    : emptyDrawing(kind);
}

export const isComplete = (drawing) => kindOf(drawing).isWhole(drawing);

/** Whether it is an outline of corners that encloses ground, the one sort that can have cut-outs. */
export const isPolygon = (shape) => kindOf(shape).hasArea && kindOf(shape).hasCorners;

export const pointOf = (drawing, { ring, index }) => ringsOf(drawing)[ring][index];

export const activePoints = (drawing) => ringsOf(drawing)[drawing.activeRing];

/** How many more points `ring` can take. */
export const roomIn = (drawing, ring = drawing.activeRing) =>
  Math.max(0, kindOf(drawing).maxPoints - ringsOf(drawing)[ring].length);

/** What a tap at `point` does: a new corner, or a circle's centre. A point from off the screen has no `viewport`. */
export const addAt = (drawing, point, viewport) => kindOf(drawing).addPoint(drawing, point, viewport);

export function addPoints(drawing, added) {
  if (!kindOf(drawing).hasCorners || added.length === 0 || added.length > roomIn(drawing)) return drawing;
  return changeRing(drawing, drawing.activeRing, (points) => points.concat(added));
}

export const withActivePoints = (drawing, points) => changeRing(drawing, drawing.activeRing, () => points);

/** The new point becomes corner `index`. */
export function insertCorner(drawing, { ring, index }, point) {
  if (roomIn(drawing, ring) === 0) return drawing;
  return changeRing(drawing, ring, (points) => [...points.slice(0, index), point, ...points.slice(index)]);
}

export const moveHandle = (drawing, handle, point) => kindOf(drawing).moveHandle(drawing, handle, point);

/** A finished cut-out goes with its third corner, and the whole drawing with the outline's last. */
export function removeCorner(drawing, { ring, index }) {
  const next = changeRing(drawing, ring, (points) => points.filter((_point, number) => number !== index));
  if (next.points.length === 0) return drawingAfter(drawing);
  if (ring === 0 || ring === drawing.activeRing || next.holes[ring - 1].length >= area.minPoints) return next;
  const holes = next.holes.filter((_hole, number) => number !== ring - 1);
  return { ...next, holes, activeRing: drawing.activeRing && holes.length };
}

export const placeCircle = (drawing, center, radiusM) => ({ ...drawing, points: [center], radiusM });

export const endCutOut = (drawing) =>
  drawing.activeRing === 0 ? drawing : { ...drawing, holes: finishedHoles(drawing), activeRing: 0 };

export function beginCutOut(drawing) {
  if (!isPolygon(drawing) || !isComplete(drawing)) return drawing;
  const holes = [...finishedHoles(drawing), []];
  return { ...drawing, holes, activeRing: holes.length };
}

/** What the map draws: the shape, and as a line a cut-out that has only two corners yet. */
export function mapShapesOf(drawing) {
  if (drawing.points.length === 0) return [];
  const shape = { id: "drawing", ...shapeOf(drawing) };
  const isBegun = drawing.activeRing > 0 && activePoints(drawing).length === 2;
  return isBegun ? [shape, { id: "cut-out", kind: "distance", points: activePoints(drawing) }] : [shape];
}

/** The name of the hint for what to do next. */
export const nextStep = (drawing) => (roomIn(drawing) === 0 ? "full" : kindOf(drawing).nextStep(drawing));
