import { isOnScreen } from "../geo/screenEdges.js";
import { clamp } from "../math.js";
import { doBoxesOverlap, labelSize } from "../measure/overlay/labelLayout.js";

const ENLARGEMENT = 1.1;
const ROWS = [0, 1, -1, 2, -2];
const ROW_GAP = 4;

/**
 * A pill for each of `notes` ({ mark, areaM2, point }) on its point, or a row above or below it. One that finds no room
 * waits for a closer zoom. `options` are those of `labelEdges`, with `areaTextOf(m²)`.
 */
export function labelPieces(notes, viewport, { areaTextOf, avoid, scale }) {
  const labels = [];
  notes.forEach(({ mark, areaM2, point }, index) => {
    const { x, y } = viewport.project(point);
    if (!isOnScreen({ x, y }, viewport)) return;
    const text = [mark, areaTextOf(areaM2)].filter(Boolean).join(" · ");
    const size = labelSize(text, scale * ENLARGEMENT);
    const inside = clamp(x, size.width / 2, viewport.width - size.width / 2);
    const places = ROWS.map((row) => ({ x: inside, y: y + row * (size.height + ROW_GAP), ...size }));
    const place = places.find((box) => ![...avoid, ...labels].some((other) => doBoxesOverlap(box, other)));
    if (place) labels.push({ key: `piece:${index}`, text, ...place });
  });
  return labels;
}
