// localStorage holds about 5 MB, so a browser's rows are in IndexedDB.
import { openDB } from "idb";
import { tellOtherTabs } from "./otherTabs.web";
import { moveReleasedRows, MOVED, ROWS } from "./releasedRows";

let opening;
let hasAskedToPersist = false;

const forget = () => (opening = undefined);

async function open() {
  const database = await openDB("map-explorer", 1, {
    upgrade: (fresh) => [ROWS, MOVED].forEach((name) => fresh.createObjectStore(name)),
    // Clearing the site's data closes the database, and Safari drops it from a page in the background.
    terminated: forget,
    blocking() {
      database.close();
      forget();
    },
  });
  await moveReleasedRows(database);
  return database;
}

function connect() {
  opening ??= open();
  opening.catch(forget);
  return opening;
}

/** One transaction, so all of it or none. */
async function change(keys, makeRequests) {
  const transaction = (await connect()).transaction(ROWS, "readwrite");
  const requests = makeRequests(transaction.store);
  // Left to commit by itself, it would be lost with a page that is closing.
  transaction.commit();
  await Promise.all([...requests, transaction.done]);
  tellOtherTabs(keys);
}

const put = (pairs) =>
  change(
    pairs.map(([key]) => key),
    (store) => pairs.map(([key, text]) => store.put(text, key)),
  );

async function multiGet(keys) {
  const { store } = (await connect()).transaction(ROWS);
  return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null]));
}

export const rows = {
  getAllKeys: async () => (await connect()).getAllKeys(ROWS),
  getItem: async (key) => (await multiGet([key]))[0][1],
  multiGet,
  setItem: (key, text) => put([[key, text]]),
  multiRemove: (keys) => change(keys, (store) => keys.map((key) => store.delete(key))),

  // Only collections write this way. Firefox puts the question to the user, so it waits until there is work to keep.
  multiSet(pairs) {
    if (!hasAskedToPersist) navigator.storage?.persist?.().catch(() => {});
    hasAskedToPersist = true;
    return put(pairs);
  },
};
