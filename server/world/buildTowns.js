// Writes the GeoNames towns, which take 70 MB of heap as a list, to SQLite.
import Flatbush from "flatbush";
import { mercatorY } from "../../src/utils/geo/viewport.js";
import { writeNames } from "./buildNames.js";
import { writeCachedDatabase } from "./cachedDatabase.js";
import { englishCountryName } from "./countries.js";
import { readGeonames } from "./geonames.js";
import { weightOf } from "./townNames.js";
import { plainWords, WORD_INDEX } from "./words.js";

const CAPITAL = "PPLC";
const DISTRICT = "PPLX";
// Some of these are lived in still, as Fgura is, so they are found by name but never label or place anything.
const GONE = ["PPLH", "PPLQ", "PPLW", "PPLCH"];
const NO_LABEL = 255;
// A town is labelled from the first zoom at which it is this large, and the largest in its part of the tile.
const MIN_WEIGHT_BY_ZOOM = [Infinity, Infinity, 8e6, 1.5e6, 400e3, 100e3, 30e3, 8e3, 2e3, 0];
const CELLS_PER_TILE = 6;

const cities = readGeonames().map((city) =>
  Object.assign(city, { key: plainWords(city.name), isCapital: city.featureCode === CAPITAL }),
);
const takenCells = MIN_WEIGHT_BY_ZOOM.map(() => new Set());

function claimLabelZoom(city) {
  let minZoom = MIN_WEIGHT_BY_ZOOM.length;
  if (GONE.includes(city.featureCode)) return NO_LABEL;
  if (city.featureCode === DISTRICT) return minZoom + 1;
  const { lng, lat } = city;
  for (let zoom = minZoom - 1; weightOf(city) >= MIN_WEIGHT_BY_ZOOM[zoom]; zoom--) {
    const cells = CELLS_PER_TILE * 2 ** zoom;
    const cell = Math.floor(mercatorY(lat) * cells) * cells + Math.floor((lng / 360 + 0.5) * cells);
    if (takenCells[zoom].has(cell)) break;
    takenCells[zoom].add(cell);
    minZoom = zoom;
  }
  return minZoom;
}

writeCachedDatabase((db) => {
  db.exec(`
  CREATE TABLE towns (id INTEGER PRIMARY KEY, geonameId, name, countryCode, state, population, isCapital,
    isDistrict, lat, lng);
  CREATE TABLE town_index (positions, labelZooms);
  CREATE VIRTUAL TABLE town_words USING fts5(name, area, ${WORD_INDEX});`);
  const insertTown = db.prepare("INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)");
  const countryWords = new Map(
    [...new Set(cities.map((city) => city.countryCode))].map((code) => [
      code,
      plainWords(`${code} ${englishCountryName(code)}`),
    ]),
  );

  // Ids count from the best-known town down, so that an index gives its matches in that order with no sorting.
  const towns = cities.toSorted((a, b) => weightOf(b) - weightOf(a));
  // SQLite's own R*Tree takes seconds to fill.
  const positions = new Flatbush(towns.length);
  const labelZooms = new Uint8Array(towns.length);
  for (const [id, city] of towns.entries()) {
    const { geonameId, name, countryCode, population, featureCode, isCapital, lat, lng } = city;
    const state = countryCode === "US" ? city.adminCode : "";
    const flags = [isCapital, featureCode === DISTRICT || GONE.includes(featureCode)].map(Number);
    insertTown.run(id, geonameId, name, countryCode, state, population, ...flags, lat, lng);
    positions.add(lng, lat);
    labelZooms[id] = claimLabelZoom(city);
  }
  positions.finish();
  db.prepare("INSERT INTO town_index VALUES (?, ?)").run(Buffer.from(positions.data), labelZooms);
  db.function("keyOf", (id) => towns[id].key);
  db.function("wordsOfCountry", (code) => countryWords.get(code));
  // The word index writes a segment for each statement, so it is filled by one.
  db.exec(`
  INSERT INTO town_words (rowid, name, area) SELECT id, keyOf(id), state || ' ' || wordsOfCountry(countryCode) FROM towns;
  INSERT INTO town_words (town_words) VALUES ('optimize');`);
  writeNames(db, towns);
});
