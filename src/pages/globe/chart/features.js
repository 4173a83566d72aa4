import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { vectorOf } from "../../../utils/geo/sphere.js";
import { latOfMercatorY } from "../../../utils/geo/viewport.js";

const TIMEOUT_MS = 10_000;

async function fetchTile(tilesUrl, { z, x, y }) {
  const response = await fetch(`${tilesUrl}/${z}/${x}/${y}`, { signal: AbortSignal.timeout?.(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`A tile answered ${response.status}`);
  return { z, x, y, layers: new VectorTile(new PbfReader(await response.arrayBuffer())).layers };
}

function* readLayer({ z, x, y, layers }, name, kinds) {
  const layer = layers[name];
  const vectorAt = (spot) =>
    vectorOf({
      lat: latOfMercatorY((y + spot.y / layer.extent) / 2 ** z),
      lng: ((x + spot.x / layer.extent) / 2 ** z - 0.5) * 360,
    });
  for (let index = 0; index < (layer?.length ?? 0); index++) {
    const feature = layer.feature(index);
    if (kinds && !kinds.includes(feature.properties.kind)) continue;
    yield { ...feature.properties, lines: feature.loadGeometry().map((line) => line.map(vectorAt)) };
  }
}

/** Resolves to `featuresOf(layer, kinds?)`, which gives the properties and `lines` of vectors of each in `tiles`. */
export async function loadFeatures(tilesUrl, tiles) {
  const loaded = await Promise.all(tiles.map((tile) => fetchTile(tilesUrl, tile)));
  return (name, kinds) => loaded.flatMap((tile) => [...readLayer(tile, name, kinds)]);
}
