// A hand or a walker that goes round something seldom stops where it began. Only what is shown to be surplus is taken
// off the ends: ground covered twice, a run on past the start, or two ends that cross.
import { pointBetween } from "./geodesic.js";
import { blend, gapBetween, gapToSegment, planeAround, shareAlong } from "./plane.js";

// The ends are compared by this many of their points at most, so that the cost stays linear.
const SAMPLES = 48;
const CROSSING_SAMPLES = 200;

const towards = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });
const cross = (a, b) => a.x * b.y - a.y * b.x;
const cosine = (a, b) => (a.x * b.x + a.y * b.y) / (Math.hypot(a.x, a.y) * Math.hypot(b.x, b.y) || 1);

/** Up to `count` indexes from `first` to `last`, both included. */
function spread(first, last, count) {
  const length = Math.min(count, last - first + 1);
  return Array.from({ length }, (_, step) => first + Math.round((step * (last - first)) / (length - 1 || 1)));
}

/** At each spot: the length so far, the signed area if the loop closed there, and the gap to the start. */
function survey(spots, slackM) {
  const [start] = spots;
  const [lengths, areas, gaps] = [[0], [0], [0]];
  for (let index = 1; index < spots.length; index++) {
    lengths.push(lengths[index - 1] + gapBetween(spots[index - 1], spots[index]));
    areas.push(areas[index - 1] + cross(towards(start, spots[index - 1]), towards(start, spots[index])) / 2);
    gaps.push(gapBetween(start, spots[index]));
  }
  const reach = gaps.reduce((widest, gap) => Math.max(widest, gap));
  const halfWidth = Math.abs(areas.at(-1)) / (lengths.at(-1) || 1);
  return { spots, lengths, areas, gaps, near: Math.min(reach / 3, Math.max(halfWidth, reach / 20, slackM)) };
}

/** Each return to the start, by the segment (`index` to `index + 1`) that comes closest. */
function passesOf({ spots, gaps, near }) {
  const passes = [];
  let hasLeft = false;
  for (let index = 1; index < spots.length - 1; index++) {
    hasLeft ||= gaps[index] > 2 * near;
    const gap = gapToSegment(spots[index], spots[index + 1], spots[0]);
    if (gap > near) continue;
    if (hasLeft) passes.push({ index, gap });
    else if (gap < passes.at(-1)?.gap) passes[passes.length - 1] = { index, gap };
    hasLeft = false;
  }
  return passes;
}

/** The first spot clear of the start, looking from `index` in steps of `step`; else the last one looked at. */
function clearSpot({ spots, gaps, near }, index, step) {
  while (gaps[index] <= near && spots[index + step]) index += step;
  return spots[index];
}

/** Whether all that follows the pass sets out as the track did, and keeps to the loop. */
function isRepeat(track, { index }) {
  const { spots, near } = track;
  const [a, b] = [spots[index], spots[index + 1]];
  const from = blend(a, b, shareAlong(a, b, spots[0]));
  if (cosine(towards(spots[0], clearSpot(track, 0, 1)), towards(from, clearSpot(track, index + 1, 1))) < 0.5) {
    return false;
  }
  const loop = [...spread(0, index, 8 * SAMPLES).map((own) => spots[own]), spots[0]];
  const isOnLoop = (spot) => loop.some((own, at) => at > 0 && gapToSegment(loop[at - 1], own, spot) <= near);
  const tail = spread(index + 1, spots.length - 1, SAMPLES);
  return tail.filter((own) => !isOnLoop(spots[own])).length <= tail.length / 10;
}

/** Whether the track met its start and then went off. The other side of a narrow strip passes as close, head-on. */
function isRunOn(track, { index, gap }) {
  const { spots, lengths, areas, gaps, near } = track;
  const tailM = lengths.at(-1) - lengths[index + 1] + gaps[index + 1];
  if (gap > near / 2 || gaps.at(-1) <= 2 * gap || tailM > lengths[index + 1] / 2) return false;
  const backM = gaps.slice(index + 1).reduce((widest, own) => Math.max(widest, own)) - gaps.at(-1);
  // Out on one side and back on the other is a spur of the land.
  if (backM > gap && backM > near / 4 && Math.abs(areas.at(-1)) > Math.abs(areas[index])) return false;
  const leaving = towards(spots[0], clearSpot(track, 0, 1));
  if (cosine(leaving, towards(clearSpot(track, index, -1), spots[0])) > -0.5) return true;
  return backM <= gaps.at(-1) / 10 && Math.abs(areas.at(-1) - areas[index]) < Math.abs(areas[index]) / 100;
}

