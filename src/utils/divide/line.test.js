import { boxAt, fieldOf, roundedAreas } from "../../../test/sampleFields";
import { splitByLine } from "./line";

const SQUARE = boxAt(0, 0, 100, 100);
const ELL = fieldOf([0, 0, 200, 0, 200, 50, 100, 50, 100, 150, 0, 150]);
const WITH_POND = fieldOf([0, 0, 100, 0, 100, 100, 0, 100], [20, 40, 40, 40, 40, 60, 20, 60]);
const split = (field, line) => splitByLine(field, fieldOf(line).points);

test.each([
  ["a straight line", SQUARE, [30, -9, 30, 109], [3000, 7000]],
  ["a bent line", SQUARE, [-9, 60, 40, 60, 40, 109], [1600, 8400]],
  ["a line that stops short", SQUARE, [30, 20, 30, 70], [3000, 7000]],
  ["a line from edge to edge", SQUARE, [30, 0.004, 30, 100.004], [3000, 7000]],
  ["a diagonal", SQUARE, [0.003, 0, 100, 100], [5000, 5000]],
  ["a line through a cut-out", WITH_POND, [30, 45, 30, 55], [2800, 6800]],
  ["a line beside a cut-out", WITH_POND, [50, -9, 50, 109], [4600, 5000]],
  ["a line along an edge", ELL, [250, 50, -9, 50], [10_000, 10_000]],
  ["a line along a cut-out's edge", WITH_POND, [40, -9, 40, 109], [3600, 6000]],
  ["a closed line", SQUARE, [60, 10, 70, 10, 70, 20, 60, 20, 60, 10], [9900, 100]],
])("%s", (_, field, line, areas) => {
  expect(roundedAreas(split(field, line))).toEqual(areas);
});

test.each([
  ["misses the shape", [120, 0, 120, 100]],
  ["runs along its edge", [100.003, -9, 100, 109]],
  ["has no length", [50, 50, 50, 50]],
])("a line that %s is refused", (_, line) => {
  expect(() => split(SQUARE, line)).toThrow(expect.objectContaining({ reason: "noCut" }));
});
