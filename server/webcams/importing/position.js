// Where a row's camera is. Lists leave out signs and swap the two numbers, so what they say is held against the map.
import { parsePosition } from "../../../src/utils/tables/cells.js";
import { metersBetween } from "../../../src/utils/geo/geodesic.js";
import { countryAt } from "../../world/countries.js";
import { statedCountry } from "./statedCountry.js";

const SAMPLE_ROWS = 200;
const IN_TOWN_M = 10_000;
// A position this close to one in the stated country is more likely just across the border.
const LEAST_MOVE_M = 500_000;
const HEMISPHERES = /^(n(?:orth|ord)?|s(?:outh|ud|ur)?|e(?:ast|st)?|w(?:est)?)(?:ern)?$/;
const SIGNS = { n: ["lat", 1], s: ["lat", -1], e: ["lng", 1], w: ["lng", -1] };

const NO_POSITION = { skipped: "rows with no position" };
const SWAPPED = "positions were read with latitude and longitude swapped, as only that fits the map";
const SIGNED = "positions were given the sign that puts them in their stated country";
const ABROAD = "positions are not in the country that their row states";

const swap = ({ lat, lng }) => (Math.abs(lng) <= 90 ? { lat: lng, lng: lat } : null);

/** The point as written and with its numbers swapped, either being null if it is not on the globe. */
function bothOrders(row) {
  const written = parsePosition(row);
  return [written, written ? swap(written) : row.lat && parsePosition({ lat: row.lng, lng: row.lat })];
}

/** The point with the signs that the row's hemisphere columns give, or null if they make no sense. */
function inHemispheres(point, { northSouth = "", eastWest = "", hemisphere = "" }) {
  const text = `${northSouth} ${eastWest} ${hemisphere}`.toLowerCase().replace(/\b([ns])([ew])\b/, "$1 $2");
  const signed = { ...point };
  for (const word of text.match(/\p{L}+/gu) ?? []) {
    const [axis, sign] = HEMISPHERES.test(word) ? SIGNS[word[0]] : [];
    if (!axis || (sign > 0 && point[axis] < 0)) return null;
    signed[axis] = sign * Math.abs(point[axis]);
  }
  return signed;
}

// Cameras stand near towns. Named columns are overruled only by nearly all rows, and a bare pair by most.
function isListSwapped(sample, isInTown) {
  const pairs = sample.map(bothOrders).filter((pair) => pair.some(Boolean));
  const [written, swapped] = [0, 1].map((order) => pairs.filter((pair) => isInTown(pair[order])).length);
  if (sample.every((row) => row.isOrderAssumed)) return swapped > written;
  return swapped >= Math.max(2, 0.8 * pairs.length) && written <= 0.2 * pairs.length;
}

function fitToCountry(point, countryCode) {
  if (countryAt(point) === countryCode) return { point };
  const { lat, lng } = point;
  const readings = [
    { point: swap(point), note: SWAPPED },
    ...(lng > 0 ? [{ point: { lat, lng: -lng }, note: SIGNED }] : []),
    ...(lat > 0 ? [{ point: { lat: -lat, lng }, note: SIGNED }] : []),
    ...(lat > 0 && lng > 0 ? [{ point: { lat: -lat, lng: -lng }, note: SIGNED }] : []),
  ].filter((other) => other.point && countryAt(other.point) === countryCode);
  const [fit, rival] = readings.filter((other) => metersBetween(point, other.point) > LEAST_MOVE_M);
  if (rival) return { skipped: "rows whose position fits their stated country in more than one way" };
  return fit ?? { point, note: ABROAD };
}

// A column that fits few rows in any reading means something else, such as the operator's own country.
function areCountriesTelling(sample) {
  const fits = sample.flatMap((row) => {
    const [point, countryCode] = [bothOrders(row).find(Boolean), statedCountry(row)];
    return point && countryCode ? [fitToCountry(point, countryCode).note !== ABROAD] : [];
  });
  return sample.length > 0 && 2 * fits.filter(Boolean).length >= fits.length;
}

/** Returns `positionOf(row)` for the rows of one list, which gives `{ point, note }` or `{ skipped }`. */
export function createPositionReader(rows, towns) {
  const isInTown = (point) => Boolean(point && towns.nearest(point, IN_TOWN_M));
  const hasHemisphere = (row) => row.northSouth || row.eastWest || row.hemisphere;
  const ownRows = rows.filter((row) => !row.isOpenList);
  const sample = ownRows.filter((_row, index) => index % Math.ceil(ownRows.length / SAMPLE_ROWS) === 0);
  const isSwapped = isListSwapped(
    sample.filter((row) => !hasHemisphere(row)),
    isInTown,
  );
  const goesByCountry = areCountriesTelling(sample);

  return function positionOf(row) {
    const countryCode = statedCountry(row);
    if (!row.lat && !row.lng && !row.position) return NO_POSITION;
    const [written, swapped] = bothOrders(row);
    const fitsSwapped = () =>
      isSwapped || row.isOrderAssumed || isInTown(swapped) || countryAt(swapped) === countryCode;
    const read = swapped && (isSwapped || !written) && fitsSwapped() ? swapped : written;
    if (!read) return { skipped: "rows whose position is not a latitude and longitude" };
    // Lists write 0, 0 for a position that they do not know.
    if (read.lat === 0 && read.lng === 0) return NO_POSITION;
    const point = inHemispheres(read, row);
    if (!point) return { skipped: "rows whose hemisphere is not N, S, E or W, or goes against the sign" };
    const note = read === written ? undefined : SWAPPED;
    return { note, ...(countryCode && goesByCountry ? fitToCountry(point, countryCode) : { point }) };
  };
}
