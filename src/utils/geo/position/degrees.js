// Latitude and longitude in degrees, from text whose words are down to single letters (see words.js).
const NUMBER = String.raw`\d+(?:\.\d+)?`;
// Degrees, then minutes, then seconds, with or without their marks. Only the last of them may have a fraction.
const ANGLE = new RegExp(
  String.raw`^([+-]?) ?(${NUMBER})(?: ?°|(?:(?: ?[°:] ?| )(${NUMBER})(?: ?'|(?: ?[':] ?| )(${NUMBER})(?: ?")?)?))?$`,
);
// Ships, aircraft and receivers run the parts together, or join them by hyphens.
const PACKED = { lat: /^(\d\d)(\d\d)(\d\d)?(\.\d+)?$/, lng: /^(\d{3})(\d\d)(\d\d)?(\.\d+)?$/ };
const unpack = (body, hemisphere) =>
  body
    .replace(/(\d)-(?=\d)/g, "$1 ")
    .replace(
      PACKED[/[NS]/.test(hemisphere) ? "lat" : "lng"],
      (_all, d, m, s, fraction = "") => [d, m, s].filter(Boolean).join(" ") + fraction,
    );

/** One half of a pair as `{ degrees, hemisphere, form }`, where `form` counts its numbers. */
function readHalf(text) {
  const [, before, rest, after] = /^([NSEW]?) ?(.*?)[, ]?([NSEW]?)$/.exec(text.trim());
  const hemisphere = before || after;
  // Surveyors put the mark over the decimal point: 29".6.
  const body = rest.replace(/(\d),(\d)/, "$1.$2").replace(/(\d)([°'"])(\.\d+)$/, "$1$3$2");
  const match = ANGLE.exec(hemisphere ? unpack(body, hemisphere) : body);
  if (!match || (before && after) || (!after && text.trim().endsWith(","))) return null;
  const [, sign, ...numbers] = match;
  const parts = numbers.filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60 || parts.slice(0, -1).some((part) => part.includes("."))) return null;
  if (sign === "-" && /[NE]/.test(hemisphere)) return null;
  const size = degrees + minutes / 60 + seconds / 3600;
  const isMarked = Boolean(hemisphere) || body.includes("°");
  return { degrees: sign === "-" || /[SW]/.test(hemisphere) ? -size : size, hemisphere, form: parts.length, isMarked };
}

function readPair(firstText, secondText, isLngFirst) {
  const [first, second] = [readHalf(firstText), readHalf(secondText)];
  if (!first || !second || Boolean(first.hemisphere) !== Boolean(second.hemisphere)) return null;
  if (first.form !== second.form && !(first.isMarked && second.isMarked)) return null;
  const [lat, lng] = isLngFirst || /[EW]/.test(first.hemisphere) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.hemisphere) || /[NS]/.test(lng.hemisphere)) return null;
  return { lat: lat.degrees + 0, lng: lng.degrees + 0 };
}

/** Drops a height, and an accuracy after it, from decimal degrees. A second position is not taken for them. */
function withoutHeight(text) {
  const found = /^(-?\d+\.\d+)[,; ]+(-?\d+\.\d+)[,; ]+(-?[\d.]+)(?:[,; ]+(-?[\d.]+))?$/.exec(text);
  if (!found) return text;
  const [, lat, lng, ...extras] = found;
  return extras.every((extra) => /\.\d{3}/.test(extra ?? "") && Number(extra) !== 0) ? text : `${lat}; ${lng}`;
}

// A comma may part the two numbers or mark their decimals, so the plainest separators are tried first.
const GAPS = [/[;/|]|, /g, / /g, /,/g, /(?=[NSEW])/g, /(?=\d)/g];

/** Every position that `text` can mean. Latitude comes first unless hemispheres or labels say otherwise. */
export function readDegrees(text) {
  const labels = text.replace(/[^XY]/g, "");
  if (!["", "YX", "XY"].includes(labels)) return [];
  const bare = withoutHeight(
    text
      .replace(/[XY]/g, " ")
      .replace(/ +/g, " ")
      .replace(/^[ ,;]+|[ ,;.]+$/g, ""),
  );
  // "48,85" is more likely half of a pair than two whole degrees.
  if (/^[+-]?\d+,\d+$/.test(bare)) return [];
  const readings = (gap) =>
    [...bare.matchAll(gap)]
      .map(({ index, 0: found }) => readPair(bare.slice(0, index), bare.slice(index + found.length), labels === "XY"))
      .filter(Boolean);
  return (/[NSEW]/.test(bare) ? GAPS : GAPS.slice(0, 3)).map(readings).find((points) => points.length > 0) ?? [];
}
