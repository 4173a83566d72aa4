// Writes the gazetteer's table to SQLite, so that the backend holds none of it in memory.
import { writeCachedDatabase } from "../cachedDatabase.js";
import { otherSpellingOf, plainWords } from "../words.js";
import { keyOf, withoutKindWords } from "./kindWords.js";
import { readPlaces } from "./table.js";

const ONE_WORD_LAKE = /(see|meer|mere|jarvi|vatn|호)$/;

function formsOf(name, kind) {
  const words = plainWords(name);
  if (["airport", "region"].includes(kind) && /^[A-Z]{2,3}$/.test(name)) return [[words, "code"]];
  const bare = withoutKindWords(words)[kind];
  if (bare)
    return [
      [keyOf(words), "whole"],
      [keyOf(bare), "bare"],
    ];
  // Lists name these after a town or a country alone: "Victoria Falls", "Geneva".
  return [[keyOf(words), ["airport", "lake"].includes(kind) && !ONE_WORD_LAKE.test(words) ? "bare" : "whole"]];
}

writeCachedDatabase((db) => {
  db.exec(`
  CREATE TABLE places (id INTEGER PRIMARY KEY, kind, name, countries, lat, lng, radiusKm, weight, footprint);
  CREATE TABLE names (key, id, form, PRIMARY KEY (key, id, form)) WITHOUT ROWID;`);
  const insertPlace = db.prepare(
    "INSERT INTO places VALUES (@id, @kind, @name, @countries, @lat, @lng, @radiusKm, @weight, @footprint)",
  );
  const forms = readPlaces().flatMap((place, id) => {
    insertPlace.run({ ...place, id, name: place.names[0] });
    const names = new Set([...place.names, ...place.names.map(otherSpellingOf)]);
    return [...names].flatMap((name) => formsOf(name, place.kind)).map(([key, form]) => [key, id, form]);
  });
  // Sorted rows fill their pages.
  db.prepare("INSERT OR IGNORE INTO names SELECT value->>0, value->>1, value->>2 FROM json_each(?) ORDER BY 1, 2").run(
    JSON.stringify(forms),
  );
});
