import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { SAMPLE_ORIGIN, squareAt } from "../test/sampleMeasurements.js";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { SCREENS } from "./support/browser.js";
import {
  assertNear,
  drawShape,
  labelsOn,
  openMeasure,
  readFigure,
  saveAs,
  SQUARE,
  storedUnder,
  viewportOn,
} from "./support/measure.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const VIEWPOINT = { ...SAMPLE_ORIGIN, zoom: 17 };
const open = (records, camera = VIEWPOINT, options) =>
  suite.open({ records: { camera: { camera }, ...records }, ...options });

test("check 1: a free user's Save opens the Paywall and stores nothing, and a purchase returns to the drawing", async () => {
  const page = await open();
  await drawShape(page);
  const area = await readFigure(page, "area");
  await tapControl(page, "Save");
  await control(page, "Continue").waitFor();
  assert.deepEqual([...(await storedUnder(page, "measurement")), ...(await storedUnder(page, "draft"))], []);
  await tapControl(page, "Continue");
  await seeText(page, "4 corners");
  assert.equal(await readFigure(page, "area"), area);
});

test("check 2: a 100 m square is saved as Field A, listed as 1.00 ha and pinned on the map", async () => {
  const page = await open(PREMIUM_RECORDS);
  const fingers = await openMeasure(page);
  const { project } = await viewportOn(page, VIEWPOINT);
  for (const corner of squareAt(SAMPLE_ORIGIN, 100)) await fingers.tap(project(corner));
  await seeText(page, "1.00 ha");
  const saved = await saveAs(page, "Field A", "North of the barn");
  assertNear(saved.areaM2, 10_000, 5);
  assert.equal(saved.notes, "North of the barn");
  await openTab(page, "Saved");
  await seeText(page, "Field A");
  await seeText(page, /1\.00 ha/);
  await openTab(page, "Map");
  await page
    .getByTestId("map")
    .getByRole("button", { name: /Field A/ })
    .waitFor();
});

test("check 3: a midpoint inserts a corner when tapped or dragged", async () => {
  const page = await open();
  const fingers = await drawShape(page);
  const [area, labels] = [await readFigure(page, "area"), await labelsOn(page)];
  assert.equal(labels.length, 4);
  await fingers.tap({ x: 145, y: 340 });
  await seeText(page, "5 corners");
  assert.equal((await labelsOn(page)).length, 5);
  assert.equal(await readFigure(page, "area"), area);
  await fingers.drag({ x: 220, y: 265 }, { x: 290, y: 320 });
  await seeText(page, "6 corners");
  assert.ok((await readFigure(page, "area")) > area);
});

test("check 4: 1,609 m reads 1.00 mi, and is stored in meters", async () => {
  const camera = { ...SAMPLE_ORIGIN, zoom: 14 };
  const page = await open(PREMIUM_RECORDS, camera);
  const fingers = await openMeasure(page, "Distance");
  const { project } = await viewportOn(page, camera);
  for (const bearing of [270, 90]) await fingers.tap(project(pointAt(SAMPLE_ORIGIN, bearing, 804.5)));
  await seeText(page, "2 points");
  const meters = await readFigure(page, "distance");
  assertNear(meters, 1609, 1);
  await page.getByRole("button", { name: /Length unit/ }).tap();
  await page.getByRole("radio", { name: /^Miles/ }).tap();
  await seeText(page, "1.00 mi");
  assertNear((await saveAs(page, "Mile")).lengthM, meters, 0.005);
});

test("check 5: a radius of 10 m reads 314.16 m²", async () => {
  const page = await open();
  await openMeasure(page, "Circle");
  await tapControl(page, "Set radius");
  await page.getByLabel("Radius (m)").fill("10");
  await tapControl(page, "Done");
  await seeText(page, "314.16 m²");
});

