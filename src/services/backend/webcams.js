import * as v from "valibot";
import { POINT } from "../../utils/geo/point";
import { WEBCAM_CATEGORIES } from "../../utils/webcams/categories";
import { getJson } from "./client";
import { COUNT, COUNTRY_CODE } from "./fields";

const PAGE_SIZE = 48;
const IDS_PER_REQUEST = 200;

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
  media: v.picklist(["video", "still", "page"]),
  checkedAt: Time,
  changedAt: Time,
  tags: v.array(v.string()),
  credit: v.nullable(v.string()),
  pageUrl: v.nullish(Address),
  place: v.nullable(v.string()),
  timeZone: v.string(),
  distanceM: v.optional(v.number()),
});

const Country = v.object({
  countryCode: COUNTRY_CODE,
  total: COUNT,
  live: COUNT,
  stills: v.optional(COUNT, 0),
  samples: v.optional(COUNT, 0),
  thumbnailUrl: v.nullish(Address),
  ...POINT,
});

const Place = v.object({
  kind: v.string(),
  name: v.string(),
  state: v.optional(v.string()),
  countryCode: v.nullable(COUNTRY_CODE),
  ...POINT,
  radiusM: v.optional(v.pipe(v.number(), v.minValue(0))),
});

// Tens of thousands of numbers: one plain loop costs a fraction of a schema run for each.
const column = (low, high) =>
  v.custom((values) => Array.isArray(values) && values.every((n) => Number.isInteger(n) && n >= low && n <= high));
const Markers = v.pipe(
  v.object({ lat: column(-90e4, 90e4), lng: column(-180e4, 180e4), flags: column(0, 255) }),
  v.check(({ lat, lng, flags }) => lat.length === lng.length && lat.length === flags.length),
);

const getWebcams = (params, signal) => getJson("/v1/webcams", { params, schema: v.array(Webcam), signal });

// All at once, since a filter may leave nothing of the first page.
async function getByIds(ids, params, signal) {
  const requests = [];
  for (let from = 0; from < ids.length; from += IDS_PER_REQUEST) {
    const wanted = ids.slice(from, from + IDS_PER_REQUEST).join();
    requests.push(getWebcams({ ...params, ids: wanted, limit: IDS_PER_REQUEST }, signal));
  }
  const found = new Map((await Promise.all(requests)).flat().map((camera) => [camera.id, camera]));
  return ids.flatMap((id) => found.get(id) ?? []);
}

/** Resolves to `{ cameras, next }`, where `next` is the query for the page after, or null. `ids` keep their order. */
export async function listWebcams(query, signal) {
  const { ids, offset = 0, limit = PAGE_SIZE, ...params } = query;
  if (ids) return { cameras: await getByIds(ids, params, signal), next: null };
  const cameras = await getWebcams({ ...params, offset, limit }, signal);
  return { cameras, next: cameras.length === limit ? { ...query, offset: offset + limit } : null };
}

/** Asking for one camera also makes the backend check it first. With `params` of `{ retry: 1 }`, it answers after that. */
export const getWebcam = (id, signal, params) =>
  getJson(`/v1/webcams/${encodeURIComponent(id)}`, { params, schema: Webcam, signal });

export const listWebcamCountries = (params, signal) =>
  getJson("/v1/webcams/countries", { params, schema: v.array(Country), signal });

export const getWebcamMarkers = (params, signal) => getJson("/v1/webcams/globe", { params, schema: Markers, signal });

/** Resolves to the place that the search text in `params` names, or null. */
export const findWebcamPlace = async (params, signal) =>
  (await getJson("/v1/webcams/place", { params, schema: v.object({ place: v.nullable(Place) }), signal })).place;
