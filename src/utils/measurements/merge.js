import { createNamer } from "./names.js";

const isLater = (a, b) => Date.parse(a.updatedAt) > Date.parse(b.updatedAt);
const summaryOf = ({ name, notes, kind, areaM2, lengthM, points }) =>
  JSON.stringify([name, notes, kind, areaM2, lengthM, points[0]]);

/**
 * What restoring `incoming` over `existing` writes: the `added` measurements, and the `updated` ones that were edited
 * later elsewhere. A copy under another id, as when two phones imported one file, is left out.
 */
export function planMerge(existing, incoming) {
  const byId = new Map(existing.map((measurement) => [measurement.id, measurement]));
  const summaries = new Set(existing.map(summaryOf));
  const claim = createNamer(existing.map(({ name }) => name));
  const added = [];
  const updated = [];
  for (const record of new Map(incoming.map((item) => [item.id, item])).values()) {
    const own = byId.get(record.id);
    if (own ? !isLater(record, own) : summaries.has(summaryOf(record))) continue;
    const name = own?.name === record.name ? record.name : claim(record.name);
    (own ? updated : added).push({ ...record, name });
  }
  return { added, updated };
}
