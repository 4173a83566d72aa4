import { lightFormat } from "date-fns/lightFormat";
import { readFileBytes } from "../../services/files/fileBytes";
import { shareFile } from "../../services/files/sharing";
import { MAX_BACKUP_MB } from "../../utils/files/refusal";
import { planMerge } from "../../utils/measurements/merge";
import { useEntitlementStore } from "../billing/entitlementStore";
import { useMeasurementsStore } from "../saved/measurementsStore";
import { updateSettings, useSettingsStore } from "../app/settingsStore";
import { BACKUP_PARTS } from "./backupParts";

const loadCodec = () => import("../../utils/files/codecs");

const forEachPart = (pick) =>
  Object.fromEntries(Object.entries(BACKUP_PARTS).map(([name, part]) => [name, pick(part)]));
const FORMATS = forEachPart(({ format }) => format);

export async function shareBackup() {
  const { writeBackup } = await loadCodec();
  const now = new Date();
  const lists = forEachPart(({ list }) => list());
  await shareFile({
    name: `map-explorer-backup-${lightFormat(now, "yyyy-MM-dd")}.json`,
    mimeType: "application/json",
    text: writeBackup({ createdAt: now.toISOString(), settings: useSettingsStore.getState(), lists }, FORMATS),
  });
}

/** Reads a picked backup, storing nothing. `conflictCount` counts the records that are here in another version. */
export async function openBackup(file) {
  const { readBackup } = await loadCodec();
  const backup = await readBackup(await readFileBytes(file, MAX_BACKUP_MB), FORMATS);
  const { measurements } = useMeasurementsStore.getState();
  const { added, conflictCount } = planMerge(measurements, backup.lists.measurements, "device");
  const otherCounts = Object.entries(BACKUP_PARTS).map(
    ([name, { list, plan }]) => plan?.(list(), backup.lists[name]).conflictCount ?? 0,
  );
  return {
    ...backup,
    conflictCount: otherCounts.reduce((sum, count) => sum + count, conflictCount),
    hasNewMeasurements: added.length > 0,
    hasChangedMeasurements: conflictCount > 0,
  };
}

/**
 * Merges an opened backup in, and resolves to how many records that added or brought up to date. `keep` is as in
 * `planMerge`. Without premium, it adds no measurement. If a write fails it rejects, and running it again finishes the job.
 */
export async function restoreBackup({ lists, settings }, { withSettings, keep }) {
  const isUpdatingOnly = !useEntitlementStore.getState().isPremium;
  let count = 0;
  for (const [name, { restore }] of Object.entries(BACKUP_PARTS)) {
    count += (await restore(lists[name], { keep, isUpdatingOnly })).length;
  }
  if (withSettings && !(await updateSettings(settings))) throw new Error("The settings were not written");
  return count;
}
