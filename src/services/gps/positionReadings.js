import * as Location from "expo-location";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask for network location, and give no GPS at all to someone who declines.
  mayShowUserSettingsDialog: false,
};

export const REPORTS_STANDING_STILL = true;

/** Calls `onReading({ coords, timestamp })` as the device moves. Returns a function that stops it. */
export function watchReadings(onReading) {
  const started = Location.watchPositionAsync(WATCH_OPTIONS, onReading).catch(() => null);
  return () => started.then((subscription) => subscription?.remove());
}
