/** Text as a number. Unlike Number(), it gives NaN for blank text and for null, so a gap never lands on the equator. */
export const toNumber = (value) =>
  typeof value === "number" ? value : typeof value === "string" && value.trim() !== "" ? Number(value) : NaN;

/** A point from "longitude latitude", which may go on with an altitude. */
export function spacedPoint(text) {
  const [lng, lat] = text.trim().split(/[\s,]+/, 2);
  return { lat: toNumber(lat), lng: toNumber(lng) };
}
