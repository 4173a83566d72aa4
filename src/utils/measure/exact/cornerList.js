// Reads a pasted list of corners: one position a line, perhaps numbered or named, or all in one line.
import isEqual from "fast-deep-equal";
import { findAxes } from "../../files/read/tables/axes.js";
import { readPosition } from "../../geo/position/readPosition.js";
import { tidy } from "../../geo/position/tidy.js";

export const MAX_PASTED_CORNERS = 2000;
const LONGEST_TEXT = 400_000;

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const PAIR = new RegExp(String.raw`(${DECIMAL})[,\s]+(${DECIMAL})`, "g");
const COORDINATE = /(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)(?:(?: *, *| +)-?\d+(?:\.\d+)?(?= ?[\])]))?/g;
const NUMBERED = /^#?(\d{1,4})(?:[.)-]? |[,;:)] ?)/;
const LETTERED = /^([a-z])(?:[.)]? |[,;:)] ?)/;
// A lone letter needs a mark after it, or it could be a hemisphere.
const NAMED =
  /^(?:[*•-] |[ns][ew] (?=-?\d+\.\d)|[^\d:;,]*\b(?:corner|point|peg|post|pin|stake) (?=-?\d+[.°]\d)|[^\d:;,]{2,30}? ?#?\d{1,4}[a-z]?(?:[.)]? |[,;:] ?)|[a-z]-?\d{1,4}(?:[.)]? |[,;:] ?)|[^:;,]{1,30}[:;,)] ?)/;
const REMARK = /[,; ]+[^\d\s,;°'"]{3}[^°]*$/;

const CELL_GAPS = [";", ",", "|"];
const LINK_START = /\s+(?=https?:\/\/|geo:)/;

/** The columns that a header names, with the `gap` between its cells and their `count`. Else null. */
function columnsOf(header) {
  for (const gap of CELL_GAPS) {
    const cells = header.split(gap);
    const axes = findAxes(cells);
    if (axes) return { ...axes, gap, count: cells.length };
  }
  // Among loose words, "east" and "north" are more likely a field's name.
  const axes = findAxes(header.split(/[^\p{L}\p{M}]+/u));
  return axes && (axes.isDegrees || axes.isGrid || axes.hasPlainAxes) ? axes : null;
}

/** A row's two coordinates, in the header's order, unless its cells do not match or hold hemispheres of their own. */
function coordinatesIn(text, { gap, count, xAt, yAt }) {
  const cells = gap ? text.split(gap).map((cell) => cell.trim()) : [];
  const places = xAt < yAt ? [xAt, yAt] : [yAt, xAt];
  const hasHemispheres = [1, -1].some((side) => places.every((at) => /^\p{L}+$/u.test(cells[at + side] ?? "")));
  return cells.length === count && !hasHemispheres ? places.map((at) => cells[at]).join("; ") : null;
}

/** WKT, GeoJSON and KML put the longitude first. Gives one text for each corner, or null for any other list. */
function geometryTexts(text) {
  const [, ...kmlRings] = /^(?:-?[\d.]+,-?[\d.]+,0(?: |$)){2,}$/.test(text) ? ["", text] : text.split("<coordinates>");
  if (kmlRings.length > 1) return [text];
  if (!kmlRings[0] && !/^(?:srid=4326; ?)?(?:polygon|linestring)\b|"coordinates"|^\[ ?\[ ?\[/.test(text)) return null;
  const body =
    kmlRings[0]?.replace(/<.*/, "").replace(/(,[-\d.]+),[-\d.]+(?= |$)/g, "$1;") ??
    text.replace(/^.*"coordinates"|^srid=4326/, "").replace(/\} ?[,}].*/, "");
  // A second ring would be taken for more corners of the first.
  if (/\) ?, ?\(|\] ?\] ?, ?\[/.test(body)) return [text];
  return [...body.matchAll(COORDINATE)].map(([, lng, lat]) => `point(${lng} ${lat})`);
}

function splitLine(line) {
  const pairs = line.match(PAIR) ?? [];
  const isOnlyPairs = pairs.length > 1 && !/[\da-z°]/.test(line.replace(PAIR, ""));
  return isOnlyPairs ? pairs : line.split(/[;|]/).map((part) => part.trim());
}

const unquoted = (row) => row.replace(/(^|[,;\t])"([^"]*)"(?=$|[,;\t])/g, (_all, gap, cell) => `${gap && "; "}${cell}`);

/** A title or a total, such as "Field 7, 12.5 ha", with nothing in it that could be a position. */
const isAreaNote = (text) =>
  /\d ?(?:ha|hectares?|ac|acres?|m2|га)(?!\p{L})/u.test(text) && !/\d[.,]\d.*\d[.,]\d|\d{4}\D+\d{4}|[°+/]/.test(text);

function rowPerLink(row) {
  const links = row.text.split(LINK_START).filter((part) => /^(?:https?|geo):/.test(part));
  return links.length > 1 ? links.map((link) => ({ ...row, text: link.replace(/[,;]$/, "") })) : row;
}

function rowsOf(text, language) {
  const geometry = geometryTexts(tidy(text));
  if (geometry) return geometry.map((own) => ({ text: own, line: 1 }));
  // Links keep their letter case, and a tab parts cells as a semicolon does.
  const rows = text
    .split(/\r\n|[\n\r]/)
    .map((own, index) => ({
      text: /:\/\//.test(own) ? own.trim() : tidy(unquoted(own.trim()).replace(/\t+/g, "; ")),
      line: index + 1,
    }))
    .flatMap(rowPerLink)
    .filter((row) => /[^\s,;]/.test(row.text) && !isAreaNote(row.text));
  if (rows.length !== 1 || readPosition(rows[0].text, language).point) return rows;
  return splitLine(rows[0].text).flatMap((own) => (own ? { ...rows[0], text: own } : []));
}

const TWO_NUMBERS = /^([-+]?[\d.]+(?:,\d+(?=[°; ]))?)°?[,; ]+([-+]?[\d.]+(?:,\d+(?=$|[°; ]))?)°?(?:[,; ]+-?[\d.]+)?$/;

/** Labels bare numbers as longitude and latitude. Hemispheres, grids and links have an order of their own. */
const asLngFirst = (text) => (/\p{L}/u.test(text) ? text : `lon lat ${text.replace(TWO_NUMBERS, "$1; $2")}`);

/** Tries the row as it is, and then without what may be its name and a remark. */
function readRow(text, language, isLngFirst) {
  const unnamed = text.replace(NUMBERED.test(text) ? NUMBERED : NAMED, "");
  for (const own of new Set([text, unnamed, text.replace(REMARK, ""), unnamed.replace(REMARK, "")])) {
    const reading = readPosition(isLngFirst ? asLngFirst(own) : own, language);
    if (reading.problem !== "unreadable") return reading;
  }
  return { problem: "unreadable" };
}

/** The pattern of the numbers or letters that count the rows, if they have any. The last row may repeat the first. */
function counterOf(rows) {
  const counted = rows.slice(0, Math.max(2, rows.length - 1));
  const counts = (pattern, radix) => {
    const numbers = counted.map((row) => parseInt(pattern.exec(row.text)?.[1], radix));
    return numbers.length > 1 && numbers.every((own, index) => own === numbers[0] + index);
  };
  return counts(NUMBERED, 10) ? NUMBERED : counts(LETTERED, 36) && LETTERED;
}

/** Gives { points }, or a `problem`: "tooMany", or one of `readPosition` with the `line` that has it. */
export function readCornerList(text, language) {
  const all = text.length > LONGEST_TEXT ? null : rowsOf(text, language);
  if (!all || all.length > MAX_PASTED_CORNERS + 1) return { problem: "tooMany" };
  // A title and a header have no position in them, and at most a plot's number or a datum's.
  const first = all.findIndex(
    (row) => /\d[.,°]\d|\d\D+\d+\D+\d|\d{5}|\+/.test(row.text) || readPosition(row.text, language).point,
  );
  const rows = all.slice(Math.max(0, first));
  const columns = all.slice(0, Math.max(0, first)).reduce((found, row) => columnsOf(row.text) ?? found, null) ?? {};
  const read = (own) => readRow(own, language, columns.xAt < columns.yAt);
  const counter = counterOf(rows);

  const points = [];
  for (const row of rows) {
    const picked = read(coordinatesIn(row.text, columns) ?? "");
    const { point, problem } = picked.point ? picked : read(counter ? row.text.replace(counter, "") : row.text);
    if (problem) return { problem, line: row.line };
    points.push(point);
  }
  return { points };
}

/** Without a corner that repeats the one before, or that closes a ring. */
export function withoutRepeats(points, isRing) {
  const kept = points.filter((point, index) => !isEqual(point, points[index - 1]));
  return isRing && kept.length > 1 && isEqual(kept[0], kept.at(-1)) ? kept.slice(0, -1) : kept;
}
