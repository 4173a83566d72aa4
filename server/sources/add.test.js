import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchConfig, scratchDir } from "../testing/scratch.js";
import { causeOf } from "../UserError.js";
import { importSource } from "./add.js";
import { listSources } from "./store.js";

const importer = { kind: "any", build: async () => ({}) };
const namesIn = ({ dataDir }) => listSources(dataDir).map(({ name }) => name);

test("inputs of one file name are all kept, and each replaces only itself", async () => {
  const config = scratchConfig();
  const inputs = [
    "/at/list.csv",
    "/it/list.csv",
    "/old/it/list.csv",
    "http://a.test/list.csv?v=1",
    "http://a.test/list.csv?v=2",
  ];
  const addAll = () => Promise.all(inputs.map((input) => importSource(config, importer, { input })));
  const names = (await addAll()).map(({ name }) => name);
  assert.deepEqual(names.slice(0, 2), ["list.csv", "it-list.csv"]);
  assert.deepEqual(
    (await addAll()).map(({ name }) => name),
    names,
  );
  assert.deepEqual(namesIn(config).sort(), names.toSorted());
  assert.equal(new Set(names).size, inputs.length);
});

test("a file is the same through a link, and a given name replaces whatever has it", async () => {
  const [config, folder] = [scratchConfig(), scratchDir()];
  fs.writeFileSync(path.join(folder, "list.csv"), "");
  fs.symlinkSync(folder, path.join(folder, "link"));
  for (const input of ["list.csv", "link/list.csv"])
    await importSource(config, importer, { input: path.join(folder, input) });
  await importSource(config, importer, { input: "/other.csv", name: "list.csv" });
  assert.deepEqual(
    listSources(config.dataDir).map(({ origin }) => origin),
    ["/other.csv"],
  );
});

test("an offer never takes the place of a folder of its name", async () => {
  const config = scratchConfig();
  for (const input of [path.resolve("server"), "server"]) await importSource(config, importer, { input });
  assert.equal(namesIn(config).length, 2);
});

test("an import that fills the disk says so, and leaves the earlier data", async () => {
  const config = scratchConfig();
  await importSource(config, importer, { input: "/list.csv" });
  const build = () => Promise.reject(Object.assign(new Error("database or disk is full"), { code: "SQLITE_FULL" }));
  const error = await importSource(config, { build }, { input: "/list.csv" }).catch((thrown) => thrown);
  assert.match(causeOf(error), /^The disk is full.*DATA_DIR/);
  assert.deepEqual([namesIn(config), fs.readdirSync(path.join(config.dataDir, "staging"))], [["list.csv"], []]);
});
