// A drag runs from a finger's first move to its lift. `move(point, viewport)` gives a preview without changing the drawing, and
// `finish()` the new drawing. One that `isAimed` has a crosshair, one that `canSnap` (as aimed ones do) is pulled to
// saved shapes, and one that `holdsMapStill` does not scroll the map at the screen's edge.
// A preview is { figures, edges, lines, faults, replaces }: `edges` ({ from, to, meters }) get labels, `lines` (lists of
// points) are only drawn, `faults` are the [from, to] of edges that cross, and `replaces` names the labels now stale.
// Its `trail`, if any, holds lists of lines that will not change again, and any `labels` stand in for those of the edges.
import { pointBetween } from "../../geo/geodesic.js";
import { kindOf, ringsOf } from "../../geo/shape.js";
import { activePoints, addAt, insertCorner, moveHandle, pointOf } from "../drawing.js";
import { faultyLines, figuresOf, neighborsOf, watchFigures } from "../figures.js";
import { edgeKey } from "../overlay/labelLayout.js";

export const EMPTY_PREVIEW = { edges: [], lines: [], faults: [], replaces: [] };

/** `isNew` tells that the corner is not in the drawing at rest, where it replaces one edge and not two. */
function cornerDrag(drawing, corner, isNew) {
  const { ring, index } = corner;
  const restingCount = ringsOf(drawing)[ring].length - (isNew ? 1 : 0);
  const replaced = [index === 0 ? restingCount - 1 : index - 1, ...(isNew ? [] : [index])];
  const replaces = replaced.map((start) => edgeKey({ ring, index: start }));
  const neighbors = neighborsOf(drawing, corner);
  const figuresAt = watchFigures(drawing, corner);
  const isMoving = (own) => own.ring === ring && own.index === index;
  let place = pointOf(drawing, corner);
  return {
    isAimed: true,
    move(point) {
      place = point;
      const figures = figuresAt(point);
      return {
        ...EMPTY_PREVIEW,
        figures,
        replaces,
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
      const edges = isAimed ? [] : [{ from: moved.points[0], to: point, meters: figures.radius }];
      return { ...EMPTY_PREVIEW, figures, replaces: [edgeKey({ index: 0 })], edges, lines: [[...outline, outline[0]]] };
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
