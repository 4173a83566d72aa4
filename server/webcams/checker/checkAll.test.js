import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { camerasFor, configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { runCommand } from "../../testing/commandLine.js";
import { checkAll } from "./checkAll.js";

const HEAD = "#EXTM3U\n#EXT-X-TARGETDURATION:1\n";
const sends = (body) => (_request, response) => response.end(body);
const forSegments = (handler) => (request, response, file) => file.endsWith(".m4s") && handler(request, response);

function endless(_request, response) {
  const more = () => response.write(Buffer.alloc(65_536, "#"), (error) => error || setImmediate(more));
  response.write(HEAD, more);
  return true;
}

// What goes wrong, and the reason that the checker must give.
const FAULTS = {
  ended: [sends(`${HEAD}#EXTINF:1,\n1.m4s\n#EXT-X-ENDLIST\n`), /has ended/],
  recording: [sends(`${HEAD}#EXT-X-PLAYLIST-TYPE:VOD\n#EXTINF:1,\n1.m4s\n`), /recording/],
  frozen: [(_request, response, file) => file === "live.m3u8" && response.end(`${HEAD}#EXTINF:1,\n1.m4s\n`), /frozen/],
  empty: [sends(HEAD), /empty/],
  blank: [sends(""), /not a playlist/],
  page: [sends("<html>Camera</html>"), /not a playlist/],
  hanging: [() => true, /no answer in time/],
  stalling: [(_request, response) => response.write(HEAD), /no answer in time/],
  endless: [endless, /endless/],
  redirects: [(_request, response) => response.writeHead(302, { location: "live.m3u8" }).end(), /too many redirects/],
  circular: [sends("#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nlive.m3u8\n"), /each other/],
  lostSegments: [forSegments((_request, response) => response.writeHead(404).end()), /HTTP 404/],
  pageSegments: [forSegments(sends("<!doctype html>")), /not video/],
  emptySegments: [forSegments(sends("")), /not video/],
};

async function statusesIn(t, config) {
  const cameras = await (await openApi(t, { ...config, runsChecker: false })).byTitle();
  return Object.fromEntries(Object.entries(cameras).map(([title, { status }]) => [title, status]));
}

describe("checking every camera", { concurrency: true }, () => {
  for (const [name, [handler, reason]] of Object.entries(FAULTS)) {
    test(`${name}: offline, whatever the list says`, async (t) => {
      const server = await camerasFor(t);
      server.intercept(name, handler);
      const { offline } = await checkAll(await configWithCameras([{ url: server.streamUrl(name), status: "live" }]));
      assert.match(Object.keys(offline).join(), reason);
    });
  }

  test("streams behind a master playlist or a redirect, events and changing stills are live", async (t) => {
    const server = await camerasFor(t);
    let count = 0;
    const event = () => `${HEAD}#EXT-X-PLAYLIST-TYPE:EVENT\n${"#EXTINF:1,\n1.m4s\n".repeat(++count)}`;
    server.intercept("event", (_request, response, file) => file === "live.m3u8" && response.end(event()));
    server.intercept("moved", (_request, response) => response.writeHead(302, { location: "/b/master.m3u8" }).end());
    const urls = [server.masterUrl("a"), server.streamUrl("moved"), server.streamUrl("event"), server.stillUrl("c")];
    const { dataDir } = await configWithCameras(urls.map((url) => ({ url })));
    const { code, stdout } = await runCommand(["check-webcams"], { DATA_DIR: dataDir, LOCAL_ONLY: "1" });
    assert.deepEqual([code, stdout], [0, "4 live\n0 offline\n"]);
  });

  test("a dead host takes two rounds to go offline, even if every host refuses", async (t) => {
    const servers = { a: await camerasFor(t), b: await camerasFor(t), c: await camerasFor(t) };
    const records = Object.entries(servers).map(([title, server]) => ({ title, url: server.streamUrl(title) }));
    const config = await configWithCameras(records);
    await checkAll(config);
    await servers.a.close();
    await checkAll(config);
    assert.deepEqual(await statusesIn(t, config), { a: "live", b: "live", c: "live" });
    await checkAll(config);
    assert.deepEqual(await statusesIn(t, config), { a: "offline", b: "live", c: "live" });
    await Promise.all([servers.b.close(), servers.c.close()]);
    for (let round = 0; round < 2; round++) await checkAll(config);
    assert.deepEqual(await statusesIn(t, config), { a: "offline", b: "offline", c: "offline" });
  });

  test("Retry-After holds across runs", async (t) => {
    const server = await camerasFor(t);
    const retryAfter = new Date(Date.now() + 3_600_000).toUTCString();
    server.intercept("busy", (_request, response) => response.writeHead(503, { "retry-after": retryAfter }).end());
    const config = await configWithCameras([{ url: server.streamUrl("busy") }]);
    await checkAll(config);
    assert.deepEqual((await checkAll(config)).unchecked, { "the host asked us to wait": 1 });
    assert.equal(server.requestCount("busy"), 1);
  });
});
