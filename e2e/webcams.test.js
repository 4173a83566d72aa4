import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer } from "../server/testing/cameraServer.js";
import { restingGlobe, tapGlobeAt } from "./support/globe.js";
import { onStage, seeLiveVideo, setUpPlayerSuite } from "./support/playerSuite.js";
import { control, eventually, openTab, seeText, tapControl } from "./support/suite.js";
import { cameraRecord, currentCamera } from "./support/webcams.js";

const cameras = await startCameraServer();
after(() => cameras.close());

const RECORDS = [
  ["Steady bay", cameras.masterUrl("steady")],
  ["Still bay", cameras.stillUrl("still")],
].map(([title, url], n) => cameraRecord(title, url, n));

const { suite, watch } = setUpPlayerSuite(RECORDS);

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
