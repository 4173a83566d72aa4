// Which cameras' pictures stand for the part of the globe in view.
import { dot } from "../geo/sphere.js";
import { clamp } from "../math.js";
import { spotKey, STANDING } from "./clusters.js";

// Each picture costs the backend a download, and from orbit a few cover enough of the Earth.
const MOST_PICTURES = { far: 10, close: 24, closeFromRadius: 600 };
const PICTURE_RADIUS = { far: 20, close: 27 };

/** The size of a marker that shows a picture. */
export const pictureRadiusAt = (globeRadius) =>
  PICTURE_RADIUS.far + (PICTURE_RADIUS.close - PICTURE_RADIUS.far) * clamp(Math.log2(globeRadius / 400) / 4, 0, 1);

/**
 * The `spotKey`s of the cameras to show: the best of each marker in full view, those that work and are in daylight
 * first. Where markers are few, their other cameras follow. `sun` is a vector.
 */
export function pictureSpots(markers, projection, sun) {
  const most = MOST_PICTURES[projection.radius < MOST_PICTURES.closeFromRadius ? "far" : "close"];
  const merit = ({ best }) => (best.standing >= STANDING.still ? 2 : 0) + (dot(best, sun) > 0 ? 1 : 0);
  const spots = new Set();
  let clusters = markers
    .filter((marker) => marker.opacity === 1 && projection.isOnScreen(marker, 0))
    .map(({ cluster }) => cluster);
  while (clusters.length > 0) {
    const playable = clusters.filter(({ best }) => best.standing > STANDING.link);
    for (const { best } of playable.sort((a, b) => merit(b) - merit(a) || b.count - a.count)) spots.add(spotKey(best));
    // Reading a level below makes all of it.
    if (spots.size >= most) break;
    clusters = playable.flatMap(({ members }) => (members[0].members ? members : []));
  }
  return [...spots].slice(0, most);
}
