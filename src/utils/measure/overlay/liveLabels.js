// The labels of the edges that a drag is changing.
import { clamp } from "../../math.js";
import { doBoxesOverlap, labelEdges, labelSize } from "./labelLayout.js";
import { screenEdge } from "../../geo/screenEdges.js";

export const CROSSHAIR_RADIUS = 26;
const GAP = 3;

/** Above the crosshair, where the hand cannot cover it and an edge of any length has room. */
function aimLabel(text, { aim, viewport }, scale) {
  const size = labelSize(text, scale * 1.15);
  const x = clamp(aim.x, size.width / 2 + GAP, viewport.width - size.width / 2 - GAP);
  return { key: "aim", text, x, y: aim.y - CROSSHAIR_RADIUS * scale - GAP - size.height / 2, ...size };
}

/**
 * `preview` is a drag's, with its `viewport` and `aim`; `options` are those of `labelEdges`. The edge that leads to
 * the crosshair is labelled above it, and any other beside itself.
 */
export function liveLabels(preview, options) {
  const { aim, viewport } = preview;
  const edges = preview.edges.map((edge, index) => ({ ...edge, ...screenEdge(edge.from, edge.to, viewport), index }));
  if (!aim || edges.length === 0) return labelEdges(edges, viewport, options);
  const first = aimLabel(options.textOf(edges[0].meters), preview, options.scale);
  const crosshair = { ...aim, width: 2 * CROSSHAIR_RADIUS, height: 2 * CROSSHAIR_RADIUS };
  return [first, ...labelEdges(edges.slice(1), viewport, { ...options, avoid: [...options.avoid, first, crosshair] })];
}

/**
 * The keys of the resting `labels` that give way to a drag: those of the edges that it replaces, and those under its
 * own labels. `restingCenter` is where the viewpoint that they were laid out for now lies on the screen.
 */
export function coveredLabels(labels, { labels: live, replaces, viewport }, restingCenter) {
  const [dx, dy] = [restingCenter.x - viewport.width / 2, restingCenter.y - viewport.height / 2];
  const boxes = live.map((box) => ({ ...box, x: box.x - dx, y: box.y - dy }));
  return labels
    .filter((label) => replaces.includes(label.key) || boxes.some((box) => doBoxesOverlap(box, label)))
    .map(({ key }) => key);
}
