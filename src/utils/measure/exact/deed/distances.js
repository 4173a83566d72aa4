// Finds a length in plain wording (see wording.js).
import { tidy } from "../../../geo/position/tidy.js";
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
// "12 chains and 50 links", but not "a 60 foot road", "a 2 inch pipe" or the end of a scan's "21O.5 ft".
const LENGTH = new RegExp(
  String.raw`(?<![\d.,/]|(?:\d|\b)[oil]|\b(?:an?|the|said) )${AMOUNT}(?:(?:,? and |,? ?|-)${AMOUNT}(?! iron| pipe| rebar))?`,
);
const BARE = new RegExp(String.raw`^[,;: -]*(?:(?:for )?(?:a )?dist[a-z.:=]* (?:of )?)?(${NUMBER})[.,; ]*(?:$|to )`);
const ANY_AMOUNT = AMOUNT.replace(/\((?!\?)/g, "(?:");
const SIDEWAYS = new RegExp(
  String.raw`${ANY_AMOUNT} (?:distant |(?:north|south|east|west)[a-z]* )?(?:from|of|wide|in width|right[ -]of[ -]way|road|easement)\b`,
  "g",
);
const PASSED = new RegExp(String.raw`\bat (?:a distance of )?${ANY_AMOUNT}`, "g");

/** `text` from where a line's own length is told: not how far it lies from something else, or where it passes a marker. */
function ownLengths(text) {
  const beside = text.replace(SIDEWAYS, (amount, at) =>
    /^[,;: -]*(?:for )?(?:a distance of )?$/.test(text.slice(0, at)) && /from$/.test(amount) ? amount : "",
  );
  const unpassed = beside.replace(PASSED, "");
  const whole = unpassed.slice(Math.max(0, unpassed.search(/\b(?:in all|total)\b/)));
  const stated = whole.slice(Math.max(0, whole.search(/\bdistance of\b/)));
  return [stated, unpassed].find((own) => LENGTH.test(own)) ?? "";
}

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

const UNIT_NAME = `(${NAMES.map(([, , names]) => names).join("|")})(?![a-z])`;
const STATED = [
  String.raw`\b(?:dist[a-z]*|lengths?|units?|measurements?|dimensions?)(?: (?:are|shown|given|in))*[ .:_([]+${UNIT_NAME}`,
  String.raw`\b(?:bearing|azimuth|direction)[,; ]+${UNIT_NAME}`,
].map((own) => new RegExp(own));

/** The unit that a table's header or a note gives to all lengths, as "Distance (ft)" does. */
export function statedUnit(text) {
  const tidied = tidy(text);
  const found = STATED.map((pattern) => pattern.exec(tidied)).find(Boolean);
  return found ? unitOf(found[1]) : null;
}

/** The length that a call gives, as { value } or { error }, or null. A number alone is in `unit`. */
export function findDistance(spaced, { unit, decimalMark }) {
  const text = spaced.replace(/^([,;: -]*\d{1,3}) (?=\d{3}\b)/, "$1");
  const bare = BARE.exec(text);
  if (bare) return sizeOf(bare[1], unit, decimalMark);
  const found = LENGTH.exec(ownLengths(text));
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
