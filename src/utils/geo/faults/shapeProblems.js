// What makes an area's figure doubtful. Ring 0 is the outline, and ring 1 the first cut-out.
import Flatbush from "flatbush";
import { crossingAtLevel, doEdgesCross, isSamePlace } from "./crossings.js";
import { planeAround } from "../plane.js";
import { sweepMeetings } from "./sweep.js";

const NO_PROBLEMS = { problems: [], edges: [] };
const PROBLEMS = ["crossing", "holeOutside", "holesOverlap"];
// A scribble can cross itself millions of times; this many are enough to show it.
const MAX_PAIRS = 10_000;
// Only a tangle takes this many tests of two edges.
const MAX_TESTS = 1_000_000;
const MARGIN_M = 0.002;
// An uneven share of a ring's height, so that the level misses the corners of symmetric shapes.
const PROBE_LEVEL = 0.4871;

function linkCorners(points, ring, toPlane) {
  const corners = points.map((point, index) => {
    const { x, y } = toPlane(point);
    return { x, y, ring, index, previous: null, next: null };
  });
  corners.forEach((corner, index) => {
    corner.next = corners[(index + 1) % corners.length];
    corner.next.previous = corner;
  });
  return corners;
}

const boxOf = ({ x, y, next }) => [
  Math.min(x, next.x) - MARGIN_M,
  Math.min(y, next.y) - MARGIN_M,
  Math.max(x, next.x) + MARGIN_M,
  Math.max(y, next.y) + MARGIN_M,
];

/** Gives a function from a box to the edges near it. Most shapes never ask, so the index is built on first use. */
function indexEdges(rings, leftOut) {
  let edges, index;
  return (box) => {
    edges ??= rings.flat().filter((edge) => !leftOut.includes(edge));
    if (edges.length === 0) return [];
    if (!index) {
      index = new Flatbush(edges.length);
      for (const edge of edges) index.add(...boxOf(edge));
      index.finish();
    }
    return index.search(...box).map((position) => edges[position]);
  };
}

const crossingsOf = (edge, others) => others.filter((other) => doEdgesCross(edge, other)).map((other) => [edge, other]);

/** Yields each edge that may cross, with the edges to test it against. */
function* suspectsIn(rings, edgesIn) {
  for (const { touching, crossing } of sweepMeetings(rings)) {
    // A ring that passes through another at a corner is told by the edge that leaves that corner.
    const edges = [...new Set((touching ?? crossing).flatMap((edge) => [edge, edge.next]))];
    for (const edge of edges) yield [edge, touching ? edges : edgesIn(boxOf(edge))];
  }
}

function crossingPairs(rings, edgesIn) {
  const pairs = [];
  let testCount = 0;
  for (const [edge, others] of suspectsIn(rings, edgesIn)) {
    for (const pair of crossingsOf(edge, others)) pairs.push(pair);
    testCount += others.length;
    if (pairs.length > MAX_PAIRS || testCount > MAX_TESTS) break;
  }
  return pairs;
}

/** The edges whose crossings depend on where `corner` is. */
function edgesMovedBy(corner) {
  const edges = new Set([corner.previous, corner, corner.next]);
  for (let edge = corner.next; edge !== corner && isSamePlace(edge, edge.next); edge = edge.next) edges.add(edge.next);
  return [...edges];
}

function levelsOf(corners) {
  let [low, high] = [Infinity, -Infinity];
  for (const { y } of corners) {
    if (y < low) low = y;
    if (y > high) high = y;
  }
  return { low, high };
}

/** For cut-outs that cross nothing: one place inside each tells which rings it lies in. */
function misplacedHoles([outline, ...holes], edgesIn) {
  const outer = holes.length > 0 && levelsOf(outline);
  let testCount = 0;
  return holes.flatMap((hole) => {
    const { low, high } = levelsOf(hole);
    if (low < outer.low - MARGIN_M || high > outer.high + MARGIN_M) return [{ problem: "holeOutside", hole }];
    const y = low + (high - low) * PROBE_LEVEL;
    const walls = hole.map((edge) => crossingAtLevel(edge, y)).filter((x) => x !== null);
    walls.sort((a, b) => a - b);
    if (!(walls[1] - walls[0] > MARGIN_M) || testCount > MAX_TESTS) return [];
    const x = (walls[0] + walls[1]) / 2;

    const around = new Set();
    for (const edge of edgesIn([x, y, Infinity, y])) {
      testCount++;
      const isPassed = edge.ring !== hole[0].ring && (crossingAtLevel(edge, y) ?? x) > x;
      if (isPassed && !around.delete(edge.ring)) around.add(edge.ring);
    }
    if (!around.has(0)) return [{ problem: "holeOutside", hole }];
    return around.size > 1 ? [{ problem: "holesOverlap", hole }] : [];
  });
}

const problemOf = ([a, b]) =>
  a.ring === b.ring ? "crossing" : a.ring === 0 || b.ring === 0 ? "holeOutside" : "holesOverlap";

function report(pairs, rings, edgesIn) {
  const misplaced = pairs.length > 0 ? [] : misplacedHoles(rings, edgesIn);
  if (pairs.length + misplaced.length === 0) return NO_PROBLEMS;
  const found = new Set([...pairs.map(problemOf), ...misplaced.map(({ problem }) => problem)]);
  const edges = [...new Set([...pairs.flat(), ...misplaced.flatMap(({ hole }) => hole)])];
  return {
    problems: PROBLEMS.filter((problem) => found.has(problem)),
    edges: edges.map(({ ring, index }) => ({ ring, index })).sort((a, b) => a.ring - b.ring || a.index - b.index),
  };
}

/**
 * Gives a function from a new place for the corner `loose` ({ ring, index }) to the shape's problems. Only the edges
 * at that corner are tested again.
 */
export function watchShapeProblems({ points, holes }, loose) {
  if (points.length < 3) return () => NO_PROBLEMS;
  const toPlane = planeAround(points);
  const allRings = [points, ...(holes ?? [])].map((ring, number) => linkCorners(ring, number, toPlane));
  const rings = allRings.filter((ring) => ring.length >= 3);
  const corner = loose && allRings[loose.ring].length >= 3 ? allRings[loose.ring][loose.index] : null;

  const moving = corner ? edgesMovedBy(corner) : [];
  const fixedIn = indexEdges(rings, moving);
  const edgesIn = (box) => fixedIn(box).concat(moving);
  const fixedPairs = crossingPairs(rings, edgesIn).filter((pair) => !pair.some((edge) => moving.includes(edge)));

  return (point) => {
    if (corner) Object.assign(corner, toPlane(point));
    const movingPairs = moving.flatMap((edge) => crossingsOf(edge, edgesIn(boxOf(edge))));
    return report(fixedPairs.concat(movingPairs), rings, edgesIn);
  };
}

/**
 * `problems` lists any of "crossing", "holeOutside" and "holesOverlap". `edges` are the ones at fault, each as the
 * { ring, index } of the corner that it leaves.
 */
export const findShapeProblems = (shape) => watchShapeProblems(shape, null)();
