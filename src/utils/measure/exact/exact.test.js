import { boxAt, dice, expectArea, fieldOf, randomField, referenceArea } from "../../../../test/sampleFields";
import { bearingBetween, metersBetween, pointAt } from "../../geo/geodesic";
import { wrapLng } from "../../geo/viewport";
import { drawingAfter, drawingOf } from "../drawing";
import { carry, duplicate, pivotOf } from "./carry";
import { withEdgeLength } from "./edgeLength";
import { rectangleAround, rectangleBetween, rectangleFrom } from "./rectangle";

const SEEDS = Array.from({ length: 60 }, (_, seed) => dice(seed));
const anywhere = (roll) => ({ lat: 170 * roll() - 85, lng: roll() < 0.2 ? 180 : 360 * roll() - 180 });
const sidesOf = (points) => points.map((point, index) => metersBetween(point, points[(index + 1) % points.length]));
const near = (digits) => (value) => expect.closeTo(value, digits);
const anglesOf = (points) =>
  points.map((point, index) =>
    Math.abs(wrapLng(bearingBetween(point, points.at(index - 1)) - bearingBetween(point, points[(index + 1) % 4]))),
  );

test("a shape keeps its area and sides wherever it is carried and however it is turned", () => {
  for (const roll of SEEDS) {
    const field = drawingOf(randomField(roll, { center: anywhere(roll) }));
    const [to, turn] = [anywhere(roll), 360 * roll()];
    const moved = carry(field, field.points[0], to, turn);
    expectArea(referenceArea(moved), referenceArea(field));
    expect(sidesOf(moved.points)).toEqual(sidesOf(field.points).map(near(3)));
    expect(moved.points[0]).toEqual(to);
    const [before, after] = [field, moved].map(({ points }) => bearingBetween(points[0], points[1]));
    expect(wrapLng(after - before - turn)).toBeCloseTo(0, 5);
  }
});

test("a part circle turns about its centre", () => {
  const part = drawingOf({ kind: "circle", points: [{ lat: 40, lng: 9 }], radiusM: 50, bearings: [300, 20] });
  expect(carry(part, pivotOf(part), pivotOf(part), 90)).toEqual({ ...part, bearings: [30, 110] });
});

test("a copy is a new shape of the same size, and an unsaved original comes back after it", () => {
  const field = drawingOf({ ...boxAt(0, 0, 100, 50), id: "edited" });
  const copy = duplicate(field, false);
  expect(copy.measurementId).toBeNull();
  expectArea(referenceArea(copy), 5000);
  expect(drawingAfter(copy)).toMatchObject(field);
  expect(drawingAfter(drawingAfter(copy)).points).toEqual([]);
  expect(drawingAfter(duplicate(field, true)).points).toEqual([]);
});

test("a rectangle has its typed sides, or its two corners, and right angles at any latitude", () => {
  for (const roll of SEEDS) {
    const [place, width, length] = [anywhere(roll), 1 + 3000 * roll(), 1 + 3000 * roll()];
    const opposite = pointAt(place, 90 * Math.floor(4 * roll()) + 10 + 70 * roll(), width);
    const typed = [rectangleAround, rectangleFrom].map((make) => make(place, width, length));
    const tapped = rectangleBetween(place, opposite);
    for (const points of typed) expect(sidesOf(points)).toEqual([width, length, width, length].map(near(3)));
    for (const points of [...typed, tapped]) expect(anglesOf(points)).toEqual([90, 90, 90, 90].map(near(4)));
    expect([typed[1][0], tapped[0], tapped[2]]).toEqual([place, place, opposite]);
  }
});

test("a typed length moves one end of its edge, and never the first corner for the closing edge", () => {
  for (const roll of SEEDS) {
    const field = drawingOf(randomField(roll));
    const count = field.points.length;
    const [index, meters] = [roll() < 0.3 ? count - 1 : Math.floor(roll() * count), 1 + 500 * roll()];
    const { points } = withEdgeLength(field, { ring: 0, index }, meters);
    expect(sidesOf(points)[index]).toBeCloseTo(meters, 6);
    expect(points.flatMap((point, own) => (point === field.points[own] ? [] : own))).toEqual([
      Math.min(index + 1, count - 1),
    ]);
  }
});

test("a rectangle stays one, whichever side is typed, also as a cut-out", () => {
  const field = drawingOf(fieldOf([-99, -99, 299, -99, 0, 299], [0, 0, 40, 0, 40, 30, 0, 30]));
  for (const index of [0, 1, 2, 3]) {
    const [hole] = withEdgeLength(field, { ring: 1, index }, 55).holes;
    expect(sidesOf(hole)).toEqual((index % 2 ? [40, 55, 40, 55] : [55, 30, 55, 30]).map(near(5)));
  }
});
