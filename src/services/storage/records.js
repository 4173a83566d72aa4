// One AsyncStorage key per record, each wrapped as { version, data }.
import AsyncStorage from "@react-native-async-storage/async-storage";

const FORMAT_VERSION = 1;

export const wrap = (fields) => JSON.stringify({ version: FORMAT_VERSION, ...fields });

export function unwrap(text) {
  const fields = JSON.parse(text);
  if (fields.version !== FORMAT_VERSION) throw new Error(`Unknown record format ${fields.version}`);
  return fields;
}

/** Resolves to undefined where nothing is stored, and rejects where the record is unreadable. */
export async function readRecord(key) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : unwrap(text).data;
}

export const writeRecord = (key, data) => AsyncStorage.setItem(key, wrap({ data }));
