import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import fc from "fast-check";
import { addSource } from "../sources/add.js";
import { listSources } from "../sources/store.js";
import { runCommand, startBackend } from "../testing/commandLine.js";
import { encodeOsm } from "../testing/osmFile.js";
import { NO_ENGINE, openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { sampleElements, samplePoint, sketchRegion, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchConfig, scratchDir, scratchEnv } from "../testing/scratch.js";
import { UserError } from "../UserError.js";
import { readOsm } from "./readOsm.js";

const SAMPLE = encodeOsm(sampleElements());
const sampleFile = writeSampleRegion(scratchDir()).file;

test("the command reports what it kept, and adding again replaces the region", async () => {
  const env = scratchEnv();
  await runCommand(["add", sampleFile], env);
  const { code, stdout, stderr } = await runCommand(["add", sampleFile], env);
  assert.equal(code, 0);
  assert.match(
    stdout,
    /15 roads, 2 buildings, 2 land areas, 1 water area, 7 places, 1 address, 15 street names, 1 town/,
  );
  assert.match(stderr, /Reading sample-town/);
  assert.equal(fs.readdirSync(path.join(env.DATA_DIR, "sources")).length, 1);
});

test("a broken file is refused with its cause, and the region of that name stays", async () => {
  const config = scratchConfig();
  const { directory } = await addSource(config, writeExtract(SAMPLE));
  const damaged = Buffer.from(SAMPLE).fill(7, 200, 260);
  const cases = [
    [Buffer.alloc(0), /extract.osm.pbf is empty/],
    [Buffer.from("<!doctype html><title>404</title>"), /is not an OpenStreetMap PBF file/],
    [SAMPLE.subarray(0, SAMPLE.length - 20), /ends too soon/],
    [damaged, /is damaged/],
    [encodeOsm([]), /holds no roads, buildings, land or places/],
  ];
  for (const [bytes, message] of cases) {
    await assert.rejects(addSource(config, writeExtract(bytes)), (error) => {
      assert.match(error.message, message);
      return error instanceof UserError;
    });
  }
  assert.deepEqual(
    listSources(config.dataDir).map((source) => source.directory),
    [directory],
  );
  assert.deepEqual(fs.readdirSync(path.join(config.dataDir, "staging")), []);
});

test("any change of bytes reads as a file or as a clear refusal", async () => {
  const changes = fc.array(fc.tuple(fc.nat(SAMPLE.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const file = writeExtract(SAMPLE);
  const property = fc.asyncProperty(changes, async (edits) => {
    const bytes = Buffer.from(SAMPLE);
    for (const [at, value] of edits) bytes[at] = value;
    fs.writeFileSync(file, bytes);
    try {
      for await (const { elements } of readOsm(file)) assert.ok(Array.isArray(elements));
    } catch (error) {
      assert.ok(error instanceof UserError, error);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a file in another order, or named in capitals, gives the same region", async () => {
  const config = scratchConfig();
  const clean = await addSource(config, sampleFile);
  const other = await addSource(
    config,
    writeExtract(encodeOsm(sampleElements(), ["relation", "way", "node"]), "A B.PBF"),
  );
  assert.deepEqual([other.kept, other.hasGraph], [clean.kept, clean.hasGraph]);
});

test("an outline that the extract cuts off is left out and counted, and a cut road keeps its known part", async () => {
  const { elements, box, way } = sketchRegion();
  way(
    [
      [0, 50],
      [100, 50],
      [200, 50],
    ],
    { highway: "residential" },
  );
  box([0, 0, 10, 10], { building: "yes" });
  const lost = elements.filter(({ type }) => type === "way").map(({ refs }) => refs[2]);
  way(
    [
      [0, -50],
      [0, 50],
    ],
    { highway: "residential" },
  );
  const file = writeExtract(encodeOsm(elements.filter(({ id }) => !lost.includes(id))));
  const { kept, skipped } = await addSource(scratchConfig(), file);
  assert.equal(kept.roads, 2);
  assert.equal(skipped["outline that the extract cuts off"], 1);
});

test("an extract with no road to route on has a map and no routes", async (t) => {
  const { elements, box } = sketchRegion();
  box([10, 10, 80, 80], { highway: "raceway" });
  box([0, 0, 100, 100], { landuse: "farmland" });
  const backend = await openRegionBackend([writeExtract(encodeOsm(elements))]);
  t.after(backend.close);
  assert.equal((await backend.features(samplePoint(50, 50), 15, "ground")).length, 1);
  assert.deepEqual(await backend.routes(samplePoint(0, 0), samplePoint(100, 100)), []);
});

test("where the routing engine has no binary, all but directions works", { skip: NO_ENGINE }, async (t) => {
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent('import os from "os"; os.arch = () => "mips"')}`;
  const backend = await startBackend({ env: { NODE_OPTIONS, CHECKER: "0" }, add: [sampleFile] });
  t.after(() => backend.stop());
  const get = async (route) => (await fetch(`${backend.url}/v1/${route}`)).json();
  const [{ skipped }] = listSources(backend.env.DATA_DIR);
  assert.match(Object.keys(skipped).join(), /there will be no directions/);
  assert.equal((await get("nearby?lat=46.62&lng=2.52&category=hotel"))[0].name, "Sample Hotel");
  assert.deepEqual(await get("routes?origin=46.62,2.52&dest=46.625,2.525"), []);
});

test("an extract that the disk has no room for is refused before any work", async (t) => {
  const { file } = writeSampleRegion(scratchDir());
  t.mock.method(fs, "statfsSync", () => ({ blocks: 1e9, bsize: 1, bavail: 5 * fs.statSync(file).size }));
  await assert.rejects(addSource(scratchConfig(), file, { progress: assert.fail }), /needs about 11 MB of disk/);
});
