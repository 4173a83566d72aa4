import { boolean, picklist } from "valibot";
import { deviceLanguageTags, deviceRegion } from "../services/device";
import { LANGUAGES, pickLanguage } from "../utils/languages";
import { AREA_UNITS, LENGTH_UNITS, SPEED_UNITS, unitsForRegion } from "../utils/units/units";
import { switchLanguage } from "./languageStore";
import { createStoredValue } from "./storedValue";

const keyOf = (table) => picklist(Object.keys(table));

const settings = createStoredValue(
  "settings",
  {
    language: keyOf(LANGUAGES),
    areaUnit: keyOf(AREA_UNITS),
    lengthUnit: keyOf(LENGTH_UNITS),
    speedUnit: keyOf(SPEED_UNITS),
    coordFormat: picklist(["decimal", "dms"]),
    voiceOn: boolean(),
    mapType: picklist(["standard", "satellite", "hybrid"]),
    traffic: boolean(),
    buildings3d: boolean(),
  },
  () => ({
    language: pickLanguage(deviceLanguageTags()),
    ...unitsForRegion(deviceRegion()),
    coordFormat: "decimal",
    voiceOn: true,
    mapType: "standard",
    traffic: false,
    buildings3d: false,
  }),
);

export const useSettingsStore = settings.useStore;

// A language that cannot be fetched (the web build, offline) leaves the current one in place.
const followLanguage = () => switchLanguage(useSettingsStore.getState().language).catch(() => {});

export const loadSettings = () => settings.load().then(followLanguage);

export async function updateSettings(changes) {
  const isWritten = await settings.update(changes);
  if ("language" in changes) await followLanguage();
  return isWritten;
}
