// Finding towns and countries by a whole name, in any language.
import { englishCountryName } from "./countries.js";
import { plainWords, queryWords } from "./words.js";

/** So many towns are also found by the start of another name, as "Моск" is typed. */
export const BEST_KNOWN_TOWNS = 1000;
const MIN_START_LENGTH = 4;
// Other names include former ones: Toronto was York. So they count for less, yet "Londres" is still London.
const OTHER_NAME_SHARE = 0.05;
// One that starts as its own does is the same name in another language: Geneva is Genève.
const SPELLING = { letters: 4, share: 0.5 };
const CAPITAL_WEIGHT = 4;

/** How well known a town is. */
export const weightOf = ({ population, isCapital }) => population * (isCapital ? CAPITAL_WEIGHT : 1);

// "Washington" and "Saint Louis" are those cities' own names as much as "Washington, D.C." and "St. Louis".
const spelledOut = (words) => `${words} `.replace(/^st /, "saint ");
const isFormOf = (name, key) => spelledOut(plainWords(name)).startsWith(spelledOut(key));

const startOf = (words) => words.slice(0, SPELLING.letters);

function shareOf(key, name) {
  if (isFormOf(name, key)) return 1;
  return startOf(plainWords(name)) === startOf(key) ? SPELLING.share : OTHER_NAME_SHARE;
}

export function openTownNames(db, columns) {
  const towns = (names, where) =>
    db.prepare(`SELECT ${columns}, isOwn, key FROM ${names} CROSS JOIN towns USING (id) ${where}`);
  const called = towns("town_names", "WHERE key = ?");
  const calledAny = towns("town_names", "WHERE key IN (SELECT value FROM json_each(?))");
  const starting = towns(
    "town_names INDEXED BY best_known_names",
    `WHERE key > @key AND key < @key || char(1114111) AND town_names.id < ${BEST_KNOWN_TOWNS} ORDER BY id LIMIT 3`,
  );
  const areas = db.prepare("SELECT countryCode, state FROM area_names WHERE key = ?");
  const country = db.prepare(
    "SELECT countries.* FROM area_names JOIN countries USING (countryCode) WHERE key = ? AND standsAlone",
  );

  const weighed = (rows) =>
    rows
      .map(({ isOwn, key, ...town }) => ({
        ...town,
        weight: weightOf(town) * (isOwn ? 1 : shareOf(key, town.name)),
      }))
      .sort((a, b) => b.weight - a.weight);

  /** Gives `holds(place)`: whether `key` names its country or its state. */
  function areaCalled(key) {
    const named = areas.all(key);
    return ({ countryCode, countryCodes = [countryCode], state }) =>
      named.some((area) => countryCodes.includes(area.countryCode) && (!area.state || area.state === state));
  }

  /** Whether `words` name the place's country or state, or one after the other. */
  function liesIn(place, words) {
    const isArea = (count) => areaCalled(words.slice(0, count).join(" "))(place);
    return words.length === 0 || words.some((_, at) => isArea(at + 1) && liesIn(place, words.slice(at + 1)));
  }

  /** What `find(key)` gives for the longest start of `text` whose rest is where it lies: "Innsbruck, Austria". */
  function inArea(text, find) {
    const words = queryWords(text);
    for (let count = words.length; count > 0; count--) {
      const found = find(words.slice(0, count).join(" ")).filter((place) => liesIn(place, words.slice(count)));
      if (found.length > 0) return found;
    }
    return [];
  }

  return {
    inArea,
    areaCalled,

    /** The towns that have `key`, in plain words, as a name, the likeliest first, each with its `weight`. */
    called: (key) => weighed(called.all(key)),

    calledAny: (keys) => weighed(calledAny.all(JSON.stringify(keys))),

    /** The towns that `text` names in full, the likeliest first, each with its `weight`. */
    named: (text) => weighed(inArea(text, (key) => called.all(key))),

    /** The best-known cities that have a name which starts with `text`. */
    begunBy(text) {
      const key = queryWords(text).join(" ");
      return key.length < MIN_START_LENGTH ? [] : weighed(starting.all({ key }));
    },

    /** Its position is that of the town nearest to the middle of all of its towns, and `radiusM` holds nearly all. */
    countryNamed(text) {
      const found = country.get(plainWords(text));
      return found && { ...found, name: englishCountryName(found.countryCode) };
    },
  };
}
