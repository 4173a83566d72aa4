/** Calls `onEnd` when the user leaves full screen by the browser's own means. Returns a function that stops it. */
export function watchFullScreenEnd(onEnd) {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener("fullscreenchange", () => document.fullscreenElement || onEnd(), { signal });
  // A browser that granted full screen keeps Esc to itself. One that refused passes it on.
  document.addEventListener("keydown", ({ key }) => key === "Escape" && onEnd(), { signal });
  return () => listening.abort();
}
