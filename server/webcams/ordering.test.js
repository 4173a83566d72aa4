import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { pageInOrder } from "./ordering.js";

test("any page is the same as in a full sort", () => {
  const rank = fc.oneof(fc.nat(3), fc.nat(2 ** 31 - 1));
  const catalogues = fc.array(fc.record({ isLive: fc.boolean(), rank }), { maxLength: 1500, size: "max" });
  fc.assert(
    fc.property(catalogues, fc.nat(200), fc.integer({ min: 1, max: 100 }), (cameras, offset, limit) => {
      const all = [...cameras.keys()];
      const columns = { liveUntil: cameras.map(({ isLive }) => (isLive ? Infinity : 0)) };
      const sorted = all.toSorted((a, b) => cameras[b].isLive - cameras[a].isLive || cameras[a].rank - cameras[b].rank);
      const page = pageInOrder(all, { offset, limit }, (at) => cameras[at].rank, columns, 1);
      assert.deepEqual([...page], sorted.slice(offset, offset + limit));
    }),
    { seed: 1, numRuns: 50 },
  );
});
