// The ground that regions cover more than once, without building any shape. It is what the stretches of their edges
// enclose that run inside another region, so only the edges' crossings are needed.
import { blend } from "../../geo/plane.js";
import { EQUATOR_RADIUS_M } from "../../geo/shortEdges.js";
import { windingAt } from "./rings.js";

// Each region is nudged by less than this, and each differently, so that no two edges coincide.
const NUDGE_M = 1e-7;

/** `rings` have the ground to their left. `number` is the region's own. */
export function traceRegion(rings, number) {
  const [dx, dy] = [NUDGE_M * Math.sin(number * 12.9898), NUDGE_M * Math.cos(number * 78.233)];
  const loops = rings.map((ring) => {
    const spots = ring.map(({ x, y }) => ({ x: x + dx, y: y + dy }));
    const edges = spots.map((a, index) => {
      const b = spots[index + 1] ?? spots[0];
      const isEastward = a.x < b.x;
      return { a, b, west: isEastward ? a.x : b.x, east: isEastward ? b.x : a.x, crossings: null };
    });
    return { spots, edges, depth: 0 };
  });
  return { loops, edges: loops.flatMap(({ edges }) => edges).sort((a, b) => a.west - b.west) };
}

const sideOf = ({ a, b }, spot) => (b.x - a.x) * (spot.y - a.y) - (b.y - a.y) * (spot.x - a.x);

function noteCrossing(own, other) {
  const from = sideOf(other, own.a);
  const to = sideOf(other, own.b);
  if (from > 0 === to > 0) return;
  const otherFrom = sideOf(own, other.a);
  const otherTo = sideOf(own, other.b);
  if (otherFrom > 0 === otherTo > 0) return;
  const share = from / (from - to);
  // Both edges get the very same spot, or a crossing at a hair's angle would leave a gap.
  const spot = blend(own.a, own.b, share);
  (own.crossings ??= []).push({ spot, share, step: to > 0 ? 1 : -1 });
  (other.crossings ??= []).push({ spot, share: otherFrom / (otherFrom - otherTo), step: to > 0 ? -1 : 1 });
}

function noteDepths(own, other) {
  for (const loop of own.loops) for (const { spots } of other.loops) loop.depth += windingAt(spots, loop.spots[0]);
}

/** Notes on two traced regions where each runs inside the other. */
export function compareRegions(own, other) {
  noteDepths(own, other);
  noteDepths(other, own);
  let next = 0;
  let open = [];
  for (const edge of own.edges) {
    while (next < other.edges.length && other.edges[next].west <= edge.east) open.push(other.edges[next++]);
    if (open.length > 0) open = open.filter(({ east }) => east >= edge.west);
    for (let index = 0; index < open.length; index++)
      if (open[index].west <= edge.east) noteCrossing(edge, open[index]);
  }
}

/** The signed area, on the Earth, of the triangle between the plane's origin and two of its spots. */
function fanArea(a, b) {
  const square = EQUATOR_RADIUS_M ** 2;
  const [first, second] = [
    Math.sqrt(1 + (a.x * a.x + a.y * a.y) / square),
    Math.sqrt(1 + (b.x * b.x + b.y * b.y) / square),
  ];
  const depth = first * second + first + second + 1 + (a.x * b.x + a.y * b.y) / square;
  return 2 * square * Math.atan2((a.x * b.y - a.y * b.x) / square, depth);
}

/** A region's part of the m² covered more than once, after it has been compared with all that are near it. */
export function coveredPart({ loops }) {
  let area = 0;
  for (const loop of loops) {
    let { depth } = loop;
    for (const { a, b, crossings } of loop.edges) {
      let from = a;
      for (const { spot, step } of crossings?.sort((first, second) => first.share - second.share) ?? []) {
        if (depth > 0) area += fanArea(from, spot);
        from = spot;
        depth += step;
      }
      if (depth > 0) area += fanArea(from, b);
    }
  }
  return area;
}
