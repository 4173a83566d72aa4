import fc from "fast-check";
import { SAMPLE_ORIGIN, sampleMeasurement, sampleTrack, squareAt } from "../../../test/sampleMeasurements";
import { pointAt } from "../geo/geodesic";
import { countEdges, listEdges } from "./edges";

const field = sampleMeasurement({ holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20)] });

test("an area lists its closing edge, then the edges of its cut-outs", () => {
  const edges = listEdges(field, 0, 100);
  expect(edges.map(({ ring, from, to }) => `${ring}:${from}-${to}`).join(" ")).toBe(
    "0:1-2 0:2-3 0:3-4 0:4-1 1:1-2 1:2-3 1:3-4 1:4-1",
  );
  expect(edges.map(({ lengthM }) => Math.round(lengthM))).toEqual([100, 100, 100, 100, 20, 20, 20, 20]);
  expect(edges.slice(0, 4).map(({ bearing }) => Math.round(bearing) % 360)).toEqual([90, 0, 270, 180]);
});

test("a path's edges add up to its length", () => {
  const path = sampleMeasurement({ kind: "distance", points: sampleTrack(50) });
  expect(countEdges(path)).toBe(49);
  expect(listEdges(path, 0, 100).reduce((sum, edge) => sum + edge.lengthM, 0)).toBeCloseTo(path.lengthM, 6);
});

test("a repeated point has no bearing", () => {
  expect(listEdges({ kind: "distance", points: [SAMPLE_ORIGIN, SAMPLE_ORIGIN] }, 0, 1)[0].bearing).toBeNull();
});

test("any page is that part of the whole list", () => {
  const all = listEdges(field, 0, Infinity);
  const holds = (start, count) => expect(listEdges(field, start, count)).toEqual(all.slice(start, start + count));
  fc.assert(
    fc.property(fc.nat(10), fc.nat(10), (...page) => void holds(...page)),
    { seed: 3 },
  );
});
