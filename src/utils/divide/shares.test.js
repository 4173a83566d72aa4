import {
  boxAt,
  expectArea,
  fieldOf,
  pointIn,
  referenceArea,
  roundedAreas,
  totalArea,
} from "../../../test/sampleFields";
import { metersBetween } from "../geo/geodesic";
import { bearingAlong, bearingOfLongestEdge, splitIntoShares } from "./shares";

const halves = (shape, bearing) => splitIntoShares(shape, { weights: [1, 1], bearing });

test.each([0, 1, 2, 3])("the first share lies along edge %d, whose corners it keeps exactly", (index) => {
  const field = boxAt(0, 0, 200, 100);
  const ends = [field.points[index], field.points[(index + 1) % 4]];
  for (const bearing of [bearingAlong(field, ...ends), bearingAlong(field, ends[1], ends[0])]) {
    const pieces = splitIntoShares(field, { weights: [3000, 17_000], bearing });
    expect(roundedAreas(pieces)).toEqual([3000, 17_000]);
    expect(pieces[0].points).toHaveLength(4);
    expect(pieces[0].points).toEqual(expect.arrayContaining(ends));
  }
});

test("cuts are parallel to the longest edge", () => {
  const field = boxAt(0, 0, 200, 100);
  const [{ points }] = halves(field, bearingOfLongestEdge(field));
  for (const corner of [pointIn(0, 50), pointIn(200, 50)]) {
    expect(Math.min(...points.map((point) => metersBetween(point, corner)))).toBeLessThan(1e-4);
  }
});

test.each([0, 1e-7, 0.0004, -0.0004])("a cut %d m from an inner edge leaves no spike", (offset) => {
  const ell = fieldOf([0, 0, 200, 0, 200, 50 + offset, 100, 50, 100, 150, 0, 150]);
  const pieces = halves(ell, 90);
  expect(pieces).toHaveLength(2);
  pieces.forEach((piece) => expectArea(referenceArea(piece), referenceArea(ell) / 2));
  expect(pieces.map(({ lengthM }) => Math.round(lengthM))).toEqual([400, 500]);
});

test("a share may be in several pieces", () => {
  const horseshoe = fieldOf([0, 0, 90, 0, 90, 150, 60, 150, 60, 30, 30, 30, 30, 150, 0, 150]);
  const pieces = halves(horseshoe, 270);
  expect(pieces.map(({ share }) => share)).toEqual([1, 2, 2]);
  expect(roundedAreas(pieces).map(Math.round)).toEqual([4950, 2475, 2475]);
});

test.each([0.8, 400, 100_000])("the shares of a circle of %d m add up to πr²", (radiusM) => {
  const pieces = splitIntoShares(
    { kind: "circle", points: [pointIn(0, 0)], radiusM },
    { weights: [1, 1, 1], bearing: 20 },
  );
  expect(pieces).toHaveLength(3);
  pieces.forEach((piece) => expectArea(referenceArea(piece), (Math.PI * radiusM ** 2) / 3));
});

test("a bow tie is split by the ground that it encloses", () => {
  expect(roundedAreas(halves(fieldOf([0, 0, 100, 100, 100, 0, 0, 100]), 0))).toEqual([2500, 2500]);
});

test("a country's shares are equal on the ellipsoid", () => {
  const points = [
    [-35, 115],
    [-38, 150],
    [-12, 143],
    [-20, 114],
  ].map(([lat, lng]) => ({ lat, lng }));
  const pieces = splitIntoShares({ kind: "area", points }, { weights: [1, 1, 1], bearing: 40 });
  pieces.forEach((piece) => expectArea(referenceArea(piece), referenceArea({ points }) / 3));
});

test("500 shares add up to the whole", () => {
  const pieces = splitIntoShares(boxAt(0, 0, 1000, 100), { weights: Array(500).fill(1), bearing: 0 });
  expect(new Set(roundedAreas(pieces))).toEqual(new Set([200]));
  expectArea(totalArea(pieces), 100_000);
});

test.each([
  ["noGround", [pointIn(0, 0), pointIn(0, 0), pointIn(9, 9)]],
  ["tooLarge", [0, 100, 200].map((lng) => ({ lat: 5, lng }))],
])("it refuses with %s", (reason, points) => {
  expect(() => halves({ kind: "area", points }, 0)).toThrow(expect.objectContaining({ reason }));
});
