import { landmarksNamed } from "./landmarks.js";

function findWhole(text, towns) {
  const country = towns.countryNamed(text);
  if (country) return { kind: "country", ...country };
  const [landmark] = towns.inArea(text, landmarksNamed);
  const [town] = towns.named(text);
  const [kind, found] = town?.weight >= (landmark?.weight ?? 0) ? ["town", town] : ["landmark", landmark];
  return found && { kind, name: found.name, countryCode: found.countryCode, lat: found.lat, lng: found.lng };
}

/**
 * The country, landmark or town that `text` names in full, in any language, as `{ kind, name, countryCode, lat, lng }`,
 * or undefined. `towns` is from `openTowns`. A province between or after commas is passed over: "Innsbruck, Tirol".
 */
export function findPlace(text, towns) {
  const parts = text.split(",");
  const whole = findWhole(text, towns);
  if (whole || parts.length === 1) return whole;
  return findWhole(towns.countryNamed(parts.at(-1)) ? `${parts[0]} ${parts.at(-1)}` : parts[0], towns);
}
