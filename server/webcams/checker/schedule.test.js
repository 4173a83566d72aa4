import assert from "node:assert/strict";
import { test } from "node:test";
import { PRIORITY } from "./priority.js";
import { createSchedule } from "./schedule.js";

const NOW = 10_000_000;
const camera = (id, check) => ({
  id,
  host: "h",
  isVideo: true,
  check: check && { triedAt: 0, holdUntil: 0, nextAt: NOW * 2, ...check },
});

function startedBy(cameras, wishes) {
  const started = [];
  const checker = {
    start(list) {
      started.push(...list.map(({ id }) => id));
      return [];
    },
  };
  const dueAt = cameras.map(({ host, check }) => (host ? (check?.nextAt ?? 0) : Infinity));
  createSchedule(checker)(
    { cameras, columns: { dueAt }, byId: new Map(cameras.map((entry) => [entry.id, entry])) },
    wishes,
    NOW,
  );
  return started;
}

test("what people look at goes first, then the longest overdue", () => {
  const cameras = [
    camera("due", { nextAt: NOW - 1 }),
    camera("new"),
    camera("resting", {}),
    camera("listed", {}),
    camera("opened", {}),
  ];
  const wishes = ["listed", "opened"].map((id) => ({ id, priority: PRIORITY[id] }));
  assert.deepEqual(startedBy(cameras, wishes), ["opened", "listed", "new", "due"]);
});

test("looking does not repeat a fresh check, override Retry-After or reach a forbidden host", () => {
  const cameras = [
    camera("fresh", { triedAt: NOW - 1000 }),
    camera("held", { holdUntil: NOW + 1 }),
    { ...camera("far"), host: null },
  ];
  const wishes = [...cameras, { id: "removed" }].map(({ id }) => ({ id, priority: PRIORITY.opened }));
  assert.deepEqual(startedBy(cameras, wishes), []);
});
