import { storageDevice } from "@react-native-async-storage/async-storage";
import { setConnected } from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { countWatchers, emitPosition, resetLocation } from "expo-location";
import { viewpointOfMap, longPressMap, panMap, pressMap } from "react-native-maps";
import { launchApp, openTab, press } from "../../test/launchApp";
import { PREMIUM_RECORDS } from "../../test/premiumRecords";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { readRecord } from "../services/storage/records";

const ADDRESS = "1 Sample Street, Sampleton";
const OVER_THE_FIELD = { camera: { camera: { ...SAMPLE_ORIGIN, zoom: 16 } } };
const mapProps = () => screen.getByTestId("map").props;
const pinLabels = () => screen.queryAllByTestId("map-marker").map((pin) => pin.props.accessibilityLabel);
const placeSheet = () => within(screen.getByTestId("place-sheet"));
const favoriteToggle = () => screen.getByRole("checkbox", { name: "Favorite" });

test("acceptance check 10: a favorite outlasts a restart, and opens with one tap from Saved", async () => {
  await launchApp();
  await longPressMap(SAMPLE_ORIGIN);
  await screen.findByText(ADDRESS);
  await press("Favorite", "checkbox");

  await launchApp();
  await panMap({ lat: -30, lng: 140, zoom: 6 });
  await openTab("Saved");
  await press(/Favorites/, "radio");
  await press(new RegExp(`^${ADDRESS}`));
  expect(placeSheet().getByText(ADDRESS)).toBeVisible();
  expect(favoriteToggle()).toBeChecked();
  expect(viewpointOfMap()).toEqual({
    lat: expect.closeTo(42.5, 2),
    lng: expect.closeTo(1.52, 6),
    zoom: expect.closeTo(17),
  });
  expect(pinLabels()).toEqual([ADDRESS]);
});

test("Favorite toggles, and a failed write says so", async () => {
  await launchApp();
  await longPressMap(SAMPLE_ORIGIN);
  await press("Favorite", "checkbox");
  await press("Favorite", "checkbox");
  expect(favoriteToggle()).not.toBeChecked();
  storageDevice.fill(0);
  await press("Favorite", "checkbox");
  storageDevice.recover();
  expect(screen.getByText(/Could not write/)).toBeVisible();
  expect(favoriteToggle()).not.toBeChecked();
});

test("a place without imagery disables the 360° view, and a tap on the map closes its sheet", async () => {
  await launchApp();
  await longPressMap(SAMPLE_ORIGIN);
  await screen.findByText("No street view here");
  expect(screen.getByRole("button", { name: "View in 360°" })).toBeDisabled();
  expect(placeSheet().getByText("42.500000, 1.520000")).toBeVisible();
  await pressMap(SAMPLE_ORIGIN);
  expect(screen.queryByTestId("place-sheet")).toBeNull();
});

test("offline, the sheet says so, still makes a favorite, and fills in when the connection returns", async () => {
  await launchApp();
  act(() => setConnected(false));
  await longPressMap(SAMPLE_ORIGIN);
  await placeSheet().findByText("You're offline");
  await press("Favorite", "checkbox");
  expect(favoriteToggle()).toBeChecked();
  act(() => setConnected(true));
  await screen.findByText(ADDRESS);
});

test("satellite opens the Paywall for a free user, whose map stays standard", async () => {
  await launchApp();
  await press("Map layers");
  await press("Satellite", "radio");
  await screen.findByRole("button", { name: "Continue" });
  await launchApp();
  expect(mapProps().mapType).toBe("standard");
});

test("a premium user's layers reach the map", async () => {
  await storeRecords(PREMIUM_RECORDS);
  await launchApp();
  await press("Map layers");
  await press("Hybrid", "radio");
  await press("Traffic", "switch");
  await press("3D buildings", "switch");
  expect(screen.getByText(/only where the map provider offers them/)).toBeVisible();
  await press("Close");
  expect(mapProps()).toMatchObject({ mapType: "hybrid", showsTraffic: true, showsBuildings: true });
});

test("the locate button asks for location, flies to the first fix and shows the dot", async () => {
  await launchApp();
  await press("Go to my location");
  await waitFor(() => expect(countWatchers()).toBe(1));
  await act(async () => emitPosition(SAMPLE_ORIGIN));
  expect(viewpointOfMap()).toEqual({ lat: expect.closeTo(42.5, 6), lng: 1.52, zoom: 16 });
  expect(pinLabels()).toEqual(["My location"]);
  await longPressMap({ lat: 42.501, lng: 1.52 });
  await placeSheet().findByText("111 m away");
});

test("the GPS watch goes on from Map to Measure, and stops on a tab with no map", async () => {
  resetLocation("granted");
  const watch = jest.spyOn(require("expo-location"), "watchPositionAsync");
  await launchApp();
  await waitFor(() => expect(countWatchers()).toBe(1));
  await openTab("Measure");
  expect(countWatchers()).toBe(1);
  expect(watch).toHaveBeenCalledTimes(1);
  await openTab("Saved");
  await waitFor(() => expect(countWatchers()).toBe(0));
  watch.mockRestore();
});

test("with location refused, the locate button explains and offers the system's settings", async () => {
  resetLocation("denied");
  await launchApp();
  await press("Go to my location");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("saved shapes in view have an outline, a pin with a card, and a line in the legend", async () => {
  const far = sampleMeasurement({ id: "far", name: "Far field", points: squareAt({ lat: 50, lng: 8 }, 100) });
  await storeRecords({ ...OVER_THE_FIELD, ...measurementRecords([sampleMeasurement(), far]) });
  await launchApp();
  expect(screen.getAllByTestId("map-polygon")).toHaveLength(1);
  await press("1 shape in view");
  expect(screen.getByRole("button", { name: "Field A, 1.00 ha · 400.00 m" })).toBeVisible();

  await panMap({ lat: 50, lng: 8, zoom: 16 });
  expect(pinLabels()).toEqual(["Far field"]);
  await act(async () => fireEvent.press(screen.getByTestId("map-marker")));
  expect(within(screen.getByTestId("measurement-sheet")).getByText("Far field")).toBeVisible();
});

test("the map reopens where it was left", async () => {
  await launchApp();
  await panMap({ lat: 50, lng: 8, zoom: 12 });
  await waitFor(async () => expect((await readRecord("camera")).camera.zoom).toBeCloseTo(12));
  await launchApp();
  expect(viewpointOfMap()).toEqual({ lat: expect.closeTo(50, 6), lng: expect.closeTo(8, 6), zoom: expect.closeTo(12) });
});
