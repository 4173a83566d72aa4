// What the lists and the schedule scan, as one typed array for each field, indexed like the catalogue. Reading 50,000
// scattered objects instead takes several times as long.
import { crc32 } from "node:zlib";
import { vectorOf } from "../../../src/utils/geo/sphere.js";
import { WEBCAM_CATEGORIES } from "../../../src/utils/webcams/categories.js";
import { each } from "./slices.js";

const TYPES = [
  [Float64Array, ["x", "y", "z", "lat", "lng", "liveUntil", "dueAt"]],
  [Uint8Array, ["category", "isVideo", "isRoad", "isPage", "isGone"]],
  [Uint16Array, ["country"]],
  [Int32Array, ["lot"]],
];

export function* columnsOf(cameras) {
  const columns = Object.fromEntries(
    TYPES.flatMap(([Type, names]) => names.map((name) => [name, new Type(cameras.length)])),
  );
  const countryCodes = [];
  yield* each(cameras, ({ record, id, isVideo, isRoad, isPage, isSample, host }, at) => {
    ({ x: columns.x[at], y: columns.y[at], z: columns.z[at] } = vectorOf(record));
    columns.lat[at] = record.lat;
    columns.lng[at] = record.lng;
    if (!countryCodes.includes(record.countryCode)) countryCodes.push(record.countryCode);
    columns.country[at] = countryCodes.indexOf(record.countryCode);
    columns.category[at] = WEBCAM_CATEGORIES.indexOf(record.category);
    columns.isVideo[at] = isVideo;
    columns.isRoad[at] = isRoad;
    columns.isPage[at] = isPage;
    // A number of its own for shuffling, which stays the same when other cameras come and go.
    columns.lot[at] = crc32(id);
    columns.liveUntil[at] = isSample ? Infinity : -Infinity;
    columns.dueAt[at] = host ? 0 : Infinity;
  });
  // Splitting one string lays the texts out side by side in memory.
  const joined = cameras.map((camera) => camera.searchText).join("\n");
  yield;
  return { ...columns, countryCodes, searchText: joined.split("\n") };
}
