// The catalogue together with its check results, kept in step with the status database.
import { createPoliteClient } from "../net/politeClient.js";
import { loadCatalogue } from "./catalogue.js";
import { createChecker } from "./checker/checker.js";
import { openStatusStore } from "./statusStore.js";

/** How often to call `sync` and start more checks. */
export const STEP_MS = 250;

export function openMonitor(config, { pause, timeoutMs } = {}) {
  const store = openStatusStore(config.dataDir);
  const client = createPoliteClient(config, { timeoutMs });
  const unsaved = { checks: new Map(), wishes: new Map() };
  let catalogue;

  function onResult(id, check) {
    catalogue.setCheck(id, check);
    unsaved.checks.set(id, check);
  }

  function save() {
    if (unsaved.checks.size + unsaved.wishes.size > 0) store.save(unsaved.checks, unsaved.wishes.values());
    unsaved.checks.clear();
    unsaved.wishes.clear();
  }

  const checker = createChecker({ client, pause, onResult, getCameras: () => catalogue.cameras });

  return {
    client,
    checker,
    catalogue: () => catalogue,
    takeWishes: store.takeWishes,
    load(sources) {
      save();
      catalogue = loadCatalogue(sources, config);
      store.read(catalogue.setCheck, { all: true });
    },
    /** Tells the checker, in whichever process it runs, that someone is looking at these cameras. */
    wishFor(cameras, priority) {
      for (const { id, host } of cameras) if (host) unsaved.wishes.set(`${id} ${priority}`, { id, priority });
    },
    sync() {
      save();
      store.read(catalogue.setCheck);
    },
    async close() {
      checker.stop();
      await client.close();
      save();
      store.close();
    },
  };
}
