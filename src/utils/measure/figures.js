// A drawing's area, length and problems: in full when it changes, and from two edges while a corner moves.
import { enclosedGround } from "../geo/faults/enclosedGround.js";
import { enclosedArea, measureOutline, signedArea, triangleOn } from "../geo/geodesic.js";
import { kindOf, measureShape, ringsOf } from "../geo/shape.js";
import { findShapeProblems, watchShapeProblems } from "../geo/faults/shapeProblems.js";
import { isComplete, isPolygon, moveHandle, pointOf, shapeOf } from "./drawing.js";

const NO_PROBLEMS = { problems: [], edges: [] };
// Past these, finding the enclosed ground on each move would stall a drag, and the figure waits for the lift.
const LIVE_LIMITS = { corners: 1000, faultyEdges: 40 };

const known = new WeakMap();

function measureUnfinished(drawing) {
  return { areaM2: kindOf(drawing).hasArea ? 0 : null, lengthM: measureOutline(drawing.points, false).lengthM };
}

/** { areaM2, lengthM, problems, edges }; the last two are those of `findShapeProblems`. */
export function figuresOf(drawing) {
  if (!known.has(drawing)) {
    const sizes = isComplete(drawing) ? measureShape(shapeOf(drawing)) : measureUnfinished(drawing);
    known.set(drawing, { ...sizes, ...(sizes.problems ? findShapeProblems(drawing) : NO_PROBLEMS) });
  }
  return known.get(drawing);
}

/** The points joined to a corner: two, or fewer at the end of a line. */
export function neighborsOf(drawing, { ring, index }) {
  const points = ringsOf(drawing)[ring];
  const isClosed = isPolygon(drawing) && points.length >= 3;
  const neighbors = isClosed
    ? [points.at(index - 1), points[(index + 1) % points.length]]
    : [points[index - 1], points[index + 1]];
  return neighbors.filter(Boolean);
}

// Moving a corner swaps one triangle of its ring for another.
function watchArea(drawing, corner, neighbors) {
  const rings = ringsOf(drawing);
  if (!isPolygon(drawing) || !isComplete(drawing) || rings[corner.ring].length < 3) {
    return () => figuresOf(drawing).areaM2;
  }
  const sizes = rings.map((ring) => measureOutline(ring, true));
  const signOf = (ring) => (ring === 0 ? 1 : -1);
  const othersM2 = sizes.reduce(
    (sum, { areaM2 }, ring) => (ring === corner.ring ? sum : sum + signOf(ring) * areaM2),
    0,
  );
  const triangleTo = triangleOn(...neighbors);
  const restM2 = signedArea(rings[corner.ring]) - triangleTo(pointOf(drawing, corner));
  return (point) => Math.max(0, othersM2 + signOf(corner.ring) * enclosedArea(restM2 + triangleTo(point)));
}

/** Gives a function from a new place for `corner` to the drawing's figures, with `sidesM` to its neighbours. */
export function watchFigures(drawing, corner) {
  const neighbors = neighborsOf(drawing, corner);
  const sidesOf = (point) => neighbors.map((neighbor) => measureOutline([neighbor, point], false).lengthM);
  const outlineShare = (sidesM) => (corner.ring === 0 ? sidesM.reduce((sum, meters) => sum + meters, 0) : 0);
  const restM = figuresOf(drawing).lengthM - outlineShare(sidesOf(pointOf(drawing, corner)));
  const areaAt = watchArea(drawing, corner, neighbors);
  const problemsAt = isPolygon(drawing) ? watchShapeProblems(drawing, corner) : () => NO_PROBLEMS;
  const isSmall = ringsOf(drawing).flat().length <= LIVE_LIMITS.corners;

  function groundAt(point, edges) {
    if (!isSmall || edges.length > LIVE_LIMITS.faultyEdges) return figuresOf(drawing).areaM2;
    return enclosedGround(ringsOf(shapeOf(moveHandle(drawing, corner, point))));
  }

  return (point) => {
    const sidesM = sidesOf(point);
    const { problems, edges } = problemsAt(point);
    const areaM2 = problems.length > 0 ? groundAt(point, edges) : areaAt(point);
    return { areaM2, lengthM: Math.max(0, restM + outlineShare(sidesM)), problems, edges, sidesM };
  };
}

/** The ends of each edge at fault, as [from, to]. `pointAtCorner` can stand in for a corner on the move. */
export const faultyLines = (drawing, edges, pointAtCorner = (corner) => pointOf(drawing, corner)) =>
  edges.map(({ ring, index }) => [
    pointAtCorner({ ring, index }),
    pointAtCorner({ ring, index: (index + 1) % ringsOf(drawing)[ring].length }),
  ]);
