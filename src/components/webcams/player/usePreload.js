import { useEffect, useState } from "react";

// Someone who stays this long is watching, not wandering, and should not pay for a second stream.
export const PRELOAD_MS = 30_000;

/**
 * Which neighbour (1, -1, or 0 for none) plays silently out of sight, so that a swipe lands on a moving picture.
 * It starts once the current camera `isSettled`, or as soon as a drag heads for it.
 */
export function usePreload(currentId, direction, isSettled) {
  const [preload, setPreload] = useState({ fromId: null, step: 0 });
  if (isSettled && preload.fromId !== currentId) setPreload({ fromId: currentId, step: direction });

  useEffect(() => {
    if (preload.step === 0) return undefined;
    const timer = setTimeout(setPreload, PRELOAD_MS, { ...preload, step: 0 });
    return () => clearTimeout(timer);
  }, [preload]);

  const preloadStep = preload.fromId === currentId ? preload.step : 0;
  return { preloadStep, preloadToward: (step) => step !== preloadStep && setPreload({ fromId: currentId, step }) };
}
