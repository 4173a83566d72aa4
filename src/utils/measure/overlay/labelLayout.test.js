import fc from "fast-check";
import { createViewport } from "../../geo/viewport.js";
import { layOutLabels } from "./labelLayout.js";

const viewport = createViewport({ lat: -17, lng: 180, zoom: 16, width: 390, height: 600 });
const labelsOf = (spots) =>
  layOutLabels({ kind: "area", points: spots.map(viewport.unproject) }, viewport, {
    textOf: (m) => `${m.toFixed(2)} m`,
  });

test("labels never overlap or leave the screen", () => {
  const spot = fc.record({ x: fc.integer({ min: -200, max: 600 }), y: fc.integer({ min: -200, max: 800 }) });
  fc.assert(
    fc.property(fc.array(spot, { minLength: 3, maxLength: 40, size: "max" }), (spots) => {
      const labels = labelsOf(spots);
      const isApart = (a, b) => Math.abs(a.x - b.x) >= (a.width + b.width) / 2 || Math.abs(a.y - b.y) >= a.height;
      expect(labels.every((a) => labels.every((b) => a === b || isApart(a, b)))).toBe(true);
      expect(labels.every(({ x, width }) => x >= width / 2 && x <= 390 - width / 2)).toBe(true);
    }),
    { seed: 3 },
  );
});

test("each edge of a roomy square is labelled on its outer side, whichever way it winds", () => {
  const square = [
    [120, 200],
    [270, 200],
    [270, 350],
    [120, 350],
  ].map(([x, y]) => ({ x, y }));
  for (const spots of [square, [...square].reverse()]) {
    expect(labelsOf(spots).filter(({ x, y }) => x < 120 || x > 270 || y < 200 || y > 350)).toHaveLength(4);
  }
});
