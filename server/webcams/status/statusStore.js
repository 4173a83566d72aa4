// Check results, what people are looking at and the day's spending, shared by every process that uses one DATA_DIR.
import { currentSlot, oldestSlot } from "../../net/budget.js";
import { NEVER_CHECKED } from "../checker/verdicts.js";
import { openStatusFile } from "./statusFile.js";

const COLUMNS = ["id", ...Object.keys(NEVER_CHECKED)];

export function openStatusStore(dataDir) {
  const db = openStatusFile(dataDir);
  const putCheck = db.prepare(`REPLACE INTO checks (${COLUMNS}) VALUES (${COLUMNS.map((name) => `@${name}`)})`);
  const putWish = db.prepare("REPLACE INTO wishes VALUES (@id, @priority)");
  const checksAfter = db.prepare("SELECT * FROM checks WHERE revision > ? ORDER BY revision");
  const anyWish = db.prepare("SELECT 1 FROM wishes LIMIT 1");
  const takeWishes = db.prepare("DELETE FROM wishes RETURNING rowid, id, priority");
  const spend = db.prepare(
    "INSERT INTO spending VALUES (?, ?) ON CONFLICT DO UPDATE SET bytes = bytes + excluded.bytes",
  );
  const forgetSpending = db.prepare("DELETE FROM spending WHERE slot NOT BETWEEN ? AND ?");
  const spending = db.prepare("SELECT slot, bytes FROM spending").raw();
  const saveSpending = db.transaction((slots) => {
    for (const pair of slots) spend.run(pair);
    forgetSpending.run(oldestSlot(), currentSlot());
  });
  let lastRevision = 0;

  return {
    /** `checks` maps ids to results; `wishes` are `{ id, priority }`. */
    save: db.transaction((checks, wishes) => {
      for (const [id, check] of checks) putCheck.run({ ...check, id, isLive: Number(check.isLive) });
      for (const wish of wishes) putWish.run(wish);
    }),
    /** Calls `onCheck(id, check)` for each result saved, by any process, since the last call. */
    read(onCheck) {
      for (const { revision, id, ...check } of checksAfter.iterate(lastRevision)) {
        onCheck(id, { ...check, isLive: check.isLive === 1 });
        lastRevision = revision;
      }
    },
    /** Oldest first. */
    takeWishes: () =>
      (anyWish.get() ? takeWishes.all() : [])
        .sort((a, b) => a.rowid - b.rowid)
        .map(({ id, priority }) => ({ id, priority })),
    /** Adds a map of slots to bytes, and returns everyone's `[slot, bytes]` pairs. */
    exchangeSpending(slots) {
      if (slots.size > 0) saveSpending(slots);
      return spending.all();
    },
    close: () => db.close(),
  };
}
