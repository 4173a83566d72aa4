import { adoptShape } from "../../measurements/measurement.js";
import { findTextProblems, fitName, MAX_NAME_LENGTH } from "../../measurements/names.js";
import { FileRefusal } from "../refusal.js";
import { labelsOf } from "./labels.js";
import { asOwnCircle, isClosedLine, toShape } from "./parts.js";

// When nothing could be measured, the first of these that occurred is the cause: skip reason, then refusal.
const CAUSES = [
  ["tooManyPoints", "tooManyPoints"],
  ["unreadable", "unreadable"],
  ["link", "onlyLinks"],
  ["point", "onlyPoints"],
];

/** Turns features into one measurement for each line or polygon part, and keeps account of all that it leaves out. */
export function createCollector({ fileName, createId, closedLinesAsAreas }) {
  const measurements = [];
  const skipped = [];
  const trimmed = {};
  const createdAt = new Date().toISOString();
  const stem = fitName(fileName.replace(/\.\w+$/, ""), MAX_NAME_LENGTH - 7);
  let featureCount = 0;
  let hasClosedLines = false;

  const skip = (name, reason) => skipped.push({ name, reason });
  const countOf = (reason) => skipped.filter((entry) => entry.reason === reason).length;

  function trim(reason, count = 1) {
    if (count > 0) trimmed[reason] = (trimmed[reason] ?? 0) + count;
  }

  function addPart(part, { name, notes, values }) {
    const { shape, reason, droppedHoleCount } = toShape(part);
    if (reason) return skip(name, reason);
    hasClosedLines ||= isClosedLine(shape);
    if (closedLinesAsAreas && isClosedLine(shape)) return addPart({ ...shape, kind: "area" }, { name, notes, values });
    const problems = findTextProblems({ name, notes });
    if (problems.name || problems.notes) trim("texts");
    trim("holes", droppedHoleCount);
    const geometry = asOwnCircle(shape, values) ?? shape;
    return measurements.push(adoptShape({ id: createId(), name, notes, ...geometry, createdAt }));
  }

  /** The work that a feature needs, as one function for each part, so that the caller can pause between them. */
  function stepsFor(feature) {
    const labels = labelsOf(feature);
    featureCount++;
    labels.name ||= `${stem} ${featureCount}`.trim();
    const outlines = feature.parts.filter((part) => part.kind !== "point");
    if (outlines.length === 0) skip(labels.name, feature.parts.length > 0 ? "point" : "noGeometry");
    else trim("markers", feature.parts.length - outlines.length);
    return outlines.map((part) => () => addPart(part, labels));
  }

  function finish() {
    // In a file of metres, or with its axes swapped, the few shapes that pass for degrees are wrong as well.
    for (const reason of ["projected", "swapped"]) {
      if (countOf(reason) > measurements.length) throw new FileRefusal(reason);
    }
    if (measurements.length === 0) {
      throw new FileRefusal(CAUSES.find(([reason]) => countOf(reason) > 0)?.[1] ?? "noShapes");
    }
    return { measurements, skipped, trimmed, hasClosedLines };
  }

  return { skip, trim, stepsFor, finish };
}
