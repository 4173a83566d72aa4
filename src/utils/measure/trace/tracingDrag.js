import { growingOutline, measureOutline } from "../../geo/geodesic.js";
import { activePoints, isPolygon } from "../drawing.js";
import { figuresOf } from "../figures.js";
import { EMPTY_PREVIEW } from "../touch/drags.js";
import { addTrace } from "./addTrace.js";

// The live line and figures go in steps of this many screen points, which even out a shaky finger.
const STEP = 8;
// This many steps make one stretch of the trail, which is then never drawn again.
const STRETCH = 6;

/** `add(point)` takes one step more, and `figuresWith(point)` gives the drawing's sizes. Neither costs more in time. */
function watchSizes(drawing) {
  const [ring, resting] = [activePoints(drawing), figuresOf(drawing)];
  const { add, sizesWith } = growingOutline(isPolygon(drawing) ? ring : ring.slice(-1), isPolygon(drawing));
  const groundM2 = drawing.activeRing > 0 && resting.areaM2 + measureOutline(ring, true).areaM2;

  function figuresWith(point) {
    const { areaM2, lengthM } = sizesWith(point);
    if (!isPolygon(drawing)) return { areaM2: null, lengthM: resting.lengthM + lengthM };
    if (drawing.activeRing === 0) return { areaM2, lengthM };
    return { areaM2: Math.max(0, groundM2 - areaM2), lengthM: resting.lengthM };
  }
  return { add, figuresWith };
}

/** A drag (see touch/drags.js) that follows the finger freehand. `pixelM` is the ground that one screen point covers. */
export function tracingDrag(drawing, pixelM) {
  const track = [];
  const sizes = watchSizes(drawing);
  let last = activePoints(drawing).at(-1);
  let [lines, trail] = [[], []];
  return {
    holdsMapStill: true,
    move(point) {
      track.push(point);
      // The edge that would close an area crosses the line at times, which is no news until the finger lifts.
      const figures = { ...sizes.figuresWith(point), problems: [] };
      if (!last || measureOutline([last, point], false).lengthM >= STEP * pixelM) {
        sizes.add(point);
        if (last) lines = [...lines, [last, point]];
        if (lines.length === STRETCH) [lines, trail] = [[], [...trail, lines]];
        last = point;
      }
      return { ...EMPTY_PREVIEW, figures, trail, lines: [...lines, [last, point]] };
    },
    finish: () => addTrace(drawing, track, pixelM),
  };
}
