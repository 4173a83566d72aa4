import { parseNumber } from "../units/typedSize.js";
import { MAX_SHARES } from "./pieces.js";

// Three shares typed as 33.3 mean the whole.
const ROUNDING = 0.11;

/**
 * Reads a list such as "50 30 20" or "12,5; 40%". What it leaves of 100 becomes a last share. Gives { weights }, or
 * { error } with "notPercentages" or "overHundred". `decimalMark` is the one of the user's language.
 */
export function parsePercentages(text, decimalMark) {
  const words = text.normalize("NFKC").split(/[\s;:/+%、]+|,(?!\d)/);
  const isOneNumber = (word) => /^\d+,\d+$/.test(word) && (decimalMark === "," || !/,\d\d$/.test(word));
  const typed = words
    .flatMap((word) => (isOneNumber(word) ? word : word.split(",")))
    .filter(Boolean)
    .map((digits) => parseNumber(digits, digits.includes(",") ? "," : "."));
  const rest = typed.reduce((left, weight) => left - weight, 100);
  if (rest < -ROUNDING) return { error: "overHundred" };
  // "1/3" and "2:1" are a fraction and a ratio.
  if (rest > ROUNDING && /\d ?[:/]/.test(text.normalize("NFKC"))) return { error: "notPercentages" };
  const weights = rest > ROUNDING ? [...typed, rest] : typed;
  const isUsable = weights.length > 1 && weights.length <= MAX_SHARES && weights.every((weight) => weight > 0);
  return isUsable ? { weights } : { error: "notPercentages" };
}
