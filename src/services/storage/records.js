// One row for each record, wrapped as { version, data }. The version is that of the record's own format.
import { ANY_DATA } from "../../utils/saved/format";
import { rows } from "./rows";

/** Resolves to undefined where nothing is stored, and rejects where the record is unreadable. */
export async function readRecord(key, format = ANY_DATA) {
  const text = await rows.getItem(key);
  if (text === null) return undefined;
  const { version, data } = JSON.parse(text);
  return format.read(data, version ?? null);
}

export const writeRecord = (key, data, { version } = ANY_DATA) => rows.setItem(key, JSON.stringify({ version, data }));
