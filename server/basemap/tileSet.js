import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";
import { httpError } from "../http/parameters.js";

const CACHE_BYTES = 24 * 1024 * 1024;
const CACHED_TILES = 4000;
const MAX_WAITING = 500;

/** Gzipped tiles for one set of regions. A thread draws them, so that a busy map never holds up a search. */
export function createTileSet(dataDir, regions) {
  const queue = new PQueue({ concurrency: 1 });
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
    regions,
    etag: `"${randomUUID()}"`,

    /** A map that is flown over drops most of its requests, and `isWanted()` spares drawing those. */
    async get(tile, isWanted) {
      const key = `${tile.z}/${tile.x}/${tile.y}`;
      if (cache.has(key)) return cache.get(key);
      if (queue.size >= MAX_WAITING) throw httpError(429, "Too many map tiles are waiting");
      return queue.add(async () => {
        if (!cache.has(key) && isWanted()) cache.set(key, await draw(tile));
        return cache.get(key);
      });
    },

    async close() {
      await queue.onIdle();
      await worker?.terminate();
    },
  };
}
