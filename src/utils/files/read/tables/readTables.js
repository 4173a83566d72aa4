import { plainName } from "../../../tables/columns.js";
import { tableInText } from "../../../tables/rows.js";
import { FileRefusal, refuseTooMany } from "../../refusal.js";
import { unguardCell } from "../../spreadsheetText.js";
import { progressInText, wholeText } from "../text.js";
import { findMapHeader } from "./mapHeader.js";
import { readPlots } from "./plots.js";
import { readShapeCell } from "./shapeCells.js";

const SYSTEM_KEY = /^(epsg|epsgcode|srid|crs)$/;

function* shapeRows({ header: { shapeAt, isNote }, names, rows }) {
  refuseTooMany(rows.length);
  for (const { cells } of rows) {
    const isOnlyText = isNote(cells) && (cells.filter(Boolean).length === 1 || cells.length > names.length);
    if (isOnlyText && (cells[shapeAt] || cells.length < names.length)) continue;
    const attributes = cells.map((cell, at) => [unguardCell(names[at] || String(at + 1)), unguardCell(cell)]);
    yield { attributes: attributes.filter((_, at) => at !== shapeAt), ...readShapeCell(cells[shapeAt]) };
  }
}

/** Yields the items of a table that `findMapHeader` found. */
export function* readTable(table) {
  const systemKey = table.names.find((name) => SYSTEM_KEY.test(plainName(name)));
  const features = "shapeAt" in table.header ? shapeRows(table) : readPlots(table);
  let count = 0;
  for (const feature of features) {
    const code =
      systemKey && /^(?:epsg\D*)?(\d{4,6})$/i.exec(feature.attributes.find(([key]) => key === systemKey)?.[1]);
    const system = code ? `EPSG:${code[1]}` : feature.system;
    yield { feature: { ...feature, system }, progress: progressInText(count++ / table.rows.length) };
  }
}

export function* readCsv(bytes) {
  const text = yield* wholeText(bytes);
  const isText = !/[\0-\x08]/.test(text.slice(0, 4096));
  const table = isText && tableInText(text, findMapHeader);
  if (table) return yield* readTable(table);
  throw new FileRefusal(isText && /\d *[,;\t| ] *-?\d/.test(text.slice(0, 4096)) ? "noColumns" : "unknownFormat");
}
