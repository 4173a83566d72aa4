import { gapBetween } from "../../geo/plane.js";
import { clipToScreen, joinEnds } from "../../geo/screenEdges.js";
import { keptIndexes } from "../thinning.js";

// In screen points.
const TOLERANCE = 0.75;
const OVERHANG = 20;

/** The straight bars that draw what is in view of `lines`, each as its middle, `length` and `angle` in radians. */
export function liveBars(lines, viewport) {
  const bars = [];
  for (const line of lines) {
    const spots = line.map(viewport.project);
    const kept = keptIndexes(spots, TOLERANCE);
    for (let step = 1; step < kept.length; step++) {
      const part = clipToScreen(...joinEnds(spots[kept[step - 1]], spots[kept[step]], viewport), viewport, OVERHANG);
      if (!part) continue;
      const [a, b] = part;
      const [length, angle] = [gapBetween(a, b), Math.atan2(b.y - a.y, b.x - a.x)];
      if (length > 0) bars.push({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, length, angle });
    }
  }
  return bars;
}
