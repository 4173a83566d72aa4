import { kindOf } from "../geo/shape.js";
import { createBoard } from "../labels/board.js";
import { placeLengths } from "../labels/edgeMarks.js";
import { placeNames } from "../labels/nameMarks.js";
import { textSize } from "../labels/textSize.js";
import { shortName } from "../measurements/names.js";

const NUMBER_RINGS = 9;

/**
 * What is written on a picture (see labels/nameMarks.js): the lengths of one shape, or the name or number of each of
 * several, and of the `points`. `isWhole` says that none had to go without. `avoid` lists boxes to keep clear of.
 */
export function pictureMarks({ shapes, points }, viewport, { textOf, avoid, scale }) {
  const board = createBoard(viewport);
  avoid.forEach(board.take);
  const options = { project: viewport.project, sizeOf: (lines) => textSize(lines, scale), textOf, rings: NUMBER_RINGS };
  const wordingsOf = (shape) => (kindOf(shape).hasArea ? [[shortName(shape.name)]] : []);
  const items = [
    ...(shapes.length > 1 ? shapes : []).map((shape, at) => ({
      shape,
      number: `${at + 1}`,
      wordings: wordingsOf(shape),
    })),
    ...points.map((point, at) => ({ point, number: `P${at + 1}`, wordings: [[shortName(point.name)]] })),
  ];
  const lengths = shapes.length === 1 ? placeLengths(shapes[0], board, options) : [];
  const names = placeNames(items, board, options);
  return { marks: [...lengths, ...names], isWhole: names.length === items.length };
}
