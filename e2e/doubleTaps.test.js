import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { SAMPLE_ORIGIN } from "../test/sampleMeasurements.js";
import { drawShape, storedUnder } from "./support/measure.js";
import { control, seeText, setUpSuite } from "./support/suite.js";

const suite = setUpSuite();

// For `addInitScript`: a busy machine cannot tap twice within the app's 300 ms, so they last until `endDoubleTap()`.
function holdDoubleTap() {
  const { setTimeout: start } = window;
  const held = [];
  window.setTimeout = (callback, ms, ...values) => (ms === 300 ? -held.push(callback) : start(callback, ms, ...values));
  window.endDoubleTap = () => held.splice(0).forEach((callback) => callback());
}

async function drawField(records, position) {
  const page = await suite.open({ records, position, prepare: (tab) => tab.addInitScript(holdDoubleTap) });
  const fingers = await drawShape(page);
  async function doubleTap(button, waitForChange) {
    await page.evaluate(() => window.endDoubleTap());
    await button.tap({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    await fingers.tap(spot);
    await waitForChange();
    await fingers.tap(spot);
    await page.evaluate(() => window.endDoubleTap());
  }
  return { page, doubleTap };
}

test("a double tap on Save opens the form, and one on the form's Save starts no new drawing", async () => {
  const { page, doubleTap } = await drawField(PREMIUM_RECORDS);
  const form = page.getByRole("dialog");
  await doubleTap(control(page, "Save"), () => form.waitFor());
  await control(form, "Name", "textbox").fill("Field A");
  await doubleTap(control(form, "Save"), () => form.waitFor({ state: "detached" }));
  await control(page, "Undo").tap();
  await seeText(page, "4 corners · Field A");
});

test("a free user's double tap on Save buys nothing", async () => {
  const { page, doubleTap } = await drawField();
  await doubleTap(control(page, "Save"), () => control(page, "Continue").waitFor());
  await control(page, /^Lifetime/, "radio").tap();
  assert.deepEqual(await storedUnder(page, "billing"), []);
});

test("a double tap on a tool's tile adds no corner, nor does a tap on the map's credit", async () => {
  const { page, doubleTap } = await drawField({ camera: { camera: { ...SAMPLE_ORIGIN, zoom: 17 } } }, SAMPLE_ORIGIN);
  const { x, y } = await page
    .getByTestId("measure-map")
    .getByText(/OpenStreetMap/)
    .boundingBox();
  await page.touchscreen.tap(x + 30, y + 6);
  await control(page, "More tools").tap();
  await doubleTap(control(page, "Use my position"), () => control(page, "Done").waitFor());
  await control(page, "Undo").tap();
  await seeText(page, "3 corners");
});
