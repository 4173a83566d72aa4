import assert from "node:assert/strict";
import { test } from "node:test";
import { samplePoint, writeSampleRegion } from "../server/testing/sampleRegion.js";
import { scratchDir } from "../server/testing/scratch.js";
import { createViewport } from "../src/utils/geo/viewport.js";
import { measurementRecords, sampleMeasurement, squareAt } from "../test/sampleMeasurements.js";
import { SCREENS } from "./support/browser.js";
import { colorAt, openedAt, storedViewpoint, waitForGl } from "./support/map.js";
import { drawShape, openMeasure, readFigure } from "./support/measure.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";

const suite = setUpSuite(async () => ({ add: [(await writeSampleRegion(scratchDir())).file] }));

const TOWN = { ...samplePoint(0, 0), zoom: 16 };
const FIELD = sampleMeasurement({ points: squareAt(samplePoint(-150, 50), 100) });
const WITH_FIELD = { ...openedAt(TOWN), ...measurementRecords([FIELD]) };
const SEARCH = "Search places or coordinates";

const viewportOf = async (page, camera) =>
  createViewport({ ...camera, ...(await page.getByTestId("map").boundingBox()) });
const isNear = (a, b, tolerance) => Math.hypot(a.x - b.x, a.y - b.y) < tolerance;

async function tipOf(page, name) {
  const { x, y, width, height } = await page.getByTestId("map").getByLabel(name, { exact: true }).boundingBox();
  return { x: x + width / 2, y: y + height };
}

async function search(page, text) {
  await tapControl(page, SEARCH);
  await control(page, SEARCH, "textbox").fill(text);
}

test("acceptance check 10: a favorite outlasts a restart, and opens with one tap from Saved", async () => {
  const page = await suite.open({ records: openedAt(TOWN) });
  const spot = { x: 240, y: 402 };
  const fingers = await fingersOn(page);
  await fingers.down(spot);
  await seeText(page, /Main Street/);
  await fingers.up();
  assert.ok(isNear(await tipOf(page, "Dropped pin"), spot, 1.5));
  const coordinates = await page.getByText(/^46\.\d{6}, 2\.\d{6}$/).textContent();
  await tapControl(page, "Favorite", "checkbox");
  await page.getByRole("checkbox", { name: "Favorite", checked: true }).waitFor();

  await page.reload();
  await openTab(page, "Saved");
  await page.getByRole("radio", { name: /Favorites/ }).tap();
  await page
    .getByRole("button", { name: /^(?!Delete|Edit|Actions).*Main Street/ })
    .last()
    .tap();
  await page.getByTestId("place-sheet").getByText(coordinates).waitFor();
  await page.getByRole("checkbox", { name: "Favorite", checked: true }).waitFor();
  await eventually(async () => assert.equal((await storedViewpoint(page)).zoom, 17));
});

test("a pan and a pinch keep a pin on its ground, and a tap on it opens its card", async () => {
  const page = await suite.open({ records: WITH_FIELD });
  await waitForGl(page);
  const fingers = await fingersOn(page);
  await fingers.drag({ x: 200, y: 500 }, { x: 230, y: 520 });
  // Far enough out for the field to show a pin, and not its name.
  await fingers.pinch({ x: 200, y: 400 }, 200, 80);
  await eventually(async () => {
    const camera = await storedViewpoint(page);
    assert.ok(camera.zoom < 15.9);
    assert.ok(
      isNear(await tipOf(page, "Field A"), (await viewportOf(page, camera)).project(samplePoint(-100, 100)), 1.5),
    );
  });
  await tapControl(page, "Field A");
  await page.getByTestId("measurement-sheet").getByText("1.00 ha · 400.00 m").waitFor();
});

test("a saved item flies the map to it, wherever Measure has left the camera", async () => {
  const page = await suite.open({ records: WITH_FIELD });
  const fingers = await openMeasure(page);
  await fingers.pinch({ x: 200, y: 300 }, 240, 40);
  await eventually(async () => assert.ok((await storedViewpoint(page)).zoom < 15));
  await openTab(page, "Saved");
  await page
    .getByRole("button", { name: /^Field A/ })
    .last()
    .tap();
  await eventually(async () => assert.ok((await storedViewpoint(page)).zoom > 17));
});

