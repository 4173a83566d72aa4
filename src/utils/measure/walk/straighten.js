// Fewer corners for a noisy line, with the area on either side of it unchanged. Two corners at a time give way to one
// that encloses the same ground (Kronenfeld's segment collapse). Keeping the line's own outermost points, as
// Douglas-Peucker does, would keep the worst fixes.
import { flatMapAround } from "../../geo/plane.js";

// The least harmful changes come first: each round allows this share of a point's slack.
const FIRST_SHARE = 1 / 16;
const GROWTH = Math.SQRT2;
// What a meter of change in length counts for, beside a meter off the line. Too few corners can only keep the
// length with spikes.
const LENGTH_WEIGHT = { usual: 0.9, crowded: 0.5 };
// Noise only adds length, so a change that adds more than a missed corner's worth turns a curve into spikes.
const GAIN = { meters: 0.7, perSlack: 0.25 };

// These run for every fix, so they make no objects.
const span = (a, b) => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

function gapToEdge(a, b, { x, y }) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = ((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  return Math.sqrt((a.x + dx * share - x) ** 2 + (a.y + dy * share - y) ** 2);
}

/** Twice the signed area of a triangle. */
const turn = (a, b, c) => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/** Places for one corner that enclose with `a` and `d` what `b` and `c` do: on the edge before, after, or between. */
function placesFor(a, b, c, d) {
  const area = turn(a, b, c) + turn(a, c, d);
  const slide = (from, to) => {
    const [before, after] = [turn(a, from, d), turn(a, to, d)];
    const share = Math.abs(after - before) < 1e-6 ? 1 : (area - before) / (after - before);
    return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
  };
  const middle = { x: (b.x + c.x) / 2, y: (b.y + c.y) / 2 };
  const across = { x: middle.x + a.y - d.y, y: middle.y + d.x - a.x };
  return [slide(a, b), slide(d, c), slide(middle, across)].filter((e) => Math.abs(turn(a, e, d) - area) < 0.01);
}

/** The best corner to stand for `b` and the one after it, with its `strain`: 1 uses up the slack of some point. */
function mergerOf(b, spots, isCrowded) {
  const [a, c, d] = [b.before, b.after, b.after?.after];
  let best = { strain: Infinity };
  if (!a || !d || b.point.isPinned || c.point.isPinned) return best;
  const slackM = Math.min(b.point.slackM, c.point.slackM);
  const length = span(a, b) + span(b, c) + span(c, d);
  for (const e of placesFor(a, b, c, d)) {
    const stray = Math.min(gapToEdge(a, b, e), gapToEdge(b, c, e), gapToEdge(c, d, e));
    // A way there and back lies on the same line as a way there, and only its length tells it apart.
    const gainM = span(a, e) + span(e, d) - length;
    let strain = Math.max(stray, Math.abs(gainM) * LENGTH_WEIGHT[isCrowded ? "crowded" : "usual"]) / slackM;
    if (!isCrowded) strain = Math.max(strain, gainM / (GAIN.meters + GAIN.perSlack * slackM));
    let [index, nearest] = [b.index, span(spots[b.index], e)];
    for (let own = a.index; own !== d.index && strain < best.strain; own = (own + 1) % spots.length) {
      const spot = spots[own];
      strain = Math.max(strain, Math.min(gapToEdge(a, e, spot), gapToEdge(e, d, spot)) / spot.point.slackM);
      if (own !== a.index && span(spot, e) < nearest) [index, nearest] = [own, span(spot, e)];
    }
    if (strain < best.strain) best = { x: e.x, y: e.y, index, slackM, strain };
  }
  return best;
}

/**
 * `points` are { lat, lng, slackM, isPinned }. The line stays within `share` of each one's `slackM`, or as near as
 * `maxCount` allows. Pinned points, and the ends of an open line, stay where they are. Where points were merged,
 * each corner has the `index` of the nearest.
 */
export function straighten(points, { isClosed = false, share = 1, maxCount = Infinity } = {}) {
  if (points.length < 4) return points;
  const { toPlane, toPoint } = flatMapAround(points);
  const spots = points.map((point) => ({ ...toPlane(point), point }));
  let corners = spots.map(({ x, y, point }, index) => ({
    x,
    y,
    point,
    index,
    before: null,
    after: null,
    merger: null,
  }));
  corners.forEach((corner, index) => {
    corner.after = corners[index + 1] ?? (isClosed ? corners[0] : null);
    if (corner.after) corner.after.before = corner;
  });

  function merge(b) {
    const { x, y, index, slackM } = b.merger;
    const [c, d] = [b.after, b.after.after];
    const point = { ...toPoint({ x, y }), slackM };
    Object.assign(b, { x, y, index, point, after: d });
    d.before = b;
    c.point = null;
    for (const near of [b.before.before, b.before, b, d]) if (near) near.merger = null;
  }

  let count = corners.length;
  let limit = FIRST_SHARE * share;
  // Few plots are triangles, so a fourth corner goes only if it is hardly one.
  const isWanted = (strain) =>
    count > 3 && (strain <= (isClosed && count === 4 ? share / 2 : share) || count > maxCount);
  for (;;) {
    const countBefore = count;
    let least = Infinity;
    for (let at = 0; at < corners.length; at++) {
      const corner = corners[at];
      if (!corner.point) continue;
      const { strain } = (corner.merger ??= mergerOf(corner, spots, points.length > maxCount));
      least = Math.min(least, strain);
      if (strain > limit || !isWanted(strain)) continue;
      merge(corner);
      count--;
      at += 2;
    }
    corners = corners.filter(({ point }) => point);
    if (count < countBefore) continue;
    if (least === Infinity || !isWanted(least)) return corners.map(({ point, index }) => ({ ...point, index }));
    limit = Math.max(least, limit * GROWTH);
  }
}
