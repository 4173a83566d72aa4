import { foldText } from "./foldText.js";

const APOSTROPHES = /['`´‘’‛ʻʼʹ′＇]/g;

const fold = (text) => foldText(text.replace(APOSTROPHES, ""));

/**
 * Gives `search(items, query)`: the items whose `textOf(item)` holds every word of the query, in any order, whatever
 * the case, accents and apostrophes. Items must not change in place, since each is folded once however much is typed.
 */
export function matchWords(textOf) {
  const texts = new WeakMap();

  function foldedTextOf(item) {
    if (!texts.has(item)) texts.set(item, fold(textOf(item)));
    return texts.get(item);
  }

  return function search(items, query) {
    const words = fold(query).split(/\s+/).filter(Boolean);
    return words.length === 0
      ? items
      : items.filter((item) => words.every((word) => foldedTextOf(item).includes(word)));
  };
}
