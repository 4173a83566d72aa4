import { FileRefusal } from "../files/refusal.js";
import { foldText } from "../text/foldText.js";
import { countsBackwards, parseDecimal } from "./cells.js";

/**
 * A column name without its case, accents, spaces, punctuation or bracketed unit: "Latitude (°)" gives "latitude".
 * Only feet stay, which must not pass for metres.
 */
export const plainName = (name) => foldText(name).replace(/[([](?!f(ee)?t\b)[^()[\]]*[)\]]|[^\p{L}\p{N}]/gu, "");

/** Refuses a table whose column number `at` is needed, and can be read in two ways. `table` is from rows.js. */
export function checkColumn({ names, rows }, at) {
  const column = names[at];
  if (names.filter((name) => plainName(name) === plainName(column)).length > 1 && plainName(column) !== "") {
    throw new FileRefusal("repeatedColumn", { column });
  }
  // Under "Longitude (W)", 122 and -122 both mean west, unless the column holds both signs.
  const values = countsBackwards(column) ? rows.map(({ cells }) => parseDecimal(cells[at])) : [];
  if (values.some((value) => value > 0) && values.some((value) => value < 0)) {
    throw new FileRefusal("mixedSigns", { column });
  }
}
