import { landmarksNamed } from "./landmarks.js";

const asKind =
  (kind) =>
  ({ name, countryCode, lat, lng, weight = Infinity }) => ({ kind, name, countryCode, lat, lng, weight });

function findWhole(text, towns) {
  const spots = [
    ...towns.named(text).map(asKind("town")),
    ...towns.inArea(text, landmarksNamed).map(asKind("landmark")),
  ];
  return [
    ...[towns.countryNamed(text)].filter(Boolean).map(asKind("country")),
    ...spots.sort((a, b) => b.weight - a.weight),
  ];
}

/**
 * The country, landmarks and towns that `text` names in full, in any language, the likeliest first. Each is
 * `{ kind, name, countryCode, lat, lng, weight }`. `towns` is from `openTowns`. A province between or after commas is
 * passed over: "Innsbruck, Tirol".
 */
export function findPlaces(text, towns) {
  const parts = text.split(",");
  const whole = findWhole(text, towns);
  if (whole.length > 0 || parts.length === 1) return whole;
  return findWhole(towns.countryNamed(parts.at(-1)) ? `${parts[0]} ${parts.at(-1)}` : parts[0], towns);
}
