import tiles from "../basemap/routes.js";
import { LAT, LNG, withQuery } from "../http/parameters.js";
import places from "../places/routes.js";
import routing from "../routing/routes.js";

/** Everything that answers from world data and added extracts. */
export default async function regions(app, { atlas }) {
  app.get("/v1/coverage", withQuery({ lat: LAT, lng: LNG }, ["lat", "lng"]), async ({ query }) => ({
    hasMapData: atlas.regions.some((region) => region.covers(query)),
  }));
  for (const plugin of [tiles, places, routing]) await app.register(plugin, { atlas });
}
