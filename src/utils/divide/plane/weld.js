// Lines that were meant to coincide miss each other by a rounding error, which would leave slivers and cracks.
import Flatbush from "flatbush";
import { gapBetween, gapToSegment, shareAlong } from "../../geo/plane.js";
import { closed } from "./rings.js";

/**
 * Gives a function that leads a path through those of `spots` that lie within `reach` of it: a corner moves to the
 * nearest, and an edge bends to take in the others.
 */
export function welderTo(spots, reach) {
  if (spots.length === 0) return (path) => path;
  const index = new Flatbush(spots.length);
  for (const { x, y } of spots) index.add(x - reach, y - reach, x + reach, y + reach);
  index.finish();

  function moved(corner) {
    const near = index.search(corner.x, corner.y, corner.x, corner.y).map((position) => spots[position]);
    const [nearest] = near.sort((a, b) => gapBetween(a, corner) - gapBetween(b, corner));
    return nearest ?? corner;
  }

  const between = (a, b) =>
    index
      .search(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y))
      .map((position) => spots[position])
      .filter((spot) => gapToSegment(a, b, spot) <= reach && gapBetween(a, spot) > reach && gapBetween(b, spot) > reach)
      .sort((first, second) => shareAlong(a, b, first) - shareAlong(a, b, second));

  return (path) =>
    path
      .map(moved)
      .flatMap((corner, number, corners) => (number ? [...between(corners[number - 1], corner), corner] : corner))
      .filter((corner, number, corners) => number === 0 || gapBetween(corner, corners[number - 1]) > 0);
}

/** As `welderTo`, for the rings of a polygon. */
export function ringWelderTo(spots, reach) {
  const weld = welderTo(spots, reach);
  return (polygon) => polygon.map((ring) => weld(closed(ring)).slice(0, -1));
}
