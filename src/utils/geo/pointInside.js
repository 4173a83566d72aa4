import { wrapLng } from "./viewport.js";

/** The middle of the widest stretch of `rings` along the parallel `lat`, which lies inside them whatever their form. */
export function pointInside(rings, { lat, lng }) {
  const crossings = [];
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index++) {
      const a = ring[index];
      const b = ring[(index + 1) % ring.length];
      if (a.lat > lat === b.lat > lat) continue;
      crossings.push(wrapLng(a.lng - lng) + (wrapLng(b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat));
    }
  }
  crossings.sort((a, b) => a - b);
  let widest = 0;
  let offset = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    const width = crossings[index] - crossings[index - 1];
    if (width <= widest) continue;
    widest = width;
    offset = crossings[index] - width / 2;
  }
  return widest > 0 ? { lat, lng: wrapLng(lng + offset) } : rings[0][0];
}
