import { boxAt, fieldOf, pointIn, referenceArea, roundedAreas } from "../../../test/sampleFields";
import { inset, outset, widen } from "./offset";

const SQUARE = boxAt(0, 0, 100, 100);
const CIRCLE = { kind: "circle", points: [pointIn(0, 0)], radiusM: 100 };
const rolesOf = (pieces) => pieces.map(({ role }) => role);

test("an inset gives what remains, and the strip", () => {
  const pieces = inset(SQUARE, 10);
  expect(rolesOf(pieces)).toEqual(["inner", "strip"]);
  expect(roundedAreas(pieces)).toEqual([6400, 3600]);
});

test("an inset keeps its distance from a cut-out too", () => {
  const pieces = inset(fieldOf([0, 0, 100, 0, 100, 100, 0, 100], [40, 40, 60, 40, 60, 60, 40, 60]), 5);
  expect(rolesOf(pieces)).toEqual(["inner", "strip", "strip"]);
  expect(referenceArea(pieces[0])).toBeCloseTo(8100 - 800 - 25 * Math.PI, 0);
});

test("an outset rounds the corners, and closes a small cut-out", () => {
  const [outer, ...strips] = outset(fieldOf([0, 0, 100, 0, 100, 100, 0, 100], [40, 40, 46, 40, 43, 45]), 10);
  expect(outer.holes).toEqual([]);
  expect(referenceArea(outer)).toBeCloseTo(14_000 + 100 * Math.PI, 0);
  expect(roundedAreas(strips).map(Math.round)).toEqual([4314, 15]);
});

test.each([
  [inset, 90],
  [outset, 110],
])("a circle stays a circle", (offset, radiusM) => {
  const [circle, strip] = offset(CIRCLE, 10);
  expect(circle).toMatchObject({ kind: "circle", radiusM });
  expect(referenceArea(strip)).toBeCloseTo(Math.PI * Math.abs(100 ** 2 - radiusM ** 2), 2);
});

test.each([
  [SQUARE, 50],
  [SQUARE, 70],
  [fieldOf([0, 0, 100, 0, 130, 80, 50, 130, -30, 80]), 75],
  [CIRCLE, 100],
])("an inset past the middle is refused", (shape, meters) => {
  expect(() => inset(shape, meters)).toThrow(expect.objectContaining({ reason: "nothingLeft" }));
});

test("a path's strip has square ends and a round bend", () => {
  const { points } = fieldOf([0, 0, 100, 0, 100, 50]);
  expect(roundedAreas(widen({ kind: "distance", points: points.slice(0, 2) }, 4))).toEqual([400]);
  expect(referenceArea(widen({ kind: "distance", points }, 4)[0])).toBeCloseTo(600 - 4 + Math.PI, 1);
});
