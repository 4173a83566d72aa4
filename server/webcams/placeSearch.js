// What a typed text finds: the cameras around each place of that name, and then those that have it in their own.
import { vectorOf } from "../../src/utils/geo/sphere.js";
import { findPlaces } from "../world/findPlace.js";
import { plainWords } from "../world/words.js";
import { filterCameras } from "./filters.js";

// As a chord of the unit sphere: 30 km.
const REACH = 30 / 6371;
const REACH_DEGREES = 0.3;
// A text that names a place as well known as this means that place, even where cameras have it in their names.
const FAMOUS_WEIGHT = 100_000;

const chordTo = ({ x, y, z }, at, vector) =>
  Math.sqrt((x[at] - vector.x) ** 2 + (y[at] - vector.y) ** 2 + (z[at] - vector.z) ** 2);

/** For each of `places`, the `candidates` that no earlier one has: those in a country, or within reach of a point. */
function shareOut(columns, candidates, places) {
  const groups = places.map((place) => ({ place, vector: vectorOf(place), matches: [] }));
  const inCountry = places[0].kind === "country" ? groups[0] : null;
  const country = inCountry ? columns.countryCodes.indexOf(places[0].countryCode) : -1;
  const byLatitude = Array.from({ length: 181 }, (_, band) =>
    groups.filter((group) => group !== inCountry && Math.abs(group.place.lat + 89.5 - band) <= 0.5 + REACH_DEGREES),
  );
  for (let step = 0; step < candidates.length; step++) {
    const at = candidates[step];
    const near = byLatitude[Math.floor(columns.lat[at] + 90)];
    if (columns.country[at] === country) inCountry.matches.push(at);
    else if (near.length > 0) near.find(({ vector }) => chordTo(columns, at, vector) <= REACH)?.matches.push(at);
  }
  return groups.map(({ place, matches }) => ({
    place,
    matches,
    origin: matches === inCountry?.matches ? null : place,
  }));
}

/** The nearest of `candidates`, however far, and those not much farther. */
function nearestTo(place, columns, candidates) {
  const vector = vectorOf(place);
  const least = candidates.reduce((chord, at) => Math.min(chord, chordTo(columns, at, vector)), Infinity);
  return candidates.filter((at) => chordTo(columns, at, vector) <= 1.5 * least + REACH);
}

function eachCameraOnce(groups, cameraCount) {
  const isTaken = new Uint8Array(cameraCount);
  const take = (at) => !isTaken[at] && (isTaken[at] = 1);
  return groups
    .map((group) => ({ ...group, matches: group.matches.filter(take) }))
    .filter(({ matches }) => matches.length > 0);
}

/**
 * The cameras that a query selects, as groups of `{ matches, place?, origin? }`, the likeliest meaning first.
 * `origin` is the point that distances are from. `among` is as for `filterCameras`.
 */
export function selectCameras({ columns }, towns, query, now, among = null) {
  let named = filterCameras(columns, query, now, among);
  const places = query.text ? findPlaces(query.text, towns) : [];
  if (places.length === 0) return [{ matches: named }];

  const [place] = places;
  // "UK" is no search for Ukiah.
  if (place.kind === "country") {
    const word = new RegExp(`(^|[^\\p{L}])${plainWords(query.text)}($|[^\\p{L}])`, "u");
    named = named.filter((at) => word.test(columns.searchText[at]));
  }
  const candidates = filterCameras(columns, { ...query, text: null }, now, among);
  const [first, ...others] = shareOut(columns, candidates, places);
  const rest = [...others, { matches: named }];
  const isMeant = place.weight >= FAMOUS_WEIGHT || rest.every(({ matches }) => matches.length === 0);
  if (first.matches.length === 0 && isMeant && !among && !query.country)
    Object.assign(first, { origin: place, matches: nearestTo(place, columns, candidates) });
  return eachCameraOnce([first, ...rest], columns.x.length);
}
