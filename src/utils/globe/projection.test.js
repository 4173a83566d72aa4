import fc from "fast-check";
import { vectorOf } from "../geo/sphere";
import { createProjection, dragView, MAX_RADIUS, rollView } from "./projection";

const FRAME = { x: 195, y: 400, width: 390, height: 844 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const check = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 300 });
const locate = (view, point) => createProjection(view, FRAME).project(vectorOf(point));

test("north is up, east is right, and the antipode is behind", () => {
  const view = { lat: 0, lng: 170, radius: 100 };
  expect(locate(view, { lat: 30, lng: 170 }).y).toBeCloseTo(350);
  expect(locate(view, { lat: 0, lng: -160 }).x).toBeCloseTo(245);
  expect(locate(view, { lat: 0, lng: -10 }).depth).toBeCloseTo(-1);
});

test("the ground stays under a dragging or pinching finger", () => {
  const views = fc.record({ lat: between(-40, 40), lng: between(-180, 180), radius: between(180, MAX_RADIUS) });
  const offsets = fc.tuple(between(-1, 1), between(-1, 1));
  check(views, offsets, offsets, between(1, 3), (view, [north, east], [right, down], scale) => {
    const ground = { lat: view.lat + (north * 3000) / view.radius, lng: view.lng + (east * 3000) / view.radius };
    const to = { x: FRAME.x + right * 50, y: FRAME.y + down * 50 };
    const { x, y } = locate(
      dragView(view, FRAME, { from: locate(view, ground), to, radius: view.radius * scale }),
      ground,
    );
    expect(Math.hypot(x - to.x, y - to.y)).toBeLessThan(0.01);
  });
});

test.each([79, -85, 89])("close up at latitude %d, the ground follows a drag and a flick", (lat) => {
  const view = { lat, lng: 12, radius: 40_000 };
  const to = { x: FRAME.x + 100, y: FRAME.y };
  expect(locate(dragView(view, FRAME, { from: FRAME, to, radius: view.radius }), view).x).toBeCloseTo(to.x);
  expect(locate(rollView(view, { x: 100, y: 0 }), view).x).toBeCloseTo(to.x, 0);
});

test("a small drag anywhere, at the poles or off the globe, is a small turn", () => {
  const views = fc.record({ lat: between(-90, 90), lng: between(-180, 180), radius: between(100, MAX_RADIUS) });
  check(views, between(0, 390), between(0, 844), (view, x, y) => {
    const next = dragView(view, FRAME, { from: { x, y }, to: { x: x + 1, y: y + 1 }, radius: view.radius });
    const before = locate(next, view);
    expect(Math.hypot(before.x - FRAME.x, before.y - FRAME.y)).toBeLessThan(30);
    expect(Math.abs(next.lat)).toBeLessThanOrEqual(90);
  });
});
