import isEqual from "fast-deep-equal";
import { createNamer, isNumbered } from "./names.js";

// Where a measurement is filed, when, and what follows from its shape.
const contentOf = ({
  id,
  name,
  groupId,
  color,
  createdAt,
  updatedAt,
  batchIndex,
  areaM2,
  lengthM,
  holes = [],
  ...rest
}) => ({
  ...rest,
  holes,
});

const isSame = (own, record) =>
  (own.name === record.name || isNumbered(own.name, record.name)) && isEqual(contentOf(own), contentOf(record));

// The same every time, so that a second restore finds the first one's copy.
const copyIdOf = ({ id, updatedAt }) => `${id}~${Date.parse(updatedAt)}`;
const spotOf = ({ points: [{ lat, lng }] }) => `${lat} ${lng}`;

/** `own` with the group and colour that only `record` has, or nothing where it lacks neither. */
function withFiling(own, record) {
  const lacking = ["groupId", "color"].filter((field) => record[field] && !own[field]);
  return lacking.length === 0 ? [] : { ...own, ...Object.fromEntries(lacking.map((field) => [field, record[field]])) };
}

/**
 * What restoring `incoming` over `existing` writes: `added` and `updated` measurements. `conflictCount` counts those that
 * are here in another version, and `keep` says which stays: "both", the "device"'s or the "backup"'s. A copy under
 * another id, as when two phones imported one file, is left out.
 */
export function planMerge(existing, incoming, keep = "both") {
  const byId = new Map(existing.map((measurement) => [measurement.id, measurement]));
  const bySpot = new Map(existing.map((measurement) => [spotOf(measurement), []]));
  for (const measurement of existing) bySpot.get(spotOf(measurement)).push(measurement);
  const records = new Map(incoming.map((record) => [record.id, record]));
  const claim = createNamer(existing.map(({ name }) => name));
  const plan = { added: [], updated: [], conflictCount: 0 };

  for (const record of records.values()) {
    const own = byId.get(record.id);
    // A duplicate that the backup holds too is no stand-in for this one.
    const isTwin = (other) => !records.has(other.id) && isSame(other, record);
    const same = own && isSame(own, record) ? own : bySpot.get(spotOf(record))?.find(isTwin);
    if (same) plan.updated.push(...[withFiling(same, record)].flat());
    else if (!own) plan.added.push({ ...record, name: claim(record.name) });
    else if (!byId.has(copyIdOf(record))) {
      plan.conflictCount++;
      if (keep === "both") plan.added.push({ ...record, id: copyIdOf(record), name: claim(record.name) });
      if (keep === "backup")
        plan.updated.push(own.name === record.name ? record : { ...record, name: claim(record.name) });
    }
  }
  return plan;
}
