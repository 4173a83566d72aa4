// The lines drawn over the map, each as the props of an SVG path, so that a canvas can draw them too.
import { COLORS } from "../../../theme/tokens";
import { CROSSHAIR_RADIUS } from "../../../utils/measure/overlay/liveLabels";
import { crosshairPath, linesPath } from "../../../utils/measure/overlay/svgPaths";
import { OVERLAY_SCALE } from "./useLabelOptions";

/** Marks edges that cross. The white dashes tell them from the orange ones without relying on colour. */
export function faultStrokes(lines, viewport) {
  if (lines.length === 0) return [];
  const d = linesPath(lines, viewport);
  return [
    { d, stroke: COLORS.dangerBright, strokeWidth: 6, testID: "crossing-edges" },
    { d, stroke: COLORS.white, strokeWidth: 2, strokeDasharray: [6, 6] },
  ];
}

// White over a dark edge, so that it shows on any ground. A snap turns it green.
function crosshairStrokes(aim, hasSnapped) {
  const d = crosshairPath(aim, (CROSSHAIR_RADIUS - 2) * OVERLAY_SCALE);
  const core = hasSnapped ? COLORS.successBright : COLORS.white;
  return [
    { d, stroke: COLORS.smoke, strokeWidth: 4 * OVERLAY_SCALE, strokeLinecap: "round" },
    { d, stroke: core, strokeWidth: 2 * OVERLAY_SCALE, strokeLinecap: "round", testID: "crosshair" },
  ];
}

/** What a drag changes. Its white core sets it apart from the shape as it was. */
export function liveStrokes({ viewport, edges, lines, faults, aim, hasSnapped }, color) {
  const d = linesPath([...lines, ...edges.map(({ from, to }) => [from, to])], viewport);
  return [
    { d, stroke: color, strokeWidth: 5 },
    { d, stroke: COLORS.white, strokeWidth: 1.5 },
    ...faultStrokes(faults, viewport),
    ...(aim ? crosshairStrokes(aim, hasSnapped) : []),
  ];
}
