import { createPacer } from "../../utils/pacer";
import { ANY_DATA } from "../../utils/saved/format";
import { ownerOfPart, readParts, toRows } from "./parts";
import { createQueue } from "./queue";
import { rows as deviceRows } from "./rows";

// AsyncStorage's multiGet is quadratic in its keys, and iOS rewrites its whole index on every call that writes.
const BATCH_SIZE = 200;

const inBatches = (items) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, n) =>
    items.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  );

function partsOwnedBy(owners, allKeys) {
  const wanted = new Set(owners);
  return allKeys.filter((key) => wanted.has(ownerOfPart(key)));
}

/**
 * Records with an `id`, each under the key `prefix:id`. `format` (see utils/saved/format.js) checks them and brings
 * older ones up to date. Calls take effect in the order made. Whenever the app dies, each record is whole: its
 * old version or its new.
 */
export function createCollection(prefix, format = ANY_DATA, rows = deviceRows) {
  const inTurn = createQueue();
  const keyOf = (id) => `${prefix}:${id}`;
  const isOwn = (key) => key?.startsWith(`${prefix}:`);

  // One row that cannot be read fails its whole batch.
  const readRows = (keys) =>
    rows
      .multiGet(keys)
      .catch(() => Promise.all(keys.map(async (key) => [key, await rows.getItem(key).catch(() => null)])));

  // What cannot be cleared now is in no one's way, and the next `readAll` tries again.
  async function discard(keys) {
    if (keys.length > 0) await rows.multiRemove(keys).catch(() => {});
  }

  async function readAll({ keepsStrays = false } = {}, outdated = []) {
    const allKeys = await rows.getAllKeys();
    const strayParts = new Set(allKeys.filter((key) => isOwn(ownerOfPart(key))));
    const records = [];
    const unreadable = [];
    const pacer = createPacer();
    for (const keys of inBatches(allKeys.filter(isOwn))) {
      for (const [key, text] of await readRows(keys)) {
        try {
          const head = JSON.parse(text);
          const { data, keys: used = [] } = head.parts ? await readParts(rows, key, head.parts) : head;
          records.push(format.read(data, head.version ?? null));
          if (head.version < format.version) outdated.push(records.at(-1));
          used.forEach((part) => strayParts.delete(part));
        } catch {
          unreadable.push(key);
        }
        if (pacer.isDue()) await pacer.pause();
      }
    }
    partsOwnedBy(unreadable, allKeys).forEach((part) => strayParts.delete(part));
    if (!keepsStrays) await discard([...strayParts]);
    return { records, unreadableCount: unreadable.length };
  }

  async function write(records, onProgress) {
    const earlierKeys = await rows.getAllKeys();
    const isEarlier = new Set(earlierKeys);
    const added = [];
    let done = 0;
    try {
      for (const batch of inBatches(records)) {
        const cut = batch.map((record) => toRows(keyOf(record.id), format.version, record));
        for (const { head, parts } of cut) {
          if (!isEarlier.has(head[0])) added.push(head[0], ...parts.map(([key]) => key));
          for (const [key, text] of parts) await rows.setItem(key, text);
        }
        await rows.multiSet(cut.map(({ head }) => head));
        done += batch.length;
        onProgress?.(done, records.length);
      }
    } catch (error) {
      // Reading clears the parts that no record came to name, which frees their room for the next try.
      await discard(added);
      await readAll().catch(() => {});
      throw error;
    }
    const written = records.map(({ id }) => keyOf(id));
    await discard(partsOwnedBy(written, earlierKeys));
  }

  async function remove(ids) {
    const keys = ids.map(keyOf);
    const parts = partsOwnedBy(keys, await rows.getAllKeys());
    if (keys.length > 0) await rows.multiRemove(keys);
    await discard(parts);
  }

  return {
    /**
     * Resolves to { records, unreadableCount }, in no set order. Unreadable records stay in storage. Parts that no
     * record names are cleared, unless it `keepsStrays`: another browser tab may be halfway through writing them.
     */
    readAll(options) {
      const outdated = [];
      const reading = inTurn(() => readAll(options, outdated));
      // A step can be costly, so what it gave is stored. If that fails, the step runs again next time.
      inTurn(() => outdated.length > 0 && write(outdated)).catch(() => {});
      return reading;
    },
    /** Adds or replaces `records`, calling `onProgress(done, total)`. On failure it adds none, and rejects. */
    write: (records, { onProgress } = {}) => inTurn(() => write(records, onProgress)),
    remove: (ids) => inTurn(() => remove(ids)),
  };
}
