import path from "node:path";
import { NEVER_CHANGES } from "../http/caching.js";
import { httpError, LAT, LNG, withQuery } from "../http/parameters.js";
import { keepSourcesOpen } from "../sources/watch.js";
import { byDistance } from "../world/nearest.js";
import { DATABASE_FILE, openPanoramas } from "./database.js";
import { imagePath, listLandmarks } from "./landmarkList.js";
import { NEIGHBOUR_RADIUS_M, neighboursOf } from "./neighbours.js";

const PLACE_RADIUS_M = 100;
const SAMPLE_FILE = path.join(import.meta.dirname, "sample-street.sqlite");

const around = (sources, point, radiusM) => sources.flatMap((source) => source.around(point, radiusM));
const nearest = (...where) => around(...where).sort(byDistance)[0];

const open = ({ directory, landmarks }) => ({ ...openPanoramas(path.join(directory, DATABASE_FILE)), landmarks });

export default async function panoramaRoutes(app) {
  const sample = openPanoramas(SAMPLE_FILE);
  let [all, landmarks] = [];

  function sourceOf(id) {
    const source = all.find((candidate) => candidate.find(id));
    if (!source) throw httpError(404, "There is no such panorama");
    return source;
  }

  keepSourcesOpen(app, "panoramas", open, (sources) => {
    [all, landmarks] = [[...sources, sample], undefined];
  });
  app.addHook("onClose", async () => sample.close());

  app.get("/v1/landmarks", async () => (landmarks ??= listLandmarks({ sources: all.slice(0, -1), sample, nearest })));

  app.get("/v1/pano", withQuery({ lat: LAT, lng: LNG }, ["lat", "lng"]), async ({ query }) => ({
    panoId: nearest(all, query, PLACE_RADIUS_M)?.id ?? null,
  }));

  app.get("/v1/panos/:id", async ({ params: { id } }) => {
    const source = sourceOf(id);
    const panorama = source.find(id);
    return {
      ...panorama,
      isSample: source === sample,
      preview: imagePath(id, 0),
      tiles: Array.from({ length: panorama.columns * panorama.rows }, (_, index) => imagePath(id, index + 1)),
      neighbours: neighboursOf(panorama, around(all, panorama, NEIGHBOUR_RADIUS_M)),
    };
  });

  app.get("/v1/panos/:id/:position(^\\d+).jpg", async ({ params: { id, position } }, reply) => {
    const jpeg = sourceOf(id).image(id, Number(position));
    if (!jpeg) throw httpError(404, "There is no such tile");
    return reply.type("image/jpeg").header("cache-control", NEVER_CHANGES).send(jpeg);
  });
}
