// Which attribute holds a parcel's declared area, and in what unit. Files seldom say, so the measured areas decide.
import { parseAmount } from "../../../tables/cells.js";
import { foldText } from "../../../text/foldText.js";
import { AREA_UNITS } from "../../../units/units.js";

const SAMPLE_SIZE = 50;
const word = (names) => new RegExp(`(^|[^\\p{L}])(${names})($|[^\\p{L}])`, "u");
// The size of each in m², with ares and decares.
const UNITS = [
  [AREA_UNITS.km2, word("km2|sq\\W?km")],
  [AREA_UNITS.ft2, word("ft2|sq\\W*f(ee)?t|sf")],
  [AREA_UNITS.m2, word("m2|sq\\W?m|qm|mq|м2")],
  [AREA_UNITS.ha, word("ha|hectar\\w*|hektar\\w*|га")],
  [AREA_UNITS.acre, word("ac|\\w*acres?|acreage")],
  [100, word("ares|ar")],
  [1000, word("daa|dekar|decares?|donum")],
];
const AREA_KEY =
  /area|surf|superf|fl(a|ae)che|gro(ss|ess)e|oppervl|powierz|contenance|pinta|size|alan|vymera|plosh|площ|面積|地積|면적|क्षेत्रफल|dien.?tich/;
const DECLARED_KEY = /decl|offic|amtl|regist|legal|deed/;
// A GIS works this one out itself, often in a projection that stretches it.
const COMPUTED_KEY = /^(shape|st|geom)\W*_*(st)?area/;

const spaced = (key) => foldText(key.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));
const unitIn = (text) => UNITS.find(([, names]) => names.test(spaced(text)))?.[0];

export const isAreaKey = (key) => AREA_KEY.test(spaced(key)) || unitIn(key) !== undefined;

/** A cell in m², where a cell with no unit of its own counts `unitM2`. */
function squareMeters(cell = "", { unitM2, isGrouped }) {
  const [, amount, unit] = /^([\d.,'’\s]*(?:e[+-]?\d+)?)(.*)$/is.exec(cell.slice(0, 40).normalize("NFKC"));
  const size = unit === "" ? unitM2 : /\d.*\p{L}/u.test(unit) ? NaN : (unitIn(unit) ?? unitM2);
  return parseAmount(amount, isGrouped) * size;
}

const areaOf = ({ parts }) => parts.reduce((sum, { areaM2 }) => sum + (areaM2 ?? 0), 0);

/** The reading of a column that fits the measured areas best. `error` is the usual factor between them, as a log. */
function bestReading(key, parcels) {
  const sample = parcels.filter(({ attributes }) => attributes.has(key)).slice(0, SAMPLE_SIZE);
  const named = unitIn(key);
  const readings = [false, true].flatMap((isGrouped) => {
    const pairs = sample.map((parcel) => {
      const cell = parcel.attributes.get(key);
      const [once, twice] = [1, 2].map((unitM2) => squareMeters(cell, { unitM2, isGrouped }));
      return { ratio: once / areaOf(parcel), hasUnit: once === twice };
    });
    const usable = pairs.filter(({ ratio }) => ratio > 0);
    return (named ? [named] : UNITS.map(([size]) => size)).map((unitM2) => {
      const errors = usable.map(({ ratio, hasUnit }) => Math.abs(Math.log(hasUnit ? ratio : ratio * unitM2)));
      const error = errors.sort((a, b) => a - b)[errors.length >> 1] ?? Infinity;
      return {
        key,
        unitM2,
        isGrouped,
        error,
        count: new Set(sample.map(({ attributes }) => attributes.get(key))).size,
      };
    });
  });
  return readings.reduce((best, next) => (next.error < best.error ? next : best));
}

function isLikely({ key, error, count }) {
  if (COMPUTED_KEY.test(spaced(key))) return error < 0.05;
  if (unitIn(key) && AREA_KEY.test(spaced(key))) return error < Math.log(5);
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
 * `chosen` or, where that is undefined, from the likeliest. Returns the column's key, or null.
 */
export function declareAreas(allParcels, columns, chosen) {
  const parcels = allParcels.filter((parcel) => areaOf(parcel) > 0);
  const reading =
    chosen === undefined ? guessReading(parcels, columns) : chosen !== null && bestReading(chosen, parcels);
  if (!reading) return null;
  for (const { parts, attributes } of parcels) {
    const declaredAreaM2 = squareMeters(attributes.get(reading.key), reading);
    if (!(declaredAreaM2 > 0 && declaredAreaM2 < Infinity)) continue;
    for (const part of parts) if (part.areaM2 !== null) part.declaredAreaM2 = declaredAreaM2;
  }
  return reading.key;
}
