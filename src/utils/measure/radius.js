import { metersBetween } from "../geo/geodesic.js";
import { clamp } from "../math.js";
import { LENGTH_UNITS } from "../units/units.js";
import { MAX_RADIUS_M } from "./drawing.js";

const SHORTEST_DRAGGED_M = 0.01;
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

export const radiusTo = (center, point) => clamp(metersBetween(center, point), SHORTEST_DRAGGED_M, MAX_RADIUS_M);

/** A round radius for a new circle, which puts its rim within easy reach. */
export function startingRadius(center, viewport) {
  const { x, y } = viewport.project(center);
  const reach = viewport.unproject({ x: x + Math.min(viewport.width, viewport.height) / 4, y });
  return Number(radiusTo(center, reach).toPrecision(1));
}
