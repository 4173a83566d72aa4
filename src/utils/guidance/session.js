// Navigation as a state machine: idle → routing → navigating ⇄ rerouting → arrived or ended.
// Each function gives the next session, or the same one where its event means nothing in that state.
import { metersBetween } from "../geo/geodesic.js";
import { courseOf } from "../gps/course.js";
import { createRouteLine, locateOnRoute, routePoints } from "./routeLine.js";

const OFF_ROUTE_FIXES = 3;
const REROUTE_INTERVAL_MS = 10_000;
const ARRIVAL_M = 30;

export const IDLE_SESSION = {
  state: "idle",
  routeId: null,
  destLat: null,
  destLng: null,
  offRouteCount: 0,
  route: null,
  line: null,
  alongM: 0,
  position: null,
  course: null,
  reroutedAt: -Infinity,
  hasFailedReroute: false,
};

export const isUnderWay = ({ state }) => state === "navigating" || state === "rerouting";

export const destinationOf = ({ destLat, destLng }) => ({ lat: destLat, lng: destLng });

export const requestRoutes = ({ lat, lng }) => ({ ...IDLE_SESSION, state: "routing", destLat: lat, destLng: lng });

export function followRoute(session, route) {
  if (session.state !== "routing" && session.state !== "rerouting") return session;
  const onRoute = { route, routeId: route.id, line: createRouteLine(route), alongM: 0 };
  return { ...session, ...onRoute, state: "navigating", offRouteCount: 0, hasFailedReroute: false };
}

/** The old route stays, and a later fix that is still off it asks again. */
export const failReroute = (session) =>
  session.state === "rerouting" ? { ...session, state: "navigating", hasFailedReroute: true } : session;

export const endSession = (session) => (isUnderWay(session) ? { ...session, state: "ended" } : session);

/** How far from `destination` a route ends, or 0 where it comes near enough to arrive. */
export function shortfallOf(route, destination) {
  const meters = metersBetween(routePoints(route).at(-1), destination);
  return meters > ARRIVAL_M ? meters : 0;
}

export const isAtDestination = (session) => metersBetween(session.position, destinationOf(session)) <= ARRIVAL_M;

function hasArrived(session, alongM) {
  if (isAtDestination(session)) return true;
  // No road comes within 30 m of a summit or the middle of a park: there the end of the route stands in.
  const isAtEnd = alongM !== null && session.line.lengthM - alongM <= ARRIVAL_M;
  return isAtEnd && shortfallOf(session.route, destinationOf(session)) > 0;
}

export function applyFix(session, position, now) {
  if (!isUnderWay(session)) return session;
  const movedM = session.position ? metersBetween(session.position, position) : 0;
  const alongM = locateOnRoute(session.line, position, session.alongM, movedM);
  // A car that has stopped still faces the way that it came.
  const next = { ...session, position, course: courseOf(position, session.position) ?? session.course };
  if (hasArrived(next, alongM)) return { ...next, state: "arrived" };
  if (alongM !== null) return { ...next, alongM, offRouteCount: 0, hasFailedReroute: false };

  next.offRouteCount += 1;
  const isDue = next.offRouteCount >= OFF_ROUTE_FIXES && now - session.reroutedAt >= REROUTE_INTERVAL_MS;
  return isDue && session.state === "navigating" ? { ...next, state: "rerouting", reroutedAt: now } : next;
}
