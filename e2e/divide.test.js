// The land tools by touch.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { boxAt, expectArea, pointIn, referenceArea } from "../test/sampleFields.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement } from "../test/sampleMeasurements.js";
import { assertNear, openMeasure, pickTool, storedUnder, viewportOn } from "./support/measure.js";
import { control, eventually, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const VIEWPOINT = { ...SAMPLE_ORIGIN, zoom: 17 };

/** Draws a field of 200 by 100 m, and gives the page, the fingers and the screen spot of meters east and north. */
async function drawField(records, position) {
  const page = await suite.open({ records: { camera: { camera: VIEWPOINT }, ...records }, position });
  const fingers = await openMeasure(page);
  const { project } = await viewportOn(page, VIEWPOINT);
  const at = (x, y) => project(pointIn(x, y));
  for (const spot of [at(-100, 0), at(100, 0), at(100, 100), at(-100, 100)]) await fingers.tap(spot);
  await seeText(page, "2.00 ha");
  return { page, fingers, at };
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The outlines of the pieces, as Share sends them. */
async function sharedRings(page) {
  await tapControl(page, "Share");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^GeoJSON/ }).tap(),
  ]);
  const { features } = JSON.parse(fs.readFileSync(await download.path()));
  return features.map(({ geometry }) => geometry.coordinates[0].map(([lng, lat]) => ({ lat, lng })));
}

test("a cut is dragged and turned with the areas live, and the shares are sent for free", async () => {
  const { page, fingers, at } = await drawField();
  const scripts = () => page.evaluate(() => performance.getEntriesByType("resource").map(({ name }) => name));
  assert.doesNotMatch(String(await scripts()), /geometry/);
  await tapControl(page, "Split");
  await seeText(page, "2 · 1.00 ha");
  assert.match(String(await scripts()), /geometry/);

  await fingers.tap(at(-100, 75));
  await eventually(async () => assertNear((await middleOf(page.getByTestId("cut-move"))).x, at(0, 0).x, 2));
  await fingers.down(at(0, 0));
  for (const x of [-15, -30, -50]) await fingers.move(at(x, 0));
  await page.getByTestId("live-layer").getByText("1 · 0.50 ha").waitFor();
  await fingers.up();
  await seeText(page, "25 · 75 %");
  await fingers.drag(await middleOf(page.getByTestId("cut-turn")), at(-10, 110));
  await page.getByTestId("live-layer").waitFor({ state: "detached" });

  const rings = await sharedRings(page);
  assert.deepEqual(
    rings.map((points) => Math.round(referenceArea({ points }) / 50) * 50),
    [5000, 15_000],
  );
  assert.ok(
    rings[0].some(({ lng }) => lng > pointIn(-30, 0).lng),
    "The cut did not turn",
  );
});

test("a merged field is inset, and its strip and remainder are stored", async () => {
  const east = sampleMeasurement({ ...boxAt(50, -60, 50, 100), name: "East" });
  const { page, fingers, at } = await drawField({ ...PREMIUM_RECORDS, ...measurementRecords([east]) });
  await pickTool(page, "Merge");
  await seeText(page, "Tap the saved shapes to join to this one");
  await fingers.tap(at(75, -30));
  await seeText(page, "2.30 ha");
  await tapControl(page, "Result");
  await tapControl(page, "Go on with “Area + East”");

  await pickTool(page, "Inset or outset");
  await tapControl(page, "Result");
  await page.getByLabel("Name", { exact: true }).fill("Farm");
  await control(page.getByRole("dialog"), "Save").tap();
  await seeText(page, "Saved 2 pieces");
  const stored = await storedUnder(page, "measurement:");
  const [inner, strip] = ["Farm Remainder", "Farm Strip"].map((name) => stored.find((own) => own.name === name));
  // Five corners point out and one in, on an edge of 720 m.
  assertNear(referenceArea(strip), 720 * 3 - 5 * 9 + (9 * Math.PI) / 4, 1);
  expectArea(inner.areaM2, referenceArea(inner));
  assert.equal(stored.length, 3);
});

test("a bent line splits a field, and the way leads to the bend", async () => {
  const { page, fingers, at } = await drawField({}, pointIn(0, 20));
  await tapControl(page, "Split");
  await tapControl(page, "Line", "radio");
  for (const spot of [at(-50, 100), at(0, 50), at(-50, 0)]) await fingers.tap(spot);
  await seeText(page, "1 · 0.75 ha");
  await seeText(page, "2 · 1.25 ha");

  await tapControl(page, "Result");
  await tapControl(page, "Walk to a corner");
  await seeText(page, /^Corner \d of 7 · (0|360)°/);
  await seeText(page, "30 m");
  const { lat, lng } = pointIn(0, 49.5);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 4 });
  await seeText(page, "Within 5 m");
  await tapControl(page, "Done");
  await seeText(page, "2 · 1.25 ha");
});

test("a saved yard is subtracted, and the field's edge becomes a track with a width", async () => {
  const yard = sampleMeasurement({ ...boxAt(50, -60, 80, 100), name: "Yard" });
  const { page, fingers, at } = await drawField(measurementRecords([yard]));
  await pickTool(page, "Subtract");
  await seeText(page, /^Tap the saved shapes/);
  await fingers.tap(at(75, -30));
  await seeText(page, "1.80 ha");
  await tapControl(page, "Leave this tool");

  await tapControl(page, "Distance", "radio");
  await pickTool(page, "Give it a width");
  const [points] = await sharedRings(page);
  // 500 m by 3 m, less what rounding takes from two square bends.
  assertNear(referenceArea({ points }), 500 * 3 - 2 * 1.5 ** 2 * (1 - Math.PI / 4), 0.5);
});
