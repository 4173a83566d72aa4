import { httpError, withQuery } from "../http/parameters.js";
import { watchSources } from "../sources/watch.js";
import { loadCatalogue } from "./catalogue.js";
import { listCountries, listMarkers, listPage } from "./lists.js";
import { FILTER_PARAMETERS, PAGE_PARAMETERS } from "./parameters.js";
import { presentCamera } from "./present.js";
import sampleRoutes from "./samples/routes.js";
import { SOURCE_KIND } from "./sourceFile.js";

const originOf = (request) => `${request.protocol}://${request.host}`;

export default async function webcams(app) {
  let catalogue;
  watchSources(app, SOURCE_KIND, (sources) => {
    catalogue = loadCatalogue(sources);
  });

  app.get("/v1/webcams", withQuery({ ...FILTER_PARAMETERS, ...PAGE_PARAMETERS }), async (request) => {
    const now = Date.now();
    return listPage(catalogue, request.query, now).map((camera) => presentCamera(camera, originOf(request), now));
  });
  app.get("/v1/webcams/countries", withQuery(FILTER_PARAMETERS), async ({ query }) =>
    listCountries(catalogue, query, Date.now()),
  );
  app.get("/v1/webcams/globe", withQuery(FILTER_PARAMETERS), async ({ query }) =>
    listMarkers(catalogue, query, Date.now()),
  );
  app.get("/v1/webcams/:id", async (request) => {
    const camera = catalogue.byId.get(request.params.id);
    if (!camera) throw httpError(404, "There is no such camera");
    return presentCamera(camera, originOf(request), Date.now());
  });
  await app.register(sampleRoutes);
}
