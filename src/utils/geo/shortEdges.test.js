import fc from "fast-check";
import geographiclib from "geographiclib-geodesic";
import { metersBetween } from "./geodesic";
import { measureShortEdges } from "./shortEdges";
import { wrapLng } from "./viewport";

function reference(points, isClosed) {
  const outline = geographiclib.Geodesic.WGS84.Polygon(!isClosed);
  points.forEach(({ lat, lng }) => outline.AddPoint(lat, lng));
  const { area = 0, perimeter } = outline.Compute(false, true);
  return { areaM2: Math.abs(area), lengthM: perimeter };
}

const share = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1e6);
const outlines = (spans) =>
  fc
    .tuple(share, share, fc.constantFrom(...spans), fc.array(fc.tuple(share, share), { minLength: 3, maxLength: 30 }))
    .map(([lat, lng, span, offsets]) =>
      offsets.map(([north, east]) => ({ lat: lat * 89.9 + north * span, lng: wrapLng(lng * 180 + east * span) })),
    );

test("a ring of short edges agrees with GeographicLib anywhere on Earth", () => {
  const property = fc.property(outlines([1e-5, 1e-3, 0.0099]), (points) => {
    const { areaM2, lengthM } = measureShortEdges(points, true, metersBetween);
    const exact = reference(points, true);
    // GeographicLib itself is good to 15 nm an edge.
    expect(Math.abs(lengthM - exact.lengthM)).toBeLessThan(1e-9 * exact.lengthM + 1e-7);
    expect(Math.abs(areaM2 - exact.areaM2)).toBeLessThan(1e-10 * exact.lengthM ** 2 + 1e-3);
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test("a path may mix short and long edges", () => {
  const property = fc.property(outlines([0.015, 0.09]), (points) => {
    const exact = reference(points, false).lengthM;
    expect(Math.abs(measureShortEdges(points, false, metersBetween).lengthM - exact)).toBeLessThan(1e-9 * exact + 1e-7);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test("a ring with a long edge, or around a pole, is left to the general solution", () => {
  const triangle = [0, 1, 2].map((step) => ({ lat: step % 2, lng: step }));
  const polar = Array.from({ length: 36_000 }, (_, step) => ({ lat: 89, lng: step / 100 - 180 }));
  expect(measureShortEdges(triangle, true, metersBetween)).toBeNull();
  expect(measureShortEdges(polar, true, metersBetween)).toBeNull();
});
