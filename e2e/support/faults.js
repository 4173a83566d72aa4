import assert from "node:assert/strict";
import { after, beforeEach } from "node:test";
import { startFaultyProxy } from "./faultyProxy.js";
import { readRows } from "./storage.js";
import { control, eventually, seeText, setUpSuite } from "./suite.js";

export const OFFLINE = "You're offline";
export const SLOW = "The server is taking too long";
export const FAILED = "The server could not answer";

// For `addInitScript`: lets a test end the app's ten-second waits at once.
function allowImpatience() {
  const waits = new Map();
  const { setTimeout: start, clearTimeout: stop } = window;
  window.setTimeout = (callback, ms, ...values) => {
    const end = () => (window.clearTimeout(id), callback(...values));
    const id = start(end, ms);
    if (ms === 10_000) waits.set(id, end);
    return id;
  };
  window.clearTimeout = (id) => (waits.delete(id), stop(id));
  window.endWaits = () => [...waits.values()].forEach((end) => end());
}

/** As `setUpSuite`, with pages that reach the backend through `suite.proxy`, which is healed before each test. */
export function setUpFaultySuite(backendOptions) {
  const suite = setUpSuite(backendOptions);
  beforeEach(async () => (suite.proxy ??= await startFaultyProxy(suite.backend.url)).heal());
  after(() => suite.proxy?.close());
  const { open } = suite;

  return Object.assign(suite, {
    open: (options) =>
      open({ url: suite.proxy.url, prepare: (page) => page.addInitScript(allowImpatience), ...options }),

    /** Waits until the present fault has struck and the page says `message`. */
    async seeFault(page, message, { isHanging = false } = {}) {
      await eventually(() => assert.ok(suite.proxy.spoiledCount() > 0, "the app has not asked"));
      if (isHanging) await page.evaluate(() => window.endWaits());
      await seeText(page, message);
    },

    /**
     * Takes one screen through `faults` ({ name: message }) on `paths`, from `enter()` and then by its Retry button,
     * and retries once more with the backend well. Nothing but the map's position may have been stored meanwhile.
     */
    async endure(page, paths, faults, enter) {
      const retry = () => control(page, "Retry").filter({ visible: true }).first().tap();
      const before = await storedRows(page);
      for (const [index, [fault, message]] of Object.entries(faults).entries()) {
        suite.proxy.spoil(fault, paths);
        await (index === 0 ? enter() : retry());
        await suite.seeFault(page, message, { isHanging: fault === "hang" });
      }
      assert.deepEqual(await storedRows(page), before);
      suite.proxy.heal();
      await retry();
    },
  });
}

export const storedRows = async (page) => ({ ...(await readRows(page)), camera: null });
