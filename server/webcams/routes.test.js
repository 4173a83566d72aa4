import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { isDaylight, subsolarPoint } from "../../src/utils/geo/sun.js";
import { addSource } from "../sources/add.js";
import { camerasFor, configWithCameras, openApi } from "../testing/cameraCatalogue.js";
import { writeCameraList } from "../testing/cameraServer.js";
import { scratchConfig } from "../testing/scratch.js";
import { NEVER_CHECKED, nextCheck } from "./checker/verdicts.js";
import { RETRY_GAP_MS } from "./checker/wishes.js";
import { sampleFile } from "./samples/cameras.js";
import { openStatusStore } from "./status/statusStore.js";
import { eventually } from "../testing/eventually.js";

const RECORDS = [
  ["Zürich", 47.37, 8.54, "city", "a.m3u8"],
  ["Gornergrat", 45.98, 7.78, "mountain", "b.jpg"],
  ["Taveuni", -16.8, -179.97, "beach", "c.m3u8"],
  ["Suva", -18.14, 178.44, "city", "d.m3u8"],
  ["Autobahn", 48.1, 11.6, "traffic", "e.m3u8"],
].map(([title, lat, lng, category, file]) => ({ title, lat, lng, category, url: `https://cams.example/${file}` }));

// Suva was found live just now, and Taveuni a day ago.
async function openList(t) {
  const config = await configWithCameras(RECORDS, { CHECKER: "0" });
  const api = await openApi(t, config);
  const { Suva, Taveuni } = await api.byTitle();
  const liveAt = (time) => nextCheck(NEVER_CHECKED, { isLive: true }, time);
  const store = openStatusStore(config.dataDir);
  store.save(
    new Map([
      [Suva.id, liveAt(Date.now())],
      [Taveuni.id, liveAt(Date.now() - 86_400_000)],
    ]),
    [],
  );
  store.close();
  await eventually(async () => assert.equal((await api.get(`/${Suva.id}`)).status, "live"));
  return { ...api, titles: async (query) => (await api.get(`?${query}`)).map(({ title }) => title).join(" ") };
}

test("lists live cameras first, under every filter and order", async (t) => {
  const { titles, byTitle } = await openList(t);
  const { Zürich, Suva, Taveuni } = await byTitle();
  const expected = {
    "": "Suva Taveuni Zürich Gornergrat Autobahn",
    "limit=2&offset=1": "Taveuni Zürich",
    "country=ch,DE&roads=0": "Zürich Gornergrat",
    "category=beach,mountain&media=video": "Taveuni",
    "text=ZURI": "Zürich",
    "text=zermatt": "Gornergrat",
    "status=live": "Suva",
    "box=-20,178,-10,-179": "Suva Taveuni",
    "box=-17,179,-10,181": "Taveuni",
    "near=46,7.7&limit=4": "Suva Gornergrat Zürich Autobahn",
    [`ids=${Zürich.id},gone,${Suva.id}`]: "Zürich Suva",
  };
  for (const [query, list] of Object.entries(expected)) assert.equal(await titles(query), list, query);
  assert.deepEqual([Taveuni.status, Taveuni.checkedAt], ["offline", null]);

  const lit = RECORDS.filter((record) => isDaylight(record, subsolarPoint(new Date()))).map(({ title }) => title);
  assert.deepEqual((await titles("daylight=1")).split(" ").filter(Boolean).sort(), lit.sort());
  const shuffles = await Promise.all([1, 1, 2, 3, 4, 5, 6, 7, 8].map((seed) => titles(`shuffle=${seed}`)));
  assert.ok(
    shuffles[0] === shuffles[1] && new Set(shuffles).size > 2 && shuffles.every((list) => list.startsWith("Suva")),
  );
});

test("sums up countries and markers, across the antimeridian too", async (t) => {
  const { get } = await openList(t);
  const [{ countryCode, total, live, lng }] = await get("/countries");
  assert.deepEqual([countryCode, total, live, Math.round(lng)], ["FJ", 2, 1, 179]);
  assert.deepEqual(await get("/globe?country=FJ"), {
    lat: [-181400, -168000],
    lng: [1784400, -1799700],
    flags: [4, 1],
  });
});

