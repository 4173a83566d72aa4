import { useEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { askLocationAccess, readLocationAccess, watchPosition } from "../../services/gps/location";
import { useIsInForeground } from "../app/useIsInForeground";

/**
 * `permission` is null until read, then "granted", "denied", "undetermined", or "off" while the device's location is.
 * `isApproximate` says that only a position good to some kilometres was granted.
 * `fix` is the latest { lat, lng, accuracyM, altitudeM, speedMps, course, timestamp }, or null.
 * `isLost` says that no fix has come in time, as in a tunnel.
 */
export const useLocationStore = create(() => ({ permission: null, isApproximate: false, fix: null, isLost: false }));

async function applyAccess(pending) {
  const access = await pending;
  const { permission, isApproximate } = useLocationStore.getState();
  if (access.permission !== permission || access.isApproximate !== isApproximate) {
    useLocationStore.setState(access.permission === "granted" ? access : { ...access, fix: null });
  }
  return access.permission;
}

const refreshAccess = () => applyAccess(readLocationAccess());

/** Shows the system's prompt where it still can, and resolves to the permission. */
export const requestLocation = () => applyAccess(askLocationAccess());

// Android's quick settings switch location while the app stays in front, and no event says so.
const SWITCH_CHECK_MS = 3000;

// A fix left from an earlier watch is good for a change of screen, but not after time away.
const LEFTOVER_FIX_MS = 30_000;

let watcherCount = 0;
let stopWatching;
let stoppedAt = 0;

function startWatching() {
  if (Date.now() - stoppedAt > LEFTOVER_FIX_MS) useLocationStore.setState({ fix: null, isLost: false });
  stopWatching = watchPosition(
    (fix) => useLocationStore.setState({ fix, isLost: false }),
    () => useLocationStore.setState({ isLost: true }),
  );
}

function stopUnlessWatched() {
  if (watcherCount > 0 || !stopWatching) return;
  stopWatching();
  stopWatching = null;
  stoppedAt = Date.now();
}

/** Keeps `fix` current while `isActive` and the app is in front. It never prompts. All callers share one GPS watch. */
export function useLocationUpdates(isActive) {
  const isWanted = useIsInForeground() && isActive;
  const isGranted = useLocationStore((state) => state.permission === "granted");

  // The permission may have changed in the system's settings meanwhile.
  useEffect(() => {
    if (!isWanted) return undefined;
    refreshAccess();
    if (Platform.OS !== "android") return undefined;
    const timer = setInterval(refreshAccess, SWITCH_CHECK_MS);
    return () => clearInterval(timer);
  }, [isWanted]);

  useEffect(() => {
    if (!isWanted || !isGranted) return undefined;
    watcherCount++;
    if (!stopWatching) startWatching();
    return () => {
      watcherCount--;
      // A screen lets go just before the next one takes hold, and the watch goes on from one to the other.
      Promise.resolve().then(stopUnlessWatched);
    };
  }, [isWanted, isGranted]);
}
