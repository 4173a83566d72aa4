// How much ground a list of shapes covers more than once.
import Flatbush from "flatbush";
import { footprintOf } from "../geo/footprint.js";
import { kindOf, measureShape, ringsOf } from "../geo/shape.js";
import { wrapLng } from "../geo/viewport.js";
import { createPacer } from "../pacer.js";
import { groundOf } from "./ground.js";
import { compareRegions, coveredPart, traceRegion } from "./plane/coverage.js";
import { oriented, sum } from "./plane/rings.js";

// An overlap that is thinner than this, on average along all edges, is rounding.
const ROUNDING_M = 1e-5;
// Over more degrees than this an edge bows out of its ends' box, and nearer a pole a ring may go round it.
const [WIDEST_DEGREES, HIGHEST_LAT] = [0.25, 85];

const spanOf = ({ south, north, halfSpan }) => Math.max(north - south, 2 * halfSpan);

function boxOf(shape, turn) {
  const footprint = footprintOf(shape);
  const { south, north, middle, halfSpan } = footprint;
  const lng = wrapLng(middle.lng) + turn;
  const bow = spanOf(footprint) > WIDEST_DEGREES ? halfSpan / 2 : 0;
  return [
    lng - halfSpan,
    south < -HIGHEST_LAT ? -90 : south - bow,
    lng + halfSpan,
    north > HIGHEST_LAT ? 90 : north + bow,
  ];
}

/** The groups of shapes whose boxes meet, directly or through others, as `members` and the `pairs` of them that meet. */
function findClusters(shapes) {
  const index = new Flatbush(shapes.length);
  for (const shape of shapes) index.add(...boxOf(shape, 0));
  index.finish();

  const places = new Map();
  return shapes.flatMap((_, first) => {
    if (places.has(first)) return [];
    places.set(first, 0);
    const [numbers, pairs] = [[first], []];
    for (const number of numbers) {
      for (const other of new Set([0, 360, -360].flatMap((turn) => index.search(...boxOf(shapes[number], turn))))) {
        if (!places.has(other)) places.set(other, numbers.push(other) - 1);
        if (other > number) pairs.push([places.get(number), places.get(other)]);
      }
    }
    return pairs.length > 0 ? { members: numbers.map((number) => shapes[number]), pairs } : [];
  });
}

const isPlain = (shape) => kindOf(shape).hasCorners && !shape.problems && spanOf(footprintOf(shape)) < WIDEST_DEGREES;

async function twiceCoveredIn({ members, pairs }, pacer) {
  const { toPlane, regionOf } = groundOf(members);
  const traces = [];
  function traceOf(number) {
    const shape = members[number];
    const region = isPlain(shape) ? [ringsOf(shape).map((ring) => ring.map(toPlane))] : regionOf(shape);
    return traceRegion(region.flatMap(oriented), number);
  }
  for (const pair of pairs) {
    compareRegions(...pair.map((number) => (traces[number] ??= traceOf(number))));
    if (pacer.isDue()) await pacer.pause();
  }
  const areaM2 = sum(traces, coveredPart);
  return areaM2 > ROUNDING_M * sum(members, ({ lengthM }) => lengthM) ? areaM2 : 0;
}

/**
 * Resolves to the m² by which the areas of `shapes` add up to more than the ground that they cover, working in slices.
 * Paths are left out. It refuses shapes that are near each other and together span more than 8,000 km.
 */
export async function twiceCoveredM2(shapes) {
  const areas = shapes
    .filter((shape) => kindOf(shape).hasArea)
    .map((shape) => ("areaM2" in shape ? shape : { ...shape, ...measureShape(shape) }))
    .filter(({ areaM2 }) => areaM2 > 0);
  const pacer = createPacer();
  let totalM2 = 0;
  for (const cluster of areas.length > 1 ? findClusters(areas) : []) totalM2 += await twiceCoveredIn(cluster, pacer);
  return totalM2;
}
