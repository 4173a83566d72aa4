/** What every export says about a measurement, beside its name and notes. Sizes are in m and m². */
export const FIELDS = ["kind", "area_m2", "length_m", "radius_m", "center_lat", "center_lng"];

const toMillimeters = (size) => Math.round(size * 1000) / 1000;

/** The `FIELDS` that apply to a measurement. No format has circles, so their centre and radius travel here. */
export const fieldsOf = ({ kind, areaM2, lengthM, radiusM, points }) => ({
  kind,
  ...(kind !== "distance" && { area_m2: toMillimeters(areaM2) }),
  length_m: toMillimeters(lengthM),
  ...(kind === "circle" && { radius_m: radiusM, center_lat: points[0].lat, center_lng: points[0].lng }),
});
