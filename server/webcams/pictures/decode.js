import path from "node:path";
import PQueue from "p-queue";
import { OutgoingError } from "../../net/OutgoingError.js";
import { pipeThrough } from "./pipeThrough.js";
import { openPicture, resize } from "./resize.js";

export const MAX_PICTURE_BYTES = 12e6;
// Only photographic formats reach the decoder, which would otherwise also run SVG and TIFF from strangers.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP)/;
// A picture that needs more memory than `light` is decoded in a process of its own, one at a time, since the decoder's
// threads keep what they once took. Past `most` it is not decoded at all.
const MEMORY = { light: 16e6, most: 72e6 };
const HEAVY_PROGRAM = path.join(import.meta.dirname, "resizeProcess.js");
const HEAVY_TIMEOUT_MS = 60_000;
const heavy = new PQueue({ concurrency: 1 });

export const isPicture = (bytes) => SIGNATURE.test(bytes.toString("latin1", 0, 12));

// Most pictures are decoded a few rows at a time. Progressive ones, GIFs and WebPs are held whole.
function memoryFor({ format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (!isProgressive && (format === "jpeg" || format === "png")) return width * Math.min(height, 512) * channels;
  if (format === "jpeg") return width * height * channels * (chromaSubsampling === "4:2:0" ? 1 : 2);
  return width * height * (depth === "ushort" ? 8 : 4);
}

const damaged = () => Promise.reject(new OutgoingError("content", "the picture is damaged or too large"));

/** Resolves to what `resize` gives for a camera's bytes, or to null if they are too large to decode. */
export async function decodePicture(bytes, size) {
  if (!isPicture(bytes)) throw new OutgoingError("content", "the answer is not a picture");
  const memory = memoryFor(await (await openPicture(bytes)).metadata().catch(damaged));
  if (memory > MEMORY.most) return null;
  if (memory <= MEMORY.light) return resize(bytes, size).catch(damaged);
  const args = [HEAVY_PROGRAM, JSON.stringify(size)];
  return (await heavy.add(() => pipeThrough(process.execPath, args, bytes, HEAVY_TIMEOUT_MS))) ?? damaged();
}
