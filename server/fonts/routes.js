import { PLAN_FONTS } from "../../src/utils/plan/fonts.js";
import { readFont } from "./fontFile.js";

const A_MONTH = "public, max-age=2592000";
const params = { type: "object", properties: { family: { enum: Object.keys(PLAN_FONTS) } } };

/** The fonts of a printed plan. */
export default async function fonts(app) {
  app.get("/v1/fonts/:family", { schema: { params } }, async (request, reply) =>
    reply
      .type("font/ttf")
      .header("cache-control", A_MONTH)
      .send(await readFont(request.params.family)),
  );
}
