import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { viewpointOfMap } from "react-native-maps";
import { launchApp, openTab, press, pressBack, testOnAndroid } from "../../test/launchApp";
import {
  measurementRecords,
  SAMPLE_ORIGIN,
  sampleMeasurement,
  sampleTrack,
  squareAt,
} from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { readRecord } from "../services/storage/records";
import { currentDrawing } from "../state/measure/drawingStore";
import { revealNewest, setSavedView } from "../state/saved/savedViewStore";
import { drawingOf } from "../utils/measure/drawing";
import { pointAt } from "../utils/geo/geodesic";
import { MEASUREMENT_FORMAT } from "../utils/measurements/schema";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const field = sampleMeasurement({ notes: "Winter barley" });
const meadow = sampleMeasurement({
  id: "meadow",
  name: "Pré du moulin",
  points: squareAt(SAMPLE_ORIGIN, 200),
  holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 50), 50)],
  createdAt: "2025-04-01T10:00:00.000Z",
});
const fence = sampleMeasurement({
  id: "fence",
  name: "Fence",
  kind: "distance",
  points: field.points,
  createdAt: "2025-06-01T10:00:00.000Z",
});

async function openSaved(measurements, otherRecords) {
  const camera = { camera: { ...SAMPLE_ORIGIN, zoom: 15 } };
  await storeRecords({ camera, ...measurementRecords(measurements), ...otherRecords });
  await launchApp();
  await openTab("Saved");
}

const listedNames = () =>
  screen
    .queryAllByRole("button", { name: /^Actions for/ })
    .map((button) => button.props.accessibilityLabel.replace("Actions for ", ""));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressInDialog = (name) => act(async () => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));

async function choose(action, name) {
  await press(`Actions for ${name}`);
  await press(action);
}

test("acceptance check 12: a deleted measurement leaves the list and the map", async () => {
  await openSaved([field]);
  await press("Field A, 1.00 ha, 400.00 m");
  expect(await screen.findAllByTestId("map-marker")).toHaveLength(1);
  expect(screen.getAllByTestId("map-polygon")).not.toHaveLength(0);

  await openTab("Saved");
  await choose("Delete", "Field A");
  await press("Cancel");
  expect(listedNames()).toEqual(["Field A"]);
  await press("Delete");
  await pressInDialog("Delete");
  expect(await screen.findByText("No saved items yet")).toBeOnTheScreen();
  expect(await readRecord("measurement:field-a", MEASUREMENT_FORMAT)).toBeUndefined();

  await openTab("Map");
  expect(screen.queryByTestId("map-marker")).toBeNull();
  expect(screen.queryByTestId("map-polygon")).toBeNull();
});

test("a delete that fails says so, and keeps the measurement", async () => {
  await openSaved([field]);
  await choose("Delete", "Field A");
  storageDevice.dieAfter(0);
  await pressInDialog("Delete");
  expect(await screen.findByText(/^Could not write/)).toBeOnTheScreen();
  expect(listedNames()).toEqual(["Field A"]);
});

test("the form checks its fields, keeps them through a failed write, and saves a double tap once", async () => {
  await openSaved([field, fence]);
  await choose("Edit", "Fence");
  type("Name", "  ");
  type("Notes", "x".repeat(1001));
  await press("Save");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Too long: 1,001 of 1,000 characters.")).toBeOnTheScreen();

  type("Name", " Field A ");
  type("Notes", "Needs three new posts");
  storageDevice.fill();
  await press("Save");
  expect(await screen.findByText(/^Could not write/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved “/)).toBeNull();

  storageDevice.recover();
  AsyncStorage.multiSet.mockClear();
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  expect(await screen.findByText("Saved “Field A (2)”")).toBeOnTheScreen();
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  expect(await readRecord("measurement:fence", MEASUREMENT_FORMAT)).toMatchObject({
    name: "Field A (2)",
    notes: "Needs three new posts",
  });
});

test("typed text is not dropped without a question", async () => {
  await openSaved([field]);
  await choose("Edit", "Field A");
  type("Notes", "Oats");
  await press("Close");
  await act(async () => fireEvent.press(within(screen.getByLabelText("Discard what you typed?")).getByText("Cancel")));
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Oats");
  await press("Close");
  await press("Discard");
  expect(screen.queryByLabelText("Notes")).toBeNull();
  expect(await readRecord("measurement:field-a", MEASUREMENT_FORMAT)).toEqual(field);
});

test("the list sorts, and searches names and notes whatever their case or accents", async () => {
  await openSaved([field, meadow, fence]);
  expect(listedNames()).toEqual(["Fence", "Field A", "Pré du moulin"]);
  await press("Sort");
  await press("Largest first", "radio");
  expect(listedNames()).toEqual(["Pré du moulin", "Field A", "Fence"]);
  type("Search saved items", "MOULIN pre");
  expect(listedNames()).toEqual(["Pré du moulin"]);
  type("Search saved items", "barley");
  expect(listedNames()).toEqual(["Field A"]);
  type("Search saved items", "maize");
  expect(screen.getByText("Nothing matches your search")).toBeOnTheScreen();
});

