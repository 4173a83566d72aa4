import { clamp } from "../math.js";
import { createGestureReader } from "./gestureReader.js";

// Wheel distance that doubles the size. A trackpad's pinch arrives as a slow wheel with Ctrl held.
const DOUBLING = { wheel: 300, trackpad: 70 };
const LINE_HEIGHT = 30;

/** Gives a function from an event to its place inside `element`. Moves reuse the last reading, which forces a layout. */
export function locatorFor(element) {
  let box = { left: 0, top: 0 };
  return ({ type, clientX, clientY }) => {
    if (type !== "pointermove") box = element.getBoundingClientRect();
    return { x: clientX - box.left, y: clientY - box.top };
  };
}

/** Calls the handlers that `createGestureReader` describes, for touch and mouse. The wheel is a pinch at the cursor. */
export function watchGestures(element, handlers) {
  const reader = createGestureReader(handlers);
  const locate = locatorFor(element);
  const pointerOf = (event) => ({ id: event.pointerId, ...locate(event), time: event.timeStamp });

  element.addEventListener("pointerdown", (event) => {
    if (event.button !== 0) return;
    event.target.setPointerCapture(event.pointerId);
    reader.down(pointerOf(event));
  });
  element.addEventListener("pointermove", (event) => reader.move(pointerOf(event)));
  element.addEventListener("pointerup", (event) => reader.up(pointerOf(event)));
  element.addEventListener("pointercancel", (event) => reader.cancel(pointerOf(event)));
  element.addEventListener("contextmenu", (event) => event.preventDefault());

  function turnWheel(event) {
    event.preventDefault();
    const at = locate(event);
    const distance = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT);
    const doublings = -distance / (event.ctrlKey ? DOUBLING.trackpad : DOUBLING.wheel);
    handlers.onMove?.({ from: at, to: at, scale: 2 ** clamp(doublings, -1, 1) });
    handlers.onRelease?.({ at, velocity: { x: 0, y: 0 } });
  }
  element.addEventListener("wheel", turnWheel, { passive: false });
}
