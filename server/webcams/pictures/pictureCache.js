// Resized thumbnails and stills, made when first asked for and kept in memory within a size cap.
import { LRUCache } from "lru-cache";
import { PRIORITY } from "../../net/priority.js";
import { renderPicture } from "./render.js";

const MAX_CACHE_BYTES = 48e6;
const MAX_LOADING = 100;
const RETRY_MS = 30_000;
const SIZES = {
  thumbnail: { width: 480, height: 270, fit: "cover", freshMs: 10 * 60_000, priority: PRIORITY.listed },
  // Wide enough for a panorama to be looked around in, and no wider than a phone's largest texture.
  still: { width: 4096, height: 1080, fit: "inside", freshMs: 60_000, priority: PRIORITY.opened },
};

function isFresh({ bytes, freshUntil, changedAt, seenAt }, { check }, size) {
  if (freshUntil <= performance.now()) return false;
  // A failure stands only until the checker gets a picture.
  if (!bytes) return seenAt === check?.seenAt;
  return size === "thumbnail" || changedAt === check?.changedAt;
}

export function createPictureCache(client, maxBytes = MAX_CACHE_BYTES) {
  const cache = new LRUCache({ maxSize: maxBytes, sizeCalculation: ({ bytes }) => 200 + (bytes?.length ?? 0) });
  const loading = new Map();

  async function refresh(key, camera, size) {
    const { changedAt, seenAt } = camera.check ?? {};
    const bytes = await renderPicture(client, camera, SIZES[size]);
    const earlier = cache.get(key);
    // An older thumbnail is better than none, but an older still would be shown with the wrong age.
    const fallback = size === "thumbnail" || earlier?.changedAt === changedAt ? earlier?.bytes : null;
    const freshUntil = performance.now() + (bytes ? SIZES[size].freshMs : RETRY_MS);
    cache.set(key, { bytes: bytes ?? fallback, changedAt, seenAt, freshUntil });
    loading.delete(key);
    return bytes ?? fallback;
  }

  return {
    /** Resolves to a picture, or to nothing. `size` is "thumbnail" or "still". */
    async get(camera, size) {
      const key = `${camera.id} ${size}`;
      const entry = cache.get(key);
      if (entry && isFresh(entry, camera, size)) return entry.bytes;
      if (!loading.has(key) && (size === "still" || loading.size < MAX_LOADING))
        loading.set(key, refresh(key, camera, size));
      return loading.get(key) ?? entry?.bytes;
    },
    lastThumbnail: (camera) => cache.peek(`${camera.id} thumbnail`)?.bytes,
  };
}
