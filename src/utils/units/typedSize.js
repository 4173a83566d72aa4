// Reads a length or an area as people type it.
const GROUPED = { ",": /^\d{1,3}(,\d{3})+(\.\d*)?$/, ".": /^\d{1,3}(\.\d{3})+(,\d*)?$/ };
const SPELLINGS = { ac: "acre", acres: "acre" };

/** The number in `digits`, NaN if there is none, or null where a mark could be a decimal point or group thousands. */
export function parseNumber(digits, decimalMark) {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && !digits.includes(decimalMark)) return null;
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return Number(digits.replace(",", "."));
  const groupMark = Object.keys(GROUPED).find((mark) => GROUPED[mark].test(digits));
  return groupMark ? Number(digits.split(groupMark).join("").replace(",", ".")) : NaN;
}

/**
 * Reads a size in `unit`, or in one of `units` typed after it ("0.4 km"). Gives its `value` in m or m², or { error } with
 * "notANumber" or "ambiguous". `decimalMark` is the one of the user's language.
 */
export function parseSize(text, units, unit, decimalMark) {
  const plain = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s'’]/g, "");
  const [, digits, typed = unit] = plain.match(/^(.*?)([a-z]+2?)?$/s);
  const number = parseNumber(digits, decimalMark);
  if (number === null) return { error: "ambiguous" };
  const value = number * units[SPELLINGS[typed] ?? typed];
  return Number.isNaN(value) ? { error: "notANumber" } : { value };
}
