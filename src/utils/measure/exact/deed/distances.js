// Finds a length in plain wording (see wording.js).
import { parseNumber } from "../../../units/typedSize.js";
import { describeUnit, isImperial, LENGTH_UNITS } from "../../../units/units.js";

const { ft } = LENGTH_UNITS;
const CHAIN_UNITS = { ch: 66 * ft, rd: 16.5 * ft, li: 0.66 * ft };
const NAMES = Object.entries({
  km: "km|kilomet(?:er|re|ro)s?",
  mi: "miles?|mi",
  m: "met(?:er|re|ro)s?|mts?|m",
  ft: "(?:u\\.?s\\.? )?(?:survey )?(?:feet|foot|ft)|'",
  yd: "yards?|yds?",
  ch: "chains?|chs?",
  rd: "rods?|rds?|poles?|perch(?:es)?",
  li: "links?|lks?|li",
  in: 'inch(?:es)?|ins|"',
}).map(([unit, names]) => [unit, new RegExp(`^(?:${names})$`), names]);

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)*|\.\d+)`;
const AMOUNT = String.raw`(${NUMBER}) ?(${NAMES.map(([, , names]) => names).join("|")})(?![a-z])\.?`;
// "12 chains and 50 links", but not "a 60 foot road" or "a 2 inch pipe".
const LENGTH = new RegExp(
  String.raw`(?<![\d.,/]|\b(?:an?|the|said) )${AMOUNT}(?:(?:,? and |,? ?|-)${AMOUNT}(?! iron| pipe| rebar))?`,
);
const BARE = new RegExp(String.raw`^[,;: -]*(?:(?:for )?(?:a )?dist[a-z.:=]* (?:of )?)?(${NUMBER})[.,; ]*(?:$|to )`);
// A line may pass a marker on its way, and then gives its whole length last.
const WHOLE = /\b(?:in all|total(?: distance)?)\b|\bcontinuing\b(?=.*\d)/;

const unitOf = (name) => NAMES.find(([, pattern]) => pattern.test(name))[0];

function sizeOf(digits, unit, decimalMark) {
  // Where land is in feet or chains, a comma groups thousands.
  const isMetric = !(unit in CHAIN_UNITS || isImperial(unit));
  const plain = isMetric ? digits : digits.replace(/,(?=\d{3}\b)/g, "");
  const number = parseNumber(plain, isMetric ? decimalMark : ".");
  if (number === null) return { error: "ambiguous" };
  return Number.isNaN(number)
    ? { error: "notANumber" }
    : { value: number * (CHAIN_UNITS[unit] ?? describeUnit(unit).size) };
}

/** The unit of the first length in `text` that names one. */
export function unitIn(text) {
  const found = LENGTH.exec(text);
  return found ? unitOf(found[2]) : null;
}

/** The first length in `text`, as `parseSize` gives it, or null. A number alone is in `unit`. */
export function findDistance(text, { unit, decimalMark }) {
  const bare = BARE.exec(text);
  if (bare) return sizeOf(bare[1], unit, decimalMark);
  const isPassing = /\b(?:pass(?:ing)?|at \d)/.test(text) || /\bin all\b|\btotal\b/.test(text);
  const found = (isPassing && LENGTH.exec(text.slice(Math.max(0, text.search(WHOLE))))) || LENGTH.exec(text);
  if (!found) return null;
  const [, digits, name, restDigits, restName] = found;
  const size = sizeOf(digits, unitOf(name), decimalMark);
  // A smaller unit adds to the length, and any other repeats it.
  const isRest =
    restName && /^(?:ch (?:rd|li|ft)|rd (?:li|ft)|yd ft|ft in)$/.test(`${unitOf(name)} ${unitOf(restName)}`);
  if (size.error || !isRest) return size;
  const rest = sizeOf(restDigits, unitOf(restName), decimalMark);
  return rest.error ? rest : { value: size.value + rest.value };
}
