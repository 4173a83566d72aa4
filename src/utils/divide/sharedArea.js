// Tells overlapping shapes from neighbours without building any geometry. It works in degrees, so it suits small shapes.
import { footprintOf } from "../geo/footprint.js";
import { outlineOf } from "../geo/shape.js";
import { wrapLng } from "../geo/viewport.js";
import { after, oriented, polygonArea } from "./plane/rings.js";

/** A shape's edges in degrees from the middle of its box, west to east, each with 1 on top of the ground or -1 under it. */
export function traceEdges(shape) {
  const { middle } = footprintOf(shape);
  const spotOf = ({ lat, lng }) => ({ x: wrapLng(lng - middle.lng), y: lat - middle.lat });
  const rings = oriented([outlineOf(shape), ...(shape.holes ?? [])].map((ring) => ring.map(spotOf)));
  const edges = rings.flatMap((ring) =>
    ring.flatMap((a, index) => {
      const b = after(ring, index);
      const [from, to] = a.x < b.x ? [a, b] : [b, a];
      const slope = (to.y - from.y) / (to.x - from.x);
      return a.x === b.x ? [] : { west: from.x, east: to.x, y: from.y, slope, sign: a.x < b.x ? -1 : 1 };
    }),
  );
  return { middle, edges: edges.sort((a, b) => a.west - b.west), area: polygonArea(rings) };
}

/** The ground that both cover, from the area between each two edges that lie one above the other. */
export function sharedArea(own, other) {
  const [dx, dy] = [wrapLng(other.middle.lng - own.middle.lng), other.middle.lat - own.middle.lat];
  let area = 0;
  let next = 0;
  let open = [];
  for (const a of own.edges) {
    while (next < other.edges.length && other.edges[next].west + dx < a.east) open.push(other.edges[next++]);
    if (open.length > 0) open = open.filter((b) => b.east + dx > a.west);
    for (let index = 0; index < open.length; index++) {
      const b = open[index];
      const west = a.west > b.west + dx ? a.west : b.west + dx;
      const width = (a.east < b.east + dx ? a.east : b.east + dx) - west;
      if (width <= 0) continue;
      const first = a.y + a.slope * (west - a.west) - (b.y + dy + b.slope * (west - b.west - dx));
      const last = first + (a.slope - b.slope) * width;
      const gap = first * last < 0 ? (first * first + last * last) / (first - last) : first + last;
      area -= (a.sign * b.sign * (gap < 0 ? -gap : gap) * width) / 4;
    }
  }
  return area;
}
