// UTM, MGRS and plus codes, from tidy text. Each reader gives the positions that it can mean, or null for other text.
import * as mgrs from "mgrs";
import * as pluscodes from "pluscodes";
import { RADIANS } from "../../math.js";
import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M } from "../shortEdges.js";
import { wrapLng } from "../viewport.js";

// Node sees these packages' functions only on their default exports.
const exportsOf = (module) => module.default ?? module;

const BANDS = "cdefghjklmnpqrstuvwx";
const SCALE = 0.9996;
const FALSE_EASTING_M = 500_000;
const FALSE_NORTHING_M = 10_000_000;

// Krüger's series in the third flattening, good to a millimetre within a zone.
const N = (1 - Math.sqrt(1 - ECCENTRICITY_SQUARED)) / (1 + Math.sqrt(1 - ECCENTRICITY_SQUARED));
const RADIUS_M = (SCALE * EQUATOR_RADIUS_M * (1 + N ** 2 / 4)) / (1 + N);
const TO_SPHERE = [N / 2 - (2 * N ** 2) / 3 + (37 * N ** 3) / 96, N ** 2 / 48 + N ** 3 / 15, (17 * N ** 3) / 480];
const TO_ELLIPSOID = [2 * N - (2 * N ** 2) / 3 - 2 * N ** 3, (7 * N ** 2) / 3 - (8 * N ** 3) / 5, (56 * N ** 3) / 15];
const series = (factors, term) => factors.reduce((sum, factor, index) => sum + factor * term(2 * (index + 1)), 0);

function utmPoint(zone, easting, northing) {
  const [x, y] = [(easting - FALSE_EASTING_M) / RADIUS_M, northing / RADIUS_M];
  const up = y - series(TO_SPHERE, (k) => Math.sin(k * y) * Math.cosh(k * x));
  const across = x - series(TO_SPHERE, (k) => Math.cos(k * y) * Math.sinh(k * x));
  const lat = Math.asin(Math.sin(up) / Math.cosh(across));
  return {
    lat: (lat + series(TO_ELLIPSOID, (k) => Math.sin(k * lat))) / RADIANS,
    lng: wrapLng(6 * zone - 183 + Math.atan2(Math.sinh(across), Math.cos(up)) / RADIANS),
  };
}

/** Bands are 8° high, and the last 12°. Maps run a little over their edges. */
function isInBand({ lat }, band) {
  const south = BANDS.indexOf(band) * 8 - 80;
  return BANDS.includes(band) && lat > south - 0.5 && lat < south + (band === "x" ? 12.5 : 8.5);
}

const isZone = (zone) => zone >= 1 && zone <= 60;
const meters = (digits, axis) => String.raw`(?:${axis}[:=]? ?)?(\d{${digits}}(?:[.,]\d+)?) ?m? ?${axis}?`;
const UTM = new RegExp(
  String.raw`^(?:utm:? ?)?(?:zon[ea]:? ?)?(\d\d?)(?: ?(north|south|[a-z])|(?!,\d))[ ,;/]+${meters("6,7", "e")}[ ,;/]+${meters("1,8", "n")}$`,
);

/** The letter after the zone may be its band or its hemisphere, and "S" is both: a band in the north. */
export function readUtm(text) {
  const found = UTM.exec(text);
  if (!found) return null;
  const [, zone, letter, ...numbers] = found;
  const [easting, northing] = numbers.map((number) => Number(number.replace(",", ".")));
  if (!isZone(zone) || easting < 100_000 || easting > 900_000 || northing > FALSE_NORTHING_M) return [];
  return [
    ["north", northing],
    ["south", northing - FALSE_NORTHING_M],
  ].flatMap(([hemisphere, fromEquator]) => {
    const point = utmPoint(Number(zone), easting, fromEquator);
    const isMeant = !letter || hemisphere.startsWith(letter) || (letter.length === 1 && isInBand(point, letter));
    return isMeant && point.lat > -80.5 && point.lat < 84.5 ? [point] : [];
  });
}

/** The middle of the square. */
export function readMgrs(text) {
  const found = /^(?:mgrs:? ?)?(\d\d?) ?([c-x]) ?([a-hj-np-z][a-hj-np-v]) ?(\d+) ?(\d*)$/.exec(text);
  if (!found) return null;
  const [, zone, band, square, first, second] = found;
  const digits = first + second;
  if (!isZone(zone) || digits.length % 2 > 0 || digits.length > 10 || (second && second.length !== first.length))
    return [];
  try {
    const [lng, lat] = exportsOf(mgrs).toPoint(`${zone}${band}${square}${digits}`.toUpperCase());
    const point = { lat, lng: wrapLng(lng) };
    return isInBand(point, band) && Math.abs(wrapLng(lng - (6 * zone - 183))) < 7 ? [point] : [];
  } catch {
    return [];
  }
}

const DIGIT = "[23456789cfghjmpqrvwx]";
const FULL_CODE = new RegExp(`^([2-9c][23456789cfghjmpqrv]${DIGIT}{6}\\+(?:${DIGIT}{2,7})?)(?:[ ,]|$)`);

export const isShortPlusCode = (text) =>
  new RegExp(`(?:^|[ ,])(?:${DIGIT}{2}){2,3}\\+${DIGIT}{2,3}(?:[ ,]|$)`).test(text);

export function readPlusCode(text) {
  const code = FULL_CODE.exec(text)?.[1];
  const area = code && exportsOf(pluscodes).decode(code.toUpperCase());
  return area ? [{ lat: Number(area.latitude), lng: Number(area.longitude) }] : null;
}