test("a selection shows its totals, and is deleted together", async () => {
  await openSaved([field, meadow, fence]);
  await press("Select");
  await press("Select all");
  expect(screen.getByText("4.75 ha")).toBeOnTheScreen();
  expect(screen.getByText(/^1,(199\.99|200\.0\d) m$/)).toBeOnTheScreen();
  await press(/^Fence/, "checkbox");
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  await press("Delete");
  expect(screen.getByText("2 measurements will be deleted.")).toBeOnTheScreen();
  await pressInDialog("Delete");
  expect(listedNames()).toEqual(["Fence"]);
});

testOnAndroid("the back button ends a selection, then leaves the tab, then the app", async () => {
  await openSaved([field, meadow]);
  await press("Select");
  await press("Select all");
  await pressBack();
  expect(screen.queryByText("2 selected")).toBeNull();
  expect(listedNames()).toHaveLength(2);
  expect(await pressBack()).toBe(false);
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
  expect(await pressBack()).toBe(true);
});

test("details give net and gross area in every unit and each edge's bearing, and a tap copies", async () => {
  await openSaved([meadow]);
  await choose("Details", "Pré du moulin");
  const labels = ["Net area, 3.75 ha", "Net area, 9.27 ac", "Gross area, 4.00 ha", "Perimeter, 0.50 mi"];
  for (const name of [...labels, "1 – 2, 200.00 m, 90.00°", "Cut-out 1, 4 – 1, 50.00 m, 180.00°"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  await press("Cut-outs, 0.25 ha");
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith("0.25 ha");
  expect(screen.getByText("Copied 0.25 ha")).toBeOnTheScreen();
});

test("any edge of a long track can be reached", async () => {
  await openSaved([sampleMeasurement({ name: "Hike", kind: "distance", points: sampleTrack(30_000) })]);
  await choose("Details", "Hike");
  await press("Next edges");
  expect(screen.getByText("21–40 of 29,999")).toBeOnTheScreen();
  type("Go to edge", "99999");
  expect(screen.getByText("29,999 – 30,000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next edges" })).toBeDisabled();
});

test("an unreadable record is mentioned, and hides no other", async () => {
  await AsyncStorage.setItem("measurement:torn", '{"version":1,"data":{"na');
  await openSaved([field]);
  expect(screen.getByText(/^1 measurement could not be read/)).toBeOnTheScreen();
  expect(listedNames()).toEqual(["Field A"]);
});

test("a favorite opens with one tap, and can be deleted", async () => {
  const favorite = { id: "f", name: "Harbour", lat: -33.85, lng: 151.21, createdAt: field.createdAt };
  await openSaved([], { "favorite:f": favorite });
  await press(/^Harbour/);
  expect(viewpointOfMap()).toMatchObject({ lat: expect.closeTo(-33.85, 1), lng: expect.closeTo(151.21, 1) });
  await openTab("Saved");
  await press("Delete Harbour");
  await pressInDialog("Delete");
  expect(await screen.findByText("No saved items yet")).toBeOnTheScreen();
});

test("Edit shape asks before it replaces an unsaved drawing", async () => {
  const draft = drawingOf({ kind: "distance", points: field.points.slice(0, 2) });
  await storeRecords({ ...measurementRecords([field]), "draft:current": draft });
  await launchApp();
  await openTab("Saved");
  await press("Actions for Field A");
  await press("Edit shape");
  await screen.findByText("Discard the unsaved drawing?");
  await press("Cancel");
  expect(currentDrawing()).toEqual(draft);
  await openTab("Saved");
  await press("Edit shape");
  await press("Discard");
  expect(currentDrawing()).toEqual(drawingOf(field));
});

test("the sort outlasts a restart, and what is fresh comes first, past a search and the other list", async () => {
  const later = sampleMeasurement({ id: "z", name: "Zed", createdAt: "2026-01-01T00:00:00.000Z" });
  const firstRow = () => screen.getAllByRole("button", { name: /^Actions for/ })[0].props.accessibilityLabel;
  await storeRecords(measurementRecords([field, later]));
  await launchApp();
  await openTab("Saved");
  await press("Sort");
  await press("By name", "radio");
  await launchApp();
  await openTab("Saved");
  expect(firstRow()).toBe("Actions for Field A");
  fireEvent.changeText(screen.getByLabelText("Search saved items"), "field");
  act(() => setSavedView({ list: "favorites" }));
  act(() => revealNewest());
  expect(firstRow()).toBe("Actions for Zed");
});
