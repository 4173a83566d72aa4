import { createBoard } from "../labels/board.js";
import { WIDEST_TRUE_M } from "./sheets.js";
import { viewOf } from "./view.js";

const MARGIN = 3;
const RINGS = 6;

/** The sheet that shows where the other `sheets` lie, or undefined where they are too far apart for one. */
export function overviewOf(sheets, { frame, sizeOf, titleOf }) {
  const items = sheets.flatMap((sheet) => sheet.items);
  const view = viewOf(items, frame);
  if (view.spanM > 4 * WIDEST_TRUE_M) return undefined;
  const board = createBoard(view);
  const frames = sheets.map((sheet) => {
    const { left, top, width, height } = view.boxOf(sheet.items);
    return { left: left - MARGIN, top: top - MARGIN, width: width + 2 * MARGIN, height: height + 2 * MARGIN };
  });
  const marks = frames.flatMap(({ left, top, width, height }, index) => {
    const lines = [titleOf(index)];
    const size = sizeOf(lines);
    const middle = { x: left + width / 2, y: top + height / 2 };
    const inside = width > 2 * size.width && height > 2 * size.height && board.takeIfFree({ ...middle, ...size });
    const place = inside ? { ...inside, isBacked: true } : board.takeNear({ x: left + width, y: top }, size, RINGS);
    return place ? [{ ...place, lines, isNumber: true }] : [];
  });
  return { items, view, marks, frames };
}
