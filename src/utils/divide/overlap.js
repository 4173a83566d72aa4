// How much ground a list of shapes covers more than once.
import Flatbush from "flatbush";
import { footprintOf } from "../geo/footprint.js";
import { kindOf, measureShape } from "../geo/shape.js";
import { wrapLng } from "../geo/viewport.js";
import { groundOf } from "./ground.js";
import { unite } from "./plane/overlay.js";
import { sum } from "./plane/rings.js";
import { sharedArea, traceEdges } from "./sharedArea.js";

// Less than this share of the smaller shape is two surveys of one boundary.
const LEAST_OVERLAP = 1e-5;
// Over more degrees than this, or nearer a pole, edges are not straight in latitude and longitude.
const [WIDEST_DEGREES, HIGHEST_LAT] = [0.5, 85];

const isCurved = ({ south, north, halfSpan }) =>
  Math.max(north - south, 2 * halfSpan) > WIDEST_DEGREES || Math.max(north, -south) > HIGHEST_LAT;

/** The groups of two or more shapes that overlap, directly or through others. */
function findClusters(shapes) {
  const footprints = shapes.map(footprintOf);
  const boxOf = ({ south, north, middle, halfSpan }, turn) => {
    const lng = wrapLng(middle.lng) + turn;
    return [lng - halfSpan, south < -HIGHEST_LAT ? -90 : south, lng + halfSpan, north > HIGHEST_LAT ? 90 : north];
  };
  const index = new Flatbush(shapes.length);
  for (const footprint of footprints) index.add(...boxOf(footprint, 0));
  index.finish();

  const traces = [];
  const traceOf = (number) => (traces[number] ??= traceEdges(shapes[number]));
  function doOverlap(a, b) {
    if (isCurved(footprints[a]) || isCurved(footprints[b])) return true;
    return sharedArea(traceOf(a), traceOf(b)) > LEAST_OVERLAP * Math.min(traceOf(a).area, traceOf(b).area);
  }

  const seen = new Set();
  const clusters = [];
  for (let first = 0; first < shapes.length; first++) {
    if (seen.has(first)) continue;
    seen.add(first);
    const cluster = [first];
    for (const member of cluster) {
      for (const other of [0, 360, -360].flatMap((turn) => index.search(...boxOf(footprints[member], turn)))) {
        if (seen.has(other) || !doOverlap(member, other)) continue;
        seen.add(other);
        cluster.push(other);
      }
    }
    if (cluster.length > 1) clusters.push(cluster.map((number) => shapes[number]));
  }
  return clusters;
}

function twiceCoveredIn(cluster) {
  const { regionOf, pieceOf } = groundOf(cluster);
  const polygons = cluster.flatMap(regionOf);
  const areaOf = (region) => sum(region, (polygon) => pieceOf(polygon).areaM2);
  return Math.max(0, areaOf(polygons) - areaOf(unite(polygons)));
}

/**
 * The m² by which the areas of `shapes` add up to more than the ground that they cover. Paths are left out. It refuses
 * shapes that overlap and together span more than 8,000 km.
 */
export function twiceCoveredM2(shapes) {
  const areas = shapes.filter((shape) => kindOf(shape).hasArea && (shape.areaM2 ?? measureShape(shape).areaM2) > 0);
  return areas.length > 1 ? sum(findClusters(areas), twiceCoveredIn) : 0;
}
