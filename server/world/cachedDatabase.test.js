import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { openCachedDatabase, prepareCachedDatabases } from "./cachedDatabase.js";

test("a database is made once, ahead of time or when first opened", async (t) => {
  const folder = scratchDir();
  const script = path.join(folder, "make.mjs");
  fs.writeFileSync(
    script,
    `import { writeCachedDatabase } from "${new URL("cachedDatabase.js", import.meta.url)}";
    writeCachedDatabase((db) => db.exec("CREATE TABLE made AS SELECT 7 AS value"));`,
  );
  // With no cache folder to write to, the data folder serves.
  const { accessSync } = fs;
  t.mock.method(fs, "accessSync", (file, mode) =>
    mode === fs.constants.W_OK ? assert.fail() : accessSync(file, mode),
  );
  const [early, late] = ["early.sqlite", "late.sqlite"].map((name) => ({ name, script }));
  const valueIn = (database) => openCachedDatabase(folder, database).prepare("SELECT value FROM made").pluck().get();

  await prepareCachedDatabases(folder, [early]);
  assert.equal(valueIn(late), 7);
  fs.rmSync(script);
  await prepareCachedDatabases(folder, [early, late]);
  assert.equal(valueIn(early), 7);
});
