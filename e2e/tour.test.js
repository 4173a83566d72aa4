import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { sampleFile } from "../server/webcams/samples/cameras.js";
import { FLIGHT_MS, STAY_MS, STEP_DELAYS_MS } from "../src/utils/webcams/tour.js";
import { recordUsage } from "./support/globe.js";
import { countHeld, recordPlayers, seeNothingLeft } from "./support/players.js";
import { control, eventually, openTab, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";
import { cameraRecord, currentCamera, waitForLive, watchByCountry } from "./support/webcams.js";

// Set SWITCHES=50 for the full count.
const SWITCHES = Number(process.env.SWITCHES ?? 6);
const DEAD = ["b1", "b4"];

const cameras = await startCameraServer();
after(() => cameras.close());
const panorama = await sharp(sampleFile("peak", "jpg")).resize(3200, 400, { fit: "fill" }).toBuffer();
const taken = { "last-modified": new Date().toUTCString() };
cameras.intercept("wide", (_request, response) => response.writeHead(200, taken).end(panorama));
const RECORDS = [
  ...Array.from({ length: 6 }, (_, n) => cameraRecord(`Bay ${n}`, cameras.streamUrl(`b${n}`), n)),
  cameraRecord("Wide bay", cameras.stillUrl("wide"), 6),
];
const suite = setUpSuite({ add: [writeCameraList(RECORDS)] });

// For `addInitScript`. Shortens the tour's waits, and notes in each frame which camera is on stage and what it shows.
function recordTour(waits) {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, ms, ...values) => startTimer(callback, waits.includes(ms) ? ms / 20 : ms, ...values);
  const tour = (window.tour = { switches: 0, gaps: [], mostVideos: 0 });
  let shown;
  (function look() {
    requestAnimationFrame(look);
    const stage = document.querySelector("[data-testid=current-camera]");
    if (!stage) return;
    if (shown && stage !== shown.deref()) tour.switches++;
    shown = new WeakRef(stage);
    const hasPicture =
      stage.querySelector("video")?.played.length > 0 || stage.querySelector("img[alt$=bay]")?.naturalWidth > 0;
    if (tour.switches > 0 && !hasPicture) tour.gaps.push(stage.innerText);
    tour.mostVideos = Math.max(tour.mostVideos, document.querySelectorAll("video").length);
  })();
}

test(`a tour of ${SWITCHES} switches passes dead cameras over, always shows a picture, and leaves nothing behind`, async () => {
  await waitForLive(suite.backend, RECORDS.length);
  let refusals = 0;
  async function prepare(tab) {
    await tab.addInitScript(recordUsage);
    await tab.addInitScript(recordPlayers, true);
    await tab.addInitScript(recordTour, [STAY_MS, FLIGHT_MS, STEP_DELAYS_MS.startOver]);
    // Dead for the viewer alone, so that the list still calls them live.
    for (const name of DEAD)
      await tab.route(`${cameras.url}/${name}/*`, (route) => (refusals++, route.fulfill({ status: 404 })));
  }
  const page = await suite.open({ prepare });
  const session = await page.context().newCDPSession(page);
  await openTab(page, "Webcams");
  await tapControl(page, "By country", "radio");
  await control(page, /^Australia,/).tap();
  await control(page, "Start a tour").waitFor();
  const before = await countHeld(page, session);

  await tapControl(page, "Start a tour");
  await page.waitForFunction((count) => window.tour.switches >= count, SWITCHES, { timeout: 30_000 + SWITCHES * 8000 });
  const { gaps, mostVideos } = await page.evaluate(() => window.tour);
  assert.deepEqual({ gaps, mostVideos }, { gaps: [], mostVideos: 2 });
  assert.ok(refusals >= DEAD.length);

  await tapControl(page, "Back");
  await seeNothingLeft(page, session, before);
  await eventually(() => assert.equal(page.frames().length, 2, "only the tab's own globe is left"));
});

test("a shared link opens its camera from a cold start", async () => {
  const prepare = (tab) => tab.addInitScript(() => (navigator.share = async ({ url }) => (window.shared = url)));
  const sender = await suite.open({ prepare });
  await watchByCountry(sender, "Bay 3");
  await tapControl(sender, "Share");
  const link = await sender.evaluate(() => window.shared);

  const page = await suite.open();
  await page.goto(link);
  await currentCamera(page)
    .getByText(/^(LIVE|Checking…)$/)
    .waitFor();
  assert.equal(await currentCamera(page).locator("video").getAttribute("src"), cameras.streamUrl("b3"));
  await tapControl(page, "Back");
  await control(page, "Webcams", "tab").waitFor();
  assert.equal(new URL(page.url()).search, "");
});

test("a double tap zooms in where it lands and out again, even if the second tap is a little off", async () => {
  const page = await suite.open();
  await watchByCountry(page, "Wide bay");
  const picture = currentCamera(page).getByAltText("Wide bay").last();
  const fingers = await fingersOn(page);
  const doubleTap = (x, slip) => Promise.all([fingers.tap({ x: x - slip, y: 200 }), fingers.tap({ x, y: 200 })]);
  await control(page, "Look around").waitFor();
  const whole = await picture.boundingBox();
  const showsAt = (x, width) =>
    eventually(async () => {
      const box = await picture.boundingBox();
      assert.ok(Math.abs(box.width - width) < 2 && Math.abs((x - box.x) / width - x / whole.width) < 0.01);
    });
  await doubleTap(120, 0);
  await showsAt(120, 8 * 0.8 * whole.width);
  await doubleTap(120, 28);
  await showsAt(120, whole.width);
});

test("a panorama shows whole, and once zoomed a drag pans it and stays on its camera", async () => {
  const page = await suite.open();
  await watchByCountry(page, "Wide bay");
  const picture = currentCamera(page).getByAltText("Wide bay").last();
  const { width } = page.viewportSize();
  const fingers = await fingersOn(page);
  const hasWidth = (test) => eventually(async () => assert.ok(test((await picture.boundingBox()).width)));
  await control(page, "Look around").waitFor();
  await hasWidth((own) => Math.abs(own - width) < 1);
  await tapControl(page, "Look around");
  await hasWidth((own) => Math.abs(own - 8 * 0.8 * width) < 2);
  const { x } = await picture.boundingBox();
  await fingers.drag({ x: 60, y: 200 }, { x: 300, y: 200 });
  await eventually(async () => assert.ok((await picture.boundingBox()).x > x + 150));
  await eventually(async () => {
    await tapControl(page, "Show the whole picture");
    await control(page, "Look around").waitFor({ timeout: 2000 });
  });
  await fingers.pinch({ x: width / 2, y: 200 }, 60, 240);
  await hasWidth((own) => own > 1.5 * width);
});
