// Straightening slides a corner along its side to keep the area, which blunts it. On a narrow spur that adds up.
import { blend, flatMapAround, gapBetween } from "../../geo/plane.js";
import { around, withAreaOf } from "./sameArea.js";

// All the way would bring back the noise of the outermost fix.
const SHARE_TO_TIP = 0.6;
// What a meter away from the corner counts for, against a meter of detour.
const STRAY_WEIGHT = 0.5;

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
    corner.isPinned ? corner : { ...corner, ...blend(corner, tipOf(corner, around(corners, at), spots), SHARE_TO_TIP) },
  );
  return withAreaOf(corners, moved).map(({ x, y, ...point }) =>
    point.isPinned ? point : { ...point, ...toPoint({ x, y }) },
  );
}
