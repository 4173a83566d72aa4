/**
 * A ref for a view that is swiped up or down by `travel` or more. Gesture Handler captures the mouse, so a swipe would
 * end in a click on the button that it began on.
 */
export const dropSwipeClicks = (travel) => (element) => {
  let startY;
  function dropClick(event) {
    // A click by keyboard has a detail of 0, and no position.
    if (event.detail > 0 && Math.abs(event.clientY - startY) > travel) event.stopPropagation();
  }
  element?.addEventListener("pointerdown", (event) => (startY = event.clientY), { capture: true });
  element?.addEventListener("click", dropClick, { capture: true });
};
