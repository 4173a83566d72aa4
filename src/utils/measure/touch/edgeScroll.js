const ZONE = 32;
const TOP_SPEED = 420;

const push = (position, low, high) =>
  Math.min(1, Math.max(0, position - (high - ZONE)) / ZONE) - Math.min(1, Math.max(0, low + ZONE - position) / ZONE);

/**
 * How fast the map scrolls under a drag, in points a second, or null. It starts where the `finger` nears a side or the
 * panel, or where the crosshair at `aim` nears the header. `insets` are the heights that those two cover.
 */
export function scrollSpeed({ finger, aim }, { width, height }, insets) {
  const x = push(finger.x, 0, width);
  const y = push(aim.y, insets.top, Infinity) + push(finger.y, -Infinity, height - insets.bottom + ZONE / 2);
  return x === 0 && y === 0 ? null : { x: x * TOP_SPEED, y: y * TOP_SPEED };
}
