import assert from "node:assert/strict";
import { once } from "node:events";
import path from "node:path";
import { test } from "node:test";
import { Worker } from "node:worker_threads";
import { scratchDir } from "../../testing/scratch.js";
import { openStatusStore } from "./statusStore.js";

const MAKE_SLOWLY = `
  const { parentPort, workerData } = require("node:worker_threads");
  const db = new (require("better-sqlite3"))(workerData).exec("BEGIN IMMEDIATE");
  parentPort.postMessage("locked");
  setTimeout(() => db.close(), 300);`;

test("a replica starts while another is still making the database", async () => {
  const dataDir = scratchDir();
  const other = new Worker(MAKE_SLOWLY, { eval: true, workerData: path.join(dataDir, "webcam-status.sqlite") });
  await once(other, "message");
  const store = openStatusStore(dataDir);
  store.save(new Map(), [{ id: "hut", priority: 1 }]);
  assert.deepEqual(store.takeWishes(), [{ id: "hut", priority: 1 }]);
  store.close();
});
