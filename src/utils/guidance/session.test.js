import { encode } from "@googlemaps/polyline-codec";
import fc from "fast-check";
import { pointAt } from "../geo/geodesic.js";
import { keepChoice } from "./keepChoice.js";
import { progressOf } from "./progress.js";
import { applyFix, endSession, failReroute, followRoute, IDLE_SESSION, requestRoutes } from "./session.js";

const START = { lat: 42.5, lng: 1.5 };
const at = (north, east = 0) => pointAt(pointAt(START, 0, north), 90, east);

function routeThrough(...points) {
  const steps = points.map((_, pointIndex) => ({ pointIndex, durationS: pointIndex < points.length - 1 ? 100 : 0 }));
  return { id: encode(points), mode: "drive", polyline: encode(points), steps };
}

const CORNER_ROUTE = routeThrough(at(0), at(1000), at(1000, 1000));
const navigating = (route = CORNER_ROUTE, destination = at(1000, 1000)) =>
  followRoute(requestRoutes(destination), route);
const drive = (session, positions, now = 0) => positions.reduce((next, fix) => applyFix(next, fix, now), session);
const thrice = (position) => [position, position, position];

test("a session goes from idle to routing to navigating, and ends", () => {
  expect(followRoute(IDLE_SESSION, CORNER_ROUTE).state).toBe("idle");
  expect(requestRoutes(at(5)).state).toBe("routing");
  expect(navigating()).toMatchObject({ state: "navigating", routeId: CORNER_ROUTE.id });
  expect(drive(endSession(navigating()), thrice(at(100, 80))).state).toBe("ended");
});

test("re-routing takes three fixes in a row that are more than 50 m off", () => {
  expect(drive(navigating(), thrice(at(100, 49))).state).toBe("navigating");
  expect(drive(navigating(), [at(100, 51), at(110, 51), at(120), at(130, 51), at(140, 51)]).state).toBe("navigating");
  expect(drive(navigating(), thrice(at(100, 51))).state).toBe("rerouting");
});

test("a failed re-route keeps the route, and the next request waits 10 s", () => {
  const failed = failReroute(drive(navigating(), thrice(at(100, 80)), 1000));
  expect(failed).toMatchObject({ state: "navigating", route: CORNER_ROUTE });
  expect(applyFix(failed, at(100, 80), 10_999).state).toBe("navigating");
  expect(applyFix(failed, at(100, 80), 11_000).state).toBe("rerouting");
});

test("a new route replaces the old one, unless the session ended meanwhile", () => {
  const rerouting = drive(navigating(), thrice(at(100, 80)));
  const detour = routeThrough(at(100, 80), at(1000, 1000));
  expect(followRoute(rerouting, detour)).toMatchObject({ state: "navigating", routeId: detour.id, offRouteCount: 0 });
  expect(followRoute(endSession(rerouting), detour).state).toBe("ended");
});

test("arrival is within 30 m of the destination", () => {
  expect(drive(navigating(), [at(1000, 969)]).state).toBe("navigating");
  expect(drive(navigating(), [at(1000, 971)]).state).toBe("arrived");
});

test("a destination away from any road is reached at the end of the route", () => {
  expect(drive(navigating(CORNER_ROUTE, at(1200, 1000)), [at(1000, 990)]).state).toBe("arrived");
});

test("time and distance count down within a step", () => {
  const progress = progressOf(drive(navigating(), [at(250)]));
  expect(progress.stepIndex).toBe(1);
  expect(progress.toStepM).toBeCloseTo(750, -1);
  expect(progress.remainingM).toBeCloseTo(1750, -1);
  expect(progress.remainingS).toBeCloseTo(175, 0);
});

test("a route that doubles back skips no step, however the fixes wander", () => {
  const route = routeThrough(at(0), at(500), at(500, 6), at(100, 6), at(100, 400));
  const wander = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 40, maxLength: 40 });
  fc.assert(
    fc.property(wander, (sideways) => {
      let session = navigating(route, at(100, 400));
      sideways.forEach((east, index) => {
        const driven = index * 20;
        session = applyFix(session, at(driven <= 500 ? driven : 1000 - driven, east), 0);
        if (driven < 460) expect(progressOf(session).stepIndex).toBe(1);
        if (driven > 540) expect(progressOf(session).stepIndex).toBe(3);
      });
    }),
    { seed: 2 },
  );
});

test("the course is the device's, or the last step's, and outlasts a stop", () => {
  const courseAfter = (...fixes) => drive(navigating(), fixes).course;
  expect(courseAfter({ ...at(0), speedMps: 0, course: 0 })).toBeNull();
  expect(courseAfter({ ...at(0), speedMps: 9, course: 218 }, { ...at(1), speedMps: 0, course: 0 })).toBe(218);
  expect(courseAfter(at(0), { ...at(0, 20), speedMps: -1, course: -1 })).toBeCloseTo(90);
});

test("a chosen route is found among fresh ones, or else its remainder stays while the user is on it", () => {
  const [here, end] = [at(330), at(1000, 1000)];
  const [direct, same] = [routeThrough(here, at(330, 1000), end), routeThrough(here, at(1000), end)];
  expect(keepChoice([direct, same], CORNER_ROUTE, here)).toEqual({ routes: [direct, same], chosen: same });
  expect(keepChoice([direct], CORNER_ROUTE, at(330, 200)).chosen).toBe(direct);

  const { routes, chosen } = keepChoice([direct], CORNER_ROUTE, here);
  expect(routes).toEqual([direct, chosen]);
  expect(chosen.polyline).toBe(same.polyline);
  const { toStepM, remainingS } = progressOf(navigating(chosen));
  expect([toStepM, remainingS, chosen.distanceM / 10, chosen.durationS].map(Math.round)).toEqual([670, 167, 167, 167]);
});
