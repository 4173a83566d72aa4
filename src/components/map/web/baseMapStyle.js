import { backendUrl } from "../../../services/backend/client";
import { byZoom, SOURCE } from "./baseMapStyleExpressions";
import { borderLayers, buildingLayers, groundLayers } from "./baseMapStyleGround";
import { labelLayers } from "./baseMapStyleLabels";
import { PALETTES } from "./baseMapStylePalette";
import { roadLayers } from "./baseMapStyleRoads";

// The picture has 10 km to a pixel, so it gives way to the drawn map before it blurs.
const EARTH_LAYER = {
  id: "earth",
  type: "raster",
  source: "earth",
  maxzoom: 6,
  paint: { "raster-opacity": byZoom({ 4: 1, 6: 0 }) },
};

// Vector tiles are fetched by a worker, which does not share the page's address.
const absolute = (url) => new URL(url, window.location.href).href;

/** The MapLibre style of the backend's own map. The "dark" theme stands in for satellite imagery. */
export function baseMapStyle({ theme, hasLabels, buildings3d, language }) {
  const colors = PALETTES[theme];
  const hasEarth = theme === "dark";
  return {
    version: 8,
    light: { anchor: "viewport", intensity: 0.25 },
    sources: {
      [SOURCE]: { type: "vector", tiles: [`${absolute(backendUrl("/v1/tiles"))}/{z}/{x}/{y}`], maxzoom: 18 },
      ...(hasEarth && { earth: { type: "raster", tiles: ["/earth/{z}/{x}/{y}.jpg"], tileSize: 256, maxzoom: 3 } }),
    },
    layers: [
      ...groundLayers(colors),
      ...(hasEarth ? [EARTH_LAYER] : []),
      ...roadLayers(colors),
      ...(hasLabels ? borderLayers(colors) : []),
      ...buildingLayers(colors, buildings3d),
      ...(hasLabels ? labelLayers(colors, language) : []),
    ],
  };
}
