import { bearingBetween, metersBetween } from "../geo/geodesic.js";
import { kindOf, ringsOf } from "../geo/shape.js";
import { angleText } from "../units/angleText.js";

const edgesIn = (ring, shape) => (kindOf(shape).hasArea ? ring.length : ring.length - 1);

export const countEdges = (shape) => ringsOf(shape).reduce((sum, ring) => sum + edgesIn(ring, shape), 0);

/**
 * Up to `count` edges from the `start`th on, the outline's first and then each cut-out's. Only those are measured.
 * `ring` is 0 for the outline, `from` and `to` number its corners from 1, and an edge of no length has no bearing.
 */
export function listEdges(shape, start, count) {
  const edges = [];
  let skip = start;
  ringsOf(shape).forEach((points, ring) => {
    const total = edgesIn(points, shape);
    for (let index = skip; index < total && edges.length < count; index++) {
      const next = (index + 1) % points.length;
      const lengthM = metersBetween(points[index], points[next]);
      const bearing = lengthM > 0 ? bearingBetween(points[index], points[next]) : null;
      edges.push({ ring, from: index + 1, to: next + 1, lengthM, bearing });
    }
    skip = Math.max(0, skip - total);
  });
  return edges;
}

// Rounding first keeps 359.999° from reading as 360.00°.
export const bearingText = (bearing, format) =>
  bearing === null ? "—" : angleText(format, (Math.round(bearing * 100) % 36_000) / 100, 2);
