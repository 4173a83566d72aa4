import { createHash } from "node:crypto";
import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { LRUCache } from "lru-cache";
import { createWorkQueue } from "../http/workQueue.js";
import { GAZETTEER, TOWNS, WORLD_MAP } from "../world/databases.js";

const CACHE_BYTES = 24 * 1024 * 1024;
const CACHED_TILES = 4000;
const MAX_WAITING = 500;

const { version } = createRequire(import.meta.url)("../../package.json");

// The same on every replica and after a restart, so that caches keep their tiles.
function etagOf(regions) {
  const inputs = [
    version,
    TOWNS.name,
    GAZETTEER.name,
    WORLD_MAP.name,
    ...regions.map(({ name, addedAt }) => `${name}@${addedAt}`),
  ];
  return `"${createHash("sha1").update(inputs.join()).digest("base64url")}"`;
}

/** Gzipped tiles for one set of regions. A thread draws them, so that a busy map never holds up a search. */
export function createTileSet(dataDir, regions) {
  const queue = createWorkQueue({ things: "map tiles", concurrency: 1, maxWaiting: MAX_WAITING });
  let worker;

  async function draw(tile) {
    worker ??= new Worker(new URL("tileWorker.js", import.meta.url), {
      workerData: { dataDir, files: regions.map((region) => region.file) },
      resourceLimits: { maxYoungGenerationSizeMb: 16 },
    });
    worker.postMessage(tile);
    try {
      return Buffer.from((await once(worker, "message"))[0]);
    } catch (error) {
      worker = undefined;
      throw error;
    }
  }

  const cache = new LRUCache({ max: CACHED_TILES, maxSize: CACHE_BYTES, sizeCalculation: (bytes) => bytes.length });

  return {
    etag: etagOf(regions),

    async get(tile, request) {
      const key = `${tile.z}/${tile.x}/${tile.y}`;
      if (cache.has(key)) return cache.get(key);
      return queue.run(request, async () => {
        // A new thread checks the world's databases, and makes a damaged one again.
        if (!cache.has(key)) cache.set(key, await draw(tile).catch(() => draw(tile)));
        return cache.get(key);
      });
    },

    async close() {
      await queue.onIdle();
      await worker?.terminate();
    },
  };
}
