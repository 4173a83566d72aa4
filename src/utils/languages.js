/** The app's languages, each under its own name. */
export const LANGUAGES = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  "pt-BR": "Português (Brasil)",
  ru: "Русский",
  uk: "Українська",
  pl: "Polski",
  nl: "Nederlands",
  tr: "Türkçe",
  ja: "日本語",
  ko: "한국어",
  hi: "हिन्दी",
  vi: "Tiếng Việt",
};

export const baseLanguage = (tag) => tag.split("-")[0];

/** The first of the device's language tags that the app speaks, or English. */
export function pickLanguage(tags) {
  const matchOf = (tag) => Object.keys(LANGUAGES).find((language) => baseLanguage(language) === baseLanguage(tag));
  return tags.map(matchOf).find(Boolean) ?? "en";
}
