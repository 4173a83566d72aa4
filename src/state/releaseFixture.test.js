// The fixture holds one sample of every row that release 1.0 writes. Later releases must keep opening it unchanged.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, screen, waitFor } from "@testing-library/react-native";
import rows from "../../test/fixtures/device-1.0.json";
import { launchApp, openTab, press } from "../../test/launchApp";
import { useCameraStore } from "./cameraStore";
import { currentDrawing } from "./drawingStore";
import { useEntitlementStore } from "./entitlementStore";
import { useMaxSpeed } from "./gpsStatsStore";
import { useMeasurementsStore } from "./measurementsStore";
import { useSettingsStore } from "./settingsStore";
import { useWebcamShelfStore } from "./webcamShelfStore";

const stored = (key) => JSON.parse(rows[key]).data;

test("the device data of release 1.0 opens", async () => {
  await AsyncStorage.multiSet(Object.entries(rows));
  await launchApp();
  await waitFor(() => expect(useEntitlementStore.getState().isPremium).toBe(true));

  expect(useSettingsStore.getState()).toEqual(stored("settings"));
  expect(useCameraStore.getState()).toEqual(stored("camera"));
  expect(useWebcamShelfStore.getState()).toEqual(stored("webcamShelf"));
  expect(currentDrawing().points).toEqual(stored("draft:current").points);
  expect(useMeasurementsStore.getState().measurements).toContainEqual(stored("measurement:field-a"));

  await openTab("Saved");
  for (const name of ["Field A, 2.37 ac, 1,312.33 ft", "Sprinkler, 0.08 ac, 206.14 ft", "Fence, 984.25 ft"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  await press("Favorites", "radio");
  expect(screen.getByText("33°51′0.0″S 151°12′36.0″E")).toBeOnTheScreen();
  expect(renderHook(useMaxSpeed).result.current).toBe(12.5);
});
