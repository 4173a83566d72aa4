// Boxes are { x, y, width, height }, with x and y at their centre.
import { doBoxesOverlap } from "../measure/overlay/labelLayout.js";

const CELL = 32;
const MARGIN = 1;

function cellsOf({ x, y, width, height }) {
  const cells = [];
  const [left, right] = [x - width / 2 - MARGIN, x + width / 2 + MARGIN].map((at) => Math.floor(at / CELL));
  const [top, bottom] = [y - height / 2 - MARGIN, y + height / 2 + MARGIN].map((at) => Math.floor(at / CELL));
  for (let column = left; column <= right; column++) {
    for (let row = top; row <= bottom; row++) cells.push(column * 4096 + row);
  }
  return cells;
}

/** The room for labels on a drawing of this size. Asking costs the same however many have been placed. */
export function createBoard({ width, height }) {
  const taken = new Map();
  const isWithin = (box) =>
    Math.abs(box.x - width / 2) <= (width - box.width) / 2 && Math.abs(box.y - height / 2) <= (height - box.height) / 2;
  const isFree = (box) =>
    isWithin(box) && !cellsOf(box).some((cell) => taken.get(cell)?.some((other) => doBoxesOverlap(box, other)));

  function take(box) {
    for (const cell of cellsOf(box)) {
      if (!taken.has(cell)) taken.set(cell, []);
      taken.get(cell).push(box);
    }
    return box;
  }

  /** Takes the nearest free place round `spot`, on one of so many `rings`, with a `leader` back to the spot. */
  function takeNear(spot, size, rings) {
    for (let ring = 1; ring <= rings; ring++) {
      const reach = size.height * (ring - 0.4);
      const steps = 4 + 4 * ring;
      for (let step = 0; step < steps; step++) {
        const turn = (2 * Math.PI * step) / steps;
        const x = spot.x + Math.cos(turn) * (reach + size.width / 2);
        const box = { ...size, x, y: spot.y - Math.sin(turn) * (reach + size.height / 2) };
        if (isFree(box)) return { ...take(box), leader: { x: spot.x, y: spot.y } };
      }
    }
    return undefined;
  }

  return { isFree, take, takeNear, takeIfFree: (box) => (isFree(box) ? take(box) : undefined) };
}
