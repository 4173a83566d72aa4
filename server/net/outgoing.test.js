// The rules are tested as pure functions, and against servers of our own on loopback.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer } from "../testing/cameraServer.js";
import { allowedUrl, guardedLookup } from "./outgoing.js";
import { createPoliteClient } from "./politeClient.js";

const cameras = await startCameraServer();
after(() => cameras.close());

const LOOPBACK = ["127.0.0.1", "127.9.9.9", "[::1]", "[::ffff:127.0.0.1]", "2130706433", "0x7f.1", "localhost"];
const INTERNAL =
  "10.0.0.1 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 0.0.0.0 224.0.0.1 [::] [fe80::1] [fd00::1] [::ffff:10.0.0.1] [::a00:1] [64:ff9b::a00:1] [2002:a00:1::]".split(
    " ",
  );
const PUBLIC = ["11.0.0.1", "[2600::1]", "camera.example"];

function isAllowed(host, isLocalOnly) {
  try {
    return Boolean(allowedUrl(`http://${host}/`, undefined, isLocalOnly));
  } catch (error) {
    assert.equal(error.kind, "refused");
    return false;
  }
}

function clientFor(t, isLocalOnly = true, options = {}) {
  const client = createPoliteClient({ isLocalOnly }, { isByHand: true, ...options });
  t.after(() => client.close());
  return (name) => client.get(cameras.streamUrl(name), { maxBytes: 1e5 });
}

test("only public hosts are allowed, or under LOCAL_ONLY only loopback", () => {
  const hosts = [...LOOPBACK, ...INTERNAL, ...PUBLIC];
  assert.deepEqual(
    hosts.filter((host) => isAllowed(host, false)),
    PUBLIC,
  );
  assert.deepEqual(
    hosts.filter((host) => isAllowed(host, true)),
    LOOPBACK,
  );
});

test("a name is refused if any address that it resolves to is private", async () => {
  const resolveTo = (...addresses) =>
    new Promise((resolve) => {
      const lookup = (_name, _options, done) =>
        done(
          null,
          addresses.map((address) => ({ address, family: 4 })),
        );
      guardedLookup(false, lookup)("camera.example", {}, (error, address) => resolve(error?.kind ?? address));
    });
  assert.equal(await resolveTo("11.0.0.1"), "11.0.0.1");
  assert.equal(await resolveTo("11.0.0.1", "10.0.0.1"), "refused");
});

test("without LOCAL_ONLY, a loopback server gets no request", async (t) => {
  await assert.rejects(clientFor(t, false)("guarded"), { kind: "refused" });
  assert.equal(cameras.requestCount("guarded"), 0);
});

test("each redirect is judged like the first address", async (t) => {
  const get = clientFor(t);
  const redirectTo = (location) =>
    cameras.intercept("moved", (_request, response) => response.writeHead(302, { location }).end());
  redirectTo(cameras.streamUrl("target").replace("//", "//user:word@"));
  await assert.rejects(get("moved"), { kind: "refused" });
  assert.equal(cameras.requestCount("target"), 0);
  redirectTo("../target/live.m3u8");
  assert.equal((await get("moved")).url, cameras.streamUrl("target"));
});

test("a host has at most four requests open, and a silent one times out", async (t) => {
  const get = clientFor(t, true, { silenceMs: 1500 });
  cameras.intercept("silent", () => true);
  const results = Array.from({ length: 6 }, () =>
    get("silent").catch((error) => [error.kind, cameras.requestCount("silent")]),
  );
  const [kind, opened] = await Promise.race(results);
  assert.equal(kind, "connection");
  assert.ok(opened <= 4, `${opened} requests were open`);
  await Promise.all(results);
});

test("a host that keeps answering Retry-After is left alone", async (t) => {
  const get = clientFor(t);
  cameras.intercept("busy", (_request, response) => response.writeHead(429, { "retry-after": "600" }).end());
  for (let tries = 0; tries < 6; tries++)
    await assert.rejects(get("busy"), ({ retryAt }) => retryAt > Date.now() + 400_000);
  assert.equal(cameras.requestCount("busy"), 3);
});

test("a connection that is dropped before any answer is tried again", async (t) => {
  cameras.intercept("dropped", (request) => cameras.requestCount("dropped") === 1 && request.socket.destroy());
  assert.match(String((await clientFor(t)("dropped")).bytes), /^#EXTM3U/);
});
