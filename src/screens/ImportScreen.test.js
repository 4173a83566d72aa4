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
import { layerFiles, sampleLayer } from "../../test/sampleShapefiles";
import { storeRecords } from "../../test/storeRecords";
import { useFavoritesStore } from "../state/saved/favoritesStore";
import { useGroupsStore } from "../state/saved/groupsStore";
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
  await screen.findByRole("button", {
    name: /^Parcel 12\/3, 3.75 ha · 799.99 m · 1 cut-out\sDeclared 3.75 ha · \+1\d.\d\d m²/,
  });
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

const lots = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Lot ${100 + index}`,
    points: squareAt(SAMPLE_ORIGIN, 100 + index),
  }));
const search = async (text) => fireEvent.changeText(await screen.findByLabelText("Search this file"), text);

test("the preview's total says how much ground it counts twice", async () => {
  await openPreview(null, "lots.json", geoJsonDocument(lots(2)));
  expect(await screen.findByText(/^Overlaps: 1.00\sha is counted twice$/)).toBeOnTheScreen();
});

test("ticks hold across searches, and what is saved is not offered twice", async () => {
  const file = geoJsonDocument(lots(40));
  await openPreview(PREMIUM_RECORDS, "lots.json", file);
  await search("lot 13");
  await press("Select none");
  await screen.findByRole("button", { name: "Save 29 measurements" });
  await search("");
  await press("Select all");
  await press("Select none");
  for (const name of ["Lot 137", "Lot 102"]) {
    await search(name);
    await press(name, "checkbox");
  }
  await press("Save 2 measurements");
  await screen.findByText("Saved 2 measurements");
  expect(savedNames()).toEqual(["Lot 102", "Lot 137"]);

  await openPreview(null, "lots.json", file);
  await screen.findByRole("button", { name: "Save 38 measurements" });
  expect(screen.getByRole("button", { name: /^Lot 102.*Already saved/s })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Lot 102" })).not.toBeChecked();
});

test("a walked boundary can be measured as an area, and the ticks stay", async () => {
  const tracks = ["Walk", "Other"].map((name) => ({ name, points: SQUARE }));
  await openPreview(null, "walk.gpx", gpxDocument(tracks));
  await press("Other", "checkbox");
  await press("Measure closed lines as areas", "switch");
  expect(await screen.findByRole("button", { name: /^Walk, 1\.00 ha/ })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Other" })).not.toBeChecked();
});

test("a parcel's parts are told apart, under the columns that the user picks", async () => {
  const ring = (size) =>
    `((${squareAt({ ...SAMPLE_ORIGIN, lat: 42 + size / 1e4 }, size).map(({ lat, lng }) => `${lng} ${lat}`)}))`;
  const table = `parcel;owner;ha;claimed;shape\n12/3;Ada;5,0;4,0;MULTIPOLYGON(${ring(100)},${ring(200)})`;
  await openPreview(PREMIUM_RECORDS, "parcels.csv", table);
  await screen.findByRole("button", { name: /^12\/3, 1.00 ha.*part 1 of 2 · 5.00 ha in all\sDeclared 5.00 ha/s });
  await press("Column with the name, parcel");
  await press("owner, Ada", "radio");
  await press("Column with the declared area, ha");
  await press("claimed, 4,0", "radio");
  await screen.findByRole("button", { name: /^Ada, 4.00 ha.*Declared 4.00 ha · \+1.00 ha \(\+25.0%\)/s });
  await press("Save 2 measurements");
  await screen.findByText("Saved 2 measurements");
  await launchApp();
  expect(savedNames()).toEqual(["Ada · part 1 of 2", "Ada · part 2 of 2"]);
  const [first] = useMeasurementsStore.getState().measurements;
  expect(first).toMatchObject({ declaredAreaM2: 40_000, attributes: expect.arrayContaining([["parcel", "12/3"]]) });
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

test("a Shapefile's files are picked together, and the grid that it lacks is found by name", async () => {
  const { "fields.shp": shp, ...siblings } = layerFiles({ ...sampleLayer(), prj: undefined });
  for (const [name, bytes] of Object.entries(siblings)) offerFile(name, bytes);
  await openPreview(null, "fields.shp", shp);
  fireEvent.changeText(await screen.findByLabelText("Coordinate system"), "ED50 UTM 32N");
  await press(/^Near Hobro, Denmark, ED50/);
  await screen.findByRole("button", { name: /^Field 1, 1.00 ha/ });
  await press("Coordinate system, ED50 / UTM zone 32N");
  await screen.findByText(/Chosen before/);
});

const featureOf = (name, crop, geometry) => ({ type: "Feature", properties: { name, crop }, geometry });
const WELL = featureOf("Well", "Oats", { type: "Point", coordinates: [1.5, 42.4] });

test("a file is grouped and coloured by its crop, and its point joins a group", async () => {
  const geometry = { type: "Polygon", coordinates: [SQUARE.map(({ lat, lng }) => [lng, lat])] };
  const features = [...["Wheat", "Oats", "WHEAT"].map((crop, at) => featureOf(`Field ${at}`, crop, geometry)), WELL];
  await openPreview(PREMIUM_RECORDS, "farm.geojson", JSON.stringify({ type: "FeatureCollection", features }));
  await press(/^Group by/);
  await press(/^crop/, "radio");
  await press(/^Save its points/, "switch");
  await press("Save 3 measurements");
  await screen.findByText("Saved 3 measurements");

  await launchApp();
  const [wheat, oats] = useGroupsStore.getState().groups;
  expect([wheat.name, oats.name, wheat.color === oats.color]).toEqual(["Wheat", "Oats", false]);
  const expected = [wheat, oats, wheat].map(({ id, color }) => ({ groupId: id, color }));
  expect(useMeasurementsStore.getState().measurements).toMatchObject(expected);
  expect(useFavoritesStore.getState().favorites).toMatchObject([{ name: "Well", lat: 42.4, groupId: oats.id }]);
});

test("a file of only points becomes favorites, with no purchase", async () => {
  await openPreview(null, "wells.geojson", JSON.stringify(WELL));
  await press("Save");
  await screen.findByRole("button", { name: /^Well/ });
  expect(useFavoritesStore.getState().favorites).toMatchObject([{ name: "Well", lat: 42.4, lng: 1.5 }]);
});
