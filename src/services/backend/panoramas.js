import { array, boolean, nullable, number, object, optional, string } from "valibot";
import { backendUrl, getJson } from "./client";

const PANORAMA = object({
  id: string(),
  lat: number(),
  lng: number(),
  heading: nullable(number()),
  pitch: number(),
  roll: number(),
  credit: nullable(string()),
  isSample: boolean(),
  preview: string(),
  columns: number(),
  rows: number(),
  tiles: array(string()),
  neighbours: array(object({ panoId: string(), bearing: number(), distanceM: number() })),
});

const LANDMARK = object({
  id: string(),
  name: string(),
  countryCode: string(),
  lat: number(),
  lng: number(),
  panoId: nullable(string()),
  isSample: optional(boolean(), false),
});

export async function getPano(lat, lng, signal) {
  const schema = object({ panoId: nullable(string()) });
  return (await getJson("/v1/pano", { params: { lat, lng }, schema, signal })).panoId;
}

export async function getPanoTiles(panoId, signal) {
  const panorama = await getJson(`/v1/panos/${encodeURIComponent(panoId)}`, { schema: PANORAMA, signal });
  return { ...panorama, preview: backendUrl(panorama.preview), tiles: panorama.tiles.map((path) => backendUrl(path)) };
}

export const listLandmarks = (signal) => getJson("/v1/landmarks", { schema: array(LANDMARK), signal });
