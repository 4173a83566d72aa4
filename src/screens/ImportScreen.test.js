import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { offerFile } from "expo-document-picker";
import { launchApp, openTab, press } from "../../test/launchApp";
import { PREMIUM_RECORDS } from "../../test/premiumRecords";
import { geoJsonDocument, gpxDocument, SAMPLE_REGISTRY_KML } from "../../test/sampleFiles";
import {
  measurementRecords,
  SAMPLE_ORIGIN,
  sampleMeasurement,
  sampleTrack,
  squareAt,
} from "../../test/sampleMeasurements";
import { storeRecords } from "../../test/storeRecords";
import { useMeasurementsStore } from "../state/saved/measurementsStore";

const savedNames = () =>
  useMeasurementsStore
    .getState()
    .measurements.map(({ name }) => name)
    .sort();
const SQUARE = squareAt(SAMPLE_ORIGIN, 100);

async function openPreview(records, name, content) {
  if (records) await storeRecords(records);
  await launchApp();
  await openTab("Saved");
  offerFile(name, content);
  fireEvent.press((await screen.findAllByRole("button", { name: "Import a file" }))[0]);
}

test("a free user previews a file, stores nothing, and finds the same choice after a purchase", async () => {
  await openPreview(null, "registry.kml", SAMPLE_REGISTRY_KML);
  await screen.findByRole("button", { name: "Parcel 12/3, 3.75 ha · 799.99 m · 1 cut-out" });
  expect(screen.getByText("Points, which have no size (1)")).toBeOnTheScreen();
  expect(screen.getByText("Boundary stone")).toBeOnTheScreen();
  await press("Parcel 12/4", "checkbox");
  await press("Save 1 measurement");
  await screen.findByText("Monthly");
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("measurement"))).toEqual([]);

  await press("Continue");
  await press("Save 1 measurement");
  await screen.findByText("Saved 1 measurement");
  await launchApp();
  expect(savedNames()).toEqual(["Parcel 12/3"]);
});

test("a search narrows a long file to what is saved", async () => {
  const parcels = Array.from({ length: 40 }, (_, index) => ({ name: `Lot ${100 + index}`, points: SQUARE }));
  await openPreview(PREMIUM_RECORDS, "lots.json", geoJsonDocument(parcels));
  fireEvent.changeText(await screen.findByLabelText("Search this file"), "lot 137");
  await press("Save 1 measurement");
  await screen.findByText("Saved 1 measurement");
  expect(savedNames()).toEqual(["Lot 137"]);
});

test("a walked boundary can be measured as an area", async () => {
  await openPreview(null, "walk.gpx", gpxDocument([{ name: "Walk", points: [...SQUARE, SQUARE[0]] }]));
  await press("Measure closed lines as areas", "switch");
  expect(await screen.findByRole("button", { name: /^Walk, 1\.00 ha/ })).toBeOnTheScreen();
});

test("a refusal says why and what to do, and another file can follow", async () => {
  await openPreview(null, "huge.gpx", Buffer.alloc(26 * 2 ** 20));
  await screen.findByText(/larger than 25 MB.*Split it/);
  offerFile("registry.kml", SAMPLE_REGISTRY_KML);
  await press("Choose another file");
  expect(await screen.findByRole("button", { name: "Save 2 measurements" })).toBeOnTheScreen();
});

test("on a full device nothing is lost, and the preview can be saved once there is room", async () => {
  const records = { ...PREMIUM_RECORDS, ...measurementRecords([sampleMeasurement()]) };
  await openPreview(records, "registry.kml", SAMPLE_REGISTRY_KML);
  storageDevice.fill(2000);
  await press("Save 2 measurements");
  await screen.findByText(/Could not write to this device/);
  expect(savedNames()).toEqual(["Field A"]);

  storageDevice.recover();
  await press("Save 2 measurements");
  await screen.findByText("Saved 2 measurements");
  await launchApp();
  expect(savedNames()).toEqual(["Field A", "Parcel 12/3", "Parcel 12/4"]);
});

test("a track of 50,000 points is saved and loaded whole", async () => {
  await openPreview(PREMIUM_RECORDS, "hike.gpx", gpxDocument([{ name: "Hike", points: sampleTrack(50_000) }]));
  await screen.findByRole("progressbar");
  fireEvent.press(await screen.findByRole("button", { name: "Save 1 measurement" }, { timeout: 50_000 }));
  await screen.findByText("Saved 1 measurement");
  await launchApp();
  expect(useMeasurementsStore.getState().measurements[0].points).toHaveLength(50_000);
});
