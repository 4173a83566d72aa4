import { boundsOf } from "../geo/bounds.js";
import { pointInside } from "../geo/pointInside.js";
import { isOnScreen } from "../geo/screenEdges.js";
import { outlineOf } from "../geo/shape.js";
import { mix } from "../math.js";
import { doBoxesOverlap, labelSize } from "../measure/overlay/labelLayout.js";

/** How far across a piece its label may lie, best first. */
export const LABEL_LEVELS = [0.5, 0.3, 0.7, 0.15, 0.85];
// In widths of the pill, which still covers its point.
const SHIFTS = [0, -0.3, 0.3];

/** Points inside `piece` for its label. */
export function labelPointsOf(piece) {
  const rings = [outlineOf(piece), ...(piece.holes ?? [])];
  const { south, north, west } = boundsOf(rings[0]);
  return LABEL_LEVELS.map((level) => pointInside(rings, { lat: mix(south, north, level), lng: west }));
}

/**
 * A pill for each of `notes` ({ mark, areaM2, points }) over the first of its points that has room. One that finds none
 * waits for a closer zoom. `options` are those of `labelEdges`, with `areaTextOf(m²)`.
 */
export function labelPieces(notes, viewport, { areaTextOf, avoid, scale }) {
  const labels = [];
  const isFree = (box) =>
    [-1, 1].every((side) => isOnScreen({ x: box.x + (side * box.width) / 2, y: box.y }, viewport)) &&
    ![...avoid, ...labels].some((other) => doBoxesOverlap(box, other));
  notes.forEach(({ mark, areaM2, points }, index) => {
    const text = [mark, areaTextOf(areaM2)].filter(Boolean).join(" · ");
    const size = labelSize(text, scale);
    const place = points
      .map(viewport.project)
      .flatMap(({ x, y }) => SHIFTS.map((shift) => ({ x: x + shift * size.width, y, ...size })))
      .find(isFree);
    if (place) labels.push({ key: `piece:${index}`, text, ...place });
  });
  return labels;
}
