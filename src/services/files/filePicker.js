import { getDocumentAsync } from "expo-document-picker";

/**
 * Resolves to `{ name, uri, size, siblings }`, or null if the user backs out. `withSiblings` lets the user pick several
 * files, of which a .shp leads.
 */
export async function pickFile({ withSiblings = false } = {}) {
  // Phones know no type for most map files, and would grey them out under any filter.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false, multiple: withSiblings });
  if (!assets?.length) return null;
  const files = assets.map(({ name, uri, size }) => ({ name, uri, size }));
  const main = files.find(({ name }) => /\.shp$/i.test(name)) ?? files[0];
  return { ...main, siblings: files.filter((file) => file !== main) };
}
