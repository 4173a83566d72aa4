// Letters that have no decomposition into a base letter and an accent.
const PLAIN_LETTERS = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe", ð: "d", þ: "th" };

/** Text for comparing without regard to case or accents. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßøłđıæœðþ]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize("NFC")
    .trim();
