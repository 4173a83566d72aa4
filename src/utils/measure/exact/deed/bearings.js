// Finds a direction in plain wording (see wording.js).
import { wrapHeading } from "../../../math.js";
import { plainWording } from "./wording.js";

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Between the letters of a quadrant, the marks may be missing. An azimuth needs them, or the distance would join it.
const LOOSE_ANGLE = String.raw`(${NUMBER})(?:[° :-]+(${NUMBER})(?:[' :-]+(${NUMBER}))?)?[°'" ]*`;
const MARKED_ANGLE = String.raw`(${NUMBER}) ?°(?: ?(\d\d?(?:[.,]\d+)?) ?'(?: ?(${NUMBER}) ?")?)?`;
const START = String.raw`(?<![\d.,])`;
const NORTH_SOUTH = "(n|s|north|south|norte|sur|sul)";
// A scan may have the letter O for a zero.
const EAST_WEST = String.raw`(e|w|o(?!\d?[°'"])|east|west|este|leste|oeste)`;
const CARDINALS = { n: 0, e: 90, s: 180, w: 270 };

function degreesOf(...parts) {
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number((part ?? "0").replace(",", ".")));
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
}

function inQuadrant(northSouth, eastWest, degrees) {
  const east = /^[el]/.test(eastWest) ? degrees : -degrees;
  return degrees <= 90 ? wrapHeading(northSouth[0] === "n" ? east : 180 - east) : NaN;
}

const azimuth = (degrees) => (degrees <= 360 ? wrapHeading(degrees) : NaN);

export const QUADRANT = new RegExp(
  String.raw`(?<![a-z])${NORTH_SOUTH}[., -]*${LOOSE_ANGLE}[., -]*${EAST_WEST}(?![a-z])\.?`,
);

const NOTATIONS = [
  [QUADRANT, ([northSouth, d, m, s, eastWest]) => inQuadrant(northSouth, eastWest, degreesOf(d, m, s))],
  [
    new RegExp(String.raw`${START}${MARKED_ANGLE} ?([ns])([ewo])\b`),
    ([d, m, s, northSouth, eastWest]) => inQuadrant(northSouth, eastWest, degreesOf(d, m, s)),
  ],
  [
    new RegExp(String.raw`(?<![a-z])([ns])([ewo])[ :]*${MARKED_ANGLE}`),
    ([northSouth, eastWest, ...parts]) => inQuadrant(northSouth, eastWest, degreesOf(...parts)),
  ],
  [
    new RegExp(String.raw`${START}${MARKED_ANGLE} (east|west) of (north|south)`),
    ([d, m, s, eastWest, northSouth]) => inQuadrant(northSouth, eastWest, degreesOf(d, m, s)),
  ],
  // A quadrant bearing that lacks a letter must not pass for an azimuth, nor must the angle of a turn.
  [
    new RegExp(
      String.raw`(?<![a-z])${NORTH_SOUTH}[. ]*\d+ ?°|°[\d'". ]*(?:w|east|west|left|right)\b|angle (?:of )?\d|^[ns][ewo] ?\d`,
    ),
    () => NaN,
  ],
  [new RegExp(START + MARKED_ANGLE), (parts) => azimuth(degreesOf(...parts))],
  [new RegExp(String.raw`${START}(${NUMBER}) ?(?:gon|g)\b`), ([gon]) => azimuth(degreesOf(gon) * 0.9)],
  [
    new RegExp(String.raw`${START}(\d{1,3})([-: ])(\d\d)\2(\d\d(?:\.\d+)?)\b`),
    ([d, , m, s]) => azimuth(degreesOf(d, m, s)),
  ],
  [
    /(?:\bdue |^(?:running |run )?|(?:feet|ft\.?|m|rods|chains) )(north|east|south|west|[nesw])\b\.?(?=,? ?(?:\d|$|(?:and )?(?:along|parallel)|at (?:a )?right|following|a distance|for|with|on|to\b))/,
    ([name]) => CARDINALS[name[0]],
    true,
  ],
  [
    new RegExp(
      String.raw`(?:^|(?:azimuth?e?|az|bearing)[.:= ]*(?:of |de )?)(${NUMBER})(?=$|[,; ]+(?:\d[\d.,]*(?![\d.,]|[ ;]+\d)|dist|for|a ))`,
    ),
    ([d]) => azimuth(degreesOf(d)),
  ],
];

/** The first bearing in `text`, in degrees (NaN where it cannot be one), with the text `before` and `after` it; or null. */
export function findBearing(text) {
  for (const [pattern, read, keepsLead] of NOTATIONS) {
    const found = pattern.exec(text);
    if (!found) continue;
    const start = found.index + (keepsLead ? found[0].lastIndexOf(found[1]) : 0);
    return {
      bearing: read(found.slice(1)),
      before: text.slice(0, start),
      after: text.slice(found.index + found[0].length),
    };
  }
  return null;
}

/** A bearing typed alone, as "135", "135°30'" or "S 45 E", or NaN. */
export function readBearing(text) {
  const found = findBearing(plainWording(text));
  return found && !found.before && !found.after ? found.bearing : NaN;
}

/** An angle typed alone, which a minus sign makes anticlockwise, or NaN. */
export function readTurn(text) {
  const [, sign, angle] = /^([+-]?) ?(.*)$/.exec(plainWording(text));
  return /^\d/.test(angle) ? readBearing(angle) * (sign === "-" ? -1 : 1) : NaN;
}
