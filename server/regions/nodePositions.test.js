import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import fc from "fast-check";
import { createNodePositions } from "./nodePositions.js";

test("every node is found where it was put, in whatever order they came, and no other is", () => {
  const degrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((units) => units / 1e7);
  const ids = fc.oneof(
    fc.integer({ min: -300, max: 300 }),
    fc.nat().map((id) => id * 1000),
  );
  const nodes = fc.array(fc.record({ id: ids, lon: degrees(180), lat: degrees(90) }), { maxLength: 400, size: "max" });
  const property = fc.property(nodes, fc.boolean(), (drawn, isSorted) => {
    const added = isSorted ? drawn.toSorted((a, b) => a.id - b.id) : drawn;
    const positions = createNodePositions(new Database(":memory:"));
    added.forEach(positions.add);
    positions.finish();
    const expected = new Map(added.map(({ id, lon, lat }) => [id, [lon, lat]]));
    for (const id of added.flatMap((node) => [node.id - 1, node.id, node.id + 1]))
      assert.deepEqual(positions.positionOf(id), expected.get(id));
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
