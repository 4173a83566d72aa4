import { coordinateText } from "../geo/position/coordinateText.js";
import { listSizes, listTotals } from "../measurements/sizes.js";

/**
 * A numbered report for a message. `words` has `sizeLine(size)`, `warningsOf(shapes)`, `placeLine(text)`,
 * `totalTitle` and perhaps a `totalNote`, in the user's language and units.
 */
export function writeSummary(measurements, words, coordFormat, points = []) {
  const isList = measurements.length > 1;
  const blocks = measurements.map((measurement, index) => [
    isList ? `${index + 1}. ${measurement.name}` : measurement.name,
    ...listSizes(measurement).map(words.sizeLine),
    ...words.warningsOf([measurement]),
    words.placeLine(coordinateText(measurement.points[0], coordFormat)),
    measurement.notes,
  ]);
  if (isList) blocks.push([words.totalTitle, ...listTotals(measurements).map(words.sizeLine), words.totalNote]);
  for (const point of points) blocks.push([point.name, words.placeLine(coordinateText(point, coordFormat))]);
  return `${blocks.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n")}\n`;
}