/** The pass that ends the first round of a track that goes on after it, if there is one. */
function endOfRound(track) {
  const passes = passesOf(track).filter(({ index }) => index > 1);
  const last = passes.at(-1);
  const repeat = passes.find((pass) => isRepeat(track, pass));
  const end = repeat ? { ...repeat, isRepeat: true } : last && isRunOn(track, last) ? last : null;
  return end && (end.index < track.spots.length - 2 || end.gap < 0.7 * track.gaps.at(-1)) ? end : null;
}

/** Where the last `meters` of a track come closest to its start. */
function closestPass({ spots, lengths }, meters) {
  const fromM = Math.max(lengths.at(-1) - meters, lengths.at(-1) / 2);
  let best = { gap: Infinity };
  for (let index = spots.length - 2; lengths[index + 1] >= fromM; index--) {
    const gap = gapToSegment(spots[index], spots[index + 1], spots[0]);
    if (gap < best.gap) best = { index, gap };
  }
  return best;
}

/** The track up to where the pass comes closest to its start. */
function cutAt(points, { spots, near }, { index, gap }) {
  const share = shareAlong(spots[index], spots[index + 1], spots[0]);
  const round = points.slice(0, index + 1);
  if (gap < near / 1000 || share === 0) return round;
  return [...round, share === 1 ? points[index + 1] : pointBetween(points[index], points[index + 1], share)];
}

/** Where the first and last quarters cross, if the twist that they leave only takes ground away. */
function crossedEnds({ spots, lengths, areas }) {
  const total = lengths.at(-1);
  const head = spread(
    0,
    lengths.findIndex((own) => own > total / 4),
    CROSSING_SAMPLES,
  );
  const tail = spread(lengths.findIndex((own) => own > 0.75 * total) - 1, spots.length - 1, CROSSING_SAMPLES);
  const twist = Math.sign(areas.at(-1));
  let best = { area: Math.abs(areas.at(-1)) };
  for (let h = 1; h < head.length; h++) {
    const [a, first] = [spots[head[h - 1]], head[h]];
    const ahead = towards(a, spots[first]);
    for (let t = 1; t < tail.length; t++) {
      const [last, d] = [tail[t - 1], spots[tail[t]]];
      const c = spots[last];
      const turn = ahead.x * (d.y - c.y) - ahead.y * (d.x - c.x);
      const share = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / turn;
      if (!(share >= 0 && share <= 1) || last <= first) continue;
      const tailShare = cross(towards(a, c), ahead) / turn;
      if (tailShare < 0 || tailShare > 1) continue;
      const [from, met, to] = [c, blend(a, spots[first], share), spots[first]].map((own) => towards(spots[0], own));
      const area = twist * (areas[last] - areas[first] + (cross(from, met) + cross(met, to)) / 2);
      if (area > best.area) best = { area, before: head[h - 1], first, last, share };
    }
  }
  return best.first && best.area < 1.25 * Math.abs(areas.at(-1)) ? best : null;
}

/**
 * The ring that a track goes round, without a repeat of its first point. A track that stops short is left whole.
 * `slackM` is how far apart two passes over one place may lie, where that is known.
 */
export function closeLoop(points, slackM = 0) {
  if (points.length < 4) return points;
  const spots = points.map(planeAround(points));
  const track = survey(spots, slackM);
  if (track.near === 0) return points;
  const end = endOfRound(track);
  if (end) return cutAt(points, track, end);
  if (track.gaps.at(-1) === 0) return points.slice(0, -1);
  const backwards = survey([...spots].reverse(), slackM);
  const start = endOfRound(backwards);
  // Drift can hide an overshoot from the start, and still show it from the end.
  if (start?.isRepeat)
    return cutAt(points, track, closestPass(track, track.lengths.at(-1) - backwards.lengths[start.index]));
  const crossing = crossedEnds(track);
  if (crossing) {
    const { before, first, last, share } = crossing;
    return [pointBetween(points[before], points[first], share), ...points.slice(first, last + 1)];
  }
  // What led up to the loop is a run-on of the track read backwards.
  return start ? cutAt([...points].reverse(), backwards, start).reverse() : points;
}
