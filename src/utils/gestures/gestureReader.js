const TAP = { slop: 10, maxMs: 500 };
const DOUBLE_TAP = { slop: 40, maxMs: 320 };
// A flick's speed is the finger's over its last moments; one that rested for longer has none.
const FLICK_MS = 100;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function gripOf(pointers) {
  const [first, second = first] = pointers.values();
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, gap: distance(first, second) };
}

function velocityOf(trail, time) {
  const last = trail.at(-1);
  if (trail.length < 2 || time - last.time > FLICK_MS) return { x: 0, y: 0 };
  const first = trail.find((sample) => sample !== last && last.time - sample.time <= FLICK_MS) ?? trail.at(-2);
  const elapsed = Math.max(last.time - first.time, 1);
  return { x: (last.x - first.x) / elapsed, y: (last.y - first.y) / elapsed };
}

/**
 * Turns pointers, given as { id, x, y, time }, into gestures. Every handler is optional:
 * - onTouch(): the first finger lands.
 * - onMove({ from, to, scale }): a drag, or the middle of a pinch, moves; a drag's scale is 1.
 * - onRelease({ at, velocity }): the last finger lifts after moving; the velocity is in points a millisecond.
 * - onTap(point): called at once. Returning true uses the tap up, so that a second one straight after is ignored.
 * - onDoubleTap(point)
 */
export function createGestureReader({ onTouch, onMove, onRelease, onTap, onDoubleTap }) {
  const pointers = new Map();
  let start, grip, trail, isMoving, lastTap;

  function tap({ x, y, time }) {
    const earlier = lastTap;
    const isSecond =
      earlier && start.time - earlier.time < DOUBLE_TAP.maxMs && distance(earlier, start) < DOUBLE_TAP.slop;
    lastTap = isSecond ? null : { x, y, time, isUsed: onTap?.({ x, y }) };
    if (isSecond && !earlier.isUsed) onDoubleTap?.({ x, y });
  }

  function lift(pointer, isCancelled) {
    if (!pointers.delete(pointer.id)) return;
    if (pointers.size > 0) {
      grip = gripOf(pointers);
      // Fingers never leave a pinch together, and the last one's slip must not become a flick.
      trail = null;
    } else if (isMoving) {
      onRelease?.({ at: grip, velocity: velocityOf(isCancelled ? [] : (trail ?? []), pointer.time) });
    } else if (!isCancelled && pointer.time - start.time < TAP.maxMs) {
      tap(pointer);
    }
  }

  return {
    down(pointer) {
      pointers.set(pointer.id, pointer);
      grip = gripOf(pointers);
      isMoving = pointers.size > 1;
      if (isMoving) return;
      [start, trail] = [pointer, [pointer]];
      onTouch?.();
    },
    move(pointer) {
      if (!pointers.has(pointer.id)) return;
      pointers.set(pointer.id, pointer);
      isMoving ||= distance(pointer, start) > TAP.slop;
      if (!isMoving) return;
      const from = grip;
      grip = gripOf(pointers);
      trail &&= [...trail.slice(-30), pointer];
      onMove?.({ from, to: grip, scale: from.gap > 0 && grip.gap > 0 ? grip.gap / from.gap : 1 });
    },
    up: (pointer) => lift(pointer, false),
    cancel: (pointer) => lift(pointer, true),
  };
}
