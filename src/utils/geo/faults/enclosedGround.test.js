import fc from "fast-check";
import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { createMeasurement, reviseMeasurement } from "../../measurements/measurement.js";
import { MEASUREMENT_FORMAT } from "../../measurements/schema.js";
import { enclosedGround } from "./enclosedGround.js";
import { measureOutline, pointAt } from "../geodesic.js";
import { flatMapAround } from "../plane.js";
import { measureShape } from "../shape.js";

const ringAt = (origin, pairs) => pairs.map(([x, y]) => flatMapAround([origin]).toPoint({ x, y }));
const ring = (text) =>
  ringAt(
    SAMPLE_ORIGIN,
    text.split(" ").map((pair) => pair.split(",").map(Number)),
  );
const sizesOf = (points, ...holes) => measureShape({ kind: "area", points, holes });
const near = (areaM2, ...problems) => ({ areaM2: expect.closeTo(areaM2, 2), problems });

const SQUARE = ring("0,0 100,0 100,100 0,100");
const BOW_TIE = ring("0,0 100,100 100,0 0,100");

test("a bow tie has the ground of both halves, and ground gone round twice counts once", () => {
  expect(sizesOf(BOW_TIE)).toMatchObject(near(5000, "crossing"));
  expect(sizesOf(ring("0,0 100,0 100,100 0,100 10,10 90,10 90,90 -20,90"))).toMatchObject({ problems: ["crossing"] });
  expect(enclosedGround([[...SQUARE, ...SQUARE]])).toBeCloseTo(10_000, 2);
});

test("a cut-out takes only ground that is in the outline, and only once", () => {
  expect(sizesOf(SQUARE, ring("80,20 140,20 140,40 80,40"))).toMatchObject(near(9600, "holeOutside"));
  expect(sizesOf(SQUARE, ring("200,0 300,0 300,100"))).toMatchObject(near(10_000, "holeOutside"));
  const overlapping = [ring("10,10 50,10 50,50 10,50"), ring("30,70 70,70 70,30 30,30")];
  expect(sizesOf(SQUARE, ...overlapping)).toMatchObject(near(7200, "holesOverlap"));
});

test("any scribble agrees with a count of the squares that it winds round", () => {
  const windingAt = (pairs, x, y) =>
    pairs.reduce((sum, [ax, ay], index) => {
      const [bx, by] = pairs[(index + 1) % pairs.length];
      return ay > y !== by > y && ax + ((y - ay) * (bx - ax)) / (by - ay) > x ? sum + Math.sign(by - ay) : sum;
    }, 0);
  const origins = fc.constantFrom(SAMPLE_ORIGIN, { lat: -17, lng: 179.9995 }, { lat: 89.9995, lng: 30 });
  const scribbles = fc.array(fc.tuple(fc.nat(100), fc.nat(100)), { minLength: 4, maxLength: 40 });
  const holds = (origin, pairs) => {
    let count = 0;
    for (let x = 0.41; x < 100; x++) for (let y = 0.57; y < 100; y++) count += windingAt(pairs, x, y) !== 0;
    expect(Math.abs(sizesOf(ringAt(origin, pairs)).areaM2 - count)).toBeLessThan(60);
  };
  fc.assert(fc.property(origins, scribbles, holds), { seed: 10, numRuns: 40 });
});

test.each([
  [300, 7],
  [30_000, 5],
  [1_000_000, 3],
])("a sound outline %d m out has its geodesic area", (meters, digits) => {
  const points = [0, 70, 150, 200, 290].map((bearing) => pointAt(SAMPLE_ORIGIN, bearing, meters));
  expect(enclosedGround([points]) / measureOutline(points, true).areaM2).toBeCloseTo(1, digits);
});

test("a scribble of 20,000 long edges fills its disc", () => {
  const points = Array.from({ length: 20_000 }, (_, step) => pointAt(SAMPLE_ORIGIN, step * 137.508, 500));
  expect(sizesOf(points).areaM2 / (Math.PI * 500 ** 2)).toBeCloseTo(1, 1);
});

test("a record carries its warning until it is redrawn, and a released one is measured again", () => {
  const tie = createMeasurement({ id: "a", name: "Tie", kind: "area", points: BOW_TIE });
  expect(tie).toMatchObject(near(5000, "crossing"));
  expect(reviseMeasurement(tie, { points: SQUARE })).not.toHaveProperty("problems");
  const { problems: _problems, ...released } = { ...tie, areaM2: 0 };
  expect(MEASUREMENT_FORMAT.read(released, 1)).toEqual(tie);
});
