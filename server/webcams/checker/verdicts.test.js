import assert from "node:assert/strict";
import { test } from "node:test";
import { isCurrent, liveUntil, NEVER_CHECKED, nextCheck } from "./verdicts.js";

const [MINUTE, HOUR] = [60_000, 3_600_000];
const FAILURE = { isLive: false, reason: "HTTP 404" };
const live = nextCheck(NEVER_CHECKED, { isLive: true }, 1000);

test("a live camera needs two failures in a row, and the first does not renew its result", () => {
  const once = nextCheck(live, FAILURE, 2000);
  assert.deepEqual([once.isLive, once.checkedAt], [true, 1000]);
  assert.equal(nextCheck(once, FAILURE, 3000).isLive, false);
  assert.equal(nextCheck(nextCheck(once, { isLive: true }, 3000), FAILURE, 4000).isLive, true);
});

test("a result is checked again well before it grows too old to trust", () => {
  assert.ok(live.nextAt + 15 * MINUTE < liveUntil(live) && liveUntil(live) < HOUR);
  assert.equal(nextCheck(live, FAILURE, 2 * HOUR).isLive, false);
});

test("a dead camera is asked less and less often", () => {
  let check = NEVER_CHECKED;
  const waits = Array.from({ length: 11 }, () => (check = nextCheck(check, FAILURE, 0, 0)).nextAt / MINUTE);
  assert.deepEqual(waits, [2, 4, 8, 16, 32, 64, 128, 256, 512, 720, 720]);
});

test("an attempt with no verdict changes nothing but the next time, which honours Retry-After", () => {
  const held = nextCheck(live, { isLive: null, retryAt: 5 * HOUR }, 2000);
  assert.deepEqual([held.isLive, held.checkedAt, held.failures, held.nextAt], [true, 1000, 0, 5 * HOUR]);
});

test("an offline result that is not renewed lapses too", () => {
  const dead = nextCheck(NEVER_CHECKED, FAILURE, 1000, 1);
  assert.deepEqual([isCurrent(dead, dead.nextAt + MINUTE), isCurrent(dead, HOUR)], [true, false]);
});
