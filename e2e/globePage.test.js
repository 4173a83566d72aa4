// The globe's page by itself, loaded from a file as on a phone.
import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { after, afterEach, before, test } from "node:test";
import sharp from "sharp";
import { generateAssets } from "../scripts/lib/build.js";
import { startBackend } from "../server/testing/commandLine.js";
import { encodeOsm } from "../server/testing/osmFile.js";
import { writeExtract } from "../server/testing/regionBackend.js";
import { samplePoint, sketchRegion } from "../server/testing/sampleRegion.js";
import { launchBrowser, SCREENS } from "./support/browser.js";
import { dragAndStop, drawsWhenQuiet, markersOf, openBareGlobe, recordUsage, restingGlobe } from "./support/globe.js";
import { eventually } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";

const HOME = { lat: 20, lng: 10, radius: 180 };
const ROME = { lat: 41.9, lng: 12.5 };
const MADRID = { lat: 40.4, lng: -3.7 };
const SAHARA = { lat: 23, lng: 10 };
const MIDDLE = { x: 195, y: 422 };

let browser, context, problems;
before(async () => {
  await generateAssets();
  browser = await launchBrowser();
});
afterEach(async () => {
  await context.close();
  assert.deepEqual(problems, []);
});
after(() => browser.close());

async function open({ time, device, ...options } = {}) {
  context = await browser.newContext({ viewport: SCREENS.phone, hasTouch: true, isMobile: true, ...device });
  context.setDefaultTimeout(45_000);
  problems = [];
  context.on("weberror", (error) => problems.push(error.error()));
  context.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  context.on(
    "request",
    (request) =>
      /^http/.test(request.url()) &&
      !request.url().startsWith(options.tilesUrl ?? "none") &&
      problems.push(request.url()),
  );
  await context.addInitScript(recordUsage);
  if (time) await context.clock.setFixedTime(time);
  const page = await openBareGlobe(context, { view: HOME, ...options });
  return { page, fingers: await fingersOn(page), ...(await restingGlobe(page)) };
}

const spotOf = ({ x, y }) => ({ x, y });
const picksOf = (page) => page.said.filter(({ type }) => type === "pick").map(({ spot }) => spot);
const assertNear = (a, b) => assert.ok(Math.hypot(a.x - b.x, a.y - b.y) < 1.5, JSON.stringify([a, b]));

const restsWhere = (page, check) =>
  eventually(async () => {
    const globe = await restingGlobe(page);
    check(globe);
    return globe;
  });

async function colorAt(page, { x, y }) {
  const picture = await page.screenshot({ clip: { x: Math.round(x), y: Math.round(y), width: 1, height: 1 } });
  const [red, green, blue] = await sharp(picture).raw().toBuffer();
  return { red, green, blue };
}

test("a drag keeps the ground under the finger", async () => {
  const { page, fingers, locate } = await open();
  const to = { x: 260, y: 470 };
  await dragAndStop(page, fingers, locate(ROME), to);
  await restsWhere(page, (globe) => assertNear(globe.locate(ROME), to));
});

test("a flick spins on after the finger has left", async () => {
  const { page } = await open();
  // The events carry their own times, so that a busy machine cannot slow the flick.
  const session = await context.newCDPSession(page);
  const startS = Date.now() / 1000;
  for (const [step, type] of ["touchStart", "touchMove", "touchMove", "touchEnd"].entries()) {
    const touchPoints = type === "touchEnd" ? [] : [{ x: MIDDLE.x - 15 * step, y: MIDDLE.y }];
    await session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: startS + 0.03 * step });
  }
  // The finger itself turned it by 10°.
  await restsWhere(page, ({ view }) => assert.ok(view.lng > HOME.lng + 45));
});

test("a pinch and a double tap zoom in where they are", async () => {
  const { page, fingers, locate } = await open();
  const at = spotOf(locate(ROME));
  await fingers.pinch(at, 60, 180);
  await restsWhere(page, (globe) => assert.ok(Math.abs(globe.view.radius - 540) < 5));
  await Promise.all([fingers.tap(at), fingers.tap(at)]);
  const globe = await restsWhere(page, ({ view }) => assert.ok(view.radius > 1300));
  assert.ok(Math.hypot(globe.locate(ROME).x - at.x, globe.locate(ROME).y - at.y) < 8);
});

