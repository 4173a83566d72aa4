// Rows of a table that are about the table.
import { rateShapeCell } from "./shapeCells.js";

const SUM =
  /^(grand |sub)?(totale?|totaal|sum|summe|somme|suma|gesamt|razem|toplam|итого|всего|разом|合計|합계|average|mean)\W*$/i;

/** A sum, or a rule of dashes. */
export const isSumOrRule = (cells) => SUM.test(cells.find(Boolean)) || !/[\p{L}\p{N}]/u.test(cells.join(""));

/** A sentence, which a separator in it may have cut into cells. */
export const isNote = (cells) =>
  /\p{L}{2}/u.test(cells.join()) &&
  !cells.some((cell) => rateShapeCell(cell) > 0 || /^[-+]?\d+[.,]\d|^\d{5}/.test(cell));
