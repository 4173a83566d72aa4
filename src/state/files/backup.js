import { lightFormat } from "date-fns/lightFormat";
import { readFileBytes } from "../../services/files/fileBytes";
import { shareFile } from "../../services/files/sharing";
import { MAX_BACKUP_MB } from "../../utils/files/refusal";
import { planMerge } from "../../utils/measurements/merge";
import { MEASUREMENT_FORMAT } from "../../utils/measurements/schema";
import { FAVORITE_FORMAT } from "../../utils/saved/favorite";
import { useEntitlementStore } from "../billing/entitlementStore";
import { restoreFavorites, useFavoritesStore } from "../saved/favoritesStore";
import { restoreMeasurements, useMeasurementsStore } from "../saved/measurementsStore";
import { updateSettings, useSettingsStore } from "../app/settingsStore";

const loadCodec = () => import("../../utils/files/codecs");

export async function shareBackup() {
  const { writeBackup } = await loadCodec();
  const { measurements } = useMeasurementsStore.getState();
  const { favorites } = useFavoritesStore.getState();
  const now = new Date();
  await shareFile({
    name: `map-explorer-backup-${lightFormat(now, "yyyy-MM-dd")}.json`,
    mimeType: "application/json",
    text: writeBackup({ measurements, favorites, settings: useSettingsStore.getState() }, now.toISOString()),
  });
}

const validIn = (records, format) =>
  records.flatMap((record) => {
    try {
      return [format.read(record, 1)];
    } catch {
      return [];
    }
  });

/** Reads a picked backup, storing nothing. A damaged record is counted and left out, so that it costs no other. */
export async function openBackup(file) {
  const { readBackup } = await loadCodec();
  const backup = await readBackup(await readFileBytes(file, MAX_BACKUP_MB));
  const measurements = validIn(backup.measurements, MEASUREMENT_FORMAT);
  const favorites = validIn(backup.favorites, FAVORITE_FORMAT);
  return {
    ...backup,
    measurements,
    favorites,
    unreadableCount: backup.measurements.length + backup.favorites.length - measurements.length - favorites.length,
    hasNewMeasurements: planMerge(useMeasurementsStore.getState().measurements, measurements).added.length > 0,
  };
}

/**
 * Merges an opened backup in, and resolves to how many records that added or brought up to date. Without premium, it
 * adds no measurement. If a write fails it rejects, and running it again finishes the job.
 */
export async function restoreBackup(backup, { withSettings }) {
  const { isPremium } = useEntitlementStore.getState();
  const ownIds = new Set(useMeasurementsStore.getState().measurements.map(({ id }) => id));
  const favorites = await restoreFavorites(backup.favorites);
  const measurements = await restoreMeasurements(backup.measurements.filter(({ id }) => isPremium || ownIds.has(id)));
  if (withSettings && !(await updateSettings(backup.settings))) throw new Error("The settings were not written");
  return favorites.length + measurements.length;
}
