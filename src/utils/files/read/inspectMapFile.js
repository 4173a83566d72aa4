import { mix } from "../../math.js";
import { createPacer } from "../../pacer.js";
import { createCollector } from "./collector.js";
import { readFeatures } from "./readFeatures.js";

const READING_SHARE = 0.5;

/**
 * Reads, measures and checks the bytes of a map file, pausing often enough for a screen to stay responsive. Resolves
 * to what `createCollector` finishes with, or rejects with a FileRefusal. `onProgress` gets a share from 0 to 1, and
 * `signal` stops the work. The other options are the collector's.
 */
export async function inspectMapFile(bytes, { onProgress, signal, ...options }) {
  const pacerFor = (from, to) => createPacer((share) => onProgress?.(mix(from, to, share)), signal);
  const contents = await readFeatures(bytes, pacerFor(0, READING_SHARE));
  const pacer = pacerFor(READING_SHARE, 1);
  const collector = createCollector(options);
  for (const progress of collector.collect(contents)) if (pacer.isDue()) await pacer.pause(progress);
  return collector.finish();
}
