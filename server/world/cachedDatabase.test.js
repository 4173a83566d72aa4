import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { openCachedDatabase, prepareCachedDatabases } from "./cachedDatabase.js";

// No folder can be made under a file, so only the data folder can take a database.
const NO_FOLDER = path.join(import.meta.filename, "folder");
process.env.XDG_CACHE_HOME = NO_FOLDER;

function sampleDatabase(name) {
  const script = path.join(scratchDir(), "make.mjs");
  fs.writeFileSync(
    script,
    `import { writeCachedDatabase } from "${new URL("cachedDatabase.js", import.meta.url)}";
    writeCachedDatabase((db) => db.exec("CREATE TABLE made AS SELECT 'seven' AS value"));`,
  );
  return { name, script };
}

const valueIn = (folder, database) =>
  openCachedDatabase(folder, database).prepare("SELECT value FROM made").pluck().get();

test("a database is made once, ahead of time or when first opened", async () => {
  const folder = scratchDir();
  const [early, late] = ["early.sqlite", "late.sqlite"].map(sampleDatabase);
  await prepareCachedDatabases(folder, [early]);
  assert.equal(valueIn(folder, late), "seven");
  for (const { script } of [early, late]) fs.rmSync(script);
  await prepareCachedDatabases(folder, [early, late]);
  assert.equal(valueIn(folder, early), "seven");
});

test("one that is emptied, cut or overwritten is made again", () => {
  const [folder, database] = [scratchDir(), sampleDatabase("spoilt.sqlite")];
  const file = path.join(folder, database.name);
  valueIn(folder, database);
  const whole = fs.readFileSync(file, "latin1");
  for (const spoilt of ["", whole.slice(0, 5000), whole.replace(/seven$/, "eight"), `x${whole.slice(1)}`]) {
    assert.notEqual(spoilt, whole);
    fs.writeFileSync(file, spoilt, "latin1");
    assert.equal(valueIn(folder, database), "seven");
  }
});

test("one that no folder takes is kept in memory", (t) => {
  const told = t.mock.method(console, "error", () => {});
  assert.equal(valueIn(NO_FOLDER, sampleDatabase("homeless.sqlite")), "seven");
  assert.match(told.mock.calls[0].arguments[0], /homeless.sqlite/);
});
