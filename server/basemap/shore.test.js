import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ringContains } from "../regions/geometry.js";
import { shoreFeatures } from "./shore.js";

/** What the map shows at a position: land is drawn over sea. */
function surfaceOf(coastlines) {
  const features = [...shoreFeatures(coastlines)];
  return (position) => {
    const kinds = features
      .filter(({ lines }) => ringContains(lines[0], position))
      .map(({ properties }) => properties.kind);
    return kinds.includes("land") ? "land" : kinds[0];
  };
}

test("an island of any size and shape is land inside and sea outside, however its coast is split", () => {
  const radii = fc.array(fc.integer({ min: 10, max: 100 }), { minLength: 5, maxLength: 24 });
  const offsets = fc.array(fc.tuple(fc.integer({ min: -110, max: 110 }), fc.integer({ min: -110, max: 110 })), {
    minLength: 40,
  });
  const property = fc.property(radii, fc.constantFrom(2e-5, 2e-4, 1e-3), offsets, (lengths, scale, probes) => {
    const place = (x, y) => [7.41 + x * scale, -43.73 + y * scale];
    const turn = (2 * Math.PI) / lengths.length;
    const corners = lengths.map((length, index) =>
      place(length * Math.cos(index * turn), length * Math.sin(index * turn)),
    );
    const ring = [...corners, corners[0]];
    const surfaceAt = surfaceOf([ring.slice(3), ring.slice(0, 4)]);
    for (const probe of probes.map(([x, y]) => place(x + 0.137, y + 0.291))) {
      assert.ok([undefined, ringContains(ring, probe) ? "land" : "sea"].includes(surfaceAt(probe)));
    }
    assert.equal(surfaceAt(corners[0].map((degrees, axis) => degrees - (axis ? 1e-9 : scale))), "land");
  });
  fc.assert(property, { seed: 1 });
});

test("a coast that the extract cuts off has land on its left, and the cells beside it are filled", () => {
  const surfaceAt = surfaceOf([
    [
      [0.004, 0.012],
      [0.122, 0.013],
    ],
  ]);
  const lats = [-0.04, -0.01, 0.005, 0.02, 0.04, 0.06];
  assert.deepEqual(
    lats.map((lat) => surfaceAt([0.06, lat])),
    [undefined, "sea", "sea", "land", "land", undefined],
  );
  assert.equal(surfaceAt([0.135, 0.005]), undefined);
});
