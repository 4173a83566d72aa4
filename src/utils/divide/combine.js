// Merges areas, and subtracts them from one another.
import { groundOf } from "./ground.js";
import { mend, unite, without } from "./plane/overlay.js";
import { edgeLength, isSliver, polygonArea, sum } from "./plane/rings.js";
import { ringWelderTo } from "./plane/weld.js";
import { DivideRefusal } from "./refusal.js";

// How far apart two copies of one boundary lie: after a split, after a snap, and in a file with six decimals.
const REACHES_M = [1e-4, 0.02, 0.15];
const LEAST_CRACK_IN_REACHES = 20;

function weldTogether(regions, reach) {
  const welded = [...regions];
  // The first shape goes last, so that the others move their corners to its own.
  for (let index = welded.length - 1; index >= 0; index--) {
    const weld = ringWelderTo(welded.filter((_, other) => other !== index).flat(3), reach);
    welded[index] = welded[index].map(weld).flatMap(mend);
  }
  return welded;
}

/** `operate(regions)`, with near boundaries made one only as far as that closes a crack or removes a sliver. */
function withoutCracks(regions, operate) {
  const tries = REACHES_M.map((reach) => {
    const region = operate(weldTogether(regions, reach));
    return { region, reach, length: sum(region, edgeLength) };
  });
  const isBetter = (own, best) => own.length < best.length - LEAST_CRACK_IN_REACHES * own.reach;
  return tries.reduce((best, own) => (isBetter(own, best) ? own : best)).region;
}

export const largestFirst = (region) => [...region].sort((a, b) => polygonArea(b) - polygonArea(a));

/** The one area that `shapes` make together. */
export function merge(shapes) {
  const { regionOf, pieceOf } = groundOf(shapes);
  const region = withoutCracks(shapes.map(regionOf), (regions) => unite(regions.flat()));
  if (region.length > 1) throw new DivideRefusal("apart");
  const [outline, ...holes] = region[0];
  return [pieceOf([outline, ...holes.filter((hole) => !isSliver([hole]))])];
}

/** The pieces of `shape` that none of `others` covers. */
export function subtract(shape, others) {
  const { regionOf, pieceOf } = groundOf([shape, ...others]);
  const regions = [shape, ...others].map(regionOf);
  const left = withoutCracks(regions, ([own, ...rest]) => without(own, unite(rest.flat())));
  const region = left.filter((polygon) => !isSliver(polygon));
  if (region.length === 0) throw new DivideRefusal("nothingLeft");
  if (sum(region, polygonArea) > sum(regions[0], polygonArea) * (1 - 1e-8)) throw new DivideRefusal("noOverlap");
  return largestFirst(region).map(pieceOf);
}
