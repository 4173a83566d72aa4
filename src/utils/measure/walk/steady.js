// What a run of fixes says about the way walked: spikes go, a stop becomes one point, and each point gets the
// `slackM` by which noise may have moved it.
import { flatMapAround, gapBetween } from "../../geo/plane.js";
import { clamp } from "../../math.js";

const LEAST_SLACK_M = 0.75;
const SLACK_PER_SURGE = 4.5;
const SLACK_PER_ACCURACY = 1.1;
const PACE_SECONDS = 3;
const WALKING_STEP_M = 2;
const SPIKE_REACH = 4;
const SHORTEST_STOP_S = 12;
const SLOWEST_MPS = 0.5;
// In slacks. The longer a stop lasts, the further its fixes wander.
const STOP_RADII = [2.9, 1.6];

const median = (numbers) => [...numbers].sort((a, b) => a - b)[numbers.length >> 1] ?? 0;

const middleOf = (spots) => ({ x: median(spots.map(({ x }) => x)), y: median(spots.map(({ y }) => y)) });

const stepsOf = (spots, lag) =>
  spots.slice(lag).map((to, index) => ({
    meters: gapBetween(spots[index], to),
    seconds: Math.max(0.01, to.second - spots[index].second),
  }));

/** Leaves out fixes that are far from the middle of those around them. */
function withoutSpikes(spots) {
  const steps = stepsOf(spots, 1).map(({ meters }) => meters);
  return spots.filter((spot, index) => {
    const [first, end] = [Math.max(0, index - SPIKE_REACH), index + SPIKE_REACH + 1];
    const nearSteps = steps.slice(Math.max(0, first - 1), end);
    if (nearSteps.every((meters) => meters <= spot.fix.accuracyM)) return true;
    const reachM = spot.fix.accuracyM + (SPIKE_REACH + 1) * median(nearSteps);
    return gapBetween(spot, middleOf(spots.slice(first, end))) <= reachM;
  });
}

/**
 * A stated accuracy is only a ceiling: a fix that is 15 m off may be off by the same 15 m all round a garden. Noise
 * pushes along the way as much as across it, and a walker's pace is even, so an uneven pace tells noise from bends.
 */
function slackOf(spots) {
  const interval = median(stepsOf(spots, 1).map(({ seconds }) => seconds));
  const lag = clamp(Math.round(PACE_SECONDS / interval), 1, PACE_SECONDS);
  const steps = stepsOf(spots, lag);
  const surges = steps.slice(lag).map(({ meters, seconds }, index) => {
    const before = steps[index];
    return Math.abs(meters / seconds - before.meters / before.seconds) * Math.min(seconds, before.seconds);
  });
  // Long steps are hardly lengthened by noise, so their bends are taken as real.
  const stepM = median(steps.map(({ meters }) => meters)) / lag;
  const damping = Math.min(1, WALKING_STEP_M / stepM) ** 1.5;
  const ceilingM = SLACK_PER_ACCURACY * median(spots.map(({ fix }) => fix.accuracyM)) * damping;
  return Math.max(LEAST_SLACK_M, Math.min(ceilingM, SLACK_PER_SURGE * median(surges)));
}

/** The index after the spots from `first` on that keep within `radiusM` of their middle, but for brief strays. */
function endOfHuddle(spots, first, radiusM, knownMiddle) {
  const { x, y } = knownMiddle ?? spots[first];
  const middle = { x, y };
  let end = first;
  for (let index = first; index < spots.length; index++) {
    const gap = gapBetween(middle, spots[index]);
    if (gap > 1.3 * radiusM) break;
    if (gap > radiusM) continue;
    end = index + 1;
    if (knownMiddle) continue;
    middle.x += (spots[index].x - middle.x) / (end - first);
    middle.y += (spots[index].y - middle.y) / (end - first);
  }
  return end;
}

/** The spots of the stop that begins at `first`, if one does. */
function stopAt(spots, first, slackM) {
  for (const radius of STOP_RADII) {
    const end = endOfHuddle(spots, first, radius * slackM);
    const seconds = spots[end - 1].second - spots[first].second;
    if (seconds < Math.max(SHORTEST_STOP_S, (2 * radius * slackM) / SLOWEST_MPS)) continue;
    // Someone slow takes as long, but gets somewhere.
    const half = (first + end) >> 1;
    const progressM = gapBetween(middleOf(spots.slice(first, half + 1)), middleOf(spots.slice(half, end)));
    if (progressM < 1.2 * slackM) return spots.slice(first, end);
  }
  return null;
}

/**
 * Gives { lat, lng, slackM, accuracyM } points for the first `count` of `fixes`; the rest only help to judge them.
 * `before` is the point that came before. A point that stands for a stop has `isStop`.
 */
export function steady(fixes, count, before) {
  const { toPlane, toPoint } = flatMapAround(fixes);
  const all = fixes.map((fix, index) => ({ ...toPlane(fix), second: fix.timestamp / 1000, fix, index }));
  const spots = withoutSpikes(all);
  const ownSlackM = slackOf(spots);
  const slackM = Math.max(ownSlackM, (ownSlackM + (before?.slackM ?? 0)) / 2);
  const points = [];
  let first = before?.isStop ? endOfHuddle(spots, 0, STOP_RADII[0] * slackM, toPlane(before)) : 0;
  while (spots[first]?.index < count) {
    const stop = stopAt(spots, first, slackM);
    const { fix } = spots[first];
    const { lat, lng } = stop ? toPoint(middleOf(stop)) : fix;
    points.push({ lat, lng, slackM, accuracyM: fix.accuracyM, isStop: Boolean(stop) });
    first += stop?.length ?? 1;
  }
  return points;
}
