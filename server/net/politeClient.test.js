import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { camerasFor } from "../testing/cameraCatalogue.js";
import { createThinLine } from "../testing/cameraLine.js";
import { eventually } from "../testing/eventually.js";
import { createLine } from "./line.js";
import { createPoliteClient } from "./politeClient.js";
import { PRIORITY } from "./priority.js";

function getterFor(t, options) {
  const client = createPoliteClient({ isLocalOnly: true }, { isByHand: true, ...options });
  t.after(client.close);
  return (url, priority) => client.get(url, { priority, maxBytes: 1e6 });
}

describe("sharing the line", { concurrency: true }, () => {
  test("downloads that keep arriving outlast the limit on silence", async (t) => {
    const [server, send] = [await camerasFor(t), createThinLine(0.4)];
    server.intercept("a", (_request, response) => send(response, Buffer.alloc(50_000)));
    const get = getterFor(t, { silenceMs: 2500 });
    const answers = await Promise.all([1, 2, 3, 4].map(() => get(server.stillUrl("a"))));
    assert.deepEqual(
      answers.map(({ bytes }) => bytes.length),
      Array(4).fill(50_000),
    );
  });

  test("a request that others may have starved is made again", async (t) => {
    const [server, send] = [await camerasFor(t), createThinLine(2)];
    server.intercept("large", (_request, response) => send(response, Buffer.alloc(900_000)));
    server.intercept("starved", () => server.requestCount("starved") === 1);
    const get = getterFor(t, { silenceMs: 2500 });
    const [, { statusCode }] = await Promise.all([get(server.stillUrl("large")), get(server.streamUrl("starved"))]);
    assert.deepEqual([statusCode, server.requestCount("starved")], [200, 2]);
  });

  test("what someone looks at does not wait for routine requests", async (t) => {
    const servers = await Promise.all([1, 2, 3].map(() => camerasFor(t)));
    const get = getterFor(t, { silenceMs: 60_000 });
    for (const server of servers) {
      server.intercept("silent", () => true);
      for (let count = 0; count < 10; count++) get(server.stillUrl("silent")).catch(() => {});
    }
    await eventually(() => assert.equal(servers[0].requestCount("silent"), 4));
    assert.equal((await get(servers[0].streamUrl("a"), PRIORITY.listed)).statusCode, 200);
  });
});

test("the line widens while it is full and quick, and narrows when answers are slow", () => {
  const line = createLine();
  const widthAfter = (tookMs, isFull) => {
    for (let count = 0; count < 200; count++) line.noteAnswer(tookMs, isFull);
    return line.width();
  };
  assert.deepEqual([widthAfter(100, false), widthAfter(100, true), widthAfter(7000, true)], [8, 128, 4]);
});
