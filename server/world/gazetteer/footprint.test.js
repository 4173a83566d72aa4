import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_CELLS, readFootprint, writeFootprint } from "./footprint.js";

test("a footprint covers the cells that were written, and nothing beside them", () => {
  const row = fc.array(fc.boolean(), { minLength: MAX_CELLS, maxLength: MAX_CELLS });
  const corner = [fc.integer({ min: -80, max: 70 }), fc.integer({ min: -180, max: 179 })];
  const holds = fc.property(fc.array(row, { minLength: 1, maxLength: 6 }), ...corner, (rows, south, west) => {
    const covers = readFootprint(writeFootprint({ south, west, height: 0.25, width: 0.5 }, rows));
    for (let y = -1; y <= rows.length; y++)
      for (let x = -1; x <= MAX_CELLS; x++) {
        const lng = ((west + (x + 0.5) * 0.5 + 540) % 360) - 180;
        assert.equal(covers(south + (y + 0.5) * 0.25, lng), rows[y]?.[x] ?? false);
      }
  });
  fc.assert(holds, { seed: 1, numRuns: 50 });
});
