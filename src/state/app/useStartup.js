import { useEffect, useState } from "react";
import { create } from "zustand";
import { watchOtherTabs } from "../../services/storage/otherTabs";
import { loadViewpoint } from "../map/viewpointStore";
import { loadDraft } from "../measure/draftStore";
import { loadEntitlement } from "../billing/entitlementStore";
import { loadGridChoices } from "../files/gridChoicesStore";
import { loadFavorites } from "../saved/favoritesStore";
import { loadGroups } from "../saved/groupsStore";
import { loadGpsStats } from "../gps/gpsStatsStore";
import { loadMeasurements } from "../saved/measurementsStore";
import { loadSavedChoices } from "../saved/savedViewStore";
import { followConnection } from "./networkStore";
import { loadQuota } from "../panoramas/quotaStore";
import { loadRates } from "../quantities/ratesStore";
import { loadOwnUnits } from "../units/ownUnitsStore";
import { loadSettings } from "./settingsStore";
import { loadOwnWebcams } from "../webcams/ownWebcamsStore";
import { loadWebcamShelf } from "../webcams/webcamShelfStore";

// Each stage may rely on the one before. They read the device's storage only, and no screen shows (so nothing is
// written) until all have ended.
const STAGES = [
  [loadSettings, loadViewpoint, loadFavorites, loadGroups, loadWebcamShelf, loadQuota, loadGpsStats, loadSavedChoices],
  [loadEntitlement, loadGridChoices, loadOwnWebcams, loadRates, loadOwnUnits],
  [loadDraft],
];

// By storage key. A tab that kept its old copy would write it over what another tab has changed. The viewpoint and the
// drawing are each tab's own.
const SHARED_BY_TABS = {
  measurement: () => loadMeasurements({ keepsStrays: true }),
  favorite: loadFavorites,
  group: loadGroups,
  rate: loadRates,
  ownUnit: loadOwnUnits,
  settings: loadSettings,
  ownWebcam: loadOwnWebcams,
  webcamShelf: loadWebcamShelf,
  quota: loadQuota,
  gpsStats: loadGpsStats,
  savedChoices: loadSavedChoices,
  gridChoices: loadGridChoices,
};

async function loadStoredState() {
  for (const loaders of STAGES) await Promise.allSettled(loaders.map((load) => load()));
}

/** The measurements can be megabytes, so they load behind the map. `isComplete` once that has ended, well or badly. */
export const useStartupStore = create(() => ({ isComplete: false }));

async function completeStartup() {
  await Promise.allSettled([loadMeasurements()]);
  useStartupStore.setState({ isComplete: true });
}

/** Loads the stored state, and gives true once the map can show. */
export function useStartup() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    loadStoredState().then(() => setIsReady(true));
    return followConnection();
  }, []);
  useEffect(() => {
    if (isReady) completeStartup();
  }, [isReady]);
  useEffect(() => watchOtherTabs(SHARED_BY_TABS), []);
  return isReady;
}
