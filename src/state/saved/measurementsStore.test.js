import AsyncStorage from "@react-native-async-storage/async-storage";
import { resetStores } from "zustand";
import {
  measurementRecords,
  SAMPLE_ORIGIN,
  sampleMeasurement,
  sampleTrack,
  squareAt,
} from "../../../test/sampleMeasurements";
import { storeRecords } from "../../../test/storeRecords";
import { useEntitlementStore } from "../billing/entitlementStore";
import {
  editMeasurement,
  loadMeasurements,
  removeMeasurements,
  restoreMeasurements,
  saveMeasurements,
  useMeasurementsStore,
} from "./measurementsStore";

const field = sampleMeasurement();
const square = (name) => ({ name, kind: "area", points: field.points });
const listed = () => useMeasurementsStore.getState().measurements;
const names = () => listed().map(({ name }) => name);

async function restart({ isPremium = true } = {}) {
  resetStores();
  useEntitlementStore.setState({ isPremium });
  await loadMeasurements();
}

beforeEach(async () => {
  await storeRecords(measurementRecords([field]));
  await restart();
});

test("saves made in one millisecond get their own numbers, and keep their order", async () => {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
  await Promise.all([" Field A ", ...Array(5).fill("Field A")].map((name) => saveMeasurements([square(name)])));
  clock.mockRestore();
  await restart();
  expect(names()).toEqual(["Field A", ...[2, 3, 4, 5, 6, 7].map((number) => `Field A (${number})`)]);
});

test("a save waits for the stored measurements", async () => {
  useMeasurementsStore.setState(useMeasurementsStore.getInitialState());
  await saveMeasurements([square("Field A")]);
  expect(names()).toEqual(["Field A", "Field A (2)"]);
});

test("a free user can edit and delete, but not save or restore anything new", async () => {
  await restart({ isPremium: false });
  await expect(saveMeasurements([square("New")])).rejects.toMatchObject({ reason: "premium" });
  await expect(restoreMeasurements([{ ...field, id: "b", name: "B" }])).rejects.toMatchObject({ reason: "premium" });
  expect(await AsyncStorage.getAllKeys()).toEqual(["measurement:field-a"]);
  expect(await editMeasurement(field.id, { notes: "Barley" })).toMatchObject({ name: "Field A", notes: "Barley" });
  await removeMeasurements([field.id]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  { ...square("Two corners"), points: field.points.slice(0, 2) },
  { name: "Too wide", kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 100_001 },
  square("   "),
])("one invalid draft stores none (%#)", async (draft) => {
  await expect(saveMeasurements([square("Good"), draft])).rejects.toMatchObject({ reason: "invalid" });
  await restart();
  expect(names()).toEqual(["Field A"]);
});

test("a new shape replaces the old one's cut-outs and sizes; a new name keeps them", async () => {
  await editMeasurement(field.id, { points: field.points, holes: [squareAt(SAMPLE_ORIGIN, 10)] });
  expect((await editMeasurement(field.id, { name: "Renamed" })).areaM2).toBeCloseTo(9900, 0);
  const edited = await editMeasurement(field.id, { points: squareAt(SAMPLE_ORIGIN, 50) });
  expect(edited).toMatchObject({ id: field.id, createdAt: field.createdAt, areaM2: expect.closeTo(2500, 0) });
  await restart();
  expect(listed()).toEqual([edited]);
});

test("a track of 50,000 points comes back exactly", async () => {
  const points = sampleTrack(50_000);
  expect(JSON.stringify(points).length).toBeGreaterThan(2 * 1024 * 1024);
  const [saved] = await saveMeasurements([{ name: "Hike", kind: "distance", points }]);
  await restart();
  expect(JSON.stringify(listed()[1])).toBe(JSON.stringify({ ...saved, points }));
});

test("a record that is not a measurement is counted and kept", async () => {
  await storeRecords({ "measurement:bad": { ...field, id: "bad", points: [{ lat: "x" }] } });
  await restart();
  await saveMeasurements([square("New")]);
  await removeMeasurements(listed().map(({ id }) => id));
  expect(useMeasurementsStore.getState().unreadableCount).toBe(1);
  expect(await AsyncStorage.getAllKeys()).toEqual(["measurement:bad"]);
});

test("restoring twice adds each measurement once, and an older version beside the one that is here", async () => {
  const backup = [
    { ...field, id: "same-file-on-another-phone" },
    sampleMeasurement({ id: "namesake", points: squareAt(SAMPLE_ORIGIN, 50) }),
    { ...field, notes: "Older", updatedAt: "2020-01-01T00:00:00.000Z" },
  ];
  expect(await restoreMeasurements(backup.slice(0, 2))).toHaveLength(1);
  expect(await restoreMeasurements(backup.slice(1))).toHaveLength(1);
  expect(await restoreMeasurements(backup.slice(1))).toHaveLength(0);
  const notesByName = Object.fromEntries(listed().map(({ name, notes }) => [name, notes]));
  expect(notesByName).toEqual({ "Field A": "", "Field A (2)": "", "Field A (3)": "Older" });
});

test("a batch keeps its order after a restart", async () => {
  const batch = Array.from({ length: 30 }, (_, number) => `Plot ${(number * 7) % 30}`);
  await saveMeasurements(batch.map(square));
  await restart();
  expect(names()).toEqual(["Field A", ...batch]);
});

test("a free user can undo a deletion", async () => {
  await restart({ isPremium: false });
  const undo = await removeMeasurements([field.id]);
  await undo();
  await restart();
  expect(listed()).toEqual([field]);
});

test("pieces take the place of their original, or nothing changes", async () => {
  const split = () => saveMeasurements([square("Field A"), square("Field A")], { replacing: [field.id] });
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("Database Error"));
  await expect(split()).rejects.toMatchObject({ reason: "write" });
  await restart();
  expect(listed()).toEqual([field]);
  const pieces = await split();
  await restart();
  expect(listed()).toEqual(pieces);
  expect(names()).toEqual(["Field A", "Field A (2)"]);
});
