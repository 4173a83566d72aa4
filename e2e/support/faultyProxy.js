// Stands between the browser and the real backend on loopback, and spoils the answers that a test names.
import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

const NONSENSE = Buffer.from("\xff\xd8 neither a picture nor a tile ".repeat(40), "latin1");

const send = (response, type, body, length = Buffer.byteLength(body)) =>
  response.writeHead(200, { "content-type": type, "content-length": length, "cache-control": "no-store" }).write(body);

const whole = (type, bodyOf) => (response, real) => {
  send(response, type ?? real.type, bodyOf(real.body));
  response.end();
};

const withAbsurdNumbers = (body) =>
  JSON.stringify(JSON.parse(body), (_key, value) => (typeof value === "number" ? 1e300 : value));

/** Each takes the response to write, and the backend's real `{ type, body }`. */
const FAULTS = {
  dead: (response) => response.destroy(),
  hang() {},
  refuse: (response) => response.writeHead(503).end("Service Unavailable"),
  html: whole("text/html", () => "<!doctype html><h1>Sign in to this network</h1>"),
  wrongShape: whole("application/json", () => '[{ "address": 7, "lat": "north" }, null]'),
  absurd: whole("application/json", withAbsurdNumbers),
  garbage: whole(null, () => NONSENSE),
  cutOff(response, { type, body }) {
    send(response, type, body.subarray(0, body.length >> 1), body.length);
    response.socket?.end();
  },
};

export async function startFaultyProxy(backendUrl) {
  const held = new Set();
  let trouble = null;
  let spoiledCount = 0;

  async function relay(request, response) {
    const fault = trouble?.paths.test(request.url) && trouble.fault;
    const headers = fault ? { host: request.headers.host } : request.headers;
    const [real] = await once(http.get(`${backendUrl}${request.url}`, { headers }), "response");
    if (!fault) return real.pipe(response.writeHead(real.statusCode, real.headers));
    FAULTS[fault](response, { type: real.headers["content-type"], body: await buffer(real) });
    if (fault === "hang") held.add(response);
    return (spoiledCount += 1);
  }

  function change(next) {
    [trouble, spoiledCount] = [next, 0];
    held.forEach((response) => response.destroy());
    held.clear();
  }

  const server = http.createServer((request, response) => relay(request, response).catch(() => response.destroy()));
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** From now on, the addresses that match `paths` suffer the fault of this name, and no others do. */
    spoil: (fault, paths) => change({ fault, paths }),
    heal: () => change(null),
    /** How many answers the present fault has spoiled. */
    spoiledCount: () => spoiledCount,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
