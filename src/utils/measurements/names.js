// Lengths count characters, not UTF-16 units, so that a plain emoji is one.
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;

export const countCharacters = (text) => [...text].length;

// What reads as one sign: a flag, or a character with its accents, skin tone and whatever is joined to it. Hermes has no
// Intl.Segmenter.
const SIGN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

function cutTo(text, length) {
  if (text.length <= length) return text;
  const characters = [...text];
  if (characters.length <= length) return text;
  // One character more shows whether the last sign goes on. A sign that fills the whole length is cut after all.
  const signs = characters
    .slice(0, length + 1)
    .join("")
    .match(SIGN);
  return signs.slice(0, -1).join("") || characters.slice(0, length).join("");
}

/** A name on one line, with no space around it. */
export const tidyName = (name) => name.replace(/[\t\n\r]+/g, " ").trim();

export const fitName = (name, length = MAX_NAME_LENGTH) => cutTo(tidyName(name), length).trimEnd();

const LABEL_LENGTH = 24;

/** A name as short as a label on a map must be. */
export const shortName = (name) =>
  countCharacters(name) > LABEL_LENGTH ? `${fitName(name, LABEL_LENGTH - 1)}…` : name;

export const fitNotes = (notes) => cutTo(notes, MAX_NOTES_LENGTH);

/** What is wrong with a typed name and notes: { name: "empty" | "long" | null, notes: "long" | null }. */
export function findTextProblems({ name, notes }) {
  const nameLength = countCharacters(tidyName(name));
  return {
    name: nameLength === 0 ? "empty" : nameLength > MAX_NAME_LENGTH ? "long" : null,
    notes: countCharacters(notes) > MAX_NOTES_LENGTH ? "long" : null,
  };
}

/** Gives `claim(name)`, which returns the name itself if it is free, or else "name (2)", "name (3)"… and takes it. */
export function createNamer(takenNames) {
  // An accent may be typed as one character or as two.
  const taken = new Set(takenNames.map((name) => name.normalize()));
  // Counting on from the last number keeps a file of a thousand equal names linear.
  const lastNumbers = new Map();
  return function claim(wanted) {
    let name = wanted;
    let number = lastNumbers.get(wanted) ?? 1;
    while (taken.has(name.normalize())) {
      const suffix = ` (${++number})`;
      name = fitName(wanted, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    lastNumbers.set(wanted, number);
    taken.add(name.normalize());
    return name;
  };
}

/** Whether `name` is what a namer makes of `wanted` when that is taken. */
export function isNumbered(name, wanted) {
  const suffix = / \(\d+\)$/.exec(name)?.[0];
  return Boolean(suffix) && name === fitName(wanted, MAX_NAME_LENGTH - suffix.length) + suffix;
}
