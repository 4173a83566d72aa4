import { blend, gapBetween } from "../../geo/plane.js";
import { createViewport, MAX_ZOOM, MIN_ZOOM, shiftViewpoint } from "../../geo/viewport.js";
import { clamp } from "../../math.js";

/** Gives a function from where two fingers now are to the viewpoint that keeps the ground between them. */
export function pinchFrom(viewpoint, size, [first, second]) {
  const held = createViewport({ ...viewpoint, ...size }).unproject(blend(first, second, 0.5));
  const startGap = Math.max(1, gapBetween(first, second));
  return ([a, b]) => {
    const zoom = clamp(viewpoint.zoom + Math.log2(gapBetween(a, b) / startGap), MIN_ZOOM, MAX_ZOOM);
    const { x, y } = blend(a, b, 0.5);
    return shiftViewpoint({ ...held, zoom }, size.width / 2 - x, size.height / 2 - y);
  };
}
