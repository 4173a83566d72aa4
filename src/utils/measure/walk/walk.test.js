import { readFileSync } from "node:fs";
import { along, dice, drifting, fixesAt, ground, route, shoelace } from "../../../../test/walks.js";
import { closeLoop } from "../../geo/closeLoop.js";
import { measureOutline, metersBetween } from "../../geo/geodesic.js";
import { planeAround } from "../../geo/plane.js";
import { measureShape } from "../../geo/shape.js";
import { emptyDrawing, moveHandle } from "../drawing.js";
import { figuresOf } from "../figures.js";
import { withWalk } from "./outline.js";
import { unrecordedEdges } from "./unrecorded.js";
import { haltWalk, NEW_WALK, takeFix } from "./walk.js";

const STEP_M = 1.4;
const seeds = (length) => Array.from({ length }, (_, index) => index + 1);
const SEEDS = seeds(6);
const HECTARE = "0,0 100,0 100,100 0,100";

const steps = (text, stepM = STEP_M) => along(route(text), stepM);
const record = (fixes, walk = NEW_WALK) => haltWalk(fixes.reduce(takeFix, walk));
const walked = (kind, fixes) => withWalk(emptyDrawing(kind), record(fixes));
const lengthOf = (fixes) => measureShape(walked("distance", fixes)).lengthM;
const expectWithin = (value, truth, share) => expect(Math.abs(value / truth - 1)).toBeLessThan(share);

/** Walks round `text`, begun anywhere and ended early or late, and expects the area of the first round's fixes. */
function expectOwnArea(text, share, { accuracyM, noiseM, seed }) {
  const lap = steps(`${text} 0,0`).slice(0, -1);
  const roll = dice(seed);
  const first = Math.floor(roll() * lap.length);
  const length = Math.round(lap.length * (0.93 + 0.3 * roll()));
  const way = Array.from({ length }, (_, step) => lap[(first + step) % lap.length]);
  const places = drifting(way, { noiseM, seed });
  const { areaM2 } = measureShape(walked("area", fixesAt(places, { accuracyM })));
  expectWithin(areaM2, shoelace(places.slice(0, lap.length)), share);
}

test("a strip that passes its own start keeps its far end", () => {
  const drawing = walked("area", fixesAt(steps("70,0 300,0 300,20 0,20 0,0")));
  expectWithin(measureShape(drawing).areaM2, 6000, 0.001);
});

test("exact fixes keep a garden's corners, whatever accuracy they report", () => {
  const drawing = walked("area", fixesAt(steps("0,0 30,0 30,20 0,20 0,0"), { accuracyM: 15 }));
  expectWithin(measureShape(drawing).areaM2, 600, 0.005);
  expect(drawing.points).toHaveLength(4);
});

describe.each([
  [3, 1],
  [5, 2],
  [10, 2],
  [20, 3],
])("at ±%d m, with %d m of drift", (accuracyM, noiseM) => {
  test.each([
    ["0,0 300,0", 300],
    ["0,0 400,0 400,300", 700],
  ])("the fence %s is within 3%%", (text, meters) => {
    for (const seed of SEEDS) {
      expectWithin(lengthOf(fixesAt(drifting(steps(text), { noiseM, seed }), { accuracyM })), meters, 0.03);
    }
  });

  test.each([
    ["garden", "0,0 30,0 30,20 0,20", 0.1],
    ["hectare", HECTARE, 0.03],
    ["strip", "0,0 300,0 300,20 0,20", 0.03],
    ["field with a spur", "0,0 100,0 100,45 180,45 180,55 100,55 100,100 0,100", 0.03],
    ["wedge", "0,0 200,0 200,60", 0.03],
  ])("a %s, begun anywhere and ended early or late, has its fixes' own area", (_name, text, share) => {
    for (const seed of SEEDS) expectOwnArea(text, share, { accuracyM, noiseM, seed });
  });
});

test("a garden keeps its first round where drift hides the overshoot from the start", () => {
  for (const seed of seeds(40)) expectOwnArea("0,0 30,0 30,20 0,20", 0.1, { accuracyM: 10, noiseM: 3, seed });
});

test("straightening takes little off the length of a narrow spur", () => {
  const way = steps("0,0 100,0 100,47 160,47 160,53 100,53 100,100 0,100 0,0");
  const shapes = seeds(20).map((seed) => measureShape(walked("area", fixesAt(drifting(way, { noiseM: 2, seed })))));
  expectWithin(shapes.reduce((sum, { lengthM }) => sum + lengthM, 0) / shapes.length, 520, 0.013);
});

