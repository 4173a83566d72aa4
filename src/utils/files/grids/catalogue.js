// A system is `{ name, datum, unit, method?, parameters?, code?, box? }`. Without a method it is in angles, and `unit` is
// in degrees rather than metres. A box is [west, south, east, north].
import { METHODS, PARAMETERS } from "./methods.js";
import { nameKey } from "./names.js";
import { DATUMS, SYSTEMS, WITH_HEIGHTS } from "./tables/epsg.js";

const numbersOf = (text) => text.split(",").map(Number);

/** The rows that hold `text`, as lists of cells. The tables stay text, so that loading them costs nothing. */
function rowsWith(table, text) {
  const rows = [];
  for (let at = table.indexOf(text); at >= 0 && at < table.length - 1;) {
    const end = table.indexOf("\n", at + 1);
    rows.push(table.slice(table.lastIndexOf("\n", at) + 1, end).split("|"));
    at = table.indexOf(text, end);
  }
  return rows;
}

function toShift(text) {
  const numbers = numbersOf(text);
  const helmert = Array.from({ length: 7 }, (_, index) => numbers[6 + index] ?? 0);
  return { box: numbers.slice(0, 4), accuracy: numbers[4] ?? 0, isOffshore: numbers[5] === 1, helmert };
}

const datums = new Map();

function datumByCode(code) {
  if (!datums.has(code)) {
    const [[, name, ellipsoid, figures, meridianName, , shifts]] = rowsWith(DATUMS, `\n${code}|`);
    const [radius, flattening, meridian] = numbersOf(figures);
    const named = { code, name, ellipsoid, meridianName };
    datums.set(code, { ...named, radius, flattening, meridian, shifts: shifts.split(";").map(toShift) });
  }
  return datums.get(code);
}

function toSystem([code, name, datum, method, parameters, unit, box, flags]) {
  const values = numbersOf(parameters);
  const named = Object.keys(METHODS[method]?.writes ?? {}).map((key) => [key, values[PARAMETERS.indexOf(key)] ?? 0]);
  return {
    code: Number(code),
    name,
    datum: datumByCode(datum),
    unit: Number(unit),
    box: numbersOf(box),
    isNorthFirst: flags.includes("n"),
    ...(method && { method, parameters: Object.fromEntries(named) }),
  };
}

export function systemByCode(code) {
  const flatCode = rowsWith(WITH_HEIGHTS, `\n${code}|`)[0]?.[1] ?? code;
  return rowsWith(SYSTEMS, `\n${flatCode}|`).map(toSystem)[0];
}

export function datumsNamed(name = "") {
  const key = `,${nameKey(name)},`;
  return rowsWith(DATUMS, key)
    .filter((row) => row[5].includes(key))
    .map(([code]) => datumByCode(code));
}

/** The systems with a method, on one datum or on any. */
export const systemsWith = (method = "", datum) =>
  rowsWith(SYSTEMS, `${datum ? `|${datum.code}` : ""}|${method}|`)
    .filter((row) => row[3] === method)
    .map(toSystem);

/** The systems in current use for which `isWanted({ code, name, box })` holds. */
export const systemsWhere = (isWanted) =>
  rowsWith(SYSTEMS, "\n")
    .filter((row) => !row[7].includes("d") && isWanted({ code: row[0], name: row[1], box: numbersOf(row[6]) }))
    .map(toSystem);
