// Gesture Handler would run its whole state machine for each tap on a button in the view.
import { useRef } from "react";
import { View } from "react-native";

const STYLE = { touchAction: "none", userSelect: "none" };

export default function SwipeArea({ travel, onSwipe, ...props }) {
  // Whether the last press went down, or null if it was no swipe.
  const isDown = useRef(null);

  function follow({ currentTarget, target, isPrimary, button, pointerId, clientY: startY }) {
    isDown.current = null;
    // React also brings the events of a dialog that a button in the view has opened.
    if (!isPrimary || button !== 0 || !currentTarget.contains(target)) return;
    const listening = new AbortController();
    function hear(event) {
      if (event.pointerId !== pointerId) return;
      if (Math.abs(event.clientY - startY) > travel) isDown.current ??= event.clientY > startY;
      if (event.type !== "pointermove") listening.abort();
      if (event.type === "pointerup" && isDown.current !== null) onSwipe(isDown.current);
    }
    for (const type of ["pointermove", "pointerup", "pointercancel"]) {
      window.addEventListener(type, hear, { signal: listening.signal });
    }
  }

  // A mouse that comes back to the button where it went down would press it. A click by keyboard has a detail of 0.
  const dropClick = (event) => event.detail > 0 && isDown.current !== null && event.stopPropagation();

  return (
    <div style={STYLE} onPointerDown={follow} onClickCapture={dropClick}>
      <View {...props} />
    </div>
  );
}
