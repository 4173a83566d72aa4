// All cameras, in memory and in browsing order.
import { foldText } from "../../src/utils/text/foldText.js";
import { isAllowedHost } from "../net/addresses.js";
import { liveUntil } from "./checker/verdicts.js";
import { columnsOf } from "./columns.js";
import { mergeCameras } from "./merge.js";
import { SAMPLE_CAMERAS } from "./samples/cameras.js";
import { readCameras } from "./sourceFile.js";

function checkableHost(url, isLocalOnly) {
  const { host, hostname } = new URL(url);
  return isAllowedHost(hostname, isLocalOnly) ? host : null;
}

function toEntry(record, isLocalOnly) {
  const isSample = record.tags.includes("sample");
  return {
    record,
    id: record.id,
    isVideo: record.media === "video",
    isRoad: record.tags.includes("road"),
    isSample,
    searchText: foldText(`${record.title} ${record.place ?? ""}`),
    // The host that the checker would ask, or null if it may not.
    host: isSample ? null : checkableHost(record.url, isLocalOnly),
    check: null,
    index: 0,
  };
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const browsingOrder = (a, b) =>
  a.isRoad - b.isRoad || b.isVideo - a.isVideo || compareText(a.searchText, b.searchText) || compareText(a.id, b.id);

export const isLive = ({ isSample, check }, now) => isSample || (check !== null && liveUntil(check) > now);

/** The cameras of the given sources, or the samples while those hold none. */
export function loadCatalogue(sources, { isLocalOnly }) {
  const newestFirst = sources.toSorted((a, b) => compareText(b.addedAt, a.addedAt));
  const added = mergeCameras(newestFirst.flatMap(readCameras));
  const records = added.length > 0 ? added : SAMPLE_CAMERAS;
  const cameras = records.map((record) => toEntry(record, isLocalOnly)).sort(browsingOrder);
  cameras.forEach((camera, index) => (camera.index = index));
  const byId = new Map(cameras.map((camera) => [camera.id, camera]));
  const columns = columnsOf(cameras);

  function setCheck(id, check) {
    const camera = byId.get(id);
    if (!camera) return;
    camera.check = check;
    columns.liveUntil[camera.index] = liveUntil(check);
    columns.dueAt[camera.index] = camera.host ? check.nextAt : Infinity;
  }

  return { cameras, byId, columns, setCheck };
}
