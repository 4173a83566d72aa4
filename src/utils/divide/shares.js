// Splits an area by parallel cuts. They run along a `bearing`, and the shares count from the left to the right of it.
import { measureOutline } from "../geo/geodesic.js";
import { gapBetween, ORIGIN } from "../geo/plane.js";
import { RADIANS } from "../math.js";
import { landOf } from "./ground.js";
import { absorbSlivers, cutRegion } from "./plane/cut.js";
import { after, sum } from "./plane/rings.js";
import { sweepAcross } from "./plane/sweep.js";
import { welderTo } from "./plane/weld.js";

const GOOD_ENOUGH = 1e-8;
const MOST_PASSES = 8;
// A cut first bends to take in corners this near, and gives slivers to a neighbour. Where the shares cannot be made
// exact in that way, it runs straight.
const MANNERS = [
  { reach: 0.001, tidy: absorbSlivers },
  { reach: 1e-8, tidy: (parts) => parts },
];

export const runningTotals = (values) =>
  values.reduce((totals, value) => [...totals, (totals.at(-1) ?? 0) + value], []);

function cutAt(land, sweep, levels, { reach, tidy }) {
  const corners = land.rings.flat();
  const far = 2 * corners.reduce((most, corner) => Math.max(most, gapBetween(ORIGIN, corner)), 0);
  const cornerLevels = corners.map(sweep.levelOf);
  const paths = levels.map((level) => {
    const near = corners.filter((_, index) => Math.abs(cornerLevels[index] - level) <= reach);
    return welderTo(near, reach)([sweep.spotAt(level, -far), sweep.spotAt(level, far)]);
  });
  const shareAt = (spot) => 1 + levels.filter((level) => level < sweep.levelOf(spot)).length;
  return tidy(cutRegion(land.region, paths))
    .map(({ polygon, spot }) => ({ share: shareAt(spot), along: sweep.alongOf(spot), polygon }))
    .sort((a, b) => a.share - b.share || a.along - b.along)
    .map(({ share, polygon }) => ({ ...land.pieceOf(polygon), share }));
}

/** The plane is not quite equal-area, so the pieces are measured on the ellipsoid and the cuts moved to make up. */
function settle(land, sweep, fractions, manner) {
  const wanted = runningTotals(fractions).slice(0, -1);
  let aims = wanted;
  let best;
  for (let pass = 0; pass < MOST_PASSES && !(best?.error < GOOD_ENOUGH); pass++) {
    const levels = aims.map((aim) => sweep.levelFor(aim * sweep.whole));
    const pieces = cutAt(land, sweep, levels, manner);
    const wholeM2 = sum(pieces, ({ areaM2 }) => areaM2);
    const found = fractions.map(() => 0);
    for (const { share, areaM2 } of pieces) found[share - 1] += areaM2 / wholeM2;
    const error = Math.max(...found.map((fraction, index) => Math.abs(fraction / fractions[index] - 1)));
    if (!(best?.error <= error)) best = { pieces, error };
    const reached = runningTotals(found);
    aims = aims.map((aim, index) => aim + wanted[index] - reached[index]);
  }
  return best;
}

/** The pieces of `shape`, each with the number of its `share` from 1 on. The shares' areas are as `weights`. */
export function splitIntoShares(shape, { weights, bearing }) {
  const land = landOf(shape);
  const sweep = sweepAcross(land.rings, bearing);
  const total = sum(weights, (weight) => weight);
  const fractions = weights.map((weight) => weight / total);
  let best;
  for (const manner of MANNERS) {
    const found = settle(land, sweep, fractions, manner);
    if (!(best?.error <= found.error)) best = found;
    if (best.error < 10 * GOOD_ENOUGH) break;
  }
  return best.pieces;
}

/** The bearing of cuts that are parallel to the edge from `from` to `to`, with the first share on that edge's side. */
export function bearingAlong(shape, from, to) {
  const land = landOf(shape);
  const [a, b] = [from, to].map(land.toPlane);
  const bearing = Math.atan2(b.x - a.x, b.y - a.y) / RADIANS;
  const sweep = sweepAcross(land.rings, bearing);
  return (bearing + (sweep.at(sweep.levelOf(a)).area < sweep.whole / 2 ? 360 : 180)) % 360;
}

/** As `bearingAlong`, for the longest edge of the outline. A circle is cut from north to south. */
export function bearingOfLongestEdge(shape) {
  const { points } = shape;
  if (points.length < 2) return 0;
  const lengths = points.map((point, index) => measureOutline([point, after(points, index)], false).lengthM);
  const longest = lengths.reduce((best, length, index) => (length > lengths[best] ? index : best), 0);
  return bearingAlong(shape, points[longest], after(points, longest));
}
