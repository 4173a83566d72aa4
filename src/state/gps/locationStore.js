import { useEffect } from "react";
import { create } from "zustand";
import { askLocationPermission, readLocationPermission, watchPosition } from "../../services/gps/location";
import { useIsInForeground } from "../app/useIsInForeground";

/**
 * `permission` is null until read, then "granted", "denied" or "undetermined".
 * `fix` is the latest { lat, lng, accuracyM, altitudeM, speedMps, course, timestamp }, or null.
 */
export const useLocationStore = create(() => ({ permission: null, fix: null }));

async function applyPermission(pending) {
  const permission = await pending;
  useLocationStore.setState(permission === "granted" ? { permission } : { permission, fix: null });
  return permission;
}

/** Shows the system's prompt where it still can, and resolves to the permission. */
export const requestLocation = () => applyPermission(askLocationPermission());

// A fix left from an earlier watch is good for a change of screen, but not after time away.
const LEFTOVER_FIX_MS = 30_000;

let watcherCount = 0;
let stopWatching;
let stoppedAt = 0;

function startWatching() {
  if (Date.now() - stoppedAt > LEFTOVER_FIX_MS) useLocationStore.setState({ fix: null });
  stopWatching = watchPosition((latest) => useLocationStore.setState({ fix: latest }));
}

/** Keeps `fix` current while `isActive` and the app is in front. It never prompts. All callers share one GPS watch. */
export function useLocationUpdates(isActive) {
  const isWanted = useIsInForeground() && isActive;
  const isGranted = useLocationStore((state) => state.permission === "granted");

  // The permission may have changed in the system's settings meanwhile.
  useEffect(() => {
    if (isWanted) applyPermission(readLocationPermission());
  }, [isWanted]);

  useEffect(() => {
    if (!isWanted || !isGranted) return undefined;
    if (watcherCount++ === 0) startWatching();
    return () => {
      if (--watcherCount > 0) return;
      stopWatching();
      stoppedAt = Date.now();
    };
  }, [isWanted, isGranted]);
}
