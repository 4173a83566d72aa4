import { isOnEarth } from "./point.js";

const NUMBER = String.raw`\d+(?:\.\d+)?`;
// Degrees, then minutes, then seconds, with or without their marks. Only the last of them may have a fraction.
const ANGLE = new RegExp(
  String.raw`^([+-]?) ?(${NUMBER})(?: ?°|(?:(?: ?[°:] ?| )(${NUMBER})(?: ?'|(?: ?[':] ?| )(${NUMBER})(?: ?")?)?))?$`,
);
const LONGEST_TEXT = 120;

const tidy = (text) =>
  text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/^\s*GEO:|[()[\]]/g, " ")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^LAT(?:ITUDE)?[.:= ]*(.*?)(?:LNG|LON(?:GITUDE|G)?)[.:= ]*/, "$1 ");

/** One half of a pair as `{ degrees, hemisphere, form }`, where `form` counts its numbers. */
function readHalf(text) {
  const [, before, body, after] = /^([NSEW]?) ?(.*?) ?([NSEW]?)$/.exec(text.trim());
  const match = ANGLE.exec(body.replace(/(\d),(\d)/, "$1.$2"));
  if (!match || (before && after)) return null;
  const hemisphere = before || after;
  const [, sign, ...rest] = match;
  const parts = rest.filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60 || parts.slice(0, -1).some((part) => part.includes("."))) return null;
  if (sign === "-" && /[NE]/.test(hemisphere)) return null;
  const size = degrees + minutes / 60 + seconds / 3600;
  const isMarked = Boolean(hemisphere) || body.includes("°");
  return { degrees: sign === "-" || /[SW]/.test(hemisphere) ? -size : size, hemisphere, form: parts.length, isMarked };
}

function readPair(firstText, secondText) {
  const [first, second] = [readHalf(firstText), readHalf(secondText)];
  if (!first || !second || Boolean(first.hemisphere) !== Boolean(second.hemisphere)) return null;
  if (first.form !== second.form && !(first.isMarked && second.isMarked)) return null;
  const [lat, lng] = /[EW]/.test(first.hemisphere) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.hemisphere) || /[NS]/.test(lng.hemisphere)) return null;
  return { lat: lat.degrees + 0, lng: lng.degrees + 0 };
}

/** Every way to cut `text` in two at a match of `gap`. */
const readings = (text, gap) =>
  [...text.matchAll(gap)]
    .map(({ index, 0: found }) => readPair(text.slice(0, index), text.slice(index + found.length)))
    .filter(Boolean);

// A comma may part the two numbers or mark their decimals, so the plainest separators are tried first.
const GAPS = [/[;/|]|, /g, / /g, /,/g, /(?=[NSEW])/g, /(?=\d)/g];

/**
 * Reads a position as people write it: decimal degrees, degrees and minutes, or DMS, with points or decimal commas,
 * signs or hemisphere letters. Latitude comes first unless letters say otherwise. Gives null for anything else,
 * including text that can be read in two ways.
 */
export function parseCoordinates(text) {
  if (text.length > LONGEST_TEXT) return null;
  const tidied = tidy(text);
  // "48,85" is more likely half of a pair than two whole degrees.
  if (/^[+-]?\d+,\d+,?$/.test(tidied)) return null;
  const gaps = /[NSEW]/.test(tidied) ? GAPS : GAPS.slice(0, 3);
  const found = gaps.map((gap) => readings(tidied, gap)).find((points) => points.length > 0) ?? [];
  const [point] = found;
  if (!point || found.some(({ lat, lng }) => lat !== point.lat || lng !== point.lng)) return null;
  return isOnEarth(point) ? point : null;
}
