// Reads a pasted list of corners: one position a line, perhaps numbered or named, or all in one line.
import isEqual from "fast-deep-equal";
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
  /^(?:[*•-] |[^\d:;,]*\b(?:corner|point|peg|post|pin|stake) (?=-?\d+[.°]\d)|[^\d:;,]{2,30}? ?#?\d{1,4}[a-z]?(?:[.)]? |[,;:] ?)|[a-z]-?\d{1,4}(?:[.)]? |[,;:] ?)|[^:;,]{1,30}[:;,)] ?)/;
const REMARK = /[,; ]+[^\d\s,;°'"]{3}[^°]*$/;

function isLngFirst(header) {
  const [lat, lng] = [/\b(lat|breite|y\b)/, /\b(lon|lng|länge|x\b)/].map((word) => header.search(word));
  return lng >= 0 && lng < lat;
}

/** WKT, GeoJSON and KML put the longitude first. Gives one text for each corner, or null for any other list. */
function geometryTexts(text) {
  const isKml = /^(?:<coordinates>)? ?(?:-?[\d.]+,-?[\d.]+,0(?: |$|<\/coordinates>$)){2,}$/.test(text);
  if (!isKml && !/^(?:srid=4326; ?)?(?:polygon|linestring)\b|"coordinates"/.test(text)) return null;
  const body = isKml
    ? text.replace(/,0(?= |$|<)/g, ";")
    : text.replace(/^.*"coordinates"|^srid=4326/, "").replace(/\} ?[,}].*/, "");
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
    .filter((row) => /[^\s,;]/.test(row.text));
  if (rows.length !== 1 || readPosition(rows[0].text, language).point) return rows;
  return splitLine(rows[0].text).flatMap((own) => (own ? { ...rows[0], text: own } : []));
}

const TWO_NUMBERS = /^([-+]?[\d.]+(?:,\d+(?=[°; ]))?)°?[,; ]+([-+]?[\d.]+(?:,\d+(?=$|[°; ]))?)°?(?:[,; ]+-?[\d.]+)?$/;

/** Tries the row as it is, and then without what may be its name and a remark. */
function readRow(text, language, isSwapped) {
  const unnamed = text.replace(NUMBERED.test(text) ? NUMBERED : NAMED, "");
  for (const own of new Set([text, unnamed, text.replace(REMARK, ""), unnamed.replace(REMARK, "")])) {
    const reading = readPosition(isSwapped ? own.replace(TWO_NUMBERS, "$2; $1") : own, language);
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
  const isSwapped = first > 0 && isLngFirst(all[first - 1].text);
  const counter = counterOf(rows);

  const points = [];
  for (const row of rows) {
    const { point, problem } = readRow(counter ? row.text.replace(counter, "") : row.text, language, isSwapped);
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
