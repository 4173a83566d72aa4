// Reads CSV as spreadsheets save it: any common separator, a title above the header, empty rows, loose column names.
import Papa from "papaparse";
import { foldText } from "../../src/utils/text/foldText.js";
import { UserError } from "../UserError.js";
import { countsBackwards, parseDecimal, signedCell } from "./cells.js";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROWS = 50;

/**
 * A column name without its case, accents, spaces, punctuation or bracketed unit: "Latitude (°)" gives "latitude".
 * Only feet stay, which must not pass for metres.
 */
export const plainName = (name) => foldText(name).replace(/[([](?!f(ee)?t\b)[^()[\]]*[)\]]|[^\p{L}\p{N}]/gu, "");

function placeColumns(cells, columns) {
  const names = cells.map(plainName);
  return Object.entries(columns).flatMap(([key, aliases]) => {
    const name = aliases.map(plainName).find((alias) => names.includes(alias));
    return name ? [{ key, at: names.indexOf(name), isRepeated: names.indexOf(name) !== names.lastIndexOf(name) }] : [];
  });
}

// The header is the row, under whichever separator, that names most of the columns.
function findHeader(text, columns) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data.map((cells, index) => ({
      delimiter,
      index,
      cells,
      places: placeColumns(cells, columns),
    })),
  );
  return candidates.reduce((best, next) => (next.places.length > best.places.length ? next : best), { places: [] });
}

function checkHeader({ places, cells }, columns, required) {
  const missing = required.find((key) => !places.some((place) => place.key === key));
  if (missing) {
    const [name, ...others] = columns[missing];
    const hint = others.length > 0 ? ` (or ${others.slice(0, 3).join(", ")})` : "";
    throw new UserError(
      `The table has no column named "${name}"${hint}. It needs a header row that names its columns.`,
    );
  }
  const repeated = places.find((place) => place.isRepeated);
  if (repeated) throw new UserError(`The table has two columns named "${cells[repeated.at].trim()}". Remove one.`);
}

// Under "Longitude (W)", 122 and -122 both mean west, unless the column holds both signs.
function checkSigns({ places, cells }, rows) {
  for (const { at } of places.filter((place) => countsBackwards(cells[place.at]))) {
    const values = rows.map((row) => parseDecimal(row[at]));
    if (values.some((value) => value > 0) && values.some((value) => value < 0)) {
      throw new UserError(
        `The column "${cells[at].trim()}" holds both signs. Take the direction out of its name, and make west and south negative.`,
      );
    }
  }
}

/**
 * `columns` maps each key to the names that its column may have, best first; `required` lists at least one key.
 * Gives `{ row, …key: trimmed text }` for each row that is not empty, `row` being its number in a spreadsheet.
 */
export function readTable(source, columns, required) {
  // In files that are typed, a space may stand between the separator and a quoted cell.
  const text = source.replace(/\r\n?/g, "\n").replace(/([,;|\t]) +"(?=[^",;|\t\n])/g, '$1"');
  const header = findHeader(text, columns);
  checkHeader(header, columns, required);
  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) throw new UserError(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);
  checkSigns(header, data.slice(header.index + 1));

  const headerText = header.cells.join();
  const width = header.cells.length;
  return data.flatMap((cells, index) => {
    if (index <= header.index || cells.every((cell) => !cell.trim()) || cells.join() === headerText) return [];
    if (cells.slice(width).some((cell) => cell.trim())) {
      throw new UserError(
        `Row ${index + 1} has more cells than the header. Put quotation marks around cells that hold "${header.delimiter}".`,
      );
    }
    const values = header.places.map(({ key, at }) => [key, signedCell(header.cells[at], cells[at]?.trim() ?? "")]);
    return { row: index + 1, ...Object.fromEntries(values) };
  });
}
