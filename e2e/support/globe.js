import assert from "node:assert/strict";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { ROOT } from "../../scripts/lib/run.js";
import { COLORS, WEBCAM_COLORS } from "../../src/theme/tokens.js";
import { vectorOf } from "../../src/utils/geo/sphere.js";
import { createProjection } from "../../src/utils/globe/projection.js";
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";
import { eventually } from "./suite.js";
import { fingersOn } from "./touch.js";

export const GLOBE_FILE = path.join(ROOT, "generated/pages/globe.html");
export const GLOBE_COLORS = { space: COLORS.space, categories: WEBCAM_CATEGORIES.map((name) => WEBCAM_COLORS[name]) };

/** The backend's globe data for cameras of { lat, lng, category?, isLive? }. */
export const markersOf = (cameras) => ({
  lat: cameras.map(({ lat }) => Math.round(lat * 1e4)),
  lng: cameras.map(({ lng }) => Math.round(lng * 1e4)),
  flags: cameras.map(({ category = "city", isLive = true }) => WEBCAM_CATEGORIES.indexOf(category) + (isLive ? 4 : 0)),
});

/** Waits for the globe to come to rest. `locate(point)` then gives a place's position on the page, and its depth. */
export async function restingGlobe(page) {
  const isBare = page.url().startsWith("file:");
  const canvas = (isBare ? page : page.frameLocator('[data-testid="globe-page"]')).locator("canvas[data-rest]");
  const { view, frame } = JSON.parse(await canvas.getAttribute("data-rest"));
  const corner = await canvas.boundingBox();
  const { project } = createProjection(view, { ...frame, x: frame.x + corner.x, y: frame.y + corner.y });
  return { view, locate: (point) => project(vectorOf(point)) };
}

/** Drags the globe until `point` is in its middle. */
export async function turnGlobeTo(page, point) {
  const fingers = await fingersOn(page);
  for (;;) {
    const { view, locate } = await restingGlobe(page);
    const [middle, goal] = [locate(view), locate(point)];
    const distance = Math.hypot(goal.x - middle.x, goal.y - middle.y);
    if (goal.depth > 0 && distance < 40) return;
    const share = (goal.depth > 0 ? Math.min(distance, 110) : 110) / distance;
    await dragAndStop(page, fingers, middle, {
      x: middle.x - (goal.x - middle.x) * share,
      y: middle.y - (goal.y - middle.y) * share,
    });
  }
}

/** A drag that rests before lifting, so that no spin follows. */
export async function dragAndStop(page, fingers, from, to) {
  await fingers.down({ x: from.x, y: from.y });
  await fingers.move({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  await fingers.move(to);
  await page.waitForTimeout(150);
  await fingers.up();
}

/** Turns the globe to `point`, and taps it. */
export async function tapGlobeAt(page, point) {
  await turnGlobeTo(page, point);
  const { x, y } = (await restingGlobe(page)).locate(point);
  await (await fingersOn(page)).tap({ x, y });
}

/**
 * Opens the page as a phone does: from a file, with the WebView's bridge. `page.post(message)` speaks as Android's
 * WebView does, and what the page says collects in `page.said`.
 */
export async function openBareGlobe(context, { view, tilesUrl, cameras = [], insets = { top: 0, bottom: 0 } } = {}) {
  const page = await context.newPage();
  page.said = [];
  await page.exposeFunction("tellApp", (text) => page.said.push(JSON.parse(text)));
  await page.addInitScript(() => (window.ReactNativeWebView = { postMessage: (text) => window.tellApp(text) }));
  page.post = (...messages) =>
    page.evaluate(
      (texts) => texts.forEach((data) => document.dispatchEvent(new MessageEvent("message", { data }))),
      messages.map((message) => JSON.stringify(message)),
    );
  await page.goto(pathToFileURL(GLOBE_FILE).href);
  await eventually(() => assert.ok(page.said.length > 0));
  await page.post(
    { type: "start", colors: GLOBE_COLORS, view, tilesUrl },
    { type: "layout", isShown: true, insets },
    { type: "markers", markers: markersOf(cameras) },
  );
  return page;
}

/** For `addInitScript`: keeps `window.usage` of draw calls, textures' widths, waiting timers and WebGL contexts, in every frame. */
export function recordUsage() {
  const usage = (window.usage = { draws: 0, textures: [], timers: new Set(), contexts: [] });
  const wrap = (owner, name, wrapper) => {
    const original = owner[name];
    owner[name] = function (...values) {
      return wrapper((...given) => original.apply(this, given), ...values);
    };
  };
  wrap(WebGL2RenderingContext.prototype, "drawElements", (draw, ...values) => (usage.draws++, draw(...values)));
  wrap(WebGL2RenderingContext.prototype, "texImage2D", (store, ...values) => {
    usage.textures.push(values.at(-1)?.width);
    store(...values);
  });
  wrap(HTMLCanvasElement.prototype, "getContext", (get, kind, options) => {
    const context = get(kind, options);
    if (kind === "webgl2" && window !== window.top) window.top.usage.contexts.push(context);
    return context;
  });
  for (const [start, stop] of [
    ["setTimeout", "clearTimeout"],
    ["setInterval", "clearInterval"],
    ["requestAnimationFrame", "cancelAnimationFrame"],
  ]) {
    wrap(window, start, (begin, callback, ...rest) => {
      const id = begin(
        (...values) => {
          if (start !== "setInterval") usage.timers.delete(start + id);
          callback(...values);
        },
        ...rest,
      );
      usage.timers.add(start + id);
      return id;
    });
    wrap(window, stop, (end, id) => (usage.timers.delete(start + id), end(id)));
  }
}

/** Waits until a page or frame has no timer waiting and has drawn nothing for a second, and gives its draw count. */
export const drawsWhenQuiet = (frame) =>
  eventually(async () => {
    const read = () => frame.evaluate(() => ({ draws: window.usage.draws, timers: window.usage.timers.size }));
    const { draws } = await read();
    await frame.waitForTimeout(1000);
    assert.deepEqual(await read(), { draws, timers: 0 });
    return draws;
  });
