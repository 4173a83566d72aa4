import { httpError, withQuery } from "../http/parameters.js";
import { watchSources } from "../sources/watch.js";
import { PRIORITY } from "./checker/priority.js";
import { createSchedule } from "./checker/schedule.js";
import globeRoute from "./globeRoute.js";
import { listCountries, listPage } from "./lists.js";
import { openMonitor, STEP_MS } from "./monitor.js";
import { FILTER_PARAMETERS, PAGE_PARAMETERS } from "./parameters.js";
import pictureRoutes from "./pictures/routes.js";
import { presentCamera } from "./present.js";
import sampleRoutes from "./samples/routes.js";
import { SOURCE_KIND } from "./sourceFile.js";

// No screen shows more of a page than this at once.
const LOOKED_AT_PER_PAGE = 60;

const originOf = (request) => `${request.protocol}://${request.host}`;

function startMonitor(app) {
  const monitor = openMonitor(app.config);
  const schedule = createSchedule(monitor.checker);
  let lastProblem;
  function step() {
    try {
      monitor.sync();
      if (app.config.runsChecker) schedule(monitor.catalogue(), monitor.takeWishes(), Date.now());
      lastProblem = null;
    } catch (error) {
      if (error.message !== lastProblem) app.log.warn(`Could not store camera results: ${error.message}`);
      lastProblem = error.message;
    }
  }
  watchSources(app, SOURCE_KIND, monitor.load);
  const timer = setInterval(step, STEP_MS).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await monitor.close();
  });
  return monitor;
}

export default async function webcams(app) {
  const { catalogue, client, wishFor } = startMonitor(app);

  function cameraOf(request) {
    const camera = catalogue().byId.get(request.params.id);
    if (!camera) throw httpError(404, "There is no such camera");
    return camera;
  }

  app.get("/v1/webcams", withQuery({ ...FILTER_PARAMETERS, ...PAGE_PARAMETERS }), async (request) => {
    const [origin, now] = [originOf(request), Date.now()];
    const page = listPage(catalogue(), request.query, now);
    wishFor(page.slice(0, LOOKED_AT_PER_PAGE), PRIORITY.listed);
    return page.map((camera) => presentCamera(camera, origin, now));
  });
  app.get("/v1/webcams/countries", withQuery(FILTER_PARAMETERS), async ({ query }) =>
    listCountries(catalogue(), query, Date.now()),
  );
  app.get("/v1/webcams/:id", async (request) => {
    const camera = cameraOf(request);
    wishFor([camera], PRIORITY.opened);
    return presentCamera(camera, originOf(request), Date.now());
  });
  await app.register(globeRoute, { catalogue });
  await app.register(pictureRoutes, { client, cameraOf });
  await app.register(sampleRoutes);
}
