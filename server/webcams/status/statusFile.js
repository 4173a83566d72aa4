// The file behind the status store. All that it holds can be had again by checking, so a damaged one is replaced.
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

const FORGET_AFTER_MS = 30 * 24 * 3_600_000;
const BUSY_RETRIES = 3;
// A replaced row gets a new, higher revision, which is how other processes find what changed.
const SCHEMA = `
  CREATE TABLE IF NOT EXISTS checks (
    revision INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, isLive INTEGER NOT NULL, checkedAt INTEGER,
    triedAt INTEGER NOT NULL, nextAt INTEGER NOT NULL, holdUntil INTEGER NOT NULL, failures INTEGER NOT NULL,
    reason TEXT, seenAt INTEGER, changedAt INTEGER, pictures TEXT);
  CREATE TABLE IF NOT EXISTS wishes (id TEXT NOT NULL, priority INTEGER NOT NULL, PRIMARY KEY (id, priority));
  CREATE TABLE IF NOT EXISTS spending (slot INTEGER PRIMARY KEY, bytes INTEGER NOT NULL);`;
const ADDED_COLUMNS = { doubtedAt: "INTEGER", media: "TEXT", edition: "TEXT" };

export const STATUS_FILE = "webcam-status.sqlite";

export const isDamage = (error) => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);

function migrate(db) {
  db.exec(SCHEMA);
  const present = db.pragma("table_info(checks)").map((column) => column.name);
  for (const [name, type] of Object.entries(ADDED_COLUMNS))
    if (!present.includes(name)) db.exec(`ALTER TABLE checks ADD COLUMN ${name} ${type}`);
  db.prepare("DELETE FROM checks WHERE triedAt < ?").run(Date.now() - FORGET_AFTER_MS);
}

function connect(file) {
  const db = new Database(file);
  try {
    // Changing the journal mode fails at once, rather than waiting, while another process is making the file.
    db.exec("BEGIN IMMEDIATE; COMMIT");
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = NORMAL");
    const problem = db.pragma("quick_check(1)", { simple: true });
    if (problem !== "ok") throw new Database.SqliteError(problem, "SQLITE_CORRUPT");
    db.transaction(migrate).immediate(db);
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

export function openStatusFile(dataDir, retries = BUSY_RETRIES) {
  const file = path.join(dataDir, STATUS_FILE);
  fs.mkdirSync(dataDir, { recursive: true });
  try {
    return connect(file);
  } catch (error) {
    if (error.code === "SQLITE_BUSY" && retries > 0) return openStatusFile(dataDir, retries - 1);
    if (!isDamage(error)) throw error;
    for (const ending of ["", "-wal", "-shm"]) fs.rmSync(file + ending, { force: true });
    return connect(file);
  }
}