test("figures and the crossing warning follow a drag, and the whole drag is one step", async () => {
  const page = await open();
  const fingers = await drawShape(page);
  const area = await readFigure(page, "area");
  await fingers.down(SQUARE[2]);
  for (const y of [330, 260, 170]) await fingers.move({ x: 150, y });
  await seeText(page, "Edges cross; area may be wrong");
  // The corner is under the finger, and a loupe beside it shows the ground there.
  await eventually(async () => {
    const { x, y, width, height } = await page.getByTestId("crosshair").boundingBox();
    assert.deepEqual([x + width / 2, y + height / 2].map(Math.round), [150, 170]);
  });
  await page.getByTestId("loupe").locator("img").waitFor({ state: "attached" });
  // Its label lies below the warning and the scale.
  await eventually(async () => {
    const label = await page.getByTestId("live-layer").getByText(/°$/).boundingBox();
    const scale = await page.getByText("50 m", { exact: true }).last().locator("..").boundingBox();
    assert.ok(label.y >= scale.y + scale.height);
  });
  assert.notEqual(await readFigure(page, "area"), area);
  await fingers.up();
  await page.getByTestId("resting-layer").getByTestId("crossing-edges").waitFor({ state: "attached" });
  await tapControl(page, "Undo");
  await eventually(async () => assert.equal(await readFigure(page, "area"), area));
  await seeText(page, "4 corners");
});

test("a hold deletes a corner or aims a new one above the finger, and holding Undo repeats", async () => {
  const page = await open();
  const fingers = await drawShape(page);
  const area = await readFigure(page, "area");
  await fingers.down(SQUARE[3]);
  await seeText(page, "3 corners");
  await fingers.up();

  await fingers.down({ x: 120, y: 480 });
  await page.getByTestId("live-layer").waitFor({ state: "attached" });
  for (const spot of [
    { x: 100, y: 440 },
    { x: 70, y: 392 },
  ])
    await fingers.move(spot);
  await fingers.up();
  await seeText(page, "4 corners");
  assert.equal(await readFigure(page, "area"), area);

  const { x, y } = await control(page, "Undo").boundingBox();
  await fingers.down({ x: x + 20, y: y + 20 });
  await seeText(page, "0 corners");
  await fingers.up();
});

test("the map pans and zooms under the drawing without adding points, and labels never overlap", async () => {
  const page = await open();
  const zigzag = [0, 1, 2, 3, 4, 5, 6].map((n) => ({ x: 110 + 26 * n, y: 380 + 38 * (n % 2) }));
  const fingers = await drawShape(page, zigzag, "Distance");
  const [length, before] = [await readFigure(page, "distance"), await labelsOn(page)];
  assert.ok(before.length < 6);
  await fingers.pinch({ x: 190, y: 470 }, 100, 190);
  const labels = await eventually(async () => {
    const now = await labelsOn(page);
    assert.ok(now.length > before.length);
    return now;
  });
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  assert.ok(labels.every((a) => labels.every((b) => a === b || !overlap(a, b))));

  const viewpointNow = async () => (await storedUnder(page, "camera"))[0].camera;
  await eventually(async () => assert.ok((await viewpointNow()).zoom > 17.5));
  const { lng } = await viewpointNow();
  await fingers.drag({ x: 100, y: 520 }, { x: 200, y: 520 });
  await eventually(async () => assert.ok((await viewpointNow()).lng < lng));
  await tapControl(page, "Hide labels");
  assert.deepEqual(await labelsOn(page), []);
  await seeText(page, "7 points");
  assert.equal(await readFigure(page, "distance"), length);
});

function makeTouchEventsAsWebKit() {
  window.TouchEvent = new Proxy(TouchEvent, {
    construct(Real, [type, init]) {
      if (Object.values(init).some(Array.isArray)) throw new TypeError("Touches must be a TouchList");
      return new Real(type, init);
    },
  });
}

test("the outline stays under its corners through a pan, a pinch and an undo", async () => {
  const page = await open({}, VIEWPOINT, { prepare: (own) => own.addInitScript(makeTouchEventsAsWebKit) });
  const fingers = await drawShape(page);
  await page.getByTestId("measure-map").locator(".maplibregl-canvas").waitFor();
  const boxesOf = (locator) => locator.evaluateAll((all) => all.map((own) => own.getBoundingClientRect().toJSON()));
  const seeAligned = (isReady) =>
    eventually(async () => {
      const [fill] = await boxesOf(page.getByTestId("measure-map").getByTestId("shape-sheet").locator("path"));
      const [numbers] = await boxesOf(page.getByTestId("corner-numbers"));
      assert.ok(isReady(fill));
      assertNear(fill.x + fill.width / 2, numbers.x + numbers.width / 2, 1);
      assertNear(fill.y + fill.height / 2, numbers.y + numbers.height / 2, 1);
      assertNear(numbers.width - fill.width, 20, 2);
    });
  await fingers.dragInJerks({ x: 100, y: 450 }, { x: 160, y: 500 });
  await seeAligned(({ x }) => x > SQUARE[0].x + 30);
  await fingers.pinch({ x: 195, y: 480 }, 200, 130);
  await seeAligned(({ width }) => width < 130);
  for (let count = 0; count < 4; count++) await tapControl(page, "Undo");
  await page.getByTestId("shape-sheet").locator("path").first().waitFor({ state: "detached" });
});

