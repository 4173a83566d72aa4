import { gapBetween } from "../geo/plane.js";

const HOLD_MS = 500;
const SLOP = { finger: 7, mouse: 3 };

/**
 * Tells taps, holds and drags of one finger apart. On touch-down, the function given to `listen` gives that
 * touch's callbacks: { onTap(), onHold(spot), onDrag(spot), onEnd(isCompleted) }.
 * A second finger ends the touch uncompleted.
 */
export function createTouchReader() {
  let begin;
  let touch = null;

  function end(isCompleted) {
    if (!touch) return;
    const { callbacks, timer, isTap } = touch;
    touch = null;
    clearTimeout(timer);
    if (isCompleted && isTap) callbacks.onTap?.();
    callbacks.onEnd?.(isCompleted);
  }

  function hold() {
    touch.isTap = false;
    touch.callbacks.onHold?.(touch.start);
  }

  return {
    listen(next) {
      begin = next;
    },
    /** `spot` is { x, y, isMouse? }, and `fingerCount` includes this finger. */
    down(spot, fingerCount) {
      end(false);
      if (fingerCount > 1) return;
      touch = { start: spot, callbacks: begin(spot), isTap: true, isDrag: false, timer: setTimeout(hold, HOLD_MS) };
    },
    move(spot) {
      if (!touch) return;
      if (!touch.isDrag && gapBetween(touch.start, spot) < SLOP[spot.isMouse ? "mouse" : "finger"]) {
        if (!touch.isTap) touch.callbacks.onDrag?.(spot);
        return;
      }
      clearTimeout(touch.timer);
      Object.assign(touch, { isTap: false, isDrag: true });
      touch.callbacks.onDrag?.(spot);
    },
    up: () => end(true),
    cancel: () => end(false),
  };
}
