import Flatbush from "flatbush";
import { openQueries } from "./cachedDatabase.js";
import { TOWNS } from "./databases.js";
import { boxesAround, findNearest, NEAREST_FIRST, withDistance } from "./nearest.js";
import { openTownNames, weightOf } from "./townNames.js";
import { queryWords } from "./words.js";

const COLUMNS = "geonameId, towns.name, countryCode, state, population, isCapital, lat, lng";
const SEARCH_LIMIT = 10;
const PEOPLE_PER_M2 = 0.006;
const LARGEST_CITY_RADIUS_M = 15_000;
const HALF_THE_EARTH_M = 20_004_000;

// It takes 5 MB, so it is read only once a position is asked about.
function readIndex(db) {
  const { positions, labelZooms } = db.prepare("SELECT * FROM town_index").get();
  return { positions: Flatbush.from(positions.buffer, positions.byteOffset), labelZooms };
}

function queriesOn(db) {
  let index;

  /** Gives `rowsIn(box, parameters)`, for the towns in a box that are labelled by `parameters.zoom`, if it is given. */
  function inBox(columns, rest = "") {
    const select = db.prepare(`SELECT ${columns} FROM json_each(@ids) CROSS JOIN towns ON towns.id = value ${rest}`);
    return ({ west, south, east, north }, { zoom = Infinity, lat, lng } = {}) => {
      const { positions, labelZooms } = (index ??= readIndex(db));
      const ids = positions.search(west, south, east, north, (id) => labelZooms[id] <= zoom);
      return ids.length > 0 ? select.all({ ids: `[${ids}]`, lat, lng }) : [];
    };
  }

  const matching = `FROM town_words CROSS JOIN towns ON id = town_words.rowid WHERE town_words MATCH @match`;
  const nearest = inBox(COLUMNS, `WHERE NOT isDistrict ${NEAREST_FIRST} LIMIT 2`);
  const around = inBox(COLUMNS, "WHERE NOT isDistrict ORDER BY towns.id LIMIT 30");
  const labels = inBox("towns.id AS rank, name, population, isCapital, lat, lng");
  const names = openTownNames(db, COLUMNS);
  const bestKnown = db.prepare(`SELECT ${COLUMNS} ${matching} ORDER BY town_words.rowid LIMIT ${SEARCH_LIMIT}`);

  return {
    ...names,

    /** With `maxM`, it is undefined where no town is that near. */
    nearest: (point, maxM = HALF_THE_EARTH_M) =>
      findNearest(point, { count: 1, startM: 5000, maxM }, (box) => nearest(box, point))[0],

    /** The town that a point belongs to: one whose built-up area likely holds it, or else the nearest. */
    homeOf(point, countryCode, maxM) {
      const depth = (town) => town.distanceM / Math.sqrt(town.population / PEOPLE_PER_M2 / Math.PI);
      const rows = boxesAround(point, LARGEST_CITY_RADIUS_M).flatMap((box) => around(box));
      const [home] = withDistance(
        point,
        rows.filter((town) => town.countryCode === countryCode),
      )
        .filter((town) => depth(town) < 1)
        .sort((a, b) => depth(a) - depth(b));
      return home ?? this.nearest(point, maxM);
    },

    /** Towns of exactly that name, which are `isNamed`, then those whose words start so ("san fr"); the best known first. */
    search(text) {
      const terms = queryWords(text).map((word) => `"${word}"*`);
      if (terms.length === 0) return [];
      const named = names.named(text).map((town) => ({ ...town, isNamed: true }));
      const begun = bestKnown
        .all({ match: `name: ${terms.join(" ")}` })
        .map((town) => ({ ...town, weight: weightOf(town) }));
      const towns = [...named, ...[...begun, ...names.begunBy(text)].sort((a, b) => b.weight - a.weight)];
      return towns.filter((town, index) => towns.findIndex((other) => other.geonameId === town.geonameId) === index);
    },

    /** The towns that a map tile of this box and zoom names. */
    labelsIn: (box, zoom) => labels(box, { zoom }),
  };
}

/** The world's towns of 1,000 people or more, from GeoNames. The first call on a machine builds their index. */
export const openTowns = (dataDir) => openQueries(dataDir, TOWNS, queriesOn);
