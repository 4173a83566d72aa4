import { barerForms } from "./filler.js";
import { liesWithin } from "./gazetteer/gazetteer.js";
import { landmarksNamed } from "./landmarks.js";
import { readWhereabouts } from "./whereabouts.js";
import { nameWords, plainWords } from "./words.js";

// A village does not hide the state that it shares a name with.
const WEIGHTS = { seat: 20_000, city: 60_000, famous: 500_000 };
const NAMED_FOR_M = 60_000;
// A province's weight counts the travel guides that lead to it, and a city's does not.
const CITY_FAME = 2;
// Of the people in a country's towns, this share makes a city as well known by one of its names abroad.
const COUNTRY_SHARE = 0.5;
// Blue Island was once Portland, but nobody means it by that.
const FORMER_NAME_SHARE = 0.01;

const asKind = (kind) => (place) => ({ ...place, kind });
const byWeight = (a, b) => b.weight - a.weight;

/**
 * A place comes after the town that it is named for, as Banff's park and Salzburg's province do. So it does after any
 * city, if `key` is only one of its other names: Vitória is in Brazil before it is the Portuguese for Victoria. And a
 * lesser province comes after a city that is about as well known, as Colombia's Santander does after Spain's.
 */
function afterItsTown(place, key, namesakes) {
  const isOtherName = plainWords(place.name) !== key;
  const isProvince = place.kind === "region" && place.weight < WEIGHTS.famous;
  const isCityFirst = ({ weight }) =>
    weight >= WEIGHTS.city && (isOtherName || (isProvince && weight * CITY_FAME > place.weight));
  const isNamedFor = (town) => (place.isBare || town.weight >= WEIGHTS.seat) && liesWithin(town, place, NAMED_FOR_M);
  const town = namesakes.find((own) => isCityFirst(own) || isNamedFor(own));
  return town ? { ...place, weight: Math.min(place.weight, town.weight) } : place;
}

function calledBy(key, { towns, gazetteer }) {
  const namesakes = towns.called(key).map(asKind("town"));
  const others = gazetteer.named(key).map((place) => afterItsTown(place, key, namesakes));
  return [...namesakes, ...landmarksNamed(key).map(asKind("landmark")), ...others];
}

/** Each way to read `text` as the words of a name and of where it lies: as its comma says, name first, and name last. */
function readingsOf(text) {
  const words = nameWords(text);
  const cutAt = (count) => [words.slice(0, count), words.slice(count)];
  const counts = words.map((_, at) => at + 1);
  const nameFirst = new Set([nameWords(text.split(",")[0]).length, ...counts.toReversed()]);
  return [...[...nameFirst].map(cutAt), ...counts.map((count) => cutAt(count).reverse())].filter(
    ([name]) => name.length > 0,
  );
}

function withoutFormerNames(places, key) {
  const least = FORMER_NAME_SHARE * Math.max(...places.map(({ weight }) => weight));
  return places.filter(
    ({ kind, name, weight }) => kind !== "town" || weight >= least || plainWords(name).includes(key),
  );
}

/** The places of the first reading that has any. */
function inWhereabouts(text, atlas) {
  const agreement = readWhereabouts(atlas);
  for (const [name, whereabouts] of readingsOf(text)) {
    const key = name.join(" ");
    const places = calledBy(key, atlas);
    const agreements = places.map((place) => agreement(place, whereabouts));
    const best = Math.max(0, ...agreements);
    if (best === 0) continue;
    // "San Luis, Mexico" may be outside the state of México too.
    const likeliest = places.filter((_, at) => agreements[at] === best);
    const least = Math.min(...likeliest.map(({ weight }) => weight));
    const others = places.filter((_, at) => agreements[at] > 0 && agreements[at] < best).sort(byWeight);
    const demoted = others.map((place) => ({ ...place, weight: Math.min(place.weight, least) }));
    return withoutFormerNames([...likeliest, ...demoted], key);
  }
  return [];
}

/** A country comes first, unless `key` is one of its names abroad and a greater city's own, as Granada is. */
function withCountry({ townspeople, ...country }, key, places) {
  const weight = townspeople * COUNTRY_SHARE;
  const isGreater = (place) =>
    key !== plainWords(country.name) &&
    place.kind === "town" &&
    place.countryCode !== country.countryCode &&
    plainWords(place.name) === key &&
    place.weight > Math.max(weight, WEIGHTS.city);
  return [
    ...places.filter(isGreater),
    { ...country, kind: "country", weight: Math.max(weight, WEIGHTS.famous) },
    ...places.filter((place) => !isGreater(place)),
  ];
}

/** As `findPlaces`, for a text that has nothing but a name and perhaps where it lies. */
export function placesCalled(text, atlas) {
  const key = plainWords(text);
  const airports = /^\s*[A-Z]{3}\s*$/.test(text) ? atlas.gazetteer.coded(key, "airport") : [];
  const places = [...inWhereabouts(text, atlas), ...airports].sort(byWeight);
  const country = atlas.towns.countryNamed(text);
  return country ? withCountry(country, key, places) : places;
}

/**
 * The places that `text` names in full, in any language, the likeliest first. Each is `{ kind, name, countryCode, lat,
 * lng, weight }`, and an area has its `radiusM` and perhaps `covers(lat, lng)`. `atlas` is from `openAtlas`. An unknown
 * district between or after commas is passed over.
 */
export function findPlaces(text, atlas) {
  let parts;
  for (const form of barerForms(text)) {
    const places = placesCalled(form, atlas);
    if (places.length > 0) return places;
    parts = form.split(",");
  }
  if (parts.length === 1) return [];
  return placesCalled(atlas.towns.countryNamed(parts.at(-1)) ? `${parts[0]} ${parts.at(-1)}` : parts[0], atlas);
}
