import { boolean, picklist } from "valibot";
import { deviceLanguageTags, deviceRegion } from "../../services/device/device";
import { LANGUAGES, pickLanguage } from "../../utils/languages";
import { SPEED_UNITS, unitSchema, unitsForRegion } from "../../utils/units/units";
import { switchLanguage, translate } from "./languageStore";
import { postNotice } from "./noticeStore";
import { createStoredValue } from "./storedValue";

const keyOf = (table) => picklist(Object.keys(table));

const settings = createStoredValue(
  "settings",
  {
    language: keyOf(LANGUAGES),
    areaUnit: unitSchema("area"),
    lengthUnit: unitSchema("length"),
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

// The web build fetches a language, which can fail. The one on screen then stays.
const tryLanguage = (language) =>
  switchLanguage(language).catch(() => postNotice(translate("settings.languageFailed")));

export const loadSettings = () => settings.load().then(() => tryLanguage(useSettingsStore.getState().language));

/** Resolves to false if the write failed. A language that could not be loaded is left out. */
export async function updateSettings({ language, ...changes }) {
  const hasLanguage = Object.hasOwn(LANGUAGES, language) && (await tryLanguage(language));
  if (hasLanguage) return settings.update({ ...changes, language });
  return Object.keys(changes).length === 0 || settings.update(changes);
}
