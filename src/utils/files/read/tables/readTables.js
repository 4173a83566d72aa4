import { plainName } from "../../../tables/columns.js";
import { tableInText } from "../../../tables/rows.js";
import { FileRefusal, refuseTooMany, refuseTooManyRows } from "../../refusal.js";
import { unguardCell } from "../../spreadsheetText.js";
import { progressInText, wholeText } from "../text.js";
import { findMapHeader } from "./mapHeader.js";
import { readPlots } from "./plots.js";
import { isNote, isSumOrRule } from "./remarks.js";
import { rateShapeCell, readShapeCell } from "./shapeCells.js";

const SYSTEM_KEY = /^(epsg|epsgcode|srid|crs)$/;

function countFilledLines(text) {
  const line = /[^\s,;|][^\r\n]*/g;
  let count = 0;
  while (line.test(text)) count++;
  return count;
}

function* shapeRows({ header: { shapeAt }, names, rows }) {
  refuseTooMany(rows.length);
  for (const { cells } of rows) {
    const isRemark = isNote(cells) && cells.length !== names.length;
    if (isRemark || (isSumOrRule(cells) && rateShapeCell(cells[shapeAt]) === 0)) continue;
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
    if (!feature) {
      yield {};
      continue;
    }
    const code =
      systemKey && /^(?:epsg\D*)?(\d{4,6})$/i.exec(feature.attributes.find(([key]) => key === systemKey)?.[1]);
    const system = code ? `EPSG:${code[1]}` : feature.system;
    yield { feature: { ...feature, system }, progress: progressInText(count++ / table.rows.length) };
  }
}

export function* readCsv(bytes) {
  const text = yield* wholeText(bytes);
  refuseTooManyRows(countFilledLines(text));
  const isText = text.slice(0, 4096).split(/[\0-\x08]/).length < 5;
  const table = isText && tableInText(text, findMapHeader);
  if (table) return yield* readTable(table);
  throw new FileRefusal(isText && /\d *[,;\t| ] *-?\d/.test(text.slice(0, 4096)) ? "noColumns" : "unknownFormat");
}
