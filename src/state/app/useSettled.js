import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 200;

/** `value`, once it has stayed the same for `ms`. */
export function useSettled(value, ms) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, ms, value);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}

/** A search's text once typing pauses. Clearing it counts at once. */
export function useSettledText(text) {
  const settled = useSettled(text, TYPING_PAUSE_MS);
  return text && settled;
}
