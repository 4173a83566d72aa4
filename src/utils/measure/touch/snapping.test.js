import fc from "fast-check";
import { SAMPLE_ORIGIN, sampleMeasurement } from "../../../../test/sampleMeasurements";
import { metersBetween, pointAt } from "../../geo/geodesic";
import { createViewport } from "../../geo/viewport";
import { createSnapper } from "./snapping";

const field = sampleMeasurement();
const [southWest, southEast] = field.points;
const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 17, width: 390, height: 844 });
const [start, end] = [southWest, southEast].map(viewport.project);
const belowEdge = (share, gap) => ({ x: start.x + share * (end.x - start.x), y: start.y + gap });

test("a spot beside an edge lands on it, so that two fields share their border", () => {
  const holds = (share, gap) => {
    const point = createSnapper([field], viewport)(belowEdge(share, gap));
    expect(metersBetween(southWest, point)).toBeCloseTo(100 * share, 1);
    expect(metersBetween(southWest, point) + metersBetween(point, southEast)).toBeCloseTo(100, 6);
  };
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(fc.property(between(0.15, 0.85), between(-6.5, 6.5), holds), { seed: 6 });
});

test("a corner wins over a nearer edge", () => {
  expect(createSnapper([field], viewport)({ x: start.x + 10, y: start.y })).toEqual(southWest);
});

test("a snap lets go a little later than it takes hold", () => {
  const snap = createSnapper([field], viewport);
  expect([9, 6, 9, 11, 9].map((gap) => snap(belowEdge(0.5, gap)) !== null)).toEqual([false, true, true, false, false]);
});

test("a path has no closing edge to snap to", () => {
  const onClosingEdge = { x: start.x, y: start.y - 50 };
  expect(createSnapper([field], viewport)(onClosingEdge)).not.toBeNull();
  expect(createSnapper([{ ...field, kind: "distance" }], viewport)(onClosingEdge)).toBeNull();
});

test("a saved circle pulls to its true rim and to its centre", () => {
  const circle = { kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 100 };
  const snapAt = (bearing, meters) =>
    createSnapper([circle], viewport)(viewport.project(pointAt(SAMPLE_ORIGIN, bearing, meters)));
  for (const bearing of [0, 47, 90, 200])
    expect(metersBetween(SAMPLE_ORIGIN, snapAt(bearing, 104))).toBeCloseTo(100, 6);
  expect(snapAt(10, 5)).toEqual(SAMPLE_ORIGIN);
  expect(snapAt(90, 50)).toBeNull();
});
