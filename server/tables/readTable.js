import { FileRefusal } from "../../src/utils/files/refusal.js";
import { signedCell } from "../../src/utils/tables/cells.js";
import { checkColumn, plainName } from "../../src/utils/tables/columns.js";
import { tableInText } from "../../src/utils/tables/rows.js";
import { UserError } from "../UserError.js";

/** The wording of what the table reader refuses. */
export const TABLE_REFUSALS = {
  openQuote: ({ row }) => `Row ${row} has a quotation mark that is not closed.`,
  extraCells: ({ row, separator }) =>
    `Row ${row} has more cells than the header. Put quotation marks around cells that hold "${separator}".`,
  repeatedColumn: ({ column }) => `The table has two columns named "${column}". Remove one.`,
  mixedSigns: ({ column }) =>
    `The column "${column}" holds both signs. Take the direction out of its name, and make west and south negative.`,
};

function placeColumns(cells, columns) {
  const names = cells.map(plainName);
  return Object.entries(columns).flatMap(([key, aliases]) => {
    const name = aliases.map(plainName).find((alias) => names.includes(alias));
    return name ? [{ key, at: names.indexOf(name) }] : [];
  });
}

/** The header is the row that names most of the columns. */
function findHeader(rows, columns) {
  const headers = rows.map((cells, index) => ({ index, places: placeColumns(cells, columns) }));
  const [best] = headers.sort((a, b) => b.places.length - a.places.length);
  return best?.places.length > 0 ? { ...best, score: best.places.length } : null;
}

function readRows(text, columns, required) {
  const table = tableInText(text, (rows) => findHeader(rows, columns));
  const places = table?.header.places ?? [];
  const missing = required.find((key) => !places.some((place) => place.key === key));
  if (missing) {
    const [name, ...others] = columns[missing];
    const hint = others.length > 0 ? ` (or ${others.slice(0, 3).join(", ")})` : "";
    throw new UserError(
      `The table has no column named "${name}"${hint}. It needs a header row that names its columns.`,
    );
  }
  for (const { at } of places) checkColumn(table, at);
  return table.rows.map(({ number, cells }) => ({
    row: number,
    ...Object.fromEntries(places.map(({ key, at }) => [key, signedCell(table.names[at], cells[at] ?? "")])),
  }));
}

/**
 * `columns` maps each key to the names that its column may have, best first; `required` lists at least one key.
 * Gives `{ row, …key: trimmed text }` for each row that is not empty, `row` being its number in a spreadsheet.
 */
export function readTable(text, columns, required) {
  try {
    return readRows(text, columns, required);
  } catch (error) {
    throw error instanceof FileRefusal ? new UserError(TABLE_REFUSALS[error.reason](error.details)) : error;
  }
}
