import * as v from "valibot";
import { createPacer } from "../pacer.js";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat.js";
import { textChunks } from "./read/text.js";
import { FileRefusal } from "./refusal.js";

const BackupSchema = v.object({
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  measurements: v.array(v.unknown()),
  favorites: v.array(v.unknown()),
  settings: v.record(v.string(), v.unknown()),
});

export const writeBackup = ({ measurements, favorites, settings }, createdAt) =>
  JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, settings, favorites, measurements });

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

/** Resolves to `{ createdAt, measurements, favorites, settings }` with unchecked records, or rejects with a FileRefusal. */
export async function readBackup(bytes) {
  const data = await readJson(bytes);
  if (data?.format !== BACKUP_FORMAT) throw new FileRefusal("notBackup");
  if (data.version > BACKUP_VERSION) throw new FileRefusal("newerBackup");
  const { success, output } = v.safeParse(BackupSchema, data);
  if (!success) throw new FileRefusal("damaged");
  return output;
}
