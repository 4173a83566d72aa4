import { angleBetween, EARTH_RADIUS_M, vectorOf } from "../../../src/utils/geo/sphere.js";
import { openQueries } from "../cachedDatabase.js";
import { GAZETTEER } from "../databases.js";
import { readFootprint } from "./footprint.js";
import { keyOf, withoutKindWords } from "./kindWords.js";

const MAX_NAMESAKES = 12;
// "Yellowstone" is the park, but "Superior" is a town before it is the lake.
const BARE = { share: 0.15, maxWeight: 90_000 };
// "LAX" is the airport before it is the city, which has the code among its names.
const CODE_WEIGHT = 1_000_000;

const toPlace = ({ kind, name, countries, lat, lng, radiusKm, footprint }, weight) => ({
  kind,
  name,
  // The Alps are in several countries, and the Baltic is in none.
  countryCode: countries.length === 2 ? countries : null,
  countryCodes: countries.split(" "),
  lat,
  lng,
  radiusM: radiusKm * 1000,
  covers: footprint && readFootprint(footprint),
  weight,
});

/** Whether `point` is in a place of the gazetteer, or within `marginM` of one that has no footprint. */
export const liesWithin = (point, place, marginM = 0) =>
  place.covers
    ? place.covers(point.lat, point.lng)
    : angleBetween(vectorOf(place), vectorOf(point)) * EARTH_RADIUS_M <= (place.radiusM ?? 0) + marginM;

function queriesOn(db) {
  // It is asked a few times a search, so the system's own cache serves.
  db.pragma("cache_size = -500");
  const called = db.prepare("SELECT * FROM names CROSS JOIN places USING (id) WHERE key = ?");
  const rowsFor = (words, isCode = false) =>
    called.all(keyOf(words)).filter(({ form }) => (form === "code") === isCode);

  return {
    /** The places that plain `words` name, with or without the word for their kind, the best known first. One `isBare` if its name has that word and `words` lack it. */
    named(words) {
      const found = new Map();
      function add(row, isBare = false) {
        const weight = isBare ? Math.min(row.weight * BARE.share, BARE.maxWeight) : row.weight;
        if (weight > (found.get(row.id)?.weight ?? 0)) found.set(row.id, { row, weight, isBare });
      }
      for (const row of rowsFor(words)) add(row, row.form === "bare" && row.kind !== "region");
      for (const [kind, rest] of Object.entries(withoutKindWords(words)))
        for (const row of rowsFor(rest)) if (row.kind === kind) add(row);
      return [...found.values()]
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MAX_NAMESAKES)
        .map(({ row, weight, isBare }) => ({ ...toPlace(row, weight), isBare }));
    },

    /** The places of a `kind`, "airport" or "region", that have this code in lower case, such as "lax" or "nsw". */
    coded: (code, kind) =>
      rowsFor(code, true)
        .filter((row) => row.kind === kind)
        .map((row) => toPlace(row, CODE_WEIGHT)),

    /** The `{ name, lat, lng, weight }` of every place of a `kind`. */
    ofKind: (kind) => db.prepare("SELECT name, lat, lng, weight FROM places WHERE kind = ?").all(kind),
  };
}

/** The world's regions, lakes, islands, mountains, parks, coasts, airports and sights. */
export const openGazetteer = (dataDir) => openQueries(dataDir, GAZETTEER, queriesOn);
