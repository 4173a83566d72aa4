import * as v from "valibot";
import { createPacer } from "../pacer.js";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat.js";
import { textChunks } from "./read/text.js";
import { FileRefusal } from "./refusal.js";

const LIST = v.array(v.unknown());
const BackupSchema = v.looseObject({
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  versions: v.optional(v.record(v.string(), v.number()), { measurements: 1, favorites: 1 }),
  settings: v.record(v.string(), v.unknown()),
});

/** `lists` holds records, and `formats` their formats (see saved/format.js), by the same names. */
export function writeBackup({ createdAt, settings, lists }, formats) {
  const versions = Object.fromEntries(Object.keys(lists).map((name) => [name, formats[name].version]));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, versions, createdAt, settings, ...lists });
}

async function readJson(bytes) {
  const pacer = createPacer();
  let json = "";
  try {
    for (const { text } of textChunks(bytes)) {
      json += text;
      if (pacer.isDue()) await pacer.pause();
    }
    return JSON.parse(json);
  } catch {
    throw new FileRefusal(json.includes(BACKUP_FORMAT) ? "damaged" : "notBackup");
  }
}

/**
 * Resolves to `{ createdAt, settings, lists, unreadableCount }`, with a list of today's records for each of `formats`,
 * or rejects with a FileRefusal. A damaged record is counted and left out, so that it costs no other.
 */
export async function readBackup(bytes, formats) {
  const data = await readJson(bytes);
  if (data?.format !== BACKUP_FORMAT) throw new FileRefusal("notBackup");
  if (data.version > BACKUP_VERSION) throw new FileRefusal("newerBackup");
  const { success, output } = v.safeParse(BackupSchema, data);
  if (!success) throw new FileRefusal("damaged");

  const lists = Object.fromEntries(Object.keys(formats).map((name) => [name, []]));
  const pacer = createPacer();
  let unreadableCount = 0;
  for (const [name, version] of Object.entries(output.versions)) {
    if (!(version <= formats[name]?.version)) throw new FileRefusal("newerBackup");
    if (!v.is(LIST, data[name])) throw new FileRefusal("damaged");
    for (const record of data[name]) {
      try {
        lists[name].push(formats[name].read(record, version));
      } catch {
        unreadableCount++;
      }
      if (pacer.isDue()) await pacer.pause();
    }
  }
  return { createdAt: output.createdAt, settings: output.settings, lists, unreadableCount };
}
