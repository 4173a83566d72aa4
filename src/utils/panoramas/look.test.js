import { dragLook, lookTowards } from "./look.js";

const SCREEN = { width: 400, height: 800 };
const MIDDLE = { x: 200, y: 400 };

test("dragging the picture left looks right, and dragging it down looks up", () => {
  expect(dragLook(lookTowards(350), SCREEN, { from: MIDDLE, to: { x: -200, y: 400 } }).heading).toBeCloseTo(35);
  expect(dragLook(lookTowards(0), SCREEN, { from: MIDDLE, to: { x: 200, y: 800 } }).pitch).toBeCloseTo(45);
});

test("pinching zooms within limits, without turning", () => {
  const pinch = (scale) => dragLook(lookTowards(10), SCREEN, { from: MIDDLE, to: MIDDLE, scale });
  expect(pinch(2)).toMatchObject({ heading: 10, fov: expect.closeTo(53.13) });
  expect([pinch(100).fov, pinch(0.01).fov]).toEqual([25, 110]);
});
