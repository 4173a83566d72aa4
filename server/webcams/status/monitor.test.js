import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { PRIORITY } from "../../net/priority.js";
import { camerasFor, configWithCameras } from "../../testing/cameraCatalogue.js";
import { monitorOnClock } from "../../testing/cameraClock.js";
import { changingStill } from "../../testing/cameraStills.js";
import { STATUS_FILE } from "./statusFile.js";

const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];

/** `count` stills on each of `hosts` servers. `requests` lists what they were asked. */
async function stills(t, { hosts = 1, count = 1, still = {}, env, record } = {}) {
  const servers = await Promise.all(Array.from({ length: hosts }, () => camerasFor(t)));
  const [requests, answer] = [[], changingStill({ bytes: 50_000, ...still })];
  const records = servers.flatMap((server) =>
    Array.from({ length: count }, (_, name) => {
      server.intercept(`${name}`, (request, response) => requests.push(request) && answer(request, response));
      return { url: server.stillUrl(name), ...record };
    }),
  );
  return { servers, requests, config: await configWithCameras(records, env) };
}

async function started(t, config, options) {
  const monitor = monitorOnClock(config, options);
  t.after(monitor.close);
  await monitor.jump(0);
  return monitor;
}

function lookAtFirst(monitor, priority) {
  monitor.wishFor(monitor.catalogue().cameras.slice(0, 1), priority);
  return monitor.jump(5 * SECOND);
}

