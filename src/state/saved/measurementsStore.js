// The store changes only after storage has, so it never shows a measurement that a restart would lose.
import { create } from "zustand";
import { newCreationTime, newId } from "../../services/app/ids";
import { createCollection } from "../../services/storage/collection";
import { createQueue } from "../../services/storage/queue";
import { createMeasurement, reviseMeasurement } from "../../utils/measurements/measurement";
import { byCreation } from "../../utils/measurements/listing";
import { planMerge } from "../../utils/measurements/merge";
import { createNamer, fitName } from "../../utils/measurements/names";
import { MEASUREMENT_FORMAT } from "../../utils/measurements/schema";
import { createPacer } from "../../utils/pacer";
import { useEntitlementStore } from "../billing/entitlementStore";

/** `reason` is "premium", "invalid", "missing" or "write"; `saved.errors` has a message for each. */
class SaveError extends Error {
  constructor(reason, cause) {
    super(`The measurement was not stored: ${reason}`, { cause });
    this.reason = reason;
  }
}

const collection = createCollection("measurement", MEASUREMENT_FORMAT);
const inTurn = createQueue();

/** `measurements` are in order of creation, oldest first. */
export const useMeasurementsStore = create(() => ({ measurements: [], unreadableCount: 0, isLoaded: false }));

const namesOf = (measurements) => measurements.map(({ name }) => name);

function withIds(measurements, ids) {
  const wanted = new Set(ids);
  return measurements.filter(({ id }) => wanted.has(id));
}

function failWrite(cause) {
  throw new SaveError("write", cause);
}

function requirePremium() {
  if (!useEntitlementStore.getState().isPremium) throw new SaveError("premium");
}

/** `makeRecord` of each item, in slices: measuring thousands of shapes would hold up the screen. */
async function build(items, makeRecord) {
  const pacer = createPacer();
  const records = [];
  for (const [index, item] of items.entries()) {
    try {
      records.push(makeRecord(item, index));
    } catch (cause) {
      throw new SaveError("invalid", cause);
    }
    if (pacer.isDue() && index > 0) await pacer.pause();
  }
  return records;
}

async function read(options) {
  const { records, unreadableCount } = await collection.readAll(options);
  useMeasurementsStore.setState({ measurements: records.sort(byCreation), unreadableCount, isLoaded: true });
}

/** Runs `task(measurements)` once the stored ones have loaded and earlier changes have ended. */
const change = (task) =>
  inTurn(async () => {
    if (!useMeasurementsStore.getState().isLoaded) await read().catch(failWrite);
    return task(useMeasurementsStore.getState().measurements);
  });

async function put(records, options) {
  if (records.length === 0) return;
  await collection.write(records, options).catch(async (cause) => {
    // What it added is gone again, but some records may have been replaced.
    if (records.length > 1) await read().catch(() => {});
    failWrite(cause);
  });
  useMeasurementsStore.setState(({ measurements }) => {
    const byId = new Map([...measurements, ...records].map((record) => [record.id, record]));
    return { measurements: [...byId.values()].sort(byCreation) };
  });
}

async function drop(ids) {
  await collection.remove(ids).catch(failWrite);
  const gone = new Set(ids);
  useMeasurementsStore.setState(({ measurements }) => ({
    measurements: measurements.filter(({ id }) => !gone.has(id)),
  }));
}

export const loadMeasurements = (options) => inTurn(() => read(options));

/**
 * Stores all of `drafts` ({ name, notes, …shape }) or none, calling `onProgress(done, total)`. The measurements whose ids
 * are in `replacing` go once that is done, and stay otherwise.
 */
export const saveMeasurements = (drafts, { onProgress, replacing = [] } = {}) =>
  change(async (existing) => {
    requirePremium();
    const claim = createNamer(namesOf(existing.filter(({ id }) => !replacing.includes(id))));
    const now = newCreationTime();
    const records = await build(drafts, (draft, index) => {
      const own = { id: newId(), createdAt: now, updatedAt: now, batchIndex: drafts.length > 1 ? index : undefined };
      return createMeasurement({ ...draft, ...own, name: claim(fitName(draft.name)) });
    });
    await put(records, { onProgress });
    if (replacing.length === 0) return records;
    await drop(replacing).catch(async (error) => {
      await drop(records.map(({ id }) => id));
      throw error;
    });
    return records;
  });

/** `changes` hold any details, and perhaps a whole new shape. It needs no premium. Resolves to the new version. */
export const editMeasurement = (id, changes) =>
  change(async (existing) => {
    const own = existing.find((measurement) => measurement.id === id);
    if (!own) throw new SaveError("missing");
    const claim = createNamer(namesOf(existing.filter((other) => other !== own)));
    const name = claim(fitName(changes.name ?? own.name));
    const stamps = { createdAt: own.createdAt, updatedAt: new Date().toISOString() };
    const [record] = await build([own], () => reviseMeasurement(own, { ...changes, ...stamps, id, name }));
    await put([record]);
    return record;
  });

/** Gives several measurements the same `details`, such as a group or a colour. Undefined takes one away. */
export const editDetails = (ids, details) =>
  change(async (existing) => {
    const changes = { ...details, updatedAt: new Date().toISOString() };
    await put(await build(withIds(existing, ids), (own) => reviseMeasurement(own, changes)));
  });

// It needs no premium, since nothing is new.
const putBack = (records) =>
  change((existing) => {
    const claim = createNamer(namesOf(existing));
    return put(records.map((record) => ({ ...record, name: claim(record.name) })));
  });

/** Resolves to `undo()`, which puts them back. */
export const removeMeasurements = (ids) =>
  change(async (existing) => {
    await drop(ids);
    const removed = withIds(existing, ids);
    return () => putBack(removed);
  });

/**
 * Merges a backup's measurements in, and resolves to those that it added or brought up to date. `keep` is as in
 * `planMerge`. Adding needs premium.
 */
export const restoreMeasurements = (records, { keep, isUpdatingOnly } = {}) =>
  change(async (existing) => {
    const plan = planMerge(existing, records, keep);
    const remeasure = (record) => reviseMeasurement(record, record);
    const added = isUpdatingOnly ? [] : await build(plan.added, remeasure);
    const updated = await build(plan.updated, remeasure);
    if (added.length > 0) requirePremium();
    await put(added);
    // These come last, since a replaced record cannot be taken back.
    await put(updated);
    return [...added, ...updated];
  });
