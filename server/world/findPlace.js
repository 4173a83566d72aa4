import { landmarksNamed } from "./landmarks.js";

// As well known as a town of so many people: "California" is not Califon, but "Washington" is still the capital.
const STATE_WEIGHT = 1_000_000;
// What people type around a place's name.
const FILLER = /^the |\b(live ?)?(web ?)?cam(era)?s?\b( (in|near|at|of)\b)?( the\b)?/gi;

const asKind =
  (kind) =>
  ({ name, countryCode, lat, lng, weight = Infinity }) => ({ kind, name, countryCode, lat, lng, weight });

function findWhole(text, towns) {
  const spots = [
    ...towns.named(text).map(asKind("town")),
    ...towns.standingForState(text).map((town) => asKind("town")({ ...town, weight: STATE_WEIGHT })),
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
  const whole = findWhole(text, towns);
  if (whole.length > 0) return whole;
  const bare = text.replace(FILLER, "");
  if (bare !== text) return findPlaces(bare, towns);
  const parts = text.split(",");
  if (parts.length === 1) return [];
  return findWhole(towns.countryNamed(parts.at(-1)) ? `${parts[0]} ${parts.at(-1)}` : parts[0], towns);
}
