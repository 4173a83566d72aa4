// What the other columns of a table of corners mean. A column is { key, at, name }, `name` being plain.
import { foldText } from "../../../text/foldText.js";
import { FileRefusal } from "../../refusal.js";
import { PLOT_KEY } from "../labels/naming.js";
import { arePlotsApart } from "./outlines.js";

const NAME_KEY = /^(name|nom|nombre|nome|naam|nazwa|название|назва)$/;
const OWNER_KEY = /^(f?id$|objectid|origfid|farm|site|area$|group|feature|track)/;
const CORNER_KEY =
  /corner|vertex(?!part)|vertice|^(point|pt|pnt|punkt|punt|ponto|ecke|sommet|borne|beacon|station|seq|order|точка|点|n[or]?$|num|id$)/;
const RING_KEY = /^(ring|part|hole|vertexpart(ring)?$|l[12]$)/;
// A surveyor's field code says what marks a corner.
const NO_PLOT_KEY = /^field(code|note)|corner|vert|point/;

const spelling = (text) =>
  foldText(text)
    .replace(/\s+/g, " ")
    .replace(/[.,:;]$/, "");

/** `corners` by their cells in `columns`. A plot's name may stand only in its first row, or in a merged cell. */
export function groupCorners(corners, columns) {
  const groups = new Map();
  const lasts = columns.map(() => "");
  let group;
  for (const corner of corners) {
    const { cells } = corner;
    if (!group || columns.some(({ at }, index) => cells[at] && cells[at] !== lasts[index])) {
      columns.forEach(({ at }, index) => (lasts[index] = cells[at] || lasts[index]));
      const key = lasts.map(spelling).join("\n");
      if (!groups.has(key)) groups.set(key, []);
      group = groups.get(key);
    }
    group.push(corner);
  }
  return [...groups.values()];
}

function isAlike(a, b) {
  const [short, long] = [spelling(a), spelling(b)].sort((one, other) => one.length - other.length);
  const sameFrom = (way) => [...short].findIndex((_, at) => short.at(way(at)) !== long.at(way(at)));
  return long.includes(short) || sameFrom((at) => at) + sameFrom((at) => -1 - at) >= Math.max(1, short.length - 2);
}

/** A lone row is a landmark, or else a corner whose plot is misspelt, which would leave that plot too small. */
export function refuseStrayCorner(corners, plots, { at }) {
  const lone = new Set(plots.filter((plot) => plot.length === 1).flat());
  corners.forEach((corner, index) => {
    if (!lone.has(corner)) return;
    const around = [corners[index - 1], corners[index + 1]].filter((other) => other && !lone.has(other));
    const [before, after] = around.map(({ cells }) => cells[at]);
    const isStray =
      (before && before === after) || [before, after].some((name) => name && isAlike(name, corner.cells[at] ?? ""));
    if (isStray) throw new FileRefusal("plotsUnclear", { row: corner.number });
  });
}

/** `{ plots, owners, rings, labels }`: the columns that name a plot, group plots, part rings, and number the corners. */
export function sortColumns(corners, columns) {
  const named = (pattern) => columns.filter(({ name }) => pattern.test(name));
  const groupsOf = (column) => groupCorners(corners, [column]);
  const repeats = (column) => corners.length >= 2 * groupsOf(column).length;
  const holdsOutlines = (column) => groupsOf(column).every((group) => group.length >= 3);
  const runsOn = (column) =>
    corners.some(({ cells }, index) => cells[column.at] === corners[index + 1]?.cells[column.at]);

  const plots = [
    ...named(PLOT_KEY).filter((column) => !NO_PLOT_KEY.test(column.name) && repeats(column)),
    ...named(NAME_KEY).filter((column) => runsOn(column) && holdsOutlines(column)),
  ];
  const owners = named(OWNER_KEY).filter((column) => runsOn(column) && holdsOutlines(column));
  const rings = named(RING_KEY).filter(holdsOutlines);
  const isParted = [...plots, ...owners, ...rings].some((column) => groupsOf(column).length > 1);
  // Under any other name, a column parts plots where its values lie apart on the ground.
  const other = !isParted && columns.find((column) => runsOn(column) && arePlotsApart(groupsOf(column)));
  const labels = named(CORNER_KEY).find((column) => !runsOn(column) || !holdsOutlines(column));
  return { plots, owners: other ? [...owners, other] : owners, rings, labels };
}
