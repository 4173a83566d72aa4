import { useEffect, useState } from "react";
import { followConnection } from "./networkStore";
import { loadSettings } from "./settingsStore";

// Each reads the device's storage only. No screen shows, and so nothing is written, until all have ended.
const LOADERS = [loadSettings];

/** Loads the stored state, and gives true once it is ready. */
export function useStartup() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    Promise.allSettled(LOADERS.map((load) => load())).then(() => setIsReady(true));
    return followConnection();
  }, []);
  return isReady;
}