test("a mouse drags, clicks, and zooms at the cursor with its wheel", async () => {
  const { page, locate } = await open({ cameras: [ROME], device: { hasTouch: false, isMobile: false } });
  const to = { x: 150, y: 400 };
  await page.mouse.move(locate(ROME).x, locate(ROME).y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 3 });
  await page.waitForTimeout(150);
  await page.mouse.up();
  await page.mouse.wheel(0, -300);
  assertNear((await restsWhere(page, ({ view }) => assert.equal(view.radius, 360))).locate(ROME), to);
  await page.mouse.click(to.x, to.y);
  await eventually(() => assert.equal(picksOf(page)[0].count, 1));
});

test("a tap opens a cluster, and the next picks the cameras that share a spot", async () => {
  const { page, fingers, locate } = await open({ cameras: [ROME, ROME, ROME, MADRID] });
  await fingers.tap(spotOf(locate(ROME)));
  const closer = await restsWhere(page, ({ view }) => assert.ok(view.radius > 2 * HOME.radius));
  await fingers.tap(spotOf(closer.locate(ROME)));
  await eventually(() => assert.deepEqual(picksOf(page), [null, { ...ROME, count: 3, box: [41.9, 12.5, 41.9, 12.5] }]));
});

test("a camera on the far side is not hit", async () => {
  const { page, fingers } = await open({ cameras: [{ lat: -HOME.lat, lng: HOME.lng - 180 }] });
  await fingers.tap(MIDDLE);
  await eventually(() => assert.deepEqual(picksOf(page), [null]));
});

test("a live camera is filled with its category's colour, and another is hollow", async () => {
  const cameras = [
    { ...ROME, category: "beach" },
    { lat: 0, lng: 20, category: "beach", isLive: false },
  ];
  const { page, locate } = await open({ cameras });
  assert.deepEqual(await colorAt(page, locate(cameras[0])), { red: 0x22, green: 0xd3, blue: 0xee });
  assert.ok((await colorAt(page, locate(cameras[1]))).green < 40);
});

test("day and night follow the clock, and cities light up", async () => {
  const { page, locate } = await open({ time: "2027-03-21T12:00Z", view: { lat: 35, lng: 10, radius: 700 } });
  assert.ok((await colorAt(page, locate(SAHARA))).red > 170);
  await context.clock.setFixedTime("2027-03-21T23:00Z");
  await page.post({ type: "select", point: null });
  await eventually(async () => {
    assert.ok((await colorAt(page, locate(SAHARA))).red < 70);
    assert.ok((await colorAt(page, locate(MADRID))).red > 170);
  });
});

test("close up a coast is sharp, and towns are named", async () => {
  const dover = { lat: 51.1, lng: 1.4 };
  const { page, locate } = await open({ time: "2027-06-21T12:00Z", view: { ...dover, radius: 20_480 } });
  const clip = { x: 0, y: Math.round(locate({ lat: 51.22, lng: 1.4 }).y), width: 260, height: 1 };
  const row = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const blueness = Array.from({ length: clip.width }, (_, x) => row[3 * x + 2] - row[3 * x]);
  const firstSea = blueness.findIndex((value) => value > 80);
  assert.ok(blueness[firstSea - 4] < 0, "land lies within four points of the sea");
  await page.getByText("Calais").waitFor();
});

