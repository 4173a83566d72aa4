// The checker on a clock of the caller's own, so that a day passes in moments.
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { listSources } from "../sources/store.js";
import { isLive } from "../webcams/catalogue/catalogue.js";
import { openMonitor } from "../webcams/status/monitor.js";

/** Until `close`, the clock is Date.now for the whole process, cameras included. `options` go to the monitor. */
export function monitorOnClock(config, options) {
  const realNow = Date.now;
  let now = realNow();
  Date.now = () => now;
  const monitor = openMonitor(config, { pause: async () => {}, onProblem: assert.fail, ...options });
  monitor.load(listSources(config.dataDir));

  /** Moves the clock, and resolves when the checks that this starts are done. */
  async function jump(ms) {
    now += ms;
    for (monitor.step(); monitor.isBusy(); monitor.step()) while (monitor.isBusy()) await sleep(1);
  }

  return {
    ...monitor,
    jump,
    async pass(ms, stepMs = 60_000) {
      for (let passed = 0; passed < ms; passed += stepMs) await jump(stepMs);
    },
    liveCount: () => monitor.catalogue().cameras.filter((camera) => isLive(camera, now)).length,
    close: () => monitor.close().finally(() => (Date.now = realNow)),
  };
}
