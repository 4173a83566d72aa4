// The drags that move and turn a whole shape (see touch/drags.js). They show a sketch of its outline.
import { bearingBetween } from "../../geo/geodesic.js";
import { kindOf, outlineOf } from "../../geo/shape.js";
import { wrapLng } from "../../geo/viewport.js";
import { figuresOf } from "../figures.js";
import { labelAbove } from "../overlay/liveLabels.js";
import { thinPoints } from "../thinning.js";
import { EMPTY_PREVIEW } from "../touch/drags.js";
import { carrierOf, carry } from "./carry.js";

const SKETCH_POINTS = 40;
const FINGER_HEIGHT = 80;

function sketcherOf(drawing, pivot) {
  const outline = outlineOf(drawing);
  const line = kindOf(drawing).hasArea ? [...outline, outline[0]] : outline;
  const carrier = carrierOf(thinPoints(line, { toleranceM: 0, maxCount: SKETCH_POINTS }), pivot);
  return (to, turn) => ({ ...EMPTY_PREVIEW, figures: figuresOf(drawing), lines: [carrier(to, turn)] });
}

/** Takes the shape by the point `held`. By a corner it is aimed, and so snaps. */
export function shiftingDrag(drawing, held, isAimed) {
  const sketch = sketcherOf(drawing, held);
  let place = held;
  return { isAimed, move: (point) => sketch((place = point), 0), finish: () => carry(drawing, held, place) };
}

export function rotatingDrag(drawing, pivot, held, { angleTextOf, scale }) {
  const sketch = sketcherOf(drawing, pivot);
  let turn = 0;
  return {
    holdsMapStill: true,
    move(point, viewport) {
      turn = Math.round(10 * wrapLng(bearingBetween(pivot, point) - bearingBetween(pivot, held))) / 10;
      const finger = { ...viewport.project(point), height: FINGER_HEIGHT };
      return { ...sketch(pivot, turn), labels: [labelAbove(angleTextOf(turn), finger, viewport, scale)] };
    },
    finish: () => (turn === 0 ? drawing : carry(drawing, pivot, pivot, turn)),
  };
}
