// Pulls a dragged corner to where its edges are square or parallel to others. It works on the ground's own plane, as
// the map's angles are off by up to 0.4°.
import { flatMapAround, gapBetween } from "../../geo/plane.js";
import { ringsOf } from "../../geo/rings.js";
import { zoomSpanning, metersPerPoint } from "../../geo/viewport.js";
import { isPolygon } from "../drawing.js";
import { arrowMark, squareMark } from "./alignMarks.js";
import { along, cross, directionOf, dot, between } from "./vectors.js";

// In screen points. A pull lets go a little later than it takes hold, so that it does not flicker.
const [REACH, HELD_REACH] = [5, 6];
const SHORTEST_EDGE = 30;
const MARK_SIZE = 15;
// Each further edge to be parallel to is one more pull on someone who follows a crooked hedge.
const NEARBY_EDGES = 3;
const FARTHEST_M = 100_000;
// Lines that meet at a flatter angle give no clear corner.
const LEAST_SINE = 0.3;

/** The corners that follow `corner` one way round, nearest first. */
function cornersFrom(drawing, { ring, index }, step) {
  const points = ringsOf(drawing)[ring];
  const isClosed = isPolygon(drawing) && points.length >= 3;
  const count = Math.min(NEARBY_EDGES + 2, points.length - 1);
  const indexes = Array.from({ length: count }, (_, number) => index + step * (number + 1));
  return indexes.flatMap((own) => points[isClosed ? (own + points.length) % points.length : own] ?? []);
}

/** The lines through the first of `spots`: square to the edge there, and parallel to those after it. */
function linesFrom(spots, shortestM) {
  const [anchor] = spots;
  return spots.slice(1).flatMap((b, index) => {
    const a = spots[index];
    if (gapBetween(a, b) < shortestM) return [];
    const { x, y } = directionOf(a, b);
    return index === 0
      ? { anchor, direction: { x: -y, y: x }, marks: (spot, size) => [squareMark(anchor, b, spot, size)] }
      : {
          anchor,
          direction: { x, y },
          marks: (spot, size) => [arrowMark(a, b, { x, y }, size), arrowMark(anchor, spot, { x, y }, size)],
        };
  });
}

const gapToLine = ({ anchor, direction }, spot) => Math.abs(cross(direction, between(anchor, spot)));

function onLines(lines, spot, reach, shortestM) {
  const [first, ...others] = lines.filter(
    (line) => gapToLine(line, spot) <= reach && gapBetween(line.anchor, spot) >= shortestM,
  );
  if (!first) return null;
  const { anchor, direction } = first;
  const second = others.find((line) => Math.abs(cross(direction, line.direction)) > LEAST_SINE);
  const meters = second && cross(between(anchor, second.anchor), second.direction) / cross(direction, second.direction);
  const meeting = second && along(anchor, direction, meters);
  if (meeting && gapBetween(meeting, spot) <= 1.5 * reach) return { spot: meeting, pulls: [first, second] };
  return { spot: along(anchor, direction, dot(direction, between(anchor, spot))), pulls: [first] };
}

/** The corner itself is square anywhere on the circle that has its neighbours at the ends of a diameter. */
function onCircle([a, b], spot, reach, shortestM) {
  if (!a || !b || Math.min(gapBetween(a, spot), gapBetween(b, spot)) < shortestM) return null;
  const center = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
  const radius = gapBetween(a, b) / 2;
  if (Math.abs(gapBetween(center, spot) - radius) > reach) return null;
  const marks = (own, size) => [squareMark(own, a, b, size)];
  return { spot: along(center, directionOf(center, spot), radius), pulls: [{ marks }] };
}

/** Gives a function from an aimed point and the viewport to { point, marks, count } of its pulls, or null. */
export function createAligner(drawing, corner) {
  const start = ringsOf(drawing)[corner.ring][corner.index];
  const { toPlane, toPoint } = flatMapAround([start]);
  const sides = [-1, 1].map((step) => cornersFrom(drawing, corner, step).map(toPlane));
  const neighbors = sides.map(([nearest]) => nearest);
  if (sides.flat().some(({ x, y }) => Math.hypot(x, y) > FARTHEST_M)) return () => null;
  let pointM, lines;
  let reach = REACH;

  return (point, viewport) => {
    pointM ??= metersPerPoint({ lat: start.lat, zoom: zoomSpanning(1, viewport.worldSize) });
    const shortestM = SHORTEST_EDGE * pointM;
    lines ??= sides.flatMap((spots) => linesFrom(spots, shortestM));
    const aimed = toPlane(point);
    const found =
      onLines(lines, aimed, reach * pointM, shortestM) ?? onCircle(neighbors, aimed, reach * pointM, shortestM);
    reach = found ? HELD_REACH : REACH;
    if (!found) return null;
    const marks = found.pulls.flatMap((pull) => pull.marks(found.spot, MARK_SIZE * pointM));
    return { point: toPoint(found.spot), marks: marks.map((mark) => mark.map(toPoint)), count: found.pulls.length };
  };
}
