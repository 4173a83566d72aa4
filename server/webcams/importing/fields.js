// A row is what every format is read into: text under the keys of FIELDS, and perhaps `listCredit` and
// `isOpenList`.
import { signedCell } from "../../../src/utils/tables/cells.js";
import { plainName } from "../../../src/utils/tables/columns.js";

/** The names that each field may have as a column, property or attribute, best first. */
export const FIELDS = {
  url: ["streamUrl", "url", "stream", "link", "hls", "hlsUrl", "m3u8", "videoUrl", "contact:webcam", "imageUrl"],
  lat: ["lat", "latitude", "tvg-lat", "y"],
  lng: ["lng", "lon", "longitude", "long", "tvg-lng", "tvg-lon", "x"],
  position: ["coordinates", "position", "latlng", "latlon", "gps"],
  title: ["title", "displayName", "name", "camera", "description"],
  country: ["countryCode", "country", "tvg-country"],
  place: ["place", "city", "town"],
  category: ["category", "environment", "group-title", "sceneType"],
  tags: ["tags"],
  media: ["media", "format", "urlType"],
  poster: ["thumbnailUrl", "thumbnail", "poster"],
  credit: ["credit", "attribution"],
  elevation: ["elevation", "ele", "altitude"],
  elevationFeet: ["elevationFt", "elevationFeet", "altitudeFt", "altitudeFeet"],
};

const PLAIN_FIELDS = Object.entries(FIELDS).map(([key, names]) => [key, names.map(plainName)]);
const isPlainValue = (value) => typeof value === "string" || typeof value === "number";

export function textOf(value) {
  if (Array.isArray(value)) return value.filter(isPlainValue).join(";");
  return isPlainValue(value) ? String(value).trim() : "";
}

export const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

export function rowOf(record) {
  const values = new Map(
    Object.entries(record ?? {}).map(([name, value]) => [plainName(name), signedCell(name, textOf(value))]),
  );
  return Object.fromEntries(
    PLAIN_FIELDS.map(([key, names]) => [key, values.get(names.find((name) => values.get(name))) ?? ""]),
  );
}
