import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { isRoutine, PRIORITY } from "../../net/priority.js";
import { createConnectionJudge } from "./connection.js";
import { probeMedia } from "./probeMedia.js";
import { probePage } from "./probePage.js";
import { probeStill } from "./probeStill.js";
import { probeVideo } from "./probeVideo.js";
import { NEVER_CHECKED, nextCheck } from "./verdicts.js";

// A check spends most of its time waiting between requests, so far more run at once than there are connections.
const MAX_RUNNING = 1000;
const MAX_RUNNING_PER_HOST = 64;
// Starting in small batches keeps the API answering.
const MAX_STARTS = 50;
const PROBES = { video: probeVideo, still: probeStill, page: probePage };

/** Runs checks. `onResult(camera, check, outcome)` gets each result, and `pause(ms, value, { signal })` does the waiting. */
export function createChecker({ client, getCameras, onResult, pause = sleep }) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const wait = (ms) => pause(ms, null, { signal: stopping.signal });
  const isOurFault = createConnectionJudge({ client, getCameras, wait, priority: PRIORITY.listed });
  // Each running check, by its camera's id.
  const running = new Map();
  const perHost = new Map();

  async function outcomeOf(error, camera) {
    const { kind, message, code, statusCode, retryAt, askAgainMs } = error;
    if (kind === "withheld" || statusCode === 429) return { isLive: null, reason: message, retryAt, askAgainMs };
    if (kind === "connection" && (await isOurFault(camera, error)))
      return { isLive: null, isDoubt: true, reason: "this machine seems to have no connection" };
    return { isLive: false, isHostDown: kind === "connection", reason: code ?? message, retryAt };
  }

  async function attempt(camera, priority) {
    const { record, check: previous } = camera;
    const asking = { client, url: record.url, priority, wait, previous };
    let media = previous?.media ?? null;
    try {
      if (record.isMediaGuessed && !(media && previous.isLive)) media = await probeMedia(asking);
      return { ...(await PROBES[media ?? record.media](asking)), media };
    } catch (error) {
      return { ...(await outcomeOf(error, camera)), media };
    }
  }

  async function check(camera, priority) {
    const count = (change) => perHost.set(camera.host, (perHost.get(camera.host) ?? 0) + change);
    const run = { priority };
    running.set(camera.id, run);
    count(1);
    // Only stopping makes an attempt throw.
    const outcome = await attempt(camera, priority).catch(() => null);
    count(-1);
    if (running.get(camera.id) !== run) return;
    running.delete(camera.id);
    if (!stopping.signal.aborted)
      onResult(camera, nextCheck(camera.check ?? NEVER_CHECKED, outcome, Date.now()), outcome);
  }

  // A routine check may be far back in the queue, so one that someone is waiting for takes over from it.
  const isUnderWay = ({ id }, priority) =>
    running.has(id) && !(isRoutine(running.get(id).priority) && !isRoutine(priority));

  // Each level of priority has room of its own above the one below.
  function hasRoom({ host }, priority) {
    const share = 1 + priority / 8;
    return running.size < MAX_RUNNING * share && (perHost.get(host) ?? 0) < MAX_RUNNING_PER_HOST * share;
  }

  return {
    /** Starts on at most `limit` of `cameras`, in order and as there is room, and returns the ones that must wait. */
    start(cameras, priority = PRIORITY.routine, limit = MAX_STARTS) {
      let starts = 0;
      return cameras.filter((camera) => {
        if (starts >= limit) return true;
        if (isUnderWay(camera, priority)) return false;
        if (!hasRoom(camera, priority)) return true;
        starts += 1;
        check(camera, priority);
        return false;
      });
    },
    isUnderWay,
    runningCount: () => running.size,
    stop: () => stopping.abort(),
  };
}
