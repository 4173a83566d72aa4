import { create } from "zustand";
import { newCreationTime, newId } from "../../services/app/ids";
import { createCollection } from "../../services/storage/collection";
import { createQueue } from "../../services/storage/queue";
import { byCreation } from "../../utils/measurements/listing";
import { planRecords } from "../../utils/saved/mergeRecords";

/**
 * A zustand store of small records, each with an `id` and a `createdAt`, kept under the keys `prefix:id`. Its field
 * `listName` holds them oldest first. It changes only after storage has, so it never shows what a restart would lose.
 */
export function createRecordStore(prefix, format, listName) {
  const collection = createCollection(prefix, format);
  const inTurn = createQueue();
  const useStore = create(() => ({ [listName]: [] }));
  const list = () => useStore.getState()[listName];
  const show = (records) => useStore.setState({ [listName]: records.sort(byCreation) });
  const without = (ids) => list().filter(({ id }) => !ids.has(id));

  /** Adds or replaces the records that `plan(list)` gives once earlier changes have ended, and resolves to them. */
  const put = (plan) =>
    inTurn(async () => {
      const records = plan(list()).map((record) => format.read(record));
      if (records.length === 0) return records;
      await collection.write(records);
      show([...without(new Set(records.map(({ id }) => id))), ...records]);
      return records;
    });

  /** Resolves to `undo()`, which puts them back. */
  const remove = (ids) =>
    inTurn(async () => {
      const gone = new Set(ids);
      const removed = list().filter(({ id }) => gone.has(id));
      await collection.remove(ids);
      show(without(gone));
      return () => put(() => removed);
    });

  /** Stores one record, which is new if it has no id, and resolves to it. */
  const save = async (fields) => (await put(() => [{ id: newId(), createdAt: newCreationTime(), ...fields }]))[0];

  /**
   * Merges a backup's records in, and resolves to those that it wrote. `keep` is as in `planRecords`, and
   * `admit(list, missing)` gives what to store of those that are not here yet.
   */
  const restore = (records, { keep } = {}, admit = (_own, missing) => missing) =>
    put((own) => {
      const { missing, changed } = planRecords(own, records, keep);
      return [...changed, ...admit([...own, ...changed], missing)];
    });

  return {
    useStore,
    list,
    put,
    save,
    restore,
    remove,
    load: () => inTurn(async () => show((await collection.readAll()).records)),
  };
}
