// Every screen that asks the backend, while that dies, hangs and answers nonsense.
import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_ENGINE } from "../server/testing/regionBackend.js";
import { samplePoint, writeSampleRegion } from "../server/testing/sampleRegion.js";
import { scratchDir } from "../server/testing/scratch.js";
import { FAILED, OFFLINE, setUpFaultySuite, SLOW, storedRows } from "./support/faults.js";
import { restingGlobe } from "./support/globe.js";
import { openedAt, waitForGl } from "./support/map.js";
import { drawShape, fillSaveForm } from "./support/measure.js";
import { control, eventually, openTab, seeText, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";
import { currentCamera } from "./support/webcams.js";

const HERE = samplePoint(0, 0);
const WITHOUT_NUMBERS = { dead: OFFLINE, html: FAILED, hang: SLOW, wrongShape: FAILED, cutOff: FAILED, refuse: FAILED };
const EVERY_FAULT = { ...WITHOUT_NUMBERS, absurd: FAILED };

const suite = setUpFaultySuite(() => ({ add: [writeSampleRegion(scratchDir()).file] }));
const openInTown = () => suite.open({ position: HERE, records: openedAt({ ...HERE, zoom: 15 }) });

test("the place sheet, GPS and Search", async () => {
  const page = await openInTown();
  await waitForGl(page);
  const fingers = await fingersOn(page);
  await suite.endure(page, /^\/v1\/(address|pano)\?/, WITHOUT_NUMBERS, () => fingers.hold({ x: 150, y: 300 }));
  await seeText(page, "No street view here");
  await seeText(page, /Sample Town/);
  await tapControl(page, "Close");

  const onGps = { ...WITHOUT_NUMBERS, dead: "Address unavailable offline" };
  await suite.endure(page, /^\/v1\/address/, onGps, () => openTab(page, "GPS"));
  await seeText(page, /Sample Town/);

  await openTab(page, "Map");
  await tapControl(page, "Search places or coordinates");
  await suite.endure(page, /^\/v1\/nearby/, EVERY_FAULT, () => page.getByRole("textbox").fill("Birch"));
  await control(page, /^Birch/)
    .first()
    .waitFor();
});

test("Directions, and Navigation with a re-route", { skip: NO_ENGINE }, async () => {
  const page = await openInTown();
  const [goal, astray] = [samplePoint(1200, 0), samplePoint(-400, 400)];
  await tapControl(page, "Search places or coordinates");
  await page.getByRole("textbox").fill(`${goal.lat}, ${goal.lng}`);
  await control(page, /Go to these coordinates/).tap();
  await suite.endure(page, /^\/v1\/routes/, EVERY_FAULT, () => tapControl(page, "Directions"));
  await tapControl(page, "Start");

  const notice = page.getByText(/No new route yet|Finding a new route/);
  let accuracy = 5;
  // The app asks at most once in ten seconds, so each fix comes that much later by its clock.
  const strayUntil = (check) =>
    eventually(async () => {
      await page.evaluate(
        () =>
          (Date.now = (
            (now) => () =>
              now() + 10_000
          )(Date.now)),
      );
      await page
        .context()
        .setGeolocation({ latitude: astray.lat, longitude: astray.lng, accuracy: (accuracy += 0.01) });
      await check();
    });
  for (const fault of ["dead", "hang", "absurd"]) {
    suite.proxy.spoil(fault, /^\/v1\/routes/);
    await strayUntil(() => assert.ok(suite.proxy.spoiledCount() > 0));
    await suite.seeFault(page, "No new route yet. Keeping the old one.", { isHanging: fault === "hang" });
  }
  suite.proxy.heal();
  // A spoiled answer may still be on its way, and the notice stays until a good one has come.
  await strayUntil(async () => assert.equal(await notice.count(), 0));
});

test("Landmarks and the 360° viewer, whose failures cost no free view", async () => {
  const page = await suite.open();
  const arrow = (direction) => control(page.frameLocator("iframe"), `Move ${direction}`);
  await suite.endure(page, /^\/v1\/landmarks/, EVERY_FAULT, () => tapControl(page, "Landmarks"));
  await suite.endure(page, /^\/v1\/panos\/[^/]+$/, EVERY_FAULT, () => control(page, /^Sample street/).tap());
  await seeText(page, "2 free views left today");

  const onPictures = { garbage: FAILED, hang: SLOW, html: FAILED, dead: FAILED };
  await suite.endure(page, /^\/v1\/panos\/[^/]+\//, onPictures, () => arrow("N").tap());
  await arrow("S").waitFor();
});

test("the globe, the countries, a list and the player", async () => {
  const page = await suite.open();
  await openTab(page, "Webcams");
  await restingGlobe(page);
  await suite.endure(page, /^\/v1\/webcams\/globe/, EVERY_FAULT, () => page.getByLabel("Beach", { exact: true }).tap());
  await control(page, "Surprise me").waitFor();
  await suite.endure(page, /^\/v1\/webcams\/countries/, EVERY_FAULT, () => tapControl(page, "By country", "radio"));
  await suite.endure(page, /^\/v1\/webcams\?/, EVERY_FAULT, () => control(page, /^Australia,/).tap());
  const card = page.getByTestId("webcam-grid").getByRole("button", { name: "Bondi" });
  await card.waitFor();

  // A sample's video comes from the backend too, so the camera is not blamed.
  suite.proxy.spoil("html", /^\/v1\//);
  await card.tap();
  await currentCamera(page).getByText(FAILED).waitFor();
  suite.proxy.spoil("dead", /^\/v1\//);
  await currentCamera(page).getByText(OFFLINE).waitFor();
  suite.proxy.heal();
  await currentCamera(page).getByText("LIVE", { exact: true }).waitFor();
});

test("with the backend gone, a user still buys Premium, measures, saves and changes units", async () => {
  const page = await openInTown();
  suite.proxy.spoil("dead", /./);
  await drawShape(page);
  await tapControl(page, "Save");
  await tapControl(page, "Continue");
  await fillSaveForm(page, "Field A");
  await openTab(page, "Map");
  await tapControl(page, "Settings");
  await control(page, /^Area/).tap();
  await control(page, /^Acres/, "radio").tap();
  await tapControl(page, "Back");
  await openTab(page, "Saved");
  await control(page, /^Field A, [\d.]+ ac/).waitFor();
  assert.match((await storedRows(page)).settings, /"acre"/);
});
