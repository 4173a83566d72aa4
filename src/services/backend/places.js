import { array, boolean, nullable, nullish, object, optional, string } from "valibot";
import { POINT } from "../../utils/geo/point";
import { getJson } from "./client";
import { between, DISTANCE_M } from "./fields";

const PLACES = array(
  object({
    placeId: string(),
    name: string(),
    ...POINT,
    distanceM: DISTANCE_M,
    rating: nullable(between(0, 5)),
    kind: optional(string(), "place"),
    address: nullish(string(), null),
    countryCode: nullish(string(), null),
    isBest: optional(boolean(), false),
  }),
);

/** `wanted` is { category } or { text }. Resolves to places, nearest first. */
export const searchNearby = (lat, lng, wanted, { lang, signal }) =>
  getJson("/v1/nearby", { params: { lat, lng, ...wanted, lang }, schema: PLACES, signal });

export async function reverseGeocode(lat, lng, { lang, signal }) {
  const schema = object({ address: nullable(string()) });
  return (await getJson("/v1/address", { params: { lat, lng, lang }, schema, signal })).address;
}

export async function hasMapData(lat, lng, signal) {
  const schema = object({ hasMapData: boolean() });
  return (await getJson("/v1/coverage", { params: { lat, lng }, schema, signal })).hasMapData;
}
