import { enclosedGround } from "../faults/enclosedGround.js";
import { measureOutline } from "../geodesic.js";
import { pointInside } from "../pointInside.js";
import { ringsOf } from "../rings.js";
import { findShapeProblems } from "../faults/shapeProblems.js";
import { withCorners } from "./corners.js";

function sizes(shape) {
  const [points, ...holes] = ringsOf(shape);
  const { areaM2, lengthM } = measureOutline(points, true);
  const { problems } = findShapeProblems(shape);
  if (problems.length > 0) return { areaM2: enclosedGround(ringsOf(shape)), lengthM, problems };
  const holesM2 = holes.reduce((sum, hole) => sum + measureOutline(hole, true).areaM2, 0);
  return { areaM2: Math.max(0, areaM2 - holesM2), lengthM };
}

/** A field: an outline, and any cut-outs. */
export const area = {
  ...withCorners({ hasArea: true, minPoints: 3, maxPoints: 100 }),
  lengthName: () => "perimeter",
  geometry: ({ points, holes }) => ({ points, ...(holes?.length > 0 && { holes }), radiusM: null }),
  sizes,
  pin: (shape, middle) => pointInside(ringsOf(shape), middle),
  nextStep: ({ points }) => ["firstCorner", "nextCorner", "nextCorner", "nextOrLength"][points.length] ?? "adjust",
};
