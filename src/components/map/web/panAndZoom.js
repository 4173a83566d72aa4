const WHEEL_UNITS_PER_ZOOM = 300;

/** Where a pointer event falls inside `element`. */
export function positionIn(element, { clientX, clientY }) {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Reports drags, pinches and the wheel on `element` as steps of `{ from, to, zoomBy }`. */
export function followPanAndZoom(element, { onGesture, onEnd }) {
  const pointers = new Map();
  let hasMoved = false;

  function grip() {
    const [a, b = a] = pointers.values();
    return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, spread: Math.hypot(a.x - b.x, a.y - b.y) || 1 };
  }

  function release({ pointerId }) {
    if (!pointers.delete(pointerId) || pointers.size > 0 || !hasMoved) return;
    hasMoved = false;
    onEnd();
  }

  element.addEventListener("pointerdown", (event) => {
    pointers.set(event.pointerId, positionIn(element, event));
    event.target.setPointerCapture(event.pointerId);
  });
  element.addEventListener("pointermove", (event) => {
    if (!pointers.has(event.pointerId)) return;
    const from = grip();
    pointers.set(event.pointerId, positionIn(element, event));
    const to = grip();
    hasMoved = true;
    onGesture({ from, to, zoomBy: Math.log2(to.spread / from.spread) });
  });
  element.addEventListener("pointerup", release);
  element.addEventListener("pointercancel", release);
  element.addEventListener("wheel", (event) => {
    event.preventDefault();
    const at = positionIn(element, event);
    onGesture({ from: at, to: at, zoomBy: -event.deltaY / WHEEL_UNITS_PER_ZOOM });
    onEnd();
  });
}
