// Writes Natural Earth's land, borders and country labels, as world-atlas ships them, to SQLite.
import { createRequire } from "node:module";
import { GeoJSONVT } from "@maplibre/geojson-vt";
import { iso1A2Code } from "@rapideditor/country-coder";
import { geoCentroid, geoEquirectangular } from "d3-geo";
import { geoProject } from "d3-geo-projection";
import { feature, mesh } from "topojson-client";
import { latOfMercatorY } from "../../src/utils/geo/viewport.js";
import { clamp, RADIANS } from "../../src/utils/math.js";
import { positionInside, signedArea } from "../regions/geometry.js";
import { writeCachedDatabase } from "../world/cachedDatabase.js";
import { createFeatureWriter } from "./featureTable.js";

// Each scale is cut into the tiles of `cutZoom`, so that drawing a street never unpacks a continent.
const SCALES = [
  { name: "50m", minZoom: 0, maxZoom: 3, cutZoom: 1 },
  { name: "10m", minZoom: 4, cutZoom: 5 },
];
// Closer in, these borders are visibly off; an extract brings the true ones.
const LAST_BORDER_ZOOM = 9;
const EXTENT = 2 ** 18;

const topologyOf = (scale) => createRequire(import.meta.url)(`world-atlas/countries-${scale}.json`);
// Positions stay degrees, but shapes are cut at the antimeridian.
const IN_DEGREES = geoEquirectangular()
  .scale(180 / Math.PI)
  .translate([0, 0])
  .reflectY(true)
  .precision(0);
const polygonsOf = ({ type, coordinates }) => (type === "Polygon" ? [coordinates] : coordinates);
const wrapsRound = ([ring]) => ring.some(([lng], index) => index > 0 && Math.abs(lng - ring[index - 1][0]) > 180);

// Only the few polygons that need it are projected, as that takes seconds for all of them at once.
const flatPolygons = (geometry) =>
  polygonsOf(geometry).flatMap((coordinates) =>
    wrapsRound(coordinates) ? polygonsOf(geoProject({ type: "Polygon", coordinates }, IN_DEGREES)) : [coordinates],
  );

/** Yields the lines or rings of each feature in each tile, in degrees. */
function* cutUp(geoJson, zoom) {
  const tiles = 2 ** zoom;
  const index = new GeoJSONVT(geoJson, { maxZoom: zoom, extent: EXTENT, buffer: EXTENT / 256, tolerance: 0 });
  for (let tile = 0; tile < tiles * tiles; tile++) {
    const [x, y] = [tile % tiles, Math.floor(tile / tiles)];
    const toDegrees = ([dx, dy]) => [
      ((x + dx / EXTENT) / tiles - 0.5) * 360,
      latOfMercatorY((y + dy / EXTENT) / tiles),
    ];
    for (const { geometry } of index.getTile(zoom, x, y)?.features ?? [])
      yield geometry.map((line) => line.map(toDegrees));
  }
}

/** In a tile, each outer ring runs clockwise and is followed by its holes. */
function asPolygons(rings) {
  const polygons = [];
  for (const ring of rings) {
    if (signedArea(ring) < 0) polygons.push([ring]);
    else polygons.at(-1)?.push(ring);
  }
  return polygons;
}

function countryLabel({ id, properties, geometry }) {
  const code = iso1A2Code(id ?? properties.name, { level: "territory" });
  const areaOf = ([ring]) => Math.abs(signedArea(ring)) / Math.cos(ring[0][1] * RADIANS) ** 0.5;
  const mainland = flatPolygons(geometry).reduce((largest, next) => (areaOf(next) > areaOf(largest) ? next : largest));
  const [, lat] = geoCentroid({ type: "Polygon", coordinates: mainland });
  const area = areaOf(mainland);
  const minZoom = clamp(Math.round(3.8 - Math.log2(area) / 2.2), 0, 6);
  return { properties: { code, rank: -Math.round(area) }, lines: [[positionInside(mainland, lat)]], minZoom };
}

writeCachedDatabase((db) => {
  const write = createFeatureWriter(db);
  for (const { name, cutZoom, minZoom, maxZoom } of SCALES) {
    const topology = topologyOf(name);
    const land = flatPolygons(feature(topology, topology.objects.land).features[0].geometry);
    for (const rings of cutUp({ type: "MultiPolygon", coordinates: land }, cutZoom)) {
      for (const lines of asPolygons(rings)) write({ layer: "land", type: "Polygon", lines, minZoom, maxZoom });
    }
    for (const lines of cutUp(
      mesh(topology, topology.objects.countries, (a, b) => a !== b),
      cutZoom,
    )) {
      const zooms = { minZoom, maxZoom: maxZoom ?? LAST_BORDER_ZOOM };
      for (const line of lines) write({ layer: "borders", type: "LineString", lines: [line], ...zooms });
    }
  }

  const topology = topologyOf("50m");
  const labels = feature(topology, topology.objects.countries).features.map(countryLabel);
  // Some small islands bear their country's code, and the label belongs on its largest part.
  const largestLast = labels.sort((a, b) => b.properties.rank - a.properties.rank);
  for (const [code, label] of new Map(largestLast.map((label) => [label.properties.code, label]))) {
    if (code) write({ layer: "countries", type: "Point", maxZoom: 7, ...label });
  }
});
