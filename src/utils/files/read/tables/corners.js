import { isAmbiguous, parseAmount, parseDecimal, parsePosition, signedCell } from "../../../tables/cells.js";
import { checkColumn } from "../../../tables/columns.js";
import { FileRefusal } from "../../refusal.js";
import { UNNAMED_GRID } from "../shapes/placing.js";
import { isBlank } from "../shapes/positions.js";

const SUM_ROW =
  /^(grand |sub)?(totale?|totaal|sum|summe|somme|suma|gesamt|razem|toplam|итого|всего|разом|合計|합계|average|mean)\W*$/i;
// No plot is this many degrees wide, so such figures are a site's own metres.
const MAX_PLOT_DEGREES = 2;

const hasDigit = (cell = "") => /\p{Nd}/u.test(cell);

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
 * The rows of a table of corners, each with its `position`. That is [] for a corner whose cells are blank. Titles, units,
 * sums and notes are left out, and a corner that cannot be read refuses the table.
 */
export function readCorners(table) {
  const { header, names, rows } = table;
  const columns = [header.xAt, header.yAt];
  for (const at of columns) checkColumn(table, at);
  const readPosition = positionReader(table);
  const corners = [];
  let heading;
  for (const { number, cells } of rows) {
    const filled = cells.filter(Boolean);
    if (SUM_ROW.test(filled[0])) continue;
    const position = readPosition(cells);
    const isText = filled.length === 1 && /\p{L}{2}/u.test(filled[0]) && !(position && header.xAt === header.yAt);
    const hasFigures = columns.some((at) => hasDigit(cells[at]));
    if (isText) heading = filled[0];
    else if (position || (!hasFigures && columns.every((at) => isBlank(cells[at]) || cells[at] === "-"))) {
      corners.push({ number, cells, position: position ?? [], heading });
      heading = undefined;
    } else if (
      hasFigures
        ? !header.isNote(cells) || filled.some((cell) => !/\p{L}{3}/u.test(cell))
        : corners.length > 0 && cells.some(hasDigit)
    ) {
      const at = columns.find((one) => Number.isNaN(parseDecimal(cells[one]))) ?? header.yAt;
      throw new FileRefusal("badCell", { row: number, column: names[at], value: (cells[at] ?? "").slice(0, 40) });
    }
  }
  return corners;
}

/** What a table of corners says of its system, where it has no column for that. */
export function systemOfCorners({ header, names }, positions) {
  if (header.isDegrees) return undefined;
  const isWide = positions.some((one, index) => Math.abs(one[0] - positions[index - 1]?.[0]) > MAX_PLOT_DEGREES);
  const isInMeters = /[\s_([](m|ft)[)\]]?$/i.test(names[header.xAt]);
  return header.isGrid || isWide || isInMeters ? UNNAMED_GRID : undefined;
}
