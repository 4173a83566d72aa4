// What a typed text finds: the cameras around each place of that name, and then those that have it in their own.
import { EARTH_RADIUS_M, vectorOf } from "../../../src/utils/geo/sphere.js";
import { RADIANS } from "../../../src/utils/math.js";
import { findPlaces } from "../../world/findPlace.js";
import { guessPlaces } from "../../world/guessPlace.js";
import { plainWords } from "../../world/words.js";
import { filterCameras } from "./filters.js";

// As an angle, and near enough as a chord of the unit sphere.
const REACH = 30_000 / EARTH_RADIUS_M;
// A text that names a place as well known as this means that place, even where cameras have it in their names.
const FAMOUS_WEIGHT = 100_000;
// But where it has no camera, a namesake with this share of its weight is meant if it has: Valencia is then in Spain.
const RIVAL_SHARE = 0.25;
// Far cameras must not bury those that a lesser namesake has.
const FAR_BEFORE_OTHERS = 4;

const chordTo = ({ x, y, z }, at, vector) =>
  Math.sqrt((x[at] - vector.x) ** 2 + (y[at] - vector.y) ** 2 + (z[at] - vector.z) ** 2);

/** `holds(at)` says whether a camera is in or around the place, which reaches `degrees` north and south at most. */
function surroundingsOf(place, { x, y, z, lat, lng, country, countryCodes }) {
  if (place.kind === "country") {
    const index = countryCodes.indexOf(place.countryCode);
    return { degrees: 180, holds: (at) => country[at] === index };
  }
  const { covers, radiusM = 0 } = place;
  const extent = Math.max(REACH, radiusM / EARTH_RADIUS_M);
  const least = Math.cos(covers ? REACH : extent);
  const middle = vectorOf(place);
  const isNear = (at) => x[at] * middle.x + y[at] * middle.y + z[at] * middle.z >= least;
  return {
    degrees: extent / RADIANS,
    holds: covers ? (at) => covers(lat[at], lng[at]) || isNear(at) : isNear,
  };
}

/** For each of `places`, the `candidates` in or around it that no earlier one has. */
function shareOut(columns, candidates, places) {
  const groups = places.map((place) => ({ place, matches: [], ...surroundingsOf(place, columns) }));
  const byLatitude = Array.from({ length: 181 }, (_, band) =>
    groups.filter(({ place, degrees }) => Math.abs(band - 89.5 - place.lat) <= degrees + 0.5),
  );
  for (let step = 0; step < candidates.length; step++) {
    const at = candidates[step];
    const near = byLatitude[Math.floor(columns.lat[at] + 90)];
    let index = 0;
    while (index < near.length && !near[index].holds(at)) index++;
    if (index < near.length) near[index].matches.push(at);
  }
  return groups.map(({ place, matches }) => ({ place, matches, origin: place.kind === "country" ? null : place }));
}

/** The nearest of `candidates`, however far, and those not much farther, up to a `count`. */
function nearestTo(place, columns, candidates, count) {
  const vector = vectorOf(place);
  const least = candidates.reduce((chord, at) => Math.min(chord, chordTo(columns, at, vector)), Infinity);
  const near = candidates.filter((at) => chordTo(columns, at, vector) <= 1.5 * least + REACH);
  if (near.length <= count) return near;
  const chords = Float64Array.from(near, (at) => chordTo(columns, at, vector));
  const farthest = chords.toSorted()[count - 1];
  return near.filter((_, step) => chords[step] <= farthest);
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
export function selectCameras({ columns }, atlas, query, now, among = null) {
  let named = filterCameras(columns, query, now, among);
  if (!query.text) return [{ matches: named }];
  let places = findPlaces(query.text, atlas);
  if (places.length === 0 && named.length === 0) places = guessPlaces(query.text, atlas);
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
  const isAlone = rest.every(({ matches }) => matches.length === 0);
  const hasRival = others.some((other) => other.matches.length > 0 && other.place.weight >= RIVAL_SHARE * place.weight);
  const isMeant = isAlone || (place.weight >= FAMOUS_WEIGHT && !hasRival);
  if (first.matches.length === 0 && isMeant && !among && !query.country) {
    const matches = nearestTo(place, columns, candidates, isAlone ? Infinity : FAR_BEFORE_OTHERS);
    Object.assign(first, { origin: place, matches });
  }
  return eachCameraOnce([first, ...rest], columns.x.length);
}
