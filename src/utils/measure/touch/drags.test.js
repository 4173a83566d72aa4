import { SAMPLE_ORIGIN, squareAt } from "../../../../test/sampleMeasurements";
import { pointAt } from "../../geo/geodesic.js";
import { addPoints, drawingOf } from "../drawing.js";
import { dragForHandle, placingDrag } from "./drags.js";
import { watchEdges } from "./edgeScroll.js";

const points = squareAt(SAMPLE_ORIGIN, 100);
const field = drawingOf({ kind: "area", points });
const circle = drawingOf({ kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 10 });

test("a corner's drag measures its two edges, and changes only that corner", () => {
  const drag = dragForHandle(field, { type: "corner", ring: 0, index: 2 });
  const place = pointAt(points[1], 0, 140);
  const { figures, edges, replaces } = drag.move(place);
  expect(figures.areaM2).toBeCloseTo(12_000, 0);
  expect(edges.map(({ meters }) => Math.round(meters))).toEqual([140, 108]);
  expect(replaces).toEqual(["0:1", "0:2"]);
  expect(drag.finish().points).toEqual([points[0], points[1], place, points[3]]);
});

test("a plus's drag adds a corner, and an aimed point goes last", () => {
  const place = pointAt(points[0], 135, 50);
  const inserting = dragForHandle(field, {
    type: "midpoint",
    ring: 0,
    index: 1,
    edge: { from: points[0], to: points[1] },
  });
  const placing = placingDrag(field, SAMPLE_ORIGIN);
  for (const drag of [inserting, placing]) drag.move(place);
  expect(inserting.finish().points).toEqual([points[0], place, ...points.slice(1)]);
  expect(placing.finish().points).toEqual([...points, place]);
});

test("a circle is sized by its rim and moved by its centre, and never gains a second", () => {
  const place = pointAt(SAMPLE_ORIGIN, 200, 40);
  const [sizing, moving] = ["rim", "center"].map((type) => dragForHandle(circle, { type }));
  expect(sizing.move(place).figures.areaM2).toBeCloseTo(Math.PI * 1600, 3);
  moving.move(place);
  expect(moving.finish()).toMatchObject({ points: [place], radiusM: 10 });
  expect(addPoints(circle, points)).toBe(circle);
});

test("the map scrolls for a finger that comes to a side, and not for a nudge that starts there", () => {
  const speedsAt = (...xs) => {
    const speedAt = watchEdges({ width: 390, height: 844 }, { top: 100, bottom: 150 });
    return xs.map((x) => Math.sign(speedAt({ finger: { x, y: 400 }, aim: { x, y: 400 } })?.x ?? 0));
  };
  expect(speedsAt(200, 20, 200, 380)).toEqual([0, -1, 0, 1]);
  expect(speedsAt(25, 15, 60, 15)).toEqual([0, 0, 0, -1]);
});
