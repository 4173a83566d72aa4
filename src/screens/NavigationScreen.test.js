import { setConnected } from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { isKeptAwake } from "expo-keep-awake";
import { emitPosition, resetLocation } from "expo-location";
import { speak } from "expo-speech";
import { longPressMap } from "react-native-maps";
import { launchApp, press } from "../../test/launchApp";
import { backendUrl } from "../services/backend/client";
import { readRecord, writeRecord } from "../services/storage/records";
import { useLocationStore } from "../state/gps/locationStore";
import { pointAt } from "../utils/geo/geodesic";

const HERE = { lat: 42.5, lng: 1.52 };
const CITY = { lat: 42.65, lng: 1.65 };
const OFF_ROUTE = pointAt(pointAt(HERE, 0, 500), 90, 80);

const moveTo = (point) => act(async () => emitPosition(point));
const routeStart = () => screen.getAllByTestId("map-polyline").at(-1).props.coordinates[0];

async function askDirections(permission = "granted") {
  resetLocation(permission);
  await launchApp();
  await longPressMap(CITY);
  await press("Directions");
  await moveTo(HERE);
}

async function startDriving() {
  await askDirections();
  speak.mockClear();
  await press("Start");
  await screen.findByText("Turn right at the sample corner.");
}

async function leaveRoute() {
  for (let fix = 0; fix < 3; fix++) await moveTo(OFF_ROUTE);
}

const routeRequests = () =>
  fetch.backend.requests.filter(({ path }) => path === "/v1/routes").map(({ params }) => params);

afterEach(() => jest.useRealTimers());

test("check 8: three routes are listed, each with its duration, distance and arrival time", async () => {
  await askDirections();
  expect(await screen.findAllByRole("radio", { name: /min, [\d.]+ km, Arrive \d+:\d\d/ })).toHaveLength(3);
  await press("Walk", "radio");
  expect(await screen.findAllByRole("radio", { name: /^\d+ h \d+ min/ })).toHaveLength(3);
});

test("check 9: three fixes 80 m off the route re-route, and the new route is drawn", async () => {
  await startDriving();
  const answer = fetch;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  global.fetch = (...request) => held.then(() => answer(...request));
  await leaveRoute();
  await screen.findByText("Finding a new route…");
  await act(async () => release());
  await waitFor(() => expect(routeStart().longitude).toBeCloseTo(OFF_ROUTE.lng, 4));
  expect(screen.queryByText("Finding a new route…")).toBeNull();
});

test("a failed re-route keeps the old route, and is not repeated at once", async () => {
  await startDriving();
  fetch.backend.refuse("/v1/routes");
  await leaveRoute();
  await screen.findByText("No new route yet. Keeping the old one.");
  expect(routeStart().longitude).toBeCloseTo(HERE.lng, 4);
  expect(routeRequests()).toHaveLength(2);
});

test("the voice speaks each cue once, falls silent when off, and arrival is declared", async () => {
  await startDriving();
  await moveTo(pointAt(HERE, 0, 100));
  const voice = { language: "en", useApplicationAudioSession: false };
  expect(speak.mock.calls).toEqual([
    ["Head along the sample road.", voice],
    ["In 16.7 km: Turn right at the sample corner.", voice],
  ]);
  await press("Voice guidance", "switch");
  await moveTo(pointAt(CITY, 270, 20));
  await screen.findByText("You have arrived");
  expect(speak).toHaveBeenCalledTimes(2);
});

test("distances follow the length unit, a re-route sends the course, and the top speed is kept", async () => {
  await writeRecord("settings", { lengthUnit: "mi", speedUnit: "kmh" });
  await askDirections();
  expect(await screen.findAllByRole("radio", { name: /min, [\d.]+ mi,/ })).toHaveLength(3);
  await press("Start");
  await screen.findByText("10.4 mi");
  for (let fix = 0; fix < 3; fix++) await moveTo({ ...OFF_ROUTE, speed: 20, heading: 218 });
  expect(routeRequests().at(-1)).toMatchObject({ heading: "218", units: "imperial" });
  await waitFor(async () => expect((await readRecord("gpsStats")).maxSpeedMps).toBe(20));
});

test("a road that ends short says so before and at arrival", async () => {
  const END = pointAt(CITY, 270, 695);
  const path = backendUrl("/v1/routes", {
    origin: `${HERE.lat},${HERE.lng}`,
    dest: `${END.lat},${END.lng}`,
    mode: "drive",
  });
  fetch.backend.answer("/v1/routes", await (await fetch(path)).json());
  await askDirections();
  await screen.findByText("The road ends 695 m short");
  await press("Start");
  await moveTo(END);
  await screen.findByRole("button", { name: "Done" });
  expect(screen.getByText("The road ends 695 m short")).toBeOnTheScreen();
  expect(speak).toHaveBeenLastCalledWith("The road ends 695 m short", expect.anything());
});

test("the screen stays on from Start to End, and only then", async () => {
  await askDirections();
  expect(isKeptAwake()).toBe(false);
  await press("Start");
  expect(isKeptAwake()).toBe(true);
  await press("End");
  expect(isKeptAwake()).toBe(false);
});

test("outside the map data, Directions says so", async () => {
  fetch.backend.answer("/v1/routes", []);
  fetch.backend.answer("/v1/coverage", { hasMapData: false });
  await askDirections();
  expect(await screen.findByText("No map data for this area")).toBeOnTheScreen();
});

test("nonsense from the backend offers a retry, and offline says so", async () => {
  fetch.backend.answer("/v1/routes", [{ id: 1 }]);
  await askDirections();
  await screen.findByText("The server could not answer");
  act(() => setConnected(false));
  await press("Walk", "radio");
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test("without location, Directions explains and offers the settings", async () => {
  await askDirections("denied");
  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

// These come last: under the Android preset, a test on real timers hangs after them.
test("a chosen alternative stays chosen as the user moves along it, and arrival times move on", async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 10, 0) });
  await askDirections();
  const choices = () => screen.findAllByRole("radio", { name: /Arrive/ });
  const chosen = () => screen.getByRole("radio", { name: /Arrive/, checked: true });
  await press((await choices())[1].props.accessibilityLabel, "radio");
  await moveTo(pointAt(HERE, 96, 330));
  await waitFor(() => expect(routeStart().longitude).toBeGreaterThan(HERE.lng + 0.003));
  expect(chosen()).toBe((await choices())[1]);
  expect(chosen()).toHaveAccessibleName(/^39 min.*10:39/);
  jest.setSystemTime(Date.now() + 19 * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(chosen()).toHaveAccessibleName(/^39 min.*10:59/);
});

test("a lost signal is said until the next fix", async () => {
  jest.useFakeTimers();
  await startDriving();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(/^GPS signal lost/)).toBeOnTheScreen();
  expect(screen.getByText("—")).toBeOnTheScreen();
  await moveTo(HERE);
  expect(screen.queryByText(/^GPS signal lost/)).toBeNull();

  // Time in another app drops the last fix.
  await act(async () => useLocationStore.setState({ fix: null }));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(/^GPS signal lost/)).toBeOnTheScreen();
});
