// A drag runs from a finger's first move to its lift. `move(point, viewport)` gives a preview without changing the drawing, and
// `finish()` the new drawing. One that `isAimed` has a crosshair, one that `canSnap` (as aimed ones do) is pulled to
// saved shapes, and one that `holdsMapStill` does not scroll the map at the screen's edge.
// `align(point, viewport)`, if it has one, pulls to right angles and parallels (see aligning.js).
// A preview is { figures, edges, lines, faults, replaces }: `edges` ({ from, to, meters }) get labels, `lines` (lists of
// points) are only drawn, `faults` are the [from, to] of edges that cross, and `replaces` names the labels now stale.
// Its `angle` is in degrees.
// Its `trail`, if any, holds lists of lines that will not change again, and any `labels` stand in for those of the edges.
import { pointBetween } from "../../geo/geodesic.js";
import { planeAround } from "../../geo/plane.js";
import { kindOf, ringsOf } from "../../geo/shape.js";
import { RADIANS } from "../../math.js";
import { activePoints, addAt, insertCorner, moveHandle, pointOf } from "../drawing.js";
import { faultyLines, figuresOf, neighborsOf, watchFigures } from "../figures.js";
import { edgeKey } from "../overlay/labelLayout.js";
import { createAligner } from "./aligning.js";
import { cross, dot } from "./vectors.js";

export const EMPTY_PREVIEW = { edges: [], lines: [], faults: [], replaces: [] };

// The plane that touches the ground at the tip has the true angle there, and is quicker than two geodesics.
function angleAt(tip, ...ends) {
  const [a, b] = ends.map(planeAround([tip]));
  return Math.abs(Math.atan2(cross(a, b), dot(a, b))) / RADIANS;
}

/** Gives a function from a corner's place to the angle there, or at the end of a line, to the angle at the bend before. */
function watchAngle(drawing, corner, neighbors) {
  if (neighbors.length === 2) return (point) => angleAt(point, ...neighbors);
  const beyond = ringsOf(drawing)[corner.ring][corner.index === 0 ? 2 : corner.index - 2];
  return (point) => beyond && angleAt(neighbors[0], beyond, point);
}

/** `isNew` tells that the corner is not in the drawing at rest, where it replaces one edge and not two. */
function cornerDrag(drawing, corner, isNew) {
  const { ring, index } = corner;
  const restingCount = ringsOf(drawing)[ring].length - (isNew ? 1 : 0);
  const replaced = [index === 0 ? restingCount - 1 : index - 1, ...(isNew ? [] : [index])];
  const replaces = replaced.map((start) => edgeKey({ ring, index: start }));
  const neighbors = neighborsOf(drawing, corner);
  const figuresAt = watchFigures(drawing, corner);
  const angleOf = watchAngle(drawing, corner, neighbors);
  const isMoving = (own) => own.ring === ring && own.index === index;
  let place = pointOf(drawing, corner);
  return {
    isAimed: true,
    align: createAligner(drawing, corner),
    move(point) {
      place = point;
      const figures = figuresAt(point);
      return {
        ...EMPTY_PREVIEW,
        figures,
        replaces,
        angle: angleOf(point),
        edges: neighbors.map((from, side) => ({ from, to: point, meters: figures.sidesM[side] })),
        faults: faultyLines(drawing, figures.edges, (own) => (isMoving(own) ? point : pointOf(drawing, own))),
      };
    },
    finish: () => moveHandle(drawing, corner, place),
  };
}

/** For a kind without corners, which is measured and drawn whole on each move. A rim shows its radius, not a crosshair. */
function wholeDrag(drawing, handle) {
  const kind = kindOf(drawing);
  const isAimed = handle.type !== "rim";
  let moved = drawing;
  return {
    isAimed,
    canSnap: true,
    move(point) {
      moved = moveHandle(drawing, handle, point);
      const outline = kind.outline(moved);
      const figures = { ...figuresOf(moved), ...kind.dimensions(moved) };
      const angle = handle.type === "bearing" ? moved.bearings[handle.index] : undefined;
      const edges = handle.type === "center" ? [] : [{ from: moved.points[0], to: point, meters: figures.radius }];
      const replaces = [0, 1].map((index) => edgeKey({ index }));
      return { ...EMPTY_PREVIEW, figures, angle, replaces, edges, lines: [[...outline, outline[0]]] };
    },
    finish: () => moved,
  };
}

/** The new corner lies on the edge, so the shape keeps its size until the corner is moved. */
export const splitEdge = (drawing, { edge, ring, index }) =>
  insertCorner(drawing, { ring, index }, pointBetween(edge.from, edge.to, 0.5));

/** Aims a new point, starting at `point`. Null where there is no room for one. */
export function placingDrag(drawing, point, viewport) {
  const added = addAt(drawing, point, viewport);
  if (added === drawing) return null;
  if (!kindOf(drawing).hasCorners) return wholeDrag(added, { type: "center" });
  return cornerDrag(added, { ring: added.activeRing, index: activePoints(added).length - 1 }, true);
}

export function dragForHandle(drawing, handle) {
  if (!kindOf(drawing).hasCorners) return wholeDrag(drawing, handle);
  const isNew = handle.type === "midpoint";
  return cornerDrag(isNew ? splitEdge(drawing, handle) : drawing, handle, isNew);
}
