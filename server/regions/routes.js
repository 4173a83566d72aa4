import tiles from "../basemap/routes.js";
import { LAT, LNG, withQuery } from "../http/parameters.js";
import places from "../places/routes.js";
import routing from "../routing/routes.js";
import { watchSources } from "../sources/watch.js";
import { openTowns } from "../world/towns.js";
import { openRegion } from "./region.js";

/** Everything that answers from world data and added extracts. */
export default async function regions(app) {
  // Where regions overlap, the one added last comes first and wins.
  const atlas = { regions: [], towns: openTowns(app.config.dataDir) };
  const opened = new Map();

  function load(sources) {
    for (const [directory, region] of opened) {
      if (sources.some((source) => source.directory === directory)) continue;
      region.close();
      opened.delete(directory);
    }
    for (const source of sources.filter(({ directory }) => !opened.has(directory))) {
      try {
        opened.set(source.directory, openRegion(source));
      } catch (error) {
        app.log.warn(`The region ${source.name} is left out, since it cannot be read: ${error.message}`);
      }
    }
    atlas.regions = [...opened.values()].sort((a, b) => b.addedAt.localeCompare(a.addedAt));
  }

  watchSources(app, "region", load);
  app.addHook("onClose", async () => {
    load([]);
    atlas.towns.close();
  });

  app.get("/v1/coverage", withQuery({ lat: LAT, lng: LNG }, ["lat", "lng"]), async ({ query }) => ({
    hasMapData: atlas.regions.some((region) => region.covers(query)),
  }));
  for (const plugin of [tiles, places, routing]) await app.register(plugin, { atlas });
}
