import { RADIANS } from "../math.js";
import { foldText } from "../text/foldText.js";

export const DEFAULT_FILTERS = { categories: [], isVideoOnly: false, isDaylightOnly: false, hasRoads: false };

/** The backend's parameters for the filters that the globe and the lists share. */
export const filterQuery = ({ categories, isVideoOnly, isDaylightOnly, hasRoads }) => ({
  category: [...categories].sort().join(),
  media: isVideoOnly ? "video" : null,
  daylight: isDaylightOnly ? 1 : null,
  roads: hasRoads ? null : 0,
  pages: 1,
});

export const isNarrowed = ({ categories, isVideoOnly, isDaylightOnly }) =>
  categories.length > 0 || isVideoOnly || isDaylightOnly;

/** A point as a parameter. A kilometre is close enough, so that no exact position leaves the device. */
export const nearQuery = ({ lat, lng }) => ({ near: `${lat.toFixed(2)},${lng.toFixed(2)}` });

/** The working cameras around `camera`, nearest first. Road cameras are offered only beside another. */
export const aroundQuery = (camera) => ({
  ...nearQuery(camera),
  status: "live",
  roads: camera.tags.includes("road") ? null : 0,
});

export const NEARBY_M = 25_000;
const NEARBY_DEGREES = 0.24;

/** The parameters for all cameras within `NEARBY_M` of a point, and a few beyond. */
export function nearbyQuery(point) {
  const { near } = nearQuery(point);
  const [lat, lng] = near.split(",").map(Number);
  const width = Math.min(NEARBY_DEGREES / Math.cos(lat * RADIANS), 180);
  const box = [lat - NEARBY_DEGREES, lng - width, lat + NEARBY_DEGREES, lng + width];
  return { near, box: box.map((degrees) => degrees.toFixed(2)).join() };
}

/** A list of `{ cameras, next }` without its links, which cannot play. */
export function playablePart({ cameras, next, ...rest }) {
  const playable = cameras.filter(({ media }) => media !== "page");
  const offset = next?.offset && next.offset - (cameras.length - playable.length);
  return { ...rest, cameras: playable, next: next && { ...next, pages: null, offset } };
}

/** Pages overlap when cameras change status between two requests. The first of each id keeps its place. */
export const withoutRepeats = (cameras) => [...new Map(cameras.map((camera) => [camera.id, camera])).values()];

/** Names `countries`, keeps those that match `text`, and sorts them as `language` does. */
export function findCountries(countries, text, { language, countryName }) {
  const wanted = foldText(text);
  const { compare } = new Intl.Collator(language);
  return countries
    .map((country) => ({ ...country, name: countryName(country.countryCode) }))
    .filter(({ name, countryCode }) => foldText(name).includes(wanted) || countryCode.toLowerCase() === wanted)
    .sort((a, b) => compare(a.name, b.name));
}
