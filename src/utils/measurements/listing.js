import { matchWords } from "../text/matchWords.js";

export const ORDERS = ["newest", "oldest", "name", "size"];

/** The measurements or favorites whose name, notes, address or attributes hold every word of a query. */
export const searchItems = matchWords(({ name, notes, address, attributes = [] }) =>
  [name, notes, address, ...attributes.map(([, text]) => text)].join(" "),
);

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const byBatch = (a, b) => (a.batchIndex ?? 0) - (b.batchIndex ?? 0) || compare(a.id, b.id);

/** Oldest first. Records that were saved together stay in the order given. */
export const byCreation = (a, b) => compare(a.createdAt, b.createdAt) || byBatch(a, b);

const newestFirst = (a, b) => compare(b.createdAt, a.createdAt) || byBatch(a, b);

// Areas and lengths do not compare, so the paths follow the areas.
const bySize = (a, b) => (b.areaM2 ?? -1) - (a.areaM2 ?? -1) || b.lengthM - a.lengthM;

/** Puts `measurements`, which come oldest first, in one of ORDERS. */
export function sortMeasurements(measurements, order, language) {
  if (order === "oldest") return measurements;
  if (order === "newest") return [...measurements].sort(newestFirst);
  if (order === "size") return [...measurements].sort(bySize);
  const collator = new Intl.Collator(language, { numeric: true });
  return [...measurements].sort((a, b) => collator.compare(a.name, b.name));
}
