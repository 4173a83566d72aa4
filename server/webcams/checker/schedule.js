// Which cameras to check next: those that people look at, then those that are due, the longest overdue first.
import { PRIORITY } from "./priority.js";

// How long after its last check a camera is checked again because someone looks at it, whatever its back-off.
function gapFor(camera, priority) {
  if (priority === PRIORITY.opened) return camera.isVideo ? 5000 : 20_000;
  return camera.check.isLive ? 2 * 60_000 : 10 * 60_000;
}

const isWorthLooking = (camera, priority, now) =>
  !camera.check || (camera.check.holdUntil <= now && now - camera.check.triedAt >= gapFor(camera, priority));

function dueCameras(cameras, dueAt, now) {
  const due = [];
  for (let at = 0; at < dueAt.length; at++) if (dueAt[at] <= now) due.push(at);
  return due.sort((a, b) => dueAt[a] - dueAt[b]).map((at) => cameras[at]);
}

/** Returns `step(catalogue, wishes, now)`, to be called a few times a second with the new `{ id, priority }` wishes. */
export function createSchedule(checker) {
  const waiting = new Map([PRIORITY.opened, PRIORITY.listed].map((priority) => [priority, []]));

  return function step({ cameras, byId, columns }, wishes, now) {
    for (const [priority, earlier] of waiting) {
      const ids = wishes.filter((wish) => wish.priority === priority).map((wish) => wish.id);
      const wanted = [...new Set([...ids, ...earlier])].map((id) => byId.get(id));
      const ready = wanted.filter((camera) => camera?.host && isWorthLooking(camera, priority, now));
      waiting.set(
        priority,
        checker.start(ready, priority).map((camera) => camera.id),
      );
    }
    checker.start(dueCameras(cameras, columns.dueAt, now));
  };
}
