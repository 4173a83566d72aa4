import path from "node:path";
import { openCachedDatabase } from "./cachedDatabase.js";
import { boxesAround, findNearest, IN_BOX, NEAREST_FIRST, withDistance } from "./nearest.js";
import { plainWords, prefixTerms } from "./words.js";

// The number rises with each change to what buildTowns.js writes.
const FILE_NAME = "towns-1.sqlite";
const COLUMNS = "geonameId, towns.name, countryCode, state, population, lat, lng";
const SEARCH_LIMIT = 10;
const PEOPLE_PER_M2 = 0.006;
const LARGEST_CITY_RADIUS_M = 15_000;
const HALF_THE_EARTH_M = 20_004_000;

/** The world's towns of 1,000 people or more, from GeoNames. The first call on a machine builds their index. */
export function openTowns(dataDir) {
  const db = openCachedDatabase(dataDir, FILE_NAME, path.join(import.meta.dirname, "buildTowns.js"));

  const inBox = `FROM town_boxes CROSS JOIN towns USING (id) WHERE ${IN_BOX}`;
  const matching = `FROM town_words CROSS JOIN towns ON id = town_words.rowid WHERE town_words MATCH @match`;
  const nearest = db.prepare(`SELECT ${COLUMNS} ${inBox} AND NOT isDistrict ${NEAREST_FIRST} LIMIT 2`);
  const around = db.prepare(`SELECT ${COLUMNS} ${inBox} AND NOT isDistrict ORDER BY id LIMIT 30`);
  const labels = db.prepare(`SELECT id AS rank, name, population, isCapital, lat, lng ${inBox} AND minZoom <= @zoom`);
  const named = db.prepare(`SELECT ${COLUMNS} FROM towns WHERE key = ? ORDER BY id`);
  const bestKnown = db.prepare(`SELECT ${COLUMNS} ${matching} ORDER BY town_words.rowid LIMIT ${SEARCH_LIMIT}`);

  return {
    /** With `maxM`, it is undefined where no town is that near. */
    nearest: ({ lat, lng }, maxM = HALF_THE_EARTH_M) =>
      findNearest({ lat, lng }, { count: 1, startM: 5000, maxM }, (box) => nearest.all({ ...box, lat, lng }))[0],

    /** The town that a point belongs to: one whose built-up area likely holds it, or else the nearest. */
    homeOf(point, countryCode, maxM) {
      const depth = (town) => town.distanceM / Math.sqrt(town.population / PEOPLE_PER_M2 / Math.PI);
      const rows = boxesAround(point, LARGEST_CITY_RADIUS_M).flatMap((box) => around.all(box));
      const [home] = withDistance(
        point,
        rows.filter((town) => town.countryCode === countryCode),
      )
        .filter((town) => depth(town) < 1)
        .sort((a, b) => depth(a) - depth(b));
      return home ?? this.nearest(point, maxM);
    },

    /** Towns of exactly that name, then those whose words start so ("san fr", "paris tx"); the best known first. */
    search(text) {
      const terms = prefixTerms(text);
      if (terms.length === 0) return [];
      const towns = [...named.all(plainWords(text)), ...bestKnown.all({ match: `name: ${terms.join(" ")}` })];
      return [...new Map(towns.map((town) => [town.geonameId, town])).values()];
    },

    /** The towns that a map tile of this box and zoom names. */
    labelsIn: (box, zoom) => labels.all({ ...box, zoom }),

    close: () => db.close(),
  };
}
