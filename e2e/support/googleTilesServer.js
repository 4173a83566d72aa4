// A stand-in for Google's Map Tiles API, written from its documentation. It shows how the app meets success and
// refusal, not that Google accepts the calls.
import cors from "@fastify/cors";
import Fastify from "fastify";
import sharp from "sharp";

export const TILE_COLORS = { roadmap: [200, 220, 240], satellite: [40, 90, 30] };

const refuse = (reply, code, status) => reply.code(code).send({ error: { code, status, message: status } });

function paint([r, g, b]) {
  const create = { width: 256, height: 256, channels: 3, background: { r, g, b } };
  return sharp({ create }).png().toBuffer();
}

/** Resolves to its `url`, the `sessions` asked of it, and `close()`. Only `validKey` is let in. */
export async function startGoogleTiles(validKey) {
  const sessions = [];
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);
  app.addHook("preHandler", async ({ method, query }, reply) => {
    if (query.key !== validKey) return refuse(reply, 403, "PERMISSION_DENIED");
    if (method === "GET" && !sessions[query.session]) return refuse(reply, 400, "INVALID_ARGUMENT");
  });
  app.post("/v1/createSession", async ({ body }, reply) => {
    if (!(body.mapType in TILE_COLORS && body.language && body.region)) return refuse(reply, 400, "INVALID_ARGUMENT");
    const expiry = `${Math.round(Date.now() / 1000) + 14 * 86_400}`;
    return { session: `${sessions.push(body) - 1}`, expiry, tileWidth: 256, tileHeight: 256, imageFormat: "png" };
  });
  app.get("/v1/2dtiles/:z/:x/:y", async ({ query }, reply) =>
    reply.type("image/png").send(await paint(TILE_COLORS[sessions[query.session].mapType])),
  );
  app.get("/tile/v1/viewport", async ({ query }, reply) => {
    const isInRange = ["north", "south", "east", "west"].every((side) => Math.abs(query[side]) <= 180);
    if (!isInRange || !/^\d+$/.test(query.zoom)) return refuse(reply, 400, "INVALID_ARGUMENT");
    return { copyright: `Sample ${sessions[query.session].mapType} credit`, maxZoomRects: [] };
  });
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), sessions, close: () => app.close() };
}
