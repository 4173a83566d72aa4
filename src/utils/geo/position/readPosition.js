// The one reader of positions that people type or paste.
import { isOnEarth } from "../point.js";
import { readDegrees } from "./degrees.js";
import { isShortPlusCode, readMgrs, readPlusCode, readUtm } from "./grids.js";
import { readLink } from "./links.js";
import { tidy } from "./tidy.js";
import { rewordings } from "./words.js";

const LONGEST_LINK = 4000;
const LONGEST_POSITION = 160;

function readWkt(text) {
  const found = /^(?:srid=4326; ?)?point ?z?m? ?\( ?(-?[\d.]+) (-?[\d.]+)(?: -?[\d.]+){0,2} ?\)$/.exec(text);
  return found && [{ lat: Number(found[2]), lng: Number(found[1]) }];
}

function readWorded(text, language) {
  const bare = text
    .replace(/[()[\]{}]|"(?=[a-z]{3,}")/g, " ")
    .replace(/(\d) ?m$/, (all, last) => (/\d ?d/.test(text) ? all : last));
  const all = rewordings(bare.replace(/^"(.*\d)"$/, (whole, inner) => (inner.includes("'") ? whole : inner)));
  const own = all.find((rewording) => rewording.language === language);
  const points = own ? readDegrees(own.text) : [];
  return points.length > 0 ? points : [...new Set(all.map((rewording) => rewording.text))].flatMap(readDegrees);
}

function meaningsOf(text, language) {
  if (text.length > LONGEST_POSITION) return [];
  const points = readWkt(text) ?? readPlusCode(text) ?? readUtm(text) ?? readMgrs(text) ?? readWorded(text, language);
  return [...new Map(points.filter(isOnEarth).map((point) => [`${point.lat} ${point.lng}`, point])).values()];
}

/**
 * Reads degrees in any notation and in the app's languages, UTM, MGRS, full plus codes, WKT points and map links.
 * Gives `{ point }`, or else a `problem`: "ambiguous" (with its `choices`), "shortLink", "linkWithoutPosition",
 * "shortPlusCode" or "unreadable". The user's `language` settles letters that languages read differently.
 */
export function readPosition(text, language) {
  const tidied = text.length > LONGEST_LINK ? "" : tidy(text);
  const link = readLink(tidied);
  const texts = link ? link.texts.map(tidy) : [tidied];
  const points = texts.map((own) => meaningsOf(own, language)).find((found) => found.length > 0) ?? [];
  if (points.length === 1) return { point: points[0] };
  if (points.length > 1) return { problem: "ambiguous", choices: points };
  if (link) return { problem: link.isShort ? "shortLink" : "linkWithoutPosition" };
  return { problem: isShortPlusCode(tidied) ? "shortPlusCode" : "unreadable" };
}
