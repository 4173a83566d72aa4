import { createTouchReader } from "./touchReader.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const down =
  (x, count = 1) =>
  (reader) =>
    reader.down({ x, y: 0 }, count);
const move = (x, isMouse) => (reader) => reader.move({ x, y: 0, isMouse });
const rest = () => jest.advanceTimersByTime(600);
const up = (reader) => reader.up();
const cancel = (reader) => reader.cancel();

test.each([
  ["a tap, though the finger slips", [down(0), move(5), up, rest], "tap, done"],
  [
    "a drag, which stays one when it comes back or rests",
    [down(0), move(9), rest, move(1), up],
    "drag 9, drag 1, done",
  ],
  ["a mouse's shorter drag", [down(0), move(4, true), up], "drag 4, done"],
  ["a hold, after which the least move counts", [down(0), rest, move(2), up], "hold, drag 2, done"],
  ["a second finger", [down(0), move(9), down(50, 2), move(60), up], "drag 9, off"],
  ["a touch that the system takes", [down(0), cancel, rest, up], "off"],
  ["a touch whose lift was lost", [down(0), down(30), up], "off, tap, done"],
])("%s", (_name, steps, expected) => {
  const heard = [];
  const reader = createTouchReader();
  reader.listen(() => ({
    onTap: () => heard.push("tap"),
    onHold: () => heard.push("hold"),
    onDrag: ({ x }) => heard.push(`drag ${x}`),
    onEnd: (isCompleted) => heard.push(isCompleted ? "done" : "off"),
  }));
  for (const step of steps) step(reader);
  expect(heard.join(", ")).toBe(expected);
});
