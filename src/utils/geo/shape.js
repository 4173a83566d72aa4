// A shape is the geometry of a Measurement: { kind, points, holes, radiusM }. Rings do not repeat their first point.
import { measureOutline } from "./geodesic.js";

export const MIN_POINTS = { area: 3, distance: 2, circle: 1 };

/** The outline, then the holes. */
export const ringsOf = ({ points, holes }) => [points, ...(holes ?? [])];

/** `areaM2` is net of the holes and never negative; `lengthM` is the outer edge. */
export function measureShape({ kind, points, holes = [], radiusM }) {
  if (kind === "circle") return { areaM2: Math.PI * radiusM ** 2, lengthM: 2 * Math.PI * radiusM };
  const { areaM2, lengthM } = measureOutline(points, kind === "area");
  if (kind === "distance") return { areaM2: null, lengthM };
  const holesM2 = holes.reduce((sum, hole) => sum + measureOutline(hole, true).areaM2, 0);
  return { areaM2: Math.max(0, areaM2 - holesM2), lengthM };
}
