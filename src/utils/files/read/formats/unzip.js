import { Unzip, UnzipInflate, unzipSync } from "fflate";
import { mix } from "../../../math.js";
import { FileRefusal, MAX_FILE_MB, refuseAbove } from "../../refusal.js";

const UNPACKING_SHARE = 0.2;
// Deflate expands at most a thousandfold, so one slice cannot overshoot the limit by much.
const SLICE_BYTES = 2 ** 13;

const asRefusal = (error) => (error instanceof FileRefusal ? error : new FileRefusal("damaged"));

/** Feeds one of fflate's streams, and yields the first part of the progress. */
export function* inflateInSlices(bytes, stream) {
  try {
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      stream.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
      yield { progress: (UNPACKING_SHARE * start) / bytes.length };
    }
  } catch (error) {
    throw asRefusal(error);
  }
}

/** The progress once `share` of what was unpacked has been read. */
export const progressInPacked = (share) => mix(UNPACKING_SHARE, 1, share);

/** A Map from each file's name to its declared size, from the archive's directory alone. */
export function listZip(bytes) {
  const sizes = new Map();
  function note({ name, originalSize }) {
    // macOS adds a "._" twin of each file that it zips.
    if (!/(^|\/)\._/.test(name)) sizes.set(name, originalSize);
    return false;
  }
  try {
    unzipSync(bytes, { filter: note });
  } catch (error) {
    throw asRefusal(error);
  }
  return sizes;
}

/** Returns `{ name, bytes }` for the files in `sizes`, stopping as soon as one outgrows the size that it declared. */
export function* unzipFiles(bytes, sizes, unpacked) {
  for (const size of sizes.values()) refuseAbove(MAX_FILE_MB, (unpacked.bytes += size));
  const files = new Map();
  const unzip = new Unzip((file) => {
    if (!sizes.has(file.name) || files.has(file.name)) return;
    const entry = { name: file.name, bytes: new Uint8Array(sizes.get(file.name)), filled: 0 };
    files.set(file.name, entry);
    file.ondata = (error, data) => {
      if (error) throw error;
      entry.bytes.set(data, entry.filled);
      entry.filled += data.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  yield* inflateInSlices(bytes, unzip);
  if ([...sizes].some(([name, size]) => files.get(name)?.filled !== size)) throw new FileRefusal("damaged");
  return [...files.values()];
}
