import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { mix } from "../../math.js";
import { FileRefusal } from "../refusal.js";

const CHUNK_BYTES = 2 ** 15;
const DECODING_SHARE = 0.2;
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
