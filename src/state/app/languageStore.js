import { Platform } from "react-native";
import { create } from "zustand";
import { createStartupTranslator, loadTranslator } from "../../services/app/i18n";

/** Gives `{ t, format, language, countryName }`, and renders again when the language changes. */
export const useTranslation = create(createStartupTranslator);

/** `t` for code outside components. */
export const translate = (key, values) => useTranslation.getState().t(key, values);

let wantedLanguage;

/** Resolves to false where a later call has overtaken this one. */
export async function switchLanguage(language) {
  wantedLanguage = language;
  const translator = await loadTranslator(language);
  if (wantedLanguage !== language) return false;
  useTranslation.setState(translator);
  // A screen reader picks its voice by this, and the browser the Japanese or Korean forms of shared characters.
  if (Platform.OS === "web") document.documentElement.lang = language;
  return true;
}
