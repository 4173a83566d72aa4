import tiles from "../basemap/routes.js";
import { LAT, LNG, withQuery } from "../http/parameters.js";
import places from "../places/routes.js";
import routing from "../routing/routes.js";
import { keepSourcesOpen } from "../sources/watch.js";
import { openTowns } from "../world/towns.js";
import { openRegion } from "./region.js";

/** Everything that answers from world data and added extracts. */
export default async function regions(app) {
  // Where regions overlap, the one added last comes first and wins.
  const atlas = { regions: [], towns: openTowns(app.config.dataDir) };
  keepSourcesOpen(app, "region", openRegion, (opened) => {
    atlas.regions = opened.sort((a, b) => b.addedAt.localeCompare(a.addedAt));
  });
  app.addHook("onClose", async () => atlas.towns.close());

  app.get("/v1/coverage", withQuery({ lat: LAT, lng: LNG }, ["lat", "lng"]), async ({ query }) => ({
    hasMapData: atlas.regions.some((region) => region.covers(query)),
  }));
  for (const plugin of [tiles, places, routing]) await app.register(plugin, { atlas });
}
