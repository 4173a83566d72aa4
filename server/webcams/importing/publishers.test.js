import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { addList, catalogueIn, importedFrom } from "../../testing/cameraCatalogue.js";
import { realData, scratchConfig } from "../../testing/scratch.js";
import { PUBLISHERS } from "./publishers.js";

const RIVER = { camId: "a", camName: "Ford", lat: "39.7", lng: "-89.7", smallDir: "https://cams.example/720/" };

test("a publisher's list is known by its fields, and its cameras keep their licence and credit", async () => {
  const rows = [RIVER, { ...RIVER, camId: "b", hideCam: true }, { ...RIVER, camId: null }];
  const { records, skipped } = await importedFrom("cameras", rows);
  assert.deepEqual(
    records.map(({ title, url, licence, credit }) => [title, url, licence, credit]),
    [["Ford", "https://cams.example/720/a_newest.jpg", "Public domain", "U.S. Geological Survey (public domain)"]],
  );
  assert.deepEqual(skipped, { "cameras that their publisher hides": 1, "rows with no address": 1 });
});

test("a publisher's list that has changed is refused, and its last version stays", async () => {
  const config = scratchConfig();
  const add = (rows) => addList(config, "cameras", rows, { name: "usgs-rivers" });
  await add([RIVER]);
  await assert.rejects(add([{ lat: 39, lng: -89, url: "https://cams.example/a.jpg" }]), /has changed.*camId/);
  assert.equal(catalogueIn(config).cameras[0].record.title, "Ford");
});

test("a Norwegian camera that is said to have a stream plays it, with its still as the thumbnail", async () => {
  const feature = (id, level) => ({
    geometry: { coordinates: [10.67, 60.93] },
    properties: {
      CAMERA_ID: id,
      STILL_IMAGE_URL: `https://cams.example/${id}`,
      STILL_IMAGE_SERVICE_LEVEL: 1,
      VIDEO_SERVICE_LEVEL: level,
      VIDEO_ENCODING_STANDARD: "hls",
    },
  });
  const { records } = await importedFrom("cameras", { features: [feature("0129010_1", 1), feature("b", 0)] });
  assert.deepEqual(
    records.map(({ media, url, posterUrl }) => [media, url, posterUrl]),
    [
      ["video", "https://kamera.vegvesen.no/public/0129010_1/manifest.m3u8", "https://cams.example/0129010_1"],
      ["still", "https://cams.example/b", null],
    ],
  );
});

const real = realData("webcams/publishers");
test("the samples of all publishers' lists import", { skip: real.skip }, async () => {
  const credits = new Set();
  for (const name of fs.readdirSync(real.file).filter((file) => file.endsWith(".json"))) {
    const { records } = await importedFrom(name, fs.readFileSync(path.join(real.file, name), "utf8"));
    assert.ok(records.length >= 3 && records.every(({ licence, media }) => licence && media !== "page"), name);
    credits.add(records[0].credit);
  }
  for (const { credit } of PUBLISHERS) assert.ok(credits.has(credit), credit);
});
