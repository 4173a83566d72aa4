/** The phones' TextDecoder reads only UTF-8, and fontkit asks it for ASCII and UTF-16 as soon as it loads. */
export async function completeTextDecoder() {
  globalThis.TextDecoder = (await import("@exodus/bytes/encoding.js")).TextDecoder;
}
