// The engine runs in a process of its own. There it goes from route to route without waiting for a busy backend, and
// takes no threads from files and compression. Its crash spares the backend, and closing it frees its caches.
import { fork } from "node:child_process";
import os from "node:os";
import path from "node:path";
import { clamp } from "../../src/utils/math.js";
import { createWorkQueue } from "../http/workQueue.js";

const THREADS = clamp(os.availableParallelism() - 1, 2, 4);
// Routes that the process holds at once. The others wait here, where one whose client has left can be dropped.
const HANDED_OVER = 16;
const MAX_WAITING = 250;

function startProcess(onEnd) {
  const child = fork(path.join(import.meta.dirname, "routerProcess.js"), {
    env: { ...process.env, UV_THREADPOOL_SIZE: THREADS },
    // It keeps nothing between routes, so a small heap for new objects saves memory.
    execArgv: ["--max-semi-space-size=4"],
    serialization: "advanced",
  });
  const unanswered = new Map();
  let lastId = 0;

  function settle({ id, json, failure }) {
    const { resolve, reject } = unanswered.get(id) ?? {};
    unanswered.delete(id);
    if (json) resolve?.(json);
    else reject?.(new Error(`The routing engine failed: ${failure}`));
  }

  function end(cause) {
    onEnd(child);
    for (const id of unanswered.keys()) settle({ id, failure: `its process ended (${cause})` });
  }

  child.on("message", settle);
  child.on("error", end);
  child.on("exit", (code, signal) => end(signal ?? code));
  return {
    child,
    ask: (task) =>
      new Promise((resolve, reject) => {
        unanswered.set(++lastId, { resolve, reject });
        child.send({ ...task, id: lastId });
      }),
  };
}

/** Finds routes in one set of regions. The process starts with the first route, and again after a crash. */
export function createRouter(regions) {
  const queue = createWorkQueue({ things: "routes", concurrency: HANDED_OVER, maxWaiting: MAX_WAITING });
  let running;

  function forget(child) {
    if (running?.child === child) running = undefined;
  }

  return {
    /** Resolves to the JSON of the Routes for `{ origin, dest, mode, lang }`, from the first region that has some. */
    async find(trip, request) {
      const directories = regions
        .filter(({ hasGraph, covers }) => hasGraph && covers(trip.origin) && covers(trip.dest))
        .map((region) => region.directory);
      if (directories.length === 0) return "[]";
      return queue.run(request, () => (running ??= startProcess(forget)).ask({ directories, trip }));
    },

    async close() {
      await queue.onIdle();
      running?.child.kill("SIGKILL");
    },
  };
}
