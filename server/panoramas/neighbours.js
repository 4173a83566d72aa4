import { bearingBetween, metersBetween } from "../../src/utils/geo/geodesic.js";

export const NEIGHBOUR_RADIUS_M = 50;

// Closer than this, GPS error decides the direction.
const MIN_STEP_M = 1;

/**
 * The photos to step to from `here`, out of those `around` it. One is left out where a third lies between the two,
 * so a street gives an arrow each way and a crossing one for each arm. With no heading there is no way to point.
 */
export function neighboursOf(here, around) {
  if (here.heading === null) return [];
  const steps = around.filter(({ distanceM, heading }) => distanceM >= MIN_STEP_M && heading !== null);
  const kept = [];
  for (const far of steps.sort((a, b) => a.distanceM - b.distanceM)) {
    if (!kept.some((near) => metersBetween(near, far) < far.distanceM)) kept.push(far);
  }
  return kept.map((next) => ({ panoId: next.id, bearing: bearingBetween(here, next), distanceM: next.distanceM }));
}
