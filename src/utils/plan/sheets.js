// Shares a plan's items among as many sheets as it takes to name or number each.
import { footprintOf } from "../geo/footprint.js";
import { planeAround } from "../geo/plane.js";
import { createBoard } from "../labels/board.js";
import { placeNames } from "../labels/nameMarks.js";
import { boxAround, viewOf } from "./view.js";

/** Over more ground than this, a flat sheet is more than 0.2% out of scale at its edges. */
export const WIDEST_TRUE_M = 500_000;
const MOST_ON_A_SHEET = 250;
const NUMBER_RINGS = 3;
// A shape smaller than this, in points, has no form to see. Closer sheets are made for such, but no more than 2 ** 3.
const SPECK = 8;
const MOST_HALVINGS_FOR_SPECKS = 3;

/** Parts items across their longer side: at a gap that dwarfs the rest, or else at the widest one near the middle. */
function halve(items) {
  const pins = items.map(({ shape, point }) => point ?? footprintOf(shape).pin);
  const spots = pins.map(planeAround(pins));
  const { width, height } = boxAround(spots);
  const placed = items
    .map((item, index) => ({ item, at: width > height ? spots[index].x : -spots[index].y }))
    .sort((a, b) => a.at - b.at);
  const gapAt = (index) => placed[index].at - placed[index - 1].at;
  let cut = Math.floor(items.length / 2);
  for (let index = 1; index < items.length; index++) {
    const isAllowed = Math.abs(index / items.length - 0.5) <= 0.15 || gapAt(index) > Math.max(width, height) / 3;
    if (isAllowed && gapAt(index) > gapAt(cut)) cut = index;
  }
  return [placed.slice(0, cut), placed.slice(cut)].map((half) => half.map(({ item }) => item));
}

function isMostlySpecks(items, view) {
  const boxes = items.filter(({ shape }) => shape).map((item) => view.boxOf([item]));
  return boxes.filter(({ width, height }) => Math.max(width, height) < SPECK).length > boxes.length / 2;
}

/** Resolves to sheets of { items, view, marks }, each within `frame`. */
export async function sheetsFor(items, { frame, sizeOf, pacer }, depth = 0) {
  if (pacer.isDue()) await pacer.pause();
  if (items.length <= MOST_ON_A_SHEET) {
    const view = viewOf(items, frame);
    const isClose = view.spanM <= WIDEST_TRUE_M && (depth >= MOST_HALVINGS_FOR_SPECKS || !isMostlySpecks(items, view));
    if (isClose || items.length === 1) {
      const marks = placeNames(items, createBoard(view), { project: view.project, sizeOf, rings: NUMBER_RINGS });
      if (marks.length === items.length || items.length === 1) return [{ items, view, marks }];
    }
  }
  const sheets = [];
  for (const half of halve(items)) sheets.push(await sheetsFor(half, { frame, sizeOf, pacer }, depth + 1));
  return sheets.flat();
}
