import { LENGTH_UNITS } from "../../../src/utils/units/units.js";
import { parseDecimal } from "../../../src/utils/tables/cells.js";

/** A row's height in metres, or NaN. Its position shows whether the mark in "3,135" is for decimals or thousands. */
export function elevationOf({ elevation = "", elevationFeet = "", lat = "" }) {
  const text = (elevation || elevationFeet).normalize("NFKC");
  const thousandsMarks = lat.includes(",") ? /[.\s'’](?=\d{3}(?!\d))/g : /[,\s'’](?=\d{3}(?!\d))/g;
  const number = parseDecimal(/^-?[\d.,]*/.exec(text.replace(thousandsMarks, ""))[0]);
  return !elevation || /\b(ft|feet)\b|\dft|['′]$/i.test(text) ? number * LENGTH_UNITS.ft : number;
}
