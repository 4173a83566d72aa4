import { liesWithin } from "./gazetteer/gazetteer.js";
import { withoutKindWords } from "./gazetteer/kindWords.js";
import { landmarksNamed } from "./landmarks.js";
import { readWhereabouts } from "./whereabouts.js";
import { plainWords, queryWords } from "./words.js";

// What people type around a place's name.
const FILLER = /^the |\b(live ?)?(web ?)?cam(era)?s?\b( (in|near|at|of)\b)?( the\b)?/gi;
// A village does not hide the state that it shares a name with.
const WEIGHTS = { seat: 20_000, city: 60_000 };
const NAMED_FOR_M = 60_000;
// Words that more of an extract's places have than this are no name.
const RARE = 3;
const MAX_GUESSES = 10;

const asKind = (kind) => (place) => ({ ...place, kind });

/**
 * A place comes after the town that it is named for, as Banff's park and Salzburg's province do. So it does after any
 * city, if `key` is only one of its other names: Vitória is in Brazil before it is the Portuguese for Victoria.
 */
function afterItsTown(place, key, namesakes) {
  const isOtherName = plainWords(place.name) !== key;
  const isNamedFor = (town) => (place.isBare || town.weight >= WEIGHTS.seat) && liesWithin(town, place, NAMED_FOR_M);
  const town = namesakes.find((own) => (isOtherName && own.weight >= WEIGHTS.city) || isNamedFor(own));
  return town ? { ...place, weight: Math.min(place.weight, town.weight) } : place;
}

function calledBy(key, { towns, gazetteer }) {
  const namesakes = towns.called(key).map(asKind("town"));
  const others = gazetteer.named(key).map((place) => afterItsTown(place, key, namesakes));
  return [...namesakes, ...landmarksNamed(key).map(asKind("landmark")), ...others];
}

/** The places that the longest start of `text` names, whose rest says where they lie. */
function inWhereabouts(text, atlas) {
  const words = queryWords(text);
  for (let count = words.length; count > 0; count--) {
    const places = calledBy(words.slice(0, count).join(" "), atlas);
    const agreements = places.map(readWhereabouts(words.slice(count), atlas));
    const best = Math.max(0, ...agreements);
    if (best > 0) return places.filter((_, at) => agreements[at] === best);
  }
  return [];
}

function findWhole(text, atlas) {
  const country = atlas.towns.countryNamed(text);
  const airports = /^\s*[A-Z]{3}\s*$/.test(text) ? atlas.gazetteer.coded(plainWords(text), "airport") : [];
  return [
    ...(country ? [{ ...country, kind: "country", weight: Infinity }] : []),
    ...[...inWhereabouts(text, atlas), ...airports].sort((a, b) => b.weight - a.weight),
  ];
}

/**
 * The places that `text` names in full, in any language, the likeliest first. Each is `{ kind, name, countryCode, lat,
 * lng, weight }`, and an area has its `radiusM` and perhaps `covers(lat, lng)`. `atlas` is from `openAtlas`. An unknown
 * district between or after commas is passed over.
 */
export function findPlaces(text, atlas) {
  const whole = findWhole(text, atlas);
  if (whole.length > 0) return whole;
  const bare = text.replace(FILLER, "");
  if (bare !== text) return findPlaces(bare, atlas);
  const parts = text.split(",");
  if (parts.length === 1) return [];
  return findWhole(atlas.towns.countryNamed(parts.at(-1)) ? `${parts[0]} ${parts.at(-1)}` : parts[0], atlas);
}

function inRegions(words, regions) {
  const found = regions.flatMap(({ places }) => places.sightsMatching(words, MAX_GUESSES));
  const exact = found.filter(({ name }) => plainWords(name) === words.join(" "));
  return (exact.length > 0 || found.length > RARE ? exact : found).map(asKind("landmark"));
}

/**
 * For a text that names nothing else: a place in an added region, an airport's code in lower case, or the place that
 * is left without the word for a kind, as the town is of "Innsbruck airport".
 */
export function guessPlaces(text, atlas) {
  const words = queryWords(text.replace(FILLER, "").split(",")[0]);
  if (words.length === 0) return [];
  const key = words.join(" ");
  const rests = Object.values(withoutKindWords(key));
  return [
    ...inRegions(words, atlas.regions),
    ...atlas.gazetteer.coded(key, "airport"),
    ...rests.flatMap((rest) => findWhole(rest, atlas)),
  ].slice(0, MAX_GUESSES);
}
