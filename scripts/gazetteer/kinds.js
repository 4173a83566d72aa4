import { withoutKindWords } from "../../server/world/gazetteer/kindWords.js";
import { plainWords } from "../../server/world/words.js";

const NOUNS = {
  town: /\b(city|town|village|municipality|capital|suburb|community|hamlet|port|commune|settlement|township)\b/,
  lake: /\b(lake|reservoir|loch)\b/,
  island: /\b(islands?|isles?|atoll|archipelago)\b/,
  range: /\b(mountain range|range|mountains)\b/,
  mountain: /\b(mountain|\w*volcano|peak|summit)\b(?! (lake|town|village|resort))/,
  park: /\b(park|reserve)\b/,
  airport: /\bairport\b/,
  area: /\b(region|province|county|peninsula|coast|coastline|prefecture|state)\b/,
};

/** The kind of a place by its name or else by `description`, in plain words. A town may be named after anything. */
export function kindSaid(name, description) {
  const words = plainWords(name);
  // The last word has the say: "Lake District National Park".
  const [told] = Object.entries(withoutKindWords(words))
    .filter(([kind]) => kind !== "region")
    .sort(([, a], [, b]) => words.indexOf(a) - words.indexOf(b));
  const [said] = Object.entries(NOUNS)
    .map(([kind, nouns]) => [kind, description.search(nouns)])
    .filter(([, at]) => at >= 0)
    .sort(([, a], [, b]) => a - b);
  return said?.[0] === "town" ? "town" : (told ?? said)?.[0];
}
