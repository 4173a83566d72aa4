import { vectorOf } from "../geo/sphere";
import { createPilot } from "./pilot";
import { createProjection, MAX_RADIUS } from "./projection";

const MIDDLE = { x: 200, y: 400 };
const pilotAt = (start, isCalm = false) => createPilot({ size: { width: 400, height: 800 }, start, isCalm });
const locate = (pilot, point) => createProjection(pilot.view, pilot.frame).project(vectorOf(point));

/** Every view until the pilot rests. */
function run(pilot, frameMs = 16) {
  const views = [];
  for (let now = 0; pilot.advance(now); now += frameMs) views.push(pilot.view);
  return [...views, pilot.view];
}

test("the whole globe fits between the insets, and follows them until it is moved", () => {
  const pilot = pilotAt({ lat: 0, lng: 0 });
  expect(pilot.view.radius).toBe(184);
  pilot.setInsets({ top: 100, bottom: 400 });
  run(pilot);
  expect([pilot.view.radius, pilot.frame.y]).toEqual([138, 250]);
});

test("a turn of the screen fits a whole globe anew, and keeps a closer view", () => {
  const radiiAfter = (scale) => {
    const size = { width: 300, height: 800 };
    const pilot = createPilot({ size, start: { lat: 0, lng: 0 } });
    pilot.drag({ from: MIDDLE, to: { x: 210, y: 400 }, scale });
    const before = run(pilot).at(-1).radius;
    Object.assign(size, { width: 800, height: 400 });
    return [before, run(pilot).at(-1).radius];
  };
  expect(radiiAfter(1)).toEqual([138, 184]);
  expect(radiiAfter(4)).toEqual([552, 552]);
});

test("a flick spins on, slows, and ends in the same place at any frame rate", () => {
  const [smooth, slow] = [16, 200].map((frameMs) => {
    const pilot = pilotAt({ lat: 0, lng: 0 });
    pilot.release({ velocity: { x: -0.5, y: 0 } });
    return run(pilot, frameMs).map(({ lng }) => lng);
  });
  expect(smooth.at(-1)).toBeGreaterThan(45);
  expect(smooth[1] - smooth[0]).toBeGreaterThan(10 * (smooth.at(-2) - smooth.at(-3)));
  expect(slow.at(-1)).toBe(smooth.at(-1));
});

test("a touch stops a spin but not a flight", () => {
  const pilot = pilotAt({ lat: 0, lng: 0 });
  pilot.release({ velocity: { x: 1, y: 0 } });
  pilot.touch();
  expect(run(pilot)).toEqual([{ lat: 0, lng: 0, radius: 184 }]);
  pilot.flyTo({ lat: 10, lng: 20, radius: 500 });
  pilot.touch();
  expect(run(pilot).at(-1).lng).toBeCloseTo(20);
});

test("a long flight takes the short way round, and rises on the way", () => {
  const pilot = pilotAt({ lat: 35, lng: 140, radius: 8000 });
  pilot.flyTo({ lat: 37, lng: -122, radius: 8000 });
  const views = run(pilot);
  expect(views.every(({ lng }) => Math.abs(lng) > 121.9)).toBe(true);
  expect(Math.min(...views.map(({ radius }) => radius))).toBeLessThan(400);
  expect(views.at(-1)).toEqual({ lat: 37, lng: expect.closeTo(-122), radius: expect.closeTo(8000) });
});

test("the goal of a steep dive never leaves the screen", () => {
  const pilot = pilotAt({ lat: 0, lng: 0 });
  const goal = { lat: 20, lng: 40, radius: MAX_RADIUS };
  pilot.flyTo(goal);
  for (let now = 0; pilot.advance(now); now += 16) expect(locate(pilot, goal).x).toBeLessThan(400);
});

test("pinching stops at both ends", () => {
  const pilot = pilotAt({ lat: 0, lng: 0 });
  pilot.drag({ from: MIDDLE, to: MIDDLE, scale: 1e6 });
  expect(pilot.view.radius).toBe(MAX_RADIUS);
  pilot.drag({ from: MIDDLE, to: MIDDLE, scale: 1e-6 });
  expect(pilot.view.radius).toBeCloseTo(184 * 0.7);
});

test("a point under the controls is brought out, and one in the clear is left alone", () => {
  const pilot = pilotAt({ lat: 0, lng: 0, radius: 2000 });
  pilot.setInsets({ top: 0, bottom: 300 });
  pilot.reveal({ lat: 2, lng: 2 });
  expect(run(pilot).at(-1).lat).toBe(0);
  pilot.reveal({ lat: -10, lng: 0 });
  expect(run(pilot).at(-1).lat).toBeCloseTo(-10);
});

test("with less motion asked for, flights arrive at once and nothing spins", () => {
  const pilot = pilotAt({ lat: 0, lng: 0 }, true);
  pilot.flyTo({ lat: 10, lng: 20, radius: 500 });
  pilot.release({ velocity: { x: 1, y: 0 } });
  expect(run(pilot)).toEqual([{ lat: 10, lng: 20, radius: 500 }]);
});
