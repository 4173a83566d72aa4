import { isImperial, LENGTH_UNITS, SMALLER_UNITS, UNIT_SIZES } from "./units.js";

/** Numbers and quantities as `locale` writes them. `symbolOf(unit)` gives a unit's symbol in that language. */
export function createFormatter(locale, symbolOf) {
  const formats = [];
  const symbols = {};
  const clocks = {};

  function number(value, decimals = 0) {
    formats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // A hair below zero would read "-0".
    return formats[decimals].format(value < 0 && -value < 0.5 / 10 ** decimals ? 0 : value);
  }

  /** A value in m, m² or m/s, shown in `unit`. */
  function inUnit(base, unit, decimals = 2) {
    symbols[unit] ??= symbolOf(unit);
    return `${number(base / UNIT_SIZES[unit], decimals)} ${symbols[unit]}`;
  }

  /** As `inUnit`, with a smaller unit beside a value that would read as nothing: "0.00 ha (40.00 m²)". */
  function quantity(base, unit) {
    const isLost = base > 0 && base / UNIT_SIZES[unit] < 0.005 && unit in SMALLER_UNITS;
    return isLost ? `${inUnit(base, unit)} (${inUnit(base, SMALLER_UNITS[unit])})` : inUnit(base, unit);
  }

  /** A rounded distance to travel, in the system that `likeUnit` belongs to: "350 m", "2.4 km". */
  function travel(meters, likeUnit) {
    const [small, large, threshold] = isImperial(likeUnit) ? ["ft", "mi", LENGTH_UNITS.mi / 10] : ["m", "km", 999.5];
    if (meters < threshold) return inUnit(meters, small, 0);
    return inUnit(meters, large, meters < 100 * UNIT_SIZES[large] ? 1 : 0);
  }

  /** The time of day, here or in `timeZone`. */
  function clock(date, timeZone) {
    clocks[timeZone] ??= new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit", timeZone });
    return clocks[timeZone].format(date);
  }

  return { number, inUnit, quantity, travel, clock };
}
