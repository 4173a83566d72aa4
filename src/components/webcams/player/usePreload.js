import { useCallback, useEffect, useState } from "react";

// Someone who stays this long is watching, not wandering, and should not pay for a second stream.
export const PRELOAD_MS = 30_000;

/**
 * Which neighbour (1, -1, or 0 for none) plays silently out of sight, so that a swipe lands on a moving picture.
 * It starts once the current camera has its picture, or as soon as a drag heads for it.
 */
export function usePreload(currentId, direction) {
  const [preload, setPreload] = useState(null);

  useEffect(() => {
    if (!preload) return undefined;
    const timer = setTimeout(setPreload, PRELOAD_MS, null);
    return () => clearTimeout(timer);
  }, [preload]);

  const preloadStep = preload?.fromId === currentId ? preload.step : 0;
  return {
    preloadStep,
    preloadAhead: useCallback(() => setPreload({ fromId: currentId, step: direction }), [currentId, direction]),
    preloadToward: (step) => step !== preloadStep && setPreload({ fromId: currentId, step }),
  };
}