test("a measurement is framed above its sheet, however tall that is", async () => {
  const wordy = {
    ...FIELD,
    name: "The long field between the railway line and the old mill",
    notes: "Wet. ".repeat(40),
  };
  const records = { ...WITH_FIELD, ...measurementRecords([wordy]) };
  const page = await suite.open({ records, viewport: SCREENS.small });
  await openTab(page, "Saved");
  await control(page, /^The long field/)
    .last()
    .tap();
  await eventually(async () => {
    const { project } = await viewportOf(page, await storedViewpoint(page));
    const sheet = await page.getByTestId("measurement-sheet").boundingBox();
    const [north, south] = [Math.min, Math.max].map((pick) => pick(...FIELD.points.map((point) => project(point).y)));
    assert.ok(north > 100 && Math.round(south) <= sheet.y - 32, `${north} to ${south}, above ${sheet.y}`);
  });
});

test("a category finds places near the user, and text finds a city on another continent", async () => {
  const page = await suite.open({ position: samplePoint(0, 0) });
  await tapControl(page, SEARCH);
  await tapControl(page, "Restaurants", "checkbox");
  await page.getByRole("button", { name: /^Café Éléphant.*62 m/ }).tap();
  await page.getByTestId("place-sheet").getByText("62 m away").waitFor();

  await search(page, "sao paulo");
  await page
    .getByRole("button", { name: /^São Paulo, / })
    .first()
    .tap();
  await eventually(async () => assert.ok(Math.abs((await storedViewpoint(page)).lat + 23.55) < 0.1));
});

test("typed coordinates lead to their spot with no connection", async () => {
  const page = await suite.open();
  await waitForGl(page);
  await page.context().setOffline(true);
  await search(page, "33°51′24,5″S 151°12′55,1″E");
  await page.keyboard.press("Enter");
  await page.getByTestId("place-sheet").getByText("You're offline").waitFor();
  await eventually(async () => assert.equal((await storedViewpoint(page)).lng.toFixed(4), "151.2153"));
});

async function expectFieldDrawnAfterPan(page) {
  await (await fingersOn(page)).drag({ x: 200, y: 500 }, { x: 230, y: 530 });
  await eventually(async () => {
    const camera = await storedViewpoint(page);
    assert.ok(camera.lng < TOWN.lng);
    const edge = (await viewportOf(page, camera)).project(samplePoint(-100, 50));
    assert.deepEqual(await colorAt(page, edge), [0x14, 0xb8, 0xa6]);
  });
}

test("while the backend's tiles never come, the map pans and draws saved shapes", async () => {
  const page = await suite.open({ records: WITH_FIELD, prepare: (blank) => blank.route("**/v1/tiles/**", () => {}) });
  await waitForGl(page);
  await expectFieldDrawnAfterPan(page);
});

test("without WebGL the map says so, and still pans, draws saved shapes and measures", async () => {
  const withoutWebGl = () => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...options) {
      return kind.startsWith("webgl") ? null : getContext.call(this, kind, ...options);
    };
  };
  const page = await suite.open({ records: WITH_FIELD, prepare: (blank) => blank.addInitScript(withoutWebGl) });
  await seeText(page, /cannot draw the map/);
  await expectFieldDrawnAfterPan(page);
  await drawShape(page);
  assert.ok((await readFigure(page, "Area")) > 0);
});

test("a map that loses WebGL goes on working, and gets its ground back", async () => {
  const page = await suite.open({ records: WITH_FIELD });
  await waitForGl(page);
  const lost = await page.locator(".maplibregl-canvas").elementHandle();
  await lost.evaluate((canvas) => canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext());
  await lost.waitForElementState("hidden");
  await waitForGl(page);
  await expectFieldDrawnAfterPan(page);
});

test("a hidden map draws nothing while what it shows changes", async () => {
  const countFrames = () => {
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      this.canvas.dataset.frames = Number(this.canvas.dataset.frames ?? 0) + 1;
      clear.call(this, mask);
    };
  };
  const page = await suite.open({ records: WITH_FIELD, prepare: (blank) => blank.addInitScript(countFrames) });
  await waitForGl(page);
  await openTab(page, "Saved");
  const frames = () => page.locator(".maplibregl-canvas").getAttribute("data-frames");
  const before = await eventually(async () => {
    const count = await frames();
    await page.waitForTimeout(1500);
    assert.equal(await frames(), count);
    return count;
  });
  await tapControl(page, "Actions for Field A");
  await tapControl(page, "Delete");
  await seeText(page, /will be deleted/);
  await control(page, "Delete").last().tap();
  await seeText(page, "No saved items yet");
  assert.equal(await frames(), before);
  await openTab(page, "Map");
  await eventually(async () => assert.notEqual(await frames(), before));
});
