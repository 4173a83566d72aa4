import * as Location from "expo-location";
import { watchReadings } from "./positionReadings";

const permissionOf = ({ status }) => status;

/** Both give "granted", "denied" or "undetermined". */
export const readLocationPermission = () => Location.getForegroundPermissionsAsync().then(permissionOf, () => "denied");
export const askLocationPermission = () =>
  Location.requestForegroundPermissionsAsync().then(permissionOf, () => "denied");

// With no height, as from Wi-Fi, phones give an altitude of 0 and an accuracy for it of 0 (Android) or -1 (iOS).
const knownAltitude = ({ altitude, altitudeAccuracy }) => (altitude === 0 && altitudeAccuracy <= 0 ? null : altitude);

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  altitudeM: knownAltitude(coords),
  speedMps: coords.speed,
  course: coords.heading,
  timestamp,
});

/** Calls `onFix` about once a second. Returns a function that stops it. */
export const watchPosition = (onFix) => watchReadings((reading) => onFix(toFix(reading)));
