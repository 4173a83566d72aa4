import { SAMPLE_ORIGIN, squareAt } from "../../../test/sampleMeasurements";
import { pointAt } from "../geo/geodesic.js";
import { drawingOf, emptyDrawing } from "./drawing.js";
import { figuresOf } from "./figures.js";
import { asKind } from "./thinning.js";

const points = squareAt(SAMPLE_ORIGIN, 100);

test("an area and a path keep their points on becoming each other, as a new shape", () => {
  const path = asKind(drawingOf({ id: "saved", kind: "area", points, holes: [squareAt(points[0], 10)] }), "distance");
  expect(path).toEqual(drawingOf({ kind: "distance", points }));
  expect(figuresOf(path).lengthM).toBeCloseTo(300, 1);
  expect(figuresOf(asKind(path, "area")).areaM2).toBeCloseTo(10_000, 0);
  expect(asKind(path, "circle")).toEqual(emptyDrawing("circle"));
});

test("a long track becomes an area within the limit on corners", () => {
  const track = Array.from({ length: 400 }, (_, degrees) => pointAt(SAMPLE_ORIGIN, degrees, 100));
  const field = asKind(drawingOf({ kind: "distance", points: track }), "area");
  expect(field.points).toHaveLength(100);
  expect(figuresOf(field).areaM2 / (Math.PI * 100 ** 2)).toBeCloseTo(1, 2);
});
