import formatter from "@fragaria/address-formatter";
import { LRUCache } from "lru-cache";
import { countryNameIn, englishCountryName, sovereignOf } from "../world/countries.js";

// The formatter is slow beside a look-up, so each street is laid out once, around a stand-in for the house number.
const NUMBER_MARK = "\uE000";
const layouts = new LRUCache({ max: 5000 });

function layOut({ hasNumber, street, postcode, town, countryCode }) {
  const country = countryCode && englishCountryName(countryCode);
  const parts = { houseNumber: hasNumber && NUMBER_MARK, road: street, postcode, city: town, country, countryCode };
  const known = Object.fromEntries(Object.entries(parts).filter(([, value]) => value));
  return formatter.format(known, { output: "array", fallbackCountryCode: "US" });
}

/** The lines of an address, in its country's own order. Any part may be missing. */
export function addressLines({ number, street, postcode, town, countryCode }) {
  const parts = { hasNumber: Boolean(number), street, postcode, town, countryCode };
  const key = JSON.stringify(parts);
  if (!layouts.has(key)) layouts.set(key, layOut(parts));
  return layouts.get(key).map((line) => line.split(NUMBER_MARK).join(number));
}

export const formatAddress = (parts) => addressLines(parts).join(", ") || null;

/** An address as it is stored, with its country's name changed from English to `lang`. */
export function inLanguage(address, countryCode, lang) {
  if (!address || !countryCode || lang === "en") return address;
  const lines = address.split(", ");
  // Réunion's addresses end in "France", and the formatter has names of its own for some countries.
  for (const code of [sovereignOf(countryCode), countryCode]) {
    const english = [englishCountryName(code), ...addressLines({ town: "X", countryCode: code })];
    const at = [lines.length - 1, 0].find((index) => english.includes(lines[index]));
    if (at !== undefined) return lines.with(at, countryNameIn(lang, code)).join(", ");
  }
  return address;
}
