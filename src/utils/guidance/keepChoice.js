// Routes are asked for again as the user moves, and come back under new ids. This finds the chosen one among them.
import { encode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import { progressOf } from "./progress.js";
import { createRouteLine, locateOnRoute, routePoints } from "./routeLine.js";

const MAX_ROUTES = 3;
const SAMPLES = 30;
const SAME_WAY_SHARE = 0.9;

function shareOn(line, route) {
  const points = routePoints(route);
  const samples = Array.from(
    { length: SAMPLES },
    (_, at) => points[Math.round((at * (points.length - 1)) / (SAMPLES - 1))],
  );
  return samples.filter((point) => locateOnRoute(line, point, 0, Infinity) !== null).length / SAMPLES;
}

/** What is left of `route` from `position`, which is `alongM` along it. */
function remainderOf(route, line, position, alongM) {
  const { stepIndex, toStepM, remainingM, remainingS } = progressOf({ route, line, alongM });
  const passed = line.along.filter((meters) => meters <= alongM).length;
  const ahead = route.steps.slice(stepIndex).map((step) => ({ ...step, pointIndex: step.pointIndex - passed + 1 }));
  const here = { lat: position.lat, lng: position.lng };
  const durationS = ahead.reduce((rest, step) => rest - step.durationS, remainingS);
  // Its own words were for the turn behind.
  const current = { ...route.steps[0], ...here, instruction: "", spoken: "", distanceM: toStepM, durationS };
  const polyline = encode([here, ...line.points.slice(passed)]);
  return { ...route, polyline, distanceM: remainingM, durationS: remainingS, steps: [current, ...ahead] };
}

/** `{ routes, chosen }` for the `fresh` routes from `position`. A `choice` that they lack stays while the user is on it. */
export function keepChoice(fresh, choice, position) {
  if (!choice || fresh.includes(choice))
    return { routes: fresh, chosen: fresh.find((route) => route === choice) ?? fresh[0] };
  const line = createRouteLine(choice);
  const shares = fresh.map((route) => shareOn(line, route));
  const best = Math.max(...shares);
  if (best >= SAME_WAY_SHARE) return { routes: fresh, chosen: fresh[shares.indexOf(best)] };

  const alongM = locateOnRoute(line, position, 0, 0);
  if (alongM === null || alongM >= line.lengthM) return { routes: fresh, chosen: fresh[0] };
  const rest = remainderOf(choice, line, position, alongM);
  return { routes: [...fresh.slice(0, MAX_ROUTES - 1), rest], chosen: rest };
}
