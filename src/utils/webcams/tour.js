import { standingOf } from "./labels.js";

export const STAY_MS = 14_000;
export const FLIGHT_MS = 2600;
/** How long each step waits. One that gives up on a camera, or starts a new round, must not hurry. */
export const STEP_DELAYS_MS = { advance: 0, skip: 0, giveUp: 20_000, startOver: 4000 };

/** What a tour does next, if anything. It moves only to a camera that already shows its picture. */
export function nextTourStep({ current, upcoming, outcomes, hasStayed }) {
  if (!upcoming) return "startOver";
  const outcome = outcomes[upcoming.id];
  if (outcome === "failed" || standingOf(upcoming) === "offline") return "skip";
  // A first frame is not enough: a player may drop it again on its way to the live edge.
  if (outcome !== "showing") return "giveUp";
  return hasStayed || outcomes[current.id] === "failed" ? "advance" : null;
}

/** The order of a new round of `fresh` cameras: the `current` one, those that were not in the `last`, and the rest. */
export function nextRound(current, fresh, last) {
  const played = new Set(last.map(({ id }) => id));
  const others = fresh.filter(({ id }) => id !== current.id);
  return [current, ...others.filter(({ id }) => !played.has(id)), ...others.filter(({ id }) => played.has(id))];
}
