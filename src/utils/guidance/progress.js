// How close a maneuver is when it is spoken for the last time.
const NEAR_M = { drive: 150, walk: 30 };

/** The next maneuver of a session, the distance to it, and what remains of the whole route. */
export function progressOf({ route, line, alongM }) {
  const { steps } = route;
  const startOf = (step) => line.along[step.pointIndex] ?? line.lengthM;
  const ahead = steps.findIndex((step) => startOf(step) > alongM);
  const stepIndex = ahead === -1 ? steps.length - 1 : ahead;
  const toStepM = Math.max(0, startOf(steps[stepIndex]) - alongM);
  const current = steps[Math.max(0, stepIndex - 1)];
  const shareLeft = toStepM / (startOf(steps[stepIndex]) - startOf(current)) || 0;
  return {
    stepIndex,
    step: steps[stepIndex],
    toStepM,
    isNear: toStepM <= NEAR_M[route.mode],
    remainingM: line.lengthM - alongM,
    remainingS: steps.slice(stepIndex).reduce((sum, step) => sum + step.durationS, shareLeft * current.durationS),
  };
}
