// Each format's reader is a generator of items, in file order:
//   { progress }            the share of the file that was read so far
//   { feature }             { name?, id?, description?, html?, attributes: [[key, value]], parts, system?, hasPlainAxes? }
//   { link: {name, href} }  a KML NetworkLink
//   { leftOut }             the reason, a key of `files.skipped`, for something that has no shape
//   { pending }             a promise that the reader needs settled before it goes on
//
// A part is one geometry as the file gives it, neither checked nor placed (see shapes/placing.js for `system`):
//   { type: "polygon", rings }       in any order, closed or not
//   { type: "line", positions, isRing?, isRecorded? }
//   { type: "point", position? }
//   { type: "unreadable" }
// A position is [x, y], eastwards and northwards. Its values are numbers or text, and may be blank.
import { MAX_FILE_MB, refuseAbove, refuseTooMany } from "../refusal.js";
import { readPicked } from "./document.js";

/** Resolves to `{ features, links, leftOut }`. Nothing is measured yet, so a file past a limit is refused early. */
export async function readFeatures(input, pacer) {
  const files = Array.isArray(input) ? input : [{ name: "", bytes: input }];
  refuseAbove(
    MAX_FILE_MB,
    files.reduce((sum, { bytes }) => sum + bytes.length, 0),
  );
  const found = { features: [], links: [], leftOut: [] };
  let progress = 0;
  let shapeCount = 0;
  for (const item of readPicked(files)) {
    progress = item.progress ?? progress;
    if (item.pending) await item.pending;
    if (item.feature) found.features.push(item.feature);
    if (item.link) found.links.push(item.link);
    if (item.leftOut) found.leftOut.push(item.leftOut);
    if (item.feature || item.link || item.leftOut) refuseTooMany((shapeCount += item.feature?.parts.length || 1));
    if (pacer.isDue()) await pacer.pause(progress);
  }
  return found;
}
