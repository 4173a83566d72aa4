import { clamp, RADIANS } from "../math.js";
import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M } from "./shortEdges.js";
import { pointTowards, vectorOf } from "./sphere.js";
import { wrapLng } from "./viewport.js";

// The projection ends at the horizon; points beyond it are kept finite.
const MIN_DEPTH_M = 64_000;
const SQUASH = 1 - ECCENTRICITY_SQUARED;

const normalRadius = (sinLat) => EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);

export function middleOf(points) {
  const sum = { x: 0, y: 0, z: 0 };
  const stride = Math.ceil(points.length / 64);
  for (let index = 0; index < points.length; index += stride) {
    const { x, y, z } = vectorOf(points[index]);
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  return pointTowards(sum);
}

/**
 * The plane that touches the ellipsoid amid `points`: `toPlane(point)` gives { x, y } in meters east and north, and
 * `toPoint(spot)` leads back. It is gnomonic, seen from where the middle's vertical meets the Earth's axis, so shortest
 * paths are straight on it, also across the antimeridian and round a pole.
 */
export function flatMapAround(points) {
  const { lat, lng } = middleOf(points);
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  const eyeDepth = normalRadius(sinLat);
  const eyeDrop = eyeDepth * ECCENTRICITY_SQUARED * sinLat;

  function toPlane(point) {
    const sine = Math.sin(point.lat * RADIANS);
    const radius = normalRadius(sine);
    const ring = radius * Math.cos(point.lat * RADIANS);
    const height = radius * SQUASH * sine + eyeDrop;
    const turn = (point.lng - lng) * RADIANS;
    const ahead = ring * Math.cos(turn);
    const scale = eyeDepth / Math.max(MIN_DEPTH_M, sinLat * height + cosLat * ahead);
    return { x: ring * Math.sin(turn) * scale, y: (cosLat * height - sinLat * ahead) * scale };
  }

  function toPoint({ x, y }) {
    const ahead = eyeDepth * cosLat - y * sinLat;
    const height = eyeDepth * sinLat + y * cosLat;
    const ring = Math.hypot(ahead, x);
    // Where the ray from the eye leaves the ellipsoid.
    const a = SQUASH * ring * ring + height * height;
    const b = height * eyeDrop;
    const reach = (b + Math.sqrt(b * b - a * (eyeDrop * eyeDrop - SQUASH * EQUATOR_RADIUS_M ** 2))) / a;
    return {
      lat: Math.atan2(reach * height - eyeDrop, SQUASH * reach * ring) / RADIANS,
      lng: wrapLng(lng + Math.atan2(x, ahead) / RADIANS),
    };
  }

  return { toPlane, toPoint };
}

export const planeAround = (points) => flatMapAround(points).toPlane;

export const ORIGIN = { x: 0, y: 0 };

export const gapBetween = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const blend = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** How far along the segment, from 0 to 1, its nearest place to `spot` lies. */
export function shareAlong(a, b, spot) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  return clamp(((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
}

export const gapToSegment = (a, b, spot) => gapBetween(spot, blend(a, b, shareAlong(a, b, spot)));
