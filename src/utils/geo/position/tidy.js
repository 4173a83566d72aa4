// The zero of each script whose digits are read: Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Burmese
// and Khmer.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

function latinDigit(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((own) => code >= own && code <= own + 9);
  return zero ? String(code - zero) : character;
}

/** `text` in lower case, with plain digits, marks and spaces, and without the unseen marks that copying brings along. */
export const tidy = (text) =>
  text
    .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .replace(/[º˚⁰]/g, "°")
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .normalize("NFKC")
    .replace(/[\u0660-\u17e9]/g, latinDigit)
    .replace(/٫/g, ".")
    .replace(/[،、]/g, ", ")
    .replace(/؛/g, ";")
    .replace(/[−–—‐‑]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
