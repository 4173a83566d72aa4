// Finds where rings meet by moving a line across them from west to east (Shamos and Hoey). Only edges that lie next to
// each other on that line are compared, so the work is near-linear however long and slanted the edges are.
const ON_LINE_M = 1e-6;

const compareSpots = (a, b) => a.x - b.x || a.y - b.y;

/** Meters from the segment's line to `spot`, which are positive above it. */
const heightOver = ({ west, dx, dy }, spot) => dx * (spot.y - west.y) - dy * (spot.x - west.x);

const bySlope = (a, b) => a.dy * b.dx - a.dx * b.dy;

/** Each corner that has an edge of some length, in the order of the sweep, with the segments that meet in it. */
function stopsOf(rings) {
  const stops = [];
  for (const ring of rings) {
    const first = stops.length;
    let arriving = null;
    for (let index = 0; index < ring.length; index++) {
      const edge = ring[index];
      const order = compareSpots(edge, edge.next);
      if (order === 0) continue;
      const west = order < 0 ? edge : edge.next;
      const east = order < 0 ? edge.next : edge;
      const run = east.x - west.x;
      const rise = east.y - west.y;
      const length = Math.sqrt(run * run + rise * rise);
      const leaving = { edge, west, east, dx: run / length, dy: rise / length };
      stops.push({ x: edge.x, y: edge.y, arriving, leaving });
      arriving = leaving;
    }
    if (arriving) stops[first].arriving = arriving;
  }
  return stops.sort(compareSpots);
}

function countBelow(active, spot) {
  let low = 0;
  let high = active.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (heightOver(active[middle], spot) > ON_LINE_M) low = middle + 1;
    else high = middle;
  }
  return low;
}

const changePlaces = (lower, upper) =>
  compareSpots(lower.east, upper.east) < 0
    ? heightOver(upper, lower.east) > ON_LINE_M
    : heightOver(lower, upper.east) < -ON_LINE_M;

/**
 * Yields `{ touching }`, the edges that meet in one spot, and `{ crossing }`, two edges that cross. Those two then leave
 * the sweep, so their other meetings are not yielded. `rings` hold linked corners, as in crossings.js.
 */
export function* sweepMeetings(rings) {
  const stops = stopsOf(rings);
  // The segments that the line cuts, from south to north.
  const active = [];

  for (let index = 0; index < stops.length;) {
    const spot = stops[index];
    const start = countBelow(active, spot);
    let end = start;
    while (end < active.length && heightOver(active[end], spot) >= -ON_LINE_M) end++;

    const meeting = active.slice(start, end);
    for (; index < stops.length && compareSpots(stops[index], spot) === 0; index++) {
      const { arriving, leaving } = stops[index];
      if (arriving.west !== arriving.edge) meeting.push(arriving);
      if (leaving.west === leaving.edge) meeting.push(leaving);
    }
    if (meeting.length > 2 || meeting.some((one) => one !== spot.arriving && one !== spot.leaving)) {
      yield { touching: meeting.map(({ edge }) => edge) };
    }

    const onward = meeting.filter(({ east }) => compareSpots(east, spot) > 0);
    if (onward.length === 1 && end - start === 1) active[start] = onward[0];
    else active.splice(start, end - start, ...onward.sort(bySlope));

    // From the highest new pair of neighbours down. Each removal makes another pair.
    for (let upper = start + onward.length, lowest = start; upper >= lowest && upper > 0; upper--) {
      if (upper >= active.length || !changePlaces(active[upper - 1], active[upper])) continue;
      yield { crossing: active.splice(upper - 1, 2).map(({ edge }) => edge) };
      lowest = Math.min(lowest, upper - 1);
    }
  }
}
