// Behaves as the library's Android module (AsyncStorageModule.java): UTF-8 rows in SQLite, one transaction a call,
// a database of 6 MB unless configured, and rows over the cursor's 2 MB that can be written but never read.
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const DEFAULT_CAPACITY = 6 * 1024 * 1024;

let rows = new Map();
let capacity = DEFAULT_CAPACITY;
let changesLeft = Infinity;

const bytesOf = (key, value) => Buffer.byteLength(key) + value.length;
const usedBytes = (table = rows) => [...table].reduce((sum, row) => sum + bytesOf(...row), 0);

/** The tests' handle on the device. `AsyncStorage.clear()`, which runs before each test, also calls `recover`. */
export const storageDevice = {
  /** Leaves only `spareBytes` free. Deleting still works, and makes room. */
  fill(spareBytes = 0) {
    capacity = usedBytes() + spareBytes;
  },
  /** Lets `count` more writes or removals through. None after them reaches the disk, as when the app is killed. */
  dieAfter(count) {
    changesLeft = count;
  },
  recover(capacityBytes = DEFAULT_CAPACITY) {
    capacity = capacityBytes;
    changesLeft = Infinity;
  },
};

function read(key) {
  if (rows.get(key)?.length > MAX_ROW_BYTES) throw new Error("Row too big to fit into CursorWindow");
  return rows.get(key)?.toString() ?? null;
}

function transact(change) {
  if (changesLeft-- <= 0) throw new Error("Database Error");
  const next = new Map(rows);
  change(next);
  if (usedBytes(next) > capacity) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
  rows = next;
}

const put = (pairs) => transact((table) => pairs.forEach(([key, text]) => table.set(key, Buffer.from(text))));
const drop = (keys) => transact((table) => keys.forEach((key) => table.delete(key)));

export default {
  getAllKeys: jest.fn(async () => [...rows.keys()].sort()),
  getItem: jest.fn(async (key) => read(key) || null),
  multiGet: jest.fn(async (keys) => keys.map((key) => [key, read(key)])),
  setItem: jest.fn(async (key, text) => put([[key, text]])),
  multiSet: jest.fn(async (pairs) => {
    if (pairs.length === 0) throw new Error("[AsyncStorage] Expected array of key-value pairs");
    put(pairs);
  }),
  removeItem: jest.fn(async (key) => drop([key])),
  multiRemove: jest.fn(async (keys) => drop(keys)),
  clear: jest.fn(async () => {
    rows = new Map();
    storageDevice.recover();
  }),
};
