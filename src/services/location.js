import * as Location from "expo-location";

const permissionOf = ({ status }) => status;

/** Both give "granted", "denied" or "undetermined". */
export const readLocationPermission = () => Location.getForegroundPermissionsAsync().then(permissionOf, () => "denied");
export const askLocationPermission = () =>
  Location.requestForegroundPermissionsAsync().then(permissionOf, () => "denied");

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  altitudeM: coords.altitude,
  speedMps: coords.speed,
  course: coords.heading,
  timestamp,
});

/** Calls `onFix` about once a second. Returns a function that stops it. */
export function watchPosition(onFix) {
  const options = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };
  const started = Location.watchPositionAsync(options, (location) => onFix(toFix(location))).catch(() => null);
  return () => started.then((subscription) => subscription?.remove());
}
