import { mix } from "../../math.js";
import { createPacer } from "../../pacer.js";
import { createCollector } from "./collector.js";
import { readFeatures } from "./readFeatures.js";
import { findPlacers } from "./shapes/placing.js";

const READING_SHARE = 0.5;

/**
 * Reads, measures and checks the bytes of a map file, pausing often enough for a screen to stay responsive. Resolves
 * to what `createCollector` finishes with, or rejects with a FileRefusal. `onProgress` gets a share from 0 to 1, and
 * `signal` stops the work. The other options are the collector's.
 *
 * `input` may also be a list of `{ name, bytes }` that were picked together. `grid` is the user's choice for a file that
 * names no coordinate system (see placing.js); the result has `chosenGrid` where it was used.
 */
export async function inspectMapFile(input, { onProgress, signal, grid, ...options }) {
  const pacerFor = (from, to) => createPacer((share) => onProgress?.(mix(from, to, share)), signal);
  const contents = await readFeatures(input, pacerFor(0, READING_SHARE));
  const pacer = pacerFor(READING_SHARE, 1);
  const placers = await findPlacers(contents.features, grid, pacer);
  const collector = createCollector(options);
  for (const progress of collector.collect(contents, placers)) if (pacer.isDue()) await pacer.pause(progress);
  const chosen = [...placers.values()].find(({ sample }) => sample);
  return { ...collector.finish(), ...(chosen && { chosenGrid: { name: chosen.name, sample: chosen.sample } }) };
}
