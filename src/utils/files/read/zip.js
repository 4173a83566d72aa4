import { Unzip, UnzipInflate, unzipSync } from "fflate";
import { FileRefusal, MAX_FILE_MB, refuseAbove } from "../refusal.js";
import { readDocument } from "./document.js";

const UNZIPPING_SHARE = 0.2;
// Deflate expands at most a thousandfold, so one slice cannot overshoot the limit by much.
const SLICE_BYTES = 2 ** 13;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

// macOS adds a "._" twin of each file that it zips.
const isMapFile = (name) => /\.(kml|gpx|geojson)$/i.test(name) && !/(^|\/)\._/.test(name);

/** The declared size of each map file, from the archive's directory alone. */
function listMapFiles(bytes) {
  const sizes = new Map();
  function note({ name, originalSize }) {
    if (isMapFile(name)) sizes.set(name, originalSize);
    return false;
  }
  unzipSync(bytes, { filter: note });
  return sizes;
}

/** Unzips the files in `sizes`, stopping as soon as one outgrows the size that it declared. */
function* unzipFiles(bytes, sizes) {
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
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    yield { progress: (UNZIPPING_SHARE * start) / bytes.length };
  }
  if ([...sizes].some(([name, size]) => files.get(name)?.filled !== size)) throw new FileRefusal("damaged");
  return [...files.values()];
}

function* openArchive(bytes) {
  try {
    const sizes = listMapFiles(bytes);
    if (sizes.size === 0) throw new FileRefusal("unknownFormat");
    const totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    refuseAbove(MAX_FILE_MB, totalBytes);
    return { files: yield* unzipFiles(bytes, sizes), totalBytes };
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal("damaged");
  }
}

/** A path inside the archive in one spelling, whatever its slashes, dots, letter case and escaped spaces. */
function plainPath(path) {
  const steps = [];
  for (const step of path.toLowerCase().replaceAll("%20", " ").split(/[\\/]/)) {
    if (step === "..") steps.pop();
    else if (step !== "." && step !== "") steps.push(step);
  }
  return steps.join("/");
}

/** Reads every map file in a KMZ or ZIP once: doc.kml first, and a linked file where its link stands. */
export function* readZip(bytes) {
  const { files, totalBytes } = yield* openArchive(bytes);
  const byPath = new Map(files.map((file) => [plainPath(file.name), file]));
  const unread = new Set(files);
  let readBytes = 0;

  function* readFile(file) {
    if (!unread.delete(file)) return;
    let share = 0;
    for (const { progress = share, ...item } of readDocument(file.bytes)) {
      readBytes += (progress - share) * file.bytes.length;
      share = progress;
      const href = item.link?.href;
      const target = href && (byPath.get(plainPath(`${file.name}/../${href}`)) ?? byPath.get(plainPath(href)));
      if (target) yield* readFile(target);
      else yield { ...item, progress: UNZIPPING_SHARE + ((1 - UNZIPPING_SHARE) * readBytes) / totalBytes };
    }
  }

  for (const file of [byPath.get("doc.kml"), ...files]) yield* readFile(file);
}
