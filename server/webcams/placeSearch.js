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

function firstInReach({ x, y, z }, at, groups) {
  for (let index = 0; index < groups.length; index++) {
    const { vector } = groups[index];
    if (x[at] * vector.x + y[at] * vector.y + z[at] * vector.z >= 1 - REACH ** 2 / 2) return groups[index];
  }
  return null;
}

/** For each of `places`, the `candidates` that no earlier one has: those in a country, or within reach of a point. */
function shareOut(columns, candidates, places) {
  const groups = places.map((place) => ({ place, vector: vectorOf(place), matches: [] }));
  const inCountry = places[0].kind === "country" ? groups[0] : null;
  const country = inCountry ? columns.countryCodes.indexOf(places[0].countryCode) : -1;
  const byLatitude = Array.from({ length: 181 }, () => []);
  for (const group of groups.slice(inCountry ? 1 : 0)) {
    const bands = [-REACH_DEGREES, REACH_DEGREES].map((step) => Math.floor(group.place.lat + step + 90));
    for (const band of new Set(bands)) byLatitude[band]?.push(group);
  }
  for (let step = 0; step < candidates.length; step++) {
    const at = candidates[step];
    const near = byLatitude[Math.floor(columns.lat[at] + 90)];
    const group = columns.country[at] === country ? inCountry : firstInReach(columns, at, near);
    group?.matches.push(at);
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
