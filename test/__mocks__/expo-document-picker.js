import { randomUUID } from "node:crypto";
import { disk } from "expo-file-system";

let offered = null;

/** Makes the user pick this file at the next chance. Otherwise the user backs out. */
export function offerFile(name, content) {
  offered = { name, bytes: new Uint8Array(Buffer.from(content)) };
}

export async function getDocumentAsync({ type = "*/*" } = {}) {
  const file = offered;
  offered = null;
  // Phones give most map files no type, so any filter greys them out.
  if (!file || type !== "*/*") return { canceled: true, assets: null };
  // The copy in the cache has a random name.
  const uri = `file:///app/cache/DocumentPicker/${randomUUID()}`;
  disk.files.set(uri, file.bytes);
  const asset = { uri, name: file.name, size: file.bytes.length, mimeType: "application/octet-stream" };
  return { canceled: false, assets: [{ ...asset, lastModified: Date.now() }] };
}
