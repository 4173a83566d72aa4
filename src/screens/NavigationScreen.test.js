import { setConnected } from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { isKeptAwake } from "expo-keep-awake";
import { emitPosition, resetLocation } from "expo-location";
import { speak } from "expo-speech";
import { longPressMap } from "react-native-maps";
import { launchApp, press } from "../../test/launchApp";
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
  expect(fetch.backend.requests.filter(({ path }) => path === "/v1/routes")).toHaveLength(2);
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
