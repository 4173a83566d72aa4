import { setConnected } from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { countWatchers, emitHeading, emitPosition, resetLocation, setDeviceLocation } from "expo-location";
import { emitOrientation, Orientation } from "expo-screen-orientation";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Linking, Platform } from "react-native";
import { launchApp, openTab, press, testOnAndroid } from "../../test/launchApp";

const TOWER = { lat: 48.858222, lng: 2.2945 };
// Android counts from the ellipsoid, and in Paris sea level is this far above it.
const SEA_LEVEL = Platform.select({ ios: 0, android: 44.9 });
const move = (readings) => act(async () => emitPosition({ ...TOWER, ...readings }));
const readout = (text) => screen.findByLabelText(text);

async function openGps(permission = "granted", device = {}) {
  resetLocation(permission);
  setDeviceLocation(device);
  await launchApp();
  await openTab("GPS");
}

test("check 7: offline, heading, speed and altitude update, and the address says why it is missing", async () => {
  await openGps();
  act(() => setConnected(false));
  await move({ speed: 10, altitude: 35, accuracy: 4 });
  act(() => emitHeading({ trueHeading: 91, magHeading: 89 }));
  expect(await screen.findByText("91°")).toBeOnTheScreen();
  expect(screen.getByText("True heading")).toBeOnTheScreen();
  await readout("Speed: 36.0 km/h");
  await readout("Accuracy: ±4 m");

  await move({ speed: 5, altitude: SEA_LEVEL + 120 });
  act(() => emitHeading({ trueHeading: -3, magHeading: 1 }));
  await screen.findByText("357°");
  await readout("Speed: 18.0 km/h");
  await readout("Altitude: 120 m");
  expect(screen.getByText("Address unavailable offline")).toBeOnTheScreen();
});

test("a position without a height is not shown as sea level", async () => {
  await openGps();
  await move({ altitude: SEA_LEVEL });
  await readout("Altitude: 0 m");
  await move({ accuracy: 30 });
  expect(await readout("Altitude: —")).toBeOnTheScreen();
});

test("the maximum speed ignores poor fixes, outlasts a restart, and resets", async () => {
  await openGps();
  await move({ speed: 10, accuracy: 20 });
  await move({ speed: 90, accuracy: 21 });
  await move({ speed: -1 });
  await readout("Speed: —");
  await openGps();
  await readout("Maximum speed: 36.0 km/h");
  await press("Reset maximum speed");
  expect(await readout("Maximum speed: 0.0 km/h")).toBeOnTheScreen();
});

test("coordinates switch to DMS, and the address comes from the backend", async () => {
  fetch.backend.answer("/v1/address", { address: "Champ de Mars, Paris" });
  await openGps();
  await move();
  await screen.findByText("48.858222, 2.294500");
  await press("DMS", "radio");
  await screen.findByText("48°51′29.6″N 2°17′40.2″E");
  expect(await screen.findByText("Champ de Mars, Paris")).toBeOnTheScreen();
});

test("where the system knows no true heading, it is worked out from the position", async () => {
  await openGps();
  await move({ lat: 47.6, lng: -122.3 });
  act(() => emitHeading({ trueHeading: -1, magHeading: 100 }));
  expect(await screen.findByText(/^11[45]°$/)).toBeOnTheScreen();
});

test("without permission it shows the magnetic heading with a note, and offers the settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openGps("denied");
  act(() => {
    Accelerometer.emit({ x: 0, y: 0, z: Platform.OS === "ios" ? -1 : 1 });
    Magnetometer.emit({ x: -20, y: 0, z: -40 });
  });
  await screen.findByText("90°");
  expect(screen.getByText("Magnetic heading")).toBeOnTheScreen();
  expect(screen.getByText("True heading needs your location.")).toBeOnTheScreen();
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
});

test("on a tablet turned to the left, the heading is that of the top of the screen", async () => {
  await openGps();
  act(() => {
    emitHeading({ trueHeading: 300, magHeading: 298 });
    if (Platform.OS === "ios") emitOrientation(Orientation.LANDSCAPE_RIGHT);
    else DeviceMotion.emit({ orientation: 90 });
  });
  expect(await screen.findByText("30°")).toBeOnTheScreen();
});

test.each([
  [{ isOn: false }, "Location is switched off on this device"],
  [{ isPrecise: false }, /^Only your approximate location is allowed/],
])("with %j it names the cause, and opens the setting", async (device, cause) => {
  const opener = Platform.OS === "android" && device.isOn === false ? "sendIntent" : "openSettings";
  const open = jest.spyOn(Linking, opener).mockClear().mockResolvedValue();
  await openGps("granted", device);
  expect(await screen.findByText(cause)).toBeOnTheScreen();
  await press("Open settings");
  expect(open).toHaveBeenCalledTimes(1);
});

testOnAndroid("readings start once location is switched on in the quick settings", async () => {
  await openGps("granted", { isOn: false });
  await screen.findByText("Location is switched off on this device");
  setDeviceLocation({ isOn: true });
  await waitFor(() => expect(countWatchers()).toBe(2));
  await move({ accuracy: 4 });
  expect(await readout("Accuracy: ±4 m")).toBeOnTheScreen();
});

test("the sensors stop when the screen is left", async () => {
  await openGps();
  await waitFor(() => expect(countWatchers()).toBe(2));
  await openTab("Saved");
  await waitFor(() => expect(countWatchers() + Magnetometer.getListenerCount()).toBe(0));
});

test("a lost signal blanks the speed, and the address keeps its text while it refreshes", async () => {
  await openGps();
  await move({ lat: 42.5, lng: 1.52, speed: 25 });
  await screen.findByText("1 Sample Street, Sampleton");
  fetch.backend.hang("/v1/address");
  jest.useFakeTimers();
  await move({ lat: 42.51, lng: 1.52, speed: 25 });
  expect(screen.getByText("1 Sample Street, Sampleton")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(9000));
  await readout("Speed: —");
  expect(screen.getByText(/^GPS signal lost/)).toBeOnTheScreen();
  jest.useRealTimers();
});
