// The ground inside an outline whose edges cross, less its cut-outs. A signed sum would cancel a bow tie's halves and
// count a scribble's ground many times. Here it is cut into level strips, each measured once along its middle.
import { planeAround } from "../plane.js";
import { EQUATOR_RADIUS_M } from "../shortEdges.js";

// Strips that end at every corner and crossing are exact. Past this many looks at an edge, even ones stand in.
const MAX_WORK = 600_000;
const EVEN_STRIPS = { fewest: 16, usual: 128 };

/** Edges that are not level, lowest first. `turn` is 1 for one that runs north, and -1 for one that runs south. */
function edgesOf(rings) {
  const toPlane = planeAround(rings[0]);
  const edges = [];
  rings.forEach((points, ring) => {
    const spots = points.map(toPlane);
    spots.forEach((a, index) => {
      const b = spots[(index + 1) % spots.length];
      if (a.y === b.y) return;
      const [foot, head] = a.y < b.y ? [a, b] : [b, a];
      const slope = (head.x - foot.x) / (head.y - foot.y);
      edges.push({ ring, turn: Math.sign(b.y - a.y), low: foot.y, high: head.y, footX: foot.x, slope, x: 0 });
    });
  });
  return edges.sort((a, b) => a.low - b.low);
}

const xAt = (edge, y) => edge.footX + edge.slope * (y - edge.low);

/** Gives a function from a level, each higher than the last, to the edges that reach it. */
function climb(edges) {
  let [next, reached] = [0, []];
  return (y) => {
    while (next < edges.length && edges[next].low <= y) reached.push(edges[next++]);
    return (reached = reached.filter((edge) => edge.high > y));
  };
}

function sortAt(edges, y) {
  for (const edge of edges) edge.x = xAt(edge, y);
  return edges.sort((a, b) => a.x - b.x);
}

/** The ground from the plane's middle to `x`, for each meter of height at `y`. The plane stretches what lies far out. */
function groundTo(x, y) {
  const stretch = 1 + (y / EQUATOR_RADIUS_M) ** 2;
  return x / (stretch * Math.sqrt(stretch + (x / EQUATOR_RADIUS_M) ** 2));
}

/** How much of the level `y` the outline winds round, and no cut-out does. */
function widthAt(edges, y) {
  const windings = [0];
  let [width, holeCount, from] = [0, 0, 0];
  for (const { ring, turn, x } of sortAt(edges, y)) {
    if (windings[0] !== 0 && holeCount === 0) width += groundTo(x, y) - groundTo(from, y);
    const before = windings[ring] ?? 0;
    windings[ring] = before + turn;
    if (ring > 0) holeCount += (before === 0) - (windings[ring] === 0);
    from = x;
  }
  return width;
}

const evenLevels = (low, high, count) =>
  Array.from({ length: count + 1 }, (_, step) => low + ((high - low) * step) / count);

const inOrder = (levels) => [...new Set(levels)].sort((a, b) => a - b);

/** `levels` with those at which two edges cross, or null where that is too much work. */
function withCrossings(edges, levels) {
  const edgesAt = climb(edges);
  const found = [...levels];
  let work = 0;
  for (let step = 1; step < levels.length; step++) {
    const [low, high] = [levels[step - 1], levels[step]];
    const row = sortAt(edgesAt(low), low);
    // Each swap that brings them into their order at the top is one crossing.
    for (let index = 1; index < row.length; index++) {
      for (let at = index; at > 0 && xAt(row[at - 1], high) > xAt(row[at], high); at--) {
        const [left, right] = [row[at - 1], row[at]];
        const y = low + (right.x - left.x) / (left.slope - right.slope);
        if (y > low && y < high) found.push(y);
        [row[at - 1], row[at]] = [right, left];
        if ((work += y > low ? row.length : 1) > MAX_WORK) return null;
      }
    }
    if ((work += row.length) > MAX_WORK) return null;
  }
  return inOrder(found);
}

/** In m². `rings` are the outline, then the cut-outs. */
export function enclosedGround(rings) {
  const edges = edgesOf(rings);
  const outline = edges.filter(({ ring }) => ring === 0);
  if (outline.length === 0) return 0;
  const [low, high] = [outline[0].low, outline.reduce((top, edge) => Math.max(top, edge.high), -Infinity)];
  const corners = edges.flatMap((edge) => [edge.low, edge.high]).filter((y) => y > low && y < high);
  const edgesPerLevel = edges.reduce((sum, edge) => sum + Math.min(1, (edge.high - edge.low) / (high - low)), 0);
  const levels =
    withCrossings(edges, inOrder([...corners, ...evenLevels(low, high, EVEN_STRIPS.usual)])) ??
    evenLevels(low, high, Math.max(EVEN_STRIPS.fewest, Math.round(MAX_WORK / 2 / edgesPerLevel)));

  const edgesAt = climb(edges);
  let areaM2 = 0;
  for (let step = 1; step < levels.length; step++) {
    const middle = (levels[step - 1] + levels[step]) / 2;
    areaM2 += widthAt(edgesAt(middle), middle) * (levels[step] - levels[step - 1]);
  }
  return areaM2;
}
