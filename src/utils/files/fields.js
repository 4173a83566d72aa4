import { kindOf } from "../geo/shape.js";

/** What every export says about a measurement, beside its name and notes. Sizes are in m and m². */
export const FIELDS = ["kind", "area_m2", "length_m", "radius_m", "center_lat", "center_lng"];

const toMillimeters = (size) => Math.round(size * 1000) / 1000;

/** The `FIELDS` that apply to a measurement. */
export const fieldsOf = (measurement) => ({
  kind: measurement.kind,
  ...(kindOf(measurement).hasArea && { area_m2: toMillimeters(measurement.areaM2) }),
  length_m: toMillimeters(measurement.lengthM),
  ...kindOf(measurement).fields(measurement),
});
