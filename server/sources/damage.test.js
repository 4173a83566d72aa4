import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { writeCameraList } from "../testing/cameraServer.js";
import { runCommand } from "../testing/commandLine.js";
import { eventually } from "../testing/eventually.js";
import { NO_ENGINE, openRegionBackend } from "../testing/regionBackend.js";
import { samplePoint, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchConfig, scratchDir } from "../testing/scratch.js";
import { configWithStored } from "../testing/storedSources.js";
import { addSource } from "./add.js";
import { filesIn } from "./checksums.js";
import { listSources } from "./store.js";

const { file: region, center } = writeSampleRegion(scratchDir());
const list = (title) => writeCameraList([{ title, url: `http://127.0.0.1:9/${title}.m3u8`, lat: 46.02, lng: 7.75 }]);

const cut = (file) => fs.truncateSync(file, Math.floor(fs.statSync(file).size / 2));
function overwrite(file) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(file, bytes.fill(7, bytes.length >> 1));
}

async function open(t, config, files = []) {
  const backend = await openRegionBackend(files, config);
  t.after(backend.close);
  return backend;
}

const namesAside = async (backend) => (await backend.get("/healthz")).setAside?.map(({ name }) => name).sort();

test("damaged sources are set aside by name, the rest is served, and adding one again mends it", async (t) => {
  const config = scratchConfig({ CHECKER: "0" });
  const spoilt = [
    ["a", list("a"), "cameras.json", cut],
    ["b", list("b"), "manifest.json", cut],
    ["c", list("c"), "cameras.json", fs.rmSync],
    ["d", region, "region.sqlite", overwrite],
  ];
  for (const [name, input, file, spoil] of spoilt)
    spoil(path.join((await addSource(config, input, { name })).directory, file));
  const backend = await open(t, config, [list("Whole"), region]);
  const titles = async () => (await backend.get("/v1/webcams")).map(({ title }) => title).sort();

  assert.deepEqual(await titles(), ["Whole"]);
  assert.match(await backend.address(center), /Sample Town/);
  assert.deepEqual(await namesAside(backend), ["a", "b", "c", "d"]);
  const { stdout } = await runCommand(["list"], { DATA_DIR: config.dataDir });
  assert.match(stdout, /^b {2}\(set aside: manifest.json is damaged/m);

  await addSource(config, list("Mended"), { name: "b" });
  await eventually(async () => assert.deepEqual(await titles(), ["Mended", "Whole"]));
  assert.deepEqual(await namesAside(backend), ["a", "c", "d"]);
});

test("a data folder that was copied, with new file times, is whole", async (t) => {
  const [from, to] = [scratchConfig(), scratchConfig({ CHECKER: "0" })];
  await addSource(from, list("Copied"));
  fs.cpSync(from.dataDir, to.dataDir, { recursive: true });
  assert.deepEqual(await (await open(t, to)).get("/healthz"), { status: "ok" });
});

test("a source whose checksums alone are damaged is served", async (t) => {
  const config = scratchConfig({ CHECKER: "0" });
  const file = path.join((await addSource(config, list("Whole"))).directory, "checksums.json");
  fs.writeFileSync(file, fs.readFileSync(file, "utf8").replace("name", "nome"));
  assert.equal((await (await open(t, config)).get("/v1/webcams"))[0].title, "Whole");
});

const STORED = new URL("../regions/stored-region-1.0.zip", import.meta.url);
for (const [story, stored, spoil, isRunning] of [
  ["overwritten", null, overwrite, false],
  ["cut under a running backend", null, cut, true],
  ["cut, in a region of release 1.0", STORED, cut, false],
]) {
  test(`routing tiles that are ${story} give an error, and the map stays`, { skip: NO_ENGINE }, async (t) => {
    const config = stored ? configWithStored(stored) : scratchConfig({ CHECKER: "0" });
    if (!stored) await addSource(config, region);
    const [{ name, directory }] = listSources(config.dataDir);
    const early = isRunning && (await open(t, config));
    for (const tile of filesIn(directory).filter((file) => file.endsWith(".gph"))) spoil(path.join(directory, tile));
    const backend = early || (await open(t, config));
    const message = `The road network of ${name} is damaged`;
    await eventually(async () =>
      assert.deepEqual(await backend.routes(center, samplePoint(800, 0)), { statusCode: 503, message }),
    );
    assert.deepEqual(await namesAside(backend), [name]);
    assert.match(await backend.address(center), /Sample Town/);
  });
}
