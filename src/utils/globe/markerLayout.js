import { dot } from "../geo/sphere.js";
import { clamp } from "../math.js";

const DOT_RADIUS = { live: 8, other: 6.5 };
// By the number of digits in the count.
const DISC_RADIUS = [13, 15, 17.5, 20, 22];
const EDGE_MARGIN = 40;
// Markers fade out towards the rim, where the ground is squeezed and they would pile up.
const RIM = { gone: 0.15, whole: 0.4 };
const MIN_TAP_OPACITY = 0.3;
const TAP_REACH = 24;

function sizeOf({ count, live }) {
  if (count === 1) return live ? DOT_RADIUS.live : DOT_RADIUS.other;
  return DISC_RADIUS[Math.min(Math.floor(Math.log10(count)), DISC_RADIUS.length - 1)];
}

function place(clusters, projection, { opacity, towardsParent }) {
  const minDepth = Math.max(RIM.gone, Math.cos(projection.reach(3 * EDGE_MARGIN)));
  const placed = [];
  for (const cluster of clusters) {
    if (dot(cluster, projection.front) <= minDepth) continue;
    const own = projection.project(cluster);
    const parent = towardsParent > 0 ? projection.project(cluster.parent) : own;
    const [x, y] = [own.x + (parent.x - own.x) * towardsParent, own.y + (parent.y - own.y) * towardsParent];
    if (!projection.isOnScreen({ x, y }, EDGE_MARGIN)) continue;
    const presence = clamp((own.depth - RIM.gone) / (RIM.whole - RIM.gone), 0, 1);
    const scale = Math.min(1, 0.45 + 0.7 * own.depth);
    placed.push({
      cluster,
      x,
      y,
      depth: own.depth,
      scale,
      radius: sizeOf(cluster) * scale,
      opacity: opacity * presence,
    });
  }
  return placed.sort((a, b) => a.depth - b.depth);
}

/**
 * The markers on screen as { cluster, x, y, scale, radius, opacity }, in drawing order.
 * Between two whole levels, members are on their way into their parent.
 */
export function layOutMarkers(levels, level, projection) {
  const [finer, share] = [Math.floor(level), level % 1];
  const members = place(levels[finer] ?? [], projection, { opacity: 1 - share ** 2, towardsParent: share });
  if (share === 0) return members;
  return [...members, ...place(levels[finer + 1] ?? [], projection, { opacity: share ** 2, towardsParent: 0 })];
}

/** The cluster that a finger at `point` means, among the markers that can be seen, or null. */
export function clusterUnder(markers, point) {
  let best = null;
  let least = Infinity;
  for (const { cluster, x, y, radius, opacity } of markers) {
    const distance = Math.hypot(x - point.x, y - point.y);
    if (opacity < MIN_TAP_OPACITY || distance > Math.max(TAP_REACH, radius) || distance - radius > least) continue;
    [best, least] = [cluster, distance - radius];
  }
  return best;
}
