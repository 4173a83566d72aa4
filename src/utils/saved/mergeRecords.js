import isEqual from "fast-deep-equal";
import { createNamer, isNumbered } from "../measurements/names.js";

// Where a record is filed, when, and whether it is on show.
const contentOf = ({ id, name, groupId, isHidden, createdAt, batchIndex, ...rest }) => rest;

const isSame = (own, record) =>
  (own.name === record.name || isNumbered(own.name, record.name)) && isEqual(contentOf(own), contentOf(record));

// A copy's id starts with its original's, so that a second restore finds the first one's copy.
const copyIdOf = ({ id }, number) => `${id}~${number}`;

/**
 * As `planMerge` for measurements, for small named records such as favorites and rates. `missing` are those of
 * `incoming` that are not here, and `changed` is what `keep` makes of those that are here in another version.
 */
export function planRecords(existing, incoming, keep = "both") {
  const byId = new Map(existing.map((record) => [record.id, record]));
  const records = new Map(incoming.map((record) => [record.id, record]));
  const claim = createNamer(existing.map(({ name }) => name));
  const plan = { missing: [], changed: [], conflictCount: 0 };

  for (const record of records.values()) {
    const versions = byId.has(record.id) ? [byId.get(record.id)] : [];
    const nextId = () => copyIdOf(record, versions.length);
    if (versions.length === 0) plan.missing.push(record);
    else {
      while (byId.has(nextId()) || records.has(nextId())) versions.push(byId.get(nextId()) ?? versions[0]);
      if (versions.some((own) => isSame(own, record))) continue;
      plan.conflictCount++;
      const isRenamed = versions[0].name !== record.name;
      if (keep === "both") plan.changed.push({ ...record, id: nextId(), name: claim(record.name) });
      if (keep === "backup") plan.changed.push(isRenamed ? { ...record, name: claim(record.name) } : record);
    }
  }
  return plan;
}
