// What a finger can take hold of. Each kind of shape gives its own handles, as { type, ring, index, x, y }.
import { gapBetween } from "../../geo/plane.js";
import { kindOf } from "../../geo/shape.js";
import { labelEdges } from "../overlay/labelLayout.js";

export const GRAB_RADIUS = 22;
const HANDLE_SIZE = 10;

function partsOf(drawing, viewport) {
  if (drawing.points.length === 0) return { edges: [], handles: [] };
  const edges = kindOf(drawing).edges(drawing, viewport);
  return { edges, handles: kindOf(drawing).handles(drawing, edges, viewport) };
}

export const handlesOf = (drawing, viewport) => partsOf(drawing, viewport).handles;

/** The handles and labels of a drawing at rest, and its `guides`, such as a radius. `options` are those of `labelEdges`. */
export function layOutDrawing(drawing, viewport, { avoid = [], ...options }) {
  const { edges, handles } = partsOf(drawing, viewport);
  const boxes = handles.map(({ x, y }) => ({ x, y, width: HANDLE_SIZE, height: HANDLE_SIZE }));
  const labels = labelEdges(edges, viewport, { ...options, avoid: [...avoid, ...boxes] });
  return { handles, labels, guides: edges.filter((edge) => edge.isGuide).map(({ from, to }) => [from, to]) };
}

/** The handle nearest to `spot` within a finger's reach, or null. */
export function handleAt(handles, spot) {
  let [nearest, nearestGap] = [null, GRAB_RADIUS];
  for (const handle of handles) {
    const gap = gapBetween(handle, spot);
    if (gap < nearestGap) [nearest, nearestGap] = [handle, gap];
  }
  return nearest;
}

/** Whether a touch that took hold of `handle` missed its dot, and so was likely meant for the ground beside it. */
export const isBeside = (handle, spot) => gapBetween(handle, spot) > HANDLE_SIZE;
