import fc from "fast-check";
import { createGrid, gridFor } from "./groundGrid";
import { createProjection, MAX_RADIUS } from "./projection";

const FRAME = { x: 195, y: 380, width: 390, height: 844 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const share = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const views = fc.record({
  lat: between(-90, 90),
  lng: between(-180, 180),
  radius: share.map((value) => 100 * (MAX_RADIUS / 100) ** value),
});

function trianglesIn(projection) {
  const { position, indices } = createGrid(gridFor(projection));
  const spotAt = (at) => projection.project({ x: position[3 * at], y: position[3 * at + 1], z: position[3 * at + 2] });
  return Array.from({ length: indices.length / 3 }, (_, at) => [...indices.subarray(3 * at, 3 * at + 3)].map(spotAt));
}

// The screen's y runs down, so a triangle that faces the viewer turns negatively.
const turn = (a, b, c) => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
const holds = ([a, b, c], spot) =>
  turn(a, b, c) < 0 && Math.max(turn(a, b, spot), turn(b, c, spot), turn(c, a, spot)) <= 1e-6;

test("the grid covers all the ground on screen, at the poles and the antimeridian too", () => {
  const covers = fc.property(views, share, share, (view, across, down) => {
    const triangles = trianglesIn(createProjection(view, FRAME));
    const corners = [0, FRAME.width].flatMap((x) => [0, FRAME.height].map((y) => ({ x, y })));
    for (const spot of [...corners, { x: across * FRAME.width, y: down * FRAME.height }]) {
      const isOnGround = Math.hypot(spot.x - FRAME.x, spot.y - FRAME.y) < 0.99 * view.radius;
      if (isOnGround) expect(triangles.some((triangle) => holds(triangle, spot))).toBe(true);
    }
  });
  fc.assert(covers, { seed: 5, numRuns: 150 });
});

test("the far side is left out", () => {
  const triangles = trianglesIn(createProjection({ lat: 28, lng: 30, radius: 180 }, FRAME));
  expect(Math.min(...triangles.flat().map(({ depth }) => depth))).toBeGreaterThan(-0.4);
});
