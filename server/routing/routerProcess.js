// The process that finds routes. It answers each `{ id, directories, trip }` with `{ id, json }` or `{ id, failure }`.
import { engineConfig, engineQuery, loadEngine } from "./engine.js";
import { toRoute } from "./toRoute.js";

// Too far for the mode, unconnected, no road near, and two kinds of no path.
const NO_ROUTE_CODES = [154, 170, 171, 442, 443];

const engine = loadEngine();
// The binding finds a thread's engine by the memory address of its Actor. If one were collected, a later one at the
// same address would answer from the old region's graph.
const actors = new Map();

async function routesIn(directory, trip) {
  if (!actors.has(directory)) actors.set(directory, new engine.Actor(engineConfig(directory)));
  try {
    const { alternates = [], ...best } = await actors.get(directory).route(engineQuery(trip));
    return [best, ...alternates].map((found) => toRoute(found.trip, trip));
  } catch (error) {
    if (NO_ROUTE_CODES.includes(error.code)) return [];
    throw error;
  }
}

async function firstRoutes({ directories, trip }) {
  for (const directory of engine ? directories : []) {
    const routes = await routesIn(directory, trip);
    if (routes.length > 0) return routes;
  }
  return [];
}

process.on("message", async (task) => {
  try {
    process.send({ id: task.id, json: JSON.stringify(await firstRoutes(task)) });
  } catch (error) {
    process.send({ id: task.id, failure: error.message });
  }
});
process.on("disconnect", () => process.exit());
// A terminal or a service manager signals every process, and the backend still has open requests to finish.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
