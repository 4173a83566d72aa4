// For a word start that it has no prefix index for, the word index first merges the whole lists of all such words. For
// "street" that is every address of a region, whereas whole words are looked up only as far as a query needs them.
import { LRUCache } from "lru-cache";
import { INDEXED_PREFIX_LENGTH } from "../world/words.js";

const MAX_SPELLED_OUT = 8;

/** Gives `termFor(start)`: a query term for the words of the FTS5 table `table` that start so. */
export function openVocabulary(db, table) {
  db.exec(`CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, ${table}, instance)`);
  const firstFrom = db.prepare("SELECT term FROM vocabulary WHERE term >= ? LIMIT 1").pluck();

  function spellOut(start) {
    if ([...start].length <= INDEXED_PREFIX_LENGTH) return `"${start}"*`;
    const words = [];
    // No word holds a space, which sorts before all that they do hold.
    for (let word = firstFrom.get(start); word?.startsWith(start); word = firstFrom.get(`${word} `)) {
      if (words.push(`"${word}"`) > MAX_SPELLED_OUT) return `"${start}"*`;
    }
    return words.length > 0 ? `(${words.join(" OR ")})` : `"${start}"`;
  }

  const terms = new LRUCache({ max: 1000, memoMethod: spellOut });
  return (start) => terms.memo(start);
}
