import * as v from "valibot";
import { MeasurementSchema } from "../measurements/schema.js";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat.js";
import { createPacer } from "./read/pacer.js";
import { textChunks } from "./read/text.js";
import { FileRefusal, MAX_BACKUP_MB, refuseAbove } from "./refusal.js";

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

const validIn = (records, schema) =>
  records.map((record) => v.safeParse(schema, record)).flatMap(({ success, output }) => (success ? [output] : []));

/**
 * Resolves to `{ createdAt, measurements, favorites, settings, unreadableCount }`, or rejects with a FileRefusal.
 * One damaged record is counted and left out, so that it does not cost the others.
 */
export async function readBackup(bytes) {
  refuseAbove(MAX_BACKUP_MB, bytes.length);
  const data = await readJson(bytes);
  if (data?.format !== BACKUP_FORMAT) throw new FileRefusal("notBackup");
  if (data.version > BACKUP_VERSION) throw new FileRefusal("newerBackup");
  if (!v.is(BackupSchema, data)) throw new FileRefusal("damaged");
  const measurements = validIn(data.measurements, MeasurementSchema);
  const favorites = validIn(data.favorites, FavoriteSchema);
  const unreadableCount = data.measurements.length + data.favorites.length - measurements.length - favorites.length;
  return { createdAt: data.createdAt, measurements, favorites, settings: data.settings, unreadableCount };
}
