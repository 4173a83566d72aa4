import { measureOutline } from "../geodesic.js";
import { wrapLng } from "../viewport.js";
import { withCorners } from "./corners.js";

/** The middle of the widest stretch of an area along the parallel `lat`, which lies inside it whatever its form. */
function middleOfWidestStretch({ points, holes = [] }, { lat, lng }) {
  const crossings = [];
  for (const ring of [points, ...holes]) {
    for (let index = 0; index < ring.length; index++) {
      const a = ring[index];
      const b = ring[(index + 1) % ring.length];
      if (a.lat > lat === b.lat > lat) continue;
      crossings.push(wrapLng(a.lng - lng) + (wrapLng(b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat));
    }
  }
  crossings.sort((a, b) => a - b);
  let widest = 0;
  let offset = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    const width = crossings[index] - crossings[index - 1];
    if (width <= widest) continue;
    widest = width;
    offset = crossings[index] - width / 2;
  }
  return { lat, lng: wrapLng(lng + offset) };
}

function sizes({ points, holes = [] }) {
  const { areaM2, lengthM } = measureOutline(points, true);
  const holesM2 = holes.reduce((sum, hole) => sum + measureOutline(hole, true).areaM2, 0);
  return { areaM2: Math.max(0, areaM2 - holesM2), lengthM };
}

/** A field: an outline, and any cut-outs. */
export const area = {
  ...withCorners({ hasArea: true, minPoints: 3, maxPoints: 100 }),
  lengthName: "perimeter",
  geometry: ({ points, holes }) => ({ points, ...(holes?.length > 0 && { holes }), radiusM: null }),
  sizes,
  pin: middleOfWidestStretch,
  nextStep: ({ points }) => ["firstCorner", "nextCorner", "nextCorner"][points.length] ?? "adjust",
};
