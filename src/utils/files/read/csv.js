// A table with its shapes as well-known text in a column named WKT, as this app, QGIS and ogr2ogr write it.
import Papa from "papaparse";
import { FileRefusal } from "../refusal.js";
import { unguardCell } from "../spreadsheetText.js";
import { partsOf } from "./geojson.js";
import { progressInText, wholeText } from "./text.js";

const HEADER = /^(?:[^\r\n]*([,;\t|]))?[ "]*wkt[ "]*(?:([,;\t|])|$)/im;
const NUMBER = String.raw`[-+.\de]+`;
const POSITION = new RegExp(String.raw`([(,])\s*(${NUMBER})\s+(${NUMBER})(?:\s+${NUMBER}){0,2}`, "gi");
const QUOTED_CELL_OR_RETURN = /(?<![^,;\t|\r\n])((?:"[^"]*")+)|\r\n?/g;

// Papa Parse takes one kind of line end for a whole table, and would join the rows that end in another.
const withUnixRowEnds = (table) => table.replace(QUOTED_CELL_OR_RETURN, (_, cell) => cell ?? "\n");

function wktParts(wkt) {
  if (wkt === "" || /empty$/i.test(wkt)) return [];
  const [, type, body = ""] = /^([a-z]+?)\s*(?:z?m?)\s*(\([^]*)$/i.exec(wkt) ?? [];
  const json = body.replace(POSITION, '$1["$2","$3"]').replaceAll("(", "[").replaceAll(")", "]");
  try {
    return partsOf({ type, coordinates: JSON.parse(json) });
  } catch {
    return [{ kind: "unreadable" }];
  }
}

export function* readCsv(bytes) {
  const text = yield* wholeText(bytes);
  // Looking for the header passes over any title above it, and tells the separator.
  const header = HEADER.exec(text.slice(0, 8192));
  if (!header) throw new FileRefusal("unknownFormat");
  const delimiter = header[1] ?? header[2] ?? ";";
  const table = withUnixRowEnds(text.slice(header.index));
  const { data, errors } = Papa.parse(table, { delimiter, newline: "\n", skipEmptyLines: "greedy" });
  if (errors.length > 0) throw new FileRefusal("damaged");

  const [columns, ...rows] = data;
  const wktColumn = columns.findIndex((column) => column.trim().toLowerCase() === "wkt");
  for (const [index, row] of rows.entries()) {
    const attributes = columns.map((column, place) => [column.trim(), unguardCell(row[place] ?? "")]);
    attributes.splice(wktColumn, 1);
    const progress = progressInText(index / rows.length);
    yield { feature: { attributes, parts: wktParts((row[wktColumn] ?? "").trim()) }, progress };
  }
}
