import { wholeSources } from "./store.js";

const POLL_MS = 1000;

/**
 * Calls `onChange(sources)` with the whole sources of one kind: now, and whenever one is added, removed or damaged.
 * It stops when the Fastify instance `app` closes.
 */
export function watchSources(app, kind, onChange) {
  let seen;
  function look() {
    const sources = wholeSources(app.config.dataDir, kind, app.setAside);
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

/** Like `watchSources`, with what `open(source)` gives for each. One that goes is closed, and one that throws set aside. */
export function keepSourcesOpen(app, kind, open, onChange) {
  const opened = new Map();
  function load(sources) {
    for (const [directory, source] of opened) {
      if (sources.some((other) => other.directory === directory)) continue;
      source.close();
      opened.delete(directory);
    }
    for (const source of sources.filter(({ directory }) => !opened.has(directory))) {
      try {
        opened.set(source.directory, open(source));
      } catch (error) {
        app.setAside(source, error);
      }
    }
    onChange([...opened.values()]);
  }
  watchSources(app, kind, load);
  app.addHook("onClose", async () => opened.forEach((source) => source.close()));
}
