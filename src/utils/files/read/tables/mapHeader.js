// Where a table keeps its shapes: whole in one column, or a corner a row.
import { parseAmount } from "../../../tables/cells.js";
import { foldText } from "../../../text/foldText.js";
import { findAxes, findPositionColumn } from "./axes.js";
import { isNote } from "./remarks.js";
import { rateShapeCell } from "./shapeCells.js";

const filledCount = (cells) => cells.filter(Boolean).length;

function shapeHeader(rows) {
  const ratings = [];
  for (const cells of rows)
    cells.forEach((cell, at) => (ratings[at] = Math.max(ratings[at] ?? 0, rateShapeCell(cell))));
  const best = ratings.reduce((most, rating) => Math.max(most, rating), 0);
  if (best === 0) return null;
  const shapeAt = ratings.indexOf(best);
  const firstShape = rows.findIndex((cells) => rateShapeCell(cells[shapeAt]) > 0);
  // A title fills fewer cells than the header does, or in a table of one column stands above it.
  const widths = rows.slice(0, firstShape).map((cells) => (cells[shapeAt] ? filledCount(cells) : 0));
  const width = Math.max(1, ...widths);
  const index = width > 1 ? widths.indexOf(width) : widths.lastIndexOf(width);
  const isWhole = rows.every((cells, at) => at <= index || rateShapeCell(cells[shapeAt]) !== 1);
  return { index, shapeAt, isNote, score: 1000 * best + (isWhole ? 500 : 0) + width };
}

const MAX_TWIN_COLUMNS = 255;
const X_LETTER = /[xх]/g;
const OTHER_PAIR = /min|max|cent|sigma|delta|std|err|acc|offset|^d.$/;

/** Offices add any word to X and Y, as in "X_L93" or "Współrzędna X". Two names that differ only there are axes. */
function twinHeader(cells, index, rows) {
  const names = cells.slice(0, MAX_TWIN_COLUMNS).map((cell) => foldText(cell.slice(0, 80)));
  const asY = (name) => name.replace(X_LETTER, (letter) => (letter === "x" ? "y" : "у"));
  const twinOf = (name) => (asY(name) === name || OTHER_PAIR.test(name) ? -1 : names.indexOf(asY(name)));
  const holdsNumbers = (at) => rows.slice(index + 1).some((row) => parseAmount(row[at] ?? "") > -Infinity);
  const xAt = names.findIndex((name, at) => twinOf(name) >= 0 && holdsNumbers(at));
  if (xAt < 0) return null;
  return { index, isNote, score: 500 + filledCount(cells), xAt, yAt: twinOf(names[xAt]), hasPlainAxes: true };
}

function cornerHeader(cells, index, rows) {
  const axes = findAxes(cells);
  const header = { index, isNote, score: 1600 + filledCount(cells) };
  if (axes) return { ...header, ...axes };
  const at = findPositionColumn(cells);
  const holdsPairs =
    at >= 0 && rows.slice(index + 1).some((row) => /\d[.,°].*[\s,;].*\d[.,°]/.test(row[at]?.slice(0, 120)));
  return holdsPairs ? { ...header, score: filledCount(cells), xAt: at, yAt: at, isDegrees: true } : null;
}

/** For rows.js: a header with `shapeAt`, or with `xAt` and `yAt`, which are the same where one cell holds both. */
export function findMapHeader(rows) {
  const headers = [shapeHeader(rows), ...rows.map(cornerHeader), ...rows.map(twinHeader)].filter(Boolean);
  return headers.sort((a, b) => b.score - a.score)[0] ?? null;
}
