import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 200;

/** A search's text once typing pauses. Clearing it counts at once. */
export function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
