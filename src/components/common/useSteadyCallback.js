import { useCallback, useLayoutEffect, useRef } from "react";

/** One unchanging function that calls the latest `handler`, so that memoized rows need not render again for it. */
export function useSteadyCallback(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}
