import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { isClosed, joinLines, metersToLine, nestRings, positionInside, ringContains, signedArea } from "./geometry.js";
import { packLines, unpackLines } from "./packedLines.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });
const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];

const stars = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 4, maxLength: 30 }).map((radii) => {
  const turn = (2 * Math.PI) / radii.length;
  const corners = radii.map((radius, index) => [radius * Math.cos(index * turn), radius * Math.sin(index * turn)]);
  return [...corners, corners[0]];
});

test("a ring comes together from its edges in any order and direction", () => {
  check(stars, fc.infiniteStream(fc.nat()), (ring, numbers) => {
    const edges = ring
      .slice(1)
      .map((to, index) => ({ edge: [ring[index], to], lot: numbers.next().value }))
      .sort((a, b) => a.lot - b.lot)
      .map(({ edge, lot }) => (lot % 2 ? edge : edge.toReversed()));
    const [joined, ...rest] = joinLines(edges);
    assert.ok(isClosed(joined) && joined.length === ring.length && rest.length === 0);
    assert.ok(Math.abs(Math.abs(signedArea(joined)) - signedArea(ring)) < 1e-6);
  });
});

test("lines that must keep their direction join only head to tail", () => {
  const [a, b, c, d] = square(0, 1);
  assert.deepEqual(
    joinLines(
      [
        [b, c],
        [a, b],
        [d, c],
      ],
      { keepsDirection: true },
    ),
    [
      [a, b, c],
      [d, c],
    ],
  );
});

test("a label's position is inside its outline and outside its holes", () => {
  check(stars, (ring) => assert.ok(ringContains(ring, positionInside([ring]))));
  assert.ok(!ringContains(square(1, 9), positionInside([square(0, 10), square(1, 9)])));
});

test("a pond on an island in a lake belongs to the island", () => {
  const [shore, lake, island, pond] = [square(0, 10), square(1, 9), square(2, 8), square(4, 6)];
  assert.deepEqual(nestRings([island, shore], [pond, lake]), [
    [shore, lake],
    [island, pond],
  ]);
});

test("the distance to a line is measured to its nearest point, not its nearest node", () => {
  const point = { lat: 60.001, lng: 10 };
  const expected = metersBetween(point, { lat: 60, lng: 10 });
  assert.ok(
    Math.abs(
      metersToLine(point, [
        [9.99, 60],
        [10.01, 60],
      ]) /
        expected -
        1,
    ) < 0.005,
  );
});

test("packing keeps every position of OpenStreetMap's precision, and thinning keeps the ends", () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((units) => units / 1e7);
  const line = fc.array(fc.tuple(degrees(180), degrees(90)), { minLength: 1, maxLength: 20 });
  check(fc.array(line), (lines) => {
    const ends = (list) => list.map((positions) => [positions[0], positions.at(-1)]);
    assert.deepEqual(unpackLines(packLines(lines)), lines);
    assert.deepEqual(ends(unpackLines(packLines(lines), 100)), ends(lines));
  });
});
