import { feature, iso1A2Code } from "@rapideditor/country-coder";

/** The ISO 3166 alpha-2 code at a point, or null at sea. A territory, such as Greenland, has its own code. */
export const countryAt = ({ lat, lng }) => iso1A2Code([lng, lat], { level: "territory" });

export const sovereignOf = (countryCode) => feature(countryCode)?.properties.country ?? countryCode;

const namers = {};

export const countryNameIn = (language, countryCode) =>
  (namers[language] ??= new Intl.DisplayNames(language, { type: "region" })).of(countryCode);

export const englishCountryName = (countryCode) => countryNameIn("en", countryCode);
