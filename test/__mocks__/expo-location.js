import { Platform } from "react-native";

const positionWatchers = new Set();
const headingWatchers = new Set();
let status;
let promptAnswer;

/** `permission` is the current status; `answer` is what the user picks if prompted. */
export function resetLocation(permission = "undetermined", answer = "granted") {
  status = permission;
  promptAnswer = answer;
}

export function emitPosition({ lat, lng, timestamp = Date.now(), ...readings }) {
  const height = {
    altitude: 0,
    altitudeAccuracy: "altitude" in readings ? 8 : Platform.select({ ios: -1, android: 0 }),
  };
  const coords = { latitude: lat, longitude: lng, accuracy: 5, ...height, speed: 0, heading: 0, ...readings };
  positionWatchers.forEach((watcher) => watcher({ coords, timestamp }));
}

export const emitHeading = (heading) => headingWatchers.forEach((watcher) => watcher(heading));
export const countWatchers = () => positionWatchers.size + headingWatchers.size;

async function watch(watchers, watcher) {
  if (status !== "granted") throw new Error("Not authorized to use location services");
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const getForegroundPermissionsAsync = async () => ({ status, granted: status === "granted" });
export const watchPositionAsync = (_options, watcher) => watch(positionWatchers, watcher);
export const watchHeadingAsync = (watcher) => watch(headingWatchers, watcher);

export function requestForegroundPermissionsAsync() {
  if (status === "undetermined") status = promptAnswer;
  return getForegroundPermissionsAsync();
}
