import { setConnected } from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { countWatchers, emitPosition, resetLocation } from "expo-location";
import { viewpointOfMap, panMap } from "react-native-maps";
import { launchApp, press } from "../../test/launchApp";
import { SAMPLE_ORIGIN } from "../../test/sampleMeasurements";
import { REQUEST_TIMEOUT_MS } from "../services/backend/client";
import { pointAt } from "../utils/geo/geodesic";

const FIELD = "Search places or coordinates";
const type = (text) => fireEvent.changeText(screen.getByPlaceholderText("Search places"), text);
const rowLabels = async (name) =>
  (await screen.findAllByRole("button", { name })).map((row) => row.props.accessibilityLabel);

async function openSearch(position) {
  if (position) resetLocation("granted");
  await launchApp();
  if (position) {
    await waitFor(() => expect(countWatchers()).toBe(1));
    act(() => emitPosition(position));
  }
  await press(FIELD);
}

afterEach(() => jest.useRealTimers());

test("a category lists places nearest first, with distance and any rating, and one opens its sheet", async () => {
  await openSearch(SAMPLE_ORIGIN);
  await press("Restaurants", "checkbox");
  expect(await rowLabels(/^Sample/)).toEqual([
    "Sample Café, 2 Sample Street, Sampleton, 111 m, Rated 4.5",
    "Sample Grill, 3 Sample Street, Sampleton, 444 m",
  ]);
  await press(/^Sample Grill/);
  const sheet = within(await screen.findByTestId("place-sheet"));
  await sheet.findByText("No street view here");
  expect(sheet.getByText("444 m away")).toBeVisible();
  expect(viewpointOfMap().lat).toBeCloseTo(42.504, 2);
});

test("an empty result says so", async () => {
  await openSearch(SAMPLE_ORIGIN);
  await press("Parks", "checkbox");
  await screen.findByText("Nothing found nearby");
});

test("outside the server's regions a category has no map data, and a town is still found", async () => {
  await openSearch({ lat: -30, lng: 140 });
  await press("Hotels", "checkbox");
  await screen.findByText("No map data for this area");
  type("SAMPLETON");
  await press(/^Sampleton, Andorra/);
  await screen.findByText("No street view here");
  expect(viewpointOfMap().zoom).toBeCloseTo(12.5);
});

test("the best match leads, and distances are from the user or left out", async () => {
  const place = (name, north, isBest) => {
    const { lat, lng } = pointAt(SAMPLE_ORIGIN, 0, north);
    return { placeId: `${north}`, name, lat, lng, distanceM: 173, rating: null, isBest };
  };
  fetch.backend.answer("/v1/nearby", [place("Paris Bar", 10), place("Paris", 2000), place("Paris", 7e5, true)]);
  await openSearch();
  type("paris");
  expect(await rowLabels(/^Paris/)).toEqual(["Paris", "Paris Bar", "Paris"]);
  expect(fetch.backend.requests.at(-1).params).toMatchObject({ text: "paris", lang: "en" });

  await openSearch(SAMPLE_ORIGIN);
  type("paris");
  await press("Map area", "radio");
  expect(await rowLabels(/^Paris/)).toEqual(["Paris, 700 km", "Paris Bar, 10 m", "Paris, 2.0 km"]);
});

test("with location refused, nearby offers the system's settings, and the map's area can be searched", async () => {
  resetLocation("denied");
  await launchApp();
  await panMap({ ...SAMPLE_ORIGIN, zoom: 14 });
  await press(FIELD);
  await press("Hotels", "checkbox");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  await press("Map area", "radio");
  await screen.findByText("Sample Hotel");
});

test("offline, a search says so, and typed coordinates still lead to their spot", async () => {
  await openSearch();
  act(() => setConnected(false));
  type("hotel");
  await screen.findByText("You're offline");
  type("48°51′29,6″N 2°17′40,2″E");
  await press("48.858222, 2.294500, Go to these coordinates");
  expect(viewpointOfMap().lng).toBeCloseTo(2.2945, 6);
  expect(fetch.backend.requests).toEqual([]);
});

test("a server that is slow, then refuses, then recovers can be retried each time", async () => {
  await openSearch(SAMPLE_ORIGIN);
  fetch.backend.hang("/v1/nearby");
  jest.useFakeTimers();
  await press("Hotels", "checkbox");
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 100));
  expect(screen.getByText("The server is taking too long")).toBeVisible();
  jest.useRealTimers();

  fetch.backend.refuse("/v1/nearby");
  await press("Retry");
  await screen.findByText("The server could not answer");
  fetch.backend.recover("/v1/nearby");
  await press("Retry");
  await screen.findByText("Sample Hotel");
});