test("a round pond does not grow longer by being given a few straight sides", () => {
  const bank = Array.from({ length: 136 }, (_, step) =>
    [Math.cos, Math.sin].map((of) => 30 * of((step / 135) * 2 * Math.PI)),
  );
  const lengths = seeds(20).map(
    (seed) => measureShape(walked("area", fixesAt(drifting(bank, { noiseM: 2, seed })))).lengthM,
  );
  expectWithin(lengths.reduce((sum, own) => sum + own) / lengths.length, 60 * Math.PI, 0.025);
});

test("a walk begun halfway out along a spur keeps the spur", () => {
  const drawing = walked("area", fixesAt(steps("140,47 180,47 180,53 100,53 100,100 0,100 0,0 100,0 100,47")));
  expectWithin(measureShape(drawing).areaM2, 10_480, 0.001);
});

test("an overshoot goes even where a slow drift has carried it 18 m from the start", () => {
  const way = steps("100,0 300,0 300,30 0,30 0,0 160,0");
  const sinking = way.map(([east, north], step) => [east, north - (18 * step) / way.length]);
  for (const seed of SEEDS) {
    const drawing = walked("area", fixesAt(drifting(sinking, { noiseM: 1.5, seed }), { accuracyM: 20 }));
    expectWithin(measureShape(drawing).lengthM, 660, 0.03);
  }
});

test.each([
  ["plot", "0,0 15,0 15,10 0,10 0,0", 0.1],
  ["strip", "0,0 200,0 200,8 0,8 0,0", 0.03],
])("a %s not much wider than the drift has its fixes' own area, and no crossing", (_name, text, share) => {
  for (const seed of SEEDS) {
    const places = drifting(steps(text), { noiseM: 4, seed });
    const { areaM2, problems } = figuresOf(walked("area", fixesAt(places, { accuracyM: 15 })));
    expectWithin(areaM2, shoelace(places), share);
    expect(problems).toEqual([]);
  }
});

test("a figure of eight that was really walked keeps its warning", () => {
  const { areaM2, problems } = figuresOf(walked("area", fixesAt(steps("0,0 100,60 100,0 0,60 0,0"))));
  expectWithin(areaM2, 3000, 0.01);
  expect(problems).toEqual(["crossing"]);
});

test("straightening does not lengthen a winding brook", () => {
  const brook = Array.from({ length: 200 }, (_, step) => [2.5 * step, 15 * Math.sin((step * Math.PI) / 20)]);
  const { lengthM } = measureOutline(brook.map(ground), false);
  for (const seed of SEEDS) {
    expectWithin(lengthOf(fixesAt(drifting(along(brook, STEP_M), { noiseM: 2, seed }))), lengthM, 0.03);
  }
});

test("a hectare walked twice is one hectare, with few corners and no crossing", () => {
  const drawing = walked("area", fixesAt(drifting(steps(`${HECTARE} ${HECTARE} 0,0`), { noiseM: 2 })));
  const { areaM2, problems } = figuresOf(drawing);
  expectWithin(areaM2, 10_000, 0.03);
  expect(problems).toEqual([]);
  expect(drawing.points.length).toBeLessThan(20);
});

test.each([
  ["where the first ended", "100,100 0,100 0,0 20,0"],
  ["20 m back", "100,80 100,100 0,100 0,0 20,0"],
])("a second go that starts %s, and ends past the start, closes the loop", (_where, text) => {
  const [first, second] = [fixesAt(steps("0,0 100,0 100,100")), fixesAt(steps(text), { fromS: 900 })];
  const afterFinish = withWalk(walked("area", first), record(second));
  const afterPause = withWalk(emptyDrawing("area"), record(second, record(first)));
  for (const drawing of [afterFinish, afterPause]) {
    expectWithin(measureShape(drawing).lengthM, 400, 0.005);
    expectWithin(measureShape(drawing).areaM2, 10_000, 0.005);
    expect(unrecordedEdges(drawing)).toEqual([]);
  }
});

test("a silence round a corner is an unrecorded edge, until it is edited", () => {
  const drawing = walked("area", [
    ...fixesAt(steps("0,0 70,0")),
    ...fixesAt(steps("100,40 100,100 0,100 0,0"), { fromS: 100 }),
  ]);
  const [[from, to], ...others] = unrecordedEdges(drawing);
  expect(metersBetween(from, to)).toBeCloseTo(50, 1);
  expect(others).toEqual([]);
  const index = drawing.points.findIndex(({ lat }) => lat === to.lat);
  expect(unrecordedEdges(moveHandle(drawing, { ring: 0, index }, ground([100, 0])))).toEqual([]);
});

