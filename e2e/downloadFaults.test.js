// What the web build fetches after its start: tiles, MapLibre, the WebGL pages and code. Each fails, and then arrives.
import assert from "node:assert/strict";
import { test } from "node:test";
import { measurementRecords, sampleMeasurement } from "../test/sampleMeasurements.js";
import { FAILED, OFFLINE, setUpFaultySuite, SLOW, storedRows } from "./support/faults.js";
import { chooseFile, download, openShare } from "./support/files.js";
import { restingGlobe } from "./support/globe.js";
import { colorAt, openedAt, waitForGl } from "./support/map.js";
import { drawShape } from "./support/measure.js";
import { control, eventually, openTab, seeText, tapControl } from "./support/suite.js";
import { currentCamera, watchByCountry } from "./support/webcams.js";

const NO_MAP = "The map could not be loaded. Trying again…";
const SAHARA = { lat: 23, lng: 8 };
const ATLANTIC = { lat: 0, lng: -25 };
const TILES = /^\/(v1\/tiles|earth)\//;
const ON_PAGES = { dead: OFFLINE, html: FAILED, hang: SLOW, refuse: FAILED };

const suite = setUpFaultySuite();

async function seeSurface(page, surface) {
  await waitForGl(page);
  await eventually(async () => {
    const [red, , blue] = await colorAt(page, { x: 195, y: 400 });
    assert.equal(red >= blue ? "land" : blue - red < 15 ? "blank" : "sea", surface);
  });
}

async function seeTheLand(page) {
  await seeSurface(page, "land");
  await page.getByTestId("map").getByText(NO_MAP).waitFor({ state: "detached" });
}

for (const [fault, zoom] of [
  ["dead", 9],
  ["garbage", 4],
  ["hang", 9],
]) {
  test(`tiles (${fault}): the map says so, and fills in by itself`, async () => {
    suite.proxy.spoil(fault, TILES);
    const page = await suite.open({ records: openedAt({ ...SAHARA, zoom }) });
    await suite.seeFault(page, NO_MAP, { isHanging: fault === "hang" });
    suite.proxy.spoil("refuse", TILES);
    await suite.seeFault(page, NO_MAP);
    suite.proxy.heal();
    await seeTheLand(page);
  });
}

test("only a tile that has come shows as sea", async () => {
  suite.proxy.spoil("refuse", TILES);
  const page = await suite.open({ records: openedAt({ ...ATLANTIC, zoom: 9 }) });
  await suite.seeFault(page, NO_MAP);
  await seeSurface(page, "blank");
  suite.proxy.heal();
  await seeSurface(page, "sea");
});

test("before MapLibre or any answer has come, the map measures; MapLibre is fetched until it is whole", async () => {
  suite.proxy.spoil("hang", /^\/(maplibre|v1|earth)\//);
  const page = await suite.open({ records: openedAt({ ...SAHARA, zoom: 9 }) });
  await drawShape(page);
  await suite.seeFault(page, NO_MAP, { isHanging: true });
  await openTab(page, "Map");
  suite.proxy.spoil("html", /maplibre-gl-worker/);
  await suite.seeFault(page, NO_MAP);
  suite.proxy.heal();
  await seeTheLand(page);
});

test("the pages of the 360° viewer and the globe", async () => {
  const page = await suite.open();
  await tapControl(page, "Landmarks");
  await suite.endure(page, /\/panorama\.\w+\.html/, ON_PAGES, () => control(page, /^Sample street/).tap());
  await control(page.frameLocator("iframe"), "Move N").waitFor();
  await tapControl(page, "Back");
  await tapControl(page, "Back");
  await suite.endure(page, /\/globe\.\w+\.html/, ON_PAGES, () => openTab(page, "Webcams"));
  await restingGlobe(page);
  await control(page, "Surprise me").waitFor();
});

test("hls.js is fetched again by itself, in a browser with no HLS of its own", async () => {
  const prepare = (tab) => tab.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ""));
  const page = await suite.open({ prepare });
  suite.proxy.spoil("dead", /\/hls-\w+\.js/);
  await watchByCountry(page, "Bondi");
  await suite.seeFault(page, "Camera is offline");
  suite.proxy.heal();
  await currentCamera(page).getByText("LIVE", { exact: true }).waitFor();
});

test("the file readers and writers, and a language", async () => {
  const page = await suite.open({ records: measurementRecords([sampleMeasurement()]) });
  const before = await storedRows(page);
  await openTab(page, "Saved");
  suite.proxy.spoil("hang", /\.js\b/);
  await chooseFile(page, "Import a file", "field.geojson", "{}");
  await suite.seeFault(page, new RegExp(`^${SLOW}`), { isHanging: true });
  await tapControl(page, "Back");

  await openShare(page, "Field A");
  suite.proxy.spoil("dead", /\.js\b/);
  await control(page, /^KML/).tap();
  await suite.seeFault(page, new RegExp(`^${OFFLINE}`));
  suite.proxy.spoil("html", /\.js\b/);
  await control(page, /^KML/).tap();
  await suite.seeFault(page, /^Could not share/);
  // The browser ran the HTML as a script.
  assert.deepEqual(new Set(page.errors.splice(0).map(({ name }) => name)), new Set(["SyntaxError"]));
  suite.proxy.heal();
  assert.match(String((await download(page, "KML")).content), /<name>Field A</);

  async function chooseGerman() {
    await control(page, /^Language/).tap();
    await tapControl(page, "Deutsch", "radio");
  }
  await openTab(page, "Map");
  await tapControl(page, "Settings");
  suite.proxy.spoil("dead", /\.js\b/);
  await chooseGerman();
  await suite.seeFault(page, /^That language could not be loaded/);
  assert.deepEqual(await storedRows(page), before);
  suite.proxy.heal();
  await chooseGerman();
  await seeText(page, "Einstellungen");
});
