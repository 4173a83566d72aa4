import { describeUnit, partsOf } from "./units.js";

/** A unit's full name, with its region where it differs by region: "Bigha + Katha (Assam)". */
export function unitTitle(unit, t) {
  const { name, region, regionInName = region } = describeUnit(unit);
  if (name) return name;
  const words = partsOf(unit).map((part) => t(`units.name.${describeUnit(part).word}`));
  return words.join(" + ") + (regionInName ? ` (${t(`units.region.${regionInName}`)})` : "");
}
