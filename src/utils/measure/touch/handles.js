// What a finger can take hold of. Each kind of shape gives its own handles, as { type, ring, index, x, y }.
import { gapBetween } from "../../geo/plane.js";
import { kindOf } from "../../geo/shape.js";
import { addAt, isComplete } from "../drawing.js";
import { figuresOf } from "../figures.js";
import { cornerNumbers } from "../overlay/cornerNumbers.js";
import { labelAt, labelEdges } from "../overlay/labelLayout.js";
import { between, directionOf, dot } from "./vectors.js";

export const GRAB_RADIUS = 22;
const CLOSING_CLEARANCE = 29;
// Someone whose last few taps lay this close together will tap among their labels next.
const [NEWEST_EDGES, CLOSE_STEP] = [3, 60];
// How far fingers stray from a right angle: as its cosine, and in points.
const [SQUARE_COSINE, SQUARE_SLACK] = [0.25, 12];
const HANDLE_SIZE = 10;
// A dot as drawn, and a little more for a finger's aim.
const DOT_RADIUS = 11;

// A touch asks for what was just laid out.
const known = new WeakMap();

function partsOf(drawing, viewport) {
  if (drawing.points.length === 0) return { edges: [], handles: [] };
  if (known.get(drawing)?.viewport !== viewport) {
    const edges = kindOf(drawing).edges(drawing, viewport);
    known.set(drawing, { viewport, edges, handles: kindOf(drawing).handles(drawing, edges, viewport) });
  }
  return known.get(drawing);
}

export const handlesOf = (drawing, viewport) => partsOf(drawing, viewport).handles;

// A number is round, so a label may come nearer than its box.
const roundBox = (box) => ({ ...box, height: 0.75 * box.height });

/**
 * Keeps labels that take taps from where the next corner goes: outside the edge that closes the outline, beside that
 * edge's plus, or among the newest corners.
 */
function outOfTheWay(edge, drawing) {
  const { ring, index, a, b, outward } = edge;
  const last = drawing.points.length - 1;
  if (ring > 0 || last === 0 || index < last - NEWEST_EDGES) return edge;
  const [outer, inner] = [outward, -outward].map((side) => ({ side, isPassive: true }));
  // The third corner of an area may go anywhere.
  if (!isComplete(drawing)) return { ...edge, sides: [outer, inner] };
  if (index === last) return { ...edge, sides: [{ side: -outward, clearance: CLOSING_CLEARANCE }, outer, inner] };
  return gapBetween(a, b) < CLOSE_STEP ? { ...edge, sides: [outer, inner] } : edge;
}

function layOut(drawing, viewport, { edges, handles }, { avoid = [], ...options }) {
  const boxes = handles.map(({ x, y }) => ({ x, y, width: HANDLE_SIZE, height: HANDLE_SIZE }));
  const numbers = cornerNumbers(handles, options.scale);
  const labelled = edges.map((edge) => outOfTheWay(edge, drawing));
  const labels = labelEdges(labelled, viewport, { ...options, avoid: [...avoid, ...boxes, ...numbers.map(roundBox)] });
  return { handles, labels, numbers, guides: edges.filter((edge) => edge.isGuide).map(({ from, to }) => [from, to]) };
}

/** The handles, labels and corner `numbers` of a drawing at rest, and its `guides`, such as a radius. */
export function layOutDrawing(drawing, viewport, options) {
  const parts = partsOf(drawing, viewport);
  if (parts.options !== options) Object.assign(parts, { options, layout: layOut(drawing, viewport, parts, options) });
  return parts.layout;
}

/** How far `spot` lies past `b`, in the direction from `a` to `b`. */
const reachPast = (a, b, spot) => dot(between(b, spot), directionOf(a, b));

/** Whether `spot` would make the second right angle in a row, as the next corner of a roof does. */
function goesOnSquare({ points }, viewport, spot) {
  const [a, b, c] = points.slice(-3).map(viewport.project);
  if (!c || Math.abs(reachPast(a, b, c)) > SQUARE_COSINE * gapBetween(b, c)) return false;
  return Math.abs(reachPast(b, c, spot)) <= SQUARE_SLACK;
}

/**
 * The label that a tap at `spot` is meant for, or null. A passive one, or one where a square outline goes on, gives way
 * to a new corner, unless that corner would spoil the outline. A cut-out's corners go anywhere inside the outline, so
 * then all give way.
 */
export function tappedLabel(drawing, viewport, options, spot) {
  const label = drawing.activeRing === 0 ? labelAt(layOutDrawing(drawing, viewport, options).labels, spot) : null;
  if (!label || !(label.isPassive || goesOnSquare(drawing, viewport, spot))) return label;
  const isSound = (own) => figuresOf(own).problems.length === 0;
  return isSound(drawing) && !isSound(addAt(drawing, viewport.unproject(spot))) ? label : null;
}

/** The handle nearest to `spot` within a finger's reach, or null. The reach is square, as a view over it is. */
export function handleAt(handles, spot) {
  let [nearest, nearestGap] = [null, Infinity];
  for (const handle of handles) {
    if (Math.abs(handle.x - spot.x) > GRAB_RADIUS || Math.abs(handle.y - spot.y) > GRAB_RADIUS) continue;
    const gap = gapBetween(handle, spot);
    if (gap < nearestGap) [nearest, nearestGap] = [handle, gap];
  }
  return nearest;
}

/**
 * What a tap or a hold at `spot` is meant for, though a drag from there would take `handle`: "handle", the "ground"
 * beside it, or ground that is "tooClose" to a corner of the same ring to tell.
 */
export function targetOf(drawing, handle, spot) {
  const gap = gapBetween(handle, spot);
  if (gap <= DOT_RADIUS) return "handle";
  const isOwnPoint = handle.type !== "midpoint" && handle.ring === drawing.activeRing;
  return isOwnPoint && gap < GRAB_RADIUS ? "tooClose" : "ground";
}
