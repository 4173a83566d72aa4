import { randomUUID } from "node:crypto";
import { disk } from "expo-file-system";

let offered = [];

/** Makes the user pick this file at the next chance, with any others on offer. Otherwise the user backs out. */
export function offerFile(name, content) {
  offered.push({ name, bytes: new Uint8Array(Buffer.from(content)) });
}

function toAsset({ name, bytes }) {
  // The copy in the cache has a random name.
  const uri = `file:///app/cache/DocumentPicker/${randomUUID()}`;
  disk.files.set(uri, bytes);
  return { uri, name, size: bytes.length, mimeType: "application/octet-stream", lastModified: Date.now() };
}

export async function getDocumentAsync({ type = "*/*", multiple = false } = {}) {
  const files = multiple ? offered : offered.slice(-1);
  offered = [];
  // Phones give most map files no type, so any filter greys them out.
  if (files.length === 0 || type !== "*/*") return { canceled: true, assets: null };
  return { canceled: false, assets: files.map(toAsset) };
}
