import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { buildSettings } from "../../services/device/device";
import { openTileSession, readTileCopyright, tileTemplate } from "../../services/map/googleTiles";
import { boxOfViewpoint } from "../../utils/geo/viewport";

// Google keeps a session for two weeks.
const SESSION_MS = 24 * 60 * 60 * 1000;

/**
 * Google's tiles for `layers` ({ mapType, traffic, language }) and their `copyright` in `view` ({ viewpoint, size }).
 * `status` is "off" without a key, then "loading", "ready" or "failed".
 */
export function useGoogleTiles(layers, view, isActive) {
  const hasKey = Boolean(buildSettings().googleMapsKey);
  const session = useQuery({
    queryKey: ["tileSession", layers],
    queryFn: () => openTileSession(layers),
    enabled: hasKey && isActive,
    staleTime: SESSION_MS,
    gcTime: SESSION_MS,
    placeholderData: keepPreviousData,
  });
  const copyright = useQuery({
    queryKey: ["tileCopyright", session.data, hasKey && view],
    queryFn: () => readTileCopyright(session.data, boxOfViewpoint(view.viewpoint, view.size), view.viewpoint.zoom),
    enabled: Boolean(session.data) && isActive,
    staleTime: SESSION_MS,
    placeholderData: keepPreviousData,
  });

  if (!hasKey) return { status: "off" };
  if (!session.data) return { status: session.isError ? "failed" : "loading" };
  return { status: "ready", template: tileTemplate(session.data), copyright: copyright.data };
}
