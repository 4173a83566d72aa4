// Numbers and positions, as spreadsheets and people write them in cells.
import { parseCoordinates } from "../geo/position/parseCoordinates.js";
import { isOnEarth } from "../geo/point.js";

// Spreadsheets may write -1.5 as (1.5) or as 1.5-.
const ACCOUNTING_MINUS = /^\(([\d.]+)\)$|^([\d.]+)-$/;

/** The number in a cell, with a decimal point or comma and no thousands mark. Anything else, even nothing, is NaN. */
export function parseDecimal(cell) {
  const text = String(cell)
    .normalize("NFKC")
    .trim()
    .replace(/^'|\s*°$/g, "")
    .replace("−", "-")
    .replace(",", ".")
    .replace(ACCOUNTING_MINUS, "-$1$2");
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

const GROUPED = /^-?[1-9]\d{0,2}(?:([.,])\d{2,3}(?:\1\d{2,3})*)(?!\1)([.,]\d*)?$/;
const withoutGaps = (cell) => cell.trim().replace(/(?<=\d)[\s'’](?=\d{3})/g, "");

/** Whether a number may be read in two ways, as "1,234" may. */
export const isAmbiguous = (cell) => /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(cell);

/** As `parseDecimal`, with any thousands marks. `isGrouped` says that the mark in an ambiguous number is one. */
export function parseAmount(cell, isGrouped) {
  const text = withoutGaps(cell);
  const plain = isGrouped && isAmbiguous(text) ? NaN : parseDecimal(text);
  const mark = Number.isNaN(plain) && GROUPED.exec(text)?.[1];
  return mark ? parseDecimal(text.replaceAll(mark, "")) : plain;
}

/** Whether a column's name says that it counts degrees west or south, as "Longitude (°W)" does. */
export const countsBackwards = (name) => /[([][^/\p{L}]*(deg\w*\W+)?(w|west|s|south)\W*[)\]]/iu.test(name);

/** A cell of the column `name`, with the minus sign that the name may stand for. */
export const signedCell = (name, cell) =>
  countsBackwards(name) && parseDecimal(cell) > 0 ? `-${parseDecimal(cell)}` : cell;

/** The point in the cells `lat` and `lng`, or else in the one cell `position`, in any notation. Null if there is none. */
export function parsePosition({ lat = "", lng = "", position = "" }) {
  const point = { lat: parseDecimal(lat), lng: parseDecimal(lng) };
  if (Number.isNaN(point.lat + point.lng)) return parseCoordinates(position || `${lat}; ${lng}`);
  return isOnEarth(point) ? point : null;
}
