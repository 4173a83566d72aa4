import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { englishCountryName } from "../world/countries.js";
import { byDistance, withDistance } from "../world/nearest.js";
import { plainWords } from "../world/words.js";
import { NEARBY_M, SAME_TOWN_M } from "./places.js";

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

/** The first `LIMIT` different ones of `places`, nearest first. */
function answer(places) {
  const kept = [];
  for (const found of places) {
    if (kept.length === LIMIT) break;
    const place = { ...found, key: plainWords(found.name) };
    const twin = kept.find((other) => isSame(place, other));
    if (!twin) kept.push(place);
    else if (place.population) twin.population ??= place.population;
  }
  return kept
    .sort(byDistance)
    .map(({ key, distanceM, ...place }) => ({ ...place, distanceM: Math.round(distanceM * 10) / 10, rating: null }));
}

function worldTowns(origin, text, towns) {
  const found = withDistance(origin, towns.search(text));
  return [...found.slice(0, TOWNS.bestKnown), ...found.toSorted(byDistance).slice(0, TOWNS.nearest)].map(
    ({ geonameId, state, isCapital, isNamed, weight, ...town }) => ({
      placeId: `geonames:${geonameId}`,
      kind: "town",
      address: [state, englishCountryName(town.countryCode)].filter(Boolean).join(", "),
      ...town,
    }),
  );
}

export const searchCategory = (origin, category, { regions }) =>
  answer(regions.flatMap(({ places }) => places.inCategory(origin, category, FETCHED)).sort(byDistance));

/** Towns go in first, so that a city is never crowded out by the cafés that are named after it. */
export function searchText(origin, text, { regions, towns }) {
  const inRegions = (find) => regions.flatMap(({ places }) => find(places)).sort(byDistance);
  const matches = inRegions((places) => places.matching(origin, text, FETCHED));
  const nearby = matches.filter((place) => place.distanceM <= NEARBY_M);
  return answer([
    ...inRegions((places) => places.townsMatching(origin, text, TOWNS.nearest)).slice(0, TOWNS.nearest),
    ...worldTowns(origin, text, towns),
    ...(nearby.length > 0 ? nearby : matches),
  ]);
}
