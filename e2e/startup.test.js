import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { ROOT } from "../scripts/lib/run.js";
import { filesIn } from "../scripts/lib/stale.js";
import { SAMPLE_ORIGIN } from "../test/sampleMeasurements.js";
import { openedAt, storedViewpoint, waitForGl } from "./support/map.js";
import { control, eventually, openTab, seeText, setUpSuite } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";

const suite = setUpSuite();
const read = (...parts) => fs.readFileSync(path.join(ROOT, ...parts), "utf8");

// Text that minifying leaves alone, and that only this code holds.
const MARKS = {
  "three.js, which draws the globe and the panorama": "THREE.WebGLRenderer",
  "the KML reader and writer": "outerBoundaryIs",
  "the zip reader": "invalid zip data",
  "proj4 and the EPSG table": "D_Deutsches_Hauptdreiecksnetz",
  "the towns that say where a grid falls": "|DK|Hobro",
  "the PDF writer": "CIDFontType2",
  "hls.js": "hlsManifestParsed",
  "the picture maker": "html2canvas-container",
  French: "Enregistrer",
};

/** Starts the app, and gives the paths of the code that it fetched until its map was drawn. */
async function codeAtStart(records) {
  const paths = [];
  const prepare = (page) => page.on("request", (request) => paths.push(new URL(request.url()).pathname));
  await waitForGl(await suite.open({ records, prepare }));
  return [...new Set(paths)].filter((name) => /\.(m?js|html)$/.test(name));
}

const namesOf = (paths) => paths.map((name) => path.basename(name).replace(/(-\w{32})?\.\w+$/, "")).sort();

test("the app opens with its five tabs", async () => {
  const page = await suite.open();
  const names = await page.getByRole("tab").evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));
  assert.deepEqual(names, ["Map", "Measure", "Webcams", "GPS", "Saved"]);
});

test("the keyboard does not reach a covered tab", async () => {
  const page = await suite.open();
  const settings = await control(page, "Settings").elementHandle();
  const takesFocus = () =>
    settings.evaluate((button) => {
      button.focus();
      return document.activeElement === button;
    });
  await openTab(page, "Saved");
  await seeText(page, "No saved items yet");
  assert.equal(await takesFocus(), false);
  await openTab(page, "Map");
  await eventually(async () => assert.equal(await takesFocus(), true));
});

test("start-up fetches the app and the map, and they hold no globe, panorama, importer or other language", async () => {
  const paths = await codeAtStart();
  assert.deepEqual(namesOf(paths.filter((name) => !name.startsWith("/maplibre/"))), ["index"]);

  const fetched = paths.map((name) => read("dist/web", name)).join();
  const built = filesIn("dist/web").filter((name) => /\.(js|html)$/.test(name));
  const everything = built.map((name) => read(name)).join();
  for (const [what, mark] of Object.entries(MARKS)) {
    assert.ok(everything.includes(mark), `"${mark}" no longer marks ${what}`);
    assert.ok(!fetched.includes(mark), `Start-up loads ${what}`);
  }
  assert.ok(!fetched.includes("[Reanimated]"), "Start-up loads Reanimated; components/common/spring is the way to it");
});

test("another language adds only its own words and country names", async () => {
  const paths = await codeAtStart({ settings: { language: "ja" } });
  assert.deepEqual(namesOf(paths.filter((name) => !name.startsWith("/maplibre/"))), ["index", "ja", "ja"]);
});

test("the map pans and takes a pin before the backend answers", async () => {
  const prepare = (blank) => blank.route(/\/(v1|maplibre)\//, () => {});
  const page = await suite.open({ records: openedAt({ ...SAMPLE_ORIGIN, zoom: 15 }), prepare });
  const fingers = await fingersOn(page);
  await fingers.drag({ x: 300, y: 400 }, { x: 100, y: 400 });
  await eventually(async () => assert.ok((await storedViewpoint(page)).lng > SAMPLE_ORIGIN.lng));
  await fingers.down({ x: 200, y: 300 });
  await seeText(page, "Dropped pin");
});
