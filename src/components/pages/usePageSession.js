import { useRef, useState } from "react";
import { useIsInForeground } from "../../state/app/useIsInForeground";
import { PAGE_STATUS, readMessage } from "../../utils/pages/messages";

// A page that keeps dying would drain the battery, so it is given up.
const GIVE_UP = { losses: 4, withinMs: 30_000 };

/**
 * The life of a local page, on every platform. The host shows the page under `key` while `isRunning`, passes what it
 * says to `receive`, and calls `restart` when its process dies.
 */
export function usePageSession({ onMessage, onReady, onUnavailable }) {
  const isInForeground = useIsInForeground();
  const [key, setKey] = useState(0);
  const [state, setState] = useState("running");
  const lossTimes = useRef([]);

  // What the system reclaimed in the background would only be reclaimed again, so it waits for the user's return.
  if (state === "lost" && isInForeground) {
    setKey(key + 1);
    setState("running");
  }

  function giveUp() {
    setState("unavailable");
    onUnavailable?.();
  }

  function restart() {
    const now = Date.now();
    lossTimes.current = [...lossTimes.current.filter((time) => now - time < GIVE_UP.withinMs), now];
    if (lossTimes.current.length >= GIVE_UP.losses) giveUp();
    else setState("lost");
  }

  function receive(text) {
    const message = readMessage(text);
    if (message?.type === PAGE_STATUS.ready) onReady?.();
    else if (message?.type === PAGE_STATUS.lost) restart();
    else if (message?.type === PAGE_STATUS.unavailable) giveUp();
    else if (message) onMessage?.(message);
  }

  return { key, isRunning: state === "running", receive, restart, giveUp };
}
