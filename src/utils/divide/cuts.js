// The cuts of a split into shares, without building its pieces, so that they can follow a finger.
import { blend } from "../geo/plane.js";
import { clamp, RADIANS } from "../math.js";
import { landOf } from "./ground.js";
import { LABEL_LEVELS } from "./pieceLabels.js";
import { sum } from "./plane/rings.js";
import { sweepAcross } from "./plane/sweep.js";
import { runningTotals } from "./shares.js";

// A dragged cut stops short of its neighbour by this much of the two shares beside it.
const LEAST_PART = 0.002;

/**
 * For the shares that `splitIntoShares` would give: `cut(index)` is the [from, to] of the cut after the share at `index`,
 * and `share(index)` that share's area and points for its label.
 */
export function planCuts(shape, { weights, bearing }) {
  const land = landOf(shape);
  const sweep = sweepAcross(land.rings, bearing);
  const total = sum(weights, (weight) => weight);
  const reached = runningTotals(weights);

  function endsAt(weight) {
    const level = sweep.levelFor((sweep.whole * weight) / total);
    const { first, last } = sweep.at(level);
    // A cut between two separate parts of a shape crosses no ground.
    return [first, last].map((along) => sweep.spotAt(level, first <= last ? along : 0));
  }

  return {
    cut: (index) => endsAt(reached[index]).map(land.toPoint),
    share(index) {
      const ends = endsAt(reached[index] - weights[index] / 2);
      const points = LABEL_LEVELS.map((level) => land.toPoint(blend(...ends, level)));
      return { mark: String(index + 1), areaM2: (land.areaM2 * weights[index]) / total, points };
    },
  };
}

/** Gives a function from a point to the weights, in m², with which the cut at `index` passes through it. */
export function cutMover(shape, { weights, bearing }, index) {
  const land = landOf(shape);
  const sweep = sweepAcross(land.rings, bearing);
  const scale = land.areaM2 / sum(weights, (weight) => weight);
  const areas = weights.map((weight) => weight * scale);
  const [before, pair] = [sum(areas.slice(0, index), (area) => area), areas[index] + areas[index + 1]];
  return (point) => {
    const passed = (sweep.at(sweep.levelOf(land.toPlane(point))).area / sweep.whole) * land.areaM2;
    const own = clamp(passed - before, pair * LEAST_PART, pair * (1 - LEAST_PART));
    return areas.map((area, number) => (number === index ? own : number === index + 1 ? pair - own : area));
  };
}

/** Gives a function from a point to the bearing at which the `cut` ([from, to]), turned about its middle, aims at it. */
export function cutTurner(shape, cut) {
  const { toPlane } = landOf(shape);
  const pivot = blend(...cut.map(toPlane), 0.5);
  return (point) => {
    const { x, y } = toPlane(point);
    return (Math.atan2(x - pivot.x, y - pivot.y) / RADIANS + 360) % 360;
  };
}
