import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { offerFile } from "expo-document-picker";
import { sharedFiles } from "expo-sharing";
// Users keep backups for years, so these files must open in every later release. A new format gets a new file.
import VERSION_1 from "../../../../test/fixtures/backup-version-1.json";
import VERSION_2 from "../../../../test/fixtures/backup-version-2.json";
import { launchApp, press } from "../../../../test/launchApp";
import { PREMIUM_RECORDS } from "../../../../test/premiumRecords";
import { SAMPLE_REGISTRY_KML } from "../../../../test/sampleFiles";
import { measurementRecords, sampleMeasurement } from "../../../../test/sampleMeasurements";
import { storeRecords } from "../../../../test/storeRecords";
import { BACKUP_PARTS } from "../../../state/files/backupParts";
import { useFavoritesStore } from "../../../state/saved/favoritesStore";
import { useMeasurementsStore } from "../../../state/saved/measurementsStore";
import { useGroupsStore } from "../../../state/saved/groupsStore";
import { useWebcamShelfStore } from "../../../state/webcams/webcamShelfStore";
import { useSettingsStore } from "../../../state/app/settingsStore";

const OWN = { ...PREMIUM_RECORDS, ...measurementRecords([sampleMeasurement()]) };
const names = () =>
  useMeasurementsStore
    .getState()
    .measurements.map(({ name }) => name)
    .sort();
const ALL_NAMES = ["Field A", "Sample fence", "Sample field", "Sample pivot"];

async function openSettings(records) {
  if (records) await storeRecords(records);
  await launchApp();
  await press("Settings");
}

async function pick(backup = VERSION_1) {
  offerFile("backup.json", typeof backup === "string" ? backup : JSON.stringify(backup));
  await press("Restore a backup");
}

async function restore(count, title = "Restore backup") {
  await press(title);
  await screen.findByText(new RegExp(`^Backup restored: ${count} item`));
}

test("a version 1 backup merges in, and a second time adds nothing", async () => {
  await openSettings(OWN);
  await pick();
  await restore(4);
  await pick();
  await restore(0);
  await launchApp();
  expect(names()).toEqual(ALL_NAMES);
  const { measurements } = useMeasurementsStore.getState();
  for (const { areaM2, lengthM, ...record } of VERSION_1.measurements) {
    expect(measurements.find(({ id }) => id === record.id)).toMatchObject({
      ...record,
      lengthM: expect.closeTo(lengthM),
    });
  }
  expect(useFavoritesStore.getState().favorites).toEqual(VERSION_1.favorites);
  expect(useSettingsStore.getState()).toMatchObject(VERSION_1.settings);
});

test("a version 2 backup opens whole", async () => {
  await openSettings(PREMIUM_RECORDS);
  await pick(VERSION_2);
  await restore(4);
  await launchApp();
  for (const name of Object.keys(VERSION_2.versions)) expect(BACKUP_PARTS[name].list()).toEqual(VERSION_2[name]);
});

test("a backup made here restores on an empty device, with or without its settings", async () => {
  const farm = { id: "farm", name: "Home farm", color: "#14B8A6", createdAt: "2025-05-01T10:00:00.000Z" };
  const field = sampleMeasurement({ groupId: farm.id, color: farm.color });
  const own = { "group:farm": farm, webcamShelf: { favoriteIds: ["w1"] }, ...measurementRecords([field]) };
  await openSettings({ ...PREMIUM_RECORDS, ...own, settings: { areaUnit: "km2" } });
  await press(/^Back up/);
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0].name).toMatch(/^map-explorer-backup-\d{4}-\d\d-\d\d\.json$/);
  const text = sharedFiles[0].content.toString();

  await AsyncStorage.clear();
  await openSettings(PREMIUM_RECORDS);
  await pick(text);
  await press("Use its settings", "switch");
  await restore(3);
  expect(useMeasurementsStore.getState().measurements).toEqual([field]);
  expect(useGroupsStore.getState().groups).toEqual([farm]);
  expect(useWebcamShelfStore.getState().favoriteIds).toEqual(["w1"]);
  expect(useSettingsStore.getState().areaUnit).toBe("ha");
});

test("an outline that was edited here is asked about, and stays", async () => {
  const edited = sampleMeasurement({ id: VERSION_1.measurements[0].id, name: "Edited here" });
  await openSettings({ ...PREMIUM_RECORDS, ...measurementRecords([edited]) });
  await pick();
  expect(await screen.findByRole("radio", { name: "Keep both" })).toBeChecked();
  await restore(4);
  expect(names()).toEqual(["Edited here", ...ALL_NAMES.slice(1)]);
});

test("a favorite that was renamed here is asked about, and keeping both needs no Premium", async () => {
  const [favorite] = VERSION_1.favorites;
  await openSettings({ [`favorite:${favorite.id}`]: { ...favorite, name: "Renamed here" } });
  await pick({ ...VERSION_1, measurements: [] });
  expect(await screen.findByRole("radio", { name: "Keep both" })).toBeChecked();
  await restore(1);
  expect(useFavoritesStore.getState().favorites.map(({ name }) => name)).toEqual(["Renamed here", favorite.name]);
});

test("a free user restores the rest, and the measurements after a purchase", async () => {
  await openSettings();
  await pick();
  await restore(1, "Restore without measurements");
  expect(names()).toEqual([]);
  await pick();
  await press("Get Premium");
  await screen.findByText("Monthly");
  await press("Continue");
  await restore(3);
  expect(names()).toEqual(ALL_NAMES.slice(1));
});

test("a damaged record is counted, and costs no other", async () => {
  await openSettings(PREMIUM_RECORDS);
  await pick({ ...VERSION_1, measurements: [{ id: "broken", points: null }, ...VERSION_1.measurements] });
  await screen.findByText("1 damaged item is skipped");
  await restore(4);
  expect(names()).toEqual(ALL_NAMES.slice(1));
});

test.each([
  [/not a backup/, SAMPLE_REGISTRY_KML],
  [/damaged or incomplete/, JSON.stringify(VERSION_1).slice(0, 500)],
  [/newer version/, { ...VERSION_1, version: 3 }],
  [/newer version/, { ...VERSION_1, version: 2, versions: { measurements: 99 } }],
])("a file is refused with %s", async (message, content) => {
  await openSettings();
  await pick(content);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([0, 1, 2])("storage that dies after %i writes loses nothing, and a second try finishes", async (writes) => {
  await openSettings(OWN);
  await pick();
  storageDevice.dieAfter(writes);
  await press("Restore backup");
  storageDevice.recover();
  await openSettings();
  expect(names()).toContain("Field A");
  await pick();
  await restore("\\d");
  expect(names()).toEqual(ALL_NAMES);
  expect(useFavoritesStore.getState().favorites).toHaveLength(1);
});
