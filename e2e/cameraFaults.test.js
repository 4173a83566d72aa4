import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startCameraServer } from "../server/testing/cameraServer.js";
import { onStage, seeLiveVideo, setUpPlayerSuite } from "./support/playerSuite.js";
import { control, tapControl } from "./support/suite.js";
import { cameraRecord } from "./support/webcams.js";

const cameras = await startCameraServer();
after(() => cameras.close());

const RECORDS = [
  ["Steady bay", cameras.masterUrl("steady")],
  [
    "Dying bay, seen from the roof of the old surf club at the northern end of the long promenade",
    cameras.streamUrl("dying"),
  ],
  ["Freezing bay", cameras.streamUrl("freezing")],
  ["Stale bay", cameras.streamUrl("stale")],
].map(([title, url], n) => cameraRecord(title, url, n));

const { allAreLive, watch } = setUpPlayerSuite(RECORDS);

test("a stream that dies while watched is offline, and the nearest live camera plays", async (t) => {
  t.after(() => cameras.revive("dying"));
  const page = await watch("Dying bay");
  await seeLiveVideo(page);
  cameras.kill("dying");
  await onStage(page, "Camera is offline").waitFor();
  await tapControl(page, "Retry");
  await control(page, /^(Steady|Freezing) bay, Nearest live camera/).tap();
  await seeLiveVideo(page);
});

test("a stream that freezes is offline, is not LIVE on Retry, and comes back by itself", async (t) => {
  t.after(() => cameras.revive("freezing"));
  const page = await watch("Freezing bay");
  await seeLiveVideo(page);
  cameras.freeze("freezing");
  await onStage(page, "Camera is offline").waitFor();
  await tapControl(page, "Retry");
  await onStage(page, /^(LIVE|Checking…)$/).waitFor();
  assert.equal(await onStage(page, "LIVE").count(), 0);
  await onStage(page, "Camera is offline").waitFor();
  cameras.revive("freezing");
  await seeLiveVideo(page);
});

test("a stream that froze since its last check replays its last seconds, and is never LIVE", async (t) => {
  t.after(() => cameras.revive("stale"));
  await allAreLive();
  cameras.freeze("stale");
  const page = await watch("Stale bay");
  await onStage(page, /^(LIVE|Checking…)$/).waitFor();
  await onStage(page, /^(LIVE|Buffering…|Camera is offline)$/).waitFor();
  assert.equal(await onStage(page, "LIVE").count(), 0);
});

test("a healthy stream that answers each request 3.5 s late is a slow connection, and plays", async () => {
  const delay = async (route) => {
    await sleep(3500);
    await route.continue().catch(() => {});
  };
  const page = await watch("Steady bay", { prepare: (tab) => tab.route(`${cameras.url}/steady/*`, delay) });
  await onStage(page, "Slow connection…").waitFor();
  await onStage(page, /^(LIVE|Checking…|Camera is offline)$/).waitFor({ timeout: 60_000 });
  assert.equal(await onStage(page, "Camera is offline").count(), 0);
});

test("in landscape, the details leave the nearest camera's row free", async (t) => {
  t.after(() => cameras.revive("dying"));
  const page = await watch("Dying bay");
  await page.setViewportSize({ width: 568, height: 320 });
  cameras.kill("dying");
  await tapControl(page, "Details and controls");
  const row = await control(page, /Nearest live camera/).boundingBox();
  const title = await page
    .getByText(/^Dying bay/)
    .last()
    .boundingBox();
  assert.ok(row.y + row.height <= title.y, `The row ends at ${row.y + row.height}, and the title is at ${title.y}`);
});
