import fc from "fast-check";
import { gatherCrowds } from "./crowds";

function gatherByTrying(spots, reach) {
  const crowds = [];
  for (const spot of spots) {
    const crowd = crowds.find(([{ x, y }]) => Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) <= reach);
    if (crowd) crowd.push(spot);
    else crowds.push([spot]);
  }
  return crowds;
}

test("the grid finds the crowds that trying every one would, at any zoom and on both sides of Greenwich", () => {
  const step = fc.integer({ min: -500, max: 500 });
  const offsets = fc.array(fc.tuple(step, step), { maxLength: 150, size: "max" });
  fc.assert(
    fc.property(offsets, fc.integer({ min: 5, max: 20 }), fc.constantFrom(-0.3, 0, 0.4), (steps, zoom, middle) => {
      const point = 1 / (256 * 2 ** zoom);
      const spots = steps.map(([right, down]) => ({ x: middle + right * point, y: 0.35 + down * point }));
      expect(gatherCrowds(spots, 56.5 * point)).toEqual(gatherByTrying(spots, 56.5 * point));
    }),
    { seed: 11, numRuns: 80 },
  );
});
