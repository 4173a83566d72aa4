// Checks the cameras that nobody looks at, as far as the budget goes.
import { SHARE } from "../../net/budget.js";
import { PRIORITY } from "../../net/priority.js";

const SURVEY_MS = 2000;
// Few repeat checks run at once, so that they cannot spend far ahead of their pace.
const REPEATS_AT_ONCE = 48;

/** Whether the budget has room for each kind of check, most pressing first. */
function roomIn(budget) {
  const first = budget.allows(SHARE.routine);
  return { doubted: first, first, repeats: budget.isOnPace(SHARE.routine), roads: budget.isOnPace(SHARE.roads) };
}

function kindOf({ isRoad, isPage, check }) {
  // Links are checked as sparingly as road cameras.
  if (isRoad || isPage) return "roads";
  if (!check?.triedAt) return "first";
  return check.doubtedAt === null ? "repeats" : "doubted";
}

/** The cameras that are due, by kind, the longest overdue first. */
function survey({ cameras, columns: { dueAt } }, checker, room, now) {
  const due = { doubted: [], first: [], repeats: [], roads: [] };
  for (let at = 0; room.first && at < dueAt.length; at++) {
    if (dueAt[at] > now) continue;
    const kind = kindOf(cameras[at]);
    if (room[kind] && !checker.isUnderWay(cameras[at], PRIORITY.routine)) due[kind].push(cameras[at]);
  }
  for (const list of [due.repeats, due.roads]) list.sort((a, b) => dueAt[a.index] - dueAt[b.index]);
  return due;
}

/** Returns `step(catalogue, now)`. */
export function createRoutine(checker, budget) {
  let [due, surveyed, surveyedAt] = [null, null, 0];

  return function step(catalogue, now) {
    const room = roomIn(budget);
    if (catalogue !== surveyed || Math.abs(now - surveyedAt) >= SURVEY_MS)
      [due, surveyed, surveyedAt] = [survey(catalogue, checker, room, now), catalogue, now];
    for (const kind of Object.keys(due).filter((name) => room[name])) {
      const limit = kind === "repeats" || kind === "roads" ? REPEATS_AT_ONCE - checker.runningCount() : undefined;
      due[kind] = checker.start(due[kind], PRIORITY.routine, limit);
    }
  };
}
