// Reads a length or an area as people type it: "0,4 km", "2 ac 14 guntha", 5' 6 1/2".
import { foldUnitName, unitsNamed } from "./spellings.js";
import { describeUnit, partsOf, sizeOf } from "./units.js";

const LONGEST_TEXT = 100;
// India groups in twos above the thousand.
const GROUPED = { ",": /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?$/, ".": /^\d{1,3}(\.\d{3})+(,\d*)?$/ };
// A number, a fraction or both, and then the unit's name, which in an area may end in the 2 of "m²".
const termOf = (name) => new RegExp(`(?:(?:(\\d+)[ -])?(\\d+)/(\\d+)|([\\d.,]*\\d(?:[.,](?=\\s|$))?))(${name})`, "gy");
const TERMS = { length: termOf("\\D*"), area: termOf("\\D*(?:[^\\d\\s,+]2(?!\\d)\\D*)|\\D*") };
const JOINER = /(\s(and|y|et|und|e|en|i|и|і|ve|và)|[,+]|(?<=')-)\s*$/;

// Nobody gives these to a thousandth.
const FINE_UNITS = new Set(["m2", "ft2", "yd2", "ft", "yd", "in", "cm", "mm"]);

/**
 * The number in `digits`, NaN if there is none, or null where a mark could be a decimal point or group thousands. It
 * groups thousands in a figure that `hasNoThousandths`, such as a price, unless it is the `decimalMark`.
 */
export function parseNumber(digits, decimalMark, { hasNoThousandths = false } = {}) {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && !digits.includes(decimalMark)) {
    return hasNoThousandths ? Number(digits.replace(/\D/, "")) : null;
  }
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return Number(digits.replace(",", "."));
  const groupMark = Object.keys(GROUPED).find((mark) => GROUPED[mark].test(digits));
  return groupMark ? Number(digits.split(groupMark).join("").replace(",", ".")) : NaN;
}

/** `text` with plain digits, quotes and fractions, and no gaps between thousands. */
export const plainDigits = (text) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace(/[०-९]/g, (digit) => "०१२३४५६७८९".indexOf(digit))
    .replace(/[’′‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/⁄/g, "/")
    .replace(/−/g, "-")
    .replace(/\s+/g, " ")
    .replace(/(\d)[ '](?=\d{3}(?!\d))/g, "$1")
    .trim();

/** The unit that `name` means to a user of the `known` units, or the error. */
function unitFor(name, dimension, known) {
  const rows = known.flatMap(partsOf).map((unit) => ({ unit, ...describeUnit(unit) }));
  const named = unitsNamed(name, dimension);
  const isSpelling = (own) =>
    foldUnitName(own) === foldUnitName(name) || unitsNamed(own, dimension).some((unit) => named.includes(unit));
  const isOwn = (row) => row.name && row.dimension === dimension && isSpelling(row.name);
  const meant = (row) => (isOwn(row) ? row.unit : named.find((unit) => isBeside(unit, row)));
  const usual = named.length === 1 ? named[0] : named.find((unit) => !describeUnit(unit).region);
  const unit = rows.map(meant).find(Boolean) ?? usual;
  return unit ? { unit } : { error: named.length > 0 ? "regional" : "unknownUnit", name };
}

// A katha is the one of the user's bigha.
const isBeside = (unit, row) => unit === row.unit || Boolean(row.region && describeUnit(unit).region === row.region);

/**
 * Reads a size in `unit`, or in the units typed with it, largest first. Gives its `value` in m or m², or an `error`:
 * "notANumber", "ambiguous", or "unknownUnit" and "regional" with the `name` at fault. `known` are the user's units,
 * which settle a name that differs by region. `decimalMark` is the one of the user's language.
 */
export function parseSize(text, unit, { decimalMark, known = [], readNumber = parseNumber }) {
  const { dimension } = describeUnit(unit);
  const [, minus, plain] = /^(-?) ?(.*)$/s.exec(plainDigits(text).toLowerCase());
  const terms = plain.length > LONGEST_TEXT ? [] : [...plain.matchAll(TERMS[dimension])];
  if (terms.length === 0 || terms.map(([whole]) => whole).join("") !== plain) return { error: "notANumber" };

  let [value, previous] = [0, null];
  for (const [, whole = 0, over, under, digits, typed] of terms) {
    const name = typed.replace(JOINER, "").trim();
    const found = name
      ? unitFor(name, dimension, [unit, ...known])
      : { unit: impliedUnit(unit, { previous, digits, isAlone: terms.length === 1 }) };
    if (found.error) return /\p{L}/u.test(name) ? found : { error: "notANumber" };
    if (!found.unit || (previous && sizeOf(found.unit) >= sizeOf(previous))) return { error: "notANumber" };
    const hasNoThousandths = FINE_UNITS.has(found.unit);
    const number = digits ? readNumber(digits, decimalMark, { hasNoThousandths }) : Number(whole) + over / under;
    if (number === null) return { error: "ambiguous" };
    value += number * sizeOf(found.unit);
    previous = found.unit;
  }
  return Number.isFinite(value) ? { value: minus ? -value : value } : { error: "notANumber" };
}

/**
 * A number alone is in the field's unit. One after feet is inches, two digits after metres are centimetres ("2m40"),
 * and one after the field's larger unit is in its smaller.
 */
function impliedUnit(unit, { previous, digits, isAlone }) {
  const [large, small] = partsOf(unit);
  if (isAlone) return large;
  if (previous === "ft") return "in";
  if (previous === "m" && /^\d\d$/.test(digits)) return "cm";
  return previous === large ? small : undefined;
}

/** `value` as it would be typed, for a field that starts with it. */
export const typedNumber = (value, decimalMark) => String(Number(value.toPrecision(10))).replace(".", decimalMark);
