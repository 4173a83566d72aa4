// What the kinds share whose points are corners, joined by edges.
import { gapBetween } from "../plane.js";
import { changeRing, ringsOf } from "../rings.js";
import { edgesInView, isOnScreen, middleOf } from "../screenEdges.js";

const SHORTEST_SPLIT_EDGE = 56;
// Past this many corners in view, one in each square of the grid gets a handle; zooming in reaches the rest.
const CROWD = { count: 120, grid: 36 };

function cornerHandles(shape, viewport) {
  const corners = [];
  ringsOf(shape).forEach((points, ring) =>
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

const midpointHandles = (edges, viewport) =>
  edges
    .filter(({ a, b }) => gapBetween(a, b) >= SHORTEST_SPLIT_EDGE)
    .map((edge) => ({ type: "midpoint", ring: edge.ring, index: edge.index + 1, edge, ...middleOf(edge, viewport) }))
    .filter((handle) => isOnScreen(handle, viewport))
    .slice(0, CROWD.count);

export function withCorners({ hasArea, minPoints, maxPoints }) {
  const hasRoom = (shape, ring) => ringsOf(shape)[ring].length < maxPoints;
  return {
    hasArea,
    hasCorners: true,
    minPoints,
    maxPoints,
    isWhole: ({ points }) => points.length >= minPoints,
    dimensions: () => ({}),
    outline: ({ points }) => points,
    extremes: ({ points }) => points,
    fields: () => ({}),
    edges: (shape, viewport) => edgesInView(ringsOf(shape), hasArea, viewport),
    guides: () => [],
    nearestOnCurve: () => null,
    handles(shape, edges, viewport) {
      // While a cut-out is drawn, no other ring takes a corner.
      const splittable = edges.filter(
        ({ ring }) => hasRoom(shape, ring) && (!shape.activeRing || ring === shape.activeRing),
      );
      return [...midpointHandles(splittable, viewport), ...cornerHandles(shape, viewport)];
    },
    moveHandle: (shape, { ring, index }, point) =>
      changeRing(shape, ring, (points) => points.map((own, number) => (number === index ? point : own))),
    addPoint: (drawing, point) =>
      hasRoom(drawing, drawing.activeRing)
        ? changeRing(drawing, drawing.activeRing, (own) => [...own, point])
        : drawing,
  };
}
