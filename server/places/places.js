// Searching the places of one region.
import { CATEGORY_TAGS } from "../regions/tags.js";
import { findNearest, IN_BOX, NEAREST_FIRST, withDistance } from "../world/nearest.js";
import { queryWords, WORD_INDEX } from "../world/words.js";
import { otherSpacings, typedWords } from "./spelling.js";
import { openVocabulary } from "./vocabulary.js";

export const CATEGORIES = Object.keys(CATEGORY_TAGS);
export const NEARBY_M = 50_000;
export const SAME_TOWN_M = 10_000;

// Places are stored from south to north, so a band of latitude is a range of ids, which the word index can skip to.
export const PLACE_SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, placeId, kind, name, address, countryCode, lat, lng);
  CREATE INDEX places_by_lat ON places (lat);
  CREATE VIRTUAL TABLE place_words USING fts5(name, town, number, area, ${WORD_INDEX});
  ${CATEGORIES.map((category) => `CREATE VIRTUAL TABLE ${category}_boxes USING rtree(id, west, east, south, north);`).join("\n")}`;

/** The word under which places of an everyday kind are indexed. Nobody types one that starts so. */
export const wordForUse = (use) => `zzuse${use}`;

const COLUMNS = "placeId, kind, places.name, address, countryCode, lat, lng";
const REACH = { startM: 600, maxM: NEARBY_M };
// Each step of a search by text reads its whole band of latitude again, so it crosses empty land in few steps.
const TEXT_REACH = { ...REACH, growthIfEmpty: 9 };
// A name that so few places bear is meant exactly, and is found from anywhere.
const RARE = 10;
const SORTED_AT_ONCE = 500;

export function openPlaces(db) {
  const nearestFirst = (from) => db.prepare(`SELECT ${COLUMNS} FROM ${from} ${NEAREST_FIRST} LIMIT @count`);
  const byCategory = Object.fromEntries(
    CATEGORIES.map((category) => [
      category,
      nearestFirst(`${category}_boxes CROSS JOIN places USING (id) WHERE ${IN_BOX}`),
    ]),
  );
  const matching = "place_words CROSS JOIN places ON id = place_words.rowid WHERE place_words MATCH @match";
  const anywhere = nearestFirst(matching);
  const inBox = nearestFirst(`${matching} AND lng BETWEEN @west AND @east AND place_words.rowid
    BETWEEN (SELECT id FROM places WHERE lat >= @south ORDER BY lat, id LIMIT 1)
    AND (SELECT id FROM places WHERE lat <= @north ORDER BY lat DESC, id DESC LIMIT 1)`);
  const sights = db.prepare(
    `SELECT ${COLUMNS} FROM (SELECT rowid AS id FROM place_words WHERE place_words MATCH @match LIMIT ${SORTED_AT_ONCE})
    CROSS JOIN places USING (id) WHERE kind IN ('town', 'attraction', 'park', 'place') ORDER BY length(name) LIMIT @count`,
  );
  const countMatches = db
    .prepare(`SELECT count(*) FROM (SELECT 1 FROM place_words WHERE place_words MATCH ? LIMIT ${SORTED_AT_ONCE})`)
    .pluck();
  const termFor = openVocabulary(db, "place_words");
  // The word index can skip to a band of latitude, but would read all of it to find that a box lies beside the region.
  const measureSides = db.prepare("SELECT min(lng) AS west, max(lng) AS east FROM places");
  let sides;
  const isBeside = ({ west, east }) => west > (sides ??= measureSides.get()).east || east < sides.west;

  function nearestMatches(origin, match, count) {
    const matches = countMatches.get(match);
    if (matches === 0) return undefined;
    const query = { ...origin, match, count };
    if (matches >= SORTED_AT_ONCE)
      return findNearest(origin, { ...TEXT_REACH, count }, (box) =>
        isBeside(box) ? [] : inBox.all({ ...query, ...box }),
      );
    return withDistance(origin, anywhere.all(query)).filter((place) => matches <= RARE || place.distanceM <= NEARBY_M);
  }

  // The index holds "McDonald's" as two words.
  const termWithPossessive = (word) =>
    /..s$/.test(word) ? `(${termFor(word)} OR ("${word.slice(0, -1)}" AND "s"))` : termFor(word);

  function respaced(origin, words, count) {
    const choices = otherSpacings(words, termWithPossessive).map((terms) => `(${terms.join(" AND ")})`);
    return choices.length > 0 ? nearestMatches(origin, `name: (${choices.join(" OR ")})`, count) : undefined;
  }

  return {
    inCategory: (origin, category, count) =>
      findNearest(origin, { ...REACH, count }, (box) => byCategory[category].all({ ...origin, ...box, count })),

    /** Places of an everyday kind, such as "pharmacy". A region that release 1.0 added has none. */
    usedAs: (origin, use, count) => nearestMatches(origin, `area: "${wordForUse(use)}"`, count) ?? [],

    /** Places whose names hold every word. Failing that, the words may be an address, or be spaced otherwise. */
    matching(origin, text, count) {
      const words = typedWords(text);
      const terms = words.map(termWithPossessive);
      if (terms.length === 0) return [];
      const all = terms.join(" AND ");
      const numbers = words.filter((word) => /^\d/.test(word)).map((word) => `number: "${word}"`);
      const asAddress = `(${[`name: ${terms[0]}`, ...numbers].join(" OR ")}) AND ${all}`;
      return (
        nearestMatches(origin, `name: (${all})`, count) ??
        nearestMatches(origin, asAddress, count) ??
        respaced(origin, words, count) ??
        []
      );
    },

    /** Towns, sights, peaks and the like that have all of `words`, which are plain, in one of their names. */
    sightsMatching: (words, count) =>
      sights.all({ match: `name: (${words.map((word) => `"${word}"`).join(" AND ")})`, count }),

    /** Towns and districts, however far away. */
    townsMatching(origin, text, count) {
      const all = queryWords(text).map(termFor).join(" AND ");
      return all ? withDistance(origin, anywhere.all({ ...origin, match: `town: (${all})`, count })) : [];
    },
  };
}
