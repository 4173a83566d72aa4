import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding.js";
import chardet from "chardet";
import { mix } from "../../math.js";
import { FileRefusal } from "../refusal.js";

const CHUNK_BYTES = 2 ** 15;
const DECODING_SHARE = 0.2;
const XML_DECLARATION = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const SAMPLE_BYTES = 2 ** 11;
const CELL_END = /[,;\t\r\n"<>]/;

/** A map file is nearly all digits, which say nothing of its encoding. These are its words that do. */
function wordsIn(bytes) {
  let first = 0;
  while (first < bytes.length && bytes[first] < 0x80) first++;
  const end = first + CHUNK_BYTES * 8;
  const cells = isomorphicDecode(bytes.subarray(Math.max(0, first - 100), end)).split(CELL_END);
  if (end < bytes.length) cells.pop();
  const words = [...new Set(cells.filter((cell) => /[\x80-\xff]/.test(cell)))].slice(0, 200);
  if (words.length === 0) return bytes.subarray(0, 64);
  const text = `${words.join(" ")} `;
  return Uint8Array.from(text.repeat(Math.ceil(SAMPLE_BYTES / text.length)), (letter) => letter.charCodeAt(0));
}

/** The likeliest encoding of a text that states none. */
export const guessEncoding = (bytes) => chardet.detect(wordsIn(bytes));

/** Yields `{ text, progress }` in the encoding that the file states for itself, or else in the likeliest one. */
export function* textChunks(bytes) {
  const declared = XML_DECLARATION.exec(isomorphicDecode(bytes.subarray(0, 200)))?.[1];
  try {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? declared ?? guessEncoding(bytes), {
      fatal: true,
    });
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const end = Math.min(bytes.length, start + CHUNK_BYTES);
      const text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
      yield { text, progress: end / bytes.length };
    }
  } catch {
    throw new FileRefusal("encoding");
  }
}

/** Yields the first part of the progress, and returns the whole text. */
export function* wholeText(bytes) {
  const texts = [];
  for (const { text, progress } of textChunks(bytes)) {
    texts.push(text);
    yield { progress: progress * DECODING_SHARE };
  }
  return texts.join("");
}

/** The progress once `share` of what `wholeText` returned has been read. */
export const progressInText = (share) => mix(DECODING_SHARE, 1, share);
