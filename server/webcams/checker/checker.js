import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { createConnectionJudge } from "./connection.js";
import { PRIORITY } from "./priority.js";
import { probeStill } from "./probeStill.js";
import { probeVideo } from "./probeVideo.js";
import { NEVER_CHECKED, nextCheck } from "./verdicts.js";

// A check spends most of its time waiting between requests, so far more run at once than there are connections.
const MAX_RUNNING = 1000;
const MAX_RUNNING_PER_HOST = 64;
// Starting in small batches keeps the API answering.
const MAX_STARTS = 50;

/** Runs checks. `onResult(id, check)` gets each result, and `pause(ms, value, { signal })` does the waiting. */
export function createChecker({ client, getCameras, onResult, pause = sleep }) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const wait = (ms) => pause(ms, null, { signal: stopping.signal });
  const isOurFault = createConnectionJudge({ client, getCameras, wait, priority: PRIORITY.opened });
  const running = new Set();
  const perHost = new Map();

  async function attempt(camera, priority) {
    const probe = camera.isVideo ? probeVideo : probeStill;
    try {
      return await probe({ client, url: camera.record.url, priority, wait, previous: camera.check });
    } catch (error) {
      if (error.kind === "connection" && (await isOurFault(camera, error))) {
        return { isLive: null, reason: "this machine seems to have no connection" };
      }
      return {
        isLive: error.statusCode === 429 ? null : false,
        reason: error.code ?? error.message,
        retryAt: error.retryAt,
      };
    }
  }

  async function check(camera, priority) {
    const count = (change) => perHost.set(camera.host, (perHost.get(camera.host) ?? 0) + change);
    running.add(camera.id);
    count(1);
    // Only stopping makes an attempt throw.
    const outcome = await attempt(camera, priority).catch(() => null);
    running.delete(camera.id);
    count(-1);
    if (!stopping.signal.aborted) onResult(camera.id, nextCheck(camera.check ?? NEVER_CHECKED, outcome, Date.now()));
  }

  // Each level of priority has room of its own above the one below.
  function hasRoom({ host }, priority) {
    const share = 1 + priority / 8;
    return running.size < MAX_RUNNING * share && (perHost.get(host) ?? 0) < MAX_RUNNING_PER_HOST * share;
  }

  return {
    /** Starts on those of `cameras` that there is room for, in order, and returns the ones that must wait. */
    start(cameras, priority = PRIORITY.routine) {
      let starts = 0;
      return cameras.filter((camera) => {
        if (starts >= MAX_STARTS) return true;
        if (running.has(camera.id)) return false;
        if (!hasRoom(camera, priority)) return true;
        starts += 1;
        check(camera, priority);
        return false;
      });
    },
    runningCount: () => running.size,
    stop: () => stopping.abort(),
  };
}
