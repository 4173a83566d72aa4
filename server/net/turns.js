// Whose turn it is to use the line. What people look at has places of its own, so it never queues behind routine work.
import { isRoutine, isUnasked } from "./priority.js";

const PER_HOST = { routine: 4, all: 6 };
const SCREENFUL = 24;
const FOR_THE_PLAYER = 8;

export function createTurns(line) {
  // By priority, highest first, and then by arrival.
  const waiting = [];
  const open = { routine: 0, watched: 0 };

  function hasRoom({ host, lane, priority }) {
    if (lane === "routine")
      return host.open < PER_HOST.routine && open.routine < Math.max(line.width() - open.watched, 1);
    const places = Math.max(line.width(), SCREENFUL) + (isUnasked(priority) ? 0 : FOR_THE_PLAYER);
    return host.open < PER_HOST.all && open.watched < places;
  }

  function count({ host, lane }, change) {
    host.open += change;
    open[lane] += change;
  }

  function admit() {
    for (let at; (at = waiting.findIndex(hasRoom)) >= 0;) {
      const [turn] = waiting.splice(at, 1);
      count(turn, 1);
      turn.begin();
    }
  }

  return {
    /** Resolves to `work()`, once there is room on the line and at `host`, which counts its requests in `open`. */
    async take(host, priority, work) {
      const turn = { host, priority, lane: isRoutine(priority) ? "routine" : "watched" };
      await new Promise((begin) => {
        turn.begin = begin;
        waiting.splice(waiting.findLastIndex((other) => other.priority >= priority) + 1, 0, turn);
        admit();
      });
      try {
        return await work();
      } finally {
        count(turn, -1);
        admit();
      }
    },
    isFull: () => open.routine + open.watched >= line.width(),
  };
}
