// Parts a list of corners ({ number, position, label }) into outlines. `number` is a corner's row.
import { findShapeProblems } from "../../../geo/faults/shapeProblems.js";
import { FileRefusal } from "../../refusal.js";

const MIN_CORNERS = 3;
// Far enough for a step between two plots, in longest edges of either.
const APART = 2;

const placed = (corners) => corners.filter(({ position }) => position.length > 0);
const gapBetween = (a, b) => Math.hypot(a.position[0] - b.position[0], a.position[1] - b.position[1]);
const longestEdge = (corners) =>
  corners.reduce((most, one, at) => Math.max(most, gapBetween(one, corners.at(at - 1))), 0);

/** Whatever their unit, the corners cross as a small copy of them on the equator does. */
function crosses(corners) {
  const [x0, y0] = corners[0].position;
  const scale = 0.01 / (longestEdge(corners) || 1) / Math.sqrt(corners.length);
  const points = corners.map(({ position: [x, y] }) => ({ lng: (x - x0) * scale, lat: (y - y0) * scale }));
  return findShapeProblems({ kind: "area", points }).problems.length > 0;
}

/** Cuts before each corner for which `startsAnew(corner, run)` holds. */
function cut(corners, startsAnew) {
  const runs = [];
  for (const corner of corners) {
    if (runs.length === 0 || startsAnew(corner, runs.at(-1))) runs.push([]);
    runs.at(-1).push(corner);
  }
  return runs;
}

const areOutlines = (runs) => runs.length > 1 && runs.every((run) => placed(run).length >= MIN_CORNERS);
const isBack = (run) =>
  run.length > MIN_CORNERS && gapBetween(run[0], run.at(-1)) === 0 && gapBetween(run[0], run.at(-2)) > 0;
const restarts = (corner, run) =>
  Boolean(corner.label) && corner.label === run[0].label && gapBetween(corner, run[0]) > 0;

function areApart([a, b]) {
  const taken = new Set(a.map(({ position }) => position.join()));
  const isFar = gapBetween(a.at(-1), b[0]) > APART * Math.max(longestEdge(a), longestEdge(b));
  return isFar || b.slice(0, -1).some(({ position }) => taken.has(position.join())) || crosses([...a, ...b]);
}

/** Whether each of `groups` is an outline that cannot go on from the one before. */
export const arePlotsApart = (groups) =>
  areOutlines(groups) && groups.slice(1).every((group, at) => areApart([placed(groups[at]), placed(group)]));

/** An empty row or a heading may stand between two plots, or just anywhere. */
function cutAtGaps(corners, isNamed) {
  const blocks = cut(corners, (corner, run) => corner.number > run.at(-1).number + 1);
  if (!areOutlines(blocks)) return [corners];
  const sound = blocks.map(placed);
  const isApart = (at) =>
    Boolean(blocks[at][0].heading && blocks[0][0].heading) || areApart(sound.slice(at - 1, at + 1));
  const starts = new Set(blocks.filter((_, at) => at > 0 && isApart(at)).map(([first]) => first));
  const doubtful = !isNamed && blocks.slice(1).find(([first]) => !starts.has(first) && !first.label);
  if (doubtful) throw new FileRefusal("plotsUnclear", { row: doubtful[0].number });
  return cut(corners, (corner) => starts.has(corner));
}

/** A sheet that was sorted by another column gets its order back from the corners' numbers. */
function inOrder(corners) {
  const numbers = corners.map(({ label }) => Number(/\d+$/.exec(label ?? "")?.[0]));
  if (numbers.some(Number.isNaN) || placed(corners).length <= MIN_CORNERS || !crosses(placed(corners))) return corners;
  const sorted = [...corners.keys()].sort((a, b) => numbers[a] - numbers[b]).map((at) => corners[at]);
  return crosses(placed(sorted)) ? corners : sorted;
}

/** An outline ends where it returns to its first corner, or where the numbering starts again. */
export function toOutlines(corners, isNamed) {
  const runs = cut(
    corners,
    (corner, run) => (isBack(run) && gapBetween(corner, run[0]) !== 0) || restarts(corner, run),
  );
  return (areOutlines(runs) ? runs : cutAtGaps(corners, isNamed)).map(inOrder);
}
