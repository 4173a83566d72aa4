// Helpers for the backend's tests.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { readConfig } from "../config.js";

const made = [];
process.on("exit", () => made.forEach((directory) => fs.rmSync(directory, { recursive: true, force: true })));

/** An empty folder that is removed when the process ends. */
export function scratchDir() {
  made.push(fs.mkdtempSync(path.join(os.tmpdir(), "map-explorer-")));
  return made.at(-1);
}

export const scratchEnv = (env = {}) => ({
  LOCAL_ONLY: "1",
  PORT: "0",
  RATE_LIMIT: "0",
  DATA_DIR: scratchDir(),
  ...env,
});

export const scratchConfig = (env) => readConfig(scratchEnv(env));

/** `{ file, skip }` for a path in the real public data; pass `skip` to the test, which then prints why. */
export function realData(name) {
  const root = process.env.REAL_DATA_DIR;
  return root ? { file: path.join(root, name), skip: false } : { file: null, skip: "REAL_DATA_DIR is not set" };
}
