import path from "node:path";
import { NEVER_CHANGES } from "../http/caching.js";
import { httpError, LAT, LNG, withQuery } from "../http/parameters.js";
import { keepSourcesOpen } from "../sources/watch.js";
import { LANDMARKS } from "../world/landmarks.js";
import { DATABASE_FILE, openPanoramas } from "./database.js";
import { NEIGHBOUR_RADIUS_M, neighboursOf } from "./neighbours.js";

const PLACE_RADIUS_M = 100;
// A landmark's position is its middle, and people photograph it from outside.
const LANDMARK_RADIUS_M = 400;

// The sample street is drawn, not photographed, so it lies where no street does. "ZZ" is the code for no country.
const SAMPLE_FILE = path.join(import.meta.dirname, "sample-street.sqlite");
const SAMPLE_LANDMARK = {
  id: "sample-street",
  name: "Sample street",
  countryCode: "ZZ",
  lat: 0,
  lng: 0,
  isSample: true,
};

export default async function panoramaRoutes(app) {
  const sample = openPanoramas(SAMPLE_FILE);
  let added = [];
  let landmarks;

  const around = (point, radiusM) => [...added, sample].flatMap((source) => source.around(point, radiusM));
  const nearestId = (point, radiusM) => around(point, radiusM).sort((a, b) => a.distanceM - b.distanceM)[0]?.id ?? null;

  function sourceOf(id) {
    const source = [...added, sample].find((candidate) => candidate.find(id));
    if (!source) throw httpError(404, "There is no such panorama");
    return source;
  }

  const open = ({ directory }) => openPanoramas(path.join(directory, DATABASE_FILE));
  keepSourcesOpen(app, "panoramas", open, (opened) => {
    added = opened;
    const withImagery = (landmark) => ({ ...landmark, panoId: nearestId(landmark, LANDMARK_RADIUS_M) });
    landmarks = [...LANDMARKS.toSorted((a, b) => a.name.localeCompare(b.name, "en")), SAMPLE_LANDMARK]
      .map(withImagery)
      .sort((a, b) => (a.panoId === null) - (b.panoId === null));
  });
  app.addHook("onClose", async () => sample.close());

  app.get("/v1/landmarks", async () => landmarks);

  app.get("/v1/pano", withQuery({ lat: LAT, lng: LNG }, ["lat", "lng"]), async ({ query }) => ({
    panoId: nearestId(query, PLACE_RADIUS_M),
  }));

  app.get("/v1/panos/:id", async ({ params: { id } }) => {
    const source = sourceOf(id);
    const panorama = source.find(id);
    const imagePath = (position) => `/v1/panos/${id}/${position}.jpg`;
    return {
      ...panorama,
      isSample: source === sample,
      preview: imagePath(0),
      tiles: Array.from({ length: panorama.columns * panorama.rows }, (_, index) => imagePath(index + 1)),
      neighbours: neighboursOf(panorama, around(panorama, NEIGHBOUR_RADIUS_M)),
    };
  });

  app.get("/v1/panos/:id/:position(^\\d+).jpg", async ({ params: { id, position } }, reply) => {
    const jpeg = sourceOf(id).image(id, Number(position));
    if (!jpeg) throw httpError(404, "There is no such tile");
    return reply.type("image/jpeg").header("cache-control", NEVER_CHANGES).send(jpeg);
  });
}
