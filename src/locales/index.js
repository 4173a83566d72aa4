// A language, and its country names, load only when it is chosen.
export const TRANSLATIONS = {
  en: () => import("./en.json"),
};

export const COUNTRY_NAMES = {
  en: () => import("i18n-iso-countries/langs/en.json"),
  es: () => import("i18n-iso-countries/langs/es.json"),
  fr: () => import("i18n-iso-countries/langs/fr.json"),
  de: () => import("i18n-iso-countries/langs/de.json"),
  it: () => import("i18n-iso-countries/langs/it.json"),
  "pt-BR": () => import("i18n-iso-countries/langs/pt.json"),
  ru: () => import("i18n-iso-countries/langs/ru.json"),
  uk: () => import("i18n-iso-countries/langs/uk.json"),
  pl: () => import("i18n-iso-countries/langs/pl.json"),
  nl: () => import("i18n-iso-countries/langs/nl.json"),
  tr: () => import("i18n-iso-countries/langs/tr.json"),
  ja: () => import("i18n-iso-countries/langs/ja.json"),
  ko: () => import("i18n-iso-countries/langs/ko.json"),
  hi: () => import("i18n-iso-countries/langs/hi.json"),
  vi: () => import("i18n-iso-countries/langs/vi.json"),
};
