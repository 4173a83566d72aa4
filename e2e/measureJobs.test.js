// Whole jobs on the Measure screen, from the first tap to the result.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../server/testing/commandLine.js";
import { scratchDir } from "../server/testing/scratch.js";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../test/sampleMeasurements.js";
import {
  assertNear,
  drawShape,
  openMeasure,
  pickTool,
  readFigure,
  saveAs,
  SQUARE,
  storedUnder,
  viewportOn,
} from "./support/measure.js";
import { eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const at = (eastM, northM) => pointAt(pointAt(SAMPLE_ORIGIN, 90, eastM), 0, northM);
const viewpointAt = (zoom) => ({ ...SAMPLE_ORIGIN, zoom });
const open = (zoom, { records = PREMIUM_RECORDS, ...options } = {}) =>
  suite.open({ records: { camera: { camera: viewpointAt(zoom) }, ...records }, ...options });

test("a 30 ha field with a pond is measured and sent to a contractor, for free", async () => {
  const page = await open(15.5, { records: {} });
  const fingers = await openMeasure(page);
  const { project } = await viewportOn(page, viewpointAt(15.5));
  for (const corner of [at(-250, -300), at(250, -300), at(250, 300), at(-250, 300)]) await fingers.tap(project(corner));
  await seeText(page, "30.00 ha");

  await pickTool(page, "Cut out");
  for (const corner of squareAt(at(-50, -50), 100)) await fingers.tap(project(corner));
  await seeText(page, "29.00 ha");
  await tapControl(page, "Done");
  await seeText(page, "4 corners · 1 cut-out");

  await fingers.drag(project(at(50, 50)), project(at(330, 0)));
  await seeText(page, "A cut-out leaves the outline; area may be wrong");
  await tapControl(page, "Undo");
  await seeText(page, "29.00 ha");

  await pickTool(page, "Share");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^KML/ }).tap(),
  ]);
  const file = path.join(scratchDir(), download.suggestedFilename());
  fs.copyFileSync(await download.path(), file);
  const [received] = JSON.parse((await runCommand(["measure", file, "--json"])).stdout).measurements;
  assertNear(received.areaM2, 290_000, 50);
  assert.equal(received.holes.length, 1);
});

test("a fence line is walked, through bad fixes and a pause", async () => {
  const page = await open(18, { position: at(0, 0) });
  // Alternating accuracies show when the app has taken each fix.
  let count = 0;
  async function standAt({ lat, lng }, accuracy = 4 + (++count % 2)) {
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
    await seeText(page, new RegExp(`±${accuracy} m`));
  }
  await openMeasure(page, "Distance");
  await pickTool(page, "Walk the line");
  await seeText(page, "1 point");
  count = 1;
  for (let east = 6; east <= 60; east += 6) await standAt(at(east, 0));
  await standAt(at(60, -40), 35);
  await standAt(at(5000, 0));
  for (let north = 6; north <= 42; north += 6) await standAt(at(60, north));

  await tapControl(page, "Pause");
  const paused = await readFigure(page, "distance");
  await tapControl(page, "Resume");
  await standAt(at(61, 42));
  assert.equal(await readFigure(page, "distance"), paused);
  await tapControl(page, "Finish");
  const fence = await saveAs(page, "North fence");
  assertNear(fence.lengthM, 102, 1);
  assert.equal(fence.points.length, 3);
});

test("an irrigation circle is sized by its rim, then to a typed radius", async () => {
  const page = await open(15);
  const fingers = await openMeasure(page, "Circle");
  const { project } = await viewportOn(page, viewpointAt(15));
  await fingers.tap(project(SAMPLE_ORIGIN));
  await seeText(page, "300.00 m");
  await fingers.drag(project(at(300, 0)), project(at(0, -450)));
  await eventually(async () => assertNear(await readFigure(page, "area"), 63.62, 0.1));

  await tapControl(page, "Set radius");
  await page.getByLabel("Radius (m)").fill("400000");
  await tapControl(page, "Done");
  await seeText(page, "The radius must be greater than 0 and at most 100 km.");
  await page.getByLabel("Radius (m)").fill("402,5");
  await tapControl(page, "Done");
  await seeText(page, "50.90 ha");
  assert.equal((await saveAs(page, "Pivot 1")).radiusM, 402.5);
});

test("a tapped corner and a dragged one snap to a saved field's", async () => {
  const neighbor = sampleMeasurement();
  const page = await open(17, { records: { ...PREMIUM_RECORDS, ...measurementRecords([neighbor]) } });
  const fingers = await openMeasure(page);
  const { project } = await viewportOn(page, viewpointAt(17));
  const beside = (point, down) => ({ x: project(point).x - 5, y: project(point).y + down });
  for (const spot of [beside(neighbor.points[3], 0), project(at(-100, 50)), project(at(-40, -60))])
    await fingers.tap(spot);
  await seeText(page, "3 corners");
  await fingers.drag(project(at(-40, -60)), beside(neighbor.points[0], 3));
  const { points } = await saveAs(page, "Field B");
  assert.deepEqual(points[2], neighbor.points[0]);
  assert.deepEqual(points[0], neighbor.points[3]);
});

test("a tap just beside a corner adds none, and says why", async () => {
  const page = await open(17);
  const fingers = await drawShape(page);
  await fingers.tap({ x: SQUARE[2].x + 15, y: SQUARE[2].y });
  await seeText(page, "Too close to a point. Zoom in to add one here");
  await seeText(page, "4 corners");
});

test("a round field is traced freehand, past where the finger started", async () => {
  const page = await open(17);
  const fingers = await openMeasure(page);
  const { project } = await viewportOn(page, viewpointAt(17));
  const rim = (degrees) => project(pointAt(SAMPLE_ORIGIN, degrees, 100));
  await pickTool(page, "Trace freehand");
  await fingers.down(rim(0));
  for (let degrees = 8; degrees <= 392; degrees += 8) await fingers.move(rim(degrees));
  await fingers.up();
  await seeText(page, "Drag a point to move it, hold to delete it");
  assertNear(await readFigure(page, "area"), 3.14, 0.08);
  assert.equal(await page.getByRole("alert").count(), 0);
});

test("a premium user's unsaved drawing is there after a restart", async () => {
  const page = await open(17);
  await drawShape(page);
  const area = await readFigure(page, "area");
  await eventually(async () => assert.equal((await storedUnder(page, "draft"))[0].points.length, 4));
  await page.reload();
  await openTab(page, "Measure");
  await seeText(page, "4 corners");
  assert.equal(await readFigure(page, "area"), area);
});
