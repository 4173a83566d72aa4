// Each format's reader is a generator of items, in file order:
//   { progress }           the share of the file that was read so far
//   { feature }            { name?, description?, html?, attributes: [[key, value]], parts }; parts.js describes a part
//   { link: {name, href} } a KML NetworkLink
//   { overlay: true }      a picture laid over the map
import { createPacer } from "../../pacer.js";
import { MAX_FILE_MB, refuseAbove } from "../refusal.js";
import { createCollector } from "./collector.js";
import { readDocument } from "./document.js";
import { isZip, readZip } from "./zip.js";

/**
 * Reads and measures the bytes of a map file, pausing often enough for a screen to stay responsive.
 * Resolves to `{ measurements, skipped: [{ name, reason }], trimmed: { reason: count }, hasClosedLines }`, or rejects
 * with a FileRefusal. `onProgress` gets a share from 0 to 1, and `signal` stops the work. The other options are
 * `fileName`, `createId()` and `closedLinesAsAreas`.
 */
export async function readMapFile(bytes, { onProgress, signal, ...options }) {
  refuseAbove(MAX_FILE_MB, bytes.length);
  const collector = createCollector(options);
  const pacer = createPacer(onProgress, signal);
  let progress = 0;
  for (const item of isZip(bytes) ? readZip(bytes) : readDocument(bytes)) {
    progress = item.progress ?? progress;
    if (item.link) collector.skip(item.link.name || item.link.href, "link");
    if (item.overlay) collector.trim("overlays");
    for (const measurePart of item.feature ? collector.stepsFor(item.feature) : []) {
      measurePart();
      if (pacer.isDue()) await pacer.pause(progress);
    }
    if (pacer.isDue()) await pacer.pause(progress);
  }
  return collector.finish();
}
