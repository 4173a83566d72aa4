import { describeUnit, isImperial, LENGTH_UNITS, partsOf, sizeOf, smallerUnit } from "./units.js";

/** Numbers and quantities as `locale` writes them. `symbolOf(word)` gives a unit's symbol in that language. */
export function createFormatter(locale, symbolOf) {
  const formats = [];
  const symbols = new Map();
  const styles = new Map();
  const clocks = {};

  function number(value, decimals = 0) {
    formats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // A hair below zero would read "-0".
    return formats[decimals].format(value < 0 && -value < 0.5 / 10 ** decimals ? 0 : value);
  }

  function styled(value, options) {
    const key = JSON.stringify(options);
    if (!styles.has(key)) styles.set(key, new Intl.NumberFormat(locale, options));
    return styles.get(key).format(value);
  }

  /** A number in a calculation: six digits at least, with no zeros added, so that the sum can be checked by hand. */
  const figure = (value) => (Math.abs(value) >= 1e5 ? number(value) : styled(value, { maximumSignificantDigits: 6 }));

  /** `currency` is a code such as EUR, or any other text, which then follows the number. A price keeps small fractions. */
  function money(value, currency, { isPrice = false } = {}) {
    const digits = isPrice ? { maximumFractionDigits: 6 } : {};
    if (/^[A-Z]{3}$/.test(currency)) return styled(value, { style: "currency", currency, ...digits });
    return `${styled(value, { minimumFractionDigits: 2, maximumFractionDigits: 2, ...digits })} ${currency}`.trim();
  }

  /** For a reading in two units, the larger one's. */
  function symbol(unit) {
    if (!symbols.has(unit)) symbols.set(unit, describeUnit(unit).name ?? symbolOf(describeUnit(unit).word));
    return symbols.get(unit);
  }

  // Counted in tenths of the small unit, so that 11.99 in carries over into a foot.
  function inTwoUnits(base, [large, small], decimals) {
    const steps = decimals > 0 ? 10 : 1;
    const perLarge = Math.round(sizeOf(large) / sizeOf(small)) * steps;
    const count = Math.round((Math.abs(base) / sizeOf(small)) * steps);
    const [whole, rest] = [Math.floor(count / perLarge), (count % perLarge) / steps];
    const texts = [
      whole > 0 && `${number(whole)} ${symbol(large)}`,
      (rest > 0 || whole === 0) && `${number(rest, Number.isInteger(rest) ? 0 : 1)} ${symbol(small)}`,
    ];
    return (base < 0 && count > 0 ? "-" : "") + texts.filter(Boolean).join(" ");
  }

  /** A value in m, m² or m/s, shown in `unit`. */
  function inUnit(base, unit, decimals = 2) {
    const { size, parts } = describeUnit(unit);
    return parts ? inTwoUnits(base, parts, decimals) : `${number(base / size, decimals)} ${symbol(unit)}`;
  }

  /** As `inUnit`, with a smaller unit beside a value that would read as nothing: "0.00 ha (40.00 m²)". */
  function quantity(base, unit) {
    const least = partsOf(unit).length > 1 ? 0.05 * sizeOf(partsOf(unit)[1]) : 0.005 * sizeOf(unit);
    const smaller = base > 0 && base < least && smallerUnit(unit);
    return smaller ? `${inUnit(base, unit)} (${inUnit(base, smaller)})` : inUnit(base, unit);
  }

  /** A rounded distance to travel, in the system that `likeUnit` belongs to: "350 m", "2.4 km". */
  function travel(meters, likeUnit) {
    const [small, large, threshold] = isImperial(likeUnit) ? ["ft", "mi", LENGTH_UNITS.mi / 10] : ["m", "km", 999.5];
    if (meters < threshold) return inUnit(meters, small, 0);
    return inUnit(meters, large, meters < 100 * sizeOf(large) ? 1 : 0);
  }

  /** The time of day, here or in `timeZone`. */
  function clock(date, timeZone) {
    clocks[timeZone] ??= new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit", timeZone });
    return clocks[timeZone].format(date);
  }

  return { decimalMark: number(0.5, 1)[1], number, figure, money, symbol, inUnit, quantity, travel, clock };
}
