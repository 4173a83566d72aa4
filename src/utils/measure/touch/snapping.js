// Gentle snapping to the corners, edges and rims of other shapes. Reaches are in screen points.
import { shapesInView } from "../../geo/footprint.js";
import { pointBetween } from "../../geo/geodesic.js";
import { blend, gapBetween, shareAlong } from "../../geo/plane.js";
import { kindOf } from "../../geo/shape.js";
import { zoomSpanning } from "../../geo/viewport.js";

const REACH = { corner: 12, edge: 7 };
// A snap lets go a little later than it takes hold, so that it does not flicker.
const HOLD_FACTOR = 1.4;

const nearest = (choices, reach) => choices.filter(({ gap }) => gap <= reach).sort((a, b) => a.gap - b.gap)[0];

const isPast = (a, b, at, reach) => (a < at - reach && b < at - reach) || (a > at + reach && b > at + reach);

/** Gives a function from a screen spot to the point that it snaps to, or null. Corners and centres win over edges. */
export function createSnapper(shapes, viewport) {
  const zoom = zoomSpanning(1, viewport.worldSize);
  const projected = new Map();
  const edgesOf = (shape) =>
    projected.get(shape) ?? projected.set(shape, kindOf(shape).edges(shape, viewport)).get(shape);
  let isHolding = false;

  function snap(spot, factor) {
    const reach = REACH.corner * factor;
    const aimed = viewport.unproject(spot);
    const choiceOf = (point) => ({ point, gap: gapBetween(viewport.project(point), spot) });
    const around = shapesInView(shapes, { ...aimed, zoom }, { width: 2 * reach, height: 2 * reach });
    const near = around
      .flatMap(edgesOf)
      .filter(({ a, b }) => !isPast(a.x, b.x, spot.x, reach) && !isPast(a.y, b.y, spot.y, reach));
    const corner = nearest(
      near.flatMap(({ from, to, isGuide }) => (isGuide ? [from] : [from, to])).map(choiceOf),
      reach,
    );
    if (corner) return corner.point;

    const onEdges = near.flatMap(({ from, to, a, b, isGuide }) => {
      const share = shareAlong(a, b, spot);
      return isGuide || gapBetween(blend(a, b, share), spot) > reach ? [] : [pointBetween(from, to, share)];
    });
    const onCurves = around.flatMap((shape) => kindOf(shape).nearestOnCurve(shape, aimed) ?? []);
    return nearest([...onEdges, ...onCurves].map(choiceOf), REACH.edge * factor)?.point ?? null;
  }

  return (spot) => {
    const point = snap(spot, isHolding ? HOLD_FACTOR : 1);
    isHolding = point !== null;
    return point;
  };
}
