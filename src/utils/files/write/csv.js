import Papa from "papaparse";
import { kindOf } from "../../geo/shape.js";
import { attributeKeysOf, attributesOf, FIELDS, fieldsOf, RARE_FIELDS, withPoints } from "../fields.js";
import { guardCell } from "../spreadsheetText.js";
import { linesOf, pairsText } from "./rings.js";

// Excel reads UTF-8 only after a byte-order mark.
const BYTE_ORDER_MARK = "\ufeff";

function wellKnownText(shape) {
  if (shape.point) return `POINT (${pairsText([shape.point], " ", ",")})`;
  const lists = linesOf(shape).map((line) => `(${pairsText(line, " ", ",")})`);
  return kindOf(shape).hasArea ? `POLYGON (${lists.join(",")})` : `LINESTRING ${lists[0]}`;
}

const isPlainNumber = (text) => text.length <= 11 && String(Number(text)) === text && /^-?\d/.test(text);
const attributeCell = (text = "") => (isPlainNumber(text) ? Number(text) : guardCell(text));

function rowOf(measurement, fieldKeys, keys) {
  const fields = fieldsOf(measurement);
  const attributes = new Map(attributesOf(measurement));
  return [
    guardCell(measurement.name),
    ...fieldKeys.map((key) => fields[key]),
    guardCell(measurement.notes),
    ...keys.map((key) => attributeCell(attributes.get(key))),
    wellKnownText(measurement),
  ];
}

/** The text of a CSV file for `{ fields, data }`. All text is quoted but our own `plainWords`. */
export function spreadsheetOf(table, plainWords) {
  const quotes = (value) => typeof value === "string" && !plainWords.includes(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { quotes })}\r\n`;
}

export function writeCsv(measurements, { points } = {}) {
  const records = withPoints(measurements, points);
  const keys = attributeKeysOf(records);
  const used = new Set(measurements.flatMap((measurement) => Object.keys(fieldsOf(measurement))));
  const fieldKeys = FIELDS.filter((key) => used.has(key) || !RARE_FIELDS.includes(key));
  const columns = ["name", ...fieldKeys, "notes"];
  // The outline comes last: a long one overflows a spreadsheet's cell, and must not push the figures aside.
  const fields = [...columns, ...keys.map(guardCell), "WKT"];
  const data = records.map((record) => rowOf(record, fieldKeys, keys));
  return spreadsheetOf({ fields, data }, [...columns, "WKT"]);
}
