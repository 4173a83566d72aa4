import fc from "fast-check";
import { vectorOf } from "../geo/sphere";
import { clipRing, ringTriangles, tilesInView } from "./outlineTiles";
import { createProjection, MAX_RADIUS } from "./projection";

const check = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 200 });
const whole = (min, max) => fc.integer({ min, max });
const rings = fc.array(fc.tuple(whole(0, 30), whole(0, 30)), { minLength: 3, maxLength: 40, size: "max" });
// Off every line through two corners.
const probes = fc.tuple(whole(0, 29), whole(0, 29)).map(([a, b]) => [a + Math.PI / 10, b + Math.E / 10]);

const isInside = (ring, [a, b]) =>
  ring.filter((to, at) => {
    const from = ring.at(at - 1);
    return from[1] > b !== to[1] > b && a < from[0] + ((b - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
  }).length %
    2 ===
  1;

test("a ring's triangles cover its inside, and only that, an odd number of times", () => {
  check(rings, probes, (ring, probe) => {
    const corners = ringTriangles(ring.length).map((index) => ring[index]);
    const covers = corners.filter((_, at) => at % 3 === 0 && isInside(corners.slice(at, at + 3), probe));
    expect(covers.length % 2 === 1).toBe(isInside(ring, probe));
  });
});

test("a clipped ring keeps the land between its cuts, and no other", () => {
  check(rings, probes, whole(0, 1), (ring, probe, axis) => {
    const isBetween = probe[axis] > 10 && probe[axis] < 20;
    expect(isInside(clipRing(ring, axis, 10, 20), probe)).toBe(isBetween && isInside(ring, probe));
  });
});

test("every place on screen has its tile, and a close view needs few", () => {
  const tiles = Array.from({ length: 18 * 36 }, (_, at) => ({
    south: (at % 18) * 10 - 90,
    west: Math.floor(at / 18) * 10 - 180,
  }));
  const frame = { x: 195, y: 300, width: 390, height: 844 };
  const views = fc.record({ lat: whole(-90, 90), lng: whole(-180, 180), radius: whole(1400, MAX_RADIUS) });
  check(views, (view) => {
    const projection = createProjection(view, frame);
    const found = tilesInView(tiles, projection);
    const isSeen = ({ south, west }) =>
      [0, 2.5, 5, 7.5, 10].some((north, _at, steps) =>
        steps.some((east) => {
          const point = projection.project(vectorOf({ lat: south + north, lng: west + east }));
          return point.depth > 0 && projection.isOnScreen(point, 0);
        }),
      );
    expect(
      tiles.filter((tile) => Math.abs(tile.south - view.lat) < 45 && !found.includes(tile) && isSeen(tile)),
    ).toEqual([]);
  });
  expect(tilesInView(tiles, createProjection({ lat: 45, lng: 5, radius: MAX_RADIUS }, frame)).length).toBeLessThan(5);
});