test("a bad parameter gets a 400 that names it", async (t) => {
  const { get } = await openApi(t, scratchConfig());
  for (const query of [
    "limit=1001",
    "offset=-1",
    "country=Peru",
    "category=zoo",
    "near=91,0",
    "near=,",
    "box=1,2,3",
    "roads=no",
  ]) {
    const { statusCode, message } = await get(`?${query}`);
    assert.deepEqual([statusCode, message.split('"')[1]], [400, query.split("=")[0]]);
  }
  assert.equal((await get("/unknown")).statusCode, 404);
});

test("labelled samples roll as HLS until real cameras are added", async (t) => {
  const config = scratchConfig();
  const { app, get } = await openApi(t, config);
  const samples = await get("");
  assert.equal(new Set(samples.map(({ category }) => category)).size, 4);
  assert.ok(samples.every(({ title, tags }) => title.endsWith("(sample)") && tags.includes("sample")));
  const { streamUrl } = samples[0];
  const playlist = (await app.inject(streamUrl)).body;
  const segment = await app.inject(new URL(playlist.trim().split("\n").at(-1), streamUrl).href);
  assert.equal(segment.rawPayload.toString("latin1", 4, 8), "moof");
  await eventually(async () => assert.notEqual((await app.inject(streamUrl)).body, playlist));

  await addSource(config, writeCameraList(RECORDS));
  await eventually(async () => assert.equal((await get("")).length, RECORDS.length));
});

test("a replica sees the checker's results, and has it check what is being watched", async (t) => {
  const server = await camerasFor(t);
  const config = await configWithCameras([{ title: "Hut", url: server.streamUrl("hut") }]);
  const replica = await openApi(t, { ...config, runsChecker: false });
  await openApi(t, config);
  const { id } = (await replica.byTitle()).Hut;
  const becomes = (status) => eventually(async () => assert.equal((await replica.get(`/${id}`)).status, status));
  await becomes("live");
  server.kill("hut");
  await becomes("offline");
  server.revive("hut");
  await becomes("live");
});

test("Retry answers with a new result, and pressing it again asks the camera no more often", async (t) => {
  const server = await camerasFor(t);
  server.kill("hut");
  const { get } = await openApi(t, await configWithCameras([{ url: server.streamUrl("hut") }]));
  const [{ id }] = await get("");
  await eventually(async () => assert.notEqual((await get(`/${id}?retry=1`)).checkedAt, null));
  const before = server.requestCount("hut");
  await Promise.all(Array.from({ length: 30 }, () => get(`/${id}?retry=1`)));
  assert.ok(server.requestCount("hut") <= before + 2);
  server.revive("hut");
  await sleep(RETRY_GAP_MS);
  const { checkedAt } = await get(`/${id}?retry=1`);
  assert.ok(server.requestCount("hut") > before && checkedAt !== null);
  await eventually(async () => assert.equal((await get("")).at(0).status, "live"));
});

test("a thumbnail that comes late gets a new address, and only real pictures may be cached", async (t) => {
  const server = await camerasFor(t);
  const held = [];
  server.intercept("slow", (_request, response) => held.push(response));
  const { app, get } = await openApi(t, await configWithCameras([{ url: server.stillUrl("slow") }], { CHECKER: "0" }));
  const cachingOf = async (url) => (await app.inject(url)).headers["cache-control"];
  const [{ id, thumbnailUrl }] = await get("");
  assert.equal(await cachingOf(thumbnailUrl), "no-store");
  held[0].end(fs.readFileSync(sampleFile("peak", "jpg")));
  await eventually(async () => assert.notEqual((await get(""))[0].thumbnailUrl, thumbnailUrl));
  assert.equal(await cachingOf((await get(""))[0].thumbnailUrl), "public, max-age=300");
  assert.equal(await cachingOf(`/v1/webcams/${id}`), "public, max-age=0, s-maxage=1");
  assert.equal(await cachingOf("/v1/webcams/globe"), "public, max-age=0, s-maxage=15");
});
