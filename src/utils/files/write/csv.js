import Papa from "papaparse";
import { kindOf } from "../../geo/shape.js";
import { FIELDS, fieldsOf } from "../fields.js";
import { guardCell } from "../spreadsheetText.js";
import { linesOf, pairsText } from "./rings.js";

// The outline comes last: a long one overflows a spreadsheet's cell, and must not push the figures aside.
const COLUMNS = ["name", ...FIELDS, "notes", "WKT"];
// Excel reads UTF-8 only after a byte-order mark.
const BYTE_ORDER_MARK = "\ufeff";

function wellKnownText(shape) {
  const lists = linesOf(shape).map((line) => `(${pairsText(line, " ", ",")})`);
  return kindOf(shape).hasArea ? `POLYGON (${lists.join(",")})` : `LINESTRING ${lists[0]}`;
}

const rowOf = (measurement) => ({
  name: guardCell(measurement.name),
  ...fieldsOf(measurement),
  notes: guardCell(measurement.notes),
  WKT: wellKnownText(measurement),
});

export function writeCsv(measurements) {
  const quotes = (value) => typeof value === "string" && !COLUMNS.includes(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse(measurements.map(rowOf), { columns: COLUMNS, quotes })}\r\n`;
}
