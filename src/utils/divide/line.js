// Splits an area along a drawn line.
import { blend, gapBetween, gapToSegment, shareAlong } from "../geo/plane.js";
import { landOf } from "./ground.js";
import { absorbSlivers, cutRegion } from "./plane/cut.js";
import { after, windingAt } from "./plane/rings.js";
import { ringWelderTo, welderTo } from "./plane/weld.js";
import { DivideRefusal } from "./refusal.js";

// A point that was snapped to an edge on the screen lies this near to the geodesic.
const ON_EDGE_M = 0.02;
const ROUNDING_M = 1e-6;

const segmentsOf = (rings) => rings.flatMap((ring) => ring.map((a, index) => [a, after(ring, index)]));

function ontoEdge(spot, segments) {
  const segment = segments.find(([a, b]) => gapToSegment(a, b, spot) <= ON_EDGE_M);
  return segment ? blend(...segment, shareAlong(...segment, spot)) : spot;
}

/** Where the line from `inner` through `end` leaves the outline, if `end` stops short of it. */
function runOut(inner, end, outlines) {
  const segments = segmentsOf(outlines);
  if (ontoEdge(end, segments) !== end || outlines.every((outline) => windingAt(outline, end) === 0)) return end;
  const sideOf = ({ x, y }) => (end.x - inner.x) * (y - end.y) - (end.y - inner.y) * (x - end.x);
  const [exit] = segments
    .filter(([a, b]) => sideOf(a) > 0 !== sideOf(b) > 0)
    .map(([a, b]) => blend(a, b, sideOf(a) / (sideOf(a) - sideOf(b))))
    .filter((spot) => shareAlong(inner, end, spot) === 1)
    .sort((a, b) => gapBetween(end, a) - gapBetween(end, b));
  return exit ?? end;
}

function reachEdges(path, region) {
  if (gapBetween(path[0], path.at(-1)) <= ON_EDGE_M) return [...path.slice(0, -1), path[0]];
  const outlines = region.map(([outline]) => outline);
  return [runOut(path[1], path[0], outlines), ...path.slice(1, -1), runOut(path.at(-2), path.at(-1), outlines)];
}

/**
 * The pieces that the line through `points` parts `shape` into, numbered by `share` from the north-west on. An end
 * that stops inside the shape runs straight on to its edge.
 */
export function splitByLine(shape, points) {
  const { region, rings, pathOf, pieceOf } = landOf(shape);
  const segments = segmentsOf(rings);
  const drawn = reachEdges(pathOf(points), region).map((spot) => ontoEdge(spot, segments));
  const path = welderTo(rings.flat(), ON_EDGE_M)(drawn);
  if (path.length < 2) throw new DivideRefusal("noCut");
  const parts = absorbSlivers(cutRegion(region.map(ringWelderTo(path, ROUNDING_M)), [path]));
  if (parts.length <= region.length) throw new DivideRefusal("noCut");
  return parts
    .sort((a, b) => a.spot.x - a.spot.y - (b.spot.x - b.spot.y))
    .map(({ polygon }, index) => ({ ...pieceOf(polygon), share: index + 1 }));
}
