import { metersBetween } from "../../geo/geodesic.js";
import { kindOf } from "../../geo/shape.js";
import { BELONGING, sharedGridOf } from "../fields.js";
import { guardCell } from "../spreadsheetText.js";
import { spreadsheetOf } from "./csv.js";
import { projectorFor } from "./projectorFor.js";
import { linesOf } from "./rings.js";

const rounded = (value, decimals) => Number(value.toFixed(decimals));

/** Plots that share a name get a number, so that their corners stay apart. */
function plotNames(measurements) {
  const taken = new Map();
  return measurements.map(({ name }) => {
    const number = (taken.get(name.toLowerCase()) ?? 0) + 1;
    taken.set(name.toLowerCase(), number);
    return guardCell(number > 1 ? `${name} (${number})` : name);
  });
}

/** A row for each corner, in degrees, and also in the grid that the shapes came in. Ring 1 is the outline. */
export async function writeCorners(measurements) {
  const grid = sharedGridOf(measurements);
  const projector = grid && (await projectorFor(grid));
  const hasGrid = Boolean(projector) && !projector.isInAngles;
  const names = plotNames(measurements);
  const belonging = BELONGING.filter((key) => measurements.some((measurement) => measurement[key]));
  const data = measurements.flatMap((measurement, at) => {
    const lines = linesOf(measurement);
    const projected = hasGrid && projector.project(lines);
    return lines.flatMap((line, ring) =>
      (kindOf(measurement).hasArea ? line.slice(0, -1) : line).map((point, index) => [
        names[at],
        measurement.kind,
        ring + 1,
        index + 1,
        rounded(point.lat, 9),
        rounded(point.lng, 9),
        line[index + 1] && rounded(metersBetween(point, line[index + 1]), 3),
        ...belonging.map((key) => guardCell(measurement[key] ?? "")),
        ...(hasGrid ? [...projected[ring][index].map((value) => rounded(value, 3)), guardCell(grid.name)] : []),
      ]),
    );
  });
  const fields = ["plot", "kind", "ring", "corner", "latitude", "longitude", "to_next_m", ...belonging];
  return spreadsheetOf({ fields: hasGrid ? [...fields, "easting", "northing", "grid"] : fields, data }, fields);
}
