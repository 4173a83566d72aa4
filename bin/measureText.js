// What `measure` prints. The app words the same causes for a phone, in src/locales.
import { TABLE_REFUSALS } from "../server/tables/readTable.js";
import { MAX_SHAPE_POINTS, READ_FORMATS } from "../src/utils/files/refusal.js";
import { compareWithDeclared } from "../src/utils/measurements/declared.js";
import { createFormatter } from "../src/utils/units/formatter.js";

const format = createFormatter("en", (unit) => (unit === "m2" ? "m²" : unit));
const POINT_LIMIT = `more than ${format.number(MAX_SHAPE_POINTS)} points`;
const NAME_GRID = "Name its coordinate system with --grid EPSG:CODE.";

export const REFUSALS = {
  ...TABLE_REFUSALS,
  badCell: ({ row, column, value }) =>
    `row ${row}: "${printable(value)}" under "${printable(column)}" is not a coordinate.`,
  plotsUnclear: ({ row }) =>
    `row ${row} may start another plot or go on with the same. Give each row its plot's name, in a column named "plot".`,
  noColumns: () =>
    "the table has no shapes in it. It needs a header with latitude and longitude, easting and northing, or X and Y, or a column of well-known text.",
  tooManyShapes: ({ limit }) => `it has more than ${format.number(limit)} shapes, which is the limit. Split it.`,
  tooManyRows: ({ limit }) => `the table has more than ${format.number(limit)} rows, which is the limit. Split it.`,
  tooDeep: ({ limit }) => `it is nested more than ${limit} levels deep, which is the limit. Export it again.`,
  otherFormat: ({ format: name }) => `its format is ${name}, which is not read. Export it as one of ${READ_FORMATS}.`,
  tooLarge: ({ limit }) =>
    `it is larger than the limit of ${limit} MB, zipped or unzipped. Split it into smaller files.`,
  tooManyPoints: () => `its shape has ${POINT_LIMIT}, which is the limit. Simplify or split it.`,
  empty: () => "the file is empty.",
  damaged: () =>
    "the file is damaged or cut short: it is not well-formed XML, JSON, CSV, ZIP or Shapefile. Export it again.",
  encoding: () => "its text is not in the encoding that it states. Save it as UTF-8.",
  unknownFormat: () => `its format is not one that is read. Export it as one of ${READ_FORMATS}.`,
  isBackup: () => "this is a backup of the app, not a map file. Restore it in the app's Settings.",
  projected: () => `its coordinates are projected (meters or feet), and it does not say in which grid. ${NAME_GRID}`,
  projectedSystem: ({ system }) =>
    `"${printable(system)}" is a projected or geographic coordinate system that cannot be placed. Export the file in WGS84. If that name is wrong: ${NAME_GRID}`,
  outsideGrid: ({ system }) => `its coordinates lie outside the area of "${printable(system)}". ${NAME_GRID}`,
  axesUnclear: ({ system }) =>
    `in "${printable(system)}", its X may be the easting or the northing. Say which with --x-is east or --x-is north.`,
  noShp: () => "this is only a part of a Shapefile. Give the .shp file, or a zip of all its files.",
  tooMuchText: () => "the shapes have more attributes than a Shapefile can hold. Write GeoJSON instead.",
  swapped: () => "its latitudes pass 90°, so latitude and longitude seem swapped. Export it with the axes in order.",
  unreadable: () => "its coordinates are missing or are not numbers with a decimal point. Export it again.",
  onlyLinks: () => "it only links to another file (NetworkLink), which is never fetched. Download that file instead.",
  onlyPoints: () => "it has only points (waypoints or markers). Export a line, track or polygon instead.",
  noShapes: () => "it has no line or polygon to measure. Export a line, track or polygon.",
};

export const SKIPS = {
  point: "a point has no length or area",
  noGeometry: "it has no geometry",
  tooFewPoints: "too few points for a line or polygon",
  tooManyPoints: `${POINT_LIMIT}, which is the limit`,
  unreadable: "its coordinates or geometry are unreadable",
  projected: "its coordinates are outside the range of degrees, or of its grid",
  swapped: "its latitude and longitude seem swapped",
  link: "a link to another file is never fetched",
};

export const TRIMS = {
  overlays: "image overlays left out",
  markers: "points beside a line or polygon left out",
  holes: "holes of under 3 corners left out",
  blankPoints: "points with no position left out",
  openLines: "lines that go round no area, kept as distances",
  texts: "long names or notes cut short",
};

export const PROBLEMS = {
  crossing: "edges cross; area may be wrong",
  holeOutside: "a hole leaves the outline; area may be wrong",
  holesOverlap: "holes overlap; area may be wrong",
};

// A name must not send control codes to the terminal.
const printable = (text) => text.replace(/\p{Cc}+/gu, " ");
const listed = (title, entries) =>
  entries.length > 0 ? ["", title, ...entries.map(({ name, reason }) => `  ${printable(name)}: ${reason}`)] : [];

function nameOf(measurement) {
  const { name, part, declaredAreaM2 } = measurement;
  const { totalM2, share } = compareWithDeclared(measurement);
  const remarks = [
    part && `part ${part.number} of ${part.count}${totalM2 > 0 ? `, ${format.inUnit(totalM2, "ha")} in all` : ""}`,
    declaredAreaM2 &&
      `declared ${format.inUnit(declaredAreaM2, "ha")}, ${share < 0 ? "" : "+"}${(share * 100).toFixed(1)}%`,
  ].filter(Boolean);
  return printable(remarks.length > 0 ? `${name} (${remarks.join("; ")})` : name);
}

export function measureTable({ measurements, skipped, warnings }) {
  const rows = [
    ["Kind", "Area", "", "Length", "Name"],
    ...measurements.map((measurement) => [
      measurement.kind,
      ...["m2", "ha"].map((unit) => (measurement.areaM2 === null ? "" : format.inUnit(measurement.areaM2, unit))),
      format.inUnit(measurement.lengthM, "m"),
      nameOf(measurement),
    ]),
  ];
  const widths = rows[0].map((_, column) => rows.reduce((width, row) => Math.max(width, row[column].length), 0));
  const lineOf = ([kind, ...cells]) =>
    [kind.padEnd(widths[0]), ...cells.slice(0, -1).map((cell, i) => cell.padStart(widths[i + 1])), cells.at(-1)].join(
      "  ",
    );
  return [...rows.map(lineOf), ...listed("Skipped:", skipped), ...listed("Warnings:", warnings)].join("\n");
}
