import fc from "fast-check";
import { pointAt } from "../geo/geodesic.js";
import { drawingOf, moveHandle } from "./drawing.js";
import { figuresOf, watchFigures } from "./figures.js";

const ORIGINS = [
  { lat: 42.5, lng: 1.52 },
  { lat: -17, lng: 179.999 },
  { lat: 51.5, lng: 0 },
  { lat: 89.999, lng: 30 },
];
const offset = fc.record({ bearing: fc.nat(359), steps: fc.nat(40) });
const ring = (minLength) => fc.array(offset, { minLength, maxLength: 9 });

test("figures kept up during a drag equal a full recomputation", () => {
  const drags = fc.record({
    kind: fc.constantFrom("area", "area", "distance"),
    origin: fc.constantFrom(...ORIGINS),
    stepM: fc.constantFrom(0.5, 20, 9000),
    outline: ring(1),
    cutOuts: fc.array(ring(1), { maxLength: 2 }),
    pick: fc.nat(),
    moves: ring(1),
  });
  fc.assert(
    fc.property(drags, ({ kind, origin, stepM, outline, cutOuts, pick, moves }) => {
      const place = ({ bearing, steps }) => pointAt(origin, bearing, steps * stepM);
      const rings = [outline, ...(kind === "area" ? cutOuts : [])].map((own) => own.map(place));
      const drawing = drawingOf({ kind, points: rings[0], holes: rings.slice(1) });
      const corners = rings.flatMap((own, number) => own.map((_point, index) => ({ ring: number, index })));
      const corner = corners[pick % corners.length];
      const figuresAt = watchFigures(drawing, corner);

      for (const point of moves.map(place)) {
        const [live, full] = [figuresAt(point), figuresOf(moveHandle(drawing, corner, point))];
        // Near a pole, edges sweep areas so large that their sum is only good to a fraction of a square meter.
        const slackM2 = origin.lat > 89 ? 0.5 : 0.01;
        expect(Math.abs(live.areaM2 - full.areaM2)).toBeLessThanOrEqual(slackM2 + full.areaM2 / 1e8);
        expect(Math.abs(live.lengthM - full.lengthM)).toBeLessThanOrEqual(1e-5 + full.lengthM / 1e8);
        expect([live.problems, live.edges]).toEqual([full.problems, full.edges]);
      }
    }),
    { seed: 7, numRuns: 400 },
  );
});

const place = (bearing, meters) => pointAt(ORIGINS[0], bearing, meters);
const FIRST = { ring: 0, index: 0 };

test("a corner dragged across an outline of 100 corners shows the ground enclosed", () => {
  const drawing = drawingOf({ kind: "area", points: Array.from({ length: 100 }, (_, step) => place(3.6 * step, 100)) });
  const { areaM2, problems } = figuresOf(moveHandle(drawing, FIRST, place(180, 900)));
  expect(problems).toEqual(["crossing"]);
  expect(watchFigures(drawing, FIRST)(place(180, 900)).areaM2).toBeCloseTo(areaM2, 3);
});

test("a tangle keeps its figure during a drag, and never shows ground counted many times", () => {
  const drawing = drawingOf({ kind: "area", points: Array.from({ length: 99 }, (_, step) => place(131 * step, 100)) });
  expect(watchFigures(drawing, FIRST)(place(0, 101)).areaM2).toBe(figuresOf(drawing).areaM2);
});
