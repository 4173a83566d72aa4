import { foldText } from "../text/foldText.js";

export const ORDERS = ["newest", "oldest", "name", "size"];

// Records never change in place, so each is folded once however much is typed.
const foldedTexts = new WeakMap();

function searchTextOf(item) {
  if (!foldedTexts.has(item)) foldedTexts.set(item, foldText(`${item.name} ${item.notes ?? item.address ?? ""}`));
  return foldedTexts.get(item);
}

/** The measurements or favorites whose name, notes or address hold every word of `query`. */
export function searchItems(items, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.length === 0 ? items : items.filter((item) => words.every((word) => searchTextOf(item).includes(word)));
}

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
