import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { createWorkQueue } from "./workQueue.js";

test("a full queue answers 429, and work whose client has left is not done", async () => {
  const queue = createWorkQueue({ things: "routes", concurrency: 1, maxWaiting: 2 });
  const [staying, leaving] = [{ socket: {} }, { socket: {} }];
  const first = new EventTarget();
  const answers = [
    queue.run(staying, () => once(first, "done").then(() => "first")),
    queue.run(leaving, assert.fail),
    queue.run(staying, () => "third"),
  ];
  await assert.rejects(queue.run(staying, assert.fail), { statusCode: 429, message: "Too many routes are waiting" });
  leaving.socket.destroyed = true;
  first.dispatchEvent(new Event("done"));
  assert.deepEqual(await Promise.all(answers), ["first", undefined, "third"]);
});
