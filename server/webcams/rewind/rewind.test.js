import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { camerasFor, configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { greyAt, recordRounds } from "../../testing/cameraDay.js";
import { hasFfmpeg } from "../pictures/videoFrame.js";

const OPEN = { licence: "CC BY 4.0" };

async function framesAfter(t, cameras, day, env) {
  const server = await camerasFor(t);
  const records = Object.entries(cameras).map(([title, fields]) => ({ title, url: server.stillUrl(title), ...fields }));
  const config = await configWithCameras(records, { CHECKER: "0", ...env });
  await recordRounds(server, config, day);
  const { app, get, byTitle } = await openApi(t, config);
  const frames = {};
  for (const [title, { id }] of Object.entries(await byTitle())) frames[title] = await get(`/${id}/frames`);
  const counts = Object.fromEntries(Object.entries(frames).map(([title, own]) => [title, own.length]));
  return { app, config, server, frames, counts };
}

test("after 25 hours a camera has the frames of the last 24, each the picture of its time", async (t) => {
  const { app, config, frames } = await framesAfter(t, { peak: OPEN }, { rounds: 75, watched: ["peak"] });
  assert.equal(frames.peak.length, 71);
  for (const { at, url } of frames.peak) {
    const [grey] = await sharp((await app.inject(new URL(url).pathname)).rawPayload)
      .raw()
      .toBuffer();
    assert.ok(Math.abs(grey - greyAt(Date.parse(at))) <= 1, `${grey} at ${at}`);
  }
  const files = fs.readdirSync(path.join(config.dataDir, "rewind"), { recursive: true });
  assert.equal(files.filter((name) => name.endsWith(".jpg")).length, 72);
});

test("frames are kept only where the licence or the list allows it", async (t) => {
  const cameras = {
    open: OPEN,
    unwatched: OPEN,
    unlicensed: {},
    partly: { licence: "Public domain, except partners' cameras" },
    barred: { licence: "CC-BY-NC-ND-4.0" },
    refused: { ...OPEN, rewind: false },
    listed: { rewind: "Yes" },
  };
  const watched = ["open", "unlicensed", "partly", "barred", "refused"];
  const { counts, server } = await framesAfter(t, cameras, { rounds: 2, watched });
  assert.deepEqual(counts, { open: 2, listed: 2, unwatched: 0, unlicensed: 0, partly: 0, barred: 0, refused: 0 });
  assert.equal(server.requestCount("unlicensed"), 0);
});

test("a video camera's frames are pictures of its stream", async (t) => {
  if (!(await hasFfmpeg())) return t.skip("ffmpeg is not installed");
  const server = await camerasFor(t);
  const config = await configWithCameras([{ title: "bay", url: server.masterUrl("bay"), ...OPEN }], { CHECKER: "0" });
  await recordRounds(server, config, { rounds: 1, watched: ["bay"] });
  const { app, get, byTitle } = await openApi(t, config);
  const [{ url }] = await get(`/${(await byTitle()).bay.id}/frames`);
  const { format, width, height } = await sharp((await app.inject(new URL(url).pathname)).rawPayload).metadata();
  assert.deepEqual([format, width, height], ["jpeg", 640, 360]);
});

test("a short budget goes to the camera watched last", async (t) => {
  const day = { rounds: 3, watched: ["early", "late"], bytes: 150_000 };
  const { counts } = await framesAfter(t, { early: OPEN, late: OPEN }, day, { DAILY_BUDGET_MB: "72" });
  assert.deepEqual(counts, { early: 0, late: 3 });
});

test("a full share of the disk keeps the newest frames of the camera watched last", async (t) => {
  const server = await camerasFor(t);
  const records = ["early", "late"].map((title) => ({ title, url: server.stillUrl(title), ...OPEN }));
  const config = { ...(await configWithCameras(records, { CHECKER: "0" })), rewindBytes: 1000 };
  await recordRounds(server, config, { rounds: 6, watched: ["early", "late"] });
  const { get, byTitle } = await openApi(t, config);
  const { early, late } = await byTitle();
  assert.deepEqual([(await get(`/${early.id}/frames`)).length, (await get(`/${late.id}/frames`)).length], [0, 3]);
});
