import { useEffect, useEffectEvent, useState } from "react";
import { REQUEST_TIMEOUT_MS } from "../../services/backend/client";
import { useNetworkStore } from "../../state/app/networkStore";
import { failedQuery } from "../../state/app/queryTrouble";

/**
 * On the web a page comes from the backend. Each `attempt` needs a new frame, which reports to `onLoad` and `onHeard`.
 * `onTrouble` gets a failed query while the page has not arrived, and null otherwise.
 */
export function usePageDownload(sessionKey, onTrouble) {
  const [retries, setRetries] = useState(0);
  const [outcome, setOutcome] = useState({ attempt: null });
  const attempt = `${sessionKey} ${retries}`;
  const state = outcome.attempt === attempt ? outcome.state : "waiting";
  const report = useEffectEvent((trouble) => onTrouble?.(trouble));

  useEffect(() => {
    if (state === "heard") return undefined;
    if (state === "waiting") {
      // A slow frame stays, and may still arrive.
      const timer = setTimeout(setOutcome, REQUEST_TIMEOUT_MS, { attempt, state: "slow" });
      return () => clearTimeout(timer);
    }
    const retry = () => setRetries((count) => count + 1);
    report(failedQuery(state, retry));
    const stopFollowing = useNetworkStore.subscribe(({ isOnline }) => isOnline && retry());
    return () => {
      stopFollowing();
      report(null);
    };
  }, [attempt, state]);

  return {
    attempt,
    hasFailed: state === "offline" || state === "failed",
    onHeard: () => state !== "heard" && setOutcome({ attempt, state: "heard" }),
    // A frame reports no error: it loads the browser's error page, which is closed to us, or the server's.
    onLoad({ currentTarget: { contentDocument } }) {
      if (contentDocument?.querySelector("body > script")) return;
      setOutcome({ attempt, state: contentDocument ? "failed" : "offline" });
    },
  };
}
