// Google's Map Tiles API, which the web map draws when the build has a key. Phones use Google's own map view.
import { object, parse, string } from "valibot";
import { MAX_MAP_LAT, wrapLng } from "../../utils/geo/viewport";
import { REQUEST_TIMEOUT_MS } from "../backend/client";
import { buildSettings, deviceRegion } from "../device/device";

const DEFAULT_HOST = "https://tile.googleapis.com";

function addressOf(path, params) {
  const { googleTilesUrl, googleMapsKey } = buildSettings();
  return `${googleTilesUrl || DEFAULT_HOST}${path}?${new URLSearchParams({ ...params, key: googleMapsKey })}`;
}

async function ask(address, field, options) {
  const response = await fetch(address, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Google's Map Tiles API answered ${response.status}`);
  return parse(object({ [field]: string() }), await response.json())[field];
}

/** Resolves to a session token, which fixes what the tiles show. */
export function openTileSession({ mapType, traffic, language }) {
  const body = {
    mapType: mapType === "standard" ? "roadmap" : "satellite",
    layerTypes: [mapType === "hybrid" && "layerRoadmap", traffic && "layerTraffic"].filter(Boolean),
    language,
    region: deviceRegion() ?? "US",
    ...(devicePixelRatio > 1 && { scale: "scaleFactor2x", highDpi: true }),
  };
  const headers = { "content-type": "application/json" };
  return ask(addressOf("/v1/createSession"), "session", { method: "POST", headers, body: JSON.stringify(body) });
}

export const tileTemplate = (session) => addressOf("/v1/2dtiles/{z}/{x}/{y}", { session });

/** Resolves to the credit that Google requires for the tiles in a box of degrees. */
export function readTileCopyright(session, { south, north, west, east }, zoom) {
  const isWholeTurn = east - west >= 360;
  const view = {
    south: Math.max(south, -MAX_MAP_LAT),
    north: Math.min(north, MAX_MAP_LAT),
    west: isWholeTurn ? -179.99 : wrapLng(west),
    east: isWholeTurn ? 179.99 : wrapLng(east),
  };
  return ask(addressOf("/tile/v1/viewport", { session, zoom: Math.round(zoom), ...view }), "copyright");
}
