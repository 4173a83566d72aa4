import { geoJSONToTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { latOfMercatorY } from "../../src/utils/geo/viewport.js";
import { MAX_TILE_ZOOM } from "./featureTable.js";
import { TOWN_ZOOMS } from "./osmFeatures.js";

// MapLibre's own resolution. At the last zoom, a unit is under 2 cm.
const EXTENT = 8192;
const BUFFER = 256;
const TOLERANCE = 4;
const CITY_POPULATION = 400_000;
const TOWN_POPULATION = 8000;

function boxOfTile({ z, x, y }) {
  const [from, to] = [-BUFFER / EXTENT, 1 + BUFFER / EXTENT];
  const lngAt = (offset) => ((x + offset) / 2 ** z - 0.5) * 360;
  const latAt = (offset) => latOfMercatorY((y + offset) / 2 ** z);
  return { west: lngAt(from), east: lngAt(to), north: latAt(from), south: latAt(to) };
}

// Each tile brings the sea under its land, so that a missing tile does not look like water.
function seaOver({ west, east, south, north }) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Feature", layer: "sea", properties: {}, geometry: { type: "Polygon", coordinates: [ring] } };
}

function townLabel({ name, rank, population, isCapital, lat, lng }) {
  const size = population >= CITY_POPULATION ? "city" : population >= TOWN_POPULATION ? "town" : "village";
  const properties = { name, rank, kind: isCapital ? "capital" : size };
  return { type: "Feature", layer: "towns", properties, geometry: { type: "Point", coordinates: [lng, lat] } };
}

/** A vector tile of the world's features and towns and of `regions`, each `{ featuresIn, covers }`, the first winning. */
export function renderTile(tile, { worldMap, towns, regions, landformsIn }) {
  const { z, x, y } = tile;
  const box = boxOfTile(tile);
  const minStep = z < MAX_TILE_ZOOM ? ((box.north - box.south) * TOLERANCE) / EXTENT : 0;
  const mapped = regions.toReversed().flatMap((region) => region.featuresIn(box, z, minStep));
  const features = [...worldMap(box, z, minStep), ...new Map(mapped.map((feature) => [feature.key, feature])).values()];

  const isNamedByExtract = (town) => z >= TOWN_ZOOMS.town && regions.some((region) => region.covers(town));
  for (const town of towns.labelsIn(box, z)) if (!isNamedByExtract(town)) features.push(townLabel(town));

  const layers = {};
  for (const feature of [seaOver(box), ...features, ...landformsIn(box, z)])
    (layers[feature.layer] ??= []).push(feature);
  const options = { extent: EXTENT, buffer: BUFFER, tolerance: TOLERANCE, maxZoom: MAX_TILE_ZOOM, clip: true };
  const cut = ([name, list]) => [name, geoJSONToTile({ type: "FeatureCollection", features: list }, z, x, y, options)];
  return fromGeojsonVt(Object.fromEntries(Object.entries(layers).map(cut)), { version: 2, extent: EXTENT });
}
