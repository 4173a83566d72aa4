// Turns a table with a row for each corner into one feature a plot.
import { plainName } from "../../../tables/columns.js";
import { plainKey } from "../labels/labels.js";
import { PLOT_KEY } from "../labels/naming.js";
import { isRadiusKey } from "../shapes/circles.js";
import { readCorners, systemOfCorners } from "./corners.js";
import { toOutlines } from "./outlines.js";

const OWNER_KEY =
  /^(name|nom|nombre|nome|naam|nazwa|название|назва|f?id$|objectid|origfid|farm|site|area$|group|zone|feature|track|line)/;
const CORNER_KEY =
  /^(corner|vert|point|pt|pnt|punkt|punt|ponto|ecke|sommet|borne|beacon|station|seq|order|точка|点|n[or]?$|num|id$)/;
const RING_KEY = /^(ring|part|hole|vertexpart(ring)?$|l[12]$)/;
const TIME_KEY = /^(time|timestamp|datetime|utc|zeit)$/;

/** A column's cell for each corner. A plot's name may stand only in its first row, or in a merged cell. */
function filledDown(corners, at) {
  let last = "";
  return corners.map(({ cells }) => (last = cells[at] || last));
}

/** Whether the column names plots: its values come with several corners each. */
function namesPlots(values, isPlotColumn) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return isPlotColumn ? values.length >= 2 * counts.size : [...counts.values()].every((count) => count >= 3);
}

function groupsOf(corners, keysOfColumns) {
  const groups = new Map();
  corners.forEach((corner, index) => {
    const key = keysOfColumns.map((keys) => keys[index].toLowerCase()).join("\n");
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(corner);
  });
  return [...groups.values()];
}

/** The cells that hold for all of a plot's corners. */
function sharedCells(corners, columns) {
  return columns.flatMap(({ key, at }) => {
    const values = new Set(corners.map(({ cells }) => cells[at]).filter(Boolean));
    return values.size === 1 && corners[0].cells[at] ? [[key, corners[0].cells[at]]] : [];
  });
}

const positionsOf = (corners) => corners.map(({ position }) => position);

function partOf(outlines, isTrack) {
  const [first] = outlines;
  if (first.length === 1) return { type: "point", position: first[0].position };
  if (isTrack || first.length === 2)
    return { type: "line", positions: positionsOf(outlines.flat()), isRecorded: isTrack };
  return { type: "polygon", rings: outlines.map(positionsOf) };
}

/** The features of a table of corners. With a radius, each row is a circle; with times and no plots, all are a track. */
export function readPlots(table) {
  const { header, names } = table;
  const corners = readCorners(table);
  const others = names
    .map((key, at) => ({ key, at, name: plainName(key) }))
    .filter(({ at }) => at !== header.xAt && at !== header.yAt);
  const named = (pattern) => others.filter(({ name }) => pattern.test(name));
  const groupsBy = ({ at, name }) => namesPlots(filledDown(corners, at), PLOT_KEY.test(name));
  const owners = [...named(PLOT_KEY), ...named(OWNER_KEY)].filter(groupsBy);
  const [labels] = named(CORNER_KEY).filter((column) => !groupsBy(column));
  const rings = named(RING_KEY).filter(groupsBy);
  for (const corner of corners) corner.label = corner.cells[labels?.at];

  const isTrack = named(TIME_KEY).length > 0 && !labels && named(PLOT_KEY).length === 0;
  const toFeature = (outlines) => ({
    name: outlines[0][0].heading,
    attributes: sharedCells(outlines.flat(), others),
    parts: [partOf(outlines, isTrack)],
    system: systemOfCorners(table, positionsOf(outlines[0].filter(({ position }) => position[0] && position[1]))),
  });
  const groupsIn = (rows, columns) =>
    groupsOf(
      rows,
      columns.map(({ at }) => filledDown(rows, at)),
    );

  if (others.some(({ key }) => isRadiusKey(plainKey(key)))) return corners.map((corner) => toFeature([[corner]]));
  const isNamed = owners.some(({ name }) => PLOT_KEY.test(name) || name === "name");
  return groupsIn(corners, owners).flatMap((plot) => {
    const outlines = isTrack ? [plot] : groupsIn(plot, rings).flatMap((ring) => toOutlines(ring, isNamed));
    return isNamed || rings.length > 0 ? [toFeature(outlines)] : outlines.map((outline) => toFeature([outline]));
  });
}
