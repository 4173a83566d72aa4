import { LANG, parsePoint, withQuery } from "../http/parameters.js";
import { followRegions } from "../regions/followRegions.js";
import { COSTINGS, UNITS } from "./engine.js";
import { createRouter } from "./router.js";

const QUERY = {
  origin: { type: "string" },
  dest: { type: "string" },
  mode: { type: "string", enum: Object.keys(COSTINGS), default: "drive" },
  lang: LANG,
  heading: { type: "number", minimum: 0, maximum: 360 },
  units: { type: "string", enum: Object.keys(UNITS), default: "metric" },
};

export default async function routing(app, { atlas }) {
  const router = followRegions(app, atlas, (regions) => createRouter(regions, { onDamaged: app.setAside }));
  app.get("/v1/routes", withQuery(QUERY, ["origin", "dest"]), async (request, reply) => {
    const { origin, dest, mode, lang, heading, units } = request.query;
    const trip = { origin: parsePoint("origin", origin), dest: parsePoint("dest", dest), mode, lang, heading, units };
    return reply.type("application/json").send(await router().find(trip, request));
  });
}
