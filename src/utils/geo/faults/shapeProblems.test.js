import fc from "fast-check";
import * as crossings from "./crossings.js";
import { pointAt } from "../geodesic.js";
import { findShapeProblems } from "./shapeProblems.js";

const ringOf = (text) =>
  text
    .split(" ")
    .map((pair) => ({ lng: Number(pair.split(",")[0]) / 10_000, lat: Number(pair.split(",")[1]) / 10_000 }));
const check = (...rings) =>
  findShapeProblems({ kind: "area", points: ringOf(rings[0]), holes: rings.slice(1).map(ringOf) });
const SQUARE = "0,0 9,0 9,9 0,9";

test.each([
  ["a square", [SQUARE], []],
  ["a repeated corner", ["0,0 9,0 9,0 9,9 0,9 0,0"], []],
  ["a pond", [SQUARE, "2,2 4,2 3,4"], []],
  ["a pond that touches the edge", [SQUARE, "0,4 3,3 3,5"], []],
  ["an outline that touches itself", ["0,0 8,0 4,4 8,8 0,8 4,4"], []],
  ["a bow tie", ["0,0 9,9 9,0 0,9"], ["crossing"]],
  ["a bow tie knotted at a corner", ["0,0 4,4 8,8 8,0 4,4 0,8"], ["crossing"]],
  ["a pond over the edge", [SQUARE, "7,2 12,2 8,4"], ["holeOutside"]],
  ["a pond outside", [SQUARE, "11,2 14,2 13,4"], ["holeOutside"]],
  ["a pond around the field", [SQUARE, "-5,-5 15,-5 15,15 -5,15"], ["holeOutside"]],
  ["ponds that cross", [SQUARE, "1,1 5,1 3,5", "2,2 8,2 6,6"], ["holesOverlap"]],
  ["a pond in a pond", [SQUARE, "1,1 8,1 4,8", "4,2 5,2 4,3"], ["holesOverlap"]],
  ["the same pond twice", [SQUARE, "2,2 4,2 3,4", "2,2 4,2 3,4"], ["holesOverlap"]],
])("%s", (_name, rings, problems) => expect(check(...rings).problems).toEqual(problems));

test("only the edges that cross are named", () => {
  expect(check("0,0 9,9 9,0 0,9").edges.map(({ index }) => index)).toEqual([0, 2]);
});

test.each([
  ["across the antimeridian", { lat: -17, lng: 180 }],
  ["round a pole", { lat: 90, lng: 0 }],
])("crossings are told apart %s", (_name, center) => {
  const problemsOf = (bearings) =>
    findShapeProblems({ kind: "area", points: bearings.map((bearing) => pointAt(center, bearing, 5000)) }).problems;
  expect(problemsOf([40, 130, 220, 310])).toEqual([]);
  expect(problemsOf([40, 220, 130, 310])).toEqual(["crossing"]);
});

test("edges are found to cross exactly where a test of every pair says so", () => {
  const spot = fc.record({ x: fc.nat(5), y: fc.nat(5) });
  const property = fc.property(fc.array(spot, { minLength: 3, maxLength: 9 }), (corners) => {
    const edges = corners.map((corner) => ({ ...corner }));
    edges.forEach((edge, index) =>
      Object.assign(edge, { previous: edges.at(index - 1), next: edges[(index + 1) % edges.length] }),
    );
    const isCrossing = edges.some((a) => edges.some((b) => crossings.doEdgesCross(a, b)));
    expect(check(corners.map(({ x, y }) => `${x},${y}`).join(" ")).problems).toEqual(isCrossing ? ["crossing"] : []);
  });
  fc.assert(property, { seed: 3, numRuns: 3000 });
});

test.each([
  ["valid", "2000,-100 0,-100", []],
  ["crossed", "2000,-100 0,200", ["crossing"]],
])("a %s comb of 12,500 long slanted edges takes a few tests an edge", (_name, back, problems) => {
  const teeth = Array.from({ length: 12_500 }, (_, step) => `${step / 50 + (step % 2) * 500},${(step % 2) * 500}`);
  const tests = jest.spyOn(crossings, "doEdgesCross");
  expect(check(`${teeth.join(" ")} ${back}`).problems).toEqual(problems);
  expect(tests.mock.calls.length).toBeLessThan(100_000);
  tests.mockRestore();
});
