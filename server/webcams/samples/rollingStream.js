// Turns a short fragmented MP4 into an endless live HLS stream. Each segment is one of the file's fragments with its
// start time rewritten, so players see one unbroken timeline and nothing is encoded at run time.
import fs from "node:fs";
import { sampleFile, SEGMENT_SECONDS } from "./cameras.js";

const WINDOW = 6;

function splitAtFragments(file) {
  const starts = [];
  for (let at = 0; at < file.length; at += file.readUInt32BE(at)) {
    if (file.toString("latin1", at + 4, at + 8) === "moof") starts.push(at);
  }
  return [0, ...starts].map((start, index) => file.subarray(start, starts[index]));
}

/** The number of the newest whole segment at a time. It depends on the clock alone, so replicas agree. */
export const newestSegmentAt = (timeMs) => Math.floor(timeMs / 1000 / SEGMENT_SECONDS) - 1;

function playlistUpTo(newest) {
  const numbers = Array.from({ length: WINDOW }, (_, index) => newest - WINDOW + 1 + index);
  return [
    "#EXTM3U",
    "#EXT-X-VERSION:7",
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${numbers[0]}`,
    "#EXT-X-INDEPENDENT-SEGMENTS",
    '#EXT-X-MAP:URI="init.mp4"',
    ...numbers.map((number) => `#EXTINF:${SEGMENT_SECONDS}.000,\n${number}.m4s`),
    "",
  ].join("\n");
}

/** Returns `answer(fileName, newest)`, which gives `{ type, body }` for a file of the stream, or null. */
export function openRollingStream(scene) {
  const [init, ...fragments] = splitAtFragments(fs.readFileSync(sampleFile(scene, "mp4")));
  const ticksPerSecond = init.readUInt32BE(init.indexOf("mdhd") + 16);

  function segment(number) {
    const bytes = Buffer.from(fragments[number % fragments.length]);
    bytes.writeUInt32BE(number, bytes.indexOf("mfhd") + 8);
    bytes.writeBigUInt64BE(BigInt(number * SEGMENT_SECONDS * ticksPerSecond), bytes.indexOf("tfdt") + 8);
    return bytes;
  }

  return function answer(fileName, newest) {
    if (fileName === "live.m3u8") return { type: "application/vnd.apple.mpegurl", body: playlistUpTo(newest) };
    if (fileName === "init.mp4") return { type: "video/mp4", body: init };
    const number = Number(/^(\d+)\.m4s$/.exec(fileName)?.[1]);
    return number <= newest ? { type: "video/mp4", body: segment(number) } : null;
  };
}
