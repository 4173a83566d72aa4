import { gapBetween } from "../geo/plane.js";
import { roundLength } from "../geo/scaleLength.js";
import { kindOf } from "../geo/shape.js";
import { outlinesOf } from "../labels/room.js";
import { INK } from "./pdf/page.js";
import { WIDEST_TRUE_M } from "./sheets.js";

export const MARK = { size: 7, leading: 9, padding: 2 };
/** The height of what stands under a drawing. */
export const KEY_HEIGHT = 36;
const FINEST_STEP = 0.05;
const WIDEST_BAR = 150;
const BAR_PARTS = 4;
const SMALL = { size: 7.5, color: INK.subtle };

const diamond = ({ x, y }, radius) =>
  [0, 1, 0, -1].map((side, index) => ({ x: x + side * radius, y: y + (Math.abs(index - 2) - 1) * radius }));

/** Leaves out the corners that no printer could tell from the one before. */
function thinned(spots) {
  let last;
  return spots.filter((spot) => (!last || gapBetween(last, spot) >= FINEST_STEP) && (last = spot));
}

function drawItems(page, { items, guides = [] }, place) {
  const shapes = items
    .filter(({ shape }) => shape)
    .map(({ shape, color }) => ({
      color,
      isClosed: kindOf(shape).hasArea,
      lines: outlinesOf(shape).map((line) => thinned(line.map(place))),
    }));
  const weight = items.length > 100 ? 0.5 : 1;
  // All fills lie under all lines, so that no shape hides another.
  for (const { lines, color, isClosed } of shapes) if (isClosed) page.path(lines, { fill: color, tint: 0.25 });
  for (const { lines, color, isClosed } of shapes) page.path(lines, { stroke: color, weight, isClosed });
  for (const guide of guides) page.line(...guide.map(place), { stroke: INK.subtle });
  for (const { point } of items) if (point) page.path([diamond(place(point), 3)], { fill: INK.text });
}

function drawMarks(page, marks, shift) {
  for (const mark of marks.filter(({ leader }) => leader)) {
    page.line(shift(mark.leader), shift(mark), { stroke: INK.subtle, weight: 0.3 });
    page.path([diamond(shift(mark.leader), 1.2)], { fill: INK.text });
  }
  for (const { lines, width, height, leader, angle, isNumber, isBacked, ...spot } of marks) {
    const { x, y } = shift(spot);
    if (leader || isBacked) page.box({ left: x - width / 2, top: y - height / 2, width, height }, { fill: INK.paper });
    lines.forEach((line, index) => {
      const style = { size: MARK.size, isBold: isNumber || (index === 0 && lines.length > 1), align: 0.5, angle };
      page.text(line, { x, y: y + (index - (lines.length - 1) / 2) * MARK.leading }, style);
    });
  }
}

function drawKey({ page, left, width, y: top }, view, words) {
  const { meters, unit } = roundLength(WIDEST_BAR / view.pointsPerMeter, words.lengthUnit);
  const length = meters * view.pointsPerMeter;
  const y = top + KEY_HEIGHT / 2;
  for (let part = 0; part < BAR_PARTS; part++) {
    const box = { left: left + (part * length) / BAR_PARTS, top: y + 2, width: length / BAR_PARTS, height: 4 };
    page.box(box, { fill: part % 2 ? INK.paper : INK.text, stroke: INK.text });
  }
  page.text(words.format.number(0), { x: left, y: y - 5 }, SMALL);
  page.text(words.format.inUnit(meters, unit, 0), { x: left + length, y: y - 5 }, { ...SMALL, align: 1 });

  const x = left + WIDEST_BAR + 24;
  page.text(`1:${words.format.number(view.scale)}`, { x, y: y - 4 }, { size: 10, isBold: true });
  page.text(view.spanM > WIDEST_TRUE_M ? words.trueAtMiddle : words.printHint, { x, y: y + 7 }, SMALL);

  const tip = { x: left + width - 7, y: y - 11 };
  const wing = (side) => [tip, { x: tip.x + side * 6, y: y + 11 }, { x: tip.x, y: y + 6 }];
  page.path([wing(-1)], { fill: INK.text, stroke: INK.text });
  page.path([wing(1)], { fill: INK.paper, stroke: INK.text });
  page.text(words.north, { x: tip.x - 9, y: y - 4 }, { size: 10, isBold: true, align: 1 });
}

/** Draws a sheet of { items, view, marks, guides?, frames? } where the document stands, with its scale and north. */
export function drawSheet(document, sheet, words) {
  const { page, left, y: top } = document;
  const { view, marks, frames = [] } = sheet;
  const shift = ({ x, y }) => ({ x: left + x, y: top + y });
  page.box({ left, top, width: view.width, height: view.height }, { stroke: INK.rule });
  drawItems(page, sheet, (point) => shift(view.project(point)));
  for (const box of frames) page.box({ ...box, left: left + box.left, top: top + box.top }, { stroke: INK.subtle });
  drawMarks(page, marks, shift);
  document.y += view.height;
  drawKey(document, view, words);
  document.y += KEY_HEIGHT;
}
