import { boundsOf } from "../geo/bounds.js";
import { angleBetween, EARTH_RADIUS_M, vectorOf } from "../geo/sphere.js";
import { wrapLng } from "../geo/viewport.js";
import { clamp, RADIANS } from "../math.js";
import { camerasOf, radiusOfLevel } from "./clusters.js";
import { MAX_RADIUS } from "./projection.js";

// The share of the home view's radius that cameras are fitted into.
const FIT = 0.85;
// A country's far islands would otherwise shrink its mainland to a speck.
const FOCUS = { reach: 30 * RADIANS, share: 0.9, maxRadius: 4000 };
// The angle around a town that a flight to it shows.
const SPOT_REACH = 25_000 / EARTH_RADIUS_M;

const radiusToFit = (angle, homeRadius) => (FIT * homeRadius) / Math.sin(clamp(angle, 1e-6, Math.PI / 2));

/** What the app lists: every camera in the box around `members`, so the count takes in neighbours inside it. */
function spotOf(members, cameras) {
  const { south, west, north, east } = boundsOf(members);
  const middle = (west + east) / 2;
  const isInside = ({ lat, lng }) =>
    lat >= south && lat <= north && Math.abs(wrapLng(lng - middle)) <= (east - west) / 2 + 1e-6;
  const box = [south, wrapLng(west), north, wrapLng(east)].map((degrees) => Number(degrees.toFixed(4)));
  return { lat: members[0].lat, lng: members[0].lng, count: cameras.filter(isInside).length, box };
}

/** What a tap on `cluster` does: `{ view }` in which it falls apart, or `{ spot }` if no view is close enough. */
export function openCluster(cluster, { cameras, homeRadius }) {
  let fork = cluster;
  while (fork.members?.length === 1) fork = fork.members[0];
  let forkLevel = -1;
  for (let below = fork; below.members; below = below.members[0]) forkLevel++;
  const members = camerasOf(fork);
  if (forkLevel <= 0) return { spot: spotOf(members, cameras) };

  const { south, west, north, east } = boundsOf(members);
  const middle = { lat: (south + north) / 2, lng: wrapLng((west + east) / 2) };
  const axis = vectorOf(middle);
  const spread = members.reduce((widest, camera) => Math.max(widest, angleBetween(axis, camera)), 0);
  return {
    view: { ...middle, radius: clamp(radiusToFit(spread, homeRadius), radiusOfLevel(forkLevel - 1), MAX_RADIUS) },
  };
}

function viewOfSpot({ lat, lng, radiusM = 0 }, { cameras, homeRadius }) {
  const axis = vectorOf({ lat, lng });
  const nearest = cameras.reduce((least, camera) => Math.min(least, angleBetween(axis, camera)), Infinity);
  const spread = Math.max(SPOT_REACH, radiusM / EARTH_RADIUS_M, cameras.length > 0 ? nearest : 0);
  return { lat, lng, radius: clamp(radiusToFit(spread, homeRadius), homeRadius, MAX_RADIUS) };
}

/** The view of `point` that holds most of the `cameras` in its part of the world or, if it `isSpot`, the nearest and its `radiusM`. */
export function viewAround(point, { cameras, homeRadius }) {
  if (point.isSpot) return viewOfSpot(point, { cameras, homeRadius });
  const axis = vectorOf(point);
  const angles = Float64Array.from(cameras, (camera) => angleBetween(axis, camera))
    .filter((angle) => angle < FOCUS.reach)
    .sort();
  const spread = angles[Math.ceil(angles.length * FOCUS.share) - 1] ?? FOCUS.reach;
  return {
    lat: point.lat,
    lng: point.lng,
    radius: clamp(radiusToFit(spread, homeRadius), homeRadius, FOCUS.maxRadius),
  };
}
