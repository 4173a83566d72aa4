import { createTouchReader } from "../../../utils/gestures/touchReader";
import { locatorFor } from "../../../utils/gestures/watchGestures";

/** Reports taps and holds (or right clicks) on the map's ground, as positions inside `element`, while `isHeard()`. */
export function followPresses(element, { isHeard, onPress, onLongPress }) {
  const reader = createTouchReader();
  const locate = locatorFor(element);
  let wasHeld = false;

  function onHold(position) {
    wasHeld = true;
    onLongPress(position);
  }

  element.addEventListener("pointerdown", (event) => {
    wasHeld = false;
    if (!isHeard() || event.button === 1 || event.target.closest("[role=button]")) return reader.cancel();
    const isRightClick = event.button === 2;
    reader.listen((position) => ({
      onTap: () => (isRightClick ? onLongPress : onPress)(position),
      onHold,
    }));
    reader.down(locate(event), event.isPrimary ? 1 : 2);
  });
  element.addEventListener("pointermove", (event) => reader.move(locate(event)));
  element.addEventListener("pointerup", reader.up);
  element.addEventListener("pointercancel", reader.cancel);
  element.addEventListener("contextmenu", (event) => event.preventDefault());
  // Lifting the finger would otherwise click whatever the hold has opened beneath it.
  element.addEventListener("touchend", (event) => wasHeld && event.cancelable && event.preventDefault());
  return reader.cancel;
}
