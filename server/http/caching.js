// What caches may keep. An answer is stored nowhere unless it is the same for everybody and says so.

// These hold where a user is, or what they look for or keep.
const PERSONAL = ["lat", "lng", "origin", "dest", "text", "near", "box", "spots", "ids"];

/** A shared cache may give the answer for so many seconds. A browser always asks again, so it is never staler. */
export const sharedFor = (seconds) => `public, max-age=0, s-maxage=${seconds}`;
export const NEVER_CHANGES = "public, max-age=31536000, immutable";

const BY_ROUTE = {
  "/v1/webcams": sharedFor(5),
  "/v1/webcams/countries": sharedFor(5),
  "/v1/landmarks": sharedFor(60),
  "/v1/panos/:id": sharedFor(60),
};

function policyFor({ query, routeOptions }, reply) {
  if (routeOptions.url?.startsWith("/v1/") && PERSONAL.some((name) => name in query)) return "private, no-store";
  if (reply.statusCode >= 400) return "no-store";
  return reply.getHeader("cache-control") ?? BY_ROUTE[routeOptions.url] ?? "no-store";
}

/** Gives every answer a Cache-Control. A route's own stands, unless the answer is personal or an error. */
export function stateCaching(app) {
  app.addHook("onSend", (request, reply, _payload, done) => {
    reply.header("cache-control", policyFor(request, reply));
    done();
  });
}
