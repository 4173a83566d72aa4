import { array, boolean, check, nullable, object, optional, pipe, startsWith, string } from "valibot";
import { POINT } from "../../utils/geo/point";
import { backendUrl, getJson } from "./client";
import { between, COUNTRY_CODE, DISTANCE_M, wholeBetween } from "./fields";

const ANGLE = between(-360, 360);
const PATH = pipe(string(), startsWith("/"));

const PANORAMA = pipe(
  object({
    id: string(),
    ...POINT,
    heading: nullable(ANGLE),
    pitch: ANGLE,
    roll: ANGLE,
    credit: nullable(string()),
    isSample: boolean(),
    preview: PATH,
    columns: wholeBetween(1, 64),
    rows: wholeBetween(1, 32),
    tiles: array(PATH),
    neighbours: array(object({ panoId: string(), bearing: ANGLE, distanceM: DISTANCE_M })),
  }),
  check(({ tiles, columns, rows }) => tiles.length <= columns * rows),
);

const LANDMARK = object({
  id: string(),
  name: string(),
  countryCode: COUNTRY_CODE,
  ...POINT,
  panoId: string(),
  picture: PATH,
  credit: nullable(string()),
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

export async function listLandmarks(signal) {
  const landmarks = await getJson("/v1/landmarks", { schema: array(LANDMARK), signal });
  return landmarks.map((landmark) => ({ ...landmark, picture: backendUrl(landmark.picture) }));
}
