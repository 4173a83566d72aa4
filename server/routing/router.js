// The engine runs in a process of its own. There it goes from route to route without waiting for a busy backend, and
// takes no threads from files and compression. Its crash spares the backend, and closing it frees its caches.
import { fork } from "node:child_process";
import os from "node:os";
import path from "node:path";
import { clamp } from "../../src/utils/math.js";
import { httpError } from "../http/parameters.js";
import { createWorkQueue } from "../http/workQueue.js";
import { findGraphDamage } from "./graphDamage.js";

const THREADS = clamp(os.availableParallelism() - 1, 2, 4);
// Routes that the process holds at once. The others wait here, where one whose client has left can be dropped.
const HANDED_OVER = 16;
const MAX_WAITING = 250;
// The app gives up at 10 s.
const DEADLINE_MS = 9000;
// A route that is not found has the tiles checked again, in at most this part of the time.
const REST_FACTOR = 20;
const NO_ROUTES = "[]";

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
    const { resolve, reject, timer } = unanswered.get(id) ?? {};
    clearTimeout(timer);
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
        // The engine cannot be interrupted, and a route that never ends would keep its thread.
        const timer = setTimeout(() => child.kill("SIGKILL"), DEADLINE_MS);
        unanswered.set(++lastId, { resolve, reject, timer });
        child.send({ ...task, id: lastId });
      }),
  };
}

/**
 * Finds routes in one set of regions. The process starts with the first route, and again after a crash.
 * `onDamaged(region, error)` is told of a road network that cannot be used.
 */
export function createRouter(regions, { onDamaged }) {
  const queue = createWorkQueue({ things: "routes", concurrency: HANDED_OVER, maxWaiting: MAX_WAITING });
  const withGraph = regions.filter((region) => region.hasGraph);
  const damaged = new Set();
  let [running, nextCheckAt] = [undefined, 0];

  function forget(child) {
    if (running?.child === child) running = undefined;
  }

  function checkGraphs() {
    if (performance.now() < nextCheckAt) return;
    const startedAt = performance.now();
    for (const region of withGraph.filter((other) => !damaged.has(other))) {
      const damage = findGraphDamage(region.directory);
      if (damage) damaged.add(region);
      if (damage) onDamaged(region, new Error(`${damage}, so it gives no directions`));
    }
    nextCheckAt = performance.now() + REST_FACTOR * (performance.now() - startedAt);
  }
  checkGraphs();

  function ask(task, request) {
    let timer;
    let isLate = false;
    const late = new Promise((_resolve, reject) => {
      timer = setTimeout(() => {
        isLate = true;
        reject(httpError(503, "The route took too long to find"));
      }, DEADLINE_MS);
    });
    const answer = queue.run(request, () => isLate || (running ??= startProcess(forget)).ask(task));
    return Promise.race([late, answer]).finally(() => clearTimeout(timer));
  }

  return {
    /** Resolves to the JSON of the Routes for a trip, as `engineQuery` takes one, from the first region with some. */
    async find(trip, request) {
      const covering = withGraph.filter(({ covers }) => covers(trip.origin) && covers(trip.dest));
      const directories = covering.filter((region) => !damaged.has(region)).map((region) => region.directory);
      const isDestMapped = covering.some(({ covers }) => covers(trip.dest, 0));
      let json = NO_ROUTES;
      try {
        if (directories.length > 0) json = await ask({ directories, trip: { ...trip, isDestMapped } }, request);
      } finally {
        if (json === NO_ROUTES && directories.length > 0) checkGraphs();
      }
      const spoilt = json === NO_ROUTES && covering.find((region) => damaged.has(region));
      if (spoilt) throw httpError(503, `The road network of ${spoilt.name} is damaged`);
      return json;
    },

    async close() {
      await queue.onIdle();
      running?.child.kill("SIGKILL");
    },
  };
}
