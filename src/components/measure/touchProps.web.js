// Pointer events cover fingers and the mouse alike.
import { usePreviewStore } from "../../state/previewStore";

/** The web's map stops panning the moment it is told to. */
export const NEEDS_SHIELDS = false;

const spotOf = ({ clientX, clientY, pointerType }) => ({ x: clientX, y: clientY, isMouse: pointerType !== "touch" });

// Chromium takes an unclaimed quick drag for a fling, and swallows the next tap on a button to stop it. React's own
// touch listeners are passive, and cannot claim it. The map has no use for a stroke's moves, and is spared them.
function claimMove(event) {
  event.preventDefault();
  if (usePreviewStore.getState().preview) event.stopPropagation();
}

const claimDrags = (element) => element?.addEventListener("touchmove", claimMove, { passive: false, capture: true });

export const touchProps = (reader) => ({
  ref: claimDrags,
  onPointerDown(event) {
    if (event.button !== 0) return;
    // A drag goes on over the panel and beyond the window.
    event.target.setPointerCapture(event.pointerId);
    reader.down(spotOf(event), event.isPrimary ? 1 : 2);
  },
  onPointerMove: (event) => reader.move(spotOf(event)),
  onPointerUp: reader.up,
  onPointerCancel: reader.cancel,
  onContextMenu: (event) => event.preventDefault(),
});
