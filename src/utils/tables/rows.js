// Reads tables as spreadsheets save them: any separator, a title above the header, empty rows. Map files, camera lists
// and photo tables differ only in `findHeader(rows)`, which is given the first rows, each a list of cells. It returns
// `{ index, score, … }` for the header (index -1 where the table has none), or null.
//
// A table is `{ header, names, rows: [{ number, cells }] }`. Cells are trimmed, `number` is the row's number in a
// spreadsheet, and empty rows and repeats of the header are left out.
import Papa from "papaparse";
import { FileRefusal } from "../files/refusal.js";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROWS = 100;
// As many as a spreadsheet has.
const MAX_COLUMNS = 16_384;
// In files that are typed, a space may stand between the separator and a quoted cell.
const QUOTED_CELL_OR_RETURN = /(?<![^,;\t|\r\n]) *((?:"[^"]*"){1,9999})|\r\n?/g;

// Papa Parse takes one kind of line end for a whole table, and would join the rows that end in another.
const withUnixRowEnds = (text) => text.replace(QUOTED_CELL_OR_RETURN, (_, cell) => cell ?? "\n");
const trimmed = (cells) => cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());

function toTable(grid, header, separator) {
  const names = trimmed(grid[header.index] ?? []);
  const headerText = names.join();
  const rows = [];
  for (let index = header.index + 1; index < grid.length; index++) {
    const cells = trimmed(grid[index]);
    if (!cells.some(Boolean) || (cells[0] === names[0] && cells.join() === headerText)) continue;
    const isOverlong = separator && header.index >= 0 && cells.slice(names.length).some(Boolean);
    // A note under the table may hold the separator too, but it has no cell where the figures are.
    if (isOverlong && !header.isNote?.(cells)) throw new FileRefusal("extraCells", { row: index + 1, separator });
    rows.push({ number: index + 1, cells });
  }
  return { header, names, rows };
}

/** The table in a sheet's cells, or null. */
export function tableInGrid(grid, findHeader) {
  const header = findHeader(grid.slice(0, HEADER_SEARCH_ROWS).map(trimmed));
  return header && toTable(grid, header);
}

function bestHeader(text, separators, findHeader) {
  const candidates = separators.map((separator) => {
    const { data } = Papa.parse(text, { delimiter: separator, newline: "\n", preview: HEADER_SEARCH_ROWS });
    return { text, separator, header: findHeader(data.map(trimmed)) };
  });
  return candidates.filter(({ header }) => header).sort((a, b) => b.header.score - a.header.score)[0];
}

// Survey instruments line their columns up with spaces.
const spacedOut = (text) => text.replace(/^ +/gm, "").replace(/ {2,}/g, " ");

/** The table in a text, under the separator that gives the best header, or null. */
export function tableInText(source, findHeader) {
  const unix = withUnixRowEnds(source);
  const best = bestHeader(unix, SEPARATORS, findHeader) ?? bestHeader(spacedOut(unix), [" "], findHeader);
  if (!best) return null;
  const { data, errors } = Papa.parse(best.text, { delimiter: best.separator, newline: "\n" });
  if (errors.length > 0) throw new FileRefusal("openQuote", { row: errors[0].row + 1 });
  return toTable(data, best.header, best.separator);
}
