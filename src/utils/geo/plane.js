import { clamp, RADIANS } from "../math.js";
import { pointTowards, vectorOf } from "./sphere.js";

const EARTH_RADIUS_M = 6_371_000;
// The projection ends at the horizon; points beyond it are kept finite.
const MIN_DEPTH = 0.01;

/**
 * Gives a function from a point to { x, y } in meters on the plane that touches the Earth amid `points`. Shortest
 * paths are straight on it (it is gnomonic), also across the antimeridian and round a pole.
 */
export function planeAround(points) {
  const sum = { x: 0, y: 0, z: 0 };
  const stride = Math.ceil(points.length / 64);
  for (let index = 0; index < points.length; index += stride) {
    const { x, y, z } = vectorOf(points[index]);
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  const { lat, lng } = pointTowards(sum);
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];

  return (point) => {
    const ring = Math.cos(point.lat * RADIANS);
    const height = Math.sin(point.lat * RADIANS);
    const turn = (point.lng - lng) * RADIANS;
    const ahead = ring * Math.cos(turn);
    const scale = EARTH_RADIUS_M / Math.max(MIN_DEPTH, sinLat * height + cosLat * ahead);
    return { x: ring * Math.sin(turn) * scale, y: (cosLat * height - sinLat * ahead) * scale };
  };
}

export const ORIGIN = { x: 0, y: 0 };

export const gapBetween = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const blend = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** How far along the segment, from 0 to 1, its nearest place to `spot` lies. */
export function shareAlong(a, b, spot) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  return clamp(((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
}

export const gapToSegment = (a, b, spot) => gapBetween(spot, blend(a, b, shareAlong(a, b, spot)));
