// Pointer events cover fingers and the mouse alike.
import { flushSync } from "react-dom";
import { usePreviewStore } from "../../state/measure/previewStore";

/** The web's map stops panning the moment it is told to. */
export const NEEDS_SHIELDS = false;

/** The credit and the note above it let touches through to the map, so they are found by where they lie. */
export function isOnCredit({ x, y }) {
  const captions = "[data-testid=measure-map] :is([data-testid=map-credit], [data-testid=map-note])";
  return [...document.querySelectorAll(captions)].some((caption) => {
    const { left, right, top, bottom } = caption.getBoundingClientRect();
    return x >= left && x <= right && y >= top && y <= bottom;
  });
}

const spotOf = ({ clientX, clientY, pointerType }) => ({ x: clientX, y: clientY, isMouse: pointerType !== "touch" });

// Moves are heard at the window, ahead of React and the map, which have no use for a drag's and are spared them.
function followMoves(element, reader) {
  const listening = new AbortController();
  function listen(type, handle) {
    function hear(event) {
      if (!element.contains(event.target)) return;
      handle(event);
      if (type.endsWith("move") && usePreviewStore.getState().preview) event.stopPropagation();
    }
    window.addEventListener(type, hear, { capture: true, passive: false, signal: listening.signal });
  }
  // React would leave a move for a later task, and so for the next frame.
  listen("pointermove", (event) => flushSync(() => reader.move(spotOf(event))));
  // Chromium takes an unclaimed quick drag for a fling, and swallows the next tap on a button to stop it.
  listen("touchmove", (event) => event.preventDefault());
  // A tap would otherwise be played to the map a second time, as a mouse's move, press, release and click.
  listen("touchend", (event) => event.cancelable && event.preventDefault());
  return () => listening.abort();
}

export function touchProps(reader) {
  let stop;
  return {
    // react-native-web drops the clean-up that a ref returns.
    ref(element) {
      stop?.();
      stop = element && followMoves(element, reader);
    },
    onPointerDown(event) {
      if (event.button !== 0) return;
      // A drag goes on over the panel and beyond the window.
      event.target.setPointerCapture(event.pointerId);
      reader.down(spotOf(event), event.isPrimary ? 1 : 2);
    },
    onPointerUp: reader.up,
    onPointerCancel: reader.cancel,
    onContextMenu: (event) => event.preventDefault(),
  };
}
