// Cameras are clustered once for each halving of the globe's size. Level 0 is the closest view.
// A cluster is a unit vector with { count, live, tally, best, members, parent }. It stands on one of its own cameras, so it
// is never out at sea. `tally` counts by category, and `members` are clusters of the level below, or cameras.
// `best` is its camera of the highest standing. clusterTree.js makes them.
import { vectorOf } from "../geo/sphere.js";
import { clamp } from "../math.js";
import { MAX_RADIUS } from "./projection.js";

// The least distance between markers on screen, in points: a thumb's width.
export const MARKER_SPACING = 44;
export const TOP_LEVEL = 10;
const UNITS_PER_DEGREE = 1e4;
// Only video is live. A still that works has the next bit instead, and a link the one after.
const [LIVE_FLAG, STILL_FLAG, LINK_FLAG] = [4, 8, 16];

/** How much a camera has to show. */
export const STANDING = { link: 0, unknown: 1, still: 2, live: 3 };

function standingOf(flags) {
  if (flags & LIVE_FLAG) return STANDING.live;
  if (flags & STILL_FLAG) return STANDING.still;
  return flags & LINK_FLAG ? STANDING.link : STANDING.unknown;
}

/** A position as the backend's `spots` parameter has it. */
export const spotKey = ({ lat, lng }) => `${Math.round(lat * UNITS_PER_DEGREE)},${Math.round(lng * UNITS_PER_DEGREE)}`;

export const radiusOfLevel = (level) => MAX_RADIUS / 2 ** level;
export const levelAt = (radius) => clamp(Math.ceil(Math.log2(MAX_RADIUS / radius) - 1e-6), 0, TOP_LEVEL);

/** The camera at `index` in the backend's columns of `{ lat, lng, flags }`. */
export function cameraAt(markers, index) {
  const [lat, lng] = [markers.lat[index] / UNITS_PER_DEGREE, markers.lng[index] / UNITS_PER_DEGREE];
  const { x, y, z } = vectorOf({ lat, lng });
  const flags = markers.flags[index];
  return { x, y, z, lat, lng, category: flags % LIVE_FLAG, standing: standingOf(flags) };
}

export const camerasOf = (cluster) => (cluster.members ? cluster.members.flatMap(camerasOf) : [cluster]);

/** The clusters that hold the camera nearest to `point`, from level 0 up; none if no camera is at that spot. */
export function clustersAt({ cameras }, point) {
  const { x, y, z } = vectorOf(point);
  let nearest = null;
  let least = MARKER_SPACING / MAX_RADIUS;
  for (const camera of cameras) {
    const distance = Math.hypot(camera.x - x, camera.y - y, camera.z - z);
    if (distance < least) [nearest, least] = [camera, distance];
  }
  const chain = [];
  for (let cluster = nearest?.parent; cluster; cluster = cluster.parent) chain.push(cluster);
  return chain;
}
