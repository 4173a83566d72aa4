// The app's rows in a browser: in IndexedDB, but for the draft, which is in localStorage.
import { MEASUREMENT_FORMAT } from "../../src/utils/measurements/schema.js";

/** Runs in the page. Puts `written` ({ key: text }, null to remove), and gives the rows whose keys start with `prefix`. */
async function exchangeRows({ written = {}, prefix }) {
  const outcome = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = request.oncomplete = () => resolve(request.result);
      request.onerror = request.onabort = () => reject(request.error);
    });
  const opening = indexedDB.open("map-explorer", 1);
  opening.onupgradeneeded = () => ["rows", "moved"].forEach((name) => opening.result.createObjectStore(name));
  const database = await outcome(opening);
  const transaction = database.transaction("rows", "readwrite");
  const store = transaction.objectStore("rows");
  for (const [key, text] of Object.entries(written)) {
    if (key.startsWith("draft:")) localStorage[text === null ? "removeItem" : "setItem"](key, text);
    else if (text === null) store.delete(key);
    else store.put(text, key);
  }
  const range = prefix === undefined ? IDBKeyRange.only("") : IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const [keys, texts] = [store.getAllKeys(range), store.getAll(range)];
  await outcome(transaction);
  database.close();
  const channel = new BroadcastChannel("map-explorer-rows");
  channel.postMessage(Object.keys(written).map((key) => key.split(":")[0]));
  channel.close();
  const local = Object.entries(localStorage).filter(([key]) => prefix !== undefined && key.startsWith(prefix));
  return Object.fromEntries([...local, ...keys.result.map((key, index) => [key, texts.result[index]])]);
}

/** `records` ({ key: data }) as rows of text, by default as release 1.0 wrote them. Null stays null. */
export const rowsOf = (records, versionOf = () => 1) =>
  Object.fromEntries(
    Object.entries(records).map(([key, data]) => [key, data && JSON.stringify({ version: versionOf(key), data })]),
  );

const todaysVersion = (key) => (key.startsWith("measurement:") ? MEASUREMENT_FORMAT.version : 1);

/** The rows whose keys start with `prefix`, as { key: text }. */
export const readRows = (page, prefix = "") => page.evaluate(exchangeRows, { prefix });

/** Stores `records` ({ key: data }) as another tab would. Null removes one. */
export const writeRecords = (page, records) => page.evaluate(exchangeRows, { written: rowsOf(records, todaysVersion) });
