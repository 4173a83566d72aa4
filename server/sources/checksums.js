// Tells a damaged file from a whole one. A file that still has the size and time of its import is not read again.
import fs from "node:fs";
import path from "node:path";
import { crc32 } from "node:zlib";
import { LRUCache } from "lru-cache";
import { array, number, object, parse, string } from "valibot";

const FILE = "checksums.json";
const CHUNK_BYTES = 2 ** 20;
const ENTRIES = array(object({ name: string(), size: number(), mtimeMs: number(), checksum: number() }));
const known = new LRUCache({ max: 50_000 });

function readChecksum(file, start) {
  const [handle, chunk] = [fs.openSync(file), Buffer.allocUnsafe(CHUNK_BYTES)];
  try {
    for (let [sum, at] = [0, start]; ;) {
      const length = fs.readSync(handle, chunk, 0, CHUNK_BYTES, at);
      if (length === 0) return sum;
      [sum, at] = [crc32(chunk.subarray(0, length), sum), at + length];
    }
  } finally {
    fs.closeSync(handle);
  }
}

/** The CRC-32 of a file from byte `start` on. It is read once for as long as it stays unchanged. */
export function checksumOf(file, start = 0) {
  const { ino, size, ctimeMs } = fs.statSync(file);
  const key = [file, start, ino, size, ctimeMs].join();
  if (!known.has(key)) known.set(key, readChecksum(file, start));
  return known.get(key);
}

export const filesIn = (directory) =>
  fs.readdirSync(directory, { recursive: true }).filter((file) => fs.statSync(path.join(directory, file)).isFile());

/** Notes the state of `files`, which are paths in `directory`. */
export function writeChecksums(directory, files) {
  const entries = files.map((name) => {
    const { size, mtimeMs } = fs.statSync(path.join(directory, name));
    return { name, size, mtimeMs, checksum: checksumOf(path.join(directory, name)) };
  });
  fs.writeFileSync(path.join(directory, FILE), JSON.stringify(entries), { flush: true });
}

function readEntries(directory) {
  try {
    return parse(ENTRIES, JSON.parse(fs.readFileSync(path.join(directory, FILE), "utf8")));
  } catch {
    // Release 1.0 kept none, and damaged ones say nothing about the other files.
    return [];
  }
}

/** What is wrong with the first spoilt file of those that `isWanted(name)`, or undefined. */
export function findDamage(directory, isWanted) {
  for (const { name, size, mtimeMs, checksum } of readEntries(directory).filter(({ name }) => isWanted(name))) {
    const file = path.join(directory, name);
    const now = fs.statSync(file, { throwIfNoEntry: false });
    if (!now) return `${name} is missing`;
    if (now.size !== size || (now.mtimeMs !== mtimeMs && checksumOf(file) !== checksum)) return `${name} is damaged`;
  }
  return undefined;
}
