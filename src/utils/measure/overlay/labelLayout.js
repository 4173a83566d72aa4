// Places a pill with its length beside each edge. Pills never overlap: those that do not fit wait for a closer zoom.
import { metersBetween } from "../../geo/geodesic.js";
import { blend, gapBetween, gapToSegment } from "../../geo/plane.js";
import { clipToScreen, isOnScreen, middleOf } from "../../geo/screenEdges.js";
import { kindOf } from "../../geo/shape.js";

export const LABEL = { fontSize: 11, height: 18, padding: 5 };
const CLEARANCE = 10;
const SPACING = 2;
const SHORTEST_EDGE = 30;
// A finger may land this far beside a pill.
const TAP_SLACK = 6;
const MAX_CANDIDATES = 150;

// Widths of Inter SemiBold in ems, rounded up, since text cannot be measured before it is drawn.
const emsOf = (letter) => (/[\s.,·]/.test(letter) ? 0.3 : /[\dk-lt-yfi°-]/.test(letter) ? 0.65 : 0.95);

export function labelSize(text, scale = 1) {
  const ems = [...text].reduce((sum, letter) => sum + emsOf(letter), 0);
  return { width: (ems * LABEL.fontSize + 2 * LABEL.padding) * scale, height: LABEL.height * scale };
}

export const edgeKey = ({ ring = 0, index }) => `${ring}:${index}`;

/** Boxes are { x, y, width, height }, with x and y at their centre. */
export const doBoxesOverlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + SPACING && Math.abs(a.y - b.y) < (a.height + b.height) / 2 + SPACING;

const isWithin = ({ x, y, width, height }, viewport) =>
  isOnScreen({ x: x - width / 2, y: y - height / 2 }, viewport) &&
  isOnScreen({ x: x + width / 2, y: y + height / 2 }, viewport);

/** The outer side first. */
const usualSides = ({ outward = 1 }) => [{ side: outward }, { side: -outward }];

/**
 * The places to try: beside the edge's middle, then beside the middle of the part in view. An edge may list its own
 * `sides`, as { side, clearance, isPassive }; see `tappedLabel` for the last.
 */
function placesFor(edge, size, viewport, scale) {
  const { a, b, sides = usualSides(edge) } = edge;
  const length = gapBetween(a, b);
  const normal = { x: (b.y - a.y) / length, y: (a.x - b.x) / length };
  const depth = (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  const visible = clipToScreen(a, b, viewport);
  return [middleOf(edge, viewport), ...(visible ? [blend(...visible, 0.5)] : [])].flatMap(({ x, y }) =>
    sides.map(({ side, clearance = CLEARANCE * scale, isPassive }) => {
      const reach = (depth + clearance) * side;
      return {
        x: x + normal.x * reach,
        y: y + normal.y * reach,
        ...size,
        isPassive,
        isSetBack: clearance > CLEARANCE * scale,
      };
    }),
  );
}

/**
 * Labels for screen edges, longest first, as { key, edge, text, x, y, width, height }. `textOf(meters)` words a
 * length, `avoid` lists boxes to keep clear of, and `scale` enlarges the pills.
 */
export function labelEdges(edges, viewport, { textOf, avoid = [], scale = 1 }) {
  const candidates = edges
    .map((edge) => ({ edge, length: gapBetween(edge.a, edge.b) }))
    .filter(({ length }) => length >= SHORTEST_EDGE * scale)
    .sort(
      (first, second) => Number("sides" in second.edge) - Number("sides" in first.edge) || second.length - first.length,
    )
    .slice(0, MAX_CANDIDATES);

  const labels = [];
  for (const { edge } of candidates) {
    const text = textOf(edge.meters ?? metersBetween(edge.from, edge.to));
    // Set back from its own edge, a label could pass for another's.
    const isMisleading = (box) =>
      box.isSetBack && edges.some(({ a, b }) => gapToSegment(a, b, box) < gapToSegment(edge.a, edge.b, box) / 2);
    const isFree = (box) => {
      const overlaps = (other) => doBoxesOverlap(box, other);
      return isWithin(box, viewport) && !labels.some(overlaps) && !avoid.some(overlaps) && !isMisleading(box);
    };
    const place = placesFor(edge, labelSize(text, scale), viewport, scale).find(isFree);
    if (place) labels.push({ key: edgeKey(edge), edge, text, ...place });
  }
  return labels;
}

/** The label that a tap at `spot` is on, or null. */
export function labelAt(labels, spot) {
  const gapTo = ({ x, y, width, height }) =>
    Math.max(Math.abs(spot.x - x) - width / 2, Math.abs(spot.y - y) - height / 2);
  return labels.filter((label) => gapTo(label) <= TAP_SLACK).sort((a, b) => gapTo(a) - gapTo(b))[0] ?? null;
}

/** As `labelEdges`, for a whole shape. */
export const layOutLabels = (shape, viewport, options) =>
  labelEdges(kindOf(shape).edges(shape, viewport), viewport, options);
