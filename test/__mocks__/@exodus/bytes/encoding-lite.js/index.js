// The real library, loaded as on a phone. Seeing Node's Buffer, it would take Expo's UTF-8-only TextDecoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
try {
  module.exports = jest.requireActual("@exodus/bytes/encoding-lite.js");
} finally {
  globalThis.Buffer = Buffer;
}
