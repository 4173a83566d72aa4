import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import envPaths from "env-paths";
import { scratchDir } from "../testing/scratch.js";
import { TOWNS } from "./databases.js";
import { openTowns } from "./towns.js";

// Only on Linux can the cache folder be moved.
test("towns that are damaged while open still answer", { skip: process.platform !== "linux" && "needs Linux" }, (t) => {
  const dataDir = scratchDir();
  openTowns(dataDir).close();
  const file = path.join(dataDir, TOWNS.name);
  if (!fs.existsSync(file))
    fs.copyFileSync(path.join(envPaths("map-explorer", { suffix: "" }).cache, TOWNS.name), file);
  // No folder can be made under a file, so the machine's own cache is left alone.
  process.env.XDG_CACHE_HOME = path.join(import.meta.filename, "folder");

  const towns = openTowns(dataDir);
  t.after(towns.close);
  fs.truncateSync(file, 50_000);
  assert.equal(towns.search("Innsbruck")[0].countryCode, "AT");
  assert.equal(towns.nearest({ lat: 42.5078, lng: 1.521 }).name, "Andorra la Vella");
});
