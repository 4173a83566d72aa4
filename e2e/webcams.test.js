import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { restingGlobe, tapGlobeAt } from "./support/globe.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { cameraRecord, currentCamera, waitForLive, watchByCountry } from "./support/webcams.js";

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
  ["Still bay", cameras.stillUrl("still")],
].map(([title, url], n) => cameraRecord(title, url, n));

const suite = setUpSuite({ add: [writeCameraList(RECORDS)] });

let firstCheck;
const allAreLive = () => (firstCheck ??= waitForLive(suite.backend, RECORDS.length));

async function watch(title, options) {
  await allAreLive();
  const page = await suite.open(options);
  await watchByCountry(page, title);
  return page;
}

const onStage = (page, text) => currentCamera(page).getByText(text, { exact: true });

async function seeLiveVideo(page) {
  await onStage(page, "LIVE").waitFor();
  const video = currentCamera(page).locator("video");
  const framesShown = () => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
  const before = await framesShown();
  await eventually(async () => assert.ok((await framesShown()) > before + 10));
}

test("acceptance check 11: a camera chosen by country plays, and stops on leaving", async () => {
  const scripts = [];
  const page = await watch("Steady bay", { prepare: (tab) => tab.on("request", (sent) => scripts.push(sent.url())) });
  await seeLiveVideo(page);
  const video = await currentCamera(page).locator("video").elementHandle();
  assert.equal(await video.evaluate((element) => element.muted), true);
  const hasOwnHls = await video.evaluate((element) => element.canPlayType("application/vnd.apple.mpegurl") !== "");
  assert.equal(
    scripts.some((url) => /\/hls[^/]*\.js$/.test(url)),
    !hasOwnHls,
  );

  await tapControl(page, "Pause");
  await onStage(page, "Paused").waitFor();
  await tapControl(page, "Play");
  await seeLiveVideo(page);
  const resumed = await currentCamera(page).locator("video").elementHandle();
  await tapControl(page, "Back");
  await eventually(async () => assert.equal(await page.locator("video").count(), 0));
  for (const old of [video, resumed]) assert.equal(await old.evaluate((element) => element.readyState), 0);
});

test("choosing a country flies the globe there, where a tapped camera plays", async () => {
  const page = await watch("Steady bay");
  await tapControl(page, "Back");
  await tapControl(page, "Show on globe");
  await eventually(async () => assert.ok(Math.abs((await restingGlobe(page)).view.lng - RECORDS[0].lng) < 1));
  await eventually(async () => {
    await tapGlobeAt(page, RECORDS[0]);
    await control(page, "Close").waitFor({ timeout: 3000 });
  });
  await control(page, /^Watch$|Steady bay/).tap();
  await seeLiveVideo(page);
});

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

for (const isGranted of [true, false]) {
  test(`Esc leaves a full screen that the browser ${isGranted ? "granted" : "refused"}`, async () => {
    const refuse = () => (Element.prototype.requestFullscreen = () => Promise.reject(new TypeError("Refused")));
    const page = await watch("Steady bay", { prepare: (tab) => isGranted || tab.addInitScript(refuse) });
    await tapControl(page, "Full screen");
    await control(page, "Leave full screen").waitFor();
    if (isGranted) {
      await page.waitForFunction(() => document.fullscreenElement);
      // This is the browser's own answer to Esc, which a test's keyboard does not reach.
      await page.evaluate(() => document.exitFullscreen());
    } else {
      await page.keyboard.press("Escape");
    }
    await control(page, "Show on map").waitFor();
    await control(page, "Full screen").waitFor();
  });
}

test("a browser without HLS of its own plays through hls.js", async () => {
  const prepare = (page) => page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ""));
  const page = await watch("Steady bay", { prepare });
  await seeLiveVideo(page);
  assert.match(await currentCamera(page).locator("video").getAttribute("src"), /^blob:/);
});

test("a still refreshes, and shows its age instead of LIVE", async () => {
  const page = await watch("Still bay");
  await onStage(page, /^Still · /).waitFor();
  const address = () => currentCamera(page).getByAltText("Still bay").last().getAttribute("src");
  const first = await address();
  await eventually(async () => assert.notEqual(await address(), first), 90_000);
  assert.equal(await onStage(page, "LIVE").count(), 0);
});

test("without WebGL the list opens instead of the globe", async () => {
  const page = await suite.open();
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openTab(page, "Webcams");
  await seeText(page, "This device cannot draw the globe.");
  await control(page, /^Australia,/).waitFor();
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
