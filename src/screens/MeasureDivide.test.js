import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { emitPosition, resetLocation } from "expo-location";
import { sweep } from "../../test/fingers";
import { launchApp, openTab, press } from "../../test/launchApp";
import { PREMIUM_RECORDS } from "../../test/premiumRecords";
import { boxAt, expectArea, pointIn, referenceArea, roundedAreas } from "../../test/sampleFields";
import { measurementRecords, sampleMeasurement, SAMPLE_ORIGIN } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { shownShapes } from "../state/divide/division";
import { currentDrawing } from "../state/measure/drawingStore";
import { currentViewport } from "../state/measure/measureViewStore";
import { useMeasurementsStore } from "../state/saved/measurementsStore";
import { pointAt } from "../utils/geo/geodesic";

const FIELD = boxAt(-100, -50, 200, 100);
const NORTH = sampleMeasurement({ ...FIELD, id: "north", name: "North", notes: "Wheat" });
const EAST = sampleMeasurement({ ...boxAt(100, -50, 50, 60), id: "east", name: "East" });

const spotAt = (x, y) => currentViewport().project(pointIn(x, y));
const saved = () => useMeasurementsStore.getState().measurements;
const shownAreas = () => roundedAreas(shownShapes(currentDrawing())).map(Math.round);

async function tap(...coordinates) {
  for (let index = 0; index < coordinates.length; index += 2) await sweep([spotAt(...coordinates.slice(index))]);
}

async function start(records) {
  await storeRecords({ camera: { camera: { ...SAMPLE_ORIGIN, zoom: 17 } }, ...records });
  await launchApp();
}

async function drawField() {
  await start();
  await openTab("Measure");
  await tap(-100, -50, 100, -50, 100, 50, -100, 50);
}

async function openSaved(action, measurements = [NORTH, EAST]) {
  await start({ ...PREMIUM_RECORDS, ...measurementRecords(measurements) });
  await openTab("Saved");
  await press("Actions for North");
  await press(action);
}

async function pickTool(name) {
  await press("More tools");
  await press(name);
  await screen.findByRole("button", { name: "Result" });
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), "submitEditing"));
}

test("tools appear as they can be used, and a split is free, exact, live and undone step by step", async () => {
  await start();
  await openTab("Measure");
  const shownTools = () =>
    ["Walk the line", "Cut out", "Split", "Share"].filter((name) => screen.queryByRole("button", { name }));
  expect(shownTools()).toEqual(["Walk the line"]);
  await tap(-100, -50, 100, -50, 100, 50, -100, 50);
  expect(shownTools()).toHaveLength(4);

  await press("Split");
  await press("More shares");
  await tap(-100, 0);
  const wholeM2 = referenceArea(currentDrawing());
  shownShapes(currentDrawing()).forEach((piece) => expectArea(referenceArea(piece), wholeM2 / 3));

  await sweep([spotAt(-100 / 3, -50)], [spotAt(-60, -50)], [spotAt(-80, -40)]);
  expect(shownAreas()).toEqual([2000, 11_333, 6667]);
  await press("Undo");
  expect(shownAreas()).toEqual([6667, 6667, 6667]);

  await press("Percent", "radio");
  await type("Shares in percent", "70 40");
  expect(screen.getByText("These add up to more than 100.")).toBeTruthy();
  await type("Shares in percent", "50 30");
  expect(shownAreas()).toEqual([10_000, 6000, 4000]);
  await press("By area", "radio");
  await type("Area to cut off (ha)", "0,35");
  await press("Turn the cuts by 90°");
  expect(shownAreas()).toEqual([3500, 16_500]);

  await press("Line", "radio");
  await tap(-120, 20, 0, 20, 0, 70);
  expect(shownAreas()).toEqual([3000, 17_000]);

  await press("Result");
  await press("Save");
  await screen.findByRole("button", { name: "Continue" });
  expect((await AsyncStorage.getAllKeys()).filter((key) => /measurement|draft/.test(key))).toEqual([]);
});

test("the strip and what remains, a drawn subtraction, and a path's width", async () => {
  await drawField();
  await pickTool("Inset or outset");
  await press(/^Strip width/);
  await type("Strip width (m)", "60");
  expect(screen.getByText("Nothing would be left. Take less away")).toBeTruthy();
  await press(/^Strip width/);
  await type("Strip width (m)", "10");
  expect(screen.getByText("Remainder 1.44 ha")).toBeTruthy();
  expect(screen.getByText("Strip 0.56 ha")).toBeTruthy();
  await press("Outside", "radio");
  expect(shownAreas()).toEqual([26_314, 6314]);

  await press("Leave this tool");
  await pickTool("Subtract a shape");
  await tap(50, 0, 130, 0, 130, 80, 50, 80);
  await press("Result");
  await press("Go on with “Area”");
  expect(screen.getByTestId("figure-area")).toHaveTextContent("1.75 ha");

  await press("Clear");
  await press("Distance", "radio");
  await tap(-100, 0, 100, 0);
  await pickTool("Give it a width");
  expect(shownAreas()).toEqual([600]);
});

test("a saved outline of 400 corners is split whole, stays, and leads a walker to a new corner", async () => {
  resetLocation("granted");
  const points = Array.from({ length: 400 }, (_, step) => pointAt(SAMPLE_ORIGIN, 0.9 * step + 0.3, 90 + (step % 7)));
  const north = sampleMeasurement({ ...NORTH, points });
  await openSaved("Split", [north]);
  await screen.findByRole("button", { name: "Result" });
  const made = shownShapes(currentDrawing())[0].points.find((point) => !points.some(({ lat }) => lat === point.lat));
  await act(async () => emitPosition({ ...made, accuracy: 3 }));
  await press("Result");
  await press("Walk to a corner");
  expect(screen.getByText(/^Corner \d+ of 402$/)).toBeTruthy();
  expect(screen.getByTestId("peg-distance")).toHaveTextContent("Within 3 m");
  await press("Done");

  await press("Result");
  await press("Save");
  await waitFor(() => expect(saved().map(({ name }) => name)).toEqual(["North", "North 1", "North 2"]));
  for (const piece of saved().slice(1)) expectArea(referenceArea(piece), referenceArea(north) / 2);
  expect(saved()[1].notes).toBe("Wheat");
});

test("merged neighbours replace their originals, all or none", async () => {
  await openSaved("Edit shape");
  await pickTool("Merge");
  await tap(110, -20);
  await press("Result");
  await press(/^Replace the original/, "switch");

  storageDevice.dieAfter(0);
  await press("Save");
  await screen.findByText(/^Could not write to this device/);
  expect(saved()).toHaveLength(2);

  storageDevice.recover();
  await press("Save");
  await screen.findByText("Saved 1 piece");
  await launchApp();
  expect(saved().map(({ name }) => name)).toEqual(["North + East"]);
  expectArea(referenceArea(saved()[0]), referenceArea(NORTH) + referenceArea(EAST));
});
