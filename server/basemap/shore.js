// The world's coast is a kilometre or so off, which would put whole towns in the sea. An extract has the true one, but
// only as lines with the land on their left, cut off at its edge. So each grid cell on the coast is redrawn as sea
// with the land on top, and the cells around those are filled in. A fault in the lines then spoils only its own cell.
import { isClosed, joinLines, signedArea } from "../regions/geometry.js";

const CELLS_PER_DEGREE = 40;
// Half of OpenStreetMap's unit, so that no node lies on the edge of a cell.
const OFFSET = 5e-8;
const ON_RIM = 1e-9;
const MIN_ZOOM = 10;
// Anticlockwise from the south-west. A way round a cell's rim is measured from 0 to 4, by these corners.
const CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

const toGrid = (position) => position.map((degrees) => (degrees - OFFSET) * CELLS_PER_DEGREE);
const toDegrees = (position) => position.map((cells) => cells / CELLS_PER_DEGREE + OFFSET);
const cornerOf = ([x, y], index) => [x + CORNERS[index % 4][0], y + CORNERS[index % 4][1]];
const squareOf = (cell) => [0, 1, 2, 3, 4].map((index) => cornerOf(cell, index));

/** Cuts a line at the grid, into `{ cell, line }` pieces. */
function cutAtGrid(line) {
  const cell = line[0].map(Math.floor);
  const pieces = [{ cell: [...cell], line: [line[0]] }];
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const stepOn = (axis) => Math.sign(Math.floor(to[axis]) - cell[axis]);
    const shareOn = (axis) =>
      stepOn(axis) ? (cell[axis] + Math.max(0, stepOn(axis)) - from[axis]) / (to[axis] - from[axis]) : Infinity;
    while (stepOn(0) || stepOn(1)) {
      const axis = shareOn(0) < shareOn(1) ? 0 : 1;
      const crossing = from.map((start, along) => start + shareOn(axis) * (to[along] - start));
      pieces.at(-1).line.push(crossing);
      cell[axis] += stepOn(axis);
      pieces.push({ cell: [...cell], line: [crossing] });
    }
    pieces.at(-1).line.push(to);
  }
  if (isClosed(line) && pieces.length > 1) pieces[0].line = [...pieces.pop().line, ...pieces[0].line];
  return pieces;
}

/** The nearest point of a cell's rim, which for the end of a piece is that end unless the extract cut it off. */
function onRim([left, bottom], position) {
  const [x, y] = [position[0] - left, position[1] - bottom];
  const sides = [
    { gap: y, at: x, position: [position[0], bottom] },
    { gap: 1 - x, at: 1 + y, position: [left + 1, position[1]] },
    { gap: 1 - y, at: 3 - x, position: [position[0], bottom + 1] },
    { gap: x, at: 4 - y, position: [left, position[1]] },
  ];
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

/** The land in one cell: from the end of each piece, the rim leads anticlockwise to the start of the next. */
function landIn(cell, lines) {
  const rings = lines.filter((line) => isClosed(line) && signedArea(line) > 0);
  const landCorners = new Set();
  const pieces = lines
    .filter((line) => !isClosed(line))
    .map((line) => ({ line, start: onRim(cell, line[0]), end: onRim(cell, line.at(-1)) }));
  const unused = new Set(pieces);
  for (let piece of unused) {
    const ring = [];
    while (unused.delete(piece)) {
      const { start, line, end } = piece;
      const gapTo = (next) => (next.start.at - end.at + 4) % 4;
      for (const position of [start.position, ...line, end.position]) ring.push(position);
      piece = pieces.reduce((nearest, next) => (gapTo(next) < gapTo(nearest) ? next : nearest));
      for (let corner = Math.ceil(end.at); corner < end.at + gapTo(piece); corner++) {
        ring.push(cornerOf(cell, corner));
        landCorners.add(corner % 4);
      }
    }
    rings.push([...ring, ring[0]]);
  }
  return { rings, landCorners, isCutOff: pieces.some(({ start, end }) => start.gap + end.gap > ON_RIM) };
}

function polygon(cell, kind, ring, index) {
  const lines = [ring.map(toDegrees)];
  return {
    key: `shore ${cell} ${kind}.${index}`,
    layer: "shore",
    type: "Polygon",
    properties: { kind },
    lines,
    minZoom: MIN_ZOOM,
  };
}

export function* shoreFeatures(coastlines) {
  const coastCells = new Map();
  for (const chain of joinLines(coastlines, { keepsDirection: true })) {
    for (const { cell, line } of cutAtGrid(chain.map(toGrid))) {
      if (!coastCells.has(`${cell}`)) coastCells.set(`${cell}`, { cell, lines: [] });
      coastCells.get(`${cell}`).lines.push(line);
    }
  }

  // A cell with no coast is all land or all sea, like the corners that it shares with cells that have one.
  // Beside a cut-off end the coast runs on unseen, so NaN spoils the vote there and the world's coast stays.
  const neighbours = new Map();
  for (const { cell, lines } of coastCells.values()) {
    const { rings, landCorners, isCutOff } = landIn(cell, lines);
    yield polygon(cell, "sea", squareOf(cell), 0);
    yield* rings.map((ring, index) => polygon(cell, "land", ring, index));
    for (const corner of CORNERS.keys()) {
      const [x, y] = cornerOf(cell, corner);
      for (const other of CORNERS.map(([dx, dy]) => [x - dx, y - dy]).filter((near) => !coastCells.has(`${near}`))) {
        const votes = (neighbours.get(`${other}`)?.votes ?? 0) + (isCutOff ? NaN : landCorners.has(corner) ? 1 : -1);
        neighbours.set(`${other}`, { cell: other, votes });
      }
    }
  }
  for (const { cell, votes } of neighbours.values()) {
    if (Math.abs(votes) > 0) yield polygon(cell, votes > 0 ? "land" : "sea", squareOf(cell), "whole");
  }
}
