import { listSources } from "./store.js";

const POLL_MS = 1000;

/**
 * Calls `onChange(sources)` with the sources of one kind: now, and whenever another process adds or removes one.
 * It stops when the Fastify instance `app` closes.
 */
export function watchSources(app, kind, onChange) {
  let seen;
  function look() {
    const sources = listSources(app.config.dataDir).filter((source) => source.kind === kind);
    const signature = sources.map((source) => source.directory).join("\n");
    if (signature === seen) return;
    onChange(sources);
    seen = signature;
  }

  look();
  const timer = setInterval(() => {
    try {
      look();
    } catch (error) {
      app.log.warn(`Could not load ${kind} data, and will try again: ${error.message}`);
    }
  }, POLL_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
