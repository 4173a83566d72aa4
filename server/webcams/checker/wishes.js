// Checks the cameras that people look at, the latest wish first, at a rate that no number of requests can raise.
import { PRIORITY } from "../../net/priority.js";

/** A result as recent as this answers Retry, so that pressing it again and again asks the camera no more often. */
export const RETRY_GAP_MS = 2000;

// `gapMs` is how long after its last check a camera is checked again, whatever its back-off.
const RULES = [
  { priority: PRIORITY.retried, burst: 30, perSecond: 2, gapMs: () => RETRY_GAP_MS },
  { priority: PRIORITY.opened, burst: 100, perSecond: 20, gapMs: ({ isVideo }) => (isVideo ? 5000 : 20_000) },
  { priority: PRIORITY.listed, burst: 72, perSecond: 3, gapMs: listedGapMs },
];
// Older wishes are for screens that have been scrolled away. One that is still open asks again.
const MAX_WAITING = 24;

function listedGapMs({ check }) {
  if (check.doubtedAt !== null) return 10_000;
  return check.isLive ? 60_000 : 120_000;
}

// An attempt that we withheld ourselves has told us nothing, so it does not count as a check.
const isRested = ({ holdUntil, triedAt, checkedAt, doubtedAt, seenAt }, gapMs, now) =>
  holdUntil <= now && now - triedAt >= RETRY_GAP_MS && now - Math.max(checkedAt, doubtedAt, seenAt) >= gapMs;

function createQueue(checker, { priority, burst, perSecond, gapMs }) {
  let [waiting, allowance, steppedAt] = [[], burst, 0];

  const isWorthLooking = (camera, now) =>
    camera?.host &&
    !checker.isUnderWay(camera, priority) &&
    (!camera.check || isRested(camera.check, gapMs(camera), now));

  return function step(byId, wishes, now) {
    allowance = Math.min(burst, allowance + (Math.max(now - steppedAt, 0) / 1000) * perSecond);
    steppedAt = now;
    const ids = wishes.filter((wish) => wish.priority === priority).map((wish) => wish.id);
    const ready = [...new Set([...ids.reverse(), ...waiting])]
      .map((id) => byId.get(id))
      .filter((camera) => isWorthLooking(camera, now));
    const left = checker.start(ready, priority, Math.floor(allowance));
    allowance -= ready.length - left.length;
    waiting = left.slice(0, MAX_WAITING).map((camera) => camera.id);
  };
}

/** Returns `step(byId, wishes, now)`, which takes the new `{ id, priority }` wishes, oldest first. */
export function createWishQueues(checker) {
  const queues = RULES.map((rule) => createQueue(checker, rule));
  return (byId, wishes, now) => queues.forEach((step) => step(byId, wishes, now));
}
