import { MAX_RADIUS_M } from "../geo/kinds/circle.js";
import { parseSize } from "../units/typedSize.js";
import { LENGTH_UNITS } from "../units/units.js";

/** As `parseSize`, for a radius. Gives { radiusM }, or { error }, which may also be "outOfRange". */
export function parseRadius(text, unit, decimalMark) {
  const { value, error } = parseSize(text, LENGTH_UNITS, unit, decimalMark);
  if (error) return { error };
  return value > 0 && value <= MAX_RADIUS_M ? { radiusM: value } : { error: "outOfRange" };
}
