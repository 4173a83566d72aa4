import { doBoxesOverlap } from "./labelLayout.js";

const NUMBER_RADIUS = 9.5;
const DIGIT_WIDTH = 7;
const MOST_NUMBERS = 40;

/** The numbers of the corners among `handles`, as labels. Those that do not fit wait for a closer zoom. */
export function cornerNumbers(handles, scale = 1) {
  const corners = handles.filter(({ type }) => type === "corner");
  const numbers = [];
  for (const { ring, index, x, y } of corners.length > MOST_NUMBERS ? [] : corners) {
    const text = String(index + 1);
    const width = (2 * NUMBER_RADIUS + DIGIT_WIDTH * Math.max(0, text.length - 2)) * scale;
    const number = { key: `${ring}:${index}`, text, x, y, width, height: 2 * NUMBER_RADIUS * scale };
    if (!numbers.some((other) => doBoxesOverlap(number, other))) numbers.push(number);
  }
  return numbers;
}