test("an unwatched still stays live on its headers, and is seldom downloaded", async (t) => {
  const { servers, requests, config } = await stills(t, { still: { periodMs: 7 * MINUTE } });
  const monitor = await started(t, config);
  await monitor.pass(5 * HOUR);
  assert.equal(monitor.liveCount(), 1);
  assert.ok(requests.filter(({ method }) => method === "HEAD").length >= 12);
  assert.ok(servers[0].trafficBytes() < 2 * 50_000);
  assert.match(requests[0].headers["user-agent"], /^MapExplorer\//);
});

test("an unwatched road camera is asked about twice a day", async (t) => {
  const { requests, config } = await stills(t, { record: { category: "traffic" } });
  await (await started(t, config)).pass(23 * HOUR, 10 * MINUTE);
  // Two looks at first, and one or two half a day later.
  assert.ok([3, 4].includes(requests.length));
});

test("when the budget is spent, labels age to not checked, and only the player still asks", async (t) => {
  const { servers, requests, config } = await stills(t, {
    count: 3,
    still: { periodMs: 0 },
    env: { DAILY_BUDGET_MB: "1" },
  });
  const monitor = await started(t, config);
  assert.equal(monitor.liveCount(), 3);
  await monitor.pass(20 * HOUR, 10 * MINUTE);
  assert.ok(servers[0].trafficBytes() < 600_000);
  assert.equal(monitor.liveCount(), 0);

  for (let looks = 0; looks < 30; looks++)
    await monitor.jump(2 * MINUTE).then(() => lookAtFirst(monitor, PRIORITY.listed));
  assert.ok(servers[0].trafficBytes() < 1.1e6);
  const { length } = requests;
  await lookAtFirst(monitor, PRIORITY.opened);
  assert.equal(requests.length, length + 1);
});

test("a restart does not renew the budget", async (t) => {
  const { config } = await stills(t, { count: 5, still: { periodMs: 0 }, env: { DAILY_BUDGET_MB: "1" } });
  const first = monitorOnClock(config);
  await first.jump(0);
  await first.close();
  assert.equal((await started(t, config)).client.budget.allows(0.4), false);
});

test("routine checks keep to robots.txt, and a camera that someone opens is still checked", async (t) => {
  const { servers, requests, config } = await stills(t, { count: 2, record: { title: "Hut" } });
  servers[0].intercept("robots.txt", (_request, response) =>
    response.end("User-agent: *\nAllow: /\n\nUser-agent: MapExplorer\nDisallow: /0/"),
  );
  const monitor = await started(t, config);
  await monitor.pass(HOUR);
  assert.deepEqual([...new Set(requests.map(({ url }) => url))], ["/1/still.jpg"]);
  assert.equal(servers[0].requestCount("robots.txt"), 1);
  monitor.wishFor(monitor.catalogue().cameras, PRIORITY.opened);
  await monitor.jump(SECOND);
  assert.equal(monitor.liveCount(), 2);
});

test("when a host refuses connections, one look takes all its cameras off the air", async (t) => {
  const { servers, config } = await stills(t, { count: 5 });
  const monitor = await started(t, config);
  await monitor.jump(MINUTE);
  await servers[0].close();
  await lookAtFirst(monitor, PRIORITY.listed);
  await monitor.pass(MINUTE, 5 * SECOND);
  const verdicts = monitor.catalogue().cameras.map(({ check }) => `${check.isLive} ${check.reason}`);
  assert.deepEqual(verdicts, Array(5).fill("false ECONNREFUSED"));
});

test("streams whose hosts refuse connections leave the air with nobody looking, the second time too", async (t) => {
  const servers = await Promise.all([camerasFor(t), camerasFor(t)]);
  let sequence = 0;
  for (const server of servers)
    server.intercept("a", (_request, response, file) =>
      response.end(file === "s.ts" ? "G" : `#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:${sequence++}\n#EXTINF:1,\ns.ts\n`),
    );
  const records = servers.map((server, at) => ({ url: server.streamUrl("a"), category: at ? "traffic" : "city" }));
  const monitor = await started(t, await configWithCameras(records));
  for (let round = 0; round < 2; round++) {
    monitor.wishFor(monitor.catalogue().cameras, PRIORITY.opened);
    await monitor.pass(2 * MINUTE, 5 * SECOND);
    assert.equal(monitor.liveCount(), 2);
    await Promise.all(servers.map((server) => server.close()));
    await monitor.pass(40 * SECOND, 5 * SECOND);
    assert.equal(monitor.liveCount(), 0);
    await Promise.all(servers.map((server) => server.reopen()));
    await monitor.jump(5 * SECOND);
  }
});

test("the hosts of stills are watched while someone is on the globe", async (t) => {
  const { servers, config } = await stills(t, { count: 2 });
  const monitor = await started(t, config);
  await servers[0].close();
  await monitor.pass(3 * MINUTE);
  assert.equal(monitor.liveCount(), 2);
  monitor.noteVisitor();
  await monitor.pass(30 * SECOND, 5 * SECOND);
  assert.equal(monitor.liveCount(), 0);
});

test("a host that drops the request for robots.txt does not make its camera offline", async (t) => {
  const { servers, config } = await stills(t);
  servers[0].intercept("robots.txt", (request) => request.socket.destroy());
  const monitor = await started(t, config);
  assert.equal(monitor.catalogue().cameras[0].check.checkedAt, null);
  await lookAtFirst(monitor, PRIORITY.listed);
  assert.equal(monitor.liveCount(), 1);
});

test("when no host answers at all, live labels lapse and nothing is called offline", async (t) => {
  const { servers, config } = await stills(t, { hosts: 2 });
  const monitor = await started(t, config, { silenceMs: 1500 });
  for (const server of servers) server.intercept("0", () => true);
  await monitor.jump(30 * MINUTE);
  await monitor.jump(MINUTE - SECOND);
  assert.equal(monitor.liveCount(), 2);
  await monitor.jump(SECOND);
  assert.equal(monitor.liveCount(), 0);
  assert.ok(monitor.catalogue().cameras.every(({ check }) => check.failures === 0));
});

test("checks go on when the clock is set back", async (t) => {
  const { servers, config } = await stills(t, { count: 2 });
  const monitor = await started(t, config);
  servers[0].kill("0");
  await monitor.jump(-24 * HOUR);
  const reasons = monitor.catalogue().cameras.map(({ check }) => check.reason);
  assert.deepEqual([monitor.liveCount(), reasons.sort()], [1, ["HTTP 404", null]]);
});

const SPOILERS = {
  "takes no more": (file) =>
    new Database(file)
      .exec("CREATE TRIGGER full BEFORE INSERT ON checks BEGIN SELECT RAISE(FAIL, 'disk is full'); END")
      .close(),
  "cannot be opened": (file) => (fs.rmSync(file), fs.mkdirSync(file)),
};

for (const [fault, spoil] of Object.entries(SPOILERS)) {
  test(`checks go on in memory when the status file ${fault}`, async (t) => {
    const { servers, config } = await stills(t);
    await monitorOnClock(config).close();
    spoil(path.join(config.dataDir, STATUS_FILE));
    const problems = [];
    const monitor = await started(t, config, { onProblem: (message) => problems.push(message) });
    assert.equal(monitor.liveCount(), 1);
    servers[0].kill("0");
    await monitor.jump(MINUTE);
    await lookAtFirst(monitor, PRIORITY.opened);
    await lookAtFirst(monitor, PRIORITY.retried);
    assert.equal(monitor.liveCount(), 0);
    assert.match(problems.join("\n"), /^[^\n]*memory only.*webcam-status\.sqlite[^\n]*$/);
  });
}

test("a status file that was cut short is made again", async (t) => {
  const { config } = await stills(t);
  await monitorOnClock(config).close();
  fs.truncateSync(path.join(config.dataDir, STATUS_FILE), 9000);
  assert.equal((await started(t, config)).liveCount(), 1);
});
