// The globe is seen from far away, north up. A view is { lat, lng, radius }: the point that faces the user, and the
// Earth's radius on screen in points. A frame is where that is drawn: { x, y, width, height }, x and y its centre.
import { dot, vectorOf } from "../geo/sphere.js";
import { wrapLng } from "../geo/viewport.js";
import { clamp, RADIANS } from "../math.js";

// About 80 m a point, at which one valley fills a phone's screen.
export const MAX_RADIUS = 81_920;
// Near the rim and the poles, keeping the ground under a finger would take a wild spin.
const MIN_GRIP = 0.2;
// Close up, a pole is near only within this many points, so that Svalbard is held like any other place.
const POLE_POINTS = 120;
const gripAtPole = (radius) => Math.min(MIN_GRIP, POLE_POINTS / radius);

/** `project` takes a vector, and its `depth` runs from 1 in the middle through 0 at the rim to -1 at the back. */
export function createProjection(view, frame) {
  const right = vectorOf({ lat: 0, lng: view.lng + 90 });
  const up = vectorOf({ lat: view.lat + 90, lng: view.lng });
  const front = vectorOf(view);
  const farthest = Math.hypot(Math.max(frame.x, frame.width - frame.x), Math.max(frame.y, frame.height - frame.y));
  return {
    radius: view.radius,
    right,
    up,
    front,
    /** The angle from the middle beyond which nothing is on screen, `margin` points included. */
    reach: (margin = 0) => Math.asin(Math.min(1, (farthest + margin) / view.radius)),
    isOnScreen: ({ x, y }, margin) =>
      x > -margin && y > -margin && x < frame.width + margin && y < frame.height + margin,
    project: (vector) => ({
      x: frame.x + dot(vector, right) * view.radius,
      y: frame.y - dot(vector, up) * view.radius,
      depth: dot(vector, front),
    }),
  };
}

function surfaceAt(point, radius, frame) {
  const [x, y] = [(point.x - frame.x) / radius, (frame.y - point.y) / radius];
  return { x, y, z: Math.sqrt(Math.max(0, 1 - x * x - y * y)) };
}

/** The view after the globe has rolled by `x` and `y` points at its middle. */
export function rollView({ lat, lng, radius }, { x, y }) {
  const pointsPerDegree = radius * RADIANS;
  return {
    lat: clamp(lat + y / pointsPerDegree, -90, 90),
    lng: wrapLng(lng - x / pointsPerDegree / Math.max(2 * gripAtPole(radius), Math.cos(lat * RADIANS))),
    radius,
  };
}

/** The view of this `radius` in which the ground that was under `from` is under `to`. */
export function dragView(view, frame, { from, to, radius }) {
  const [before, after] = [surfaceAt(from, view.radius, frame), surfaceAt(to, radius, frame)];
  const [sinTilt, cosTilt] = [Math.sin(view.lat * RADIANS), Math.cos(view.lat * RADIANS)];
  // The held point's height above the equator, and its distance in front of the axis before and after.
  const height = before.y * cosTilt + before.z * sinTilt;
  const aheadBefore = before.z * cosTilt - before.y * sinTilt;
  const aheadAfter = Math.sqrt(Math.max(0, 1 - height ** 2 - after.x ** 2));
  if (Math.min(before.z, after.z) < MIN_GRIP || Math.min(aheadBefore, aheadAfter) < gripAtPole(radius)) {
    return rollView({ ...view, radius }, { x: to.x - from.x, y: to.y - from.y });
  }
  return {
    lat: clamp((Math.atan2(height, aheadAfter) - Math.atan2(after.y, after.z)) / RADIANS, -90, 90),
    lng: wrapLng(view.lng + (Math.atan2(before.x, aheadBefore) - Math.atan2(after.x, aheadAfter)) / RADIANS),
    radius,
  };
}
