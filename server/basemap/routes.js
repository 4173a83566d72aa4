import { sharedFor } from "../http/caching.js";
import { httpError } from "../http/parameters.js";
import { followRegions } from "../regions/followRegions.js";
import { MAX_TILE_ZOOM } from "./featureTable.js";
import { createTileSet } from "./tileSet.js";

const INDEX = { type: "integer", minimum: 0 };
const PARAMS = { type: "object", properties: { z: { ...INDEX, maximum: MAX_TILE_ZOOM }, x: INDEX, y: INDEX } };
// One screen of map is a dozen requests, so tiles have a larger allowance of their own.
const RATE_FACTOR = 5;
const SHARED_S = 600;

export default async function tiles(app, { atlas }) {
  const { dataDir, requestsPerMinute } = app.config;
  const currentTiles = followRegions(app, atlas, (regions) => createTileSet(dataDir, regions));

  const options = { schema: { params: PARAMS }, config: { rateLimit: { max: requestsPerMinute * RATE_FACTOR } } };
  app.get("/v1/tiles/:z/:x/:y", options, async (request, reply) => {
    const { z, x, y } = request.params;
    const outside = ["x", "y"].find((name) => request.params[name] >= 2 ** z);
    if (outside) throw httpError(400, `Parameter "${outside}" must be below ${2 ** z} at zoom ${z}`);

    const tileSet = currentTiles();
    const headers = { etag: tileSet.etag, "cache-control": sharedFor(SHARED_S) };
    if (request.headers["if-none-match"] === headers.etag) return reply.code(304).headers(headers).send();
    const bytes = await tileSet.get({ z, x, y }, request);
    return reply
      .headers({ ...headers, "content-encoding": "gzip" })
      .type("application/vnd.mapbox-vector-tile")
      .send(bytes);
  });
}
