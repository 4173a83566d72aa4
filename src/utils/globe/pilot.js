import { vectorOf } from "../geo/sphere.js";
import { clamp } from "../math.js";
import { approach, flight, glide } from "./motion.js";
import { createProjection, dragView, MAX_RADIUS } from "./projection.js";

// The whole globe fills this share of the free space, and may be pinched down to this share of that.
const HOME = { fill: 0.92, smallest: 0.7, minRadius: 100 };
const DOUBLE_TAP_ZOOM = 2.5;
const REVEAL_MARGIN = 32;
export const FRAME_MS = 16;

/**
 * Steers the view by gestures and flights. `size` is read for its current `width` and `height`.
 * With `isCalm`, for people who ask for less motion, nothing moves by itself: flights arrive at once.
 */
export function createPilot({ size, start, isCalm }) {
  // Until the view has a radius of its own, the globe fits whatever space there is.
  let view = start;
  let insets = { top: 0, bottom: 0 };
  let shownInsets = null;
  let motion = null;
  let lastMs = null;
  let last = { width: size.width, isWhole: false };

  const radiusWithin = ({ top, bottom }) =>
    Math.max(HOME.minRadius, (HOME.fill * Math.min(size.width, size.height - top - bottom)) / 2);
  const limit = (radius) => clamp(radius, Math.min(HOME.smallest * pilot.homeRadius, pilot.view.radius), MAX_RADIUS);

  // A globe that was seen whole fits the screen again when that is turned.
  function followTurn() {
    if (size.width !== last.width && last.isWhole) view = { lat: view.lat, lng: view.lng };
    last = { width: size.width, isWhole: pilot.view.radius * HOME.fill <= pilot.homeRadius };
  }

  const pilot = {
    get homeRadius() {
      return radiusWithin(insets);
    },
    get view() {
      return { radius: radiusWithin(shownInsets ?? insets), ...view };
    },
    get frame() {
      const { top, bottom } = shownInsets ?? insets;
      return { x: size.width / 2, y: (top + size.height - bottom) / 2, width: size.width, height: size.height };
    },
    setInsets(value) {
      insets = value;
    },
    jumpTo(goal) {
      [view, motion] = [goal, null];
    },
    flyTo(goal) {
      if (isCalm) pilot.jumpTo(goal);
      else motion = flight(pilot.view, goal, pilot.homeRadius);
    },
    /** Turns to `point` if it is out of sight, or under the app's controls. */
    reveal(point) {
      const frame = { ...pilot.frame, y: (insets.top + size.height - insets.bottom) / 2 };
      const { x, y, depth } = createProjection(pilot.view, frame).project(vectorOf(point));
      const isClear = y > insets.top + REVEAL_MARGIN && y < size.height - insets.bottom - REVEAL_MARGIN;
      if (!isClear || depth < 0.3 || x < 0 || x > size.width) pilot.flyTo({ ...point, radius: pilot.view.radius });
    },
    /** A finger stops a spin, but not a flight: the second half of a double tap must not cut one short. */
    touch() {
      if (motion?.isGlide) motion = null;
    },
    drag({ from, to, scale }) {
      pilot.jumpTo(dragView(pilot.view, pilot.frame, { from, to, radius: limit(pilot.view.radius * scale) }));
    },
    release({ velocity }) {
      const spin = !isCalm && glide(pilot.view, velocity);
      if (spin) motion = { ...spin, isGlide: true };
    },
    zoomAt(point) {
      pilot.flyTo(
        dragView(pilot.view, pilot.frame, {
          from: point,
          to: point,
          radius: limit(pilot.view.radius * DOUBLE_TAP_ZOOM),
        }),
      );
    },
    /** Moves on to the time `nowMs`, and tells whether there is more to come. */
    advance(nowMs) {
      const elapsedMs = lastMs === null ? FRAME_MS : nowMs - lastMs;
      const ease = (side) =>
        isCalm || !shownInsets ? insets[side] : approach(shownInsets[side], insets[side], elapsedMs, 0.5);
      shownInsets = { top: ease("top"), bottom: ease("bottom") };
      if (motion) {
        motion.startMs ??= nowMs - FRAME_MS;
        view = motion.viewAt(nowMs - motion.startMs);
        if (nowMs - motion.startMs >= motion.durationMs) motion = null;
      }
      followTurn();
      const isMoving = motion !== null || shownInsets.top !== insets.top || shownInsets.bottom !== insets.bottom;
      lastMs = isMoving ? nowMs : null;
      return isMoving;
    },
  };
  return pilot;
}
