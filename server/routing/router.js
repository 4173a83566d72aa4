import PQueue from "p-queue";
import { httpError } from "../http/parameters.js";
import { engineConfig, loadEngine } from "./engine.js";
import { toRoute } from "./toRoute.js";

export const COSTINGS = { drive: "auto", walk: "pedestrian" };
// By default the engine starts from a road up to 35 km away, which makes up routes for places outside the extract.
const ROAD_REACH_M = 1000;
// Too far for the mode, unconnected, no road near, and two kinds of no path.
const NO_ROUTE_CODES = [154, 170, 171, 442, 443];
// About as many as the engine answers before the app gives up waiting.
const MAX_WAITING = 250;

// The engine works on Node's four pool threads, which files and compression need too.
const queue = new PQueue({ concurrency: 2 });
// The binding finds a thread's engine by the memory address of its Actor. If one were collected, a later one at the
// same address would answer from the old region's graph.
const everyActor = [];

export const engineQuery = ({ origin, dest, mode, lang }) => ({
  locations: [origin, dest].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: ROAD_REACH_M })),
  costing: COSTINGS[mode],
  alternates: 2,
  language: lang,
});

/** Gives `findRoutes({ origin, dest, mode, lang })` for one region. The engine loads with the first route. */
export function openRouter(directory) {
  let actor;
  return async function findRoutes(request) {
    if (!actor) {
      const engine = loadEngine();
      if (!engine) return [];
      actor = new engine.Actor(engineConfig(directory));
      everyActor.push(actor);
    }
    if (queue.size >= MAX_WAITING) throw httpError(429, "Too many routes are waiting");
    try {
      const { trip, alternates = [] } = await queue.add(() => actor.route(engineQuery(request)));
      return [trip, ...alternates.map((other) => other.trip)].map((found) => toRoute(found, request.mode));
    } catch (error) {
      if (NO_ROUTE_CODES.includes(error.code)) return [];
      throw error;
    }
  };
}
