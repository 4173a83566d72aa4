import { disk } from "expo-file-system";

/** What reached the share sheet, as { name, mimeType, content }. */
export const sharedFiles = [];

beforeEach(() => {
  sharedFiles.length = 0;
});

export async function shareAsync(url, { mimeType } = {}) {
  if (!url.startsWith("file://")) throw new Error("Only local file URLs are supported");
  if (!disk.files.has(url)) throw new Error("You don't have access to the provided file");
  const name = decodeURIComponent(url.split("/").pop());
  sharedFiles.push({ name, mimeType, content: Buffer.from(disk.files.get(url)) });
}
