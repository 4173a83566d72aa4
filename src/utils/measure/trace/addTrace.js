// Turns a finger's track into points that can be edited. `pixelM` is the ground that one screen point covers.
import { closeLoop } from "../../geo/closeLoop.js";
import { measureOutline, metersBetween } from "../../geo/geodesic.js";
import { flatMapAround, gapBetween } from "../../geo/plane.js";
import { barePoint } from "../../geo/point.js";
import { clamp } from "../../math.js";
import { activePoints, addPoints, isPolygon, roomIn } from "../drawing.js";
import { thinPoints } from "../thinning.js";
import { straighten } from "../walk/straighten.js";

// In screen points.
const TOLERANCE = { finest: 0.3, usual: 1, coarsest: 4 };
const WIDTH_SHARE = 0.03;
const STEADY_SHAKE = 0.6;
// A ring whose ends lie farther apart than this share of its length is still to be finished.
const OPEN_SHARE = 0.15;
// A trace leaves room for the rest of its ring, and for corners added by hand.
const ROOM_SHARE = { open: 0.5, closed: 0.75, atLeast: 8 };

/** The typical change in how far a spot stands out from its neighbours. A steady curve has none. */
function shakeOf(spots) {
  const offsets = spots.slice(1, -1).map((spot, index) => {
    const [a, b] = [spots[index], spots[index + 2]];
    return ((b.x - a.x) * (spot.y - a.y) - (b.y - a.y) * (spot.x - a.x)) / (gapBetween(a, b) || 1);
  });
  const changes = offsets.slice(1).map((offset, index) => Math.abs(offset - offsets[index]));
  return changes.sort((a, b) => a - b)[changes.length >> 1] ?? 0;
}

const smoothed = (spots) =>
  spots.map((spot, index) => {
    const [a, b] = [spots[index - 1], spots[index + 1]];
    return a && b ? { x: (a.x + 2 * spot.x + b.x) / 4, y: (a.y + 2 * spot.y + b.y) / 4 } : spot;
  });

/** The track with a finger's shake taken out, and how great that shake was, in screen points. */
function steadied(track, pixelM) {
  const { toPlane, toPoint } = flatMapAround(track);
  const spots = track.map(toPlane);
  const shake = shakeOf(spots) / pixelM;
  return { line: shake < STEADY_SHAKE ? track : smoothed(smoothed(spots)).map(toPoint), shake };
}

/** In screen points. Each edge cuts a sliver off a curve, which a narrow shape cannot spare. */
function toleranceFor(ring, pixelM) {
  const { areaM2, lengthM } = measureOutline(ring, true);
  return clamp((WIDTH_SHARE * areaM2) / (lengthM || 1) / pixelM, TOLERANCE.finest, TOLERANCE.usual);
}

/** What `line` adds to `ring`: turned round if it was drawn the other way, and without what runs on past the start. */
function fitted(line, ring) {
  if (ring.length === 0) return closeLoop(line);
  const joinsM = (first, last) => metersBetween(ring.at(-1), first) + metersBetween(last, ring[0]);
  const onward = joinsM(line.at(-1), line[0]) < joinsM(line[0], line.at(-1)) ? [...line].reverse() : line;
  const loop = new Set(closeLoop([...ring, ...onward]));
  return onward.filter((point) => loop.has(point));
}

function roomFor(drawing, line) {
  const room = roomIn(drawing);
  const ring = [...activePoints(drawing), ...line];
  const isOpen = metersBetween(ring[0], ring.at(-1)) > OPEN_SHARE * measureOutline(ring, false).lengthM;
  return Math.min(room, Math.max(ROOM_SHARE.atLeast, Math.floor(room * ROOM_SHARE[isOpen ? "open" : "closed"])));
}

/** Corners that lie on a curve would each cut a sliver off it. Fewer than four cannot be placed to make up for that. */
function keepingGround(line, { toleranceM, maxCount }) {
  if (maxCount < 4) return thinPoints(line, { toleranceM, maxCount });
  const loose = line.map((point) => ({ ...point, slackM: toleranceM }));
  return straighten(loose, { maxCount }).map(barePoint);
}

export function addTrace(drawing, track, pixelM) {
  if (track.length === 0) return drawing;
  const { line: whole, shake } = steadied(track, pixelM);
  const line = isPolygon(drawing) ? fitted(whole, activePoints(drawing)) : whole;
  const steady = isPolygon(drawing) ? toleranceFor([...activePoints(drawing), ...line], pixelM) : TOLERANCE.usual;
  const toleranceM = clamp(shake, steady, TOLERANCE.coarsest) * pixelM;
  const maxCount = roomFor(drawing, line);
  return addPoints(drawing, (isPolygon(drawing) ? keepingGround : thinPoints)(line, { toleranceM, maxCount }));
}
