// One way to split text into words, for the full-text indexes and for what people type.
import { foldText } from "../../src/utils/text/foldText.js";

const MAX_QUERY_WORDS = 8;
// "サンクトペテルブルク" is ten of them.
const MAX_NAME_WORDS = 16;
// Chinese and Japanese put no spaces between words, so each of their characters counts as one.
const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

function wordsOf(text) {
  // Most of the names in an index are like this, and folding takes several times as long.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return (
    foldText(text)
      .replace(UNSPACED, " $& ")
      .match(/[\p{L}\p{N}\p{M}]+/gu) ?? []
  );
}

/** Text as it is indexed: words without case, accents or punctuation. */
export const plainWords = (text) => wordsOf(text).join(" ");

/** Options for an FTS5 table of `plainWords`, which need no more splitting or folding. */
export const WORD_INDEX = "content='', tokenize='ascii', detail='column', prefix='1 2 3', columnsize=0";
export const INDEXED_PREFIX_LENGTH = 3;

/** The typed words to search for. They hold nothing that a query would have to escape. */
export const queryWords = (text) => wordsOf(text).slice(0, MAX_QUERY_WORDS);

/** The typed words to look up as a whole name. */
export const nameWords = (text) => wordsOf(text).slice(0, MAX_NAME_WORDS);

const SPELLED_OUT = { ä: "ae", ö: "oe", ü: "ue", Ä: "Ae", Ö: "Oe", Ü: "Ue" };

/** How else a name is typed: "Suedtirol", "Val dIsere", "Ft Myers". */
export const otherSpellingOf = (name) =>
  name
    .replace(/[äöüÄÖÜ]/g, (letter) => SPELLED_OUT[letter])
    .replace(/['’]/g, "")
    .replace(/^Fort /, "Ft ");

/** What a double name is called for short, as Garmisch-Partenkirchen and Provence-Alpes-Côte d'Azur are, if anything. */
export const firstPartOf = (name) => /^(?!Saint|Sankt|Castil|Centre|Hauts|Nouvel)\p{L}{5,}(?=-)/u.exec(name)?.[0];
