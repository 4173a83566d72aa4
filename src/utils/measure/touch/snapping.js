// Gentle snapping to the corners and edges of other shapes. Reaches are in screen points.
import Flatbush from "flatbush";
import { pointBetween } from "../../geo/geodesic.js";
import { blend, gapBetween, shareAlong } from "../../geo/plane.js";
import { kindOf } from "../../geo/shape.js";

const REACH = { corner: 12, edge: 7 };
// A snap lets go a little later than it takes hold, so that it does not flicker.
const HOLD_FACTOR = 1.4;

function indexOf(edges) {
  const index = new Flatbush(edges.length);
  for (const { a, b } of edges)
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  index.finish();
  return index;
}

const nearest = (choices, reach) => choices.filter(({ gap }) => gap <= reach).sort((a, b) => a.gap - b.gap)[0];

/** Gives a function from a screen spot to the point that it snaps to, or null. Corners win over edges. */
export function createSnapper(shapes, viewport) {
  const edges = shapes.flatMap((shape) =>
    kindOf(shape)
      .edges(shape, viewport)
      .filter((edge) => !edge.isGuide),
  );
  if (edges.length === 0) return () => null;
  const index = indexOf(edges);
  let isHolding = false;

  function snap(spot, factor) {
    const reach = REACH.corner * factor;
    const near = index.search(spot.x - reach, spot.y - reach, spot.x + reach, spot.y + reach).map((n) => edges[n]);
    const corners = near.flatMap(({ from, to, a, b }) => [
      { point: from, gap: gapBetween(a, spot) },
      { point: to, gap: gapBetween(b, spot) },
    ]);
    const corner = nearest(corners, reach);
    if (corner) return corner.point;

    const sides = near.map(({ from, to, a, b }) => {
      const share = shareAlong(a, b, spot);
      return { from, to, share, gap: gapBetween(blend(a, b, share), spot) };
    });
    const side = nearest(sides, REACH.edge * factor);
    const point = side && pointBetween(side.from, side.to, side.share);
    // A very long edge bends away from the straight line between its ends.
    return point && gapBetween(viewport.project(point), spot) <= reach ? point : null;
  }

  return (spot) => {
    const point = snap(spot, isHolding ? HOLD_FACTOR : 1);
    isHolding = point !== null;
    return point;
  };
}
