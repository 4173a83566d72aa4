// Resized thumbnails and stills, made when first asked for and kept in memory within a size cap.
import { LRUCache } from "lru-cache";
import { PRIORITY } from "../checker/priority.js";
import { loadPicture, withPicture } from "./decode.js";
import { loadVideoFrame } from "./videoFrame.js";

const MAX_CACHE_BYTES = 48e6;
const MAX_LOADING = 100;
const RETRY_MS = 30_000;
const SIZES = {
  thumbnail: { width: 480, height: 270, fit: "cover", freshMs: 5 * 60_000, priority: PRIORITY.listed },
  still: { width: 1600, height: 1200, fit: "inside", freshMs: 60_000, priority: PRIORITY.opened },
};

// Showing a dead camera in a list must not undo the checker's back-off. A frozen still has a last picture to show.
const isWorthAsking = ({ host, check }) =>
  host &&
  (!check || (check.holdUntil <= Date.now() && (!check.checkedAt || check.isLive || check.seenAt === check.triedAt)));

async function render(client, camera, { width, height, fit, priority }) {
  const { url, posterUrl } = camera.record;
  const resize = (picture) =>
    picture.rotate().resize({ width, height, fit, withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();
  const ownPicture = async () => {
    if (!camera.isVideo) return loadPicture(client, url, priority, resize);
    const frame = await loadVideoFrame(client, url, priority);
    return frame && withPicture(frame, resize);
  };
  const own = isWorthAsking(camera) ? await ownPicture().catch(() => null) : null;
  return (
    own ?? (camera.isVideo && posterUrl ? loadPicture(client, posterUrl, priority, resize).catch(() => null) : null)
  );
}

export function createPictureCache(client, maxBytes = MAX_CACHE_BYTES) {
  const cache = new LRUCache({ maxSize: maxBytes, sizeCalculation: ({ bytes }) => 200 + (bytes?.length ?? 0) });
  const loading = new Map();

  async function refresh(key, camera, size) {
    const changedAt = camera.check?.changedAt;
    const bytes = await render(client, camera, SIZES[size]);
    const earlier = cache.get(key);
    // An older thumbnail is better than none, but an older still would be shown with the wrong age.
    const fallback = size === "thumbnail" || earlier?.changedAt === changedAt ? earlier?.bytes : null;
    const freshUntil = Date.now() + (bytes ? SIZES[size].freshMs : RETRY_MS);
    cache.set(key, { bytes: bytes ?? fallback, changedAt, freshUntil });
    loading.delete(key);
    return bytes ?? fallback;
  }

  return {
    /** Resolves to a JPEG, or to nothing. `size` is "thumbnail" or "still". */
    async get(camera, size) {
      const key = `${camera.id} ${size}`;
      const entry = cache.get(key);
      if (entry?.freshUntil > Date.now() && entry.changedAt === camera.check?.changedAt) return entry.bytes;
      if (!loading.has(key) && (size === "still" || loading.size < MAX_LOADING))
        loading.set(key, refresh(key, camera, size));
      return loading.get(key) ?? entry?.bytes;
    },
    lastThumbnail: (camera) => cache.get(`${camera.id} thumbnail`)?.bytes,
  };
}
