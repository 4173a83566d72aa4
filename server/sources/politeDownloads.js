import { setTimeout as sleep } from "node:timers/promises";
import { UserError } from "../UserError.js";
import { download } from "./download.js";

const PAUSE_MS = 1000;
const DEFAULT_WAIT_MS = 10_000;
const MAX_WAIT_MS = 120_000;
const TRIES = 3;

const asksToWait = ({ statusCode, retryAt } = {}) => statusCode === 429 || (statusCode === 503 && retryAt);

/** Gives `save(url, file, progress)`, for many files in turn. It pauses between them, and leaves a host that says stop. */
export function createPoliteDownloads(config, { pauseMs = PAUSE_MS } = {}) {
  const freeAt = new Map();
  return async function save(url, file, progress) {
    const { host } = new URL(url);
    for (let tries = 1; ; tries++) {
      const waitMs = (freeAt.get(host) ?? 0) - performance.now();
      if (waitMs > MAX_WAIT_MS) throw new UserError(`${host} asks us to come back later.`);
      if (waitMs > 0) await sleep(waitMs);
      try {
        await download(config, url, file, progress);
        return void freeAt.set(host, performance.now() + pauseMs);
      } catch (error) {
        if (error.cause?.kind === "status") freeAt.set(host, performance.now() + pauseMs);
        if (!asksToWait(error.cause)) throw error;
        const wishedMs = error.cause.retryAt ? error.cause.retryAt - Date.now() : DEFAULT_WAIT_MS * tries;
        freeAt.set(host, tries < TRIES ? performance.now() + wishedMs : Infinity);
      }
    }
  };
}
