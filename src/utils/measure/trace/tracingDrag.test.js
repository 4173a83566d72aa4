import fc from "fast-check";
import { SAMPLE_ORIGIN, squareAt } from "../../../../test/sampleMeasurements";
import { measureOutline } from "../../geo/geodesic.js";
import { flatMapAround } from "../../geo/plane.js";
import { beginCutOut, drawingOf, emptyDrawing } from "../drawing.js";
import { figuresOf } from "../figures.js";
import { tracingDrag } from "./tracingDrag.js";

// One screen point covers a meter here.
const { toPoint } = flatMapAround([SAMPLE_ORIGIN]);

/** A finger's track round an oval, from and to these degrees, off by each of `shakes` in turn. */
function oval({ width = 150, height = 200, from = 0, to = 360, shakes = [0] }) {
  const count = Math.abs(to - from);
  return Array.from({ length: count + 1 }, (_, step) => {
    const angle = ((from + ((to - from) * step) / count) * Math.PI) / 180;
    const [dx, dy] = [2 * step, 2 * step + 1].map((index) => shakes[index % shakes.length]);
    return toPoint({ x: width * Math.cos(angle) + dx, y: height * Math.sin(angle) + dy });
  });
}

function trace(drawing, track) {
  const drag = tracingDrag(drawing, 1);
  const preview = track.map(drag.move).at(-1);
  return { preview, drawing: drag.finish() };
}

function expectArea(drawing, areaM2, share) {
  expect(Math.abs(figuresOf(drawing).areaM2 / areaM2 - 1)).toBeLessThan(share);
}

const shakesOf = (seed, reach) =>
  fc.sample(fc.noBias(fc.nat(1000)), { seed, numRuns: 800 }).map((own) => (own / 500 - 1) * reach);

test("a narrow lake keeps its end, wherever the finger starts and whether it stops short or runs on", () => {
  for (let from = 0; from < 360; from += 30) {
    for (const extra of [-4, 0, 25]) {
      const { drawing } = trace(emptyDrawing("area"), oval({ width: 10, height: 220, from, to: from + 360 + extra }));
      expectArea(drawing, Math.PI * 10 * 220, 0.03);
    }
  }
});

test.each([1, 2, 4])("a lake traced in halves by a finger that shakes %d points has room for both", (reach) => {
  for (let seed = 0; seed < 10; seed++) {
    const shakes = shakesOf(seed, reach);
    const half = trace(emptyDrawing("area"), oval({ to: 180, shakes })).drawing;
    expect(half.points.length).toBeLessThanOrEqual(50);
    const rest = seed % 2 ? { from: 184, to: 375 } : { from: 356, to: 184 };
    const whole = trace(half, oval({ ...rest, shakes })).drawing;
    expect(whole.points.slice(0, half.points.length)).toEqual(half.points);
    expect(whole.points.length).toBeLessThan(100);
    expectArea(whole, Math.PI * 150 * 200, 0.02);
  }
});

test.each([
  [150, 12],
  [50, 40],
  [25, 20],
])("a quick, shaky stroke round a pond of %d by %d points loses no ground", (width, height) => {
  for (let seed = 0; seed < 5; seed++) {
    const track = oval({ width, height, to: 375, shakes: shakesOf(seed, 1) }).filter((_point, step) => step % 5 === 0);
    expectArea(trace(emptyDrawing("area"), track).drawing, measureOutline(track.slice(0, 72), true).areaM2, 0.015);
  }
});

test("a shake adds no length to a path", () => {
  const track = oval({ width: 150, height: 150, to: 180, shakes: shakesOf(3, 2) });
  expect(figuresOf(trace(emptyDrawing("distance"), track).drawing).lengthM / (Math.PI * 150)).toBeCloseTo(1, 1.4);
});

test.each([
  ["an area", emptyDrawing("area")],
  ["a path that goes on", drawingOf({ kind: "distance", points: squareAt(SAMPLE_ORIGIN, 50) })],
  ["a cut-out", beginCutOut(drawingOf({ kind: "area", points: squareAt(toPoint({ x: -300, y: -300 }), 600) }))],
])("the live figures of %s are those of the lift", (_name, before) => {
  const { preview, drawing } = trace(before, oval({ to: 355 }));
  for (const size of ["areaM2", "lengthM"]) {
    const lifted = figuresOf(drawing)[size];
    expect(Math.abs(preview.figures[size] - lifted)).toBeLessThanOrEqual(lifted / 100);
  }
});

test("a move draws only the last few steps anew", () => {
  const drag = tracingDrag(emptyDrawing("area"), 1);
  const previews = oval({}).map(drag.move);
  expect(Math.max(...previews.map(({ lines }) => lines.length))).toBeLessThan(8);
  expect(previews.at(-1).trail[0]).toBe(previews[50].trail[0]);
});
