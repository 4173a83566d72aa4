import { measureOutline } from "../geodesic.js";
import { withCorners } from "./corners.js";

/** An open path. */
export const distance = {
  ...withCorners({ hasArea: false, minPoints: 2, maxPoints: 50_000 }),
  lengthName: () => "distance",
  geometry: ({ points }) => ({ points, radiusM: null }),
  sizes: ({ points }) => ({ areaM2: null, lengthM: measureOutline(points, false).lengthM }),
  pin: ({ points }) => points[Math.floor(points.length / 2)],
  nextStep: ({ points }) => ["firstPoint", "nextPoint"][points.length] ?? "adjust",
};
