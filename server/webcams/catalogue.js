// All cameras, in memory and in browsing order.
import { foldText } from "../../src/utils/text/foldText.js";
import { isAllowedHost } from "../net/addresses.js";
import { liveUntil } from "./checker/verdicts.js";
import { columnsOf } from "./columns.js";
import { mergeCameras } from "./merge.js";
import { SAMPLE_CAMERAS } from "./samples/cameras.js";
import { each, sorted } from "./slices.js";
import { readCameras } from "./sourceFile.js";

// Road cameras are hidden until someone asks for them, so routine checks pass them by for this long.
const ROAD_REST_MS = 12 * 3_600_000;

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
    lateThumbnails: 0,
    index: 0,
  };
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const browsingOrder = (a, b) =>
  a.isRoad - b.isRoad || b.isVideo - a.isVideo || compareText(a.searchText, b.searchText) || compareText(a.id, b.id);

export const isLive = ({ isSample, check }, now) => isSample || (check !== null && liveUntil(check) > now);

function* readEntries(sources, isLocalOnly, onDamaged) {
  let records = [];
  for (const source of sources.toSorted((a, b) => compareText(b.addedAt, a.addedAt))) {
    try {
      records = records.concat(yield* readCameras(source));
    } catch (error) {
      onDamaged(source, error);
    }
  }
  const entries = [];
  const added = yield* mergeCameras(records);
  yield* each(added.length > 0 ? added : SAMPLE_CAMERAS, (record) => entries.push(toEntry(record, isLocalOnly)));
  return yield* sorted(entries, browsingOrder);
}

/**
 * Work for `slices.js`, which gives the cameras of the sources, or the samples while those hold none. A source that
 * cannot be read is left out, and passed to `onDamaged(source, error)`.
 */
export function* buildCatalogue(sources, { isLocalOnly }, onDamaged) {
  const cameras = yield* readEntries(sources, isLocalOnly, onDamaged);
  const byId = new Map();
  yield* each(cameras, (camera, index) => byId.set(camera.id, Object.assign(camera, { index })));
  const columns = yield* columnsOf(cameras);

  function setCheck(id, check) {
    const camera = byId.get(id);
    if (!camera) return;
    const { index, record, host, isRoad } = camera;
    camera.check = check;
    if (record.isMediaGuessed && check.media) columns.isVideo[index] = camera.isVideo = check.media === "video";
    columns.liveUntil[index] = liveUntil(check);
    if (host)
      columns.dueAt[index] = Math.max(check.nextAt, isRoad && check.checkedAt ? check.checkedAt + ROAD_REST_MS : 0);
  }

  return { cameras, byId, columns, setCheck };
}