test("the map scrolls while a drag rests at the screen's edge", async () => {
  const page = await open();
  const fingers = await drawShape(page, SQUARE.slice(2), "Distance");
  await fingers.down(SQUARE[2]);
  for (const x of [300, 385]) await fingers.move({ x, y: 390 });
  // The screen is 343 m wide.
  await eventually(async () => assert.ok((await readFigure(page, "distance")) > 600));
  await fingers.up();
  await eventually(async () => assert.ok((await storedUnder(page, "camera"))[0].camera.lng > VIEWPOINT.lng));
});

async function drawByMouse() {
  const page = await open({}, VIEWPOINT, { hasTouch: false, isMobile: false, viewport: { width: 900, height: 590 } });
  await control(page, "Measure", "tab").click();
  await page.getByTestId("measure-canvas").locator("canvas").waitFor();
  for (const { x, y } of SQUARE) await page.mouse.click(x, y);
  await seeText(page, "4 corners");
  return page;
}

test("a mouse adds, drags with no offset, and deletes", async () => {
  const page = await drawByMouse();
  const area = await readFigure(page, "area");
  await page.mouse.move(220, 340);
  await page.mouse.down();
  await page.mouse.move(370, 340, { steps: 5 });
  await page.mouse.up();
  await eventually(async () => assertNear(await readFigure(page, "area"), area * 1.5, 0.02));
  await page.mouse.down();
  await seeText(page, "3 corners");
  await page.mouse.up();
});

// Clear of the credit, which lies just above the panel.
const SMALL_SQUARE = SQUARE.map(({ x, y }) => ({ x, y: y - 50 }));

test("on a small phone the map keeps most of the screen, and a swipe folds the panel", async () => {
  const page = await open({}, VIEWPOINT, { viewport: SCREENS.small });
  const fingers = await drawShape(page, SMALL_SQUARE);
  const panel = await page.getByTestId("control-panel").boundingBox();
  const header = await page.getByText("4 corners").boundingBox();
  assert.ok(panel.y - header.y - header.height > SCREENS.small.height / 2);
  await fingers.drag({ x: 160, y: panel.y + 14 }, { x: 160, y: panel.y + 90 });
  await control(page, "Unfold the panel").click();
  await control(page, "Area", "radio").waitFor();
  await seeText(page, "4 corners");
});

test("a swipe that stutters still folds the panel on its way down, and unfolds it on its way up", async () => {
  const page = await open({}, VIEWPOINT, { viewport: SCREENS.small });
  const fingers = await drawShape(page, SMALL_SQUARE);
  async function swipe(travel) {
    const { y } = await page.getByTestId("control-panel").boundingBox();
    await fingers.dragInJerks({ x: 160, y: y + 14 }, { x: 160, y: y + 14 + travel });
  }
  await swipe(76);
  await control(page, "Unfold the panel").waitFor();
  await swipe(-76);
  await control(page, "Area", "radio").waitFor();
  await seeText(page, "4 corners");
});

test("a mouse's swipe does not press the button that it starts on, and the keyboard still does", async () => {
  const page = await drawByMouse();
  await control(page, "Fold the panel").click();
  await control(page, "Unfold the panel").waitFor();
  const { x, y } = await control(page, "Clear").boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y - 60, { steps: 4 });
  await page.mouse.up();
  await control(page, "Area", "radio").waitFor();
  await seeText(page, "4 corners");
  await control(page, "Undo").press("Enter");
  await seeText(page, "3 corners");
});
