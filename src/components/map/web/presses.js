import { positionIn } from "./panAndZoom";

const HOLD_MS = 500;
const SLOP = 8;

/** Reports taps and holds (or right clicks) on the map's ground, as positions inside `element`. */
export function followPresses(element, { onPress, onLongPress }) {
  let press = null;
  let wasHeld = false;

  function cancel() {
    clearTimeout(press?.timer);
    press = null;
  }

  function hold(position) {
    cancel();
    wasHeld = true;
    onLongPress(position);
  }

  element.addEventListener("pointerdown", (event) => {
    cancel();
    wasHeld = false;
    if (!event.isPrimary || event.button === 1 || event.target.closest("[role=button]")) return;
    const position = positionIn(element, event);
    const isRightClick = event.button === 2;
    press = { position, isRightClick, timer: isRightClick ? null : setTimeout(() => hold(position), HOLD_MS) };
  });
  element.addEventListener("pointermove", (event) => {
    if (!press) return;
    const { x, y } = positionIn(element, event);
    if (Math.hypot(x - press.position.x, y - press.position.y) > SLOP) cancel();
  });
  element.addEventListener("pointerup", () => {
    if (!press) return;
    const { position, isRightClick } = press;
    cancel();
    (isRightClick ? onLongPress : onPress)(position);
  });
  element.addEventListener("pointercancel", cancel);
  element.addEventListener("contextmenu", (event) => event.preventDefault());
  // Lifting the finger would otherwise click whatever the hold has opened beneath it.
  element.addEventListener("touchend", (event) => wasHeld && event.cancelable && event.preventDefault());
  return cancel;
}
