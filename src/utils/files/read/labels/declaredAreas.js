// Which attribute holds a parcel's declared area, and in what unit. Files seldom say, so the measured areas decide.
import { compareWithDeclared } from "../../../measurements/declared.js";
import { parseAmount } from "../../../tables/cells.js";
import { foldText } from "../../../text/foldText.js";
import { unitsNamed } from "../../../units/spellings.js";
import { parseSize } from "../../../units/typedSize.js";
import { describeUnit, sizeOf } from "../../../units/units.js";

const SAMPLE_SIZE = 50;
const UNNAMED_UNITS = ["km2", "ft2", "m2", "ha", "acre", "are", "dekar"];
// In a column's name, these are more likely something else.
const OTHER_WORDS = /^(a|are|areas|ca|da|has|py|sq|squares?|tan|cong|sao|decimals?)$/;
const AREA_KEY =
  /^declared|area|surf|superf|fl(a|ae)che|gro(ss|ess)e|oppervl|powierz|contenance|pinta|size|alan|vymera|plosh|площ|面積|地積|면적|क्षेत्रफल|dien.?tich/;
const DECLARED_KEY = /decl|offic|amtl|regist|legal|deed/;
// A GIS works this one out itself, often in a projection that stretches it.
const COMPUTED_KEY = /^(shape|st|geom)\W*_*(st)?area/;

const spaced = (key) => foldText(key.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));

/** The units that a column's name can mean. Two words may name one, as in "area_sq_ft". */
function unitsIn(key) {
  // Column names run words together, as in "GISACRES".
  const words =
    spaced(key)
      .replace(/acre(s|age)?/, " acre ")
      .match(/[\p{L}\p{M}]+2?/gu) ?? [];
  const names = words.flatMap((word, index) => [word + (words[index + 1] ?? ""), word]);
  const named = names.filter((name) => !OTHER_WORDS.test(name)).map((name) => unitsNamed(name, "area"));
  return named.find((units) => units.length > 0) ?? [];
}

export const isAreaKey = (key) => AREA_KEY.test(spaced(key)) || unitsIn(key).length > 0;

const splitCell = (cell) => /^([\d.,'’\s]*(?:e[+-]?\d+)?)(.*)$/is.exec(cell.slice(0, 60).normalize("NFKC")).slice(1);

/** Whether a cell is a number, perhaps with a unit, or an area in several units. */
export function isAmount(cell) {
  const [amount, words] = splitCell(cell);
  if (!/^\d/.test(amount)) return false;
  if (/^(\p{L}[\p{L}\p{M}. ]{0,12}2?)?$/u.test(words)) return true;
  const { value, error } = parseSize(cell, "m2", { readNumber: parseAmount });
  return value >= 0 || error === "regional";
}

/** A cell in m². One with no unit of its own is in `unit`, which also settles a name that differs by region. */
function squareMeters(cell = "", { unit, isGrouped }) {
  const [amount, words] = splitCell(cell);
  const readNumber = (digits) => parseAmount(digits, isGrouped);
  const { value, error } = words ? parseSize(cell, unit, { readNumber }) : {};
  if (value !== undefined) return value;
  if (error === "regional" || /\d.*\p{L}/u.test(words)) return NaN;
  return readNumber(amount) * sizeOf(unitsNamed(words, "area")[0] ?? unit);
}

/** The units to try for a column. Where a name differs by region, the measured areas decide that too. */
function likelyUnits(key, cells) {
  const inCells = cells.flatMap((cell) => unitsNamed(splitCell(cell)[1].replace(/\s+\d.*/, ""), "area"));
  const inKey = unitsIn(key);
  const regional = inCells.filter((unit) => describeUnit(unit).region);
  return [...new Set([...(inKey.length > 0 ? inKey : UNNAMED_UNITS), ...regional])];
}

const areaOf = ({ parts }) => compareWithDeclared(parts[0]).totalM2;

/** The reading of a column that fits the measured areas best. `error` is the usual factor between them, as a log. */
function bestReading(key, parcels) {
  const sample = parcels.filter(({ attributes }) => attributes.has(key)).slice(0, SAMPLE_SIZE);
  const cells = sample.map(({ attributes }) => attributes.get(key));
  const units = likelyUnits(key, cells);
  const readings = [false, true].flatMap((isGrouped) =>
    units.map((unit) => {
      const ratios = sample.map((parcel, index) => squareMeters(cells[index], { unit, isGrouped }) / areaOf(parcel));
      const errors = ratios.filter((ratio) => ratio > 0).map((ratio) => Math.abs(Math.log(ratio)));
      const error = errors.sort((a, b) => a - b)[errors.length >> 1] ?? Infinity;
      return { key, unit, isGrouped, error, count: new Set(cells).size };
    }),
  );
  return readings.reduce((best, next) => (next.error < best.error ? next : best));
}

function isLikely({ key, error, count }) {
  if (COMPUTED_KEY.test(spaced(key))) return error < 0.05;
  if (unitsIn(key).length > 0 && AREA_KEY.test(spaced(key))) return error < Math.log(5);
  return isAreaKey(key) ? error < Math.log(1.5) : error < 0.02 && count >= 3;
}

const rankOf = ({ key }) =>
  DECLARED_KEY.test(spaced(key)) ? 0 : COMPUTED_KEY.test(spaced(key)) ? 3 : isAreaKey(key) ? 1 : 2;

function guessReading(parcels, columns) {
  const readings = columns.filter(({ isNumeric }) => isNumeric).map(({ key }) => bestReading(key, parcels));
  return readings.filter(isLikely).sort((a, b) => rankOf(a) - rankOf(b) || a.error - b.error)[0];
}

/**
 * Gives each part of `parcels` ({ parts, attributes }) the `declaredAreaM2` of its whole parcel, from the column
 * `chosen`. Where that is undefined, it is the `statedM2` of one of our exports, or else from the likeliest column.
 * Returns the column's key, or null.
 */
export function declareAreas(allParcels, columns, chosen) {
  const parcels = allParcels.filter((parcel) => areaOf(parcel) > 0);
  const reading =
    chosen === undefined ? guessReading(parcels, columns) : chosen !== null && bestReading(chosen, parcels);
  for (const { parts, attributes, statedM2 } of parcels) {
    const declaredAreaM2 =
      (chosen === undefined && statedM2) || (reading && squareMeters(attributes.get(reading.key), reading));
    if (!(declaredAreaM2 > 0 && declaredAreaM2 < Infinity)) continue;
    for (const part of parts) if (part.areaM2 !== null) part.declaredAreaM2 = declaredAreaM2;
  }
  return reading ? reading.key : null;
}
