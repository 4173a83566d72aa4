import * as v from "valibot";
import { POINT } from "../../utils/geo/point";
import { WEBCAM_CATEGORIES } from "../../utils/webcams/categories";
import { getJson } from "./client";
import { COUNT, COUNTRY_CODE } from "./fields";

const PAGE_SIZE = 48;

const Address = v.pipe(v.string(), v.regex(/^https?:\/\//i));
const Time = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

const Webcam = v.object({
  id: v.string(),
  title: v.string(),
  countryCode: COUNTRY_CODE,
  category: v.picklist(WEBCAM_CATEGORIES),
  ...POINT,
  streamUrl: Address,
  thumbnailUrl: Address,
  status: v.picklist(["live", "offline"]),
  media: v.picklist(["video", "still"]),
  checkedAt: Time,
  changedAt: Time,
  tags: v.array(v.string()),
  credit: v.nullable(v.string()),
  place: v.nullable(v.string()),
  timeZone: v.string(),
});

const Country = v.object({
  countryCode: COUNTRY_CODE,
  total: COUNT,
  live: COUNT,
  ...POINT,
});

// Tens of thousands of numbers: one plain loop costs a fraction of a schema run for each.
const column = (low, high) =>
  v.custom((values) => Array.isArray(values) && values.every((n) => Number.isInteger(n) && n >= low && n <= high));
const Markers = v.pipe(
  v.object({ lat: column(-90e4, 90e4), lng: column(-180e4, 180e4), flags: column(0, 255) }),
  v.check(({ lat, lng, flags }) => lat.length === lng.length && lat.length === flags.length),
);

const getWebcams = (params, signal) => getJson("/v1/webcams", { params, schema: v.array(Webcam), signal });

/** Resolves to `{ cameras, next }`, where `next` is the query for the page after, or null. `ids` keep their order. */
export async function listWebcams(query, signal) {
  const { ids, offset = 0, ...params } = query;
  const next = { ...query, offset: offset + PAGE_SIZE };
  if (!ids) {
    const cameras = await getWebcams({ ...params, offset, limit: PAGE_SIZE }, signal);
    return { cameras, next: cameras.length === PAGE_SIZE ? next : null };
  }
  const wanted = ids.slice(offset, next.offset);
  const cameras =
    wanted.length > 0 ? await getWebcams({ ...params, ids: wanted.join(), limit: PAGE_SIZE }, signal) : [];
  cameras.sort((a, b) => wanted.indexOf(a.id) - wanted.indexOf(b.id));
  return { cameras, next: next.offset < ids.length ? next : null };
}

/** Asking for one camera also makes the backend check it first. */
export const getWebcam = (id, signal) => getJson(`/v1/webcams/${encodeURIComponent(id)}`, { schema: Webcam, signal });

export const listWebcamCountries = (params, signal) =>
  getJson("/v1/webcams/countries", { params, schema: v.array(Country), signal });

export const getWebcamMarkers = (params, signal) => getJson("/v1/webcams/globe", { params, schema: Markers, signal });
