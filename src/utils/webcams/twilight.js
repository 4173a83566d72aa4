import { minutesUntil } from "../geo/sun.js";

// The sky is worth watching from this many minutes before each event, until so many after it.
const SPANS = { sunset: { before: 60, after: 25 }, sunrise: { before: 40, after: 40 } };
const DAY_MINUTES = 1440;

export const SUN_EVENTS = Object.keys(SPANS);

/** `minutes` until `event`, which are negative only while it `isNow`. They are NaN where the sun does not set or rise. */
export function waitFor(event, point, sun) {
  const minutes = minutesUntil(event, point, sun);
  const { before, after } = SPANS[event];
  return { minutes: minutes < -after ? minutes + DAY_MINUTES : minutes, isNow: minutes >= -after && minutes <= before };
}
