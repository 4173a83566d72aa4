import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { sharedFor } from "../http/caching.js";
import { httpError, withQuery } from "../http/parameters.js";
import { PRIORITY } from "../net/priority.js";
import { watchSources } from "../sources/watch.js";
import globeRoute from "./api/globeRoute.js";
import linkRoutes from "./api/linkRoutes.js";
import { listCountries, listPage, searchedPlace } from "./lists/lists.js";
import { openMonitor, STEP_MS } from "./status/monitor.js";
import { CAMERA_PARAMETERS, FILTER_PARAMETERS, PAGE_PARAMETERS } from "./api/parameters.js";
import { createPictureCache } from "./pictures/pictureCache.js";
import pictureRoutes from "./pictures/routes.js";
import { presentCamera, thumbnailUrlOf } from "./api/present.js";
import { nextResult } from "./api/retry.js";
import rewindRoutes from "./rewind/routes.js";
import sampleRoutes from "./samples/routes.js";
import { SOURCE_KIND } from "./catalogue/sourceFile.js";

// A screen shows no more of a page than this at first. Rows further down ask for their thumbnails as they appear.
const LOOKED_AT_PER_PAGE = 24;

const originOf = (request) => `${request.protocol}://${request.host}`;

function startMonitor(app) {
  const monitor = openMonitor(app.config, { onDamaged: app.setAside, onProblem: (message) => app.log.warn(message) });
  watchSources(app, SOURCE_KIND, monitor.load);
  const timer = setInterval(monitor.step, STEP_MS).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await monitor.close();
  });
  return monitor;
}

export default async function webcams(app, { atlas }) {
  const { catalogue, client, wishFor, noteVisitor } = startMonitor(app);
  app.addHook("onRequest", async () => noteVisitor());

  function cameraOf(request) {
    const camera = catalogue().byId.get(request.params.id);
    if (!camera) throw httpError(404, "There is no such camera");
    return camera;
  }

  app.get("/v1/webcams", withQuery({ ...FILTER_PARAMETERS, ...PAGE_PARAMETERS }), async (request) => {
    const [origin, now] = [originOf(request), Date.now()];
    const page = listPage(catalogue(), atlas, request.query, now);
    wishFor(
      page.slice(0, LOOKED_AT_PER_PAGE).map(({ camera }) => camera),
      PRIORITY.listed,
    );
    return page.map(({ camera, origin: place }) => ({
      ...presentCamera(camera, origin, now),
      ...(place && { distanceM: Math.round(metersBetween(place, camera.record)) }),
    }));
  });
  app.get("/v1/webcams/countries", withQuery(FILTER_PARAMETERS), async (request) =>
    listCountries(catalogue(), atlas, request.query, Date.now()).map(({ cover, ...country }) => ({
      ...country,
      thumbnailUrl: cover && thumbnailUrlOf(cover, originOf(request)),
    })),
  );
  app.get("/v1/webcams/place", withQuery(FILTER_PARAMETERS, ["text"]), async ({ query }) => ({
    place: searchedPlace(catalogue(), atlas, query, Date.now()),
  }));
  app.get("/v1/webcams/:id", withQuery(CAMERA_PARAMETERS), async (request, reply) => {
    const isRetry = request.query.retry === "1";
    wishFor([cameraOf(request)], isRetry ? PRIORITY.retried : PRIORITY.opened);
    if (isRetry) await nextResult(() => cameraOf(request));
    reply.header("cache-control", isRetry ? "no-store" : sharedFor(1));
    return presentCamera(cameraOf(request), originOf(request), Date.now());
  });
  await app.register(globeRoute, { catalogue, atlas });
  await app.register(pictureRoutes, { pictures: createPictureCache(client), cameraOf, wishFor });
  await app.register(rewindRoutes, { catalogue, client, cameraOf, originOf });
  await app.register(sampleRoutes);
  await app.register(linkRoutes);
}
