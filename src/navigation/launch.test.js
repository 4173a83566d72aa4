// This file renders the app itself, since test/launchApp.js loads every screen beforehand.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import path from "node:path";
import { resetStores } from "zustand";
import App from "../../App";
import { measurementRecords, sampleMeasurement } from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { queryClient } from "../state/app/queryClient";

const HEAVY =
  /\/(generated\/pages|components\/(pages|webcams\/(browser|player))|utils\/(globe|files\/(read|write))|node_modules\/(three|htmlparser2|fflate|papaparse))\//;

beforeEach(resetStores);
// The timers that drop unused queries would keep Jest waiting.
afterAll(() => queryClient.clear());

test("a launch runs the Map screen and the chosen language, and no globe, panorama, player or importer", async () => {
  await storeRecords({ settings: { language: "de" } });
  render(<App />);
  await screen.findByRole("tab", { name: "Karte" });
  const loaded = Object.keys(require.cache).map((file) => file.replaceAll("\\", "/"));
  const namesIn = (pattern) => loaded.flatMap((file) => pattern.exec(file)?.[1] ?? []).sort();

  expect(namesIn(/\/src\/screens\/(\w+)\.js$/)).toEqual(["MapScreen"]);
  expect(namesIn(/\/src\/locales\/(.+)\.json$/)).toEqual(["de", "en"]);
  expect(namesIn(/\/i18n-iso-countries\/langs\/(.+)\.json$/)).toEqual(["de", "en"]);
  expect(loaded.filter((file) => HEAVY.test(file))).toEqual([]);
});

test("Measure and Webcams open without running the code of their dialogs, tools' panels or lists", async () => {
  render(<App />);
  for (const name of ["Measure", "Webcams"]) {
    const tab = await screen.findByRole("tab", { name });
    await act(async () => fireEvent.press(tab));
  }
  await screen.findByRole("radio", { name: "By country" });
  const names = Object.keys(require.cache).map((file) => path.basename(file, ".js"));

  expect(names).toEqual(expect.arrayContaining(["ControlPanel", "BrowserHeader"]));
  const unopened = /^(DeedModal|DrawingModals|SaveMeasurementModal|FieldsModal|DividePanel|PegRows|ListView)$/;
  expect(names.filter((name) => unopened.test(name))).toEqual([]);
});

test("the map shows while the measurements are still being read, and Saved waits for them", async () => {
  await storeRecords(measurementRecords([sampleMeasurement()]));
  const { multiGet } = AsyncStorage;
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  AsyncStorage.multiGet = async (keys) => {
    if (keys[0].startsWith("measurement:")) await reading;
    return multiGet.call(AsyncStorage, keys);
  };

  render(<App />);
  await screen.findByRole("button", { name: "Search places or coordinates" });
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Saved" })));
  expect(screen.getByLabelText("Loading…")).toBeOnTheScreen();
  expect(screen.queryByText("No saved items yet")).toBeNull();

  await act(async () => finishReading());
  AsyncStorage.multiGet = multiGet;
  expect(await screen.findByRole("button", { name: "Actions for Field A" })).toBeOnTheScreen();
});
