// Release 1.0 kept a browser's rows in localStorage. The draft still lives there.

export const ROWS = "rows";
export const MOVED = "moved";

export const RELEASED_KEY =
  /^(settings|camera|entitlement|billing|quota|gpsStats|webcamShelf)$|^(part:)?(measurement|favorite):/;

function checksumOf(text) {
  let sum = text.length;
  for (let index = 0; index < text.length; index++) sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
  return sum;
}

/**
 * Copies the rows in one transaction, and only then removes them. A browser that is killed can bring back rows that it
 * had removed, so each one's checksum is kept: a row moves again only if a tab of the old release has changed it.
 */
export async function moveReleasedRows(database) {
  const released = Object.entries(localStorage).filter(([key]) => RELEASED_KEY.test(key));
  if (released.length === 0) return;
  const transaction = database.transaction([ROWS, MOVED], "readwrite", { durability: "strict" });
  const [rows, moved] = [ROWS, MOVED].map((name) => transaction.objectStore(name));

  async function move([key, text]) {
    const checksum = checksumOf(text);
    if ((await moved.get(key)) === checksum) return;
    await rows.put(text, key);
    await moved.put(checksum, key);
  }

  await Promise.all([...released.map(move), transaction.done]);
  released.forEach(([key]) => localStorage.removeItem(key));
}
