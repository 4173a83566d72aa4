import fs from "node:fs";

/**
 * Gives the Fastify instance `setAside(source, error)`, for a source that cannot be served, whole or in part. It is
 * logged once, and `setAsideSources()` lists it for as long as it is stored.
 */
export function keepSetAside(app) {
  const faults = new Map();
  app.decorate("setAside", ({ name, directory }, error) => {
    if (faults.has(directory) || !fs.existsSync(directory)) return;
    faults.set(directory, { name, cause: error.message });
    app.log.warn(`${name} is set aside: ${error.message}. Add it again, or remove it.`);
  });
  app.decorate("setAsideSources", () =>
    [...faults].filter(([directory]) => fs.existsSync(directory)).map(([, fault]) => fault),
  );
}
