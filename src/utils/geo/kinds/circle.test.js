import fc from "fast-check";
import { outlineOf } from "../shape";
import { metersBetween, pointAt } from "../geodesic";

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const centers = fc.record({ lat: degrees(89.9), lng: degrees(180) });

test("a circle's rim runs clockwise from north in even steps, also across the antimeridian and round a pole", () => {
  fc.assert(
    fc.property(centers, fc.integer({ min: 1, max: 100_000 }), (center, radiusM) => {
      const rim = outlineOf({ kind: "circle", points: [center], radiusM });
      const gaps = rim.map((point, step) => metersBetween(point, pointAt(center, (360 * step) / rim.length, radiusM)));
      expect(rim).toHaveLength(96);
      expect(Math.max(...gaps)).toBeLessThan(1e-6);
      expect(Math.max(...rim.map(({ lng }) => Math.abs(lng)))).toBeLessThanOrEqual(180);
    }),
    { seed: 5, numRuns: 60, examples: [[{ lat: 89.9, lng: 179.99 }, 100_000]] },
  );
});
