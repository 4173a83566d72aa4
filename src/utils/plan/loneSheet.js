import { gapBetween } from "../geo/plane.js";
import { kindOf, ringsOf } from "../geo/shape.js";
import { createBoard } from "../labels/board.js";
import { outwardOf, placeLengths } from "../labels/edgeMarks.js";
import { placeNames } from "../labels/nameMarks.js";
import { viewOf } from "./view.js";

// Of a shape with more corners than this, those that would be crowded go without a number on the drawing.
const MOST_CORNERS_WITH_LEADERS = 100;
const RINGS = 4;

/** Each corner with its number, counted on through the cut-outs, and the way out of the shape from there. */
function cornersOf(shape, project) {
  let number = 0;
  return ringsOf(shape).flatMap((ring) => {
    const spots = ring.map(project);
    const outward = outwardOf(spots);
    const normalOf = (a, b) => ({ x: (b.y - a.y) / (gapBetween(a, b) || 1), y: (a.x - b.x) / (gapBetween(a, b) || 1) });
    return spots.map((spot, index) => {
      const [before, after] = [normalOf(spots.at(index - 1), spot), normalOf(spot, spots[(index + 1) % spots.length])];
      const turn = Math.atan2(outward * (before.y + after.y), outward * (before.x + after.x));
      return { spot, turn, lines: [String(++number)] };
    });
  });
}

function placeCorners(shape, board, { project, sizeOf }) {
  const corners = kindOf(shape).hasCorners ? cornersOf(shape, project) : [];
  const hasLeaders = corners.length <= MOST_CORNERS_WITH_LEADERS;
  if (hasLeaders) for (const { spot } of corners) board.take({ ...spot, width: 1, height: 1 });
  return corners.flatMap(({ spot, turn, lines }) => {
    const size = sizeOf(lines);
    const reach = Math.hypot(size.width, size.height) / 2 + 4;
    const box = { x: spot.x + Math.cos(turn) * reach, y: spot.y + Math.sin(turn) * reach, ...size };
    const place = board.takeIfFree(box) ?? (hasLeaders && board.takeNear(spot, size, RINGS));
    return place ? [{ ...place, leader: spot, lines, isNumber: true }] : [];
  });
}

/** The sheet of a plan with one shape, first among `items`: its corners are numbered, and its edges have their lengths. */
export function loneSheet(items, { frame, sizeOf, textOf }) {
  const [{ shape }, ...points] = items;
  const view = viewOf(items, frame);
  const board = createBoard(view);
  const options = { project: view.project, sizeOf, textOf, rings: RINGS };
  const names = placeNames(points, board, options);
  const marks = [...names, ...placeCorners(shape, board, options), ...placeLengths(shape, board, options)];
  return names.length === points.length ? { items, view, marks, guides: kindOf(shape).guides(shape) } : undefined;
}
