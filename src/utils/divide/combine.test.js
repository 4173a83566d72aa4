import { boxAt, pointIn, referenceArea, roundedAreas } from "../../../test/sampleFields";
import { merge, subtract } from "./combine";

const SQUARE = boxAt(0, 0, 100, 100);
const refusal = (reason) => expect.objectContaining({ reason });

test("overlapping ground counts once", () => {
  expect(roundedAreas(merge([SQUARE, boxAt(50, 50, 100, 100)]))).toEqual([17_500]);
});

test.each([0, 0.005, 0.08])("neighbours %d m apart merge with no crack", (gap) => {
  const [merged] = merge([SQUARE, boxAt(100 + gap, 20, 50, 50)]);
  expect(merged.lengthM).toBeCloseTo(500, 0);
  expect(Math.abs(referenceArea(merged) - 12_500)).toBeLessThan(0.01 + 100 * gap);
});

test("ground that the neighbours surround becomes a cut-out", () => {
  const merged = merge([boxAt(0, 0, 30, 10), boxAt(0, 20, 30, 10), boxAt(0, 10, 10, 10), boxAt(20, 10, 10, 10)]);
  expect(roundedAreas(merged)).toEqual([800]);
  expect(merged[0].holes).toHaveLength(1);
});

test.each([
  ["lie apart", boxAt(101, 0, 50, 50)],
  ["meet at a corner", boxAt(100, 100, 50, 50)],
])("shapes that %s do not merge", (_, other) => {
  expect(() => merge([SQUARE, other])).toThrow(refusal("apart"));
});

test("subtracting a road leaves both sides, the larger first", () => {
  expect(roundedAreas(subtract(SQUARE, [boxAt(20, -9, 10, 120), boxAt(90, 90, 50, 50)]))).toEqual([6900, 2000]);
});

test("subtracting a circle takes πr²", () => {
  const pieces = subtract(SQUARE, [{ kind: "circle", points: [pointIn(50, 50)], radiusM: 10 }]);
  expect(roundedAreas(pieces)).toEqual([9685.84]);
});

test.each([
  ["nothingLeft", boxAt(0.001, -5, 200, 200)],
  ["noOverlap", boxAt(100, 0, 50, 50)],
])("subtracting refuses with %s", (reason, other) => {
  expect(() => subtract(SQUARE, [other])).toThrow(refusal(reason));
});
