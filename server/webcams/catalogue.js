// All cameras, in memory and in browsing order. One pass over 50,000 takes a few milliseconds, whatever the filters.
import { crc32 } from "node:zlib";
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";
import { foldText } from "../../src/utils/text/foldText.js";
import { isAllowedHost } from "../net/addresses.js";
import { mergeCameras } from "./merge.js";
import { SAMPLE_CAMERAS } from "./samples/cameras.js";
import { readCameras } from "./sourceFile.js";
import { unitVector } from "./sphere.js";

function checkableHost(url, isLocalOnly) {
  const { host, hostname } = new URL(url);
  return isAllowedHost(hostname, isLocalOnly) ? host : null;
}

// Every entry is built by this one literal, which keeps them all one shape and the scans fast.
function toEntry(record, isLocalOnly) {
  const [x, y, z] = unitVector(record);
  const isSample = record.tags.includes("sample");
  return {
    record,
    id: record.id,
    countryCode: record.countryCode,
    categoryIndex: WEBCAM_CATEGORIES.indexOf(record.category),
    isVideo: record.media === "video",
    isRoad: record.tags.includes("road"),
    isSample,
    searchText: foldText(`${record.title} ${record.place ?? ""}`),
    lat: record.lat,
    lng: record.lng,
    x,
    y,
    z,
    // A number of its own for shuffling, which stays the same when other cameras come and go.
    lot: crc32(record.id) >> 1,
    // The host that the checker would ask, or null if it may not.
    host: isSample ? null : checkableHost(record.url, isLocalOnly),
    check: null,
    liveUntil: isSample ? Infinity : -Infinity,
  };
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const browsingOrder = (a, b) =>
  a.isRoad - b.isRoad || b.isVideo - a.isVideo || compareText(a.searchText, b.searchText) || compareText(a.id, b.id);

/** `{ cameras, byId }` for the given sources, or for the samples while those hold no camera. */
export function loadCatalogue(sources, { isLocalOnly }) {
  const newestFirst = sources.toSorted((a, b) => compareText(b.addedAt, a.addedAt));
  const records = mergeCameras(newestFirst.flatMap(readCameras));
  const cameras = (records.length > 0 ? records : SAMPLE_CAMERAS)
    .map((record) => toEntry(record, isLocalOnly))
    .sort(browsingOrder);
  return { cameras, byId: new Map(cameras.map((camera) => [camera.id, camera])) };
}
