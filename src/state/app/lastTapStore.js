// A tap may bring a dialog or a screen under the finger. The second tap of a double tap must not answer that unseen.
import { create } from "zustand";

const DOUBLE_TAP_MS = 300;
// What appears later than this after a tap is not in a double tap's way, even on a slow device.
const RECENT_MS = 1000;

/** `shielded` is the spot `{ x, y }` that takes no taps just now, or null. */
export const useLastTapStore = create(() => ({ shielded: null }));

let lastTap = null;
let timer;

/** A press by keyboard or screen reader has no spot. */
export function noteTap({ pageX: x, pageY: y } = {}) {
  lastTap = x || y ? { x, y, time: Date.now() } : null;
}

/** Call it when something new has come under the finger. */
export function shieldLastTap() {
  if (!lastTap || Date.now() - lastTap.time > RECENT_MS) return;
  useLastTapStore.setState({ shielded: lastTap });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTapStore.setState({ shielded: null }), DOUBLE_TAP_MS);
}
