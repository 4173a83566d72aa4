// A drawing is a shape that may be unfinished, with `activeRing` (where taps add: 0 is the outline, 1 the first
// cut-out) and the `measurementId` that it was reopened from. A corner is named by { ring, index }.
// Every edit returns a new drawing, or the same one where it changes nothing.
import { MIN_POINTS, ringsOf } from "../geo/shape.js";

export { MAX_RADIUS_M } from "../measurements/schema.js";
export const MAX_CORNERS = 100;
const MAX_PATH_POINTS = 50_000;

export const emptyDrawing = (kind) => ({
  kind,
  points: [],
  holes: [],
  radiusM: null,
  activeRing: 0,
  measurementId: null,
});

export const drawingOf = ({ id = null, kind, points, holes = [], radiusM = null }) => ({
  ...emptyDrawing(kind),
  points,
  holes,
  radiusM,
  measurementId: id,
});

const finishedHoles = ({ holes }) => holes.filter((hole) => hole.length >= MIN_POINTS.area);

/** What a drawing is once saved or shared: its shape, without cut-outs that were only begun. */
export function shapeOf(drawing) {
  const { kind, points, radiusM } = drawing;
  return { kind, points, holes: finishedHoles(drawing), radiusM };
}

export const isComplete = ({ kind, points }) => points.length >= MIN_POINTS[kind];

export const pointOf = (drawing, { ring, index }) => ringsOf(drawing)[ring][index];

export const activePoints = (drawing) => ringsOf(drawing)[drawing.activeRing];

/** How many more points `ring` can take. */
export function roomIn(drawing, ring = drawing.activeRing) {
  const limit = drawing.kind === "area" ? MAX_CORNERS : MAX_PATH_POINTS;
  return Math.max(0, limit - ringsOf(drawing)[ring].length);
}

function changeRing(drawing, ring, change) {
  const [points, ...holes] = ringsOf(drawing).map((own, number) => (number === ring ? change(own) : own));
  return { ...drawing, points, holes };
}

export function addPoints(drawing, added) {
  if (added.length === 0 || added.length > roomIn(drawing)) return drawing;
  return changeRing(drawing, drawing.activeRing, (points) => points.concat(added));
}

/** The new point becomes corner `index`. */
export function insertCorner(drawing, { ring, index }, point) {
  if (roomIn(drawing, ring) === 0) return drawing;
  return changeRing(drawing, ring, (points) => [...points.slice(0, index), point, ...points.slice(index)]);
}

export const moveCorner = (drawing, { ring, index }, point) =>
  changeRing(drawing, ring, (points) => points.map((own, number) => (number === index ? point : own)));

/** A finished cut-out goes with its third corner, and the whole drawing with the outline's last. */
export function removeCorner(drawing, { ring, index }) {
  const next = changeRing(drawing, ring, (points) => points.filter((_point, number) => number !== index));
  if (next.points.length === 0) return emptyDrawing(drawing.kind);
  if (ring === 0 || ring === drawing.activeRing || next.holes[ring - 1].length >= MIN_POINTS.area) return next;
  const holes = next.holes.filter((_hole, number) => number !== ring - 1);
  return { ...next, holes, activeRing: drawing.activeRing && holes.length };
}

export const placeCircle = (drawing, center, radiusM) => ({ ...drawing, points: [center], radiusM });

export const endCutOut = (drawing) =>
  drawing.activeRing === 0 ? drawing : { ...drawing, holes: finishedHoles(drawing), activeRing: 0 };

export function beginCutOut(drawing) {
  if (drawing.kind !== "area" || !isComplete(drawing)) return drawing;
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
