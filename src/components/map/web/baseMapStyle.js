import { backendUrl } from "../../../services/backend/client";
import { byZoom, SOURCE } from "./baseMapStyleExpressions";
import { borderLayers, buildingLayers, groundLayers } from "./baseMapStyleGround";
import { labelLayers } from "./baseMapStyleLabels";
import { PALETTES } from "./baseMapStylePalette";
import { roadLayers } from "./baseMapStyleRoads";

// The Earth pictures have 10 km to a pixel, so they give way to the drawn map before they blur.
const EARTH = {
  light: { folder: "wash", tileSize: 512, opacity: byZoom({ 3: 0.85, 6: 0 }) },
  dark: { folder: "photo", tileSize: 256, opacity: byZoom({ 4: 1, 6: 0 }) },
};

// Vector tiles are fetched by a worker, which does not share the page's address.
const absolute = (url) => new URL(url, window.location.href).href;

/** The MapLibre style of the backend's own map. The "dark" theme stands in for satellite imagery. */
export function baseMapStyle({ theme, hasLabels, buildings3d, language }) {
  const colors = PALETTES[theme];
  const { folder, tileSize, opacity } = EARTH[theme];
  return {
    version: 8,
    light: { anchor: "viewport", intensity: 0.3 },
    sources: {
      [SOURCE]: { type: "vector", tiles: [`${absolute(backendUrl("/v1/tiles"))}/{z}/{x}/{y}`], maxzoom: 18 },
      earth: { type: "raster", tiles: [`/earth/${folder}/{z}/{x}/{y}.webp`], tileSize, maxzoom: 3 },
    },
    layers: [
      ...groundLayers(colors),
      { id: "earth", type: "raster", source: "earth", maxzoom: 6, paint: { "raster-opacity": opacity } },
      ...roadLayers(colors),
      ...(hasLabels ? borderLayers(colors) : []),
      ...buildingLayers(colors, buildings3d),
      ...(hasLabels ? labelLayers(colors, language) : []),
    ],
  };
}
