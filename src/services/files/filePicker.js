import { getDocumentAsync } from "expo-document-picker";

/** Resolves to `{ name, uri, size }`, or null if the user backs out. */
export async function pickFile() {
  // Phones know no type for most map files, and would grey them out under any filter.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  if (!assets?.length) return null;
  const [{ name, uri, size }] = assets;
  return { name, uri, size };
}
