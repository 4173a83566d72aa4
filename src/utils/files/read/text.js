import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { FileRefusal } from "../refusal.js";

const CHUNK_BYTES = 2 ** 15;
const XML_DECLARATION = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;

/** Yields `{ text, progress }` in the encoding that the file states for itself, which by default is UTF-8. */
export function* textChunks(bytes) {
  const declared = XML_DECLARATION.exec(isomorphicDecode(bytes.subarray(0, 200)))?.[1];
  const encoding = getBOMEncoding(bytes) ?? declared ?? "utf-8";
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const end = Math.min(bytes.length, start + CHUNK_BYTES);
      const text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
      yield { text, progress: end / bytes.length };
    }
  } catch {
    throw new FileRefusal("encoding");
  }
}

/** Yields progress up to `share`, and returns the whole text. */
export function* wholeText(bytes, share) {
  const texts = [];
  for (const { text, progress } of textChunks(bytes)) {
    texts.push(text);
    yield { progress: progress * share };
  }
  return texts.join("");
}
