import assert from "node:assert/strict";
import { test } from "node:test";
import { PRIORITY } from "../../net/priority.js";
import { NEVER_CHECKED } from "./verdicts.js";
import { createWishQueues } from "./wishes.js";

const NOW = 10_000_000;
const camera = (id, check) => ({ id, host: "h", isVideo: true, check: check && { ...NEVER_CHECKED, ...check } });

function queuesOver(cameras) {
  const started = [];
  const step = createWishQueues({
    isUnderWay: ({ id }) => started.includes(id),
    start(list, _priority, limit) {
      started.push(...list.slice(0, limit).map(({ id }) => id));
      return list.slice(limit);
    },
  });
  const byId = new Map(cameras.map((entry) => [entry.id, entry]));
  return { started, wish: (wishes, now = NOW) => step(byId, wishes, now) };
}

test("Retry goes first, then the player, then the lists", () => {
  const { started, wish } = queuesOver(["resting", "listed", "opened", "retried"].map((id) => camera(id, {})));
  wish(["listed", "opened", "retried"].map((id) => ({ id, priority: PRIORITY[id] })));
  assert.deepEqual(started, ["retried", "opened", "listed"]);
});

test("looking does not repeat a fresh check, override Retry-After or reach a forbidden host", () => {
  const cameras = [
    camera("fresh", { triedAt: NOW - 3000, checkedAt: NOW - 3000 }),
    camera("held", { holdUntil: NOW + 1 }),
    { ...camera("far"), host: null },
  ];
  const { started, wish } = queuesOver(cameras);
  wish([...cameras, { id: "removed" }].map(({ id }) => ({ id, priority: PRIORITY.opened })));
  assert.deepEqual(started, []);
});

test("paging through 1,200 cameras checks fewer than 100, the page that stays open among them", () => {
  const cameras = Array.from({ length: 1200 }, (_, id) => camera(id));
  const { started, wish } = queuesOver(cameras);
  for (let page = 0; page < 20; page++)
    wish(cameras.slice(page * 60, page * 60 + 60).map(({ id }) => ({ id, priority: PRIORITY.listed })));
  for (let second = 1; second < 600; second++) wish([], NOW + second * 1000);
  assert.equal(started.length, 96);
  assert.ok(started.includes(1199));
});
