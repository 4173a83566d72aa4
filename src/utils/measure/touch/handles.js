// What a finger can take hold of. A handle is { type: "corner" | "midpoint" | "rim", ring, index, x, y }.
import { gapBetween } from "../../geo/plane.js";
import { ringsOf } from "../../geo/shape.js";
import { roomIn } from "../drawing.js";
import { labelEdges, radiusEdge } from "../overlay/labelLayout.js";
import { edgesInView, isOnScreen, middleOf } from "../overlay/screenEdges.js";

export const GRAB_RADIUS = 22;
const SHORTEST_SPLIT_EDGE = 56;
const HANDLE_SIZE = 10;
// Past this many corners in view, one in each square of the grid gets a handle; zooming in reaches the rest.
const CROWD = { count: 120, grid: 36 };

function cornerHandles(drawing, viewport) {
  const corners = [];
  ringsOf(drawing).forEach((points, ring) =>
    points.forEach((point, index) => {
      const spot = viewport.project(point);
      if (isOnScreen(spot, viewport)) corners.push({ type: "corner", ring, index, x: spot.x, y: spot.y });
    }),
  );
  if (corners.length <= CROWD.count) return corners;
  const cellOf = ({ x, y }) => Math.floor(x / CROWD.grid) * 1000 + Math.floor(y / CROWD.grid);
  // The first is set again last, so that both ends of a path keep their handles.
  return [...new Map([...corners, corners[0]].map((corner) => [cellOf(corner), corner])).values()];
}

const midpointHandles = (drawing, edges, viewport) =>
  edges
    .filter(({ a, b, ring }) => gapBetween(a, b) >= SHORTEST_SPLIT_EDGE && roomIn(drawing, ring) > 0)
    .map((edge) => ({ type: "midpoint", ring: edge.ring, index: edge.index + 1, edge, ...middleOf(edge, viewport) }))
    .filter((handle) => isOnScreen(handle, viewport))
    .slice(0, CROWD.count);

/** The radius points east, or wherever else its end is in view. */
function circleParts(drawing, viewport) {
  const choices = [90, 270, 180, 0, 135, 225, 45, 315].map((bearing) => radiusEdge(drawing, viewport, bearing));
  const edge = choices.find(({ b }) => isOnScreen(b, viewport)) ?? choices[0];
  return { edges: [edge], others: [{ type: "rim", ring: 0, index: 0, ...edge.b }] };
}

function lineParts(drawing, viewport) {
  const edges = edgesInView(drawing, viewport);
  return { edges, others: midpointHandles(drawing, edges, viewport) };
}

function partsOf(drawing, viewport) {
  if (drawing.points.length === 0) return { edges: [], handles: [] };
  const { edges, others } = (drawing.kind === "circle" ? circleParts : lineParts)(drawing, viewport);
  return { edges, handles: [...others, ...cornerHandles(drawing, viewport)] };
}

export const handlesOf = (drawing, viewport) => partsOf(drawing, viewport).handles;

/** The handles and labels of a drawing at rest, and a circle's `radius` edge. `options` are those of `labelEdges`. */
export function layOutDrawing(drawing, viewport, { avoid = [], ...options }) {
  const { edges, handles } = partsOf(drawing, viewport);
  const boxes = handles.map(({ x, y }) => ({ x, y, width: HANDLE_SIZE, height: HANDLE_SIZE }));
  const labels = labelEdges(edges, viewport, { ...options, avoid: [...avoid, ...boxes] });
  return { handles, labels, radius: drawing.kind === "circle" ? edges[0] : undefined };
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
