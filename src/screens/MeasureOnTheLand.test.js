import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { takeHaptics } from "expo-haptics";
import { emitHeading, emitPosition, resetLocation } from "expo-location";
import { AppState, Dimensions } from "react-native";
import { panMap, viewpointOfMap } from "react-native-maps";
import { launchApp, openTab, press } from "../../test/launchApp";
import { measurementRecords, sampleMeasurement } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { along, ground, route } from "../../test/walks";
import { currentDrawing } from "../state/measure/drawingStore";
import { pointAt } from "../utils/geo/geodesic";
import { createViewport } from "../utils/geo/viewport";

const HERE = ground([0, 0]);
const near = (point, digits) => ({ lat: expect.closeTo(point.lat, digits), lng: expect.closeTo(point.lng, digits) });
const standAt = (point, readings) => act(async () => emitPosition({ ...point, ...readings }));

describe("a first launch", () => {
  test("opens on the device's country, and then on the position where that is allowed", async () => {
    resetLocation("granted");
    await launchApp();
    expect(viewpointOfMap()).toMatchObject(near({ lat: 53.4, lng: -7.9 }, 0));
    await standAt(HERE);
    expect(viewpointOfMap()).toMatchObject({ ...near(HERE, 4), zoom: expect.closeTo(16, 1) });
  });

  test("leaves a map alone that was moved before the position came", async () => {
    resetLocation("granted");
    await launchApp();
    await act(async () => panMap({ lat: 10, lng: 20, zoom: 8 }));
    await standAt(HERE);
    expect(viewpointOfMap()).toMatchObject(near({ lat: 10, lng: 20 }, 2));
  });
});

test("far out, Measure offers a search, which asks about an ambiguous position and comes back with a pin", async () => {
  await launchApp();
  await openTab("Measure");
  expect(screen.getByRole("button", { name: "My position" })).toBeTruthy();
  await press("Search");
  fireEvent.changeText(screen.getByPlaceholderText(/./), "https://maps.app.goo.gl/AbC");
  expect(screen.getByText(/^A short link holds no position/)).toBeTruthy();
  fireEvent.changeText(screen.getByPlaceholderText(/./), "40.5 N 3.5 O");
  await press(/3°30′0.0″W/);
  await screen.findByText("Tap the first corner, or hold to aim");
  expect(viewpointOfMap("measure-map")).toMatchObject(near({ lat: 40.5, lng: -3.5 }, 2));
  expect(screen.getByTestId("map-marker").props.coordinate).toEqual({ latitude: 40.5, longitude: -3.5 });
});

test("a place's sheet leaves its pin in view however tall it is, and opens Measure there", async () => {
  await launchApp();
  await press("Search places or coordinates");
  fireEvent.changeText(screen.getByPlaceholderText(/./), "31U DQ 48251 11935");
  await press(/^48\.858225, 2\.294496/);
  const { width, height } = Dimensions.get("window");
  const layout = { width, height: 0.7 * height };
  await act(async () => fireEvent(screen.getByTestId("place-sheet"), "layout", { nativeEvent: { layout } }));
  function pinY() {
    // Google aims at the middle of what its padding leaves.
    const { top = 0, bottom = 0 } = screen.getByTestId("map").props.mapPadding;
    const viewport = createViewport({ width, height: height + top - bottom, ...viewpointOfMap() });
    return viewport.project({ lat: 48.858225, lng: 2.294496 }).y;
  }
  await waitFor(() => expect(Math.abs(pinY() - 0.2 * height)).toBeLessThan(0.1 * height));
  await press("Measure here");
  await screen.findByText("Tap the first corner, or hold to aim");
  expect(viewpointOfMap("measure-map")).toMatchObject(near({ lat: 48.8582, lng: 2.2945 }, 2));
});

test("Area goes from satellite to the standard map and back without Premium", async () => {
  const mapType = () => screen.getByTestId("measure-map").props.mapType;
  await launchApp();
  await openTab("Measure");
  await press("Map layers");
  await press("Standard", "radio");
  expect(mapType()).toBe("standard");
  await press("Satellite", "radio");
  expect(mapType()).toBe("satellite");
});

test("a few seconds in another app leave a named, dashed stretch", async () => {
  const listeners = jest.spyOn(AppState, "addEventListener");
  const turnTo = (state) =>
    act(async () => {
      AppState.currentState = state;
      listeners.mock.calls.forEach(([, listener]) => listener(state));
    });
  let timestamp = Date.now();
  async function walk(text) {
    for (const place of along(route(text), 4)) await standAt(ground(place), { timestamp: (timestamp += 1000) });
  }
  resetLocation("granted");
  await storeRecords({ camera: { camera: { ...HERE, zoom: 18 } } });
  await launchApp();
  await openTab("Measure");
  await press("More tools");
  await press("Walk the line");
  await walk("0,0 24,0");
  await turnTo("background");
  timestamp += 4000;
  await turnTo("active");
  await walk("36,16 36,32 0,32");
  await press("Finish");
  expect(screen.getByText("20 m not recorded: the dashed line is a guess")).toBeTruthy();
  expect(screen.getByTestId("unrecorded-edges")).toBeTruthy();
});

test("an arrow leads to a saved shape's corner, pulses there once, and goes on to the next", async () => {
  const field = sampleMeasurement();
  const distance = () => screen.getByTestId("peg-distance");
  resetLocation("granted");
  await storeRecords(measurementRecords([field]));
  await launchApp();
  await openTab("Saved");
  await press(new RegExp(`^${field.name}`));
  await press("Walk to a corner");
  await screen.findByText("Corner 1 of 4");

  await standAt(pointAt(field.points[0], 270, 40));
  await act(async () => emitHeading({ trueHeading: 60, magHeading: 58 }));
  expect(distance()).toHaveTextContent("40 m");
  const { transform } = screen.getByTestId("peg-arrow", { includeHiddenElements: true }).props.style;
  expect(Number.parseFloat(transform[0].rotate)).toBeCloseTo(30, 1);

  takeHaptics();
  for (const meters of [3.5, 6, 0.5]) await standAt(pointAt(field.points[0], 270, meters));
  expect(distance()).toHaveTextContent("Within 6 m");
  expect(takeHaptics()).toHaveLength(1);

  await press("Next corner");
  expect(screen.getByText(/^Corner 2 of 4/)).toBeTruthy();
  expect(distance()).toHaveTextContent(/^10[01] m$/);
  await press("Done");
  await waitFor(() => expect(screen.queryByTestId("peg-distance")).toBeNull());
  expect(currentDrawing().points).toEqual([]);
});

test("any corner of the drawing is chosen by a tap, which adds no point", async () => {
  const spotOf = (point) =>
    createViewport({ ...Dimensions.get("window"), ...viewpointOfMap("measure-map") }).project(point);
  function tap(place) {
    const { x, y } = spotOf(ground(place));
    const nativeEvent = { pageX: x, pageY: y, touches: [{}] };
    for (const name of ["touchStart", "touchEnd"])
      fireEvent(screen.getByTestId("measure-canvas"), name, { nativeEvent });
  }
  resetLocation("granted");
  await storeRecords({ camera: { camera: { ...HERE, zoom: 17 } } });
  await launchApp();
  await openTab("Measure");
  route("0,0 80,0 80,60").forEach(tap);
  await press("More tools");
  await press("Walk to a corner");
  await standAt(ground([80, 100]));
  tap([80, 60]);
  expect(screen.getByText("Corner 3 of 3 · 180°")).toBeTruthy();
  expect(screen.getByTestId("peg-distance")).toHaveTextContent("40 m");
  expect(currentDrawing().points).toHaveLength(3);
});
