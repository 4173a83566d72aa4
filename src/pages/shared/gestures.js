import { createGestureReader } from "../../utils/pages/gestureReader.js";

// Wheel distance that doubles the size. A trackpad's pinch arrives as a slow wheel with Ctrl held.
const DOUBLING = { wheel: 300, trackpad: 70 };
const LINE_HEIGHT = 30;

/** Calls the handlers that `createGestureReader` describes, for touch and mouse. The wheel is a pinch at the cursor. */
export function watchGestures(element, handlers) {
  const reader = createGestureReader(handlers);
  const pointerOf = (event) => ({ id: event.pointerId, x: event.clientX, y: event.clientY, time: event.timeStamp });

  element.addEventListener("pointerdown", (event) => {
    if (event.button !== 0) return;
    element.setPointerCapture(event.pointerId);
    reader.down(pointerOf(event));
  });
  element.addEventListener("pointermove", (event) => reader.move(pointerOf(event)));
  element.addEventListener("pointerup", (event) => reader.up(pointerOf(event)));
  element.addEventListener("pointercancel", (event) => reader.cancel(pointerOf(event)));
  element.addEventListener("contextmenu", (event) => event.preventDefault());

  function turnWheel(event) {
    event.preventDefault();
    const at = { x: event.clientX, y: event.clientY };
    const distance = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT);
    const doublings = -distance / (event.ctrlKey ? DOUBLING.trackpad : DOUBLING.wheel);
    handlers.onMove?.({ from: at, to: at, scale: 2 ** Math.max(-1, Math.min(1, doublings)) });
    handlers.onRelease?.({ at, velocity: { x: 0, y: 0 } });
  }
  element.addEventListener("wheel", turnWheel, { passive: false });
}
