import { addressForNextTry } from "../../../services/app/lazyCode";

// MapLibre is served as it ships: see scripts/generators/maplibre.js.
const addressOf = (name) => `${location.origin}/maplibre/${name}.mjs`;

// MapLibre never learns that its worker failed to arrive, and would wait for ever. So it gets one that is already here.
async function fetchWorker() {
  const response = await fetch(addressOf("maplibre-gl-worker"));
  const code = await response.blob();
  if (!response.ok || !code.type.includes("javascript")) throw new Error("MapLibre's worker did not arrive");
  return code;
}

async function load() {
  const [maplibre, worker] = await Promise.all([
    import(/* @metro-ignore */ addressForNextTry(addressOf("maplibre-gl"))),
    fetchWorker(),
  ]);
  maplibre.setWorkerUrl(URL.createObjectURL(worker));
  return maplibre;
}

let loading;

/** Resolves to MapLibre. After a failure, the next call tries afresh. */
export const loadMapLibre = () =>
  (loading ??= load().catch((error) => {
    loading = null;
    throw error;
  }));
