import { httpError } from "../http/parameters.js";
import { MAX_TILE_ZOOM } from "./featureTable.js";
import { createTileSet } from "./tileSet.js";

const INDEX = { type: "integer", minimum: 0 };
const PARAMS = { type: "object", properties: { z: { ...INDEX, maximum: MAX_TILE_ZOOM }, x: INDEX, y: INDEX } };
// One screen of map is a dozen requests, so tiles have a larger allowance of their own.
const RATE_FACTOR = 5;

export default async function tiles(app, { atlas }) {
  const { dataDir, requestsPerMinute } = app.config;
  let tileSet = createTileSet(dataDir, atlas.regions);
  app.addHook("onClose", () => tileSet.close());

  const options = { schema: { params: PARAMS }, config: { rateLimit: { max: requestsPerMinute * RATE_FACTOR } } };
  app.get("/v1/tiles/:z/:x/:y", options, async (request, reply) => {
    const { z, x, y } = request.params;
    const outside = ["x", "y"].find((name) => request.params[name] >= 2 ** z);
    if (outside) throw httpError(400, `Parameter "${outside}" must be below ${2 ** z} at zoom ${z}`);
    if (tileSet.regions !== atlas.regions) {
      tileSet.close();
      tileSet = createTileSet(dataDir, atlas.regions);
    }

    const headers = { etag: tileSet.etag, "cache-control": "no-cache" };
    if (request.headers["if-none-match"] === headers.etag) return reply.code(304).headers(headers).send();
    const bytes = await tileSet.get({ z, x, y }, () => !request.socket.destroyed);
    return reply
      .headers({ ...headers, "content-encoding": "gzip" })
      .type("application/vnd.mapbox-vector-tile")
      .send(bytes);
  });
}
