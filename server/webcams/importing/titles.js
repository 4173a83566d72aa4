import { bearingBetween } from "../../../src/utils/geo/geodesic.js";
import { compassPointOf } from "../../../src/utils/gps/heading.js";

const MAX_LENGTH = 120;
const SAYS_NOTHING = /^((live|traffic) ?)?(web ?)?([ck]am([eé]ra)?|cctv)?[\s\d#_.-]*$|^https?:/i;
// Road authorities' own numbering, as in "TV118 -- ", "FULT-0033: ", "(86) " and "1-069-141-7-1 ".
const INVENTORY_CODE = /^\w+ -- |^[A-Z]{3,}-[\w-]*\d{3,}: |\((C ?)?\d+\) |\b\d+(-\w+){4} /g;
const SHOUTED_WORD = /\b([A-Z]{4,}|AT|OF|ST|RD|DR|AVE|OFF|ON|THE|AND)\b(?!-\d)/g;

/** Text on one line, without control characters, and short enough to show. */
export const tidyText = (text = "", maxLength = MAX_LENGTH) =>
  [
    ...text
      .slice(0, maxLength * 4)
      .replace(/[\p{Cc}\s]+/gu, " ")
      .trim(),
  ]
    .slice(0, maxLength)
    .join("");

const tidyRoadName = (name) =>
  name
    .replace(/^.* \| /, "")
    .replace(INVENTORY_CODE, "")
    .replace(/^(\S+) \1 /, "$1 ")
    .replaceAll(" : ", ": ")
    .replace(SHOUTED_WORD, (word) => word[0] + word.slice(1).toLowerCase());

/** A row's name for its camera. An operator's own stays as written; one from an open list that says nothing is "". */
export function readableTitle(row, isRoad) {
  const written = tidyText(row.title);
  if (!row.isOpenList) return written;
  const title = isRoad ? tidyRoadName(written) : written;
  return SAYS_NOTHING.test(title) ? "" : title;
}

/** "Zermatt", or "Zermatt, 4 km SW". */
export function titleFromPosition(point, town) {
  const kilometers = Math.round(town.distanceM / 1000);
  if (kilometers < 1) return town.name;
  return `${town.name}, ${kilometers} km ${compassPointOf(bearingBetween(town, point)).toUpperCase()}`;
}
