import { iso1A2Code } from "@rapideditor/country-coder";

/** The ISO 3166 alpha-2 code at a point, or null at sea. A territory, such as Greenland, has its own code. */
export const countryAt = ({ lat, lng }) => iso1A2Code([lng, lat], { level: "territory" });

const ENGLISH = new Intl.DisplayNames("en", { type: "region" });

export const englishCountryName = (countryCode) => ENGLISH.of(countryCode);
