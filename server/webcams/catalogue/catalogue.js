// All cameras, in memory and in browsing order.
import { foldText } from "../../../src/utils/text/foldText.js";
import { isAllowedHost } from "../../net/addresses.js";
import { liveUntil } from "../checker/verdicts.js";
import { columnsOf } from "./columns.js";
import { isLinkOnly } from "./linkOnly.js";
import { mergeCameras } from "./merge.js";
import { SAMPLE_CAMERAS } from "../samples/cameras.js";
import { each, sorted } from "./slices.js";
import { readCameras } from "./sourceFile.js";

// Road cameras are hidden until someone asks for them, so routine checks pass them by for this long.
const ROAD_REST_MS = 12 * 3_600_000;
// Pages seldom go, and seldom come back.
const PAGE_REST_MS = { there: 7 * 24 * 3_600_000, gone: 24 * 3_600_000 };
// A record's `detail` is at least this if its list gave it a name.
const NAMED_DETAIL = 4;

function toEntry(record, config) {
  const isSample = record.tags.includes("sample");
  const url = isSample ? null : new URL(record.url);
  const isReserved = !isSample && isLinkOnly(url.hostname, config);
  return {
    record,
    id: record.id,
    isVideo: record.media === "video" && !isReserved,
    isPage: record.media === "page" || isReserved,
    isRoad: record.tags.includes("road"),
    isSample,
    searchText: foldText(`${record.title} ${record.place ?? ""}`),
    // The host that the checker would ask, or null if it may not.
    host: url && !isReserved && isAllowedHost(url.hostname, config.isLocalOnly) ? url.host : null,
    check: null,
    lateThumbnails: 0,
    index: 0,
  };
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const browsingOrder = (a, b) =>
  a.isPage - b.isPage ||
  a.isRoad - b.isRoad ||
  b.isVideo - a.isVideo ||
  compareText(a.searchText, b.searchText) ||
  compareText(a.id, b.id);

export const isLive = ({ isSample, isPage, check }, now) =>
  isSample || (!isPage && check !== null && liveUntil(check) > now);

function restMs({ isPage, isRoad }, check) {
  if (isPage) return PAGE_REST_MS[check.failures > 0 ? "gone" : "there"];
  return isRoad ? ROAD_REST_MS : 0;
}

/** Cameras that are named after one spot become "Zermatt (1)" and "Zermatt (2)". */
function* numberNamesakes(entries) {
  const byTitle = new Map();
  yield* each(entries, ({ record }) => {
    const key = `${record.title} ${record.countryCode}`;
    if (record.detail < NAMED_DETAIL) byTitle.get(key)?.push(record) ?? byTitle.set(key, [record]);
  });
  yield* each(byTitle.values(), (records) => {
    if (records.length > 1) records.forEach((record, index) => (record.title += ` (${index + 1})`));
  });
}

function* readEntries(sources, config, onDamaged) {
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
  const all = added.some(({ media }) => media !== "page") ? added : [...SAMPLE_CAMERAS, ...added];
  yield* each(all, (record) => entries.push(toEntry(record, config)));
  const ordered = yield* sorted(entries, browsingOrder);
  yield* numberNamesakes(ordered);
  return ordered;
}

/**
 * Work for `slices.js`, which gives the cameras of the sources, and the samples while none of those plays. A source that
 * cannot be read is left out, and passed to `onDamaged(source, error)`.
 */
export function* buildCatalogue(sources, config, onDamaged) {
  const cameras = yield* readEntries(sources, config, onDamaged);
  const byId = new Map();
  yield* each(cameras, (camera, index) => byId.set(camera.id, Object.assign(camera, { index })));
  const columns = yield* columnsOf(cameras);

  function setCheck(id, check) {
    const camera = byId.get(id);
    if (!camera) return;
    const { index, record, host, isPage } = camera;
    camera.check = check;
    if (host)
      columns.dueAt[index] = Math.max(check.nextAt, check.checkedAt ? check.checkedAt + restMs(camera, check) : 0);
    if (isPage) {
      columns.isGone[index] = record.media === "page" && check.failures > 0;
      return;
    }
    if (record.isMediaGuessed && check.media) columns.isVideo[index] = camera.isVideo = check.media === "video";
    columns.liveUntil[index] = liveUntil(check);
  }

  return { cameras, byId, columns, setCheck };
}
