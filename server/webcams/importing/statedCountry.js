import countries from "i18n-iso-countries";
import { plainName } from "../../../src/utils/tables/columns.js";

// Lists give a country by its code or its English name.
const COUNTRY_CODES = new Map(
  Object.entries(countries.getNames("en", { select: "all" })).flatMap(([code, names]) =>
    [code, ...names].map((name) => [plainName(name), code]),
  ),
);

/** The code of the country that a row names, or undefined. */
export const statedCountry = (row) => COUNTRY_CODES.get(plainName(row.country ?? ""));
