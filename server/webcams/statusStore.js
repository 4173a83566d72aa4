// Check results, and which cameras people are looking at, shared by every process that uses one DATA_DIR.
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { NEVER_CHECKED } from "./checker/verdicts.js";

const FORGET_AFTER_MS = 30 * 24 * 3_600_000;
const BUSY_RETRIES = 3;
const COLUMNS = ["id", ...Object.keys(NEVER_CHECKED)];
// A replaced row gets a new, higher revision, which is how other processes find what changed.
const SCHEMA = `
  CREATE TABLE IF NOT EXISTS checks (
    revision INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, isLive INTEGER NOT NULL, checkedAt INTEGER,
    triedAt INTEGER NOT NULL, nextAt INTEGER NOT NULL, holdUntil INTEGER NOT NULL, failures INTEGER NOT NULL,
    reason TEXT, seenAt INTEGER, changedAt INTEGER, pictures TEXT);
  CREATE TABLE IF NOT EXISTS wishes (id TEXT NOT NULL, priority INTEGER NOT NULL, PRIMARY KEY (id, priority));`;

function connect(file) {
  const db = new Database(file);
  try {
    // Changing the journal mode fails at once, rather than waiting, while another process is making the file.
    db.exec("BEGIN IMMEDIATE; COMMIT");
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = NORMAL");
    db.exec(SCHEMA);
    db.prepare("DELETE FROM checks WHERE triedAt < ?").run(Date.now() - FORGET_AFTER_MS);
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

// Every result can be had again by checking, so a damaged file is replaced rather than keeping the backend down.
function openDatabase(dataDir, retries = BUSY_RETRIES) {
  const file = path.join(dataDir, "webcam-status.sqlite");
  fs.mkdirSync(dataDir, { recursive: true });
  try {
    return connect(file);
  } catch (error) {
    if (error.code === "SQLITE_BUSY" && retries > 0) return openDatabase(dataDir, retries - 1);
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(error.code)) throw error;
    for (const ending of ["", "-wal", "-shm"]) fs.rmSync(file + ending, { force: true });
    return connect(file);
  }
}

export function openStatusStore(dataDir) {
  const db = openDatabase(dataDir);
  const putCheck = db.prepare(`REPLACE INTO checks (${COLUMNS}) VALUES (${COLUMNS.map((name) => `@${name}`)})`);
  const putWish = db.prepare("INSERT OR IGNORE INTO wishes VALUES (@id, @priority)");
  const checksAfter = db.prepare("SELECT * FROM checks WHERE revision > ? ORDER BY revision");
  const anyWish = db.prepare("SELECT 1 FROM wishes LIMIT 1");
  const takeWishes = db.prepare("DELETE FROM wishes RETURNING id, priority");
  let lastRevision = 0;

  return {
    /** `checks` maps ids to results; `wishes` are `{ id, priority }`. */
    save: db.transaction((checks, wishes) => {
      for (const [id, check] of checks) putCheck.run({ ...check, id, isLive: Number(check.isLive) });
      for (const wish of wishes) putWish.run(wish);
    }),
    /** Calls `onCheck(id, check)` for each result saved, by any process, since the last call, or for all of them. */
    read(onCheck, { all = false } = {}) {
      for (const { revision, id, ...check } of checksAfter.iterate(all ? 0 : lastRevision)) {
        onCheck(id, { ...check, isLive: check.isLive === 1 });
        lastRevision = revision;
      }
    },
    takeWishes: () => (anyWish.get() ? takeWishes.all() : []),
    close: () => db.close(),
  };
}
