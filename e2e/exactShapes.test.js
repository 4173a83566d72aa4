// The tools for exact shapes, by touch.
import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { expectArea, pointIn, referenceArea } from "../test/sampleFields.js";
import { SAMPLE_ORIGIN } from "../test/sampleMeasurements.js";
import { assertNear, labelsOn, openMeasure, pickTool, readFigure, saveAs, viewportOn } from "./support/measure.js";
import { control, eventually, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const VIEWPOINT = { ...SAMPLE_ORIGIN, zoom: 17 };

async function start(kind) {
  const page = await suite.open({ records: { camera: { camera: VIEWPOINT }, ...PREMIUM_RECORDS } });
  const fingers = await openMeasure(page, kind);
  const { project } = await viewportOn(page, VIEWPOINT);
  return { page, fingers, at: (x, y) => project(pointIn(x, y)) };
}

const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const knob = async (page, type) => middleOf(await page.getByTestId(`shape-${type}`).boundingBox());

async function answer(page, texts, action = "Done") {
  const dialog = page.getByRole("dialog");
  for (const [label, text] of Object.entries(texts)) await dialog.getByLabel(label, { exact: true }).fill(text);
  await control(dialog, action).tap();
  await dialog.waitFor({ state: "detached" });
}

test("labels take typed lengths, a dragged corner snaps square, and a moved and turned copy keeps its size", async () => {
  const { page, fingers, at } = await start();
  await fingers.tap(middleOf(await page.getByTestId("measure-map").getByTestId("map-note").boundingBox()));
  await pickTool(page, "Rectangle");
  await seeText(page, "Tap one corner of the rectangle");
  for (const spot of [at(-80, 100), at(80, 0)]) await fingers.tap(spot);
  await seeText(page, "1.60 ha");
  assert.equal(await page.getByTestId("corner-numbers").textContent(), "1234");

  await fingers.tap(middleOf((await labelsOn(page)).sort((a, b) => a.y - b.y)[0]));
  await answer(page, { "Length (m)": "150" });
  // The closing edge's label is inside the shape.
  await fingers.tap(middleOf((await labelsOn(page)).sort((a, b) => a.x - b.x)[0]));
  await answer(page, { "Length (m)": "0.08 km" });
  await seeText(page, "1.20 ha");

  await fingers.down(at(70, 20));
  for (const spot of [at(60, -10), at(50, -30), at(72, 18)]) await fingers.move(spot);
  await page.getByTestId("live-layer").getByText("80.00 m · 90.0°").waitFor();
  assert.ok((await page.getByTestId("snap-mark").count()) >= 4);
  await fingers.up();

  await pickTool(page, "Duplicate");
  await fingers.drag(await knob(page, "shift"), at(0, -50));
  await eventually(async () => assertNear((await knob(page, "shift")).y, at(0, -50).y, 2));
  await fingers.drag(await knob(page, "turn"), at(50, 0));
  const copy = await saveAs(page, "Copy");
  const original = await saveAs(page, "Original");
  for (const shape of [copy, original]) expectArea(referenceArea(shape), 12_000);
  assert.ok(copy.points[1].lat < copy.points[0].lat - 0.0005);
});

test("a typed rectangle, a deed and a list of corners give their areas", async () => {
  const { page } = await start();
  await pickTool(page, "Rectangle");
  await tapControl(page, "Type its size");
  await answer(page, { "Width (m)": "12,5", "Length (m)": "100 ft" });
  expectArea(referenceArea(await saveAs(page, "Roof")), 381);

  await pickTool(page, "Paste a deed");
  const deed = `Beginning at a stone; thence N 45°30' E 660 feet to a pin; thence S 44°30' E 5 chains;
    thence South 45 degrees 30 minutes West 40 rods; thence N 44°30' W 329 ft to the point of beginning.`;
  await answer(page, { "Bearings and distances": deed }, "Draw it");
  await seeText(page, "Closing error 0.30 m (1:2,000)");
  await tapControl(page, "Rotate by…");
  await answer(page, { "Degrees clockwise (− for the other way)": "-2°30'" });
  expectArea(referenceArea(await saveAs(page, "Deed")), 660 * 330 * 0.3048 ** 2);

  await pickTool(page, "Paste corners");
  await answer(page, { "Coordinates of the corners": "1 50°N 8°E\n2 50.002, 8\n3 50.002, 8.004" }, "Draw it");
  const points = [
    { lat: 50, lng: 8 },
    { lat: 50.002, lng: 8 },
    { lat: 50.002, lng: 8.004 },
  ];
  expectArea((await saveAs(page, "List")).areaM2, referenceArea({ points }));
});

test("a part circle is typed, and then dragged by an end", async () => {
  const { page, fingers, at } = await start("Circle");
  await fingers.tap(at(0, 0));
  await pickTool(page, "Part circle");
  await answer(page, { "From bearing (°)": "0", "To bearing (°)": "90" });
  const radiusM = (await readFigure(page, "perimeter")) / (2 + Math.PI / 2);
  await fingers.drag(at(radiusM, 0), at(0, -radiusM));
  const saved = await saveAs(page, "Pivot");
  assertNear(saved.bearings[1], 180, 0.5);
  expectArea(saved.areaM2, (Math.PI * saved.radiusM ** 2 * saved.bearings[1]) / 360);
});
