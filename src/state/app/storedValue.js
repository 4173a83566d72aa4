import { safeParse } from "valibot";
import { create } from "zustand";
import { readRecord, writeRecord } from "../../services/storage/records";
import { translate } from "./languageStore";
import { postNotice } from "./noticeStore";

/**
 * A zustand store kept under one storage key. `fields` maps each name to its valibot schema; a stored field that
 * fails its schema takes its default, and the others stand. Only `update` writes, and never before `load` has ended.
 */
export function createStoredValue(key, fields, getDefaults) {
  const useStore = create(getDefaults);
  let loading;

  const validFields = (values) =>
    Object.fromEntries(
      Object.entries(values ?? {}).filter(([name, v]) => fields[name] && safeParse(fields[name], v).success),
    );

  function load() {
    loading = readRecord(key)
      .catch(() => undefined)
      .then((stored) => {
        useStore.setState({ ...getDefaults(), ...validFields(stored) });
        loading = null;
      });
    return loading;
  }

  /** Applies `changes` and resolves to whether they were written; a failed write also posts a notice. */
  async function update(changes) {
    if (loading !== null) await (loading ?? load());
    useStore.setState(validFields(changes));
    try {
      await writeRecord(key, useStore.getState());
      return true;
    } catch {
      postNotice(translate("common.writeFailed"));
      return false;
    }
  }

  return { useStore, load, update };
}
