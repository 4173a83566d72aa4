import { metersBetween } from "../geo/geodesic.js";
import { blend, gapBetween } from "../geo/plane.js";
import { kindOf, ringsOf } from "../geo/shape.js";

const CLEARANCE = 3;
const MOST_LABELS = 150;
// Of a shape with more edges than this, the short ones go without a length, since their leaders would tangle.
const MOST_EDGES_WITH_LEADERS = 30;
const LEADER_RINGS = 4;

/** 1 where the outside of a ring lies to the left of its edges, on a drawing whose y runs down. */
export function outwardOf(spots) {
  let sum = 0;
  let a = spots.at(-1);
  for (const b of spots) {
    sum += a.x * b.y - b.x * a.y;
    a = b;
  }
  return sum >= 0 ? 1 : -1;
}

function edgesOf(shape, project) {
  const kind = kindOf(shape);
  const lines = kind.hasCorners ? ringsOf(shape) : kind.guides(shape);
  return lines.flatMap((line) => {
    const spots = line.map(project);
    const outward = outwardOf(spots);
    return line.slice(0, kind.hasCorners && kind.hasArea ? line.length : -1).map((from, index) => {
      const next = (index + 1) % line.length;
      const [a, b] = [spots[index], spots[next]];
      return { from, to: line[next], a, b, outward, length: gapBetween(a, b) };
    });
  });
}

/** A turned label stands on the board as a row of squares. */
function alongEdge({ a, b, outward, length }, size, board) {
  const along = { x: (b.x - a.x) / length, y: (b.y - a.y) / length };
  const middle = blend(a, b, 0.5);
  const count = Math.ceil(size.width / size.height);
  for (const side of [outward, -outward]) {
    const reach = side * (size.height / 2 + CLEARANCE);
    const [x, y] = [middle.x + along.y * reach, middle.y - along.x * reach];
    const squares = Array.from({ length: count + 1 }, (_, index) => {
      const shift = (index / count - 0.5) * (size.width - size.height);
      return { x: x + along.x * shift, y: y + along.y * shift, width: size.height, height: size.height };
    });
    if (!squares.every(board.isFree)) continue;
    squares.forEach(board.take);
    return { x, y, ...size, angle: Math.atan(along.y / along.x) };
  }
  return undefined;
}

/** Marks (see nameMarks.js) with the lengths of a shape's edges, each lying along its edge or tied to it by a leader. */
export function placeLengths(shape, board, { project, sizeOf, textOf }) {
  const edges = edgesOf(shape, project).filter(({ length }) => length > 0);
  const hasLeaders = edges.length <= MOST_EDGES_WITH_LEADERS;
  return edges
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_LABELS)
    .flatMap((edge) => {
      const lines = [textOf(metersBetween(edge.from, edge.to))];
      const size = sizeOf(lines);
      const place =
        (edge.length >= size.width && alongEdge(edge, size, board)) ||
        (hasLeaders && board.takeNear(blend(edge.a, edge.b, 0.5), size, LEADER_RINGS));
      return place ? [{ ...place, lines }] : [];
    });
}
