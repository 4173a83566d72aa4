import { LANGUAGES } from "../../src/utils/languages.js";
import { httpError, withQuery } from "../http/parameters.js";
import { COSTINGS } from "./router.js";

const QUERY = {
  origin: { type: "string" },
  dest: { type: "string" },
  mode: { type: "string", enum: Object.keys(COSTINGS), default: "drive" },
  lang: { type: "string", enum: Object.keys(LANGUAGES), default: "en" },
};

function readPoint(query, name) {
  const parts = query[name].split(",").map((part) => (part.trim() === "" ? NaN : Number(part)));
  const [lat, lng] = parts;
  if (parts.length === 2 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw httpError(400, `Parameter "${name}" must be LAT,LNG in degrees, such as 42.5063,1.5218`);
}

export default async function routing(app, { atlas }) {
  app.get("/v1/routes", withQuery(QUERY, ["origin", "dest"]), async ({ query }) => {
    const [origin, dest] = [readPoint(query, "origin"), readPoint(query, "dest")];
    for (const region of atlas.regions.filter(({ covers }) => covers(origin) && covers(dest))) {
      const routes = await region.findRoutes({ origin, dest, mode: query.mode, lang: query.lang });
      if (routes.length > 0) return routes;
    }
    return [];
  });
}
