import { INK } from "./page.js";

const TITLE = { size: 11, isBold: true };
const HEAD = { size: 7.5, isBold: true, color: INK.subtle };
const SIZE = 8.5;
const LEADING = 12;
const PAD = { x: 7, y: 2.5 };
const SWATCH = 8;
const MOST_DETAILS_KEPT_TOGETHER = 10;
// The column of names keeps at least this share of the page, however long the figures are.
const LEAST_WIDE_SHARE = 0.3;

const styleOf = ({ isBold }) => ({ size: SIZE, isBold });

/** Each column is as wide as its longest cell, and the one that `isWide` takes the rest. */
function widthsOf(document, { columns, rows }, indent) {
  const longest = (index) =>
    rows.reduce(
      (most, row) => Math.max(most, document.measure(row.cells[index] ?? "", styleOf(row))),
      Math.min(70, document.measure(columns[index].title ?? "", HEAD)),
    );
  const widths = columns.map(({ isWide }, index) => (isWide ? 0 : longest(index) + 2 * PAD.x));
  const total = widths.reduce((sum, width) => sum + width, 0);
  const room = document.width - indent;
  const squeeze = Math.min(1, (room * (1 - LEAST_WIDE_SHARE)) / total);
  return widths.map((width) => (width > 0 ? width * squeeze : room - total * squeeze));
}

/**
 * Draws `{ title, columns: [{ title, isWide, isText }], rows: [{ cells, color, isBold, details }] }` over as many pages
 * as it takes, with its head on each. A row's `details` are lines under its wide cell.
 */
export async function drawTable(document, table, pacer) {
  const { title, columns, rows } = table;
  const indent = rows.some(({ color }) => color) ? SWATCH + PAD.x : 0;
  const widths = widthsOf(document, table, indent);
  const lefts = widths.map((_, index) => widths.slice(0, index).reduce((a, b) => a + b, document.left + indent));
  const detailsLeft = lefts[columns.findIndex(({ isWide }) => isWide)] + PAD.x;
  const right = document.left + document.width;
  const wrapCells = (cells, style) => cells.map((cell, at) => document.wrap(cell ?? "", widths[at] - 2 * PAD.x, style));
  const heightOf = (cells) => Math.max(...cells.map((lines) => lines.length)) * LEADING + 2 * PAD.y;
  const lineAt = (number) => document.y + PAD.y + (number + 0.5) * LEADING;

  function drawCells(cells, style, isBanded) {
    const height = heightOf(cells);
    const band = { left: document.left, top: document.y, width: document.width, height };
    if (isBanded) document.page.box(band, { fill: INK.band });
    cells.forEach((lines, at) => {
      const align = columns[at].isWide || columns[at].isText ? 0 : 1;
      const x = lefts[at] + (align ? widths[at] - PAD.x : PAD.x);
      lines.forEach((line, number) => line && document.page.text(line, { x, y: lineAt(number) }, { ...style, align }));
    });
    document.y += height;
  }

  const titles = columns.map((column) => column.title);
  const drawHead = () => titles.some(Boolean) && drawCells(wrapCells(titles, HEAD), HEAD, true);

  function drawRow(row) {
    const cells = wrapCells(row.cells, styleOf(row));
    const details = (row.details ?? []).flatMap((line) =>
      document.wrap(line, right - detailsLeft, { size: HEAD.size }),
    );
    // A heading stays with the row under it.
    const linesAfter = row.isBold ? 2 : Math.min(details.length, MOST_DETAILS_KEPT_TOGETHER);
    if (document.makeRoom(heightOf(cells) + linesAfter * LEADING)) drawHead();
    const swatch = { left: document.left + PAD.x, top: lineAt(0) - SWATCH / 2, width: SWATCH, height: SWATCH };
    if (row.color) document.page.box(swatch, { fill: row.color, tint: 0.5, stroke: row.color, weight: 1 });
    drawCells(cells, styleOf(row), row.isBold);
    for (const line of details) {
      if (document.makeRoom(LEADING)) drawHead();
      document.page.text(line, { x: detailsLeft, y: document.y + 3 }, { size: HEAD.size, color: INK.subtle });
      document.y += LEADING - 1;
    }
    const { y } = document;
    document.page.line({ x: document.left, y }, { x: right, y }, { stroke: INK.rule, weight: 0.3 });
  }

  document.y += 12;
  document.makeRoom(6 * LEADING);
  if (title) document.paragraph(title, TITLE);
  document.y += 3;
  drawHead();
  for (const row of rows) {
    drawRow(row);
    if (pacer.isDue()) await pacer.pause();
  }
}
