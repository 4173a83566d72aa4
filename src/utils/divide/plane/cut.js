import { gapBetween } from "../../geo/plane.js";
import { facesBetween, innerSpotOf, unite } from "./overlay.js";
import { after, closed, holds, isSliver, keyOf } from "./rings.js";

/** The parts of `region` between `paths`, as { polygon, spot }, with a spot that lies inside each. */
export const cutRegion = (region, paths) =>
  facesBetween([...region.flat().map(closed), ...paths])
    .map((polygon) => ({ polygon, spot: innerSpotOf(polygon) }))
    .filter(({ spot }) => region.some((polygon) => holds(polygon, spot)));

function sharedLength(sliver, polygon) {
  const corners = new Set(polygon.flat().map(keyOf));
  const isShared = (corner) => corners.has(keyOf(corner));
  const lengths = sliver.flatMap((ring) =>
    ring.map((a, index) => (isShared(a) && isShared(after(ring, index)) ? gapBetween(a, after(ring, index)) : 0)),
  );
  return lengths.reduce((total, length) => total + length);
}

/** `parts` with each sliver joined to the neighbour that it has the longest edge with, so that no ground is lost. */
export function absorbSlivers(parts) {
  const slivers = parts.filter(({ polygon }) => isSliver(polygon));
  const kept = parts.filter((part) => !slivers.includes(part));
  for (const sliver of slivers) {
    const lengths = kept.map(({ polygon }) => sharedLength(sliver.polygon, polygon));
    const host = lengths.indexOf(Math.max(...lengths));
    const joined = lengths[host] > 0 ? unite([kept[host].polygon, sliver.polygon]) : [];
    if (joined.length === 1) kept[host] = { ...kept[host], polygon: joined[0] };
    else kept.push(sliver);
  }
  return kept;
}
