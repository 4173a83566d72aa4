import { useEffect, useMemo } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useGoogleTiles } from "../../../state/map/useGoogleTiles";
import { useCoverage } from "../../../state/places/useCoverage";
import { COLORS } from "../../../theme/tokens";
import { MAX_ZOOM, wrapLng } from "../../../utils/geo/viewport";
import { googleCredit, noteGoogleCredit, OPEN_MAP_CREDIT } from "../mapCredit";
import { baseMapStyle } from "./baseMapStyle";

const STREETS_FROM_ZOOM = 10;

// One answer serves about a kilometer, so that a pan does not ask again.
const nearby = (degrees) => Number(degrees.toFixed(2));

function googleStyle(template, isDark) {
  const blank = { id: "blank", type: "background", paint: { "background-color": isDark ? COLORS.ink : COLORS.page } };
  if (!template) return { version: 8, sources: {}, layers: [blank] };
  return {
    version: 8,
    sources: { google: { type: "raster", tiles: [template], tileSize: 256, maxzoom: MAX_ZOOM } },
    layers: [blank, { id: "google", type: "raster", source: "google" }],
  };
}

/** The web map's `style` with its `credit` and `note`: Google's where a key works, and otherwise the backend's. */
export function useGround({ mapType, traffic, isTilted, view, isActive }) {
  const { t, language } = useTranslation();
  const { status, template, copyright } = useGoogleTiles({ mapType, traffic, language }, view, isActive);
  const isGoogle = status === "loading" || status === "ready";
  const isDark = mapType !== "standard";

  const style = useMemo(() => {
    if (isGoogle) return googleStyle(template, isDark);
    const theme = isDark ? "dark" : "light";
    return baseMapStyle({ theme, hasLabels: mapType !== "satellite", buildings3d: isTilted, language });
  }, [isGoogle, template, isDark, mapType, isTilted, language]);

  const credit = isGoogle ? googleCredit(copyright) : OPEN_MAP_CREDIT;
  useEffect(() => {
    if (isActive) noteGoogleCredit(isGoogle ? credit : null);
  }, [isActive, isGoogle, credit]);

  const { lat, lng, zoom } = view.viewpoint;
  const needsStreets = isActive && status === "off" && !isDark && zoom >= STREETS_FROM_ZOOM;
  const isEmpty = useCoverage(needsStreets ? { lat: nearby(lat), lng: nearby(wrapLng(lng)) } : null).data === false;
  const lack = isDark ? "map.satelliteNeedsKey" : isEmpty && "map.uncovered";
  const noteKey = status === "failed" ? "map.googleFailed" : status === "off" && lack;
  return { style, credit, note: noteKey && t(noteKey), isDark };
}
