import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import envPaths from "env-paths";
import { findNearest, IN_BOX, NEAREST_FIRST } from "./nearest.js";
import { plainWords, prefixTerms } from "./words.js";

// The number rises with each change to what buildTowns.js writes.
const FILE_NAME = "towns-1.sqlite";
const COLUMNS = "geonameId, towns.name, countryCode, state, population, lat, lng";
const SEARCH_LIMIT = 10;
const HALF_THE_EARTH_M = 20_004_000;

// The towns are the same for every data folder, so they live in the user's cache where there is one to write to.
function townsFolder(dataDir) {
  const { cache } = envPaths("map-explorer", { suffix: "" });
  try {
    fs.mkdirSync(cache, { recursive: true });
    fs.accessSync(cache, fs.constants.W_OK);
    return cache;
  } catch {
    fs.mkdirSync(dataDir, { recursive: true });
    return dataDir;
  }
}

/** The world's towns of 1,000 people or more, from GeoNames. The first call on a machine builds their index. */
export function openTowns(dataDir) {
  const file = path.join(townsFolder(dataDir), FILE_NAME);
  if (!fs.existsSync(file)) execFileSync(process.execPath, [path.join(import.meta.dirname, "buildTowns.js"), file]);
  const db = new Database(file, { readonly: true });
  db.pragma("cache_size = -4000");

  const inBox = `FROM town_boxes CROSS JOIN towns USING (id) WHERE ${IN_BOX}`;
  const matching = `FROM town_words CROSS JOIN towns ON id = town_words.rowid WHERE town_words MATCH @match`;
  const nearest = db.prepare(`SELECT ${COLUMNS} ${inBox} AND NOT isDistrict ${NEAREST_FIRST} LIMIT 2`);
  const labels = db.prepare(`SELECT id AS rank, name, population, isCapital, lat, lng ${inBox} AND minZoom <= @zoom`);
  const named = db.prepare(`SELECT ${COLUMNS} FROM towns WHERE key = ? ORDER BY id LIMIT ${SEARCH_LIMIT}`);
  const bestKnown = db.prepare(`SELECT ${COLUMNS} ${matching} ORDER BY town_words.rowid LIMIT ${SEARCH_LIMIT}`);

  return {
    /** With `maxM`, it is undefined where no town is that near. */
    nearest: ({ lat, lng }, maxM = HALF_THE_EARTH_M) =>
      findNearest({ lat, lng }, { count: 1, startM: 5000, maxM }, (box) => nearest.all({ ...box, lat, lng }))[0],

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
