import { kindOf, measureShape } from "../geo/shape.js";

/** The sizes that describe a shape, as [{ name, value, isArea }] in m² and m. */
export function listSizes(shape) {
  // A stored measurement carries its sizes, which spares measuring a long track again.
  const { areaM2, lengthM } = shape.updatedAt ? shape : measureShape(shape);
  const grossM2 = shape.holes?.length > 0 ? measureShape({ ...shape, holes: [] }).areaM2 : null;
  const areas = grossM2 === null ? { area: areaM2 } : { net: areaM2, gross: grossM2, holes: grossM2 - areaM2 };
  const lengths = { ...kindOf(shape).dimensions(shape), [kindOf(shape).lengthName(shape)]: lengthM };
  return Object.entries({ ...areas, ...lengths })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => ({ name, value, isArea: name in areas }));
}

/** The totals of several measurements, listed as by `listSizes`. Paths add up apart from the edges of areas. */
export function listTotals(measurements) {
  const totals = {};
  const add = (name, value) => (totals[name] = (totals[name] ?? 0) + value);
  for (const measurement of measurements) {
    const { hasArea } = kindOf(measurement);
    if (hasArea) add("area", measurement.areaM2);
    add(hasArea ? "perimeter" : "distance", measurement.lengthM);
  }
  return ["area", "perimeter", "distance"]
    .filter((name) => name in totals)
    .map((name) => ({ name, value: totals[name], isArea: name === "area" }));
}

/** The translation key of a size's name. */
export const sizeTitleKey = (name) =>
  name === "area" || name === "distance" ? `units.kind.${name}` : `saved.size.${name}`;
