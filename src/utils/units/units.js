// The size of each unit in m², m and m/s. Values are stored in those base units and converted only for display.
export const AREA_UNITS = { m2: 1, km2: 1e6, ft2: 0.3048 ** 2, acre: 4046.8564, ha: 1e4 };
export const LENGTH_UNITS = { m: 1, km: 1000, ft: 0.3048, yd: 0.9144, mi: 1609.344 };
export const SPEED_UNITS = { kmh: 1000 / 3600, mph: 1609.344 / 3600 };

export const UNIT_SIZES = { ...AREA_UNITS, ...LENGTH_UNITS, ...SPEED_UNITS };

/** The unit to show beside one in which a value rounds to 0.00. */
export const SMALLER_UNITS = { km2: "m2", ha: "m2", acre: "ft2", km: "m", mi: "ft" };

export const isImperial = (unit) => ["ft2", "acre", "ft", "yd", "mi", "mph"].includes(unit);

const IMPERIAL_REGIONS = ["US", "LR", "MM"];

export function unitsForRegion(regionCode) {
  if (IMPERIAL_REGIONS.includes(regionCode)) return { areaUnit: "acre", lengthUnit: "ft", speedUnit: "mph" };
  if (regionCode === "GB") return { areaUnit: "ha", lengthUnit: "m", speedUnit: "mph" };
  return { areaUnit: "ha", lengthUnit: "m", speedUnit: "kmh" };
}
