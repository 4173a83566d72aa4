// Straightening makes a few long sides of a pond's bank, which are longer than the bank round the same area.
import { blend, flatMapAround, gapBetween, gapToSegment } from "../../geo/plane.js";
import { around, withAreaOf } from "./sameArea.js";

// Four corners are most likely a plot's own, and many follow a curve well enough.
const CORNERS = { fewest: 5, most: 24 };
const CUT_SHARE = 0.25;
// The straight sides were fitted to the noise too, so a true curve may fit this much worse.
const ALLOWED_MISFIT = 1.4;

const sidesOf = (ring) => ring.map((end, at) => [ring.at(at - 1), end]);

/** The squared distance of `track` from `ring`, summed along the track. */
function misfit(ring, track) {
  const sides = sidesOf(ring);
  const gapOf = (spot) => Math.min(...sides.map(([from, to]) => gapToSegment(from, to, spot)));
  const along = ([from, to]) =>
    gapBetween(from, to) * (gapOf(blend(from, to, 0.2)) ** 2 + gapOf(blend(from, to, 0.8)) ** 2);
  return sidesOf(track).reduce((total, side) => total + along(side), 0);
}

/** The `ring` that `straighten` made of `track`, with its corners cut and the same area. Null unless the track is a curve. */
export function roundOff(ring, track) {
  const mayBeCurve = ring.length >= CORNERS.fewest && ring.length <= CORNERS.most && ring.length < track.length;
  if (!mayBeCurve || ring.some(({ isPinned }) => isPinned)) return null;
  const { toPlane, toPoint } = flatMapAround(track);
  const [corners, spots] = [ring.map(toPlane), track.map(toPlane)];
  const cut = corners.flatMap((corner, at) => around(corners, at).map((other) => blend(corner, other, CUT_SHARE)));
  const round = withAreaOf(corners, cut);
  if (misfit(round, spots) > ALLOWED_MISFIT * misfit(corners, spots)) return null;
  return round.map((spot, at) => ({ ...ring[at >> 1], ...toPoint(spot) }));
}
