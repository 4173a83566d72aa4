// A row is what every format is read into: text under the keys of FIELDS, and perhaps `listCredit`,
// `isOpenList` and `isOrderAssumed`; or else only why it is `skipped`.
import { signedCell } from "../../../src/utils/tables/cells.js";
import { plainName } from "../../../src/utils/tables/columns.js";

const holding = (media, names) => names.split(" ").map((name) => [name, media]);

/** The fields that may hold a camera's address, best first, and the media that their names suggest. */
export const ADDRESS_FIELDS = Object.fromEntries([
  ...holding("video", "streamUrl stream streams"),
  ...holding(null, "url link contact:webcam cameraUrl webcamUrl url1 url2 url3 urls links"),
  ...holding("video", "hls hlsUrl m3u8 m3u8Url videoUrl video streamingUrl streamingVideoUrl"),
  ...holding(
    "still",
    "imageUrl image images snapshotUrl snapshot stillUrl stillImageUrl currentImageUrl pictureUrl picture",
  ),
]);

const hemisphereNames = (axes, letters) =>
  axes.flatMap((axis) => ["Ref", "Dir", "Direction", "Hem", "Hemi", "Hemisphere", letters].map((word) => axis + word));

const MEDIA_WORDS = new Map([
  ...holding("video", "video hls m3u8"),
  ...holding("still", "still image imagestream jpeg"),
]);

/** "video" or "still", for a list's own word for its media. */
export const plainMedia = (word = "") => MEDIA_WORDS.get(plainName(word));

/** The names that each field may have as a column, property or attribute, best first. */
export const FIELDS = {
  ...Object.fromEntries(Object.keys(ADDRESS_FIELDS).map((name) => [name, [name]])),
  page: ["pageUrl", "page", "webpage", "website", "homepage", "creditUrl"],
  lat: ["lat", "latitude", "tvg-lat", "y", "gpsLatitude"],
  lng: ["lng", "lon", "longitude", "long", "tvg-lng", "tvg-lon", "x", "gpsLongitude"],
  position: ["coordinates", "coords", "position", "latlng", "latlon", "gps"],
  northSouth: ["N/S", "northSouth", ...hemisphereNames(["lat", "latitude", "gpsLatitude"], "NS")],
  eastWest: ["E/W", "W/E", "eastWest", ...hemisphereNames(["lng", "lon", "long", "longitude", "gpsLongitude"], "EW")],
  hemisphere: ["hemisphere", "hemispheres", "hemi"],
  title: ["title", "displayName", "name", "camera", "description"],
  country: ["countryCode", "country", "tvg-country"],
  place: ["place", "city", "town"],
  category: ["category", "environment", "group-title", "sceneType"],
  tags: ["tags"],
  media: ["media", "format", "urlType"],
  poster: ["thumbnailUrl", "thumbnail", "poster"],
  credit: ["credit", "attribution"],
  rewind: ["rewind"],
  licence: ["licence", "license"],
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

// A position that is not text: `[7.4, 43.7]`, a GeoJSON point, or `{ lat, lng }`.
function nestedPosition(entries) {
  for (const [name, value] of entries) {
    if (!/^(coord(inate)?s|position|location|geometry|gps|lat(lng|lon)|(lng|lon)lat)$/.test(name)) continue;
    const pair = value?.coordinates ?? value;
    if (Array.isArray(pair) && pair.length >= 2) {
      const isLngFirst = pair !== value || /^(coord|lng|lon)/.test(name);
      return {
        lat: textOf(pair[isLngFirst ? 1 : 0]),
        lng: textOf(pair[isLngFirst ? 0 : 1]),
        position: "",
        isOrderAssumed: true,
      };
    }
    const { lat, lng } = isObject(value) ? cellsOf(value) : {};
    if (lat) return { lat, lng };
  }
  return null;
}

function cellsOf(record) {
  const values = new Map(
    Object.entries(record).map(([name, value]) => [plainName(name), signedCell(name, textOf(value))]),
  );
  const row = {};
  for (const [key, names] of PLAIN_FIELDS) {
    const name = names.find((alias) => values.get(alias));
    if (name) row[key] = values.get(name);
  }
  return row;
}

export function rowOf(record) {
  const row = cellsOf(record ?? {});
  if (typeof record?.rewind === "boolean") row.rewind = String(record.rewind);
  if (row.lat) return row;
  return { ...row, ...nestedPosition(Object.entries(record ?? {}).map(([name, value]) => [plainName(name), value])) };
}
