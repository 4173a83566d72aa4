import fc from "fast-check";
import { compassPointOf, magneticHeading } from "./heading.js";

const RADIANS = Math.PI / 180;

// A vector given as east, north and up, as a phone sees it when turned to `heading` with its top raised by `pitch`.
function inPhoneAxes([east, north, up], heading, pitch) {
  const [h, p] = [heading * RADIANS, pitch * RADIANS];
  const forward = east * Math.sin(h) + north * Math.cos(h);
  return {
    x: east * Math.cos(h) - north * Math.sin(h),
    y: forward * Math.cos(p) + up * Math.sin(p),
    z: up * Math.cos(p) - forward * Math.sin(p),
  };
}

test("the heading is right at any tilt and any dip of the field", () => {
  const angle = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(angle(1, 359), angle(-80, 80), angle(-50, 50), (heading, pitch, dip) => {
      const [field, up] = [
        [0, 20, dip],
        [0, 0, 0.98],
      ].map((vector) => inPhoneAxes(vector, heading, pitch));
      expect(magneticHeading(field, up)).toBeCloseTo(heading, 6);
    }),
    { seed: 1 },
  );
});

test("an uncalibrated magnetometer gives no heading", () => {
  expect(magneticHeading({ x: 0, y: 0, z: 0 }, { x: 0, y: 0, z: 1 })).toBeNull();
});

test("headings map to the nearest compass point", () => {
  expect([0, 22, 23, 180, 338, 359.9].map(compassPointOf)).toEqual(["n", "n", "ne", "s", "n", "n"]);
});
