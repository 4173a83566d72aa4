// One AsyncStorage key per record, each wrapped as { version, data }.
import AsyncStorage from "@react-native-async-storage/async-storage";

export const FORMAT_VERSION = 1;

/** Resolves to undefined where nothing is stored, and rejects where the record is unreadable. */
export async function readRecord(key) {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return undefined;
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION) throw new Error(`Record ${key} has unknown format ${version}`);
  return data;
}

export const writeRecord = (key, data) => AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));

export const removeRecord = (key) => AsyncStorage.removeItem(key);
