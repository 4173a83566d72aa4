import { REQUEST_TIMEOUT_MS } from "../../../services/backend/client";

const RETRY_MS = { first: 1000, longest: 15_000 };

/**
 * Asks again for the tiles of a MapLibre map that failed, and tells `onTrouble(hasTrouble)` whether any in view are
 * failing or overdue. Returns a function that stops it.
 */
export function followTiles(map, onTrouble) {
  let failed = [];
  let retryMs = RETRY_MS.first;
  let retryTimer = null;
  let slowTimer = null;

  function retry() {
    clearTimeout(retryTimer);
    retryTimer = null;
    retryMs = Math.min(2 * retryMs, RETRY_MS.longest);
    for (const { sourceId, tile } of failed) {
      const source = map.getSource(sourceId);
      if (source) map.refreshTiles(sourceId, [tile.tileID.canonical]);
      // MapLibre takes a raster tile for an old picture that it can draw meanwhile, and throws on finding none.
      if (source?.type === "raster" && tile.state === "expired") tile.state = "loading";
    }
    failed = [];
    // The map then comes to rest again, even if the failed tiles have all left the view.
    map.triggerRepaint();
  }

  function stopWaiting() {
    clearTimeout(slowTimer);
    slowTimer = null;
  }

  function startWaiting() {
    slowTimer ??= setTimeout(() => (map.areTilesLoaded() ? stopWaiting() : onTrouble(true)), REQUEST_TIMEOUT_MS);
  }

  map.on("sourcedataloading", startWaiting);
  map.on("sourcedata", ({ tile, sourceId }) => {
    if (!tile || map.getSource(sourceId)?.type === "geojson") return;
    stopWaiting();
    if (!map.areTilesLoaded()) startWaiting();
  });
  map.on("error", ({ tile, sourceId }) => {
    if (!tile) return;
    failed.push({ sourceId, tile });
    retryTimer ??= setTimeout(retry, retryMs);
    onTrouble(true);
  });
  map.on("idle", () => {
    stopWaiting();
    if (failed.length > 0) return;
    retryMs = RETRY_MS.first;
    onTrouble(false);
  });
  window.addEventListener("online", retry);

  return () => {
    window.removeEventListener("online", retry);
    clearTimeout(retryTimer);
    stopWaiting();
  };
}
