import { findShapeProblems } from "../../geo/shapeProblems.js";
import { createPacer } from "../../pacer.js";

/** Resolves to a Map from id to problems, for each measurement whose area is doubtful. */
export async function checkShapes(measurements, { onProgress, signal } = {}) {
  const pacer = createPacer(onProgress, signal);
  const found = new Map();
  for (const [index, measurement] of measurements.entries()) {
    const { problems } = findShapeProblems(measurement);
    if (problems.length > 0) found.set(measurement.id, problems);
    if (pacer.isDue()) await pacer.pause(index / measurements.length);
  }
  return found;
}
