// The fixture holds one sample of every row that release 1.0 writes. Later releases must keep opening it unchanged.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, screen, waitFor } from "@testing-library/react-native";
import rows from "../../../test/fixtures/device-1.0.json";
import { launchApp, openTab, press } from "../../../test/launchApp";
import { billing } from "../../services/billing";
import { useViewpointStore } from "../map/viewpointStore";
import { currentDrawing } from "../measure/drawingStore";
import { useEntitlementStore } from "../billing/entitlementStore";
import { useFavoritesStore } from "../saved/favoritesStore";
import { useMaxSpeed } from "../gps/gpsStatsStore";
import { useMeasurementsStore } from "../saved/measurementsStore";
import { useFreeViewsLeft } from "../panoramas/quotaStore";
import { useSettingsStore } from "./settingsStore";
import { useWebcamShelfStore } from "../webcams/webcamShelfStore";

const stored = (key) => JSON.parse(rows[key]).data;

const hookValue = (useValue) => renderHook(useValue).result.current;

// The day on which the fixture was written: its quota and its cached entitlement hold only then.
beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 4, 1, 23, 30), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test("the cached entitlement of release 1.0 stands while Billing is out of reach", async () => {
  jest.setSystemTime(Date.parse("2025-05-02T10:00:00Z"));
  jest.spyOn(billing, "getEntitlement").mockRejectedValueOnce(new Error("Out of reach"));
  await AsyncStorage.multiSet(Object.entries(rows));
  await launchApp();
  expect(useEntitlementStore.getState()).toEqual({ isPremium: true, verified: stored("entitlement") });
});

test("the device data of release 1.0 opens", async () => {
  await AsyncStorage.multiSet(Object.entries(rows));
  await launchApp();
  await waitFor(() => expect(useEntitlementStore.getState().isPremium).toBe(true));
  expect(await billing.getEntitlement()).toEqual({ isPremium: true, ...stored("billing") });

  expect(useSettingsStore.getState()).toEqual(stored("settings"));
  expect(useViewpointStore.getState().viewpoint).toEqual(stored("camera").camera);
  expect(useWebcamShelfStore.getState()).toEqual(stored("webcamShelf"));
  expect({ id: "current", ...currentDrawing() }).toEqual(stored("draft:current"));
  expect(useFavoritesStore.getState().favorites).toEqual([stored("favorite:harbour")]);
  const { measurements, unreadableCount } = useMeasurementsStore.getState();
  expect(unreadableCount).toBe(0);
  expect(measurements).toContainEqual(stored("measurement:field-a"));
  expect(measurements).toContainEqual(stored("measurement:sprinkler"));
  // The fence is stored in two parts, cut in the middle of a number.
  expect(measurements.find(({ id }) => id === "fence").points).toEqual(stored("measurement:field-a").points);

  await openTab("Saved");
  for (const name of ["Field A, 2.37 ac, 1,312.33 ft", "Sprinkler, 0.08 ac, 206.14 ft", "Fence, 984.25 ft"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  await press("Favorites", "radio");
  expect(screen.getByText("33°51′0.0″S 151°12′36.0″E")).toBeOnTheScreen();
  expect(hookValue(useMaxSpeed)).toBe(12.5);
  expect(hookValue(useFreeViewsLeft)).toBe(1);

  // The entitlement is written anew with the time of this check, and the shapes in today's version.
  const kept = Object.entries(rows).filter(([key]) => !/entitlement|measurement:|draft:/.test(key));
  expect(await AsyncStorage.multiGet(kept.map(([key]) => key))).toEqual(kept);
  await launchApp();
  expect(useMeasurementsStore.getState().measurements).toEqual(measurements);
  expect({ id: "current", ...currentDrawing() }).toEqual(stored("draft:current"));
});
