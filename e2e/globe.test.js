// The globe inside the app, with the backend's sample cameras.
import assert from "node:assert/strict";
import { test } from "node:test";
import { drawsWhenQuiet, GLOBE_COLORS, recordUsage, restingGlobe, tapGlobeAt, turnGlobeTo } from "./support/globe.js";
import { control, eventually, openTab, seeText, setUpSuite } from "./support/suite.js";

const suite = setUpSuite();
const globeFrame = (page) => page.frames().find((frame) => frame.url().includes("/globe."));
const liveContexts = (page) => page.evaluate(() => window.usage.contexts.filter((gl) => !gl.isContextLost()).length);

async function openGlobe() {
  const page = await suite.open({ prepare: (blank) => blank.addInitScript(recordUsage) });
  await openTab(page, "Webcams");
  await restingGlobe(page);
  return page;
}

async function tapSampleCamera(page) {
  const camera = await (await fetch(`${suite.backend.url}/v1/webcams/sample-sunrise`)).json();
  await eventually(async () => {
    await tapGlobeAt(page, camera);
    await control(page, "Watch").waitFor({ timeout: 10_000 });
  });
  await seeText(page, camera.title);
}

test("start-up loads none of the globe", async () => {
  const requests = [];
  const page = await suite.open({ prepare: (blank) => blank.on("request", (request) => requests.push(request.url())) });
  await control(page, "Measure", "tab").waitFor();
  assert.deepEqual(
    requests.filter((url) => url.includes("globe")),
    [],
  );
  await openTab(page, "Webcams");
  await restingGlobe(page);
  assert.equal(requests.filter((url) => url.includes("/globe.")).length, 1);
});

test("the close view's files come only when it is near, and again after a failure", async () => {
  const page = await suite.open();
  const asked = [];
  await page.route("**/pages/towns.*", (route) => (asked.push(route) > 1 ? route.continue() : route.abort()));
  await openTab(page, "Webcams");
  await restingGlobe(page);
  assert.equal(asked.length, 0);
  const message = JSON.stringify({ type: "start", colors: GLOBE_COLORS, view: { lat: 51, lng: 1.8, radius: 20_480 } });
  await eventually(async () => {
    await page.getByTestId("globe-page").evaluate((frame, text) => frame.contentWindow.postMessage(text), message);
    await globeFrame(page).getByText("Calais").waitFor({ timeout: 2000 });
  });
  assert.equal(asked.length, 2);
});

test("after losing its WebGL context the globe comes back where it was, with its cameras", async () => {
  const page = await openGlobe();
  await turnGlobeTo(page, { lat: -10, lng: -40 });
  const { view } = await restingGlobe(page);
  await page.evaluate(() => window.usage.contexts[0].getExtension("WEBGL_lose_context").loseContext());
  await page.waitForFunction(() => window.usage.contexts.length === 2);
  assert.deepEqual((await restingGlobe(page)).view, view);
  assert.equal(await liveContexts(page), 1);
  await tapSampleCamera(page);
});

test("on a phone on its side, the globe keeps room between the controls", async () => {
  const page = await openGlobe();
  await page.setViewportSize({ width: 844, height: 390 });
  await eventually(async () => {
    const { view, locate } = await restingGlobe(page);
    const { x, y } = locate(view);
    const tagAt = (point) => page.evaluate((own) => document.elementFromPoint(own.x, own.y).tagName, point);
    assert.ok(x > 400);
    assert.deepEqual([await tagAt({ x, y: y - 65 }), await tagAt({ x, y: y + 65 })], ["IFRAME", "IFRAME"]);
  });
});

test("without WebGL the list opens instead", async () => {
  const prepare = (page) =>
    page.addInitScript(() => window !== window.top && (HTMLCanvasElement.prototype.getContext = () => null));
  const page = await suite.open({ prepare });
  await openTab(page, "Webcams");
  await seeText(page, "Brazil");
  assert.equal(await page.getByTestId("globe-page").count(), 0);
});

test("50 visits leave no WebGL context or timer behind", async () => {
  const page = await openGlobe();
  const timers = () => page.evaluate(() => window.usage.timers.size);
  await openTab(page, "Saved");
  await drawsWhenQuiet(globeFrame(page));
  const timersBefore = await timers();
  for (let visit = 0; visit < 50; visit++) {
    await openTab(page, "Webcams");
    await restingGlobe(page);
    await openTab(page, "Saved");
  }
  await drawsWhenQuiet(globeFrame(page));
  assert.equal(await liveContexts(page), 1);
  await eventually(async () => assert.ok((await timers()) <= timersBefore));
});

test("a page that is taken away gives its context back", async () => {
  const page = await openGlobe();
  await page.getByTestId("globe-page").evaluate((frame) => frame.remove());
  await eventually(async () => assert.equal(await liveContexts(page), 0));
});
