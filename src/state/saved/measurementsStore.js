// The store changes only after storage has, so it never shows a measurement that a restart would lose.
import { create } from "zustand";
import { newId } from "../../services/app/ids";
import { createCollection } from "../../services/storage/collection";
import { createQueue } from "../../services/storage/queue";
import { createMeasurement, reviseMeasurement } from "../../utils/measurements/measurement";
import { byCreation } from "../../utils/measurements/listing";
import { planMerge } from "../../utils/measurements/merge";
import { createNamer, fitName } from "../../utils/measurements/names";
import { MEASUREMENT_FORMAT } from "../../utils/measurements/schema";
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

function failWrite(cause) {
  throw new SaveError("write", cause);
}

function requirePremium() {
  if (!useEntitlementStore.getState().isPremium) throw new SaveError("premium");
}

function build(makeRecord) {
  try {
    return makeRecord();
  } catch (cause) {
    throw new SaveError("invalid", cause);
  }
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
  await collection.write(records, options).catch(failWrite);
  useMeasurementsStore.setState(({ measurements }) => {
    const byId = new Map([...measurements, ...records].map((record) => [record.id, record]));
    return { measurements: [...byId.values()].sort(byCreation) };
  });
}

export const loadMeasurements = (options) => inTurn(() => read(options));

/** Stores all of `drafts` ({ name, notes, …shape }) or none, calling `onProgress(done, total)`. */
export const saveMeasurements = (drafts, options) =>
  change(async (existing) => {
    requirePremium();
    const claim = createNamer(namesOf(existing));
    const now = new Date().toISOString();
    const records = drafts.map((draft, index) => {
      const own = { id: newId(), createdAt: now, updatedAt: now, batchIndex: drafts.length > 1 ? index : undefined };
      return build(() => createMeasurement({ ...draft, ...own, name: claim(fitName(draft.name)) }));
    });
    await put(records, options);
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
    const record = build(() => reviseMeasurement(own, { ...changes, ...stamps, id, name }));
    await put([record]);
    return record;
  });

export const removeMeasurements = (ids) =>
  change(async (existing) => {
    await collection.remove(ids).catch(failWrite);
    const removed = new Set(ids);
    useMeasurementsStore.setState({ measurements: existing.filter(({ id }) => !removed.has(id)) });
  });

/** Merges a backup's measurements in, and resolves to those that it added or brought up to date. */
export const restoreMeasurements = (records, options) =>
  change(async (existing) => {
    const { added, updated } = planMerge(
      existing,
      records.map((record) => build(() => reviseMeasurement(record, record))),
    );
    if (added.length > 0) requirePremium();
    await put(added, options);
    // One at a time: only Android writes several keys atomically, and a replaced record cannot be taken back.
    for (const record of updated) await put([record]);
    return [...added, ...updated];
  });
