// The labels of the edges that a drag is changing.
import { clamp } from "../../math.js";
import { labelEdges, labelSize } from "./labelLayout.js";
import { screenEdge } from "../../geo/screenEdges.js";

export const CROSSHAIR_RADIUS = 26;
export const LOUPE_RADIUS = 44;
// From a fingertip to the middle of its loupe.
const LOUPE_REACH = 88;
const LABEL_ROOM = 26;
const GAP = 3;

/**
 * Where the ground under a finger is shown: above it, or beside it where that and its label have no room. The header is
 * `top` high, and the warnings and the scale under it reach `notes.width` from the left and `notes.height` further down.
 */
export function loupeSpot(aim, { width }, { top, notes }, scale) {
  const [radius, reach] = [LOUPE_RADIUS * scale, LOUPE_REACH * scale];
  const highestAt = (x) => top + (x - reach < notes.width ? notes.height : 0) + radius + LABEL_ROOM * scale;
  const above = { x: clamp(aim.x, radius, width - radius), y: aim.y - reach };
  if (above.y >= highestAt(above.x)) return above;
  // The left is clear of the side buttons.
  const x = aim.x + (aim.x >= reach + radius ? -reach : reach);
  return { x, y: Math.max(highestAt(x), aim.y) };
}

/** Above a `mark`, such as the crosshair or the loupe, where the hand cannot cover it and an edge of any length has room. */
export function labelAbove(text, mark, viewport, scale) {
  const size = labelSize(text, scale * 1.15);
  const x = clamp(mark.x, size.width / 2 + GAP, viewport.width - size.width / 2 - GAP);
  return { key: "aim", text, x, y: mark.y - mark.height / 2 - GAP - size.height / 2, ...size };
}

const boxAround = ({ x, y }, radius) => ({ x, y, width: 2 * radius, height: 2 * radius });

/**
 * `preview` is a drag's, with its `viewport`, `aim` and `loupe`; `options` are those of `labelEdges`. The edge that leads to
 * the crosshair is labelled above it, with the `angle` if there is one, and any other beside itself.
 */
export function liveLabels(preview, options) {
  const { aim, loupe, viewport } = preview;
  const edges = preview.edges.map((edge, index) => ({ ...edge, ...screenEdge(edge.from, edge.to, viewport), index }));
  if (!aim || edges.length === 0) return labelEdges(edges, viewport, options);
  const crosshair = boxAround(aim, CROSSHAIR_RADIUS * options.scale);
  const mark = loupe ? boxAround(loupe, LOUPE_RADIUS * options.scale) : crosshair;
  const length = options.textOf(edges[0].meters);
  const text = preview.angle === undefined ? length : `${length} · ${options.angleTextOf(preview.angle)}`;
  const first = labelAbove(text, mark, viewport, options.scale);
  const avoid = [...options.avoid, first, crosshair, mark];
  return [first, ...labelEdges(edges.slice(1), viewport, { ...options, avoid })];
}
