import { checkShapes } from "./checkShapes.js";
import { readMapFile } from "./readMapFile.js";

const READING_SHARE = 0.7;

/** As `readMapFile`, adding `problems`: a Map from id to what makes that measurement's area doubtful. */
export async function inspectMapFile(bytes, { onProgress, ...options }) {
  const found = await readMapFile(bytes, { ...options, onProgress: (share) => onProgress?.(share * READING_SHARE) });
  const problems = await checkShapes(found.measurements, {
    signal: options.signal,
    onProgress: (share) => onProgress?.(READING_SHARE + share * (1 - READING_SHARE)),
  });
  return { ...found, problems };
}
