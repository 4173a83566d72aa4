// What the lists and the schedule scan, as one typed array for each field, indexed like the catalogue. Reading 50,000
// scattered objects instead takes several times as long.
import { crc32 } from "node:zlib";
import { vectorOf } from "../../src/utils/geo/sphere.js";
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";

export function columnsOf(cameras) {
  const column = (Type, valueOf) => new Type(cameras.map(valueOf));
  const vectors = cameras.map(({ record }) => vectorOf(record));
  const [x, y, z] = ["x", "y", "z"].map((axis) => new Float64Array(vectors.map((vector) => vector[axis])));
  const countryCodes = [...new Set(cameras.map(({ record }) => record.countryCode))];
  return {
    x,
    y,
    z,
    lat: column(Float64Array, ({ record }) => record.lat),
    lng: column(Float64Array, ({ record }) => record.lng),
    countryCodes,
    country: column(Uint16Array, ({ record }) => countryCodes.indexOf(record.countryCode)),
    category: column(Uint8Array, ({ record }) => WEBCAM_CATEGORIES.indexOf(record.category)),
    isVideo: column(Uint8Array, (camera) => camera.isVideo),
    isRoad: column(Uint8Array, (camera) => camera.isRoad),
    // A number of its own for shuffling, which stays the same when other cameras come and go.
    lot: column(Int32Array, (camera) => crc32(camera.id)),
    liveUntil: column(Float64Array, (camera) => (camera.isSample ? Infinity : -Infinity)),
    dueAt: column(Float64Array, (camera) => (camera.host ? 0 : Infinity)),
    // Splitting one string lays the texts out side by side in memory.
    searchText: cameras
      .map((camera) => camera.searchText)
      .join("\n")
      .split("\n"),
  };
}