test("a marker shows the picture of its camera", async () => {
  const view = { lat: 46.02, lng: 7.75, radius: 60_000 };
  const { page, locate } = await open({ view, cameras: [view] });
  assert.equal(page.said.findLast(({ type }) => type === "rest").spots, "460200,77500");
  const red = await sharp({ create: { width: 2, height: 2, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  await page.post({
    type: "pictures",
    pictures: [{ ...view, url: `data:image/png;base64,${red.toString("base64")}` }],
  });
  const { x, y } = locate(view);
  await eventually(async () =>
    assert.deepEqual(await colorAt(page, { x: x + 18, y }), { red: 255, green: 0, blue: 0 }),
  );
});

test("close up a lake is water, by day and by night", async () => {
  const [lake, shore] = [
    { lat: 46.45, lng: 6.55 },
    { lat: 46.6, lng: 6.55 },
  ];
  const { page, locate } = await open({ time: "2027-06-21T12:00Z", view: { ...lake, radius: 15_000 } });
  for (const time of ["2027-06-21T12:00Z", "2027-06-21T23:30Z"]) {
    await context.clock.setFixedTime(time);
    await page.post({ type: "select", point: null });
    await restingGlobe(page);
    await eventually(async () => {
      const [water, land] = [await colorAt(page, locate({ ...lake, lat: 46.47 })), await colorAt(page, locate(shore))];
      assert.ok(water.blue > 2 * water.red && land.blue < 1.5 * land.red, JSON.stringify([time, water, land]));
    });
  }
});

test("a valley shows an added region's water and names, from a backend on another origin", async (t) => {
  const { elements, node, box } = sketchRegion();
  box([-3000, -3000, 6000, 6000], { highway: "primary", name: "Ring Road" });
  box([-2500, -2500, 2000, 2000], { natural: "water" });
  node([2000, 2000], { natural: "peak", name: "Sample Top", ele: "900" });
  const backend = await startBackend({ add: [writeExtract(encodeOsm(elements))], env: { CHECKER: "0" } });
  t.after(() => backend.stop());
  const view = { ...samplePoint(0, 0), radius: 81_920 };
  const { page, locate } = await open({ time: "2027-06-21T12:00Z", view, tilesUrl: `${backend.url}/v1/tiles` });
  await page.getByText("Sample Top").waitFor();
  await page.getByText("Saint-Amand-Montrond").waitFor();
  assert.deepEqual(await colorAt(page, locate(samplePoint(-1500, -1500))), { red: 0x25, green: 0x63, blue: 0xab });
});

test("a focus is flown to, and framed again when its cameras arrive", async () => {
  const { page } = await open();
  const japan = { lat: 36, lng: 138 };
  await page.post({ type: "focus", point: japan });
  await page.post({
    type: "markers",
    markers: markersOf([
      { lat: 34, lng: 132 },
      { lat: 43, lng: 141 },
    ]),
  });
  const { locate } = await restsWhere(page, ({ view }) => assert.ok(view.radius > 900));
  assertNear(locate(japan), MIDDLE);
});

test("the large picture is decoded only for a closer view", async () => {
  const { page, fingers } = await open({ device: { deviceScaleFactor: 2 } });
  const widths = () => page.evaluate(() => window.usage.textures.filter((width) => width >= 2048));
  await eventually(async () => assert.deepEqual(await widths(), [2048]));
  await fingers.pinch(MIDDLE, 100, 200, 2);
  await eventually(async () => assert.deepEqual(await widths(), [2048, 4096]));
});

test("nothing is drawn while idle or hidden", async () => {
  const { page } = await open({ cameras: [ROME] });
  const layout = (isShown) => ({ type: "layout", isShown, insets: { top: 0, bottom: 0 } });
  await eventually(async () => assert.equal(await drawsWhenQuiet(page), await drawsWhenQuiet(page)));
  await page.post(layout(false));
  const draws = await drawsWhenQuiet(page);
  await page.post({ type: "focus", point: MADRID }, { type: "markers", markers: markersOf([MADRID]) });
  assert.equal(await drawsWhenQuiet(page), draws);
  await page.post(layout(true));
  assertNear((await restingGlobe(page)).locate(MADRID), MIDDLE);
});

test("messages that mean nothing are ignored", async () => {
  const { page } = await open();
  await page.post(null, "text", { type: "constructor" }, { type: "</script><script>throw 1</script>" });
  assert.deepEqual((await restingGlobe(page)).view, HOME);
});

test("a page may give WebGL a picture from a backend that allows every origin, but runs no other script", async (t) => {
  const picture = await sharp({ create: { width: 2, height: 2, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  const server = http.createServer((_request, response) =>
    response.setHeader("access-control-allow-origin", "*").end(picture),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}/tile.png`;
  const { page } = await open();
  await page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { crossOrigin: "anonymous", src });
    await image.decode();
    const gl = document.createElement("canvas").getContext("webgl2");
    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, image);
    document.body.append(Object.assign(document.createElement("script"), { text: "window.hasRun = true" }));
  }, url);
  assert.equal(await page.evaluate(() => window.hasRun), undefined);
  await eventually(() => assert.equal(problems.length, 2));
  assert.match(problems.splice(0).join(), /tile\.png.*Content Security Policy/s);
});
