import { RADIANS, wrapHeading } from "../math.js";

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"];

export const compassPointOf = (heading) => COMPASS_POINTS[Math.round(wrapHeading(heading) / 45) % 8];

const cross = (a, b) => ({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });

/**
 * Where the top edge of a phone points, in degrees from magnetic north, at any tilt. `field` is the magnetic field and
 * `up` points away from the ground, both in the phone's axes. Null while the field reads zero, as it does uncalibrated.
 */
export function magneticHeading(field, up) {
  const east = cross(field, up);
  const north = cross(up, east);
  if (Math.hypot(east.x, east.y, east.z) < 1e-6) return null;
  return wrapHeading(Math.atan2(east.y * Math.hypot(up.x, up.y, up.z), north.y) / RADIANS);
}
