import { createGestureReader } from "./gestureReader";

/** Plays steps of [action, x, time, pointer id], and returns the handlers. */
function play(steps, onTap = jest.fn()) {
  const handlers = { onTap, onDoubleTap: jest.fn(), onMove: jest.fn(), onRelease: jest.fn() };
  const reader = createGestureReader(handlers);
  for (const [action, x, time, id = 1] of steps) reader[action]({ id, x, y: 0, time });
  return handlers;
}

const tapAt = (x, time) => [
  ["down", x, time],
  ["up", x, time + 50],
];
const flickOf = ({ onRelease }) => onRelease.mock.calls[0][0].velocity.x;

test("a shaky tap is a tap, and a hold or a cancelled touch is nothing", () => {
  const shaky = play([
    ["down", 0, 0],
    ["move", 6, 20],
    ["up", 6, 60],
  ]);
  expect(shaky.onTap).toHaveBeenCalledTimes(1);
  expect(shaky.onMove).not.toHaveBeenCalled();
  expect(
    play([
      ["down", 0, 0],
      ["up", 0, 900],
    ]).onTap,
  ).not.toHaveBeenCalled();
  expect(
    play([
      ["down", 0, 0],
      ["cancel", 0, 20],
    ]).onTap,
  ).not.toHaveBeenCalled();
});

test("a double tap is two taps close in time and place, the first unused", () => {
  expect(play([...tapAt(0, 0), ...tapAt(9, 200)]).onDoubleTap).toHaveBeenCalledWith({ x: 9, y: 0 });
  expect(play([...tapAt(0, 0), ...tapAt(90, 200)]).onTap).toHaveBeenCalledTimes(2);
  expect(play([...tapAt(0, 0), ...tapAt(0, 900)]).onTap).toHaveBeenCalledTimes(2);
  expect(play([...tapAt(0, 0), ...tapAt(0, 200)], () => true).onDoubleTap).not.toHaveBeenCalled();
});

test("a drag starts where the finger landed, and ends with its last speed unless it rested", () => {
  const drag = [
    ["down", 0, 0],
    ["move", 20, 400],
    ["move", 60, 420],
  ];
  const flick = play([...drag, ["up", 60, 425]]);
  expect(flick.onMove.mock.calls[0][0]).toMatchObject({ from: { x: 0 }, to: { x: 20 }, scale: 1 });
  expect(flickOf(flick)).toBe(2);
  expect(flickOf(play([...drag, ["up", 60, 700]]))).toBe(0);
});

test("a pinch scales about its middle, and its last finger neither jumps nor flicks", () => {
  const pinch = play([
    ["down", 0, 0],
    ["down", 100, 5, 2],
    ["move", 200, 20, 2],
    ["up", 200, 30, 2],
    ["move", 15, 35],
    ["up", 15, 40],
  ]);
  expect(pinch.onMove.mock.calls.map(([move]) => move)).toMatchObject([
    { from: { x: 50 }, to: { x: 100 }, scale: 2 },
    { from: { x: 0 }, to: { x: 15 }, scale: 1 },
  ]);
  expect(flickOf(pinch)).toBe(0);
  expect(pinch.onTap).not.toHaveBeenCalled();
});
