// The looser readings of a text that names no place in full, and that no camera has in its name.
import { barerForms } from "./filler.js";
import { placesCalled } from "./findPlace.js";
import { isCommonplace, withoutKindWords } from "./gazetteer/kindWords.js";
import { nameWords, plainWords, queryWords } from "./words.js";

// Words that more of an extract's places have than this are no name.
const RARE = 3;
const MAX_GUESSES = 10;
// Nearly any short word is some village's name, or one letter away from it.
const PART = { letters: 4, words: 4, weight: 3000 };
const SLIP = { pattern: /^[a-z ]{6,20}$/, weight: 5000 };
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];

function inRegions(words, regions) {
  const found = regions.flatMap(({ places }) => places.sightsMatching(words, MAX_GUESSES));
  const exact = found.filter(({ name }) => plainWords(name) === words.join(" "));
  return (exact.length > 0 || found.length > RARE ? exact : found).map((place) => ({ ...place, kind: "landmark" }));
}

/** The places that the most words at either end name: "Dover harbour", "6020 Innsbruck". */
function namedInPart(words, atlas) {
  for (let count = Math.min(PART.words, words.length - 1); count > 0; count--) {
    const places = [words.slice(0, count), words.slice(-count)]
      .map((part) => part.join(" "))
      .filter((key) => key.length >= PART.letters && !isCommonplace(key))
      .flatMap((key) => placesCalled(key, atlas))
      .filter(({ weight }) => weight >= PART.weight);
    if (places.length > 0) return places.sort((a, b) => b.weight - a.weight);
  }
  return [];
}

/** What `key` becomes with one letter dropped, added or changed, or two swapped. */
const slipsOf = (key) =>
  [...key, ""].flatMap((letter, at) => {
    const [before, after] = [key.slice(0, at), key.slice(at + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });

function misspelt(key, { towns }) {
  const [town] = SLIP.pattern.test(key) && !isCommonplace(key) ? towns.calledAny(slipsOf(key)) : [];
  return town?.weight >= SLIP.weight ? [{ ...town, kind: "town" }] : [];
}

/**
 * As `findPlaces`: a place in an added region, an airport's code in lower case, or the place that is left without the
 * word for a kind, as the town is of "Innsbruck airport". Failing those, a town with a slip in its name, or a place that
 * some of the words name.
 */
export function guessPlaces(text, atlas) {
  const name = barerForms(text).at(-1).split(",")[0];
  const words = nameWords(name);
  if (words.length === 0) return [];
  const key = words.join(" ");
  const readings = [
    () => [
      ...inRegions(queryWords(name), atlas.regions),
      ...atlas.gazetteer.coded(key, "airport"),
      ...Object.values(withoutKindWords(key)).flatMap((rest) => placesCalled(rest, atlas)),
    ],
    () => misspelt(key, atlas),
    () => namedInPart(words, atlas),
  ];
  return readings.reduce((found, read) => (found.length > 0 ? found : read()), []).slice(0, MAX_GUESSES);
}
