// Checks the cameras that nobody looks at, as far as the budget goes.
import { SHARE } from "../../net/budget.js";
import { PRIORITY } from "../../net/priority.js";

const SURVEY_MS = 2000;
// Few repeat checks run at once, so that they cannot spend far ahead of their pace.
const REPEATS_AT_ONCE = 48;

/** The cameras that are due: in doubt, never checked, checked before (the longest overdue first), and roads. */
function survey({ cameras, columns: { dueAt, isRoad } }, checker, budget, now) {
  const due = { doubted: [], first: [], repeats: [], roads: [] };
  if (!budget.allows(SHARE.routine)) return due;
  const wantsRepeats = budget.isOnPace(SHARE.routine);
  const wantsRoads = budget.allows(SHARE.roads) && budget.isOnPace(SHARE.roads);
  for (let at = 0; at < dueAt.length; at++) {
    if (dueAt[at] > now || (isRoad[at] && !wantsRoads)) continue;
    const camera = cameras[at];
    if (checker.isUnderWay(camera, PRIORITY.routine)) continue;
    if (isRoad[at]) due.roads.push(camera);
    else if (dueAt[at] === 0) due.first.push(camera);
    else if (camera.check.doubtedAt !== null) due.doubted.push(camera);
    else if (wantsRepeats) due.repeats.push(camera);
  }
  for (const list of [due.repeats, due.roads]) list.sort((a, b) => dueAt[a.index] - dueAt[b.index]);
  return due;
}

/** Returns `step(catalogue, now)`. */
export function createRoutine(checker, budget) {
  let [due, surveyed, surveyedAt] = [null, null, 0];

  return function step(catalogue, now) {
    if (catalogue !== surveyed || Math.abs(now - surveyedAt) >= SURVEY_MS)
      [due, surveyed, surveyedAt] = [survey(catalogue, checker, budget, now), catalogue, now];
    for (const name of ["doubted", "first"]) due[name] = checker.start(due[name]);
    for (const name of ["repeats", "roads"])
      due[name] = checker.start(due[name], PRIORITY.routine, REPEATS_AT_ONCE - checker.runningCount());
  };
}
