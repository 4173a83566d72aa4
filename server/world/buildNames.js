// The tables that lead from a whole name, in any language, to a town or a country.
import { angleBetween, EARTH_RADIUS_M, vectorOf } from "../../src/utils/geo/sphere.js";
import { namesOfCountry, PARTS_OF_THE_UK, US_STATES } from "./areaNames.js";
import { BEST_KNOWN_TOWNS } from "./townNames.js";
import { firstPartOf, otherSpellingOf, plainWords } from "./words.js";

// GeoNames adds machine-made spellings in lower case, and airport codes, which only a metropolis goes by.
const isUsed = (name, id) => !/^[a-z]/.test(name) && (id < BEST_KNOWN_TOWNS || !/^[A-Z]{3}$/.test(name));

function middleOf(towns) {
  const vectors = towns.map(vectorOf);
  const sum = (axis) => vectors.reduce((total, vector) => total + vector[axis], 0);
  const [x, y, z] = ["x", "y", "z"].map(sum);
  const closeness = vectors.map((vector) => vector.x * x + vector.y * y + vector.z * z);
  return towns[closeness.indexOf(closeness.reduce((a, b) => Math.max(a, b)))];
}

// A country's far islands would otherwise shrink its mainland to a speck.
const FRAMED_SHARE = 0.98;

function radiusAround(middle, towns) {
  const axis = vectorOf(middle);
  const angles = Float64Array.from(towns, (town) => angleBetween(axis, vectorOf(town))).sort();
  return Math.round(angles[Math.ceil(angles.length * FRAMED_SHARE) - 1] * EARTH_RADIUS_M);
}

function writeAreas(db, towns) {
  const insertCountry = db.prepare("INSERT INTO countries VALUES (?, ?, ?, ?, ?)");
  const insertName = db.prepare("INSERT OR IGNORE INTO area_names VALUES (?, ?, ?, ?)");
  const byCountry = {};
  for (const town of towns) (byCountry[town.countryCode] ??= []).push(town);
  for (const [code, own] of Object.entries(byCountry)) {
    const middle = middleOf(own);
    const townspeople = own.reduce((sum, town) => sum + town.population, 0);
    insertCountry.run(code, middle.lat, middle.lng, radiusAround(middle, own), townspeople);
    for (const name of namesOfCountry(code)) insertName.run(plainWords(name), code, "", 1);
    insertName.run(plainWords(code), code, "", 0);
  }
  for (const name of PARTS_OF_THE_UK) insertName.run(plainWords(name), "GB", "", 0);
  for (const { state, name } of US_STATES)
    for (const text of [state, name]) insertName.run(plainWords(text), "US", state, 0);
}

/** A town's id is its place in `towns`. */
export function writeNames(db, towns) {
  db.exec(`
  CREATE TABLE town_names (key, id, isOwn, PRIMARY KEY (key, id)) WITHOUT ROWID;
  CREATE TABLE countries (countryCode PRIMARY KEY, lat, lng, radiusM, townspeople);
  CREATE TABLE area_names (key, countryCode, state, standsAlone, PRIMARY KEY (key, countryCode, state)) WITHOUT ROWID;`);
  const keys = towns.map(({ key, name: own, otherNames }, id) => {
    const others = otherNames.split(",").filter((name) => name !== own && isUsed(name, id));
    return [...new Set([key, ...[...others, firstPartOf(own) ?? own, otherSpellingOf(own)].map(plainWords)])];
  });
  // Sorted rows fill their pages.
  db.prepare(
    `INSERT INTO town_names SELECT name.value, town.key, name.key = 0 FROM json_each(?) town, json_each(town.value) name
    WHERE name.value != '' ORDER BY 1, 2`,
  ).run(JSON.stringify(keys));
  db.exec(`CREATE INDEX best_known_names ON town_names (key) WHERE id < ${BEST_KNOWN_TOWNS}`);
  writeAreas(db, towns);
}
