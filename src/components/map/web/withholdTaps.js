/**
 * MapLibre takes every touch for the start of a pan, and draws the whole map again when it ends. So while `isUnwanted()`,
 * a touch on its `canvas` is passed on only once it moves or a second finger joins it.
 */
export function withholdTaps(canvas, isUnwanted) {
  let withheld = null;

  function passOn() {
    if (withheld) canvas.parentNode.dispatchEvent(new TouchEvent("touchstart", withheld));
    withheld = null;
  }

  function start(event) {
    passOn();
    if (event.touches.length > 1 || !isUnwanted()) return;
    // WebKit makes a TouchEvent only of a TouchList, and throws for an array.
    const { touches } = event;
    withheld = { touches, targetTouches: touches, changedTouches: touches, bubbles: true };
    event.stopPropagation();
  }

  function end(event) {
    if (withheld) event.stopPropagation();
    withheld = null;
  }

  const listeners = { touchstart: start, touchmove: passOn, touchend: end, touchcancel: end };
  for (const [type, listener] of Object.entries(listeners)) canvas.addEventListener(type, listener, { passive: true });
}
