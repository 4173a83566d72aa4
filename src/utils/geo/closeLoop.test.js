import { along, ground, route, shoelace } from "../../../test/walks.js";
import { closeLoop } from "./closeLoop.js";
import { measureOutline } from "./geodesic.js";

const SQUARE = "0,0 100,0 100,100 0,100";

describe.each([
  ["corners only", (corners) => corners],
  ["a point every meter", (corners) => along(corners, 1)],
])("with %s", (_name, fill) => {
  test.each([
    ["a strip that passes its start", "70,0 300,0 300,20 0,20 0,0", "0,0 300,0 300,20 0,20"],
    ["a very narrow strip", "70,0 300,0 300,4 0,4 0,0", "0,0 300,0 300,4 0,4"],
    ["a strip, overshot", "70,0 300,0 300,20 0,20 0,0 120,0", "0,0 300,0 300,20 0,20"],
    ["a gap at the end", `${SQUARE} 0,30`, SQUARE],
    ["an exact return", `${SQUARE} 0,0`, SQUARE],
    ["an overshoot along the first edge", `${SQUARE} 0,0 20,0`, SQUARE],
    ["an overshoot round a corner", `${SQUARE} 0,0 100,0 100,40`, SQUARE],
    ["two laps", `${SQUARE} ${SQUARE} 0,0`, SQUARE],
    ["nearly three laps", `${SQUARE} ${SQUARE} ${SQUARE}`, SQUARE],
    ["a run straight on", `${SQUARE} 0,-20`, SQUARE],
    ["a walk back to the car", `${SQUARE} 0,-40 -60,-40`, SQUARE],
    ["a way in", "-50,0 100,0 100,100 0,100 0,0", SQUARE],
    ["crossed ends", "-30,0 100,0 100,100 0,100 0,-30", SQUARE],
    ["a sharp start, overshot", "0,0 200,0 200,60 0,0 50,0", "0,0 200,0 200,60"],
    [
      "a start on a spur",
      "120,50 100,50 100,0 0,0 0,100 100,100 100,55 200,55 200,50 170,50",
      "100,50 100,0 0,0 0,100 100,100 100,55 200,55 200,50",
    ],
    ["a start at a waist", "0,2 80,50 80,-50 0,-2 -60,-40 -60,40 -30,21", "0,2 80,50 80,-50 0,-2 -60,-40 -60,40"],
  ])("%s", (_case, walked, outline) => {
    const { areaM2, lengthM } = measureOutline(closeLoop(fill(route(walked)).map(ground)), true);
    expect(areaM2 / shoelace(route(outline))).toBeCloseTo(1, 2);
    expect(lengthM / measureOutline(route(outline).map(ground), true).lengthM).toBeCloseTo(1, 2);
  });
});

test("points that go nowhere are left as they are", () => {
  const points = route("5,5 5,5 5,5 5,5").map(ground);
  expect(closeLoop(points)).toEqual(points);
});
