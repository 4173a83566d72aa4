// Straightening slides a corner along its side to keep the area, which blunts it. On a narrow spur that adds up.
import { blend, flatMapAround, gapBetween, ORIGIN } from "../../geo/plane.js";

// All the way would bring back the noise of the outermost fix.
const SHARE_TO_TIP = 0.6;
// What a meter away from the corner counts for, against a meter of detour.
const STRAY_WEIGHT = 0.5;

const around = (ring, at) => [ring.at(at - 1), ring[(at + 1) % ring.length]];
const sum = (numbers) => numbers.reduce((total, own) => total + own, 0);
const doubleArea = (ring) => sum(ring.map(({ x, y }, at) => ring.at(at - 1).x * y - ring.at(at - 1).y * x));

/** The spot near `corner` at which the track makes the longest detour between the corners on either side. */
function tipOf(corner, [before, after], spots) {
  let best = { reachM: -Infinity };
  for (let own = (before.index + 1) % spots.length; own !== after.index; own = (own + 1) % spots.length) {
    const spot = spots[own];
    const reachM = gapBetween(before, spot) + gapBetween(spot, after) - STRAY_WEIGHT * gapBetween(corner, spot);
    if (reachM > best.reachM) best = { spot, reachM };
  }
  return best.spot;
}

/** The `ring` that `straighten` made of `track`, with its corners drawn towards the track's tips, and the same area. */
export function sharpen(ring, track) {
  if (ring.length === track.length) return ring;
  const { toPlane, toPoint } = flatMapAround(track);
  const spots = track.map(toPlane);
  const corners = ring.map((point) => ({ ...point, ...toPlane(point) }));
  const moved = corners.map((corner, at) =>
    corner.isPinned ? corner : blend(corner, tipOf(corner, around(corners, at), spots), SHARE_TO_TIP),
  );
  // The least move that restores the area takes each corner square to the line between its neighbours.
  const outwards = ring.map(({ isPinned }, at) => {
    const [before, after] = around(moved, at);
    return isPinned ? ORIGIN : { x: after.y - before.y, y: before.x - after.x };
  });
  const share = (doubleArea(corners) - doubleArea(moved)) / (sum(outwards.map(({ x, y }) => x * x + y * y)) || 1);
  return ring.map((point, at) => {
    const [{ x, y }, out] = [moved[at], outwards[at]];
    return point.isPinned ? point : { ...point, ...toPoint({ x: x + share * out.x, y: y + share * out.y }) };
  });
}
