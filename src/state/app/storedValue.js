import { any, record, safeParse, string } from "valibot";
import { create } from "zustand";
import { readRecord, writeRecord } from "../../services/storage/records";
import { defineFormat } from "../../utils/saved/format";
import { translate } from "./languageStore";
import { postNotice } from "./noticeStore";

/**
 * A zustand store kept under one storage key. `fields` maps each name to its valibot schema; a stored field that
 * fails its schema takes its default, and the others stand. Only `update` writes, and never before `load` has ended.
 * Fields of a later release stay in storage. `steps` bring older versions up to date, as in `defineFormat`.
 */
export function createStoredValue(key, fields, getDefaults, steps) {
  const format = defineFormat(record(string(), any()), steps);
  const useStore = create(getDefaults);
  let loading;
  let lastRead;

  const validFields = (values) =>
    Object.fromEntries(
      Object.entries(values ?? {}).filter(([name, v]) => fields[name] && safeParse(fields[name], v).success),
    );

  function load() {
    loading = readRecord(key, format)
      .catch(() => undefined)
      .then((stored) => {
        lastRead = stored;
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
      await writeRecord(key, { ...lastRead, ...useStore.getState() }, format);
      return true;
    } catch {
      postNotice(translate("common.writeFailed"));
      return false;
    }
  }

  return { useStore, load, update };
}
