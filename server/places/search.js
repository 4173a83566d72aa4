import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { englishCountryName } from "../world/countries.js";
import { landmarksBegunBy, landmarksNamed } from "../world/landmarks.js";
import { byDistance, withDistance } from "../world/nearest.js";
import { plainWords } from "../world/words.js";
import { bestMatch } from "./bestMatch.js";
import { kindMeant } from "./categoryWords.js";
import { inLanguage } from "./formatAddress.js";
import { CATEGORIES, NEARBY_M, SAME_TOWN_M } from "./places.js";

const LIMIT = 30;
// Some are dropped as duplicates.
const FETCHED = LIMIT + 6;
const TOWNS = { bestKnown: 5, nearest: 3 };
// A place is often mapped twice, as a point and as its outline, and a town is in the world's list too.
const SAME_PLACE_M = 50;

function isSame(a, b) {
  if (a.placeId === b.placeId) return true;
  if (a.kind !== b.kind || a.key !== b.key) return false;
  if (a.kind === "street" && a.address !== b.address) return false;
  return metersBetween(a, b) < (a.kind === "town" || a.kind === "street" ? SAME_TOWN_M : SAME_PLACE_M);
}

/** The first `LIMIT` different ones of `places`, nearest first. With `text`, the one most likely meant `isBest`. */
function answer(places, { lang, text }) {
  const kept = [];
  for (const found of places) {
    if (kept.length === LIMIT) break;
    const place = { ...found, key: plainWords(found.name) };
    const twin = kept.find((other) => isSame(place, other));
    if (!twin) kept.push(place);
    else for (const field of ["population", "weight", "isNamed"]) twin[field] ??= place[field];
  }
  const best = text && bestMatch(kept, text);
  return kept.sort(byDistance).map((place) => {
    const { placeId, kind, name, address, countryCode, population, lat, lng, distanceM } = place;
    const shown = { address: inLanguage(address, countryCode, lang), distanceM: Math.round(distanceM * 10) / 10 };
    return {
      placeId,
      kind,
      name,
      countryCode,
      population,
      lat,
      lng,
      ...shown,
      rating: null,
      isBest: place === best || undefined,
    };
  });
}

const ofTheWorld = (kind, idOf) => (place) => ({
  ...place,
  kind,
  placeId: idOf(place),
  address: [place.state, englishCountryName(place.countryCode)].filter(Boolean).join(", "),
});
const asTown = ofTheWorld("town", ({ geonameId }) => `geonames:${geonameId}`);
const asLandmark = ofTheWorld("attraction", ({ id }) => `landmark:${id}`);

function worldPlaces(origin, text, towns) {
  const found = withDistance(origin, towns.search(text));
  const named = towns.inArea(text, landmarksNamed).map((landmark) => ({ ...landmark, isNamed: true }));
  const landmarks = named.length > 0 ? named : landmarksBegunBy(text).slice(0, TOWNS.nearest);
  return [
    ...withDistance(origin, landmarks).map(asLandmark),
    ...[...found.slice(0, TOWNS.bestKnown), ...found.toSorted(byDistance).slice(0, TOWNS.nearest)].map(asTown),
  ];
}

const inRegions = (regions, find) => regions.flatMap(({ places }) => find(places)).sort(byDistance);
const isNearby = (place) => place.distanceM <= NEARBY_M;

export const searchCategory = (origin, { category, lang }, { regions }) =>
  answer(
    inRegions(regions, (places) => places.inCategory(origin, category, FETCHED)),
    { lang },
  );

function searchEveryday(origin, { use, text, lang }, { regions }) {
  function find(places) {
    const used = places.usedAs(origin, use, FETCHED);
    return used.length > 0 ? used : places.matching(origin, text, FETCHED);
  }
  return answer(inRegions(regions, find).filter(isNearby), { lang });
}

/** Towns go in first, so that a city is never crowded out by the cafés that are named after it. */
export function searchText(origin, { text, lang }, atlas) {
  const kind = kindMeant(text, lang);
  if (CATEGORIES.includes(kind)) return searchCategory(origin, { category: kind, lang }, atlas);
  if (kind) return searchEveryday(origin, { use: kind, text, lang }, atlas);

  const { regions, towns } = atlas;
  const matches = inRegions(regions, (places) => places.matching(origin, text, FETCHED));
  const ownTowns = inRegions(regions, (places) => places.townsMatching(origin, text, TOWNS.nearest));
  const nearby = matches.filter(isNearby);
  return answer(
    [
      ...ownTowns.slice(0, TOWNS.nearest),
      ...worldPlaces(origin, text, towns),
      ...(nearby.length > 0 ? nearby : matches),
    ],
    { lang, text },
  );
}
