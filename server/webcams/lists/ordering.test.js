import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { pageInOrder } from "./ordering.js";

test("any page is the same as in a full sort", () => {
  const rank = fc.oneof(fc.nat(3), fc.nat(2 ** 30 - 1));
  const catalogues = fc.array(fc.record({ standing: fc.nat(2), rank }), { maxLength: 1500, size: "max" });
  fc.assert(
    fc.property(catalogues, fc.nat(200), fc.integer({ min: 1, max: 100 }), (cameras, offset, limit) => {
      const all = [...cameras.keys()];
      const columns = {
        liveUntil: cameras.map(({ standing }) => (standing === 0 ? Infinity : 0)),
        isPage: cameras.map(({ standing }) => standing === 2),
      };
      const sorted = all.toSorted(
        (a, b) => cameras[a].standing - cameras[b].standing || cameras[a].rank - cameras[b].rank,
      );
      const page = pageInOrder(all, { offset, limit }, (at) => cameras[at].rank, columns, 1);
      assert.deepEqual([...page], sorted.slice(offset, offset + limit));
    }),
    { seed: 1, numRuns: 50 },
  );
});
