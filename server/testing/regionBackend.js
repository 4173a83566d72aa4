// The backend with map data added, for tests in the same process.
import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { createApp } from "../http/app.js";
import { loadEngine } from "../routing/engine.js";
import { addSource } from "../sources/add.js";
import { scratchConfig, scratchDir } from "./scratch.js";
import { tileAt } from "./tileAt.js";

/** Pass it as a test's `skip`. */
export const NO_ENGINE = !loadEngine() && "the routing engine does not run on this system";

export function writeExtract(bytes, name = "extract.osm.pbf") {
  const file = path.join(scratchDir(), name);
  fs.writeFileSync(file, bytes);
  return file;
}

export async function openRegionBackend(files, config = scratchConfig({ CHECKER: "0" })) {
  const sources = [];
  for (const file of files) sources.push(await addSource(config, file));
  const app = await createApp(config);
  const request = (url, query, headers) => app.inject({ url, query, headers });
  const get = async (url, query) => (await request(url, query)).json();
  const pair = ({ lat, lng }) => `${lat},${lng}`;

  return {
    config,
    sources,
    request,
    get,
    nearby: (point, query) => get("/v1/nearby", { ...point, ...query }),
    address: async (point) => (await get("/v1/address", point)).address,
    routes: (origin, dest, query) => get("/v1/routes", { origin: pair(origin), dest: pair(dest), ...query }),

    /** The GeoJSON features of one layer, in the tile that holds a point. */
    async features(point, z, name) {
      const [x, y] = tileAt(point, z);
      const { rawPayload } = await request(`/v1/tiles/${z}/${x}/${y}`);
      const layer = new VectorTile(new PbfReader(gunzipSync(rawPayload))).layers[name];
      return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index).toGeoJSON(x, y, z));
    },
    close: () => app.close(),
  };
}
