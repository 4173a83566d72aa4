import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { createRef } from "react";
import { panMap, returnToMap, viewpointOfMap } from "react-native-maps";
import { sampleMeasurement, squareAt } from "../../../test/sampleMeasurements";
import MapSurface from "./MapSurface";
import { DOUBLE_TAP_MS } from "./phone/useTapZoomGuard";

const START = { lat: 42.5, lng: 1.52, zoom: 16 };
const GOAL = { lat: 42.6, lng: 1.7, zoom: 14 };
const settle = () => act(async () => {});
const near = ({ lat, lng, zoom }) => ({
  lat: expect.closeTo(lat, 8),
  lng: expect.closeTo(lng, 8),
  zoom: expect.closeTo(zoom, 6),
});

function showMap(props) {
  const [map, onViewpointChange] = [createRef(), jest.fn()];
  const draw = (more) => (
    <MapSurface ref={map} initialViewpoint={START} {...{ onViewpointChange, ...props, ...more }} />
  );
  render(draw());
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 320, height: 500 } } });
  return {
    map,
    lastViewpoint: () => onViewpointChange.mock.lastCall[0],
    update: (more) => screen.rerender(draw(more)),
  };
}

describe.each([0, 120, 330])("with %i points kept clear for the credit", (creditInset) => {
  test.each([
    ["far north and far out", { lat: 68, lng: 20, zoom: 4.25 }],
    ["on the antimeridian", { lat: -16.8, lng: 179.9999, zoom: 15 }],
    ["at the closest zoom", { lat: 42.5, lng: 1.52, zoom: 21 }],
  ])("it reports the true centre and zoom %s", async (_where, viewpoint) => {
    const { map, lastViewpoint } = showMap({ creditInset });
    await act(async () => map.current.jumpTo(viewpoint));
    expect(lastViewpoint()).toEqual(near(viewpoint));
  });
});

test("a panel taller than half the map lifts Google's logo, and the view stays where it was", async () => {
  const { lastViewpoint, update } = showMap();
  update({ creditInset: 330 });
  await settle();
  expect(screen.getByTestId("map").props.mapPadding.bottom).toBe(330);
  expect(viewpointOfMap().lat).toBeGreaterThan(START.lat);
  expect(lastViewpoint()).toEqual(near(START));
});

test.each([false, true])("a flight reaches its goal though a sheet opens on the way (3D: %s)", async (buildings3d) => {
  const { map, lastViewpoint, update } = showMap({ buildings3d });
  await settle();
  act(() => map.current.flyTo(GOAL));
  expect(viewpointOfMap()).toEqual(near(START));
  update({ creditInset: 120 });
  await settle();
  expect(lastViewpoint()).toEqual(near(GOAL));
});

test("a view that was asked for while the map's screen was away is shown on its return", async () => {
  const { map, lastViewpoint } = showMap();
  await returnToMap(() => map.current.jumpTo(GOAL));
  expect(lastViewpoint()).toEqual(near(GOAL));
});

test("a finger takes the map over from a flight", async () => {
  const { map, lastViewpoint, update } = showMap();
  const panned = { lat: 42.4, lng: 1.4, zoom: 15 };
  act(() => map.current.flyTo(GOAL));
  await panMap(panned);
  update({ creditInset: 120 });
  await returnToMap();
  expect(lastViewpoint()).toEqual(near(panned));
});

test("the map rests where Google will not go as far as it was asked", async () => {
  const { map, lastViewpoint, update } = showMap();
  await act(async () => map.current.jumpTo({ ...GOAL, zoom: 23 }));
  update({ creditInset: 330 });
  await settle();
  expect(lastViewpoint()).toEqual(near({ ...GOAL, zoom: 21 }));
});

test("outlines stay drawn when they come in another order, or another one glows", () => {
  const [a, b, c] = ["a", "b", "c"].map((id) => ({ ...sampleMeasurement({ id }), color: "#F97316" }));
  const { update } = showMap({ shapes: [a, b, c] });
  update({ shapes: [c, a, b] });
  expect(screen.getAllByTestId("map-polygon")).toHaveLength(3);
  update({ shapes: [{ ...a, isGlowing: true }, c, b] });
  update({ shapes: [b, c, a] });
  expect(screen.getAllByTestId("map-polygon")).toHaveLength(3);
});

test("a flat map neither turns nor tilts, even with 3D buildings chosen", () => {
  const { update } = showMap({ buildings3d: true });
  expect(screen.getByTestId("map").props).toMatchObject({ pitchEnabled: true, showsBuildings: true });
  update({ isFlat: true });
  expect(screen.getByTestId("map").props).toMatchObject({ pitchEnabled: false, rotateEnabled: false });
});

test("an area is drawn with its cut-out", () => {
  const field = sampleMeasurement({ holes: [squareAt({ lat: 42.5002, lng: 1.5202 }, 20)] });
  showMap({ shapes: [{ ...field, color: "#F97316" }] });
  expect(screen.getByTestId("map-polygon").props).toMatchObject({ holes: [expect.any(Array)], fillColor: "#F9731626" });
});

test("a cut-out follows its moved corner", () => {
  const withHole = (side) => ({
    shapes: [{ ...sampleMeasurement({ holes: [squareAt({ lat: 42.5002, lng: 1.5202 }, side)] }), color: "#F97316" }],
  });
  const { update } = showMap(withHole(20));
  const moved = withHole(30);
  update(moved);
  expect(screen.getByTestId("map-polygon").props.holes[0][2].latitude).toBe(moved.shapes[0].holes[0][2].lat);
});

test("a shape keeps its later corners when the map's screen returns", async () => {
  const field = { ...sampleMeasurement(), color: "#F97316" };
  const { update } = showMap({ shapes: [{ ...field, points: field.points.slice(0, 3) }] });
  update({ shapes: [field] });
  await returnToMap();
  expect(screen.getByTestId("map-polygon").props.coordinates).toHaveLength(5);
});

describe("on a flat map", () => {
  const canZoom = () => screen.getByTestId("map").props.zoomEnabled;
  const touch = (name, fingers = 1) =>
    fireEvent(screen.getByTestId("map"), name, { nativeEvent: { pageX: 90, pageY: 90, touches: Array(fingers) } });

  beforeEach(() => {
    jest.useFakeTimers();
    showMap({ isFlat: true });
    touch("touchStart");
    touch("touchEnd");
    touch("touchStart");
  });
  afterEach(() => jest.useRealTimers());

  test("two quick taps do not zoom", () => {
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
    touch("touchEnd");
    expect(canZoom()).toBe(false);
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
    expect(canZoom()).toBe(true);
  });

  test("a pinch just after a tap does", () => {
    touch("touchStart", 2);
    expect(canZoom()).toBe(true);
  });
});

test("a build with no key says so, and starts no Google view", () => {
  const settings = jest.replaceProperty(Constants.expoConfig.extra, "googleMapsKey", "");
  const { map } = showMap();
  act(() => map.current.flyTo(START));
  expect(screen.getByText("This build has no Google Maps key")).toBeVisible();
  expect(screen.getByTestId("map").props.provider).toBeUndefined();
  settings.restore();
});
