import { Gunzip } from "fflate";
import { FileRefusal, MAX_FILE_MB, refuseAbove } from "../../refusal.js";
import { inflateInSlices, progressInPacked } from "./unzip.js";

export const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

function* gunzip(bytes, unpacked) {
  const pieces = [];
  const before = unpacked.bytes;
  const stream = new Gunzip((piece) => {
    refuseAbove(MAX_FILE_MB, (unpacked.bytes += piece.length));
    pieces.push(piece);
  });
  yield* inflateInSlices(bytes, stream);
  const whole = new Uint8Array(unpacked.bytes - before);
  if (whole.length === 0) throw new FileRefusal("damaged");
  let filled = 0;
  for (const piece of pieces) {
    whole.set(piece, filled);
    filled += piece.length;
  }
  return whole;
}

export function* readGzip(bytes, unpacked, readInner) {
  for (const { progress, ...item } of readInner(yield* gunzip(bytes, unpacked))) {
    yield { ...item, progress: progress && progressInPacked(progress) };
  }
}
