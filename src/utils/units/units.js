// A unit is a string: a key of these tables or of localUnits.js, two of them joined by "+", or a user's own.
import { custom } from "valibot";
import { COMPOUND_UNITS, LOCAL_UNITS } from "./localUnits.js";

// The size of each unit in m², m and m/s. Values are stored in those base units and converted only for display.
export const AREA_UNITS = { m2: 1, km2: 1e6, ft2: 0.3048 ** 2, acre: 4046.8564, ha: 1e4 };
export const LENGTH_UNITS = { m: 1, km: 1000, ft: 0.3048, yd: 0.9144, mi: 1609.344 };
export const SPEED_UNITS = { kmh: 1000 / 3600, mph: 1609.344 / 3600 };

const rowsOf = (sizes, dimension) => Object.entries(sizes).map(([unit, size]) => [unit, { size, dimension }]);
const SIMPLE_UNITS = [
  ...rowsOf(AREA_UNITS, "area"),
  ...rowsOf({ ...LENGTH_UNITS, cm: 0.01, mm: 0.001, in: 0.0254 }, "length"),
  ...rowsOf(SPEED_UNITS, "speed"),
  ...rowsOf({ m3: 1, yd3: LENGTH_UNITS.yd ** 3 }, "volume"),
  ...Object.entries(LOCAL_UNITS).map(([unit, row]) => [unit, { ...row, dimension: "area" }]),
];
const UNITS = new Map(SIMPLE_UNITS.map(([unit, row]) => [unit, { word: unit, ...row }]));
for (const unit of Object.keys(COMPOUND_UNITS)) {
  const parts = unit.split("+");
  UNITS.set(unit, { ...UNITS.get(parts[0]), parts });
}

const OWN_UNIT = /^own:(area|length):([\d.e+-]+):(.+)$/s;

/** A user's unit carries its whole definition, so a setting or a rate that uses it outlives the list that it was in. */
export const ownUnit = ({ dimension, size, name }) => `own:${dimension}:${size}:${name}`;

/** A unit's `dimension` and `size`, with its `word` and any `region` and `parts`, or the `name` of a user's own. */
export function describeUnit(unit) {
  if (UNITS.has(unit)) return UNITS.get(unit);
  const [, dimension, size, name] = OWN_UNIT.exec(unit) ?? [];
  return size > 0 && size < Infinity ? { dimension, size: Number(size), name } : undefined;
}

/** In m², m, m³ or m/s. A reading in two units counts as the larger. */
export const sizeOf = (unit) => describeUnit(unit).size;
export const partsOf = (unit) => describeUnit(unit).parts ?? [unit];
export const unitsOf = (dimension) => [...UNITS.keys()].filter((unit) => UNITS.get(unit).dimension === dimension);

export const unitSchema = (...dimensions) =>
  custom((unit) => typeof unit === "string" && dimensions.includes(describeUnit(unit)?.dimension));

const IMPERIAL_UNITS = new Set(["ft2", "yd2", "acre", "square", "in", "ft", "ft+in", "yd", "mi", "mph"]);
export const isImperial = (unit) => IMPERIAL_UNITS.has(unit);

/** The unit to show beside a large one, in which a value may round to 0.00. Small units have none. */
export function smallerUnit(unit) {
  const { dimension, size } = describeUnit(unit);
  if (size < 50) return undefined;
  if (dimension === "area") return isImperial(unit) ? "ft2" : "m2";
  return isImperial(unit) ? "ft" : "m";
}

const IMPERIAL_REGIONS = ["US", "LR", "MM"];

export function unitsForRegion(regionCode) {
  if (IMPERIAL_REGIONS.includes(regionCode)) return { areaUnit: "acre", lengthUnit: "ft", speedUnit: "mph" };
  if (regionCode === "GB") return { areaUnit: "ha", lengthUnit: "m", speedUnit: "mph" };
  return { areaUnit: "ha", lengthUnit: "m", speedUnit: "kmh" };
}
