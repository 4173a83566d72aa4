import { measureOutline } from "../../../geo/geodesic.js";
import { findShapeProblems } from "../../../geo/faults/shapeProblems.js";

// Each outline found has all other rings checked again.
const MAX_RING_CHECKS = 40_000;

/**
 * The `{ points, holes }` that a polygon's rings make, in whatever order and winding they come. The largest ring is the
 * outline, and a ring that lies wholly outside it is ground of its own.
 */
export function nestRings(rings) {
  if (rings.length === 1) return [{ points: rings[0], holes: [] }];
  const areas = new Map(rings.map((ring) => [ring, measureOutline(ring, true).areaM2]));
  const polygons = [];
  for (let rest = rings; rest.length > 0;) {
    const points = rest.reduce((largest, ring) => (areas.get(ring) > areas.get(largest) ? ring : largest));
    const others = rest.filter((ring) => ring !== points);
    const { problems, edges } = findShapeProblems({ kind: "area", points, holes: others });
    const faulty = new Set(edges.map(({ ring }) => ring));
    const canPart =
      problems.join() === "holeOutside" && !faulty.has(0) && (polygons.length + 1) * rings.length < MAX_RING_CHECKS;
    const isOutside = (_, index) => canPart && faulty.has(index + 1);
    polygons.push({ points, holes: others.filter((ring, index) => !isOutside(ring, index)) });
    rest = others.filter(isOutside);
  }
  return polygons.sort((a, b) => rings.indexOf(a.points) - rings.indexOf(b.points));
}
