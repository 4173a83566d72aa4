// One row for each record, wrapped as { version, data }. The version is that of the record's own format.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ANY_DATA } from "../../utils/saved/format";

/** Resolves to undefined where nothing is stored, and rejects where the record is unreadable. */
export async function readRecord(key, format = ANY_DATA) {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return undefined;
  const { version, data } = JSON.parse(text);
  return format.read(data, version ?? null);
}

export const writeRecord = (key, data, { version } = ANY_DATA) =>
  AsyncStorage.setItem(key, JSON.stringify({ version, data }));
