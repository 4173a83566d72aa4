const RADIANS = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_000;
// The projection ends at the horizon; points beyond it are kept finite.
const MIN_DEPTH = 0.01;

function unitVector({ lat, lng }) {
  const ring = Math.cos(lat * RADIANS);
  return [ring * Math.cos(lng * RADIANS), ring * Math.sin(lng * RADIANS), Math.sin(lat * RADIANS)];
}

/**
 * Gives a function from a point to { x, y } in meters on the plane that touches the Earth amid `points`. Shortest
 * paths are straight on it (it is gnomonic), also across the antimeridian and round a pole.
 */
export function planeAround(points) {
  const sum = [0, 0, 0];
  const stride = Math.ceil(points.length / 64);
  for (let index = 0; index < points.length; index += stride) {
    unitVector(points[index]).forEach((part, axis) => (sum[axis] += part));
  }
  const lng = Math.atan2(sum[1], sum[0]);
  const lat = Math.atan2(sum[2], Math.hypot(sum[0], sum[1]));
  const [sinLat, cosLat] = [Math.sin(lat), Math.cos(lat)];

  return (point) => {
    const ring = Math.cos(point.lat * RADIANS);
    const height = Math.sin(point.lat * RADIANS);
    const turn = point.lng * RADIANS - lng;
    const ahead = ring * Math.cos(turn);
    const scale = EARTH_RADIUS_M / Math.max(MIN_DEPTH, sinLat * height + cosLat * ahead);
    return { x: ring * Math.sin(turn) * scale, y: (cosLat * height - sinLat * ahead) * scale };
  };
}

export const gapBetween = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const blend = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** How far along the segment, from 0 to 1, its nearest place to `spot` lies. */
export function shareAlong(a, b, spot) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  return Math.max(0, Math.min(1, ((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1)));
}

export const gapToSegment = (a, b, spot) => gapBetween(spot, blend(a, b, shareAlong(a, b, spot)));
