// Turns a table with a row for each corner into one feature a plot.
import { plainName } from "../../../tables/columns.js";
import { statedKind } from "../../fields.js";
import { refuseTooMany } from "../../refusal.js";
import { unguardCell } from "../../spreadsheetText.js";
import { plainKey } from "../labels/labels.js";
import { isRadiusKey } from "../shapes/circles.js";
import { readCorners, systemOfCorners } from "./corners.js";
import { toOutlines } from "./outlines.js";
import { groupCorners, refuseStrayCorner, sortColumns } from "./plotColumns.js";

const MAX_COLUMNS = 255;
// In our own table of corners, these describe the rows, and are no attributes of a plot.
const OWN_CORNER_KEYS = ["ring", "to_next_m", "easting", "northing", "grid"];
const TIME_KEY = /^(time|timestamp|datetime|utc|zeit)$/;

const positionsOf = (corners) => corners.map(({ position }) => position);

function partOf(outlines, isTrack, isLine) {
  const [first] = outlines;
  if (first.length === 1) return { type: "point", position: first[0].position };
  if (isTrack || isLine || first.length === 2)
    return { type: "line", positions: positionsOf(outlines.flat()), isRecorded: isTrack };
  return { type: "polygon", rings: outlines.map(positionsOf) };
}

/**
 * Yields the features of a table of corners, and undefined where it may pause. With a radius, each row is a circle; with
 * times and no plots, all are a track.
 */
export function* readPlots(table) {
  const { header, names } = table;
  const corners = yield* readCorners(table);
  const columns = names
    .map((key, at) => ({ key, at, name: plainName(key) }))
    .filter(({ at }) => at !== header.xAt && at !== header.yAt)
    .slice(0, MAX_COLUMNS);
  const { plots, owners, rings, labels } = sortColumns(corners, columns);
  yield;
  for (const corner of corners) corner.label = corner.cells[labels?.at];
  const isTrack = columns.some(({ name }) => TIME_KEY.test(name)) && !labels && plots.length === 0;
  // Our own table of corners says which shapes are lines.
  const kindAt = names.indexOf("kind");
  const shown = names.includes("to_next_m") ? columns.filter(({ key }) => !OWN_CORNER_KEYS.includes(key)) : columns;

  function toFeature(outlines) {
    const rows = outlines.flat();
    const [{ heading, cells: first }] = rows;
    const holdsForAll = (at) => rows.every(({ cells }) => !cells[at] || cells[at] === first[at]);
    const shared = shown.filter((column) => first[column.at] && (plots.includes(column) || holdsForAll(column.at)));
    return {
      name: heading,
      attributes: shared.map(({ key, at }) => [key, unguardCell(first[at])]),
      parts: [partOf(outlines, isTrack, statedKind(first[kindAt])?.hasArea === false)],
      system: systemOfCorners(table, positionsOf(outlines[0])),
      hasPlainAxes: header.hasPlainAxes,
    };
  }

  const radius = columns.find(({ key }) => isRadiusKey(plainKey(key)));
  if (radius && corners.filter(({ cells }) => cells[radius.at]).length > 0.8 * corners.length) {
    refuseTooMany(corners.length);
    for (const corner of corners) yield toFeature([[corner]]);
    return;
  }
  const groups = groupCorners(corners, [...plots, ...owners]);
  const isNamed = plots.length > 0;
  if (isNamed) refuseStrayCorner(corners, groups, plots[0]);
  for (const plot of groups) {
    const outlines = isTrack ? [plot] : groupCorners(plot, rings).flatMap((ring) => toOutlines(ring, isNamed));
    if (isNamed || rings.length > 0) yield toFeature(outlines);
    else for (const outline of outlines) yield toFeature([outline]);
  }
}
