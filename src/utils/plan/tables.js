// What a plan's tables say. See pdf/table.js for their form.
import { kindOf, ringsOf } from "../geo/shape.js";
import { bearingText, countEdges, listEdges } from "../measurements/edges.js";
import { listSizes, listTotals, sizeTitleKey } from "../measurements/sizes.js";
import { legendOf } from "./legend.js";

const MOST_CORNERS = 2000;

const sizeText = ({ value, isArea }, words) => (isArea ? words.area(value) : words.length(value));
const areaText = (shapes, words) => listTotals(shapes).find(({ isArea }) => isArea) && words.area(totalArea(shapes));
const totalArea = (shapes) => shapes.reduce((sum, { areaM2 }) => sum + (areaM2 ?? 0), 0);

/** The sizes of one shape, or the totals of several, and then their quantities. */
function summaryTable(shapes, words) {
  const { t } = words;
  const isLone = shapes.length === 1;
  const sizes = isLone ? listSizes(shapes[0]) : listTotals(shapes);
  const rows = [
    ...sizes.map((size) => ({ cells: [t(sizeTitleKey(size.name)), sizeText(size, words)] })),
    ...(isLone && !kindOf(shapes[0]).hasCorners
      ? [{ cells: [t("saved.details.center"), words.place(shapes[0].points[0])] }]
      : []),
    ...words.quantitiesOf(shapes).map(({ name, amount, working }) => ({ cells: [name, amount], details: working })),
  ];
  return { title: isLone ? undefined : t("files.share.total"), columns: [{ isWide: true }, {}], rows };
}

function legendTable(items, words) {
  const { t, format } = words;
  const rows = legendOf(items).map(({ name, color, shapes }) => ({
    color,
    cells: [name ?? "—", format.number(shapes.length), areaText(shapes, words)],
    details: words.quantitiesOf(shapes).map(({ name: rate, amount }) => `${rate}: ${amount}`),
  }));
  const columns = [{ isWide: true }, { title: t("plan.shapes") }, { title: t("units.kind.area") }];
  return { title: t("plan.legend"), columns, rows };
}

function shapesTable(items, words) {
  const { t } = words;
  const rows = items.map((item) => {
    const { shape, number, color } = item;
    const quantities = words.quantitiesOf([shape]).map(({ name, amount }) => `${name}: ${amount}`);
    const sizes = [shape.areaM2 === null ? "" : words.area(shape.areaM2), words.length(shape.lengthM)];
    const details = [quantities.join(" · "), ...words.remarksOf(shape)].filter(Boolean);
    return { item, color, cells: [number, shape.name, shape.group, ...sizes], details };
  });
  const hasGroups = new Set(items.map(({ shape }) => shape.group)).size > 1;
  const columns = [
    { title: t("plan.number") },
    { title: t("plan.name"), isWide: true },
    { title: t("saved.group.title"), isText: true },
    { title: t("units.kind.area") },
    { title: t("plan.length") },
  ];
  const kept = (list) => list.filter((_, index) => hasGroups || index !== 2);
  const shown = rows.map((row) => ({ ...row, cells: kept(row.cells) }));
  return { title: t("plan.shapes"), columns: kept(columns), rows: shown };
}

function cornersTable(shape, words) {
  const { t, format } = words;
  const rings = ringsOf(shape);
  const edges = listEdges(shape, 0, MOST_CORNERS);
  const rows = edges.flatMap(({ ring, from, to, lengthM, bearing }, index) => {
    const [number, next] = [index + 1, index + 1 + to - from];
    const place = words.place(rings[ring][from - 1]);
    const row = {
      cells: [`${number}`, place, `${number} – ${next}`, words.length(lengthM), bearingText(bearing, format)],
    };
    const heading = { isBold: true, cells: ["", t("saved.details.hole", { number: format.number(ring) })] };
    return ring > 0 && from === 1 ? [heading, row] : [row];
  });
  if (edges.length < countEdges(shape)) rows.push({ cells: ["…", t("plan.moreCorners")] });
  else if (!kindOf(shape).hasArea) rows.push({ cells: [`${edges.length + 1}`, words.place(shape.points.at(-1))] });
  const titles = ["number", "coordinates", "edge", "length", "bearing"].map((key) => t(`plan.${key}`));
  return { title: t("plan.corners"), columns: titles.map((title, at) => ({ title, isWide: at === 1 })), rows };
}

function pointsTable(items, { t, place }) {
  const rows = items.map((item) => ({ item, cells: [item.number, item.point.name, place(item.point)] }));
  const columns = [{ title: t("plan.number") }, { title: t("plan.name"), isWide: true }];
  return { title: t("plan.points"), columns: [...columns, { title: t("plan.coordinates") }], rows };
}

/** The tables of a plan: the `summary`, and the `lists`. A row about one of the `items` has it as its `item`. */
export function tablesOf(items, words) {
  const shapeItems = items.filter(({ shape }) => shape);
  const shapes = shapeItems.map(({ shape }) => shape);
  const points = items.filter(({ point }) => point);
  const lists =
    shapes.length === 1
      ? [kindOf(shapes[0]).hasCorners && cornersTable(shapes[0], words)]
      : [legendTable(shapeItems, words), shapesTable(shapeItems, words)];
  return {
    summary: summaryTable(shapes, words),
    lists: [...lists, pointsTable(points, words)].filter((table) => table && table.rows.length > 0),
  };
}
