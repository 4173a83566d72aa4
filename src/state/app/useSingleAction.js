import { useRef, useState } from "react";

/** Gives `[run, isBusy]`. `run` ignores calls while `action` is under way, even the second tap within one frame. */
export function useSingleAction(action) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...values);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy];
}
