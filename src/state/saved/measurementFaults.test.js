// Each change is cut short at every one of its steps, by a killed app and by a full device.
import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import { resetStores } from "zustand";
import { sampleMeasurement, sampleTrack } from "../../../test/sampleMeasurements";
import { useEntitlementStore } from "../billing/entitlementStore";
import * as store from "./measurementsStore";

const field = sampleMeasurement();
const hike = sampleMeasurement({ id: "hike", name: "Hike", kind: "distance", points: sampleTrack(11_000) });
const later = "2026-01-01T00:00:00.000Z";
const many = Array.from({ length: 210 }, (_, n) => ({ ...field, id: `plot-${n}`, name: `Plot ${n}` }));

const CHANGES = {
  save: () => store.saveMeasurements([{ ...hike, name: "Second hike" }]),
  edit: () => store.editMeasurement("hike", { name: "Way back", points: [...hike.points].reverse() }),
  import: () => store.saveMeasurements([...many, hike]),
  restore: () =>
    store.restoreMeasurements([...many, { ...hike, notes: "Edited elsewhere", updatedAt: later }], { keep: "backup" }),
};

const state = () => store.useMeasurementsStore.getState();
const contentOf = ({ name, notes, points }) => JSON.stringify([name, notes, points]);
const contents = () => state().measurements.map(contentOf).sort();
const contentById = (id) => contentOf(state().measurements.find((measurement) => measurement.id === id));
const countParts = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("part:")).length;

async function restart() {
  storageDevice.recover();
  resetStores();
  useEntitlementStore.setState({ isPremium: true });
  await store.loadMeasurements();
}

let earlierRows;

beforeAll(async () => {
  await restart();
  await store.restoreMeasurements([field, hike]);
  earlierRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
});

/** Runs `change` on the earlier records after `breakDevice(step)`, with step 0, 1, 2… until it gets through. */
async function tryEveryStep(change, breakDevice, checkFailure) {
  const outcomes = [];
  for (let step = 0, error = true; error; step++) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(earlierRows);
    await restart();
    breakDevice(step);
    error = await change().then(
      () => null,
      (failure) => failure,
    );
    const shown = contents();
    await restart();
    if (error) {
      expect(error.reason).toBe("write");
      checkFailure?.(shown);
    } else expect(contents()).toEqual(shown);

    expect(state().unreadableCount).toBe(0);
    expect(contentById(field.id)).toBe(contentOf(field));
    expect(await countParts()).toBe(2 * state().measurements.filter(({ kind }) => kind === "distance").length);
    outcomes.push(contentById(hike.id));
  }
  expect(outcomes.length).toBeGreaterThan(3);
  expect(outcomes.slice(0, -1).every((outcome) => outcome === contentOf(hike))).toBe(true);
}

describe.each(Object.entries(CHANGES))("%s", (_name, change) => {
  test("killing the app at any step loses no earlier record", () => tryEveryStep(change, storageDevice.dieAfter));

  test("a full device loses no earlier record, and the list shows just what is stored", () =>
    tryEveryStep(
      change,
      (step) => storageDevice.fill(step * 85_000),
      (shown) => expect(contents()).toEqual(shown),
    ));
});

test("an import that does not fit adds nothing, so trying again makes no duplicates", async () => {
  await restart();
  storageDevice.fill(300_000);
  await expect(CHANGES.import()).rejects.toMatchObject({ reason: "write" });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
