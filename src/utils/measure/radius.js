import { MAX_RADIUS_M } from "../geo/kinds/circle.js";
import { LENGTH_UNITS } from "../units/units.js";

const GROUPED = { ",": /^\d{1,3}(,\d{3})+(\.\d*)?$/, ".": /^\d{1,3}(\.\d{3})+(,\d*)?$/ };

/** The number in `digits`, NaN if there is none, or null where a mark could be a decimal point or group thousands. */
function parseNumber(digits, decimalMark) {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && !digits.includes(decimalMark)) return null;
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return Number(digits.replace(",", "."));
  const groupMark = Object.keys(GROUPED).find((mark) => GROUPED[mark].test(digits));
  return groupMark ? Number(digits.split(groupMark).join("").replace(",", ".")) : NaN;
}

/**
 * Reads a typed radius in `unit`, or in a unit typed after it ("0.4 km"). Gives { radiusM }, or { error } with
 * "notANumber", "ambiguous" or "outOfRange". `decimalMark` is the one of the user's language.
 */
export function parseRadius(text, unit, decimalMark) {
  const plain = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s'’]/g, "");
  const [, digits, typedUnit = unit] = plain.match(/^(.*?)(km|mi|m|ft|yd)?$/);
  const number = parseNumber(digits, decimalMark);
  if (number === null) return { error: "ambiguous" };
  if (Number.isNaN(number)) return { error: "notANumber" };
  const radiusM = number * LENGTH_UNITS[typedUnit];
  return radiusM > 0 && radiusM <= MAX_RADIUS_M ? { radiusM } : { error: "outOfRange" };
}
