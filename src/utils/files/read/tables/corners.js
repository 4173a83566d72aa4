import { isAmbiguous, parseAmount, parseDecimal, parsePosition, signedCell } from "../../../tables/cells.js";
import { checkColumn } from "../../../tables/columns.js";
import { FileRefusal } from "../../refusal.js";
import { UNNAMED_GRID } from "../shapes/placing.js";
import { isNote, isSumOrRule } from "./remarks.js";

// No plot is this many degrees wide, so such figures are a site's own metres.
const MAX_PLOT_DEGREES = 2;
const ROWS_PER_STEP = 100;

const hasDigit = (cell = "") => /\p{Nd}/u.test(cell);

const isRemark = (cells, columns) => isNote(cells) && columns.some((at) => !cells[at] || /\p{L}{3}/u.test(cells[at]));

/** Whether "1,234" has a thousands mark: it has where the other cells use the other mark for their decimals. */
function hasGroupedNumbers(cells, isGrid) {
  const mark = cells.find(isAmbiguous)?.replace(/[-\d]/g, "");
  const telling = mark && cells.find((cell) => !isAmbiguous(cell) && /[.,]/.test(cell));
  if (!telling) return Boolean(isGrid);
  const marks = telling.match(/[.,]/g);
  return marks.at(-1) !== mark || marks.at(-2) === mark;
}

function positionReader({ header: { xAt, yAt, isDegrees, isGrid }, names, rows }) {
  const isGrouped =
    !isDegrees &&
    hasGroupedNumbers(
      rows.flatMap(({ cells }) => [cells[xAt] ?? "", cells[yAt] ?? ""]),
      isGrid,
    );
  const toNumber = (cell) =>
    isDegrees ? parseDecimal(cell) : parseAmount(cell.replace(/\s*(m|ft) ?[EN]?$/, ""), isGrouped);
  return (cells) => {
    const [lng, lat] = [xAt, yAt].map((at) => signedCell(names[at], cells[at] ?? ""));
    const position = [toNumber(lng), toNumber(lat)];
    if (xAt !== yAt && Number.isFinite(position[0] + position[1])) return position;
    const point = parsePosition(xAt === yAt ? { position: lat } : { lat, lng });
    return point && [point.lng, point.lat];
  };
}

/**
 * Returns the rows of a table of corners, each with its `position`. That is [] for a corner with no figures. Titles,
 * units, sums and notes are left out, and a corner that cannot be read refuses the table. Yields where it may pause.
 */
export function* readCorners(table) {
  const { header, names, rows } = table;
  const columns = [header.xAt, header.yAt];
  for (const at of columns) checkColumn(table, at);
  const readPosition = positionReader(table);
  const corners = [];
  let heading;
  for (const [index, { number, cells }] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield;
    if (isSumOrRule(cells)) continue;
    const position = readPosition(cells);
    const hasFigures = columns.some((at) => hasDigit(cells[at]));
    const isNumbered = cells.some((cell) => /^\p{L}?\d+$/u.test(cell));
    if (position || (!hasFigures && isNumbered)) {
      corners.push({ number, cells, position: position ?? [], heading });
      heading = undefined;
    } else if (hasFigures && !isRemark(cells, columns)) {
      const at = columns.find((one) => Number.isNaN(parseDecimal(cells[one]))) ?? header.yAt;
      throw new FileRefusal("badCell", { row: number, column: names[at], value: (cells[at] ?? "").slice(0, 40) });
    } else if (cells.filter(Boolean).length === 1) heading = cells.find(Boolean);
  }
  return corners;
}

/** What a table of corners says of its system, where it has no column for that. */
export function systemOfCorners({ header, names }, positions) {
  if (header.isDegrees) return undefined;
  const sound = positions.filter(([x, y]) => x || y);
  const isWide = sound.some(([x]) => Math.abs(x - sound[0][0]) > MAX_PLOT_DEGREES);
  const isInMeters = /[\s_([](m|ft)[)\]]?$/i.test(names[header.xAt]);
  return header.isGrid || isWide || isInMeters ? UNNAMED_GRID : undefined;
}