test("standing for minutes adds nothing", () => {
  const standing = Array(400).fill([150, 0]);
  for (const seed of SEEDS) {
    expect(walked("distance", fixesAt(drifting(standing, { noiseM: 2, seed }))).points).toHaveLength(1);
    const places = [...steps("0,0 150,0"), ...standing, ...steps("150,0 300,0")];
    expectWithin(lengthOf(fixesAt(drifting(places, { noiseM: 2, seed }))), 300, 0.03);
  }
});

test.each([
  ["a poor fix", 50, 1, 15, 21],
  ["a fix of unknown accuracy", 50, 1, 15, null],
  ["a small spike", 50, 1, 18, 5],
  ["a spike of three fixes", 50, 3, 18, 5],
  ["a jump that lasts eight seconds", 50, 8, 60, 5],
  ["a far jump", 50, 1, 5000, 5],
])("%s is left out", (_fault, first, count, northM, accuracyM) => {
  const isFaulty = (step) => step >= first && step < first + count;
  const fixes = fixesAt(steps("0,0 200,0").map(([east], step) => [east, isFaulty(step) ? northM : 0]));
  expectWithin(lengthOf(fixes.map((fix, step) => (isFaulty(step) ? { ...fix, accuracyM } : fix))), 200, 0.001);
});

test("a wrong first fix is outvoted", () => {
  expectWithin(lengthOf(fixesAt([[0, 800], ...steps("0,0 200,0")])), 200, 0.001);
});

test.each([
  ["a slow walk", 0.5, 1],
  ["a tractor", 5, 1],
  ["a car", 25, 1],
  ["a fix every 10 s", 14, 10],
  ["a fix every 30 s", 40, 30],
])("%s gives the length, with nothing unrecorded", (_pace, stepM, everyS) => {
  const places = drifting(steps("0,0 600,0 600,400", stepM), { noiseM: 2, memory: 0.95 ** everyS });
  const drawing = walked("distance", fixesAt(places, { everyS }));
  expectWithin(measureShape(drawing).lengthM, 1000, 0.03);
  expect(unrecordedEdges(drawing)).toEqual([]);
});

test("a winding shore keeps its area and its length, past the limit on corners, also over two goes", () => {
  const shore = Array.from({ length: 3000 }, (_, step) => {
    const [turn, radius] = [(step / 3000) * 2 * Math.PI, 400 + 12 * Math.sin((step / 3000) * 80 * Math.PI)];
    return [radius * Math.cos(turn), radius * Math.sin(turn)];
  });
  const places = along([...shore, shore[0]], STEP_M);
  const first = walked("area", fixesAt(places.slice(0, 1500)));
  const drawing = withWalk(first, record(fixesAt(places.slice(1500))));
  expectWithin(measureShape(drawing).lengthM, measureOutline(shore.map(ground), true).lengthM, 0.02);
  expectWithin(measureShape(drawing).areaM2, shoelace(shore), 0.001);
});

test("no more than a few minutes of fixes wait to be worked on", () => {
  expect(fixesAt(steps("0,0 3000,0")).reduce(takeFix, NEW_WALK).fixes.length).toBeLessThan(180);
});

const root = process.env.REAL_DATA_DIR;
(root ? test : test.skip)("a real hike, replayed, keeps its length (needs REAL_DATA_DIR)", () => {
  const text = readFileSync(`${root}/boundaries/sitna-long-hike.gpx`, "utf8");
  const hike = [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lng]) => ({ lat: +lat, lng: +lng }));
  const { lengthM } = measureOutline(hike, false);
  const places = hike.map(planeAround(hike)).map(({ x, y }) => [x, y]);
  expectWithin(lengthOf(fixesAt(places, { accuracyM: 10, everyS: 6 })), lengthM, 0.03);
  expectWithin(lengthOf(fixesAt(along(places, STEP_M), { accuracyM: 20 })), lengthM, 0.03);
  // It comes and goes by one path, which is no part of the boundary.
  const boundaryM = measureOutline(closeLoop(hike), true).lengthM;
  expectWithin(measureShape(walked("area", fixesAt(along(places, STEP_M)))).lengthM, boundaryM, 0.01);
  expectWithin(lengthOf(fixesAt(drifting(along(places, STEP_M), { noiseM: 2 }))), lengthM, 0.03);
});
