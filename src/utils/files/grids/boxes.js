// A box is [west, south, east, north], and crosses the antimeridian where its west is the greater.
const widthOf = ([west, , east]) => (east >= west ? east - west : east - west + 360);
const eastOf = (lng, west) => (((lng - west) % 360) + 360) % 360;

/** How many degrees a point lies outside a box. */
export function degreesOutside({ lat, lng }, box) {
  const along = eastOf(lng, box[0]);
  return Math.max(0, box[1] - lat, lat - box[3], Math.min(along - widthOf(box), 360 - along));
}

/** What two boxes share, in square degrees. */
export function overlapOf(a, b) {
  const start = eastOf(b[0], a[0]);
  const sharedFrom = (from) => Math.max(0, Math.min(widthOf(a), from + widthOf(b)) - Math.max(0, from));
  return (sharedFrom(start) + sharedFrom(start - 360)) * Math.max(0, Math.min(a[3], b[3]) - Math.max(a[1], b[1]));
}
