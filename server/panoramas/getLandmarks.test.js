import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { startFileServer } from "../testing/fileServer.js";
import { openRegionBackend } from "../testing/regionBackend.js";
import { realData, scratchConfig } from "../testing/scratch.js";
import { countryAt } from "../world/countries.js";
import { getLandmarks } from "./getLandmarks.js";
import { OPEN_PHOTOS } from "./openPhotos.js";

const JPEG = await sharp({ create: { width: 256, height: 128, channels: 3, background: "teal" } })
  .jpeg()
  .toBuffer();

async function setUp(t, files) {
  const site = await startFileServer(t, files);
  const config = scratchConfig({ CHECKER: "0" });
  const photos = Object.keys(files).map((name, index) => ({
    name,
    countryCode: "FR",
    lat: 46 + index,
    lng: 2,
    credit: `Author of ${name}`,
    url: `${site.url}/${name}`,
  }));
  return { site, config, get: (options) => getLandmarks(config, { photos, pauseMs: 0, ...options }) };
}

async function listed(t, config) {
  const backend = await openRegionBackend([], config);
  t.after(backend.close);
  const landmarks = (await backend.get("/v1/landmarks")).filter(({ isSample }) => !isSample);
  for (const { panoId, picture, credit } of landmarks) {
    const panorama = await backend.get(`/v1/panos/${panoId}`);
    assert.equal(panorama.credit, credit);
    for (const url of [picture, panorama.tiles.at(-1)])
      assert.equal((await sharp((await backend.request(url)).rawPayload).metadata()).format, "jpeg");
  }
  return landmarks.map(({ name, credit }) => `${name}: ${credit}`);
}

test("a photo that fails costs no other, and the next run fetches only what is missing", async (t) => {
  const files = { gone: undefined, page: "<html>", whole: JPEG };
  const { site, config, get } = await setUp(t, files);
  assert.match(Object.keys((await get()).skipped).join(), /HTTP 404 \(gone\),not readable.*\(page\)/);
  assert.deepEqual(await listed(t, config), ["whole: Author of whole"]);

  files.gone = JPEG;
  await get();
  assert.deepEqual(await listed(t, config), ["gone: Author of gone", "whole: Author of whole"]);
  assert.deepEqual(site.asked, ["gone", "page", "whole", "gone", "page"]);
});

test("a run that was cut short goes on from its finished downloads", async (t) => {
  const { site, get } = await setUp(t, { first: JPEG, second: JPEG });
  await assert.rejects(get({ progress: (line) => assert.doesNotMatch(line, /^Photo 2/) }));
  assert.deepEqual((await get()).kept, { landmarks: 2 });
  assert.deepEqual(site.asked, ["first", "second"]);
});

test("a short Retry-After is waited out, and a long one leaves the host alone", async (t) => {
  const wait = (seconds) => (response) => response.writeHead(429, { "retry-after": seconds }).end();
  const files = { soon: (response) => ((files.soon = JPEG), wait(0)(response)), late: wait(3600), next: JPEG };
  const { site, get } = await setUp(t, files);
  assert.deepEqual((await get()).kept, { landmarks: 1 });
  assert.deepEqual(site.asked, ["soon", "soon", "late"]);
});

test("each open photo has a credit with its licence, and lies in its country", () => {
  assert.equal(new Set(OPEN_PHOTOS.map(({ url }) => url)).size, 52);
  for (const { name, credit } of OPEN_PHOTOS) assert.match(credit, /^\S.* \(.+\), CC/, name);
  // The falls and the square lie on a border.
  const abroad = OPEN_PHOTOS.filter((photo) => countryAt(photo) !== photo.countryCode).map(({ name }) => name);
  assert.deepEqual(
    abroad.filter((name) => !/Niagara|St Peter/.test(name)),
    [],
  );
});

const real = realData("landmarks");
test("real photos open, and the 49 that are gone are counted", { skip: real.skip }, async (t) => {
  const copies = {
    "Gateway of India": "gateway-of-india",
    "St Peter's Square": "st-peters-square",
    "The Bund, Shanghai": "shanghai-bund",
  };
  const read = (name) => [name, fs.readFileSync(path.join(real.file, `${name}.jpg`))];
  const { site, config, get } = await setUp(t, Object.fromEntries(Object.values(copies).map(read)));
  const photos = OPEN_PHOTOS.map((photo, index) => ({ ...photo, url: `${site.url}/${copies[photo.name] ?? index}` }));
  assert.deepEqual(Object.values((await get({ photos })).skipped), [49]);
  assert.deepEqual(await listed(t, config), [
    "Gateway of India: Fuzheado (Wikimedia Commons), CC BY-SA 4.0",
    "St Peter's Square: Andreas Mischok (Poly Haven), CC0",
    "The Bund, Shanghai: Greg Zaal (Poly Haven), CC0",
  ]);
});
