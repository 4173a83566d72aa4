// World data is the same for every data folder, so each of its databases is built once and kept in the user's cache.
import { execFile, execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import Database from "better-sqlite3";
import envPaths from "env-paths";

function cacheFolder(dataDir) {
  const { cache } = envPaths("map-explorer", { suffix: "" });
  try {
    fs.mkdirSync(cache, { recursive: true });
    fs.accessSync(cache, fs.constants.W_OK);
    return cache;
  } catch {
    // A service's account often has no home to write to.
    fs.mkdirSync(dataDir, { recursive: true });
    return dataDir;
  }
}

export function openToRead(file) {
  const db = new Database(file, { readonly: true });
  db.pragma("cache_size = -8000");
  return db;
}

/** If the file is missing, `node SCRIPT FILE` makes it, in a process of its own so that the memory comes back. */
export function openCachedDatabase(dataDir, { name, script }) {
  const file = path.join(cacheFolder(dataDir), name);
  if (!fs.existsSync(file)) execFileSync(process.execPath, [script, file]);
  return openToRead(file);
}

/** Makes those of `databases` that are missing, side by side, so that opening them does not wait for each in turn. */
export function prepareCachedDatabases(dataDir, databases) {
  return Promise.all(
    databases.map(({ name, script }) => {
      const file = path.join(cacheFolder(dataDir), name);
      return fs.existsSync(file) || promisify(execFile)(process.execPath, [script, file]);
    }),
  );
}

/** For such a script: `fill(db)` makes the tables, and the file then appears all at once. */
export function writeCachedDatabase(fill) {
  const file = process.argv[2];
  const draft = `${file}.${process.pid}`;
  const db = new Database(":memory:");
  db.transaction(fill)(db);
  fs.writeFileSync(draft, db.serialize(), { flush: true });
  fs.renameSync(draft, file);
}
