import { bearingBetween, metersBetween } from "../geo/geodesic.js";
import { speedOf } from "./speed.js";

// Slower than this, or over a shorter step, a course is mostly noise. Android gives 0 where it has none.
const MIN_SPEED_MPS = 1;
const MIN_STEP_M = 5;

/** The way that the device is moving, in degrees, or null. Where it gives no speed, the step from `previous` shows it. */
export function courseOf(fix, previous) {
  const speedMps = speedOf(fix);
  if (speedMps !== null && speedMps < MIN_SPEED_MPS) return null;
  if (Number.isFinite(fix.course) && fix.course >= 0) return fix.course;
  return previous && metersBetween(previous, fix) >= MIN_STEP_M ? bearingBetween(previous, fix) : null;
}
