// World data is the same for every data folder, so each of its databases is built once and kept in the user's cache.
// One that is damaged is built again, and one that no folder takes is kept in memory.
import { execFile, execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import Database from "better-sqlite3";
import envPaths from "env-paths";
import { checksumOf } from "../sources/checksums.js";

// The checksum of all that follows it stands in the header's user_version, which SQLite leaves to us.
const CHECKSUM = { at: 60, end: 64 };
const SCRIPT_OPTIONS = { encoding: "buffer", maxBuffer: Infinity };
const inMemory = new Map();

// A service's account often has no home to write to.
const filesFor = (dataDir, name) =>
  [envPaths("map-explorer", { suffix: "" }).cache, dataDir].map((folder) => path.join(folder, name));

export function openToRead(fileOrBytes) {
  const db = new Database(fileOrBytes, { readonly: true });
  db.pragma("cache_size = -8000");
  return db;
}

function isWhole(file) {
  let db;
  try {
    db = openToRead(file);
    const stated = db.pragma("user_version", { simple: true }) >>> 0;
    // An empty file opens too.
    return db.pragma("page_count", { simple: true }) > 0 && stated === checksumOf(file, CHECKSUM.end);
  } catch {
    return false;
  } finally {
    db?.close();
  }
}

const locate = (name, files) => inMemory.get(name) ?? files.find(isWhole);

function keepIfUnstored(name, output) {
  if (output.length === 0) return;
  console.error(`No folder takes ${name}, being full or read-only, so it is kept in memory.`);
  inMemory.set(name, output);
}

/** With no whole copy, `node SCRIPT FILE…` makes one, in a process of its own so that the memory comes back. */
export function openCachedDatabase(dataDir, { name, script }) {
  const files = filesFor(dataDir, name);
  if (!locate(name, files)) keepIfUnstored(name, execFileSync(process.execPath, [script, ...files], SCRIPT_OPTIONS));
  return openToRead(locate(name, files));
}

/** The functions that `queriesOn(db)` gives for a cached database, and `close`. They outlast damage to its file. */
export function openQueries(dataDir, database, queriesOn) {
  function open() {
    const db = openCachedDatabase(dataDir, database);
    return { ...queriesOn(db), close: () => db.close() };
  }
  let queries = open();

  function ask(name, ...args) {
    try {
      return queries[name](...args);
    } catch (error) {
      if (!/^SQLITE_(CORRUPT|NOTADB|IOERR)/.test(error.code)) throw error;
      // Opening checks the file, and makes it again if it was damaged under us.
      const spoilt = queries;
      queries = open();
      spoilt.close();
      return queries[name](...args);
    }
  }

  return Object.fromEntries(Object.keys(queries).map((name) => [name, (...args) => ask(name, ...args)]));
}

/** Makes those of `databases` that are missing, side by side, so that opening them does not wait for each in turn. */
export function prepareCachedDatabases(dataDir, databases) {
  return Promise.all(
    databases.map(async ({ name, script }) => {
      const files = filesFor(dataDir, name);
      if (locate(name, files)) return;
      keepIfUnstored(name, (await promisify(execFile)(process.execPath, [script, ...files], SCRIPT_OPTIONS)).stdout);
    }),
  );
}

function store(bytes, file) {
  const draft = `${file}.${process.pid}`;
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(draft, bytes, { flush: true });
    fs.renameSync(draft, file);
    return true;
  } catch {
    if (fs.existsSync(draft)) fs.rmSync(draft);
    return false;
  }
}

/** For such a script: `fill(db)` makes the tables. They go whole into the first file that takes them, or else to stdout. */
export function writeCachedDatabase(fill) {
  const db = new Database(":memory:");
  db.pragma("temp_store = MEMORY");
  db.transaction(fill)(db);
  const bytes = db.serialize();
  bytes.writeUInt32BE(crc32(bytes.subarray(CHECKSUM.end)), CHECKSUM.at);
  if (!process.argv.slice(2).some((file) => store(bytes, file))) process.stdout.write(bytes);
}
