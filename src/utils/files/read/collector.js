import { adoptShape } from "../../measurements/measurement.js";
import { findTextProblems, fitName, MAX_NAME_LENGTH } from "../../measurements/names.js";
import { statedDeclaredArea, statedPart } from "../fields.js";
import { FileRefusal, MAX_FILE_MB, refuseAbove, refuseTooMany } from "../refusal.js";
import { declareAreas } from "./labels/declaredAreas.js";
import { columnsOf, labelsOf } from "./labels/labels.js";
import { guessNameColumns, withName } from "./labels/naming.js";
import { toShapes } from "./shapes/toShapes.js";

// When nothing could be measured, the first of these that occurred is the cause: skip reason, then refusal.
const CAUSES = [
  ["tooManyPoints", "tooManyPoints"],
  ["unreadable", "unreadable"],
  ["link", "onlyLinks"],
  ["point", "onlyPoints"],
];

/** Tells the parts of one parcel which of how many they are, and what the others measure. */
function numberParts(parts) {
  if (parts.length < 2) return;
  const totalM2 = parts.reduce((sum, { areaM2 }) => sum + (areaM2 ?? 0), 0);
  parts.forEach((measurement, index) => {
    measurement.part = { number: index + 1, count: parts.length, otherPartsM2: totalM2 - (measurement.areaM2 ?? 0) };
  });
}

/**
 * Turns features into one measurement for each line or polygon part, and keeps account of all that it leaves out.
 *   createId(place)          `place` is the same for a shape whatever the other options are
 *   linesAsAreas             measures lines as the areas that they go round
 *   nameColumn, areaColumn   guessed where they are undefined; null is none
 *   acceptsPoints            a file of only points is not refused
 */
export function createCollector({ fileName, createId, linesAsAreas, nameColumn, areaColumn, acceptsPoints }) {
  const parcels = [];
  const points = [];
  const skipped = [];
  const trimmed = {};
  const createdAt = new Date().toISOString();
  const stem = fitName(fileName.replace(/\.\w+(\.gz)?$/i, ""), MAX_NAME_LENGTH - 7);
  let hasLoops = false;
  let repeatedBytes = 0;
  let columns, nameColumns;

  const countOf = (reason) => skipped.filter((entry) => entry.reason === reason).length;

  function trim(reason, count = 1) {
    if (count > 0) trimmed[reason] = (trimmed[reason] ?? 0) + count;
  }

  function* addFeature(feature, number, labels, { createPlace, grid }) {
    const { name = `${stem} ${number}`.trim(), ...details } = withName(labels, nameColumns);
    const textProblems = findTextProblems({ name, notes: details.notes });
    const { group, color } = labels.belonging;
    const parts = [];
    const shapes = toShapes(feature, labels.values, { linesAsAreas, trim, place: createPlace() });
    for (const { shape, place, reason, isLoop, spots = [] } of shapes) {
      hasLoops ||= Boolean(isLoop);
      const isOwn = labels.values.get("kind") === "favorite";
      for (const spot of spots) {
        refuseTooMany(points.push({ ...spot, name: fitName(name), attributes: details.attributes, group, isOwn }));
      }
      const isLost = acceptsPoints && reason === "point" && spots.length === 0;
      if (reason) skipped.push({ name, reason: isLost ? "unreadable" : reason });
      else {
        // Each part of a parcel is saved with all of its texts.
        if (parts.length > 0) refuseAbove(MAX_FILE_MB, (repeatedBytes += JSON.stringify(details).length));
        parts.push(
          adoptShape({ id: createId(`${number}.${place}`), name, ...details, ...shape, grid, color, createdAt }),
        );
        if (group) parts.at(-1).group = group;
        if (textProblems.name || textProblems.notes) trim("texts");
      }
      yield;
    }
    numberParts(parts);
    const part = parts.length === 1 && statedPart(labels.values);
    if (part) parts[0].part = part;
    const statedM2 = statedDeclaredArea(labels.values);
    if (parts.length > 0) parcels.push({ parts, attributes: labels.attributes, statedM2 });
  }

  /** Takes what `readFeatures` and `findPlacers` found, and yields its progress wherever the caller may pause. */
  function* collect({ features, links, leftOut }, placers) {
    const allLabels = [];
    for (const feature of features) {
      allLabels.push(labelsOf(feature));
      yield 0;
    }
    columns = columnsOf(allLabels);
    nameColumns = nameColumn === undefined ? guessNameColumns(columns) : [nameColumn];
    for (const [index, labels] of allLabels.entries()) {
      const steps = addFeature(features[index], index + 1, labels, placers.get(features[index].system));
      // Let go as it is measured, a large file is never in memory twice.
      features[index] = null;
      while (!steps.next().done) yield index / features.length;
    }
    for (const { name, href } of links) skipped.push({ name: name || href, reason: "link" });
    for (const reason of leftOut) trim(reason);
  }

  /**
   * `{ measurements, points, skipped, trimmed, hasLoops, columns, nameColumn, areaColumn }`. `skipped` lists
   * `{ name, reason }`, `trimmed` counts by reason, and `columns` lists `{ key, example, isNumeric }`. `points` are among the
   * skipped too. They and the measurements may have the name of a `group`.
   */
  function finish() {
    const measurements = parcels.flatMap(({ parts }) => parts);
    // In a file of metres, or with its axes swapped, the few shapes that pass for degrees are wrong as well.
    for (const reason of ["projected", "swapped"]) {
      if (countOf(reason) > measurements.length) throw new FileRefusal(reason);
    }
    if (measurements.length === 0 && !(acceptsPoints && points.length > 0)) {
      throw new FileRefusal(CAUSES.find(([reason]) => countOf(reason) > 0)?.[1] ?? "noShapes");
    }
    return {
      measurements,
      points,
      skipped,
      trimmed,
      hasLoops,
      columns: columns.map(({ key, samples, isNumeric }) => ({ key, example: samples[0], isNumeric })),
      nameColumn: nameColumns[0] ?? null,
      areaColumn: declareAreas(parcels, columns, areaColumn),
    };
  }

  return { collect, finish };
}
