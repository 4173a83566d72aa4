import * as Location from "expo-location";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask for network location, and give no GPS at all to someone who declines.
  mayShowUserSettingsDialog: false,
  // The web half hands these options to the browser as they are.
  enableHighAccuracy: true,
};

const permissionOf = ({ status }) => status;

/** Both give "granted", "denied" or "undetermined". */
export const readLocationPermission = () => Location.getForegroundPermissionsAsync().then(permissionOf, () => "denied");
export const askLocationPermission = () =>
  Location.requestForegroundPermissionsAsync().then(permissionOf, () => "denied");

// With no height, as from Wi-Fi, phones give an altitude of 0 and an accuracy for it of 0 (Android) or -1 (iOS).
const altitudeOf = ({ altitude, altitudeAccuracy }) => (altitude === 0 && altitudeAccuracy <= 0 ? null : altitude);

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  altitudeM: altitudeOf(coords),
  speedMps: coords.speed,
  course: coords.heading,
  timestamp,
});

/** Calls `onFix` about once a second. Returns a function that stops it. */
export function watchPosition(onFix) {
  const started = Location.watchPositionAsync(WATCH_OPTIONS, (location) => onFix(toFix(location))).catch(() => null);
  return () => started.then((subscription) => subscription?.remove());
}
