import { LANGUAGES } from "../../src/utils/languages.js";
import { parsePoint, withQuery } from "../http/parameters.js";
import { followRegions } from "../regions/followRegions.js";
import { COSTINGS } from "./engine.js";
import { createRouter } from "./router.js";

const QUERY = {
  origin: { type: "string" },
  dest: { type: "string" },
  mode: { type: "string", enum: Object.keys(COSTINGS), default: "drive" },
  lang: { type: "string", enum: Object.keys(LANGUAGES), default: "en" },
};

export default async function routing(app, { atlas }) {
  const router = followRegions(app, atlas, (regions) => createRouter(regions, { onDamaged: app.setAside }));
  app.get("/v1/routes", withQuery(QUERY, ["origin", "dest"]), async (request, reply) => {
    const { origin, dest, mode, lang } = request.query;
    const trip = { origin: parsePoint("origin", origin), dest: parsePoint("dest", dest), mode, lang };
    return reply.type("application/json").send(await router().find(trip, request));
  });
}
