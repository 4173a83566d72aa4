import englishCountries from "i18n-iso-countries/langs/en.json";
import { I18n } from "i18n-js";
import * as pluralRules from "make-plural/cardinals";
import { COUNTRY_NAMES, TRANSLATIONS } from "../../locales";
import english from "../../locales/en.json";
import { baseLanguage } from "../../utils/languages";
import { createFormatter } from "../../utils/units/formatter";
import { deviceLanguageTags } from "../device/device";

const i18n = new I18n({ en: english }, { enableFallback: true });

// Belfast is not in Great Britain, and there are two Congos.
const isFit = (name) => name !== name.toUpperCase() && !["Great Britain", "Congo"].includes(name);

// A country has one name or several; the shortest that is not an abbreviation reads best in a list.
const everydayName = (names) =>
  [names].flat().reduce((best, name) => (name.length < best.length && isFit(name) ? name : best));

function createTranslator(language, countries) {
  // Hermes has no Intl.PluralRules.
  i18n.pluralization.register(language, (_i18n, count) => [pluralRules[baseLanguage(language)](count), "other"]);
  // The device's own variety of the language decides between 3:45 PM and 15:45, or 1.000,5 and 1’000.5.
  const locale = deviceLanguageTags().find((tag) => baseLanguage(tag) === baseLanguage(language)) ?? language;
  const format = createFormatter(locale, (unit) => t(`units.symbol.${unit}`));

  // A look-up in i18n-js takes longer than rendering the text does.
  const texts = new Map();
  function textOf(key, count) {
    if (count !== undefined) return i18n.t(key, { locale: language, count });
    if (!texts.has(key)) texts.set(key, i18n.t(key, { locale: language }));
    return texts.get(key);
  }

  // Values are filled in here because i18n-js fills them one after another, and so would read "%{…}" in users' text.
  function t(key, values = {}) {
    const valueOf = (_match, name) => (name === "count" ? format.number(values.count) : values[name]);
    return textOf(key, values.count).replace(/%\{(\w+)\}/g, valueOf);
  }

  return { language, t, format, countryName: (code) => everydayName(countries[code] ?? code) };
}

i18n.interpolate = (_i18n, message) => message;

// English is part of the first bundle, so starting in it waits for no download.
export const createStartupTranslator = () => createTranslator("en", englishCountries.countries);

export async function loadTranslator(language) {
  const [strings, names] = await Promise.all([TRANSLATIONS[language](), COUNTRY_NAMES[language]()]);
  i18n.store({ [language]: strings.default });
  return createTranslator(language, names.default.countries);
}
