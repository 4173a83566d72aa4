import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchConfig } from "../testing/scratch.js";
import { createApp } from "./app.js";

async function appWith(t, env) {
  const app = await createApp(scratchConfig(env));
  t.after(() => app.close());
  return app;
}

test("a bad parameter gets a 400 that names it", async (t) => {
  const app = await appWith(t);
  const cases = {
    "lat=1": "lng",
    "lat=91&lng=0": "lat",
    "lat=1&lng=east": "lng",
    "lat=&lng=1": "lat",
    "lat=1&lat=2&lng=1": "lat",
    "lat=%20&lng=1": "lat",
  };
  for (const [query, name] of Object.entries(cases)) {
    const response = await app.inject(`/v1/pano?${query}`);
    assert.equal(response.statusCode, 400, query);
    assert.match(response.json().message, new RegExp(`^Parameter "${name}"`));
  }
});

test("each client has its own rate limit, behind a proxy too", async (t) => {
  const app = await appWith(t, { RATE_LIMIT: "2", PROXY_COUNT: "1" });
  const ask = async (client, url = "/v1/landmarks") =>
    (await app.inject({ url, headers: { "x-forwarded-for": client } })).statusCode;
  const answers = [await ask("127.0.0.2"), await ask("127.0.0.2"), await ask("127.0.0.2"), await ask("127.0.0.3")];
  assert.deepEqual(answers, [200, 200, 429, 200]);
  assert.equal(await ask("127.0.0.2", "/healthz"), 200);
});

test("a large request is refused", async (t) => {
  const app = await appWith(t);
  const address = await app.listen({ host: "127.0.0.1", port: 0 });
  assert.equal((await fetch(`${address}/v1/nearby?text=${"a".repeat(20_000)}`)).status, 431);
  assert.equal(
    (await app.inject({ method: "POST", url: "/v1/nearby", payload: { text: "a".repeat(2000) } })).statusCode,
    413,
  );
});

test("caches may share what is the same for all, and keep no position, search or error", async (t) => {
  const app = await appWith(t, { CHECKER: "0" });
  const [{ panoId }] = (await app.inject("/v1/landmarks")).json();
  const cases = {
    "^private, no-store$": [
      "/v1/nearby?lat=1&lng=2&text=paris",
      "/v1/address?lat=1&lng=2",
      "/v1/coverage?lat=1&lng=2",
      "/v1/pano?lat=1&lng=2",
      "/v1/routes?origin=1,2&dest=1,3",
      ...["?text=a", "?near=1,2", "?box=1,2,3,4", "?ids=a", "/globe?text=a", "/countries?text=a"].map(
        (rest) => `/v1/webcams${rest}`,
      ),
    ],
    "^no-store$": ["/healthz", "/nothing", "/v1/panos/none", "/v1/tiles/0/5/5", "/v1/webcams?limit=x"],
    "^public, .*s-maxage": ["/v1/tiles/0/0/0", "/v1/landmarks", `/v1/panos/${panoId}`, "/v1/webcams?country=AT"],
    "^public, .*immutable": [`/v1/panos/${panoId}/0.jpg`],
  };
  for (const [pattern, urls] of Object.entries(cases))
    for (const url of urls) assert.match((await app.inject(url)).headers["cache-control"], new RegExp(pattern), url);
});

test("replicas give a tile the same ETag", async (t) => {
  const etagOf = async () => (await (await appWith(t)).inject("/v1/tiles/0/0/0")).headers.etag;
  assert.equal(await etagOf(), await etagOf());
});
