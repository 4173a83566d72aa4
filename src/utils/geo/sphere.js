// Points as unit vectors, which order by distance and average without trouble at the antimeridian.
import { clamp, RADIANS } from "../math.js";

export const EARTH_RADIUS_M = 6_371_000;

/** A point on the unit sphere: y is north, and z passes through 0°, 0°. */
export function vectorOf({ lat, lng }) {
  const ring = Math.cos(lat * RADIANS);
  return { x: ring * Math.sin(lng * RADIANS), y: Math.sin(lat * RADIANS), z: ring * Math.cos(lng * RADIANS) };
}

/** The point that a vector of any length aims at. */
export const pointTowards = ({ x, y, z }) => ({
  lat: Math.atan2(y, Math.hypot(x, z)) / RADIANS,
  lng: Math.atan2(x, z) / RADIANS,
});

export const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

export const angleBetween = (a, b) => Math.acos(clamp(dot(a, b), -1, 1));
