import { Platform } from "react-native";

const positionWatchers = new Set();
const headingWatchers = new Set();
let status;
let promptAnswer;
let device;

/** `permission` is the current status; `answer` is what the user picks if prompted. */
export function resetLocation(permission = "undetermined", answer = "granted") {
  status = permission;
  promptAnswer = answer;
  device = { isOn: true, isPrecise: true };
}

/** The user changes `isOn`, the device's switch for location, or `isPrecise`, the app's. */
export const setDeviceLocation = (changes) => Object.assign(device, changes);

export function emitPosition({ lat, lng, timestamp = Date.now(), ...readings }) {
  if (!device.isOn) return;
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
export const hasServicesEnabledAsync = async () => device.isOn;
export const watchPositionAsync = (_options, watcher) => watch(positionWatchers, watcher);
export const watchHeadingAsync = (watcher) => watch(headingWatchers, watcher);

export async function getForegroundPermissionsAsync() {
  const granted = status === "granted";
  if (Platform.OS === "ios") {
    // With the device's switch off, iOS says that the app was refused.
    const ios = { accuracy: device.isPrecise ? "full" : "reduced" };
    return device.isOn ? { status, granted, ios } : { status: "denied", granted: false, ios };
  }
  return { status, granted, android: { accuracy: granted ? (device.isPrecise ? "fine" : "coarse") : "none" } };
}

export function requestForegroundPermissionsAsync() {
  if (status === "undetermined") status = promptAnswer;
  return getForegroundPermissionsAsync();
}
