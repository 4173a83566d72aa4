import { subsolarPoint } from "../../../src/utils/geo/sun.js";
import { waitFor } from "../../../src/utils/webcams/twilight.js";

// While the edge of night crosses an ocean, it has too few for a tour. Those whose turn comes next then fill the list.
const FEWEST = 2;
const FILLED = 6;

/** The working cameras among the indexes `matches` where `event` is now, the closest to its moment first. */
export function atEdgeOfNight(matches, event, { lat, lng, liveUntil }, now) {
  const sun = subsolarPoint(new Date(now));
  const [present, coming] = [[], []];
  for (const at of matches) {
    if (!(liveUntil[at] > now)) continue;
    const { minutes, isNow } = waitFor(event, { lat: lat[at], lng: lng[at] }, sun);
    if (!Number.isNaN(minutes)) (isNow ? present : coming).push({ at, gap: Math.abs(minutes) });
  }
  const inOrder = (found) => found.sort((a, b) => a.gap - b.gap).map(({ at }) => at);
  const found = inOrder(present);
  return found.length >= FEWEST ? found : [...found, ...inOrder(coming)].slice(0, FILLED);
}
