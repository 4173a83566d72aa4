import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { pointAt } from "../../src/utils/geo/geodesic.js";
import { byDistance, findNearest, withDistance } from "./nearest.js";

test("growing boxes find what sorting everything finds", () => {
  const origin = { lat: 60, lng: 179.9 };
  const points = fc.array(fc.tuple(fc.nat(359), fc.nat(70_000)), { size: "medium" });
  const property = fc.property(
    points,
    fc.integer({ min: 1, max: 8 }),
    fc.constantFrom(3, 9),
    (offsets, count, growthIfEmpty) => {
      const rows = offsets.map(([bearing, meters]) => pointAt(origin, bearing, meters));
      const sorted = (some) => withDistance(origin, some).sort(byDistance);
      const rowsIn = ({ west, east, south, north }) =>
        sorted(rows.filter(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north)).slice(
          0,
          count,
        );
      const expected = sorted(rows).filter((row) => row.distanceM <= 50_000);
      assert.deepEqual(
        findNearest(origin, { count, startM: 600, maxM: 50_000, growthIfEmpty }, rowsIn).map((row) => row.distanceM),
        expected.slice(0, count).map((row) => row.distanceM),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
