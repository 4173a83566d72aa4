import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import fc from "fast-check";
import { WORD_INDEX } from "../world/words.js";
import { openVocabulary } from "./vocabulary.js";

test("a term matches exactly the words that start with what was typed", () => {
  const word = fc.string({ unit: fc.constantFrom(..."a0я𐌰"), minLength: 1, maxLength: 4 }).map((end) => `st${end}`);
  const property = fc.property(fc.array(word, { size: "large" }), word, (words, start) => {
    const db = new Database(":memory:").exec(`CREATE VIRTUAL TABLE words USING fts5(name, ${WORD_INDEX})`);
    words.forEach((name, id) => db.prepare("INSERT INTO words (rowid, name) VALUES (?, ?)").run(id, name));
    const term = openVocabulary(db, "words")(start);
    assert.deepEqual(
      db.prepare("SELECT rowid FROM words WHERE words MATCH ?").pluck().all(`name: ${term}`),
      [...words.keys()].filter((id) => words[id].startsWith(start)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
