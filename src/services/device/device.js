import Constants from "expo-constants";
import { getLocales } from "expo-localization";

/** Build-time settings from app.config.js. An empty `backendUrl` means the page's own origin, on the web. */
export const buildSettings = () => ({ backendUrl: "", googleMapsKey: "", ...Constants.expoConfig?.extra });

export const deviceLanguageTags = () => getLocales().map((locale) => locale.languageTag);

export const deviceCurrency = () => getLocales()[0].currencyCode ?? "";

export const deviceRegion = () => getLocales()[0].regionCode;
