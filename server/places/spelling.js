// People leave out, or add, the apostrophes and spaces in a name.
import { queryWords } from "../world/words.js";

const MAX_WORDS = 3;
const MAX_LENGTH = 20;

/** The words of `text`, with "McDonald's" as one. */
export const typedWords = (text) => queryWords(text.replace(/(?<=\p{L}{2})['’`´]s(?!\p{L})/giu, "s"));

/** Lists of query terms in which two of `words` are joined ("mc donalds"), or one is cut in two ("burgerking", "hm"). */
export function otherSpacings(words, termFor) {
  if (words.length > MAX_WORDS) return [];
  const replacing = (at, count, ...terms) => words.map(termFor).toSpliced(at, count, ...terms);
  return words.flatMap((word, at) => {
    const letters = [...word].slice(0, MAX_LENGTH);
    const heads = letters.slice(1).map((_, index) => letters.slice(0, index + 1).join(""));
    // A short tail must be a whole word, or "inn" would match "In Nature".
    const tailTerm = (tail) => (tail.length > 2 ? `"${tail}"*` : `"${tail}"`);
    const cuts = heads.map((head) => replacing(at, 1, `"${head}"`, tailTerm(word.slice(head.length))));
    return at > 0 ? [...cuts, replacing(at - 1, 2, termFor(words[at - 1] + word))] : cuts;
  });
}
