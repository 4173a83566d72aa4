// The globe's markers are the largest answer, and writing and packing them costs far more than finding them. So they
// are kept under a digest of their content, which also lets a client keep its own copy.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { LRUCache } from "lru-cache";
import { sharedFor } from "../../http/caching.js";
import { withQuery } from "../../http/parameters.js";
import { listMarkers } from "../lists/lists.js";
import { FILTER_PARAMETERS } from "./parameters.js";

const CACHED_ANSWERS = 8;
// The default level takes over twice as long over digits, to save a twentieth.
const GZIP = { level: 1 };

const gzip = promisify(zlib.gzip);
const jsonOf = ({ lat, lng, flags }) => `{"lat":[${lat}],"lng":[${lng}],"flags":[${flags}]}`;
const digestOf = ({ lat, lng, flags }) => createHash("sha1").update(lat).update(lng).update(flags).digest("base64url");

export default async function globeRoute(app, { catalogue, atlas }) {
  const packed = new LRUCache({ max: CACHED_ANSWERS });

  app.get("/v1/webcams/globe", { ...withQuery(FILTER_PARAMETERS), compress: false }, async (request, reply) => {
    const markers = listMarkers(catalogue(), atlas, request.query, Date.now());
    const etag = `W/"${digestOf(markers)}"`;
    reply.headers({ etag, "cache-control": sharedFor(15), vary: "accept-encoding" });
    if (request.headers["if-none-match"] === etag) return reply.code(304).send();
    reply.type("application/json");
    if (!request.headers["accept-encoding"]?.includes("gzip")) return jsonOf(markers);
    if (!packed.has(etag)) packed.set(etag, gzip(jsonOf(markers), GZIP));
    reply.header("content-encoding", "gzip");
    return packed.get(etag);
  });
}
