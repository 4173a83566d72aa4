import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { REPORTS_STANDING_STILL, watchReadings } from "./positionReadings";

async function accessOf(pending) {
  try {
    const { status, ios, android } = await pending;
    return {
      permission: (await Location.hasServicesEnabledAsync()) ? status : "off",
      isApproximate: status === "granted" && (ios?.accuracy === "reduced" || android?.accuracy === "coarse"),
    };
  } catch {
    return { permission: "denied", isApproximate: false };
  }
}

/** Both give `{ permission, isApproximate }`, as the location store describes them. */
export const readLocationAccess = () => accessOf(Location.getForegroundPermissionsAsync());
export const askLocationAccess = () => accessOf(Location.requestForegroundPermissionsAsync());

/** Opens the app's page in a phone's settings, or Android's own switch for location where that is what `isOff`. */
export const openLocationSettings = (isOff) =>
  isOff && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();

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

const SILENCE_MS = 8000;

/** Calls `onFix` about once a second, and `onLost` when one is overdue. Returns a function that stops it. */
export function watchPosition(onFix, onLost) {
  let timer;
  function expectFix(isDue = true) {
    clearTimeout(timer);
    if (isDue) timer = setTimeout(onLost, SILENCE_MS);
  }
  function handleReading(reading) {
    // A browser reports only changes, so its silence means something only after movement or an error.
    expectFix(REPORTS_STANDING_STILL || reading.coords.speed > 0);
    onFix(toFix(reading));
  }
  expectFix(REPORTS_STANDING_STILL);
  const stopReadings = watchReadings(handleReading, () => expectFix());
  return () => {
    expectFix(false);
    stopReadings();
  };
}
