import { array, boolean, nullable, nullish, number, object, optional, string } from "valibot";
import { getJson } from "./client";

const PLACES = array(
  object({
    placeId: string(),
    name: string(),
    lat: number(),
    lng: number(),
    distanceM: number(),
    rating: nullable(number()),
    kind: optional(string(), "place"),
    address: nullish(string(), null),
    population: nullish(number(), null),
    countryCode: nullish(string(), null),
  }),
);

/** `wanted` is { category } or { text }. Resolves to places, nearest first. */
export const searchNearby = (lat, lng, wanted, signal) =>
  getJson("/v1/nearby", { params: { lat, lng, ...wanted }, schema: PLACES, signal });

export async function reverseGeocode(lat, lng, signal) {
  const schema = object({ address: nullable(string()) });
  return (await getJson("/v1/address", { params: { lat, lng }, schema, signal })).address;
}

export async function hasMapData(lat, lng, signal) {
  const schema = object({ hasMapData: boolean() });
  return (await getJson("/v1/coverage", { params: { lat, lng }, schema, signal })).hasMapData;
}
